import { StyleSheet, View } from 'react-native';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { SPACING } from '../../theme/layout';
import { AppText } from '../AppText';
import { IconBadge } from '../IconBadge';

/** A title above its details, beside an icon that large text leaves no room for. */
export function WorkoutHeadline({ title, details, icon, iconColor }) {
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.headline}>
      <View style={styles.text}>
        <AppText variant="heading">{title}</AppText>
        <AppText color="onSurfaceSecondary">{details}</AppText>
      </View>
      {!isTextLarge && <IconBadge name={icon} color={iconColor} />}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
