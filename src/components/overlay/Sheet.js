import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut, SlideInDown, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { SPACING } from '../../theme/layout';
import { useStyles } from '../../theme/ThemeContext';

const ENTER_MS = 220;
const EXIT_MS = 160;

/** A panel that slides up over a scrim. A tap on the scrim and Android's back button call `onDismiss`. */
export function Sheet({ onDismiss, children }) {
  const styles = useStyles(createStyles);
  const { bottom } = useSafeAreaInsets();
  useAndroidBack(onDismiss);
  return (
    <View accessibilityViewIsModal role="dialog" style={styles.container} onAccessibilityEscape={onDismiss}>
      <Animated.View
        entering={FadeIn.duration(ENTER_MS)}
        exiting={FadeOut.duration(EXIT_MS)}
        style={styles.scrim}
      >
        <Pressable role="button" aria-label="Dismiss" style={StyleSheet.absoluteFill} onPress={onDismiss} />
      </Animated.View>
      <Animated.View
        entering={SlideInDown.duration(ENTER_MS)}
        exiting={SlideOutDown.duration(EXIT_MS)}
        style={styles.panel}
      >
        <ScrollView
          bounces={false}
          contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACING.lg }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const createStyles = (colors) => ({
  container: { position: 'absolute', inset: 0, justifyContent: 'flex-end' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  panel: {
    maxHeight: '88%',
    borderTopLeftRadius: SPACING.xl,
    borderTopRightRadius: SPACING.xl,
    backgroundColor: colors.surfaceContainer,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg + SPACING.xs, paddingTop: SPACING.xl },
});
