// Byte-level fixtures, for what the encoder cannot write: developer fields, compressed timestamps,
// chained parts, and message counts that would take it too long.
import { FitBaseType, FitEncoder } from 'fit-file-parser/encoder';

const HEADER_SIZE = 14;
const CRC_SIZE = 2;

export function concatenateBytes(...arrays) {
  return new Uint8Array(Buffer.concat(arrays.map((array) => Uint8Array.from(array))));
}

/** Returns the little-endian bytes of `value`. */
export function encodeInteger(value, size) {
  const buffer = Buffer.alloc(size);
  buffer.writeUIntLE(value, 0, size);
  return [...buffer];
}

/** Returns the bytes between the header and the CRC of a one-part file. */
export function getMessageBytes(file) {
  return file.slice(HEADER_SIZE, -CRC_SIZE);
}

/** Returns a file of `messageBytes`, with a matching header and CRC. */
export function wrapMessageBytes(messageBytes) {
  const header = new FitEncoder().close().slice(0, HEADER_SIZE);
  header.set(encodeInteger(messageBytes.length, 4), 4);
  // A header CRC of 0 means that it was not computed.
  header.fill(0, HEADER_SIZE - CRC_SIZE);
  const content = concatenateBytes(header, messageBytes);
  return concatenateBytes(content, encodeInteger(FitEncoder.calculateCRC(content), CRC_SIZE));
}

export function appendMessageBytes(file, ...messageArrays) {
  return wrapMessageBytes(concatenateBytes(getMessageBytes(file), ...messageArrays));
}

/**
 * Returns a definition for local message 0. `fields` are `[number, size, FitBaseType key]`, and
 * `developerFields` are `[number, size, developerIndex]`.
 */
export function encodeDefinition(messageNumber, fields, developerFields) {
  const fieldBytes = fields.flatMap(([number, size, type]) => [number, size, FitBaseType[type]]);
  const body = [0, 0, ...encodeInteger(messageNumber, 2), fields.length, ...fieldBytes];
  return developerFields
    ? [0x60, ...body, developerFields.length, ...developerFields.flat()]
    : [0x40, ...body];
}

/** Returns a definition followed by `messageCount` messages whose bytes are all zero. */
export function encodeZeroMessages(messageNumber, fields, messageCount) {
  const messageSize = fields.reduce((total, [, size]) => total + size, 1);
  return concatenateBytes(
    encodeDefinition(messageNumber, fields),
    new Uint8Array(messageSize * messageCount),
  );
}
