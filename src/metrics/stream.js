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
const FIELDS = Object.keys(COLUMNS);

function listTimerSeconds(timerIntervals) {
  const tSec = [];
  let second = 0;
  for (const { startSec, endSec } of timerIntervals) {
    second = Math.max(second, Math.round(startSec));
    for (; second < endSec && tSec.length < MAX_SAMPLE_COUNT; second += 1) tSec.push(second);
  }
  return tSec;
}

/** Of two readings in one second the later one is kept, unless it is NaN. */
function mergeRecords(earlierRecord, laterRecord) {
  const record = { ...earlierRecord };
  for (const field of FIELDS) {
    const reading = laterRecord[field];
    if (typeof reading !== 'number') continue;
    if (typeof record[field] !== 'number' || !Number.isNaN(reading)) record[field] = reading;
  }
  return record;
}

/** Returns `{ records, seconds }`: one record for each recorded second, in time order, and its `tSec`. */
function indexRecordsBySecond(unsortedRecords) {
  const sortedRecords = sortRecords(unsortedRecords);
  const records = [];
  const seconds = [];
  let lastIndex = -1;
  for (let index = 0; index < sortedRecords.length; index += 1) {
    const record = sortedRecords[index];
    if (lastIndex >= 0 && seconds[lastIndex] === record.tSec) {
      records[lastIndex] = mergeRecords(records[lastIndex], record);
    } else {
      lastIndex += 1;
      records[lastIndex] = record;
      seconds[lastIndex] = record.tSec;
    }
  }
  return { records, seconds };
}

/** Returns the value at `second` between the reading at `readingIndex` and the next within MAX_HOLD_SEC. */
function interpolateReading({ records, seconds }, field, readingIndex, second) {
  const reading = records[readingIndex][field];
  const readingSec = seconds[readingIndex];
  for (let index = readingIndex + 1; seconds[index] - readingSec <= MAX_HOLD_SEC; index += 1) {
    const nextReading = records[index][field];
    if (typeof nextReading !== 'number') continue;
    return reading + ((nextReading - reading) * (second - readingSec)) / (seconds[index] - readingSec);
  }
  return reading;
}

/** Holds each reading for up to MAX_HOLD_SEC. A cumulative column is interpolated instead. */
function resampleColumn(timeline, tSec, field) {
  const { minimum, maximum, precision, isCumulative } = COLUMNS[field];
  const { records, seconds } = timeline;
  if (!records.some((record) => record[field])) return null;

  const sampleCount = tSec.length;
  const column = new Array(sampleCount).fill(null);
  let reading = NaN;
  let readingIndex = -1;
  let readingSec = -Infinity;
  let recordIndex = 0;
  for (let index = 0; index < sampleCount; index += 1) {
    const second = tSec[index];
    for (; seconds[recordIndex] <= second; recordIndex += 1) {
      const candidate = records[recordIndex][field];
      if (typeof candidate !== 'number') continue;
      reading = candidate;
      readingIndex = recordIndex;
      readingSec = seconds[recordIndex];
    }
    let value = reading;
    if (second > readingSec) {
      if (second - readingSec >= MAX_HOLD_SEC) continue;
      if (isCumulative) value = interpolateReading(timeline, field, readingIndex, second);
    }
    if (value >= minimum && value <= maximum) column[index] = Math.round(value * precision) / precision;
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
  for (let index = 1; index < records.length; index += 1) {
    if (records[index].tSec < records[index - 1].tSec) {
      return [...records].sort((first, second) => first.tSec - second.tSec);
    }
  }
  return records;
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
  const timeline = indexRecordsBySecond(records);
  const stream = { tSec };
  for (const field of FIELDS) stream[field] = resampleColumn(timeline, tSec, field);

  if (stream.speedMps && !stream.distanceM) stream.distanceM = integrateSpeed(stream.speedMps);
  if (stream.distanceM && !stream.speedMps) stream.speedMps = differentiateDistance(stream.distanceM);
  return FIELDS.some((field) => stream[field] !== null) ? stream : null;
}
