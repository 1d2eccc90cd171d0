import { HEALTH_PERMISSION } from '../constants/health';
import { formatCount } from '../utils/formatNumbers';
import {
  useHealthStatus,
  useHealthSync,
  useOpenHealthSettings,
  useRequestHealthPermission,
} from './useHealth';
import { useOverlay } from './useOverlay';

function describeSync({ importedCount, updatedCount }, storeName) {
  const outcomes = [
    importedCount > 0 && `${formatCount(importedCount, 'workout')} added`,
    updatedCount > 0 && `${formatCount(updatedCount, 'workout')} updated`,
  ].filter(Boolean);
  return outcomes.length > 0 ? outcomes.join(', ') : `No new workouts in ${storeName}`;
}

/** Returns `{ syncWorkouts, isSyncing }`. `syncWorkouts` asks for permission if needed and reports the outcome. */
export function useWorkoutSync() {
  const { confirmAction, showToast } = useOverlay();
  const { storeName = 'your health store', permission } = useHealthStatus().data ?? {};
  const sync = useHealthSync();
  const permissionRequest = useRequestHealthPermission();
  const openSettings = useOpenHealthSettings();

  async function reportOutcome(result, currentPermission) {
    if (result.status === 'synced') return showToast(describeSync(result, storeName));
    if (result.status !== 'unavailable') return;
    if (currentPermission === HEALTH_PERMISSION.unavailable) {
      return showToast(`${storeName} isn’t available on this phone, or needs an update.`, 'error');
    }
    const isConfirmed = await confirmAction({
      title: `No access to ${storeName}`,
      message: 'Allow Formline to read your workouts in your phone’s settings, then sync again.',
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) openSettings.mutate();
  }

  function startSync(currentPermission) {
    sync.mutate(undefined, { onSuccess: (result) => reportOutcome(result, currentPermission) });
  }

  function syncWorkouts() {
    if (permission === HEALTH_PERMISSION.notRequested)
      permissionRequest.mutate(undefined, { onSuccess: startSync });
    else startSync(permission);
  }

  return { syncWorkouts, isSyncing: sync.status === 'pending' };
}
