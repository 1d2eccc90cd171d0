import { EARLIEST_DATE } from '../../constants/time';
import { findThresholdForDate } from '../../metrics/thresholds';
import { joinDetails } from '../../utils/formatNumbers';
import { ThresholdCard } from './ThresholdCard';
import { formatThresholdTitle } from './thresholdText';

/** One card for each of the sorted `thresholds`, latest first. */
export function ThresholdHistory({ thresholds, today, units, onSelect }) {
  const currentThreshold = findThresholdForDate(thresholds, today);

  function formatDetail(threshold) {
    const coversEarlierDates = threshold === thresholds[0] && threshold.effectiveFrom !== EARLIEST_DATE;
    return joinDetails(
      threshold === currentThreshold && 'In effect',
      coversEarlierDates && 'Also for earlier dates',
    );
  }

  return [...thresholds]
    .reverse()
    .map((threshold) => (
      <ThresholdCard
        key={threshold.id}
        icon="calendar-outline"
        title={formatThresholdTitle(threshold)}
        detail={formatDetail(threshold)}
        threshold={threshold}
        units={units}
        onPress={() => onSelect(threshold)}
      />
    ));
}
