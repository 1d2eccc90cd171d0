// VO2max in ml/kg/min: from the best 5-minute power of a ride, or the best 12-minute distance of a run.
import { RUN_TEST_DURATION_SEC } from './bestEfforts';

const MIN_VO2MAX = 20;
const MAX_VO2MAX = 90;

/** The best effort that the estimate of each sport uses. */
export const VO2MAX_EFFORT_TYPES = {
  ride: { kind: 'power', target: 300 },
  run: { kind: 'distance', target: RUN_TEST_DURATION_SEC },
};

/** Returns the estimate, or null when the effort is missing or the result is outside 20–90. */
export function estimateVo2max({ sport, bestEfforts, weightKg }) {
  const effortType = VO2MAX_EFFORT_TYPES[sport];
  const effort = bestEfforts.find(
    ({ kind, target }) => kind === effortType?.kind && target === effortType.target,
  );
  if (!effort) return null;
  const vo2max = sport === 'ride' ? (10.8 * effort.value) / weightKg + 7 : (effort.value - 504.9) / 44.73;
  return vo2max >= MIN_VO2MAX && vo2max <= MAX_VO2MAX ? vo2max : null;
}

/** Returns the latest of the sorted `weights` on or before `date`, else `profileWeightKg`. */
export function findWeightForDate(weights, date, profileWeightKg) {
  let low = 0;
  let high = weights.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (weights[middle].date <= date) low = middle + 1;
    else high = middle;
  }
  return low === 0 ? profileWeightKg : weights[low - 1].weightKg;
}
