import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACING } from '../../theme/layout';
import { useStyles } from '../../theme/ThemeContext';
import { IconButton } from '../IconButton';

/**
 * The scrolling body of a form, with `footer` (its Save button) pinned above the keyboard. The focused
 * field stays visible, and a button hides numeric keypads, which have no return key on iOS.
 */
export function FormContent({ scrollRef, footer, children }) {
  const styles = useStyles(createStyles);
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight - bottom + SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <View
          style={[styles.footer, { paddingBottom: bottom + SPACING.md }]}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          <View style={styles.actions}>{footer}</View>
          {isKeyboardVisible && (
            <IconButton
              icon="chevron-down"
              label="Hide keyboard"
              variant="outlined"
              onPress={Keyboard.dismiss}
            />
          )}
        </View>
      </KeyboardStickyView>
    </>
  );
}

const createStyles = (colors) => ({
  scrollView: { flex: 1 },
  content: { gap: SPACING.lg, paddingHorizontal: GUTTER, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.surface,
  },
  actions: { flex: 1, gap: SPACING.xs },
});
