// All checks and updates run on a temporary copy. The phone's data changes in one step, at the end.
import { removeLog, truncateLog } from '../../database/maintenance';
import { getStartOfDate } from '../../utils/dates';
import { refreshDerivedData } from '../derived/updateDerivedData';
import { saveFlag } from '../flags';
import { cancelSyncRun, markSyncStateRestored } from '../health/syncState';
import { runWithBackupDatabase } from './backupDatabase';
import { unpackBackup } from './backupFile';

async function prepareDatabase(database, clock) {
  await database.runTransaction(cancelSyncRun);
  await refreshDerivedData({ database, clock });
  await database.runRead(removeLog);
}

async function replaceData(context, uri) {
  const { database, databaseFile } = context;
  if (!database) {
    await markSyncStateRestored(context);
    return databaseFile.replaceFile(uri);
  }
  // One queued task, so that no sync starts between the mark and the data that it describes.
  return database.runRead(async (connection) => {
    await markSyncStateRestored(context);
    await databaseFile.loadSnapshot(connection, uri);
  });
}

async function restoreUnpackedBackup(context, backup, confirmRestore) {
  const confirmedContents = await runWithBackupDatabase(context, backup, async (database, contents) => {
    if (!(await confirmRestore(contents))) return null;
    await prepareDatabase(database, context.clock);
    return contents;
  });
  if (!confirmedContents) return false;

  const lastBackupAt = getStartOfDate(confirmedContents.savedDate).toISOString();
  await replaceData(context, backup.uri);
  // The restore has committed, so a failure from here on must not be reported as its failure.
  await Promise.allSettled([
    context.database?.runRead(truncateLog),
    saveFlag(context, 'lastBackupAt', lastBackupAt),
  ]);
  return true;
}

/**
 * Has the athlete pick a backup, validates it, awaits `confirmRestore(contents)` and replaces all data.
 * Resolves false when they cancel. A rejection changes no data. `context` has no `database` when the
 * phone's file cannot be opened.
 */
export async function restoreBackup(context, confirmRestore) {
  const { fileAccess } = context;
  const [file] = await fileAccess.pickFiles({ multiple: false });
  if (!file) return false;
  const backup = await unpackBackup(context, file.uri).finally(() => fileAccess.releaseFile(file.uri));
  try {
    return await restoreUnpackedBackup(context, backup, confirmRestore);
  } finally {
    // A copy that cannot be deleted is cleared at the next launch.
    await Promise.allSettled([fileAccess.releaseFile(backup.uri)]);
  }
}
