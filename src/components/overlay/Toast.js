import { useEffect, useEffectEvent } from 'react';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADIUS, SPACING } from '../../theme/layout';
import { useStyles } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const TONES = {
  success: { icon: 'checkmark-circle', color: 'statusSuccess', visibleMs: 2500 },
  error: { icon: 'warning', color: 'statusError', visibleMs: 6000 },
};

/** A brief message at the top of the screen, where no keyboard covers it. Touches pass through it. */
export function Toast({ toast, onHide }) {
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
      style={[styles.toast, { top: top + SPACING.sm }]}
    >
      <Icon name={icon} color={color} />
      <AppText variant="bodyStrong" style={styles.message}>
        {toast.message}
      </AppText>
    </Animated.View>
  );
}

const createStyles = (colors) => ({
  toast: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceContainerHigh,
    boxShadow: '0 6px 20px #00000040',
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
