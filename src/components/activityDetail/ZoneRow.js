import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ZONE_NAMES } from '../../constants/labels';
import { SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import { formatDuration } from '../../utils/formatNumbers';
import { AppText } from '../AppText';
import { ZoneLabel } from '../ZoneLabel';

// Column widths at the default text size.
const LABEL_WIDTH = 102;
const TIME_WIDTH = 54;
const PERCENT_WIDTH = 32;
const MIN_BAR_WIDTH = 3;

/** One bar of a zone chart, filled to `fraction`. A `zone` of null is the time without data. */
export function ZoneRow({ kindLabel, zone, seconds, percent, fraction }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const name = zone ? `Z${zone} ${ZONE_NAMES[zone - 1]}` : 'No data';
  const barStyle = {
    width: `${fraction * 100}%`,
    minWidth: seconds > 0 ? MIN_BAR_WIDTH : 0,
    backgroundColor: zone ? colors.zones[zone - 1] : colors.surfaceContainerHigh,
  };
  return (
    <View
      accessible
      aria-label={`${kindLabel} ${name}: ${formatDuration(seconds)}, ${percent}%`}
      style={styles.row}
    >
      <View style={{ minWidth: LABEL_WIDTH * fontScale }}>
        {zone ? <ZoneLabel zone={zone} /> : <AppText color="onSurfaceTertiary">{name}</AppText>}
      </View>
      <View style={styles.measures}>
        <View style={styles.track}>
          <View style={[styles.bar, barStyle]} />
        </View>
        <AppText variant="figureSmall" align="right" style={{ minWidth: TIME_WIDTH * fontScale }}>
          {formatDuration(seconds)}
        </AppText>
        <AppText
          variant="caption"
          color="onSurfaceTertiary"
          align="right"
          style={{ minWidth: PERCENT_WIDTH * fontScale }}
        >
          {`${percent}%`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text the measures wrap onto a second line.
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
  measures: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  track: { flexGrow: 1, width: SPACING.xxl },
  bar: { height: 11, borderRadius: 3 },
});
