import { Inflate } from 'fflate';
import { UserFacingError } from '../../../utils/UserFacingError';
import { IMPORT_ERROR_MESSAGES } from '../importErrors';
import { decompressChunks, readChunks } from './chunks';
import { updateCrc32 } from './crc32';
import { readView } from './zipDirectory';

const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const METHODS = { stored: 0, deflated: 8 };

async function findDataOffset(reader, { headerOffset }) {
  const header = await readView(reader, headerOffset, LOCAL_HEADER.size);
  if (header.getUint32(0, true) !== LOCAL_HEADER.signature) {
    throw new Error(`No local header at headerOffset ${headerOffset}`);
  }
  return headerOffset + LOCAL_HEADER.size + header.getUint16(26, true) + header.getUint16(28, true);
}

/** Yields the content of a listZipEntries `entry`. Throws when it contradicts the declared size or CRC. */
export async function* readEntryChunks(reader, entry) {
  if (entry.isEncrypted) throw new UserFacingError(IMPORT_ERROR_MESSAGES.encrypted);
  if (!Object.values(METHODS).includes(entry.method)) {
    throw new UserFacingError(IMPORT_ERROR_MESSAGES.unsupportedCompression);
  }
  const storedChunks = readChunks(reader, await findDataOffset(reader, entry), entry.compressedSize);
  const chunks = entry.method === METHODS.stored ? storedChunks : decompressChunks(storedChunks, Inflate);
  let byteCount = 0;
  let crc = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > entry.size) throw new Error(`Entry exceeds its declared size of ${entry.size} bytes`);
    yield chunk;
    crc = updateCrc32(crc, chunk);
  }
  if (byteCount !== entry.size || crc !== entry.crc) {
    throw new Error(`Entry has size ${byteCount} and CRC ${crc}, expected ${entry.size} and ${entry.crc}`);
  }
}
