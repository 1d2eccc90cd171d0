import { createHash } from './hash';

test('computeSha256 formats the SHA-256 digest as two hexadecimal digits per byte', async () => {
  const Crypto = {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digest: jest.fn().mockResolvedValue(Uint8Array.of(0, 10, 171, 255).buffer),
  };
  expect(await createHash(Crypto).computeSha256(Uint8Array.of(1))).toBe('000aabff');
  expect(Crypto.digest).toHaveBeenCalledWith('SHA-256', Uint8Array.of(1));
});
