/** Creates the hash adapter over expo-crypto. `computeSha256` resolves lower-case hexadecimal. */
export function createHash(Crypto) {
  return {
    async computeSha256(bytes) {
      const digest = await Crypto.digest(Crypto.CryptoDigestAlgorithm.SHA256, bytes);
      return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
    },
  };
}
