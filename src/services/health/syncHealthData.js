// Copies new health store data into the database. docs/health-store.md states the rules.
import { MS_PER_SEC, SEC_PER_HOUR } from '../../constants/time';
import { listDueHealthWorkouts } from '../../database/healthWorkoutRepository';
import { getProfile } from '../../database/profileRepository';
import { addDaysToDate, findEarliestDate, toLocalDate } from '../../utils/dates';
import { getUserMessage, UserFacingError } from '../../utils/UserFacingError';
import { updateDerivedData } from '../derived/updateDerivedData';
import { storeSampleChanges } from './storeSampleChanges';
import { storeWorkout } from './storeWorkout';
import {
  getRestoredStateChanges,
  getSyncState,
  isReadablePermission,
  recordPermission,
  setRecoveryAccess,
  unmarkSyncStateRestored,
  updateSyncState,
} from './syncState';
import { READ_TIMEOUT_MS, withTimeout } from './withTimeout';
import { queueWorkouts, recordWorkoutFailure } from './workoutQueue';

const HISTORY_DAY_COUNT = 90;
// A workout's series gets one READ_TIMEOUT_MS for each started span of this length.
const WORKOUT_MS_PER_TIMEOUT = 2 * SEC_PER_HOUR * MS_PER_SEC;
const NO_CHANGES = { sampleCount: 0, importedCount: 0, updatedCount: 0 };

const pendingSyncs = new WeakMap();

class SyncCancelledError extends Error {}

/**
 * Returns a transaction runner that rejects once the database no longer holds `runId`. Delete all data
 * and a restore both remove it, so a sync that was reading at the time cannot write into the new data.
 */
function createGuardedRunner(database, runId) {
  return (task) =>
    database.runTransaction(async (transaction) => {
      if ((await getSyncState(transaction)).runId !== runId)
        throw new SyncCancelledError(`runId ${runId} was removed`);
      return task(transaction);
    });
}

/** Reads pages until none remains. Each commits with its cursor, so a failure keeps the progress so far. */
async function syncChanges({ healthSource, clock, runTransaction }, { cursor, lastSyncAt }) {
  // lastSyncAt is in the future after the clock has been set back.
  const lastSyncDate = findEarliestDate(lastSyncAt && toLocalDate(lastSyncAt), toLocalDate(clock.getNow()));
  const sinceDate = addDaysToDate(lastSyncDate, -HISTORY_DAY_COUNT);
  const sampleKeys = new Set();
  let page = { cursor, hasMore: true };
  while (page.hasMore) {
    page = await withTimeout(
      healthSource.readSince(sinceDate, { cursor: page.cursor }),
      healthSource.storeName,
    );
    await runTransaction(async (transaction) => {
      for (const key of await storeSampleChanges(transaction, page, sinceDate)) sampleKeys.add(key);
      await queueWorkouts(transaction, page, {
        now: clock.getNow(),
        sinceDate,
        isFirstSync: lastSyncAt === null,
      });
      await setRecoveryAccess(transaction, page.hasRecoveryAccess);
      await updateSyncState(transaction, { cursor: page.cursor });
    });
  }
  return { sampleCount: sampleKeys.size };
}

async function syncWorkout({ healthSource, clock, runTransaction }, entry) {
  const elapsedMs = Date.parse(entry.workout.endAt) - Date.parse(entry.workout.startAt);
  const timeoutMs = READ_TIMEOUT_MS * Math.ceil(elapsedMs / WORKOUT_MS_PER_TIMEOUT);
  try {
    const series = await withTimeout(
      healthSource.readWorkoutSeries(entry.workout),
      healthSource.storeName,
      timeoutMs,
    );
    return await runTransaction((transaction) => storeWorkout(transaction, entry, series, clock.getNow()));
  } catch (error) {
    await runTransaction((transaction) => recordWorkoutFailure(transaction, entry));
    throw error;
  }
}

async function syncWorkouts(run) {
  const nowAt = run.clock.getNow().toISOString();
  const outcomes = [];
  for (const entry of await run.database.runRead((connection) => listDueHealthWorkouts(connection, nowAt))) {
    outcomes.push(await syncWorkout(run, entry));
  }
  const countOutcomes = (expected) => outcomes.filter((outcome) => outcome === expected).length;
  return { importedCount: countOutcomes('imported'), updatedCount: countOutcomes('updated') };
}

function finishRun({ clock, runTransaction }, stateChanges) {
  return runTransaction(async (transaction) => {
    await updateSyncState(transaction, { runId: null, lastError: null, ...stateChanges });
    await updateDerivedData(transaction, clock.getNow());
  });
}

async function executeRun(run, syncState) {
  const { healthSource, clock, runTransaction } = run;
  try {
    const reportedPermission = await withTimeout(healthSource.getPermissionStatus(), healthSource.storeName);
    const permission = await runTransaction((transaction) =>
      recordPermission(transaction, reportedPermission),
    );
    if (!isReadablePermission(permission)) {
      await finishRun(run);
      return { status: 'unavailable', ...NO_CHANGES };
    }
    const counts = { ...(await syncChanges(run, syncState)), ...(await syncWorkouts(run)) };
    await finishRun(run, { lastSyncAt: clock.getNow().toISOString() });
    return { status: 'synced', ...counts };
  } catch (error) {
    const lastError = getUserMessage(
      error,
      `Couldn’t sync with ${healthSource.storeName}. Your saved data is unchanged.`,
    );
    // After a cancellation this rejects too, and so records nothing.
    await finishRun(run, { lastError });
    throw new UserFacingError(lastError, { cause: error });
  }
}

async function runSync(context) {
  const { database, clock } = context;
  const runId = `${clock.getNow().getTime()}-${Math.random()}`;
  const syncState = await database.runTransaction(async (transaction) => {
    if (!(await getProfile(transaction))) return null;
    await updateSyncState(transaction, { ...(await getRestoredStateChanges(context)), runId });
    return getSyncState(transaction);
  });
  if (!syncState) return { status: 'skipped', ...NO_CHANGES };

  try {
    const runTransaction = createGuardedRunner(database, runId);
    // Guarded, so that the mark of a restore that has happened since is kept.
    await runTransaction(() => unmarkSyncStateRestored(context));
    return await executeRun({ ...context, runTransaction }, syncState);
  } catch (error) {
    if (error instanceof SyncCancelledError) return { status: 'skipped', ...NO_CHANGES };
    throw error;
  }
}

/**
 * Resolves `{ status, sampleCount, importedCount, updatedCount }`, where `status` is 'synced',
 * 'unavailable' (no permission or no store) or 'skipped' (no profile, or the data was replaced meanwhile).
 * Rejects with a UserFacingError when a read fails or times out. Overlapping calls share one sync.
 */
export async function syncHealthData(context) {
  const { database } = context;
  if (pendingSyncs.has(database)) {
    const result = await pendingSyncs.get(database);
    // The shared sync can predate a grant of permission, or belong to data that has been replaced since.
    return result.status === 'synced' ? result : syncHealthData(context);
  }
  const sync = runSync(context).finally(() => pendingSyncs.delete(database));
  pendingSyncs.set(database, sync);
  return sync;
}
