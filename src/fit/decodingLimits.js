// The parser retains every decoded value, so memory follows the message and field counts, not the
// file size. These limits admit 24 h of one-second records with hrv and gps_metadata messages.
import { iterateDefinitions, iterateParts, MESSAGE_NUMBERS } from './fileStructure';

const LIMITS = {
  partCount: 1000,
  messageCount: 600_000,
  valueCount: 5_000_000,
  sessionCount: 200,
  lapCount: 5000,
  strapByteCount: 1_000_000,
};
const COUNT_NAMES = Object.keys(LIMITS);

const MIN_MANUFACTURER_MESSAGE_NUMBER = 0xff00;
const BYTES_PER_VALUE = 4;

/** A wide field may decode to an array, except in a manufacturer's own message, which is not retained. */
function countValues({ messageNumber, fields }) {
  if (messageNumber >= MIN_MANUFACTURER_MESSAGE_NUMBER) return fields.length;
  return fields.reduce((total, { size }) => total + (Math.ceil(size / BYTES_PER_VALUE) || 1), 0);
}

function addDefinitionCounts(counts, definition) {
  const { messageNumber, messageCount, fields, dataSize } = definition;
  // The definition itself counts as one more message.
  counts.messageCount += messageCount + 1;
  counts.valueCount += messageCount * countValues(definition) + fields.length;
  if (messageNumber === MESSAGE_NUMBERS.session) counts.sessionCount += messageCount;
  if (messageNumber === MESSAGE_NUMBERS.lap) counts.lapCount += messageCount;
  if (messageNumber === MESSAGE_NUMBERS.hr) counts.strapByteCount += messageCount * dataSize;
}

/** Returns whether decoding `bytes` would exceed a limit. Reads only message headers and definitions. */
export function exceedsDecodingLimits(bytes) {
  const counts = Object.fromEntries(COUNT_NAMES.map((name) => [name, 0]));
  const isOverLimit = (name) => counts[name] > LIMITS[name];
  for (const part of iterateParts(bytes)) {
    counts.partCount += 1;
    if (isOverLimit('partCount')) return true;
    for (const definition of iterateDefinitions(bytes, part, LIMITS.messageCount)) {
      addDefinitionCounts(counts, definition);
      if (COUNT_NAMES.some(isOverLimit)) return true;
    }
  }
  return false;
}
