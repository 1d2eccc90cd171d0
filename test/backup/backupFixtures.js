import Database from 'better-sqlite3';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { packBackup } from '../../src/services/backup/backupFile';
import { restoreBackup } from '../../src/services/backup/restoreBackup';
import { saveBackup } from '../../src/services/backup/saveBackup';
import { requestHealthPermission } from '../../src/services/health/healthStatus';
import { syncHealthData } from '../../src/services/health/syncHealthData';
import { openContext } from '../../src/services/openContext';
import { createProfile } from '../../src/services/profile';
import { createNodeDatabaseFile } from '../adapters/createNodeDatabaseFile';
import { buildProfile, buildTestStream, buildThreshold } from '../builders';
import { addActivity, createTestAdapters } from '../createTestContext';

export const PRIVATE_NOTE = 'Sore left knee on the last climb';

/** Creates adapters whose database is the file `databasePath`. `fileAccess.deleteAllFiles` removes it. */
export function createFileAdapters() {
  const adapters = createTestAdapters();
  const databasePath = adapters.fileAccess.writeOriginalFile('formline.db', '').uri;
  return { ...adapters, databasePath, databaseFile: createNodeDatabaseFile(databasePath) };
}

/** Stores a recorded ride on 10 January and a manual one on 11 January. */
export async function addTwoRides(context) {
  await addActivity(context, {
    source: 'fit',
    externalKey: 'ride-hash',
    startAt: new Date(2027, 0, 10, 10).toISOString(),
    stream: buildTestStream(300, { powerW: 250, hr: 150 }),
    laps: [{ movingSec: 300, distanceM: 2500, avgHr: 150, avgPowerW: 250 }],
  });
  await addActivity(context, { rpe: 5, notes: PRIVATE_NOTE });
}

/** Opens a context on a database file that holds a profile, two rides and synced health data. */
export async function createFilledContext() {
  const context = await openContext(createFileAdapters());
  await createProfile(context, { profile: buildProfile(), threshold: buildThreshold() });
  await addTwoRides(context);
  await requestHealthPermission(context);
  await syncHealthData(context);
  return context;
}

/** Saves a backup and resolves its bytes. */
export async function saveBackupBytes(context) {
  const directory = context.fileAccess.queuePickedDirectory();
  await saveBackup(context);
  return readFileSync(path.join(directory, readdirSync(directory)[0]));
}

export function queuePickedBackup({ fileAccess }, bytes) {
  fileAccess.queuePickedFiles([fileAccess.writeOriginalFile('Backup.formline', bytes)]);
}

export function restoreBytes(context, bytes, confirmRestore = async () => true) {
  queuePickedBackup(context, bytes);
  return restoreBackup(context, confirmRestore);
}

/** Resolves the bytes of a backup file, with a valid checksum, of the SQLite file `databaseUri`. */
export async function packDatabaseFile(context, databaseUri) {
  const { uri } = await packBackup(context, databaseUri);
  const bytes = readFileSync(uri);
  await context.fileAccess.releaseFile(uri);
  return bytes;
}

/** Resolves a copy of the backup `bytes` on which `sql` has run, with a valid checksum. */
export function editBackup(context, bytes, sql) {
  const { uri } = context.fileAccess.writeOriginalFile('edited.db', bytes.subarray(0, -64));
  new Database(uri).exec(`PRAGMA foreign_keys = OFF; ${sql}`).close();
  return packDatabaseFile(context, uri);
}

/** Resolves the bytes of another phone's backup of createFilledContext's data. */
export async function createBackupBytes() {
  const context = await createFilledContext();
  return saveBackupBytes(context).finally(() => context.fileAccess.deleteAllFiles());
}
