// Intervals are `{ startSec, endSec }` in seconds since the session's start; `endSec` is exclusive.
import { MAX_HOLD_SEC } from '../metrics/stream';
import { clampValue, sumValues } from '../utils/numbers';
import { readUnixSec } from './fieldValues';

/** Returns `{ tSec, isRunning }` for each timer start and `stop*` event in `sessionRange`, in file order. */
export function readTimerEvents(eventMessages, { startSec, endSec }) {
  return eventMessages
    .filter(({ event, event_type: type }) => event === 'timer' && /^(start$|stop)/.test(type))
    .map((message) => ({
      tSec: readUnixSec(message.timestamp) - startSec,
      isRunning: message.event_type === 'start',
    }))
    .filter(({ tSec }) => tSec >= 0 && tSec < endSec - startSec);
}

/** Returns the intervals before `endSec` in which the timer runs. It runs at the start of a session. */
export function listRunningIntervals(timerEvents, endSec) {
  const intervals = [];
  let startSec = 0;
  for (const { tSec, isRunning } of timerEvents) {
    if (isRunning) {
      startSec ??= tSec;
    } else if (startSec !== null) {
      intervals.push({ startSec, endSec: Math.min(tSec, endSec) });
      startSec = null;
    }
  }
  if (startSec !== null) intervals.push({ startSec, endSec });
  return intervals
    .filter((interval) => interval.startSec < interval.endSec)
    .sort((first, second) => first.startSec - second.startSec);
}

/**
 * Returns the intervals in which `records` are at most `maxGapSec` apart. The last record of each lasts
 * as long as the one before it.
 */
export function listRecordedIntervals(records, maxGapSec) {
  const intervals = [];
  let startIndex = 0;
  for (let index = 0; index < records.length; index += 1) {
    const { tSec } = records[index];
    if (index + 1 < records.length && records[index + 1].tSec - tSec <= maxGapSec) continue;
    const spacingSec = tSec - records[Math.max(index - 1, startIndex)].tSec;
    intervals.push({
      startSec: records[startIndex].tSec,
      endSec: tSec + clampValue(spacingSec, 1, MAX_HOLD_SEC),
    });
    startIndex = index + 1;
  }
  return intervals;
}

/** Returns the intersection of two ascending lists of intervals. */
export function intersectIntervals(firstIntervals, secondIntervals) {
  const intervals = [];
  let firstIndex = 0;
  let secondIndex = 0;
  while (firstIndex < firstIntervals.length && secondIndex < secondIntervals.length) {
    const first = firstIntervals[firstIndex];
    const second = secondIntervals[secondIndex];
    const startSec = Math.max(first.startSec, second.startSec);
    const endSec = Math.min(first.endSec, second.endSec);
    if (startSec < endSec) intervals.push({ startSec, endSec });
    if (first.endSec < second.endSec) firstIndex += 1;
    else secondIndex += 1;
  }
  return intervals;
}

export function countIntervalSeconds(intervals) {
  return sumValues(intervals.map(({ startSec, endSec }) => endSec - startSec));
}
