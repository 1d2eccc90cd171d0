import { View } from 'react-native';
import { applyOpacity } from '../../theme/palettes';
import { useStyles, useTheme } from '../../theme/ThemeContext';

const DOT_SIZE = 11;
const MAX_COLUMN_PADDING = 3;

/** Marks the point `index` at `x`: a line with a dot on each series, or a frame around a bar. */
export function ChartCursor({ layout, x, index }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { plotHeight, barWidth, panels } = layout;
  const width = barWidth === null ? 1 : barWidth + 2 * Math.min(barWidth / 5, MAX_COLUMN_PADDING);
  const dots = panels.flatMap(({ cursorSeries, yScale }) =>
    cursorSeries
      .filter(({ values }) => values[index] !== null)
      .map(({ values, color }) => ({
        top: yScale(values[index]) - DOT_SIZE / 2,
        backgroundColor: colors[color] ?? color,
      })),
  );
  return (
    <View style={[styles.cursor, { transform: [{ translateX: x }] }]}>
      <View
        style={[
          barWidth === null ? styles.line : styles.column,
          { left: -width / 2, width, height: plotHeight - 4 },
        ]}
      />
      {dots.map((dotStyle, dotIndex) => (
        <View key={dotIndex} style={[styles.dot, dotStyle]} />
      ))}
    </View>
  );
}

const createStyles = (colors) => ({
  cursor: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  line: { position: 'absolute', top: 2, backgroundColor: colors.onSurfaceSecondary },
  column: {
    position: 'absolute',
    top: 0,
    borderRadius: 5,
    backgroundColor: applyOpacity(colors.onSurface, 0.1),
  },
  dot: {
    position: 'absolute',
    left: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.surfaceContainer,
  },
});
