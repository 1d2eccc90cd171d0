// The AppState values that the health sync owns.
import { HEALTH_PERMISSION } from '../../constants/health';
import { getAppState, setAppState } from '../../database/appStateRepository';

const STATE_KEY = 'healthSync';
const INITIAL_STATE = { runId: null, permission: null, cursor: null, lastSyncAt: null, lastError: null };
// A flag and not a row, so that a restore returns every table exactly as it was saved.
const RESTORED_FLAG_NAME = 'isSyncStateRestored';
// These describe one phone's health store. `lastSyncAt` stays, because it says how far back to read.
const FORGOTTEN_DEVICE_STATE = { permission: null, cursor: null, lastError: null };

export async function getSyncState(connection) {
  return { ...INITIAL_STATE, ...(await getAppState(connection, STATE_KEY)) };
}

export async function updateSyncState(transaction, changes) {
  await setAppState(transaction, STATE_KEY, { ...(await getSyncState(transaction)), ...changes });
}

/** Removes the run ID from a backup that was saved during a sync, which could otherwise write into it. */
export async function cancelSyncRun(transaction) {
  if ((await getSyncState(transaction)).runId !== null) await updateSyncState(transaction, { runId: null });
}

/** Records that the stored sync state comes from a backup, and so possibly from another phone. */
export function markSyncStateRestored({ flagStorage }) {
  return flagStorage.setItem(RESTORED_FLAG_NAME, 'true');
}

/** Returns the values that replace those of a restored sync state, or null when it is this phone's own. */
export async function getRestoredStateChanges({ flagStorage }) {
  return (await flagStorage.getItem(RESTORED_FLAG_NAME)) ? FORGOTTEN_DEVICE_STATE : null;
}

/** Call once the result of getRestoredStateChanges has been committed. */
export function unmarkSyncStateRestored({ flagStorage }) {
  return flagStorage.removeItem(RESTORED_FLAG_NAME);
}

/** While `healthAccess` is 'unavailable', today's recovery score leaves out synced HRV and sleep. */
export function setRecoveryAccess(transaction, hasAccess) {
  return setAppState(transaction, 'healthAccess', hasAccess ? 'available' : 'unavailable');
}

export async function isRecoveryAccessUnavailable(connection) {
  return (await getAppState(connection, 'healthAccess')) === 'unavailable';
}

export function isReadablePermission(permission) {
  return permission === HEALTH_PERMISSION.granted || permission === HEALTH_PERMISSION.requested;
}

/** Stores and returns the permission. "Not requested" after a grant or a denial is a denial. */
export async function recordPermission(transaction, reportedPermission) {
  const { permission: previousPermission } = await getSyncState(transaction);
  const wasAnswered = [HEALTH_PERMISSION.granted, HEALTH_PERMISSION.denied].includes(previousPermission);
  const isDenial = wasAnswered && reportedPermission === HEALTH_PERMISSION.notRequested;
  const permission = isDenial ? HEALTH_PERMISSION.denied : reportedPermission;
  await updateSyncState(transaction, { permission });
  if (!isReadablePermission(permission)) await setRecoveryAccess(transaction, false);
  return permission;
}
