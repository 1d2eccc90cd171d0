// Training stress: one hour at threshold is 100. Sources are tried in order: power, heart rate, pace, RPE.
import { MAX_RPE } from '../constants/limits';
import { SEC_PER_HOUR } from '../constants/time';
import { getSportFtp, getThresholdSpeed } from './thresholds';

const MIN_POWER_COVERAGE = 0.5;
// Drag in water makes the cost of swimming grow with the cube of speed.
const SWIM_PACE_EXPONENT = 3;

export function computeTss(durationSec, intensityFactor, exponent = 2) {
  return (durationSec / SEC_PER_HOUR) * intensityFactor ** exponent * 100;
}

/** Returns the exponent of IF in the TSS formula of `tssSource` for `sport`. */
export function getTssExponent(tssSource, sport) {
  return tssSource === 'pace' && sport === 'swim' ? SWIM_PACE_EXPONENT : 2;
}

/**
 * Returns `{ tss, tssSource, intensityFactor }`. `powerSampleCount` is the length of the power stream
 * in seconds, or null without one. An activity with no source gets `tss` 0 from `rpe`.
 */
export function computeTrainingStress(activity, threshold, powerSampleCount = null) {
  const { sport, movingSec, normPowerW, avgHr, distanceM, rpe } = activity;
  const ftpW = getSportFtp(threshold, sport);
  const thresholdSpeedMps = getThresholdSpeed(threshold, sport);
  const hasPowerCoverage = powerSampleCount === null || powerSampleCount >= movingSec * MIN_POWER_COVERAGE;

  function buildResult(tssSource, intensityFactor) {
    const tss = computeTss(movingSec, intensityFactor, getTssExponent(tssSource, sport));
    return { tss, tssSource, intensityFactor };
  }

  if (normPowerW && ftpW && hasPowerCoverage) return buildResult('power', normPowerW / ftpW);
  if (avgHr && threshold.thresholdHr) return buildResult('hr', avgHr / threshold.thresholdHr);
  if (distanceM && thresholdSpeedMps) return buildResult('pace', distanceM / movingSec / thresholdSpeedMps);
  return { tss: computeTss(movingSec, (rpe ?? 0) / MAX_RPE), tssSource: 'rpe', intensityFactor: null };
}

/** Returns true when nothing can score the activity until the athlete rates the effort. */
export function isUnrated({ tssSource, rpe }) {
  return tssSource === 'rpe' && rpe === null;
}
