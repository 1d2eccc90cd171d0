import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_WIDE_WINDOW_WIDTH = 600;
const FRAME_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

/** In a wide window, gives `children` the size and safe-area insets of a phone. */
export function PhoneFrame({ children }) {
  const isFramed = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
  const windowInsets = useSafeAreaInsets();
  return (
    <View style={[styles.fill, isFramed && styles.backdrop]}>
      <View style={[styles.fill, isFramed && styles.frame]}>
        <SafeAreaInsetsContext value={isFramed ? FRAME_INSETS : windowInsets}>
          {children}
        </SafeAreaInsetsContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  backdrop: { alignItems: 'center', justifyContent: 'center', padding: 16, backgroundColor: '#5B6572' },
  frame: { width: 390, maxHeight: 844, borderRadius: 44 },
});
