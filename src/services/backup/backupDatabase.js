import { getAppState } from '../../database/appStateRepository';
import { describeSchema, distrustFile, isDatabaseIntact, summarizeData } from '../../database/maintenance';
import { migrateSchema } from '../../database/migrations';
import { openDatabase } from '../../database/openDatabase';
import { getProfile } from '../../database/profileRepository';
import { UserFacingError } from '../../utils/UserFacingError';
import { BACKUP_ERROR_MESSAGES } from './backupErrors';

async function describeReleasedSchema(databaseFile, schemaVersion) {
  const connection = await databaseFile.openMemoryConnection();
  try {
    await migrateSchema(connection, schemaVersion);
    return await describeSchema(connection);
  } finally {
    await connection.closeAsync();
  }
}

/** The schema is compared first, so no trigger, view or constraint from outside the app ever runs. */
async function validateFile(connection, expectedSchema) {
  await distrustFile(connection);
  if ((await describeSchema(connection)) !== expectedSchema)
    throw new Error('The schema is not a released one');
  if (!(await isDatabaseIntact(connection))) throw new Error('The integrity check failed');
}

async function readContents(connection) {
  const contents = await summarizeData(connection);
  if (!(await getProfile(connection)) || contents.thresholdCount === 0) {
    throw new Error('The profile or the first threshold is missing');
  }
  // The derived data follows the clock, so it ends on the day of the backup.
  const savedDate = await getAppState(connection, 'derivedUntilDate');
  if (Number.isNaN(Date.parse(savedDate))) throw new Error(`derivedUntilDate is not a date: ${savedDate}`);
  return { ...contents, savedDate };
}

function rejectAsDamaged(error) {
  throw new UserFacingError(BACKUP_ERROR_MESSAGES.damaged, { cause: error });
}

/**
 * Validates and migrates the unpacked backup `{ uri, schemaVersion }`, and resolves `task(database, contents)`.
 * `contents` is the result of summarizeData, with the backup's `savedDate`.
 */
export async function runWithBackupDatabase({ databaseFile }, { uri, schemaVersion }, task) {
  const expectedSchema = await describeReleasedSchema(databaseFile, schemaVersion);
  const connection = await databaseFile.openFileConnection(uri);
  try {
    await validateFile(connection, expectedSchema);
  } catch (error) {
    await connection.closeAsync();
    rejectAsDamaged(error);
  }
  const database = await openDatabase(connection);
  try {
    return await task(database, await database.runRead(readContents).catch(rejectAsDamaged));
  } finally {
    await database.close();
  }
}
