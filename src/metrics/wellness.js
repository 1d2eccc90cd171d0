// Derives each date's HRV, sleep, resting HR and weight from health samples and typed check-ins.
import { MS_PER_MIN } from '../constants/time';
import { groupItems } from '../utils/collections';
import { toLocalDate } from '../utils/dates';
import { computeMean, sumValues } from '../utils/numbers';
import { groupSleepPeriods } from './sleep';

const MORNING_END_HOUR = 12;
// In order of preference, for a night that has both.
const HRV_METRICS = [
  { metric: 'hrvRmssd', hrvKind: 'rmssd' },
  { metric: 'hrvSdnn', hrvKind: 'sdnn' },
];
const NO_HRV = { hrvMs: null, hrvKind: null };

function findNight(periods) {
  return periods.reduce(
    (longest, period) => (period.asleepMs > longest.asleepMs ? period : longest),
    periods[0],
  );
}

/** Returns the mean of the night's samples, else of the morning's. `samples` covers `date` and the night. */
function computeDayHrv(samples, date, night) {
  const nightSamples = samples.filter(
    ({ startMs }) => night && startMs >= night.startMs && startMs <= night.endMs,
  );
  const morningSamples = samples.filter(
    (sample) => sample.date === date && new Date(sample.startMs).getHours() < MORNING_END_HOUR,
  );
  for (const candidates of [nightSamples, morningSamples]) {
    for (const { metric, hrvKind } of HRV_METRICS) {
      const values = candidates.filter((sample) => sample.metric === metric).map(({ value }) => value);
      if (values.length > 0) return { hrvMs: computeMean(values), hrvKind };
    }
  }
  return NO_HRV;
}

function findLastValue(samples, date, metric) {
  return samples.findLast((sample) => sample.date === date && sample.metric === metric)?.value ?? null;
}

/**
 * Returns a Map from date to `{ hrvMs, hrvKind, sleepMin, restingHr, weightKg }` for `samples`, which
 * are sorted by start. Sleep belongs to the wake date.
 */
export function summarizeHealthSamples(samples) {
  const sleepIntervals = samples
    .filter(({ metric }) => metric === 'sleep')
    .map(({ startAt, endAt }) => ({ startMs: Date.parse(startAt), endMs: Date.parse(endAt) }));
  const periodsByDate = groupItems(groupSleepPeriods(sleepIntervals), ({ endMs }) => toLocalDate(endMs));
  const pointSamples = samples
    .filter(({ metric }) => metric !== 'sleep')
    .map(({ metric, value, startAt }) => ({
      metric,
      value,
      startMs: Date.parse(startAt),
      date: toLocalDate(startAt),
    }));
  const samplesByDate = groupItems(pointSamples, ({ date }) => date);

  const summaries = new Map();
  for (const date of new Set([...periodsByDate.keys(), ...samplesByDate.keys()])) {
    const periods = periodsByDate.get(date) ?? [];
    const night = findNight(periods);
    const sampleDates = new Set([night ? toLocalDate(night.startMs) : date, date]);
    const daySamples = [...sampleDates].flatMap((sampleDate) => samplesByDate.get(sampleDate) ?? []);
    const restingHr = findLastValue(daySamples, date, 'restingHr');
    summaries.set(date, {
      ...computeDayHrv(daySamples, date, night),
      sleepMin: night ? Math.round(sumValues(periods.map(({ asleepMs }) => asleepMs)) / MS_PER_MIN) : null,
      restingHr: restingHr && Math.round(restingHr),
      weightKg: findLastValue(daySamples, date, 'weight'),
    });
  }
  return summaries;
}

/** Returns the WellnessDay inputs of `date`. A value in `checkIn` wins over one in `synced`; both are optional. */
export function mergeWellnessInputs(date, synced, checkIn) {
  const hrvMs = checkIn?.hrvMs ?? synced?.hrvMs ?? null;
  return {
    date,
    hrvMs,
    hrvKind: hrvMs && (checkIn?.hrvMs ? 'typed' : synced.hrvKind),
    sleepMin: checkIn?.sleepMin ?? synced?.sleepMin ?? null,
    restingHr: checkIn?.restingHr ?? synced?.restingHr ?? null,
    weightKg: checkIn?.weightKg ?? synced?.weightKg ?? null,
  };
}
