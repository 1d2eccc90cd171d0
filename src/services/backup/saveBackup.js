import { toLocalDate } from '../../utils/dates';
import { saveFlag } from '../flags';
import { packBackup } from './backupFile';

async function createBackupFile(context) {
  const { database, databaseFile, fileAccess } = context;
  const snapshot = await fileAccess.createTemporaryFile('snapshot.db');
  try {
    await snapshot.close();
    await database.runRead((connection) => databaseFile.writeSnapshot(connection, snapshot.uri));
    return await packBackup(context, snapshot.uri);
  } finally {
    await fileAccess.releaseFile(snapshot.uri);
  }
}

/** Saves a backup file to a directory that the athlete picks. Resolves false when they cancel. */
export async function saveBackup(context) {
  const { clock, fileAccess } = context;
  const now = clock.getNow();
  const { uri } = await createBackupFile(context);
  try {
    const isSaved = await fileAccess.saveToPickedDirectory(uri, `Backup-${toLocalDate(now)}.formline`);
    if (isSaved) await saveFlag(context, 'lastBackupAt', now.toISOString());
    return isSaved;
  } finally {
    await fileAccess.releaseFile(uri);
  }
}
