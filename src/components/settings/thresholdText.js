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
    return speedMps && { label, ...measurePaceOrSpeed(speedMps, units, sport) };
  }
  return [
    buildNumberStat('FTP', threshold.ftpW, 'W'),
    buildNumberStat('Threshold HR', threshold.thresholdHr, 'bpm'),
    buildPaceStat('Run pace', 'run'),
    buildNumberStat('Run FTP', threshold.runFtpW, 'W'),
    buildPaceStat('Swim pace', 'swim'),
  ].filter(Boolean);
}
