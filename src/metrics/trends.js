// Rolling statistics over daily series: arrays with one number, or null, for each consecutive date.
import { DAYS_PER_WEEK } from '../constants/time';
import { computeMean } from '../utils/numbers';

export const ROLLING_DAY_COUNT = 28;
export const MIN_NORMAL_RANGE_COUNT = 7;
export const SUSTAINABLE_RAMP_RATE = 5;
const STEEP_RAMP_RATE = 8;

/** Returns, for each day, the maximum of that day and the 27 before it, or null when all are null. */
export function computeRollingMaximum(values) {
  const maximums = values.map(() => null);
  values.forEach((value, dayIndex) => {
    if (value === null) return;
    const endIndex = Math.min(dayIndex + ROLLING_DAY_COUNT, values.length);
    for (let index = dayIndex; index < endIndex; index++) {
      if (maximums[index] === null || value > maximums[index]) maximums[index] = value;
    }
  });
  return maximums;
}

/** Returns, for each day that has a value, the mean of the values of that day and the 6 before it. */
export function computeWeeklyMeans(values) {
  return values.map((value, dayIndex) =>
    value === null
      ? null
      : computePresentMean(values.slice(Math.max(0, dayIndex + 1 - DAYS_PER_WEEK), dayIndex + 1)),
  );
}

/**
 * Returns `{ lowerValues, upperValues }`: for each day, the mean of the 28 days before it, minus and plus
 * their population standard deviation. Both are null with fewer than 7 values.
 */
export function computeNormalRange(values) {
  const lowerValues = [];
  const upperValues = [];
  const totals = { count: 0, sum: 0, squareSum: 0 };

  function updateTotals(value, sign) {
    if (value === null || value === undefined) return;
    totals.count += sign;
    totals.sum += sign * value;
    totals.squareSum += sign * value * value;
  }

  values.forEach((value, dayIndex) => {
    const hasRange = totals.count >= MIN_NORMAL_RANGE_COUNT;
    const mean = totals.sum / totals.count;
    // Rounding can leave the variance of equal values slightly negative.
    const deviation = Math.sqrt(Math.max(totals.squareSum / totals.count - mean * mean, 0));
    lowerValues.push(hasRange ? mean - deviation : null);
    upperValues.push(hasRange ? mean + deviation : null);
    updateTotals(value, 1);
    updateTotals(values[dayIndex - ROLLING_DAY_COUNT], -1);
  });
  return { lowerValues, upperValues };
}

/** Returns the change of CTL over the 7 days up to `dayIndex`. Before the series starts, CTL is `startingCtl`. */
export function computeRampRate(ctlValues, dayIndex, startingCtl) {
  if (ctlValues[dayIndex] === null) return null;
  return ctlValues[dayIndex] - (ctlValues[dayIndex - DAYS_PER_WEEK] ?? startingCtl);
}

/** Classifies a ramp rate, at its displayed precision, as 'falling', 'sustainable', 'fast' or 'steep'. */
export function classifyRampRate(rampRate) {
  const roundedRate = Number(rampRate.toFixed(1));
  if (roundedRate < 0) return 'falling';
  if (roundedRate <= SUSTAINABLE_RAMP_RATE) return 'sustainable';
  return roundedRate <= STEEP_RAMP_RATE ? 'fast' : 'steep';
}

export function hasAnyValue(values) {
  return values.some((value) => value !== null);
}

/** Returns the mean of the values that are not null, or null when there is none. */
export function computePresentMean(values) {
  return computeMean(values.filter((value) => value !== null));
}
