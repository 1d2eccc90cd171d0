// The health store's workouts that a sync has seen. A row with `nextReadAt` awaits a read of its series.
import { HEALTH_KEY_SEPARATOR } from '../constants/health';
import { replaceRow } from './rows';

function decodeRow(row) {
  return { ...row, workout: JSON.parse(row.workout), lastImport: JSON.parse(row.lastImport) };
}

export async function findHealthWorkout(connection, key) {
  const row = await connection.getFirstAsync('SELECT * FROM HealthWorkout WHERE key = ?', [key]);
  return row ? decodeRow(row) : null;
}

/** Returns the rows that are due at `nowAt` and have no tombstone, newest first, with failed reads last. */
export async function listDueHealthWorkouts(connection, nowAt) {
  const rows = await connection.getAllAsync(
    `SELECT * FROM HealthWorkout WHERE nextReadAt <= ? AND key NOT IN (SELECT externalKey FROM HealthTombstone)
     ORDER BY failureCount, workout ->> 'startAt' DESC`,
    [nowAt],
  );
  return rows.map(decodeRow);
}

export function writeHealthWorkout(transaction, { workout, lastImport, ...columns }) {
  return replaceRow(transaction, 'HealthWorkout', {
    ...columns,
    workout: JSON.stringify(workout),
    lastImport: JSON.stringify(lastImport),
  });
}

/** Cancels the pending reads of the workouts, and workout legs, of `recordIds`. */
export function cancelHealthWorkoutReads(transaction, recordIds) {
  return transaction.runAsync(
    `UPDATE HealthWorkout SET nextReadAt = NULL WHERE nextReadAt IS NOT NULL
     AND substr(key, 1, instr(key || ?, ?) - 1) IN (SELECT value FROM json_each(?))`,
    [HEALTH_KEY_SEPARATOR, HEALTH_KEY_SEPARATOR, JSON.stringify(recordIds)],
  );
}
