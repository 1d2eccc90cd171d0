// A swim strap stores heartbeats and the watch appends them as `hr` messages in later parts. An anchor
// message pairs a timestamp with the strap's clock; the others hold that clock's low 12 bits per beat.
import { readHr, readUnixSec } from './fieldValues';

const TICKS_PER_SEC = 1024;
const TICK_MASK = 0xfff;
const BITS_PER_BEAT = 12;
// A beat also covers the seconds before it, back to the previous beat, up to this limit.
const MAX_BEAT_GAP_SEC = 5;

function readArray(value) {
  return Array.isArray(value) ? value : [];
}

/** Returns the strap's clock at each of `beatCount` beats, in ticks. */
function unpackBeatTicks(packedBytes, beatCount, previousTicks) {
  const beatTicks = [];
  let ticks = previousTicks;
  for (let bitIndex = 0; beatTicks.length < beatCount; bitIndex += BITS_PER_BEAT) {
    const byteIndex = bitIndex >> 3;
    if (byteIndex + 1 >= packedBytes.length) break;
    // The parser decodes the byte 0xFF as null.
    const word = (packedBytes[byteIndex] ?? 0xff) | ((packedBytes[byteIndex + 1] ?? 0xff) << 8);
    ticks += ((word >> (bitIndex & 7)) - ticks) & TICK_MASK;
    beatTicks.push(ticks);
  }
  return beatTicks;
}

/** Returns a Map from Unix seconds to bpm. */
export function decodeStrapHeartRate(hrMessages) {
  const hrBySecond = new Map();
  let clockOffsetSec = NaN;
  let ticks = 0;
  let previousSec = NaN;
  for (const message of hrMessages) {
    const rates = readArray(message.filtered_bpm);
    const beatTicks = message.event_timestamp
      ? readArray(message.event_timestamp).map((clockSec) => Math.round(clockSec * TICKS_PER_SEC))
      : unpackBeatTicks(readArray(message.event_timestamp12), rates.length, ticks);
    if (message.timestamp && message.event_timestamp) {
      const anchorSec = readUnixSec(message.timestamp) + (message.fractional_timestamp ?? 0);
      clockOffsetSec = anchorSec - beatTicks[0] / TICKS_PER_SEC;
    }
    for (let index = 0; index < beatTicks.length; index += 1) {
      ticks = beatTicks[index];
      const beatSec = Math.floor(clockOffsetSec + ticks / TICKS_PER_SEC);
      if (beatSec === previousSec || !Number.isSafeInteger(beatSec)) continue;
      const hr = readHr(rates[index]);
      if (hr === null) continue;
      const firstSec = beatSec - previousSec <= MAX_BEAT_GAP_SEC ? previousSec + 1 : beatSec;
      for (let second = firstSec; second <= beatSec; second += 1) hrBySecond.set(second, hr);
      previousSec = beatSec;
    }
  }
  return hrBySecond;
}
