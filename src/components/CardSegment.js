import { View } from 'react-native';
import { RADIUS, SPACING } from '../theme/layout';
import { useStyles } from '../theme/ThemeContext';

/** One row of a virtualised list. The segments from `isFirst` to `isLast` together look like one Card. */
export function CardSegment({ isFirst, isLast, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const createStyles = (colors) => ({
  segment: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceContainer,
  },
  firstSegment: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastSegment: {
    marginBottom: SPACING.lg,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.outline },
});
