// CRC-32 as ZIP defines it. fflate computes it when it compresses, but neither checks nor exports it.
const POLYNOMIAL = 0xedb88320;

const TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let remainder = byte;
  for (let bit = 0; bit < 8; bit += 1) remainder = (remainder >>> 1) ^ (remainder & 1 ? POLYNOMIAL : 0);
  return remainder;
});

/** Returns the CRC of earlier data followed by `bytes`. `previousCrc` is 0 at the start. */
export function updateCrc32(previousCrc, bytes) {
  let remainder = ~previousCrc;
  for (let index = 0, length = bytes.length; index < length; index += 1) {
    remainder = TABLE[(remainder ^ bytes[index]) & 0xff] ^ (remainder >>> 8);
  }
  return ~remainder >>> 0;
}
