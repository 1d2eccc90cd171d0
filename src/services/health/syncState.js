// The AppState values that the health sync owns.
import { HEALTH_PERMISSION } from '../../constants/health';
import { getAppState, setAppState } from '../../database/appStateRepository';

const STATE_KEY = 'healthSync';
const INITIAL_STATE = { runId: null, permission: null, cursor: null, lastSyncAt: null, lastError: null };

export async function getSyncState(connection) {
  return { ...INITIAL_STATE, ...(await getAppState(connection, STATE_KEY)) };
}

export async function updateSyncState(transaction, changes) {
  await setAppState(transaction, STATE_KEY, { ...(await getSyncState(transaction)), ...changes });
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
