import { useIsMutating } from '@tanstack/react-query';
import { loadHealthStatus, requestHealthPermission } from '../services/health/healthStatus';
import { syncHealthData } from '../services/health/syncHealthData';
import { useServiceMutation, useServiceQuery } from './useServices';

const SYNC_MUTATION_KEY = ['healthSync'];

/** The query's data is `{ storeName, permission, isUnavailable, lastSyncAt, lastError }`. */
export function useHealthStatus() {
  return useServiceQuery(['healthStatus'], loadHealthStatus);
}

/**
 * A sync that the athlete asked for. Its result is `{ status, sampleCount, importedCount, updatedCount }`,
 * and a failure shows a toast. `isPending` is true during any sync, wherever it started.
 */
export function useHealthSync() {
  const mutation = useServiceMutation(syncHealthData, { mutationKey: SYNC_MUTATION_KEY });
  const pendingCount = useIsMutating({ mutationKey: SYNC_MUTATION_KEY });
  return { ...mutation, isPending: pendingCount > 0 };
}

/** A sync that the app starts by itself. A failure shows no toast: `useHealthStatus` has it as `lastError`. */
export function useAutomaticHealthSync() {
  return useServiceMutation(syncHealthData, { mutationKey: SYNC_MUTATION_KEY, onError: undefined });
}

/** Shows the system's dialog. The result is the permission, and does not wait for the sync that follows. */
export function useRequestHealthPermission() {
  const sync = useAutomaticHealthSync();
  return useServiceMutation(requestHealthPermission, {
    errorMessage: 'Couldn’t ask for access to your health data. Please try again.',
    onSuccess: () => sync.mutate(),
  });
}

export function useOpenHealthSettings() {
  return useServiceMutation(({ systemSettings }) => systemSettings.openHealthSettings(), {
    errorMessage: 'Couldn’t open your phone’s settings.',
  });
}
