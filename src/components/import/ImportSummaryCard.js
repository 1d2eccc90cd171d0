import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/layout';
import { formatCount, formatNumber } from '../../utils/formatNumbers';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';
import { StatGrid } from '../StatGrid';
import { formatImportTitle, formatTimeLeft } from './importText';
import { RESULT_STATUSES } from './resultStatuses';

function listCountStats(counts) {
  return Object.entries(RESULT_STATUSES).map(([status, { label, pluralLabel, color }]) => ({
    label: counts[status] === 1 ? label : pluralLabel,
    value: formatNumber(counts[status]),
    color: counts[status] > 0 ? color : 'onSurfaceTertiary',
  }));
}

/** The state of an import, its progress while it `isActive`, and its counts. */
export function ImportSummaryCard({ report, isActive }) {
  const { status, counts, fraction, remainingSec } = report;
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
      <StatGrid stats={listCountStats(counts)} />
      {counts.skipped > 0 && (
        <AppText variant="caption" color="onSurfaceTertiary">
          {`Skipped ${formatCount(counts.skipped, 'other file')}, such as photos, settings or all-day tracking.`}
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
});
