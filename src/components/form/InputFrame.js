import { View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/layout';
import { useStyles } from '../../theme/ThemeContext';

/** The bordered box around an input. */
export function InputFrame({ isFocused, hasError, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>{children}</View>
  );
}

const createStyles = (colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 48,
    paddingHorizontal: SPACING.md + 2,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceContainer,
  },
  focused: { borderColor: colors.tint },
  invalid: { borderColor: colors.statusError },
});
