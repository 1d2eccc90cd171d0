// Lists a ZIP from its central directory (PKWARE APPNOTE 4.3.12–4.3.16). Local headers cannot be
// streamed instead: an entry with a data descriptor has no size in its local header.
import { strFromU8 } from 'fflate';
import { MAX_ARCHIVE_ENTRY_COUNT } from '../../../constants/limits';
import { UserFacingError } from '../../../utils/UserFacingError';
import { ArchiveLimitError, IMPORT_ERROR_MESSAGES } from '../importErrors';

const END_RECORD = { signature: 0x06054b50, size: 22, maxCommentSize: 0xffff };
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };
const ZIP64_END_RECORD = { signature: 0x06064b50, size: 56 };
const ENTRY_RECORD = { signature: 0x02014b50, size: 46 };
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
// The order in which the ZIP64 extra field holds those values that have the placeholder.
const ZIP64_ENTRY_FIELDS = ['size', 'compressedSize', 'headerOffset'];
const ENCRYPTED_FLAG = 1;
const MAX_DIRECTORY_BYTES = MAX_ARCHIVE_ENTRY_COUNT * 320;
const MAX_PATH_BYTES = 512;
const ENTRIES_PER_CHECKPOINT = 1000;

function assertIntact(condition) {
  if (!condition) throw new UserFacingError(IMPORT_ERROR_MESSAGES.damagedArchive);
}

function assertEntryLimit(condition) {
  if (!condition) throw new ArchiveLimitError(IMPORT_ERROR_MESSAGES.tooManyEntries);
}

/** Resolves a DataView of `length` bytes at `offset`, which must lie inside the file. */
export async function readView(reader, offset, length) {
  assertIntact(offset >= 0 && offset + length <= reader.size);
  const bytes = await reader.readRange(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function readUint64(view, offset) {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

function hasRecord(view, offset, { signature, size }) {
  return offset >= 0 && offset + size <= view.byteLength && view.getUint32(offset, true) === signature;
}

/** Returns the offset of the last end record in `tail` whose comment fits in the file. */
function findEndRecord(tail) {
  for (let offset = tail.byteLength - END_RECORD.size; offset >= 0; offset -= 1) {
    const fitsComment = offset + END_RECORD.size + tail.getUint16(offset + 20, true) <= tail.byteLength;
    if (fitsComment && hasRecord(tail, offset, END_RECORD)) return offset;
  }
  return -1;
}

async function locateDirectory(reader) {
  const tailSize = Math.min(reader.size, ZIP64_LOCATOR.size + END_RECORD.size + END_RECORD.maxCommentSize);
  const tail = await readView(reader, reader.size - tailSize, tailSize);
  const endOffset = findEndRecord(tail);
  assertIntact(endOffset >= 0);
  const locatorOffset = endOffset - ZIP64_LOCATOR.size;
  if (!hasRecord(tail, locatorOffset, ZIP64_LOCATOR)) {
    return {
      declaredCount: tail.getUint16(endOffset + 10, true),
      size: tail.getUint32(endOffset + 12, true),
      offset: tail.getUint32(endOffset + 16, true),
    };
  }
  const record = await readView(reader, readUint64(tail, locatorOffset + 8), ZIP64_END_RECORD.size);
  assertIntact(hasRecord(record, 0, ZIP64_END_RECORD));
  return {
    declaredCount: readUint64(record, 32),
    size: readUint64(record, 40),
    offset: readUint64(record, 48),
  };
}

/** Replaces the placeholders in `entry` with the values of the ZIP64 extra field. */
function applyZip64Values(entry, directory, extraOffset, extraEndOffset) {
  let offset = extraOffset;
  while (offset + 4 <= extraEndOffset && directory.getUint16(offset, true) !== ZIP64_EXTRA_FIELD_ID) {
    offset += 4 + directory.getUint16(offset + 2, true);
  }
  offset += 4;
  for (const field of ZIP64_ENTRY_FIELDS) {
    if (entry[field] !== ZIP64_PLACEHOLDER) continue;
    assertIntact(offset + 8 <= extraEndOffset);
    entry[field] = readUint64(directory, offset);
    offset += 8;
  }
}

function readEntryRecord(directory, offset) {
  assertIntact(hasRecord(directory, offset, ENTRY_RECORD));
  const pathOffset = offset + ENTRY_RECORD.size;
  const pathSize = directory.getUint16(offset + 28, true);
  const extraEndOffset = pathOffset + pathSize + directory.getUint16(offset + 30, true);
  assertIntact(extraEndOffset <= directory.byteLength);
  const pathBytes = new Uint8Array(directory.buffer, directory.byteOffset + pathOffset, pathSize);
  const entry = {
    path: strFromU8(pathBytes.subarray(-MAX_PATH_BYTES)).replaceAll('\\', '/'),
    isEncrypted: (directory.getUint16(offset + 8, true) & ENCRYPTED_FLAG) !== 0,
    method: directory.getUint16(offset + 10, true),
    crc: directory.getUint32(offset + 16, true),
    compressedSize: directory.getUint32(offset + 20, true),
    size: directory.getUint32(offset + 24, true),
    headerOffset: directory.getUint32(offset + 42, true),
  };
  applyZip64Values(entry, directory, pathOffset + pathSize, extraEndOffset);
  return { entry, nextOffset: extraEndOffset + directory.getUint16(offset + 32, true) };
}

/** Returns whether `bytes` start with a local header, or with the end record of an empty archive. */
export function isZipFile(bytes) {
  return ['PK\x03\x04', 'PK\x05\x06'].includes(String.fromCharCode(...bytes.subarray(0, 4)));
}

/**
 * Resolves the file entries of the ZIP in `reader`, and refuses more than `maxEntryCount`. Each is
 * `{ path, isEncrypted, method, crc, compressedSize, size, headerOffset }`.
 */
export async function listZipEntries(reader, { maxEntryCount, passCheckpoint }) {
  const { declaredCount, size, offset } = await locateDirectory(reader);
  assertIntact(offset + size <= reader.size && declaredCount * ENTRY_RECORD.size <= size);
  assertEntryLimit(declaredCount <= maxEntryCount && size <= MAX_DIRECTORY_BYTES);
  const directory = await readView(reader, offset, size);
  const entries = [];
  // Writers without ZIP64 wrap the count at 65,536, so the directory's size ends the loop.
  for (let recordOffset = 0; recordOffset < size;) {
    const { entry, nextOffset } = readEntryRecord(directory, recordOffset);
    if (!entry.path.endsWith('/')) entries.push(entry);
    assertEntryLimit(entries.length <= maxEntryCount);
    if (entries.length % ENTRIES_PER_CHECKPOINT === 0) await passCheckpoint();
    recordOffset = nextOffset;
  }
  return entries;
}
