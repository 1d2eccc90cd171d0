import { M_PER_KM } from '../constants/units';

/** Returns the threshold in effect on `date`. `thresholds` is sorted; the earliest covers earlier dates. */
export function findThresholdForDate(thresholds, date) {
  return thresholds.findLast((threshold) => threshold.effectiveFrom <= date) ?? thresholds[0];
}

/** Returns the threshold power in W that applies to `sport`, or null. FTP applies to rides only. */
export function getSportFtp(threshold, sport) {
  if (sport === 'ride') return threshold.ftpW;
  return sport === 'run' ? threshold.runFtpW : null;
}

/** Returns the threshold pace of `sport` as a speed in m/s, or null. */
export function getThresholdSpeed(threshold, sport) {
  const { runThresholdPaceSecPerKm, swimThresholdPaceSecPer100m } = threshold;
  if (sport === 'run' && runThresholdPaceSecPerKm) return M_PER_KM / runThresholdPaceSecPerKm;
  if (sport === 'swim' && swimThresholdPaceSecPer100m) return 100 / swimThresholdPaceSecPer100m;
  return null;
}
