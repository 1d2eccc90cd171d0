import { getSportFtp } from '../../metrics/thresholds';

const SENSOR_NAMES = { power: 'power', hr: 'heart rate' };

/** Returns `{ name, value, unit }` of the threshold that the zones of `kind` use. `value` can be null. */
export function getZoneThreshold(kind, { activity, threshold }) {
  if (kind === 'hr') return { name: 'Threshold', value: threshold.thresholdHr, unit: 'bpm' };
  const name = activity.sport === 'run' ? 'Run FTP' : 'FTP';
  return { name, value: getSportFtp(threshold, activity.sport), unit: 'W' };
}

/**
 * Returns `{ message, remedy }`, which says why the recorded activity of `detail` has no zones of `kind`.
 * `remedy` is `{ type, label }` or undefined; `type` is 'editActivity' or 'editThreshold'.
 */
export function explainMissingZones(kind, detail) {
  const { activity, hasSamples } = detail;
  const sensorName = SENSOR_NAMES[kind];
  if (kind === 'power' ? activity.isPowerIgnored : activity.isHrIgnored) {
    return {
      message: `You switched off ${sensorName} for this activity.`,
      remedy: { type: 'editActivity', label: 'Edit activity' },
    };
  }
  if (!hasSamples[kind]) {
    const hasAverage = Boolean(kind === 'power' ? activity.avgPowerW : activity.avgHr);
    return {
      message: hasAverage
        ? `This activity came with its average ${sensorName} only, and zones need the full recording.`
        : `No ${sensorName} was recorded for this activity.`,
    };
  }
  if (kind === 'hr')
    return explainMissingThreshold('threshold HR', 'Heart-rate zones need your threshold HR');
  if (activity.sport === 'ride') return explainMissingThreshold('FTP', 'Power zones need your FTP');
  if (activity.sport === 'run') {
    return explainMissingThreshold(
      'run FTP',
      'Running power differs from cycling power, so its zones need a run FTP',
    );
  }
  return { message: 'Power zones are for rides and runs.' };
}

function explainMissingThreshold(thresholdName, reason) {
  return {
    message: `${reason}, and none is set for this date.`,
    remedy: { type: 'editThreshold', label: `Set ${thresholdName}` },
  };
}
