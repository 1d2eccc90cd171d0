// The recovery score, 0 to 100: a weighted mean of HRV against baseline, sleep and TSB.
import { addDaysToDate } from '../utils/dates';
import { clampValue, computeMean, sumValues } from '../utils/numbers';

export const HRV_BASELINE_DAY_COUNT = 7;
export const MIN_HRV_BASELINE_COUNT = 3;
export const FULL_SLEEP_MIN = 480;
const INPUT_WEIGHTS = { hrv: 40, sleep: 30, tsb: 30 };
export const BAND_MINIMUMS = [
  { band: 'ready', minScore: 75 },
  { band: 'moderate', minScore: 50 },
  { band: 'easy', minScore: 30 },
  { band: 'rest', minScore: 0 },
];

/**
 * Returns `{ meanMs, valueCount }` over those of `earlierDays` that are in the 7 days before `day`
 * and have its kind of HRV. `meanMs` is null with fewer than 3 values.
 */
export function computeHrvBaseline(day, earlierDays) {
  if (day.hrvMs === null) return { meanMs: null, valueCount: 0 };
  const fromDate = addDaysToDate(day.date, -HRV_BASELINE_DAY_COUNT);
  const values = earlierDays
    .filter(({ date, hrvKind }) => date >= fromDate && date < day.date && hrvKind === day.hrvKind)
    .map(({ hrvMs }) => hrvMs);
  return {
    meanMs: values.length >= MIN_HRV_BASELINE_COUNT ? computeMean(values) : null,
    valueCount: values.length,
  };
}

/**
 * Returns `{ score, band, inputs }`; any parameter may be null. `inputs.hrv`, `.sleep` and `.tsb` are
 * null when missing, else `{ fraction, weight, points }` with the present weights scaled to sum to 100.
 */
export function computeRecovery({ hrvMs, hrvBaselineMs, sleepMin, tsb }) {
  const fractions = {
    hrv: hrvMs !== null && hrvBaselineMs ? clampValue((hrvMs / hrvBaselineMs - 0.7) / 0.3, 0, 1) : null,
    sleep: sleepMin === null ? null : Math.min(sleepMin / FULL_SLEEP_MIN, 1),
    tsb: tsb === null ? null : clampValue((tsb + 30) / 40, 0, 1),
  };
  const presentNames = Object.keys(fractions).filter((name) => fractions[name] !== null);
  const inputs = { hrv: null, sleep: null, tsb: null };
  if (presentNames.length === 0) return { score: null, band: 'unknown', inputs };

  const totalWeight = sumValues(presentNames.map((name) => INPUT_WEIGHTS[name]));
  for (const name of presentNames) {
    const weight = (INPUT_WEIGHTS[name] * 100) / totalWeight;
    inputs[name] = { fraction: fractions[name], weight, points: fractions[name] * weight };
  }
  const score = Math.round(sumValues(presentNames.map((name) => inputs[name].points)));
  return { score, band: BAND_MINIMUMS.find(({ minScore }) => score >= minScore).band, inputs };
}

/** Returns the recovery of the WellnessDay `day`, with its `hrvBaseline`. */
export function computeDayRecovery(day, earlierDays, tsb) {
  const hrvBaseline = computeHrvBaseline(day, earlierDays);
  const { hrvMs, sleepMin } = day;
  return { ...computeRecovery({ hrvMs, hrvBaselineMs: hrvBaseline.meanMs, sleepMin, tsb }), hrvBaseline };
}
