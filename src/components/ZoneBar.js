import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { sumValues } from '../utils/numbers';

// A smaller share would be narrower than the gap between two segments.
const MIN_SHARE = 0.005;

/** One bar divided in proportion to `zoneSec`, the seconds in zones 1 to 5. */
export function ZoneBar({ zoneSec, height = 4, style }) {
  const { colors } = useTheme();
  const totalSec = sumValues(zoneSec);
  const segments = zoneSec
    .map((seconds, zoneIndex) => ({ zoneIndex, share: seconds / totalSec }))
    .filter(({ share }) => share >= MIN_SHARE);
  const spokenShares = segments.map(
    ({ zoneIndex, share }) => `zone ${zoneIndex + 1} ${Math.round(share * 100)}%`,
  );
  return (
    <View role="img" aria-label={`Time in zones: ${spokenShares.join(', ')}`} style={[styles.bar, style]}>
      {segments.map(({ zoneIndex, share }) => (
        <View
          key={zoneIndex}
          style={{
            flexGrow: share * 100,
            minWidth: 3,
            height,
            borderRadius: height * 0.4,
            backgroundColor: colors.zones[zoneIndex],
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2 },
});
