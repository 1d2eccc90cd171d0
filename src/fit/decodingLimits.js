// The parser retains every decoded value, so memory follows the message and field counts, not the
// file size. These limits admit 24 h of one-second records with hrv and gps_metadata messages.
import { iterateDefinitions, iterateParts } from './fileStructure';

const MAX_PART_COUNT = 1000;
const MAX_MESSAGE_COUNT = 600_000;
const MAX_VALUE_COUNT = 5_000_000;
const MAX_SESSION_COUNT = 200;
const MAX_LAP_COUNT = 5000;

const SESSION_MESSAGE_NUMBER = 18;
const LAP_MESSAGE_NUMBER = 19;
const MIN_MANUFACTURER_MESSAGE_NUMBER = 0xff00;
const BYTES_PER_VALUE = 4;

/** A wide field may decode to an array, except in a manufacturer's own message, which is not retained. */
function countValues({ messageNumber, fields }) {
  if (messageNumber >= MIN_MANUFACTURER_MESSAGE_NUMBER) return fields.length;
  return fields.reduce((total, { size }) => total + (Math.ceil(size / BYTES_PER_VALUE) || 1), 0);
}

/** Returns whether decoding `bytes` would exceed a limit. Reads only message headers and definitions. */
export function exceedsDecodingLimits(bytes) {
  const counts = { parts: 0, messages: 0, values: 0, sessions: 0, laps: 0 };
  for (const part of iterateParts(bytes)) {
    counts.parts += 1;
    if (counts.parts > MAX_PART_COUNT) return true;
    for (const definition of iterateDefinitions(bytes, part)) {
      const { messageNumber, messageCount, fields } = definition;
      // The definition counts as one more message.
      counts.messages += messageCount + 1;
      counts.values += messageCount * countValues(definition) + fields.length;
      if (messageNumber === SESSION_MESSAGE_NUMBER) counts.sessions += messageCount;
      if (messageNumber === LAP_MESSAGE_NUMBER) counts.laps += messageCount;
      if (counts.messages > MAX_MESSAGE_COUNT || counts.values > MAX_VALUE_COUNT) return true;
    }
  }
  return counts.sessions > MAX_SESSION_COUNT || counts.laps > MAX_LAP_COUNT;
}
