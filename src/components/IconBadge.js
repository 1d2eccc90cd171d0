import { StyleSheet, View } from 'react-native';
import { applyOpacity } from '../theme/palettes';
import { useFillColor } from '../theme/ThemeContext';
import { Icon } from './Icon';

/** An icon on a tinted square. For a sport: `<IconBadge name={sport} color={sport} />`. */
export function IconBadge({ name, color = 'tint', size = 42 }) {
  const backgroundColor = applyOpacity(useFillColor(color), 0.16);
  return (
    <View style={[styles.badge, { width: size, height: size, borderRadius: size * 0.28, backgroundColor }]}>
      <Icon name={name} size={size * 0.55} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
