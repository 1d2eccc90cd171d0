import { ActivityIndicator, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/layout';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_TOKENS = {
  primary: { fill: 'buttonFill', content: 'onButtonFill' },
  secondary: { fill: 'surfaceContainerHigh', content: 'onSurface' },
  destructive: { fill: 'statusError', content: 'onStatusError' },
  link: { content: 'tint' },
  destructiveLink: { content: 'statusError' },
};

/** `variant` is a key of VARIANT_TOKENS. While `isBusy`, a spinner replaces the icon and taps are ignored. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  disabled,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_TOKENS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, fill && [styles.filled, { backgroundColor: colors[fill] }], style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} color={content} scalesWithText />}
      <AppText variant={fill ? 'button' : 'bodyStrong'} color={content} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  filled: {
    minHeight: 50,
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
