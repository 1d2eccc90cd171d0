import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useOverlay } from './useOverlay';

export const DISCARD_PROMPT = {
  title: 'Discard your changes?',
  message: 'What you entered hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Asks before Back, swipe-back or Android's back button leaves a form that `hasUnsavedEdits`.
 * Returns `closeForm`, which goes back without asking, for use after a save.
 */
export function useDiscardPrompt(hasUnsavedEdits) {
  const navigation = useNavigation();
  const { confirmAction } = useOverlay();
  const isClosingRef = useRef(false);

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    if (isClosingRef.current || (await confirmAction(DISCARD_PROMPT))) navigation.dispatch(data.action);
  });

  return function closeForm() {
    isClosingRef.current = true;
    navigation.goBack();
  };
}
