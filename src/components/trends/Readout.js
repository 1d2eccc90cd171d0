import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { Figure } from '../Figure';
import { describeStat, Stat } from '../Stat';

// Cell widths do not depend on the values, so that the chart below stays in position during a drag.
const STAT_WIDTH = 108;
const DEFAULT_ITEM_WIDTH = 48;
const SWATCH_SIZE = 8;

/** Returns what a screen reader says for `items`, each `{ label, value, unit }`. */
export function describeValues(items) {
  return items.map(describeStat).join(', ');
}

/** The values at a chart's cursor: the props of a leading Stat, then `items`, each `{ label, value, unit, color }`. */
export function Readout({ stat, items, itemWidth = DEFAULT_ITEM_WIDTH }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <Stat {...stat} style={[styles.stat, { width: STAT_WIDTH * fontScale }]} />
      <View style={styles.items}>
        {items.map((item) => (
          <View
            key={item.label}
            accessible
            aria-label={describeStat(item)}
            style={{ width: itemWidth * fontScale, flexShrink: 1 }}
          >
            <Figure variant="figureSmall" value={item.value} unit={item.unit} />
            <View style={styles.label}>
              {Boolean(item.color) && (
                <View style={[styles.swatch, { backgroundColor: colors[item.color] ?? item.color }]} />
              )}
              <AppText variant="caption" color="onSurfaceTertiary">
                {item.label}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', rowGap: SPACING.sm },
  stat: { flexGrow: 1 },
  items: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, rowGap: SPACING.sm },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: SWATCH_SIZE / 2 },
});
