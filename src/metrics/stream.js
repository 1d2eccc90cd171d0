// Resamples irregular records to a columnar stream with one sample per timer-running second.
import { SEC_PER_HOUR } from '../constants/time';

export const MAX_HOLD_SEC = 30;
export const MAX_HR = 254;
export const MAX_POWER_W = 2500;
export const MAX_DISTANCE_M = 10_000_000;

// Exceeds the 24 h activity limit, and bounds every loop when a timer interval spans years.
const MAX_SAMPLE_COUNT = 25 * SEC_PER_HOUR;
const SPEED_WINDOW_SEC = 10;

// A value outside [minimum, maximum] is a missing sample. Values are rounded to 1 / precision.
const COLUMNS = {
  hr: { minimum: 1, maximum: MAX_HR, precision: 1 },
  powerW: { minimum: 0, maximum: MAX_POWER_W, precision: 1 },
  speedMps: { minimum: 0, maximum: 60, precision: 1000 },
  altM: { minimum: -499, maximum: 9000, precision: 10 },
  distanceM: { minimum: 0, maximum: MAX_DISTANCE_M, precision: 1, isCumulative: true },
};

function listTimerSeconds(timerIntervals) {
  const tSec = [];
  let second = 0;
  for (const { startSec, endSec } of timerIntervals) {
    second = Math.max(second, Math.round(startSec));
    for (; second < endSec && tSec.length < MAX_SAMPLE_COUNT; second += 1) tSec.push(second);
  }
  return tSec;
}

/** Returns the seconds and values of `field`. Of two readings in one second, the later one is kept. */
function collectReadings(records, field) {
  const seconds = [];
  const values = [];
  let lastIndex = -1;
  for (let index = 0; index < records.length; index += 1) {
    const record = records[index];
    if (typeof record[field] !== 'number') continue;
    if (lastIndex < 0 || seconds[lastIndex] !== record.tSec) lastIndex += 1;
    else if (Number.isNaN(record[field])) continue;
    seconds[lastIndex] = record.tSec;
    values[lastIndex] = record[field];
  }
  return { seconds, values };
}

/** Holds each reading for up to MAX_HOLD_SEC. A cumulative column is interpolated instead. */
function resampleColumn(records, tSec, field) {
  const { minimum, maximum, precision, isCumulative } = COLUMNS[field];
  const { seconds, values } = collectReadings(records, field);
  if (!values.some((value) => value !== 0)) return null;
  seconds.push(Infinity);

  const column = [];
  let readingIndex = -1;
  for (let index = 0; index < tSec.length; index += 1) {
    const second = tSec[index];
    while (seconds[readingIndex + 1] <= second) readingIndex += 1;
    const ageSec = readingIndex < 0 ? Infinity : second - seconds[readingIndex];
    let value = ageSec < MAX_HOLD_SEC ? values[readingIndex] : NaN;
    if (isCumulative && ageSec > 0 && ageSec < MAX_HOLD_SEC) {
      const gapSec = seconds[readingIndex + 1] - seconds[readingIndex];
      if (gapSec <= MAX_HOLD_SEC) value += ((values[readingIndex + 1] - value) * ageSec) / gapSec;
    }
    column[index] = value >= minimum && value <= maximum ? Math.round(value * precision) / precision : null;
  }
  return discardEmptyColumn(column);
}

/** A column with only zeros and missing samples is absent. */
function discardEmptyColumn(column) {
  return column.some(Boolean) ? column : null;
}

function integrateSpeed(speedMps) {
  let totalM = 0;
  return speedMps.map((speed) => {
    const distanceM = speed === null ? null : Math.round(totalM);
    totalM += speed ?? 0;
    return distanceM;
  });
}

function differentiateDistance(distanceM) {
  const { maximum, precision } = COLUMNS.speedMps;
  const speedMps = distanceM.map((endM, index) => {
    const windowSec = Math.min(index, SPEED_WINDOW_SEC);
    const startM = distanceM[index - windowSec];
    if (startM === null || endM === null) return null;
    const speed = (endM - startM) / windowSec;
    return speed >= 0 && speed <= maximum ? Math.round(speed * precision) / precision : null;
  });
  return discardEmptyColumn(speedMps);
}

/** Returns `records` in time order, without a copy when they already are. */
export function sortRecords(records) {
  const isSorted = records.every((record, index) => index === 0 || records[index - 1].tSec <= record.tSec);
  return isSorted ? records : [...records].sort((first, second) => first.tSec - second.tSec);
}

/**
 * Returns `{ tSec, hr, powerW, speedMps, altM, distanceM }`, or null when no column has data.
 *
 * `records` are `{ tSec, hr, powerW, speedMps, altM, distanceM }` in any order, where `tSec` is whole
 * seconds since the start and every other field is optional. Each column is resampled on its own:
 * an absent field continues the previous reading, and NaN ends it.
 * `timerIntervals` are `{ startSec, endSec }` in ascending order; `endSec` is exclusive.
 * When only one of speed and distance is recorded, the other is derived from it.
 */
export function buildStream({ records, timerIntervals }) {
  const tSec = listTimerSeconds(timerIntervals);
  const sortedRecords = sortRecords(records);
  const fields = Object.keys(COLUMNS);
  const stream = { tSec };
  for (const field of fields) stream[field] = resampleColumn(sortedRecords, tSec, field);

  if (stream.speedMps && !stream.distanceM) stream.distanceM = integrateSpeed(stream.speedMps);
  if (stream.distanceM && !stream.speedMps) stream.speedMps = differentiateDistance(stream.distanceM);
  return fields.some((field) => stream[field] !== null) ? stream : null;
}
