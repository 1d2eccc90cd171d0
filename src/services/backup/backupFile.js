// A backup file is a SQLite database followed by a checksum, because SQLite cannot detect a changed value.
import { APPLICATION_ID, SCHEMA_VERSION } from '../../database/migrations';
import { UserFacingError } from '../../utils/UserFacingError';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import { BACKUP_ERROR_MESSAGES } from './backupErrors';

const CHUNK_BYTES = 4 * 1024 * 1024;
const CHECKSUM_BYTES = 64;
// See https://www.sqlite.org/fileformat.html#the_database_header.
const HEADER = { bytes: 100, magic: 'SQLite format 3\0', versionOffset: 60, applicationIdOffset: 68 };

const encodeAscii = (text) => Uint8Array.from(text, (character) => character.charCodeAt(0));
const decodeAscii = (bytes) => String.fromCharCode(...bytes);

/** Returns the schema version in the header. Refuses a file that is foreign or newer. */
async function readSchemaVersion(reader) {
  if (reader.size < HEADER.bytes + CHECKSUM_BYTES) throw new UserFacingError(BACKUP_ERROR_MESSAGES.foreign);
  const header = await reader.readRange(0, HEADER.bytes);
  const view = new DataView(header.buffer, header.byteOffset);
  const isFormlineDatabase =
    decodeAscii(header).startsWith(HEADER.magic) &&
    view.getUint32(HEADER.applicationIdOffset) === APPLICATION_ID;
  if (!isFormlineDatabase) throw new UserFacingError(BACKUP_ERROR_MESSAGES.foreign);
  const schemaVersion = view.getUint32(HEADER.versionOffset);
  if (schemaVersion > SCHEMA_VERSION) throw new UserFacingError(BACKUP_ERROR_MESSAGES.newer);
  return schemaVersion;
}

/** Copies the first `byteCount` bytes, one chunk at a time, and resolves their checksum. */
async function copyChunks(hash, reader, writer, byteCount) {
  let chunkHashes = '';
  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTES) {
    const chunk = await reader.readRange(offset, Math.min(CHUNK_BYTES, byteCount - offset));
    chunkHashes += await hash.computeSha256(chunk);
    await writer.append(chunk);
    await yieldToEventLoop();
  }
  return hash.computeSha256(encodeAscii(chunkHashes));
}

/** Runs `convert(reader, writer)` from `uri` into a new temporary file, which a failure removes. */
async function convertFile(fileAccess, uri, convert) {
  const reader = await fileAccess.openReader(uri);
  let writer = null;
  try {
    writer = await fileAccess.createTemporaryFile('backup.db');
    const result = await convert(reader, writer).finally(() => writer.close());
    return { ...result, uri: writer.uri };
  } catch (error) {
    if (writer) await fileAccess.releaseFile(writer.uri);
    throw error;
  } finally {
    await reader.close();
  }
}

/** Resolves the `{ uri }` of a temporary backup file that holds the SQLite file `databaseUri`. */
export function packBackup({ fileAccess, hash }, databaseUri) {
  return convertFile(fileAccess, databaseUri, async (reader, writer) => {
    await writer.append(encodeAscii(await copyChunks(hash, reader, writer, reader.size)));
  });
}

/** Checks the header and checksum of `backupUri`. Resolves the `{ uri, schemaVersion }` of a temporary SQLite file. */
export function unpackBackup({ fileAccess, hash }, backupUri) {
  return convertFile(fileAccess, backupUri, async (reader, writer) => {
    const schemaVersion = await readSchemaVersion(reader);
    const databaseBytes = reader.size - CHECKSUM_BYTES;
    const checksum = await copyChunks(hash, reader, writer, databaseBytes);
    if (checksum !== decodeAscii(await reader.readRange(databaseBytes, CHECKSUM_BYTES))) {
      throw new UserFacingError(BACKUP_ERROR_MESSAGES.damaged);
    }
    return { schemaVersion };
  });
}
