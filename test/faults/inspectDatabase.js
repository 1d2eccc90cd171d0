import { updateDerivedData } from '../../src/services/derived/updateDerivedData';
import { startApp } from '../../src/services/startApp';
import { readAllTables } from '../createTestContext';
import { createLaunchAdapters } from './athleteDatabase';

const DERIVED_TABLES = ['Activity', 'ZoneTime', 'DailyLoad', 'WellnessDay', 'Recommendation'];
const RECORDING_TABLES = ['StreamPoint', 'Lap', 'Histogram', 'BestEffort'];
const ERASE_DERIVED_DATA = `
  UPDATE Activity SET localDate = '', tss = -1, tssSource = 'rpe', intensityFactor = -1, vo2maxEst = -1,
    thresholdId = NULL;
  DELETE FROM ZoneTime;
  DELETE FROM DailyLoad;
  DELETE FROM WellnessDay;
  DELETE FROM Recommendation;
  DELETE FROM AppState WHERE key IN ('derivedUntilDate', 'recomputeFromDates', 'timeZoneSignature');`;

/** Rounds away the last bits of a float, which depend on the order of a sum. */
export function roundFloats(data) {
  return JSON.parse(JSON.stringify(data), (_, value) =>
    typeof value === 'number' ? Math.round(value * 1e7) / 1e7 + 0 : value,
  );
}

async function readDerivedTables(connection) {
  const tables = {};
  for (const table of DERIVED_TABLES) {
    tables[table] = await connection.getAllAsync(`SELECT * FROM ${table} ORDER BY 1, 2, 3`);
  }
  return roundFloats(tables);
}

/** Resolves the `stored` derived tables and those `recomputed` from scratch. Changes nothing. */
export function recomputeDerivedTables({ database, clock }) {
  return database.runRead(async (connection) => {
    const stored = await readDerivedTables(connection);
    await connection.execAsync(`BEGIN; ${ERASE_DERIVED_DATA}`);
    await updateDerivedData(connection, clock.getNow());
    const recomputed = await readDerivedTables(connection);
    await connection.execAsync('ROLLBACK');
    return { stored, recomputed };
  });
}

/** Lists each activity in order of start, with its recording as JSON, and without its id and scores. */
export function listRecordedActivities(tables) {
  const describeRecording = (id) =>
    JSON.stringify(
      RECORDING_TABLES.map((table) => tables[table].filter(({ activityId }) => activityId === id)),
      (key, value) => (key === 'activityId' ? undefined : value),
    );
  return tables.Activity.map(({ id, tss, intensityFactor, vo2maxEst, ...activity }) => ({
    ...activity,
    recording: describeRecording(id),
  })).sort((first, second) => first.startAt.localeCompare(second.startAt));
}

/** Resolves `{ tables, activities, derived, integrity }`, where `integrity` is SQLite's own verdict. */
export async function inspectDatabase(context) {
  const tables = await readAllTables(context);
  const { integrity_check: integrity } = await context.database.runRead((connection) =>
    connection.getFirstAsync('PRAGMA integrity_check'),
  );
  const derived = await recomputeDerivedTables(context);
  return { tables, activities: listRecordedActivities(tables), derived, integrity };
}

/** Starts the app on `databasePath`, and resolves the result of inspectDatabase. */
export async function inspectNextLaunch(databasePath) {
  const context = await startApp(createLaunchAdapters(databasePath));
  return inspectDatabase(context).finally(context.database.close);
}
