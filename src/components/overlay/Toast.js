import { useEffect, useEffectEvent } from 'react';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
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

// Clears the buttons of StackHeader and TabHeader.
const HEADER_HEIGHT = 60;

/** A brief message below the header, where no keyboard covers it. It is dark in both themes, and touches pass through it. */
export function Toast(props) {
  return (
    <ThemeProvider scheme="dark">
      <ToastContent {...props} />
    </ThemeProvider>
  );
}

function ToastContent({ toast, onHide }) {
  const styles = useStyles(createStyles);
  const { top } = useSafeAreaInsets();
  const { icon, color, visibleMs } = TONES[toast.tone];
  const hideToast = useEffectEvent(onHide);

  useEffect(() => {
    const timeout = setTimeout(() => hideToast(), visibleMs);
    return () => clearTimeout(timeout);
  }, [toast, visibleMs]);

  return (
    <Animated.View
      role="status"
      entering={FadeInUp}
      exiting={FadeOut}
      style={[styles.toast, { top: top + HEADER_HEIGHT }]}
    >
      <Icon name={icon} color={color} scalesWithText />
      <AppText variant="bodyStrong" style={styles.message}>
        {toast.message}
      </AppText>
    </Animated.View>
  );
}

const createStyles = (colors) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    marginHorizontal: GUTTER,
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
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
});
