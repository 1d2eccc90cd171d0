import { useMemo, useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { GLOSSARY } from '../../constants/glossary';
import { OverlayContext } from '../../hooks/useOverlay';
import { playNotificationHaptic } from '../../utils/haptics';
import { ConfirmationSheet } from './ConfirmationSheet';
import { ExplanationSheet } from './ExplanationSheet';
import { MenuSheet } from './MenuSheet';
import { Sheet } from './Sheet';
import { Toast } from './Toast';

/**
 * Implements useOverlay. Sheets are views above the navigator, not native modals: iOS cannot present
 * the file picker or the share sheet while a modal is closing.
 */
export function OverlayProvider({ children }) {
  const [sheet, setSheet] = useState(null);
  const [toast, setToast] = useState(null);
  const closeSheetRef = useRef(null);

  const overlay = useMemo(() => {
    function showSheet(Content, props) {
      Keyboard.dismiss();
      closeSheetRef.current?.();
      return new Promise((resolve) => {
        function closeSheet(result) {
          closeSheetRef.current = null;
          setSheet(null);
          resolve(result);
        }
        closeSheetRef.current = closeSheet;
        setSheet({ content: <Content {...props} onClose={closeSheet} />, close: closeSheet });
      });
    }

    return {
      showSheet,
      confirmAction: async (prompt) => (await showSheet(ConfirmationSheet, prompt)) === true,
      showMenu: async (menu) => (await showSheet(MenuSheet, menu))?.onPress(),
      explainMetric: (glossaryKey) => showSheet(ExplanationSheet, GLOSSARY[glossaryKey]),
      showToast(message, tone = 'success') {
        playNotificationHaptic(tone);
        AccessibilityInfo.announceForAccessibility(message);
        setToast({ message, tone });
      },
    };
  }, []);

  return (
    <OverlayContext value={overlay}>
      <View aria-hidden={sheet !== null} collapsable={false} style={styles.content}>
        {children}
      </View>
      {sheet && <Sheet onDismiss={() => sheet.close()}>{sheet.content}</Sheet>}
      {toast && <Toast toast={toast} onHide={() => setToast(null)} />}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
