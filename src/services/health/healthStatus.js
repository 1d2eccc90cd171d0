import { subDays } from 'date-fns';
import { hasRecoverySamples } from '../../database/healthSampleRepository';
import { runEdit } from '../derived/updateDerivedData';
import {
  getRestoredStateChanges,
  getSyncState,
  isReadablePermission,
  isRecoveryAccessUnavailable,
  recordPermission,
  setRecoveryAccess,
} from './syncState';
import { withTimeout } from './withTimeout';

const RECENT_DAY_COUNT = 7;

/**
 * Resolves `{ storeName, permission, isUnavailable, lastSyncAt, lastError }`. The permission is the one
 * that the last sync or request saw. `isUnavailable` means that HRV and sleep cannot be read, or that a
 * sync has found none for RECENT_DAY_COUNT days, which is all that a denial looks like on iOS.
 */
export async function loadHealthStatus(context) {
  const { database, clock, healthSource } = context;
  const { storeName } = healthSource;
  const recentAt = subDays(clock.getNow(), RECENT_DAY_COUNT).toISOString();
  const { lastSyncAt, lastError, ...stored } = await database.runRead(async (connection) => ({
    ...(await getSyncState(connection)),
    ...(await getRestoredStateChanges(context)),
    isAccessUnavailable: await isRecoveryAccessUnavailable(connection),
    hasRecentSamples: await hasRecoverySamples(connection, recentAt),
  }));
  const permission = stored.permission ?? (await withTimeout(healthSource.getPermissionStatus(), storeName));
  const hasAttemptedSync = lastSyncAt !== null || lastError !== null;
  const isUnavailable =
    !isReadablePermission(permission) ||
    stored.isAccessUnavailable ||
    (hasAttemptedSync && !stored.hasRecentSamples);
  return { storeName, permission, isUnavailable, lastSyncAt, lastError };
}

/** Shows the system's permission dialog, which has no timeout, and resolves the resulting permission. */
export async function requestHealthPermission(context) {
  const reportedPermission = await context.healthSource.requestPermission();
  return runEdit(context, async (transaction) => {
    const permission = await recordPermission(transaction, reportedPermission);
    // The next read corrects this when HRV and sleep were left out of the grant.
    if (isReadablePermission(permission)) await setRecoveryAccess(transaction, true);
    return permission;
  });
}
