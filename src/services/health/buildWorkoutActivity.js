// Converts a health store workout and its series to a plain activity.
import { EARLIEST_DATE, MS_PER_SEC, SEC_PER_MIN } from '../../constants/time';
import { chooseDurationSec, isValidDuration, isValidTimerTime } from '../../metrics/activityTiming';
import { buildStream } from '../../metrics/stream';
import { toLocalDate } from '../../utils/dates';
import { clampValue, sumValues } from '../../utils/numbers';

// A longer distance sample counts in the total only: spreading it would invent an even pace.
const MAX_DISTANCE_SPREAD_SEC = 10 * SEC_PER_MIN;
// A distance sample that covers this fraction of the workout is the writing app's total.
const TOTAL_SAMPLE_COVERAGE = 0.9;
// storeActivity derives heart rate and power from the stream.
const NO_SUMMARY = { avgHr: null, maxHr: null, avgPowerW: null, normPowerW: null, recordedFtpW: null };

const getLengthSec = ({ startSec, endSec }) => endSec - startSec;
const compareStarts = (first, second) => first.startSec - second.startSec;

function getOffsetSec(workout, instantMs) {
  return Math.round((instantMs - Date.parse(workout.startAt)) / MS_PER_SEC);
}

/** Returns elapsed time, and the intervals that remain of it between the pauses, which can overlap. */
function computeTimer(workout) {
  const elapsedSec = getOffsetSec(workout, Date.parse(workout.endAt));
  const toSec = (instant) => clampValue(getOffsetSec(workout, Date.parse(instant)), 0, elapsedSec);
  const pauses = workout.pauses.map(({ startAt, endAt }) => ({
    startSec: toSec(startAt),
    endSec: toSec(endAt),
  }));

  const timerIntervals = [];
  let resumeSec = 0;
  for (const pause of [...pauses.sort(compareStarts), { startSec: elapsedSec, endSec: elapsedSec }]) {
    if (pause.startSec > resumeSec) timerIntervals.push({ startSec: resumeSec, endSec: pause.startSec });
    resumeSec = Math.max(resumeSec, pause.endSec);
  }

  const movingSec = isValidTimerTime(workout.movingSec, elapsedSec)
    ? Math.round(workout.movingSec)
    : sumValues(timerIntervals.map(getLengthSec));
  return { elapsedSec, movingSec, timerIntervals };
}

/** A valid workout lasts 1 minute to 24 hours and starts in the year 2000 or later. */
export function isValidWorkout(workout) {
  return toLocalDate(workout.startAt) >= EARLIEST_DATE && isValidDuration(computeTimer(workout).movingSec);
}

/** Converts points to seconds since the workout's start, in ascending order. */
function convertToSpans(points, workout) {
  const workoutStartMs = Date.parse(workout.startAt);
  const toSec = (instantMs) => Math.round((instantMs - workoutStartMs) / MS_PER_SEC);
  return points
    .map(({ startMs, endMs, value }) => ({ startSec: toSec(startMs), endSec: toSec(endMs), value }))
    .sort(compareStarts);
}

/** Repeats a span's value for each of its seconds, which weights a condensed sample by its duration. */
function listLevelRecords(spans, field, elapsedSec) {
  const records = [];
  for (const { startSec, endSec, value } of spans) {
    const lastSec = Math.min(Math.max(startSec, endSec - 1), elapsedSec);
    for (let tSec = Math.max(startSec, 0); tSec <= lastSec; tSec += 1) records.push({ tSec, [field]: value });
  }
  return records;
}

/** Clips a distance span to the workout, pro rata. Returns null when most of it lies outside. */
function clipDistanceSpan(span, elapsedSec) {
  const [startSec, endSec] = [span.startSec, span.endSec].map((second) => clampValue(second, 0, elapsedSec));
  if (startSec === span.startSec && endSec === span.endSec) return span;
  const insideFraction = (endSec - startSec) / getLengthSec(span);
  return insideFraction >= 0.5 ? { startSec, endSec, value: span.value * insideFraction } : null;
}

/** Returns the total distance or null, and cumulative distance records for the stream. */
function accumulateDistance(spans, elapsedSec) {
  const clippedSpans = spans.flatMap((span) => clipDistanceSpan(span, elapsedSec) ?? []);
  const isTotal = (span) => getLengthSec(span) >= elapsedSec * TOTAL_SAMPLE_COVERAGE;

  const records = [];
  let totalM = 0;
  for (const span of clippedSpans.filter((candidate) => !isTotal(candidate))) {
    const lengthSec = getLengthSec(span);
    if (lengthSec <= MAX_DISTANCE_SPREAD_SEC) {
      for (let offsetSec = 0; offsetSec < lengthSec; offsetSec += 1) {
        records.push({
          tSec: span.startSec + offsetSec,
          distanceM: totalM + (span.value * offsetSec) / lengthSec,
        });
      }
      records.push({ tSec: span.endSec, distanceM: totalM + span.value });
    }
    totalM += span.value;
  }
  return { records, totalM: clippedSpans.find(isTotal)?.value || totalM || null };
}

/** `workout` must pass `isValidWorkout`. `series` is the result of `HealthSource.readWorkoutSeries`. */
export function buildWorkoutActivity(workout, series) {
  const { elapsedSec, movingSec, timerIntervals } = computeTimer(workout);
  const distance = accumulateDistance(convertToSpans(series.distanceM, workout), elapsedSec);
  const levelRecords = ['hr', 'powerW'].flatMap((field) =>
    listLevelRecords(convertToSpans(series[field], workout), field, elapsedSec),
  );
  return {
    source: 'health',
    externalKey: workout.key,
    sport: workout.sport,
    isIndoor: workout.isIndoor,
    startAt: workout.startAt,
    durationSec: chooseDurationSec(elapsedSec, movingSec),
    movingSec,
    distanceM: workout.distanceM || distance.totalM,
    ...NO_SUMMARY,
    rpe: null,
    notes: '',
    laps: [],
    stream: buildStream({ records: levelRecords.concat(distance.records), timerIntervals }),
  };
}
