import { StyleSheet, View } from 'react-native';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { SPACING } from '../../theme/layout';
import { AppText } from '../AppText';
import { RecordCell } from './RecordCell';

/** With large text the target takes a line of its own, above the two records. */
function useTargetStyle() {
  return useIsTextLarge() ? styles.targetLine : styles.targetColumn;
}

/** The titles above ComparisonRows. `columns` is `{ currentLabel, referenceLabel, isCurrentLinked }`. */
export function ComparisonHeader({ title, columns, currentColor = 'onSurfaceTertiary' }) {
  return (
    <View aria-hidden style={[styles.row, styles.header]}>
      <AppText variant="caption" color="onSurfaceTertiary" style={useTargetStyle()}>
        {title}
      </AppText>
      <AppText variant="caption" color={currentColor} style={styles.title}>
        {columns.currentLabel}
      </AppText>
      <AppText variant="caption" color="onSurfaceTertiary" style={styles.title}>
        {columns.referenceLabel}
      </AppText>
    </View>
  );
}

/** One `row` of a comparison: its target, then its current and its reference record. */
export function ComparisonRow({
  targetLabel,
  row,
  measure,
  columns,
  currentCaption,
  currentColor,
  variant,
  style,
}) {
  return (
    <View style={[styles.row, style]}>
      <AppText variant="bodyStrong" style={useTargetStyle()}>
        {targetLabel}
      </AppText>
      <RecordCell
        label={`${targetLabel}, ${columns.currentLabel.toLowerCase()}`}
        record={row.current}
        measure={measure}
        isLinked={columns.isCurrentLinked}
        caption={currentCaption}
        newBest={row.newBest}
        variant={variant}
        color={currentColor}
      />
      <RecordCell
        label={`${targetLabel}, ${columns.referenceLabel.toLowerCase()}`}
        record={row.reference}
        measure={measure}
        isLinked
        variant={variant}
        color="onSurfaceSecondary"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
  header: { alignItems: 'flex-end' },
  targetColumn: { width: '27%' },
  targetLine: { width: '100%' },
  title: { flex: 1 },
});
