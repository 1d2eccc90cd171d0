// Writes ZIP files with Node's zlib, independently of the app's reader, including malformed ones.
import { crc32, deflateRawSync } from 'node:zlib';

const DATA_DESCRIPTOR_FLAG = 0x08;
const UTF8_FLAG = 0x800;
const PLACEHOLDER = 0xffffffff;

/** Concatenates little-endian `[byteCount, value]` fields. */
function packFields(...fields) {
  const buffer = Buffer.alloc(fields.reduce((total, [byteCount]) => total + byteCount, 0));
  let offset = 0;
  for (const [byteCount, value] of fields) {
    buffer.writeUIntLE(value, offset, Math.min(byteCount, 6));
    offset += byteCount;
  }
  return buffer;
}

function packSizes({ crc, compressedSize, size }) {
  return packFields([4, crc], [4, compressedSize], [4, size]);
}

function packLocalHeader(entry, hasDataDescriptors) {
  return Buffer.concat([
    packFields([4, 0x04034b50], [2, 45], [2, entry.flags], [2, entry.method], [4, 0]),
    hasDataDescriptors ? Buffer.alloc(12) : packSizes(entry),
    packFields([2, entry.pathBytes.length], [2, 0]),
    entry.pathBytes,
  ]);
}

function packDirectoryRecord(entry, isZip64) {
  const { crc, size, compressedSize, headerOffset, pathBytes } = entry;
  const timestampField = packFields([2, 0x5455], [2, 1], [1, 0]);
  const zip64Field = packFields([2, 1], [2, 24], [8, size], [8, compressedSize], [8, headerOffset]);
  const extra = Buffer.concat(isZip64 ? [timestampField, zip64Field] : []);
  return Buffer.concat([
    packFields([4, 0x02014b50], [2, 45], [2, 45], [2, entry.flags], [2, entry.method], [4, 0]),
    packSizes(isZip64 ? { crc, size: PLACEHOLDER, compressedSize: PLACEHOLDER } : entry),
    packFields([2, pathBytes.length], [2, extra.length], [10, 0], [4, isZip64 ? PLACEHOLDER : headerOffset]),
    pathBytes,
    extra,
  ]);
}

function packEndRecords({ entryCount, size, offset }, { isZip64, comment = '' }) {
  const shortCount = isZip64 ? 0xffff : entryCount % 0x10000;
  const endRecord = Buffer.concat([
    packFields([4, 0x06054b50], [4, 0], [2, shortCount], [2, shortCount]),
    packFields([4, isZip64 ? PLACEHOLDER : size], [4, isZip64 ? PLACEHOLDER : offset], [2, comment.length]),
    Buffer.from(comment),
  ]);
  if (!isZip64) return endRecord;
  return Buffer.concat([
    packFields([4, 0x06064b50], [8, 44], [2, 45], [2, 45], [8, 0]),
    packFields([8, entryCount], [8, entryCount], [8, size], [8, offset]),
    packFields([4, 0x07064b50], [4, 0], [8, offset + size], [4, 1]),
    endRecord,
  ]);
}

/**
 * Yields the bytes of a ZIP, one entry at a time, so that a large one can be streamed to a file.
 * `entries` is an iterable of `{ path, bytes, isStored }`. An entry's `overrides` replace the `size`,
 * `crc`, `method` or `flags` that are declared for it, and `data` replaces its compressed bytes.
 * `repeatCount` lists the entry that many times in the directory.
 * `options` are `hasDataDescriptors`, `isZip64` and `comment`.
 */
export function* iterateZipChunks(entries, options = {}) {
  const { hasDataDescriptors, isZip64 } = options;
  const directoryRecords = [];
  let offset = 0;
  for (const { path, bytes = '', isStored, overrides, repeatCount = 1, ...given } of entries) {
    const content = Buffer.from(bytes);
    const data = given.data ?? (isStored ? content : deflateRawSync(content));
    const entry = {
      pathBytes: Buffer.from(path),
      flags: UTF8_FLAG | (hasDataDescriptors ? DATA_DESCRIPTOR_FLAG : 0),
      method: isStored ? 0 : 8,
      crc: crc32(content),
      size: content.length,
      compressedSize: data.length,
      headerOffset: offset,
      ...overrides,
    };
    const descriptor = hasDataDescriptors ? [packFields([4, 0x08074b50]), packSizes(entry)] : [];
    const chunk = Buffer.concat([packLocalHeader(entry, hasDataDescriptors), data, ...descriptor]);
    const directoryRecord = packDirectoryRecord(entry, isZip64);
    for (let index = 0; index < repeatCount; index += 1) directoryRecords.push(directoryRecord);
    offset += chunk.length;
    yield chunk;
  }
  const directory = Buffer.concat(directoryRecords);
  yield directory;
  yield packEndRecords({ entryCount: directoryRecords.length, size: directory.length, offset }, options);
}

/** Returns the ZIP of iterateZipChunks as one Buffer. */
export function buildZipFile(entries, options) {
  return Buffer.concat([...iterateZipChunks(entries, options)]);
}
