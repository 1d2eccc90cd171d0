import { ActivityIndicator } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/layout';
import { useStyles, useTheme } from '../theme/ThemeContext';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `variant` is 'plain', 'outlined' or 'filled'. `label` is what a screen reader says. */
export function IconButton({ icon, label, variant = 'plain', isBusy = false, style, ...touchableProps }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const color = variant === 'filled' ? colors.onButtonFill : colors.tint;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {isBusy ? (
        <ActivityIndicator color={color} />
      ) : (
        <Icon name={icon} size={variant === 'outlined' ? 21 : 25} color={color} />
      )}
    </Touchable>
  );
}

const createStyles = (colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colors.surfaceContainer, borderWidth: 1, borderColor: colors.outline },
  filled: { backgroundColor: colors.buttonFill },
});
