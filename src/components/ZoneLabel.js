import { StyleSheet, View } from 'react-native';
import { ZONE_NAMES } from '../constants/labels';
import { SPACING } from '../theme/layout';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';

/** "Z2 Endurance", for `zone` 1 to 5. */
export function ZoneLabel({ zone, style }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.label, style]}>
      <AppText variant="figureSmall" color={colors.zoneLabels[zone - 1]}>{`Z${zone}`}</AppText>
      <AppText color="onSurfaceSecondary" style={styles.name}>
        {ZONE_NAMES[zone - 1]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flexShrink: 1 },
});
