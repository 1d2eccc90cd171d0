import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsTextLarge } from '../hooks/useIsTextLarge';
import { SPACING } from '../theme/layout';
import { Stat } from './Stat';

// Three values as long as "13:05:22" need this screen width at the default text size.
const MIN_LONG_VALUE_WIDTH = 360;

/** Lays out `stats`, the props of each Stat, in three columns, or in two when three would be too narrow. */
export function StatGrid({ stats, hasLongValues = false }) {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = hasLongValues && width / fontScale < MIN_LONG_VALUE_WIDTH;
  const columnCount = useIsTextLarge() || isNarrow ? 2 : 3;
  const cellStyle = [styles.cell, { width: `${Math.floor(100 / columnCount)}%` }];
  return (
    <View style={styles.grid}>
      {stats.map((stat) => (
        <Stat key={stat.label} {...stat} style={cellStyle} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  cell: { paddingRight: SPACING.xs },
});
