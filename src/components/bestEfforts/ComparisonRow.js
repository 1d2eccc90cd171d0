import { StyleSheet, View } from 'react-native';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { SPACING } from '../../theme/layout';
import { AppText } from '../AppText';
import { RecordCell } from './RecordCell';

/** The titles above ComparisonRows. `columns` is `{ currentLabel, referenceLabel, isCurrentLinked }`. */
export function ComparisonHeader({ title, columns, currentColor = 'onSurfaceTertiary' }) {
  const isTextLarge = useIsTextLarge();
  return (
    <View aria-hidden style={[styles.row, styles.header]}>
      {!isTextLarge && (
        <AppText variant="caption" color="onSurfaceTertiary" style={styles.targetColumn}>
          {title}
        </AppText>
      )}
      <AppText variant="caption" color={currentColor} style={styles.title}>
        {columns.currentLabel}
      </AppText>
      <AppText variant="caption" color="onSurfaceTertiary" style={styles.title}>
        {columns.referenceLabel}
      </AppText>
    </View>
  );
}

/** One `row` of a comparison: its target (on a line of its own with large text), then both records. */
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
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.row, style]}>
      <AppText variant="bodyStrong" style={isTextLarge ? styles.targetLine : styles.targetColumn}>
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
