import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../theme/layout';
import { Stat } from './Stat';

const LARGE_FONT_SCALE = 1.3;

/** Lays out `stats`, the props of each Stat, in three columns, or in two with large text. */
export function StatGrid({ stats }) {
  const columnCount = useWindowDimensions().fontScale > LARGE_FONT_SCALE ? 2 : 3;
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
