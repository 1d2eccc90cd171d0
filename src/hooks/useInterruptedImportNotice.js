import { useEffect, useEffectEvent } from 'react';
import { dismissInterruptionNotice, loadInterruptedFileName } from '../services/import/importJobs';
import { useImportPicker } from './useImportPicker';
import { useOverlay } from './useOverlay';
import { useServiceMutation, useServiceQuery } from './useServices';

/** Tells the athlete once that the app was closed during an import, and offers to continue it. */
export function useInterruptedImportNotice() {
  const { confirmAction } = useOverlay();
  const { data: fileName } = useServiceQuery(['interruptedImport'], loadInterruptedFileName);
  const dismissal = useServiceMutation(dismissInterruptionNotice);
  const openPicker = useImportPicker();

  const showNotice = useEffectEvent(async () => {
    const shouldContinue = await confirmAction({
      title: 'Your import was interrupted',
      message: `Formline closed while reading ${fileName}. Everything imported before that is saved. Choose the same files again to finish: nothing is added twice.`,
      confirmLabel: 'Choose files',
      cancelLabel: 'Not now',
    });
    dismissal.mutate();
    if (shouldContinue) openPicker();
  });

  useEffect(() => {
    if (fileName) showNotice();
  }, [fileName]);
}
