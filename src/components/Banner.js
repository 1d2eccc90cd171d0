import { StyleSheet, View } from 'react-native';
import { useIsTextLarge } from '../hooks/useIsTextLarge';
import { RADIUS, SPACING } from '../theme/layout';
import { applyOpacity } from '../theme/palettes';
import { useColor, useFillColor } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const TONES = {
  info: { icon: 'information-circle', color: 'ctl', container: 'infoContainer' },
  success: { icon: 'checkmark-circle', color: 'statusSuccess', container: 'successContainer' },
  warning: { icon: 'alert-circle', color: 'statusWarning', container: 'warningContainer' },
  error: { icon: 'warning', color: 'statusError', container: 'errorContainer' },
};

/** An inline notice. `tone` is a key of TONES; `action` is an optional `{ label, onPress }`. */
export function Banner({ tone = 'warning', title, message, action }) {
  const { icon, color, container } = TONES[tone];
  const isTextLarge = useIsTextLarge();
  const colorStyle = {
    backgroundColor: useColor(container),
    borderColor: applyOpacity(useFillColor(color), 0.45),
  };
  return (
    <View style={[styles.banner, !isTextLarge && styles.row, colorStyle]}>
      <View style={[styles.content, !isTextLarge && styles.fill]}>
        <Icon name={icon} color={color} scalesWithText />
        <View accessible style={styles.fill}>
          <AppText variant="bodyStrong">{title}</AppText>
          {Boolean(message) && (
            <AppText variant="caption" color="onSurfaceSecondary">
              {message}
            </AppText>
          )}
        </View>
      </View>
      {action && <Button variant="link" {...action} style={isTextLarge && styles.actionBelow} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.card, borderWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  content: { flexDirection: 'row', gap: SPACING.sm, paddingVertical: SPACING.md },
  fill: { flex: 1 },
  actionBelow: { alignSelf: 'flex-end', marginTop: -SPACING.sm, marginBottom: SPACING.xs },
});
