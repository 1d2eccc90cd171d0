import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADIUS, SPACING } from '../../theme/layout';
import { applyOpacity } from '../../theme/palettes';
import { ThemeProvider, useStyles } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const TONES = {
  success: { icon: 'checkmark-circle', color: 'statusSuccess', visibleMs: 2500 },
  error: { icon: 'warning', color: 'statusError', visibleMs: 6000 },
};

// Clears the tab bar and the footer of a form.
const BOTTOM_OFFSET = 88;

/** A brief message near the bottom, above any keyboard. It is dark in both themes, and touches pass through it. */
export function Toast(props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[anchorStyles.anchor, { bottom: bottom + BOTTOM_OFFSET }]}
    >
      <ThemeProvider scheme="dark">
        <ToastContent {...props} />
      </ThemeProvider>
    </KeyboardStickyView>
  );
}

function ToastContent({ toast, onHide }) {
  const styles = useStyles(createStyles);

  const { icon, color, visibleMs } = TONES[toast.tone];
  const hideToast = useEffectEvent(onHide);

  useEffect(() => {
    const timeout = setTimeout(() => hideToast(), visibleMs);
    return () => clearTimeout(timeout);
  }, [toast, visibleMs]);

  return (
    <Animated.View role="status" entering={FadeInDown} exiting={FadeOut} style={styles.toast}>
      <Icon name={icon} color={color} scalesWithText />
      <AppText variant="bodyStrong" style={styles.message}>
        {toast.message}
      </AppText>
    </Animated.View>
  );
}

const anchorStyles = StyleSheet.create({
  anchor: { position: 'absolute', left: GUTTER, right: GUTTER, pointerEvents: 'none' },
});

const createStyles = (colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: applyOpacity(colors.onSurface, 0.2),
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceContainerHigh,
    boxShadow: '0 6px 20px #00000040',
  },
  message: { flex: 1 },
});
