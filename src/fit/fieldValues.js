// A decoded field can have any type: a developer field replaces the native field of the same name.
import { MS_PER_SEC } from '../constants/time';
import { MAX_DISTANCE_M, MAX_HR, MAX_POWER_W } from '../metrics/stream';

/** Returns `value` when it is a number in (0, maximum], else null. Devices write 0 for absent. */
export function readPositiveNumber(value, maximum = Number.MAX_SAFE_INTEGER) {
  return typeof value === 'number' && value > 0 && value <= maximum ? value : null;
}

/** Returns a timestamp as Unix seconds, or NaN, which fails every range comparison. */
export function readUnixSec(timestamp) {
  return timestamp instanceof Date ? timestamp.getTime() / MS_PER_SEC : NaN;
}

export function isInRange(unixSec, { startSec, endSec }) {
  return unixSec >= startSec && unixSec < endSec;
}

export function readHr(value) {
  return Math.round(readPositiveNumber(value, MAX_HR)) || null;
}

export function readPower(value) {
  return Math.round(readPositiveNumber(value, MAX_POWER_W)) || null;
}

export function readDistance(value) {
  return readPositiveNumber(value, MAX_DISTANCE_M);
}
