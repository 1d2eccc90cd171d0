import { loadDataSummary } from '../services/backup/dataSummary';
import { restoreBackup } from '../services/backup/restoreBackup';
import { saveBackup } from '../services/backup/saveBackup';
import { useDataReset } from './useDataReset';
import { useFlag } from './useFlag';
import { useOverlay } from './useOverlay';
import { useServiceMutation, useServiceQuery } from './useServices';

/** Returns the time of the last saved backup: null when there is none, and undefined until it is read. */
export function useLastBackupAt() {
  return useFlag('lastBackupAt')[0];
}

/** The query's data is `{ activityCount, firstActivityDate, lastActivityDate, recoveryDayCount, thresholdCount }`. */
export function useDataSummary() {
  return useServiceQuery(['dataSummary'], loadDataSummary);
}

export function useSaveBackup() {
  const { showToast } = useOverlay();
  return useServiceMutation(saveBackup, {
    errorMessage: 'Couldn’t save the backup. Check that there’s free storage, or choose another folder.',
    onSuccess: (isSaved) => {
      if (isSaved) showToast('Backup saved');
    },
  });
}

/** `mutate` takes the `confirmRestore` of restoreBackup. `onRestored` is optional. */
export function useRestoreBackup({ onError, onRestored }) {
  const { showToast } = useOverlay();
  const resetData = useDataReset();
  return useServiceMutation(restoreBackup, {
    onError,
    onSuccess: (isRestored) => {
      if (!isRestored) return;
      resetData();
      showToast('Backup restored');
      onRestored?.();
    },
  });
}
