import { useRestoreBackup } from '../../hooks/useBackup';
import { useOverlay } from '../../hooks/useOverlay';
import { RestoreFailureSheet } from './RestoreFailureSheet';
import { RestoreSheet } from './RestoreSheet';

/**
 * Returns `{ startRestore, isRestoring }`. `startRestore` opens the file picker, shows what the backup
 * holds and asks. `warning` says what a restore replaces; leave it out when the phone holds nothing.
 */
export function useRestoreFlow({ warning, onRestored } = {}) {
  const { showSheet } = useOverlay();
  const restore = useRestoreBackup({
    onError: (error) => void showSheet(RestoreFailureSheet, { error }),
    onRestored,
  });
  return {
    startRestore: () => restore.mutate((contents) => showSheet(RestoreSheet, { contents, warning })),
    isRestoring: restore.isPending,
  };
}
