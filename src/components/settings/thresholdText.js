import { EARLIEST_DATE } from '../../constants/time';
import { getThresholdSpeed } from '../../metrics/thresholds';
import { formatDate } from '../../utils/formatDates';
import { formatNumber, measurePaceOrSpeed } from '../../utils/formatNumbers';

export function formatThresholdTitle({ effectiveFrom }) {
  return effectiveFrom === EARLIEST_DATE
    ? 'From the start'
    : `From ${formatDate(effectiveFrom, 'dayMonthYear')}`;
}

/** Lists a `{ label, value, unit }` for each value that `threshold` has. */
export function listThresholdStats(threshold, units) {
  const buildNumberStat = (label, value, unit) => value && { label, value: formatNumber(value), unit };
  function buildPaceStat(label, sport) {
    const speedMps = getThresholdSpeed(threshold, sport);
    const { value, unit } = measurePaceOrSpeed(speedMps, units, sport);
    // "/100 yd" does not fit beside the figure in a third of a small phone.
    return speedMps && { label: `${label} ${unit}`, value };
  }
  return [
    buildNumberStat('FTP', threshold.ftpW, 'W'),
    buildNumberStat('Threshold HR', threshold.thresholdHr, 'bpm'),
    buildPaceStat('Run', 'run'),
    buildNumberStat('Run FTP', threshold.runFtpW, 'W'),
    buildPaceStat('Swim', 'swim'),
  ].filter(Boolean);
}
