import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsTextLarge } from '../hooks/useIsTextLarge';
import { SPACING } from '../theme/layout';
import { Stat } from './Stat';

// Three values as long as "13:05:22" need this screen width at the default text size.
const MIN_LONG_VALUE_WIDTH = 360;
const TWO_COLUMN_WIDTHS = ['50%', '50%'];
// The last column fits the longest label, "TSS · from heart rate".
const THREE_COLUMN_WIDTHS = ['32%', '32%', '35.5%'];

/** Lays out `stats`, the props of each Stat, in three columns, or in two when three would be too narrow. */
export function StatGrid({ stats, hasLongValues = false }) {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = hasLongValues && width / fontScale < MIN_LONG_VALUE_WIDTH;
  const widths = useIsTextLarge() || isNarrow ? TWO_COLUMN_WIDTHS : THREE_COLUMN_WIDTHS;
  return (
    <View style={styles.grid}>
      {stats.map((stat, index) => (
        <Stat key={stat.label} {...stat} style={[styles.cell, { width: widths[index % widths.length] }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  cell: { paddingRight: 2 },
});
