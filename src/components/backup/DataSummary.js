import { formatNumber } from '../../utils/formatNumbers';
import { AppText } from '../AppText';
import { StatGrid } from '../StatGrid';
import { formatActivityRange } from './backupText';

function buildCountStat(count, singular, plural) {
  return { label: count === 1 ? singular : plural, value: formatNumber(count) };
}

/** What a phone or a backup holds. `summary` is the data of useDataSummary. */
export function DataSummary({ summary }) {
  return (
    <>
      <StatGrid
        stats={[
          buildCountStat(summary.activityCount, 'Activity', 'Activities'),
          buildCountStat(summary.recoveryDayCount, 'Health day', 'Health days'),
          buildCountStat(summary.thresholdCount, 'Threshold', 'Thresholds'),
        ]}
      />
      {summary.activityCount > 0 && (
        <AppText variant="caption" color="onSurfaceSecondary">
          {formatActivityRange(summary)}
        </AppText>
      )}
    </>
  );
}
