import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/layout';
import { applyOpacity } from '../theme/palettes';
import { useColor } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const TONES = {
  info: { icon: 'information-circle', color: 'ctl' },
  success: { icon: 'checkmark-circle', color: 'statusSuccess' },
  warning: { icon: 'alert-circle', color: 'statusWarning' },
  error: { icon: 'warning', color: 'statusError' },
};

/** An inline notice. `tone` is a key of TONES; `action` is an optional `{ label, onPress }`. */
export function Banner({ tone = 'warning', title, message, action }) {
  const { icon, color } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: applyOpacity(useColor(color), 0.13) }]}>
      <Icon name={icon} color={color} />
      <View accessible style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {Boolean(message) && (
          <AppText variant="caption" color="onSurfaceSecondary">
            {message}
          </AppText>
        )}
      </View>
      {action && <Button variant="link" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.md + 2,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, paddingVertical: SPACING.md },
});
