// Reads headers and message definitions without decoding a file. A chained file has several parts.

export const MESSAGE_NUMBERS = { fileId: 0, session: 18, lap: 19, hr: 132 };

const SIGNATURE = '.FIT';
const MIN_HEADER_SIZE = 12;
const CRC_SIZE = 2;
const COMPRESSED_FLAG = 0x80;
const DEFINITION_FLAG = 0x40;
const DEVELOPER_FLAG = 0x20;
const FIELD_DEFINITION_SIZE = 3;
const TIMESTAMP_FIELD_NUMBER = 253;

const FILE_TYPE_FIELD_NUMBER = 0;
const ACTIVITY_FILE_TYPE = 4;
const MIN_MANUFACTURER_FILE_TYPE = 0xf7;

function hasHeader(bytes, offset) {
  return String.fromCharCode(...bytes.subarray(offset + 8, offset + MIN_HEADER_SIZE)) === SIGNATURE;
}

/** Yields `{ start, end }`, the byte range of the messages of each part. */
export function* iterateParts(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let offset = 0;
  while (hasHeader(bytes, offset)) {
    const start = offset + Math.max(bytes[offset], MIN_HEADER_SIZE);
    const end = start + view.getUint32(offset + 4, true);
    yield { start, end: Math.min(end, bytes.length) };
    offset = end + CRC_SIZE;
  }
}

/** Reads a count byte and that many field definitions. */
function readFields(bytes, offset) {
  const fields = [];
  for (let index = 0; index < bytes[offset]; index += 1) {
    const fieldOffset = offset + 1 + index * FIELD_DEFINITION_SIZE;
    fields.push({ number: bytes[fieldOffset], size: bytes[fieldOffset + 1] });
  }
  return fields;
}

function readDefinition(bytes, offset) {
  const isLittleEndian = bytes[offset + 2] === 0;
  const [firstByte, secondByte] = bytes.subarray(offset + 3, offset + 5);
  const nativeFields = readFields(bytes, offset + 5);
  const nativeEnd = offset + 6 + nativeFields.length * FIELD_DEFINITION_SIZE;
  const hasDeveloperFields = (bytes[offset] & DEVELOPER_FLAG) !== 0;
  const developerFields = hasDeveloperFields ? readFields(bytes, nativeEnd) : [];
  const fields = [...nativeFields, ...developerFields];
  return {
    messageNumber: isLittleEndian ? firstByte + secondByte * 256 : firstByte * 256 + secondByte,
    fields,
    dataSize: fields.reduce((total, { size }) => total + size, 0),
    // A compressed timestamp header replaces a leading timestamp field.
    timestampSize: nativeFields[0]?.number === TIMESTAMP_FIELD_NUMBER ? nativeFields[0].size : 0,
    end: hasDeveloperFields ? nativeEnd + 1 + developerFields.length * FIELD_DEFINITION_SIZE : nativeEnd,
    messageCount: 0,
  };
}

/**
 * Yields each definition of `part` with its final `messageCount`, the number of data messages that
 * use it. Stops at a message with no definition, which the parser rejects, and at a definition whose
 * count has reached `maxMessageCount`.
 */
export function* iterateDefinitions(bytes, { start, end }, maxMessageCount) {
  const definitions = [];
  let offset = start;
  while (offset < end) {
    const header = bytes[offset];
    const isCompressed = header >= COMPRESSED_FLAG;
    const localNumber = isCompressed ? (header >> 5) & 0x03 : header & 0x0f;
    const definition = definitions[localNumber];
    if (!isCompressed && header >= DEFINITION_FLAG) {
      if (definition) yield definition;
      definitions[localNumber] = readDefinition(bytes, offset);
      offset = definitions[localNumber].end;
    } else if (definition && definition.messageCount < maxMessageCount) {
      definition.messageCount += 1;
      offset += 1 + definition.dataSize - (isCompressed ? definition.timestampSize : 0);
    } else {
      break;
    }
  }
  yield* definitions.filter(Boolean);
}

/** Returns `file_id.type`, or null unless the part starts with a file_id definition and its message. */
function readFileType(bytes, { start }) {
  if ((bytes[start] & (COMPRESSED_FLAG | DEFINITION_FLAG)) !== DEFINITION_FLAG) return null;
  const { messageNumber, fields, end } = readDefinition(bytes, start);
  if (messageNumber !== MESSAGE_NUMBERS.fileId || bytes[end] !== (bytes[start] & 0x0f)) return null;
  let offset = end + 1;
  for (const { number, size } of fields) {
    if (number === FILE_TYPE_FIELD_NUMBER) return size === 1 ? bytes[offset] : null;
    offset += size;
  }
  return null;
}

/** Returns whether `bytes` (a Uint8Array of at least the first 12 bytes) start with a FIT header. */
export function isFitFile(bytes) {
  return hasHeader(bytes, 0);
}

/** Returns whether the part that `leadingBytes` start with is the only one in a file of `fileSize` bytes. */
export function isSinglePartFile(leadingBytes, fileSize) {
  if (!isFitFile(leadingBytes)) return false;
  const dataSize = new DataView(leadingBytes.buffer, leadingBytes.byteOffset).getUint32(4, true);
  return leadingBytes[0] + dataSize + CRC_SIZE === fileSize;
}

/** Returns false only when the file_id of every part names another standard file type. */
export function isActivityFitFile(bytes) {
  for (const part of iterateParts(bytes)) {
    const fileType = readFileType(bytes, part);
    if (!fileType || fileType === ACTIVITY_FILE_TYPE || fileType >= MIN_MANUFACTURER_FILE_TYPE) return true;
  }
  return !isFitFile(bytes);
}
