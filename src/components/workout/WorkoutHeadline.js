import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/layout';
import { AppText } from '../AppText';
import { IconBadge } from '../IconBadge';

export function WorkoutHeadline({ title, details, icon, iconColor }) {
  return (
    <View style={styles.headline}>
      <View style={styles.text}>
        <AppText variant="heading">{title}</AppText>
        <AppText color="onSurfaceSecondary">{details}</AppText>
      </View>
      <IconBadge name={icon} color={iconColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
