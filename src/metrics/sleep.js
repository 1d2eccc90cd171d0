import { MS_PER_MIN } from '../constants/time';

// Asleep intervals that are closer than this belong to one night or nap.
const MAX_AWAKE_GAP_MS = 180 * MS_PER_MIN;

/**
 * Groups asleep intervals `{ startMs, endMs }`, sorted by start, into periods `{ startMs, endMs, asleepMs }`.
 * `asleepMs` is the length of their union, so overlapping records count once.
 */
export function groupSleepPeriods(intervals) {
  const periods = [];
  for (const { startMs, endMs } of intervals) {
    const period = periods.at(-1);
    if (!period || startMs - period.endMs > MAX_AWAKE_GAP_MS) {
      periods.push({ startMs, endMs, asleepMs: endMs - startMs });
    } else if (endMs > period.endMs) {
      period.asleepMs += endMs - Math.max(startMs, period.endMs);
      period.endMs = endMs;
    }
  }
  return periods;
}
