// Statements about the database as a whole. Those that take a `connection` run outside a transaction.
import { migrateSchema } from './migrations';

/** Returns the definition of every table, index, view and trigger, in a form that can be compared. */
export async function describeSchema(connection) {
  const rows = await connection.getAllAsync('SELECT name, sql FROM sqlite_schema ORDER BY name');
  return rows.map(({ name, sql }) => sql?.replace(/\s+/g, ' ') ?? name).join('\n');
}

/** Enables SQLite's precautions for a file from outside the app. Call it before any other statement. */
export function distrustFile(connection) {
  return connection.execAsync('PRAGMA trusted_schema = OFF; PRAGMA cell_size_check = ON');
}

/** Returns whether every page, index, constraint and reference is valid. */
export async function isDatabaseIntact(connection) {
  const { integrity_check: verdict } = await connection.getFirstAsync('PRAGMA integrity_check(1)');
  return verdict === 'ok' && (await connection.getFirstAsync('PRAGMA foreign_key_check')) === null;
}

/** Drops every table and creates the empty schema. */
export async function recreateSchema(transaction) {
  // Referencing tables go first. Otherwise SQLite deletes their rows one by one, by cascade.
  const tables = await transaction.getAllAsync(
    `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'
     ORDER BY sql LIKE '%REFERENCES%' DESC`,
  );
  await transaction.execAsync(tables.map(({ name }) => `DROP TABLE "${name}";`).join(''));
  await transaction.execAsync('PRAGMA user_version = 0');
  await migrateSchema(transaction);
}

/** Moves the write-ahead log into the database file and empties it. */
export function truncateLog(connection) {
  return connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
}

/** Removes deleted rows from the database file and its log. */
export async function purgeDeletedRows(connection) {
  await connection.execAsync('VACUUM');
  await truncateLog(connection);
}

/** Leaves write-ahead mode, so that the one file holds the whole database. */
export function removeLog(connection) {
  return connection.execAsync('PRAGMA journal_mode = DELETE');
}

/** Returns `{ activityCount, firstActivityDate, lastActivityDate, recoveryDayCount, thresholdCount }`. */
export function summarizeData(connection) {
  return connection.getFirstAsync(
    `SELECT count(*) AS activityCount, min(localDate) AS firstActivityDate, max(localDate) AS lastActivityDate,
       (SELECT count(*) FROM WellnessDay WHERE coalesce(hrvMs, restingHr, sleepMin) IS NOT NULL) AS recoveryDayCount,
       (SELECT count(*) FROM Threshold) AS thresholdCount
     FROM Activity`,
  );
}
