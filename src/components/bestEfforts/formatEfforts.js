import { SEC_PER_HOUR, SEC_PER_MIN } from '../../constants/time';
import { formatDuration, formatNumber, MISSING_VALUE } from '../../utils/formatNumbers';

const RUN_DISTANCE_LABELS = {
  1000: '1 km',
  5000: '5 km',
  10000: '10 km',
  21098: 'Half marathon',
  42195: 'Marathon',
};

/** Formats the duration of a power effort as "30 s", "90 min" or "2 h". */
export function formatEffortDuration(durationSec) {
  if (durationSec < SEC_PER_MIN) return `${durationSec}\u00A0s`;
  if (durationSec % SEC_PER_HOUR === 0) return `${durationSec / SEC_PER_HOUR}\u00A0h`;
  return `${durationSec / SEC_PER_MIN}\u00A0min`;
}

export function formatRunDistance(distanceM) {
  return RUN_DISTANCE_LABELS[distanceM];
}

/** Returns the `{ value, unit }` of `record`, which can be null, in `measure`. */
export function measureRecord(record, measure) {
  if (!record) return { value: MISSING_VALUE, unit: '' };
  if (measure === 'seconds') return { value: formatDuration(record.value), unit: '' };
  if (measure === 'wattsPerKg')
    return { value: formatNumber(record.value, record.value < 10 ? 2 : 1), unit: 'W/kg' };
  return { value: formatNumber(record.value), unit: 'W' };
}

export function describeRecord(record, measure) {
  const { value, unit } = measureRecord(record, measure);
  return record ? `${value} ${unit}`.trim() : 'no effort';
}

/** Names the power durations in `comparison` whose mark is `newBest`, and joins neighbours: "5 s to 1 min, 20 min". */
export function formatMarkedDurations(comparison, newBest) {
  const ranges = [];
  comparison.forEach((row, rowIndex) => {
    if (row.newBest !== newBest) return;
    const label = formatEffortDuration(row.target);
    if (comparison[rowIndex - 1]?.newBest === newBest) ranges.at(-1)[1] = label;
    else ranges.push([label]);
  });
  return ranges.map((labels) => labels.join(' to ')).join(', ');
}
