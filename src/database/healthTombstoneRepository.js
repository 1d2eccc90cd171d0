// Keys of health workouts that were deleted or lost to a richer duplicate, so that no sync restores them.
import { replaceRow } from './rows';

export function writeTombstone(transaction, externalKey) {
  return replaceRow(transaction, 'HealthTombstone', { externalKey });
}

export async function hasTombstone(connection, externalKey) {
  const row = await connection.getFirstAsync('SELECT 1 FROM HealthTombstone WHERE externalKey = ?', [
    externalKey,
  ]);
  return row !== null;
}
