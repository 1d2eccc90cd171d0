import { createContext, useContext } from 'react';

export const OverlayContext = createContext(null);

/**
 * Returns the functions that present content above every screen:
 * - `showSheet(Content, props)` resolves the value that Content passes to its `onClose` prop, or
 *   undefined when the sheet is dismissed.
 * - `confirmAction({ title, message, confirmLabel, cancelLabel, isDestructive })` resolves a boolean.
 * - `showMenu({ title, items })` calls the `onPress` of the chosen `{ icon, label, description, isDestructive }`.
 * - `explainMetric(glossaryKey)` shows an entry of GLOSSARY.
 * - `showToast(message, tone)`, with `tone` 'success' (the default) or 'error'.
 */
export function useOverlay() {
  return useContext(OverlayContext);
}
