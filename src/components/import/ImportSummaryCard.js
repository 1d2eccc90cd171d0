import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/layout';
import { formatNumber } from '../../utils/formatNumbers';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';
import { Stat } from '../Stat';
import { formatImportTitle, formatTimeLeft } from './importText';
import { RESULT_STATUSES } from './resultStatuses';

/** The state of an import, its progress while it `isActive`, and its counts. */
export function ImportSummaryCard({ report, isActive }) {
  const { status, counts, fraction, remainingSec } = report;
  const hasSkippedFiles = counts.skipped > 0;
  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {formatImportTitle(report)}
        </AppText>
        {status === 'running' && remainingSec !== null && (
          <AppText variant="caption" color="onSurfaceTertiary">
            {formatTimeLeft(remainingSec)}
          </AppText>
        )}
      </View>
      {isActive && (
        <ProgressBar
          accessible
          role="progressbar"
          aria-label="Import progress"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(fraction * 100)}
          fraction={fraction}
          height={8}
        />
      )}
      <View style={styles.counts}>
        {Object.entries(RESULT_STATUSES).map(([resultStatus, { countLabel, color }]) => (
          <Stat
            key={resultStatus}
            label={countLabel}
            value={formatNumber(counts[resultStatus])}
            color={counts[resultStatus] > 0 ? color : 'onSurfaceTertiary'}
            style={styles.count}
          />
        ))}
        {hasSkippedFiles && (
          <Stat
            label="Skipped"
            value={formatNumber(counts.skipped)}
            color="onSurfaceSecondary"
            style={styles.count}
          />
        )}
      </View>
      {hasSkippedFiles && (
        <AppText variant="caption" color="onSurfaceTertiary">
          Skipped files aren’t FIT activities: photos, settings, all-day tracking and the like.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  title: { flexGrow: 1, flexShrink: 1, fontVariant: ['tabular-nums'] },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  count: { flexGrow: 1 },
});
