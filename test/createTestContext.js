import { createFakeHealthSource } from '../dev/health/createFakeHealthSource';
import { storeActivity } from '../src/services/activities/storeActivity';
import { runEdit } from '../src/services/derived/updateDerivedData';
import { openContext } from '../src/services/openContext';
import { createProfile } from '../src/services/profile';
import { createNodeAdapters } from './adapters/createNodeAdapters';
import { createNodeDatabaseFile } from './adapters/createNodeDatabaseFile';
import { buildActivity, buildProfile, buildThreshold } from './builders';

/** Tuesday 12 January 2027, 07:12 local time. */
export const TEST_NOW = new Date(2027, 0, 12, 7, 12);

/** Creates every adapter that App takes. The database is in memory unless `databasePath` is given. */
export function createTestAdapters({ now = TEST_NOW, databasePath } = {}) {
  const adapters = createNodeAdapters({ now });
  return {
    ...adapters,
    healthSource: createFakeHealthSource({ clock: adapters.clock }),
    databaseFile: createNodeDatabaseFile(databasePath),
  };
}

/** Opens a service context on real SQLite, with an onboarded athlete: FTP 250 W, threshold HR 170, 70 kg. */
export async function createTestContext({ profile, threshold, ...adapterOptions } = {}) {
  const context = await openContext(createTestAdapters(adapterOptions));
  await createProfile(context, { profile: buildProfile(profile), threshold: buildThreshold(threshold) });
  return context;
}

/** Stores buildActivity(overrides), updates the derived data and resolves storeActivity's result. */
export function addActivity(context, overrides) {
  return runEdit(context, (transaction) => storeActivity(transaction, buildActivity(overrides)));
}

/** Resolves every row of `table`, in the order of its first column. */
export function readTable(context, table) {
  return context.database.runRead((connection) =>
    connection.getAllAsync(`SELECT * FROM ${table} ORDER BY 1`),
  );
}

/** Resolves an object with the rows of every table, keyed by table name. */
export async function readAllTables(context) {
  const tables = await context.database.runRead((connection) =>
    connection.getAllAsync("SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name"),
  );
  return Object.fromEntries(
    await Promise.all(tables.map(async ({ name }) => [name, await readTable(context, name)])),
  );
}
