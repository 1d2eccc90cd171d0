import { View } from 'react-native';
import { SPACING } from '../../theme/layout';
import { useStyles } from '../../theme/ThemeContext';
import { MISSING_VALUE } from '../../utils/formatNumbers';
import { AppText } from '../AppText';

// Five columns of figures fit a 320 pt screen up to this text size.
const MAX_FONT_SCALE = 1.2;

function describeLap(lap, columns) {
  const measures = columns
    .filter(({ formatLap }) => formatLap(lap) !== MISSING_VALUE)
    .map(({ label, unit, formatLap }) => `${label} ${formatLap(lap)} ${unit}`.trim());
  return `Lap ${lap.lapIndex + 1}: ${measures.join(', ')}`;
}

function LapCell(textProps) {
  const styles = useStyles(createStyles);
  return <AppText align="right" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.cell} {...textProps} />;
}

/** The column titles of a lap table. Screen readers skip them, because each row names its values. */
export function LapHeaderRow({ columns }) {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.header}>
      <LapCell variant="caption" color="onSurfaceTertiary" align="left" style={styles.number}>
        Lap
      </LapCell>
      {columns.map(({ label, unit }) => (
        <LapCell key={label} variant="caption" color="onSurfaceTertiary">
          {unit ? `${label}\n${unit}` : label}
        </LapCell>
      ))}
    </View>
  );
}

export function LapRow({ lap, columns }) {
  const styles = useStyles(createStyles);
  return (
    <View accessible aria-label={describeLap(lap, columns)} style={styles.row}>
      <LapCell variant="figureSmall" color="onSurfaceTertiary" align="left" style={styles.number}>
        {lap.lapIndex + 1}
      </LapCell>
      {columns.map(({ label, formatLap }) => (
        <LapCell key={label} variant="figureSmall">
          {formatLap(lap)}
        </LapCell>
      ))}
    </View>
  );
}

const createStyles = (colors) => ({
  header: { flexDirection: 'row', paddingBottom: SPACING.xs },
  row: { flexDirection: 'row', paddingVertical: 5, borderTopWidth: 1, borderColor: colors.outline },
  number: { width: SPACING.xxl },
  cell: { flex: 1 },
});
