import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';

const ZONE_HEIGHT_FRACTIONS = [0.35, 0.55, 0.78, 1];
const BAR_RADIUS = 4;

/** One bar for each of `steps`: width is time, height and colour are zone. An optional step is an outline. */
export function StepProfile({ steps, height }) {
  const { colors } = useTheme();
  const tallestFraction = ZONE_HEIGHT_FRACTIONS[Math.max(...steps.map(({ zone }) => zone)) - 1];
  return (
    <View aria-hidden style={[styles.profile, { height: height * tallestFraction }]}>
      {steps.map(({ kind, zone, durationMin }, stepIndex) => {
        const color = colors.zones[zone - 1];
        const size = { flex: durationMin, height: height * ZONE_HEIGHT_FRACTIONS[zone - 1] };
        const fill =
          kind === 'optional' ? [styles.optionalBar, { borderColor: color }] : { backgroundColor: color };
        return <View key={stepIndex} style={[styles.bar, size, fill]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { borderTopLeftRadius: BAR_RADIUS, borderTopRightRadius: BAR_RADIUS },
  // iOS draws a dashed border only when all corners have the same radius.
  optionalBar: { borderRadius: BAR_RADIUS, borderWidth: 1, borderStyle: 'dashed' },
});
