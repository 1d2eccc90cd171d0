import { TSS_SOURCE_LABELS } from '../../constants/labels';
import { SEC_PER_MIN } from '../../constants/time';
import { isUnrated } from '../../metrics/tss';
import {
  formatDuration,
  formatNumber,
  measureDistance,
  measureElevation,
  measurePaceOrSpeed,
  MISSING_VALUE,
} from '../../utils/formatNumbers';
import { usesPace } from '../../utils/units';

const CLOSING_STATS = ['elapsedTime', 'rpe', 'decoupling'];
const POWER_FIRST_STATS = [
  ...['movingTime', 'distance', 'tss'],
  ...['normalizedPower', 'avgPower', 'intensity'],
  ...['avgHr', 'maxHr', 'vo2max'],
  ...['paceOrSpeed', 'work', 'climbing'],
  ...CLOSING_STATS,
];
const PACE_FIRST_STATS = [
  ...['movingTime', 'distance', 'tss'],
  ...['paceOrSpeed', 'climbing', 'intensity'],
  ...['avgHr', 'maxHr', 'vo2max'],
  ...['normalizedPower', 'avgPower', 'work'],
  ...CLOSING_STATS,
];

/** Returns every stat by name. One that does not apply to the activity has the value MISSING_VALUE. */
function buildStats(activity, decouplingPercent, units) {
  const { sport, movingSec, durationSec } = activity;
  const distanceM = activity.distanceM || null;
  const hasStops = durationSec - movingSec >= SEC_PER_MIN;
  const climbingM = sport === 'swim' ? null : activity.elevationGainM || null;
  return {
    movingTime: { label: 'Moving time', value: formatDuration(movingSec) },
    distance: { label: 'Distance', ...measureDistance(distanceM, units, sport) },
    tss: {
      label: `TSS · from ${TSS_SOURCE_LABELS[activity.tssSource]}`,
      value: formatNumber(isUnrated(activity) ? null : activity.tss, 1),
      color: 'tint',
      glossaryKey: 'tss',
    },
    normalizedPower: {
      label: 'Normalised',
      value: formatNumber(activity.normPowerW),
      unit: 'W',
      glossaryKey: 'normalizedPower',
    },
    avgPower: { label: 'Avg power', value: formatNumber(activity.avgPowerW), unit: 'W' },
    intensity: {
      label: 'Intensity (IF)',
      value: formatNumber(activity.intensityFactor, 2),
      glossaryKey: 'intensityFactor',
    },
    avgHr: { label: 'Avg HR', value: formatNumber(activity.avgHr), unit: 'bpm' },
    maxHr: { label: 'Max HR', value: formatNumber(activity.maxHr), unit: 'bpm' },
    vo2max: { label: 'VO₂max est.', value: formatNumber(activity.vo2maxEst, 1), glossaryKey: 'vo2max' },
    paceOrSpeed: {
      label: usesPace(sport) ? 'Avg pace' : 'Avg speed',
      ...measurePaceOrSpeed(distanceM && distanceM / movingSec, units, sport),
    },
    work: { label: 'Work', value: formatNumber(activity.workKj), unit: 'kJ', glossaryKey: 'work' },
    climbing: { label: 'Climbing', ...measureElevation(climbingM, units) },
    elapsedTime: { label: 'Elapsed time', value: hasStops ? formatDuration(durationSec) : MISSING_VALUE },
    rpe: { label: 'Effort (RPE)', value: formatNumber(activity.rpe), unit: '/10', glossaryKey: 'rpe' },
    decoupling: {
      label: 'Decoupling',
      value: formatNumber(decouplingPercent, 1),
      unit: '%',
      glossaryKey: 'decoupling',
    },
  };
}

/** Lists the props of each Stat that the activity has a value for, in the order that suits its sport. */
export function listSummaryStats(activity, decouplingPercent, units) {
  const stats = buildStats(activity, decouplingPercent, units);
  const statNames = usesPace(activity.sport) ? PACE_FIRST_STATS : POWER_FIRST_STATS;
  return statNames.map((name) => stats[name]).filter(({ value }) => value !== MISSING_VALUE);
}
