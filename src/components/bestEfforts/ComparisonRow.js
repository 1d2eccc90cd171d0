import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/layout';
import { AppText } from '../AppText';
import { RecordCell } from './RecordCell';

/** The titles above ComparisonRows. `columns` is `{ currentLabel, referenceLabel, isCurrentLinked }`. */
export function ComparisonHeader({ title, columns, currentColor = 'onSurfaceTertiary' }) {
  return (
    <View aria-hidden style={styles.row}>
      <AppText variant="caption" color="onSurfaceTertiary" style={styles.target}>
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
      <AppText variant="bodyStrong" style={styles.target}>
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
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  target: { width: '26%' },
  title: { flex: 1 },
});
