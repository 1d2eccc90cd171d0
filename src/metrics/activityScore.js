// Everything about one activity that depends on the athlete's thresholds or weight.
import { sumValues } from '../utils/numbers';
import { getSportFtp } from './thresholds';
import { computeTrainingStress } from './tss';
import { estimateVo2max } from './vo2max';
import { computeZoneSeconds } from './zones';

/** Returns `activity` without the measures of a sensor that the athlete switched off. */
export function maskIgnoredSensors(activity) {
  return {
    ...activity,
    ...(activity.isPowerIgnored && { avgPowerW: null, normPowerW: null, workKj: null }),
    ...(activity.isHrIgnored && { avgHr: null, maxHr: null }),
  };
}

/** Returns `stream` without the column of a sensor that the athlete switched off in `activity`. */
export function maskIgnoredColumns(stream, activity) {
  return {
    ...stream,
    ...(activity.isPowerIgnored && { powerW: null }),
    ...(activity.isHrIgnored && { hr: null }),
  };
}

/**
 * Returns `{ tss, tssSource, intensityFactor, vo2maxEst, thresholdId, zoneSec: { power, hr } }`.
 * `histograms` is null and `bestEfforts` is empty for an activity without a stream.
 */
export function scoreActivity({ activity, histograms, bestEfforts, threshold, weightKg }) {
  const { sport, movingSec, isPowerIgnored, isHrIgnored } = activity;
  const powerHistogram = isPowerIgnored ? null : histograms?.powerHistogram;
  const hrHistogram = isHrIgnored ? null : histograms?.hrHistogram;
  const powerSampleCount = powerHistogram ? sumValues(powerHistogram) : null;
  const usableEfforts = bestEfforts.filter(({ kind }) => kind !== 'power' || !isPowerIgnored);
  const ftpW = getSportFtp(threshold, sport);
  return {
    ...computeTrainingStress(maskIgnoredSensors(activity), threshold, powerSampleCount),
    vo2maxEst: estimateVo2max({ sport, bestEfforts: usableEfforts, weightKg }),
    thresholdId: threshold.id,
    zoneSec: {
      power: computeZoneSeconds({
        kind: 'power',
        histogram: powerHistogram,
        thresholdValue: ftpW,
        movingSec,
      }),
      hr: computeZoneSeconds({
        kind: 'hr',
        histogram: hrHistogram,
        thresholdValue: threshold.thresholdHr,
        movingSec,
      }),
    },
  };
}
