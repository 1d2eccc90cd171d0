// Population estimates for an athlete who has not tested. An individual can differ by 10 bpm or more.

export const THRESHOLD_PERCENT_OF_MAX_HR = 90;

/** Returns the maximum heart rate by Tanaka's formula, 208 − 0.7 × age, in whole bpm. */
export function estimateMaxHr(ageYears) {
  return Math.round(208 - 0.7 * ageYears);
}

export function estimateThresholdHr(maxHr) {
  return Math.round((maxHr * THRESHOLD_PERCENT_OF_MAX_HR) / 100);
}
