import { UserFacingError } from '../utils/UserFacingError';
import { INITIAL_SCHEMA } from './schema';

// MIGRATIONS[n] upgrades schema version n to n + 1. docs/backup.md says how to add one.
const MIGRATIONS = [INITIAL_SCHEMA];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Identifies a Formline database in the SQLite file header: "FMLN" in ASCII. */
export const APPLICATION_ID = 0x464d4c4e;

/** Upgrades the schema to `targetVersion` inside `transaction`. */
export async function migrateSchema(transaction, targetVersion = SCHEMA_VERSION) {
  const { user_version: storedVersion } = await transaction.getFirstAsync('PRAGMA user_version');
  if (storedVersion === targetVersion) return;
  if (storedVersion > targetVersion) {
    throw new UserFacingError(
      'This data was saved by a newer version of Formline. Update the app to open it.',
    );
  }
  for (const migration of MIGRATIONS.slice(storedVersion, targetVersion)) {
    await transaction.execAsync(migration);
  }
  await transaction.execAsync(
    `PRAGMA application_id = ${APPLICATION_ID}; PRAGMA user_version = ${targetVersion}`,
  );
}
