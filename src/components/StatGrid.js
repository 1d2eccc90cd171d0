import { StyleSheet, View } from 'react-native';
import { useIsTextLarge } from '../hooks/useIsTextLarge';
import { SPACING } from '../theme/layout';
import { Stat } from './Stat';

/** Lays out `stats`, the props of each Stat, in three columns, or in two with large text. */
export function StatGrid({ stats }) {
  const columnCount = useIsTextLarge() ? 2 : 3;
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
