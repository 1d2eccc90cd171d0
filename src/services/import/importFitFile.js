import { findActivity, findActivityByKey } from '../../database/activityRepository';
import { countSessions } from '../../fit/countSessions';
import { parseFitActivities } from '../../fit/parseFitActivities';
import { getUserMessage } from '../../utils/UserFacingError';
import { storeActivity } from '../activities/storeActivity';
import { IMPORT_ERROR_MESSAGES } from './importErrors';

/** Merges storeActivity's outcomes for the sessions of one file. A new session makes the file 'saved'. */
function summarizeOutcomes(outcomes, plainActivities) {
  const savedOutcomes = outcomes.filter(({ status }) => status === 'saved');
  if (savedOutcomes.length > 0) {
    return { status: 'saved', activities: savedOutcomes.map(({ activity }) => activity) };
  }
  const activities = outcomes.map(({ activity }) => activity);
  if (outcomes.some(({ status }) => status === 'replaced')) {
    return { status: 'duplicate', duplicateKind: 'richer', activities };
  }
  const isSameFile = activities.some(
    ({ externalKey }, index) => externalKey === plainActivities[index].externalKey,
  );
  return { status: 'duplicate', duplicateKind: isSameFile ? 'sameFile' : 'poorer', activities };
}

async function storeActivities(transaction, plainActivities) {
  const outcomes = [];
  for (const plainActivity of plainActivities) outcomes.push(await storeActivity(transaction, plainActivity));
  return summarizeOutcomes(outcomes, plainActivities);
}

/**
 * Stores the activities of the FIT file `bytes` in one transaction, which marks the derived data stale.
 * Rejects only when the hash or the database fails. Resolves one of:
 * - `{ status: 'saved', activities }` with the new activities.
 * - `{ status: 'duplicate', duplicateKind, activities }` with the activities that are kept. The file is
 *   the 'sameFile' again, 'poorer' than its match, or 'richer' than the match that it replaced.
 * - `{ status: 'failed', error }`.
 */
export async function importFitFile({ database, hash, clock }, bytes) {
  const fileHash = await hash.computeSha256(bytes);
  const storedActivity = await database.runRead((connection) => findActivityByKey(connection, fileHash));
  // A multisport file is parsed again, because the athlete may have deleted one of its other legs.
  if (storedActivity && countSessions(bytes) === 1) {
    return { status: 'duplicate', duplicateKind: 'sameFile', activities: [storedActivity] };
  }

  let plainActivities;
  try {
    plainActivities = await parseFitActivities(bytes, { fileHash, now: clock.getNow() });
  } catch (error) {
    return { status: 'failed', error: getUserMessage(error, IMPORT_ERROR_MESSAGES.unreadable) };
  }
  return database.runTransaction((transaction) => storeActivities(transaction, plainActivities));
}

/** Resolves the current state of those of `activityIds` that are still stored. */
export async function loadImportedActivities({ database }, activityIds) {
  const activities = await database.runRead((connection) =>
    Promise.all(activityIds.map((activityId) => findActivity(connection, activityId))),
  );
  return activities.filter(Boolean);
}
