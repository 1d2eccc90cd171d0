import { getAppState, setAppState } from '../database/appStateRepository';
import { purgeDeletedRows, recreateSchema } from '../database/maintenance';
import { clearFlags } from './flags';

// Commits with the dropped tables, so that the next launch finishes a deletion that was interrupted.
const PENDING_STATE_KEY = 'isDeletionPending';

async function clearFlagsAndFiles(context) {
  await clearFlags(context);
  await context.fileAccess.clearTemporaryFiles();
}

/** Erases what a deletion leaves outside the tables. Does nothing unless one is pending. */
export async function finishPendingDeletion(context) {
  const { database } = context;
  if (!(await database.runRead((connection) => getAppState(connection, PENDING_STATE_KEY)))) return;
  await database.runRead(purgeDeletedRows);
  await clearFlagsAndFiles(context);
  await database.runTransaction((transaction) => setAppState(transaction, PENDING_STATE_KEY, null));
}

/**
 * Drops every table, and erases the old rows, the flags and the temporary files. A rejection deletes
 * nothing. Resolves `{ isComplete }`, which is false when the next launch has to finish the erasing.
 */
export async function deleteAllData(context) {
  await context.database.runTransaction(async (transaction) => {
    await recreateSchema(transaction);
    await setAppState(transaction, PENDING_STATE_KEY, true);
  });
  const [{ status }] = await Promise.allSettled([finishPendingDeletion(context)]);
  return { isComplete: status === 'fulfilled' };
}

/** Deletes a database file that cannot be opened, with the flags and the temporary files. */
export async function deleteUnreadableData(adapters) {
  await clearFlagsAndFiles(adapters);
  await adapters.databaseFile.deleteFile();
}
