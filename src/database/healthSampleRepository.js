import { HEALTH_KEY_SEPARATOR } from '../constants/health';
import { replaceRows } from './rows';

const COLUMNS = ['key', 'metric', 'startAt', 'endAt', 'value', 'source'];

/** Returns the samples that end from `fromAt` to `toAt`, in order of start. */
export function listHealthSamples(connection, fromAt, toAt) {
  return connection.getAllAsync(
    'SELECT * FROM HealthSample WHERE endAt BETWEEN ? AND ? ORDER BY startAt, key',
    [fromAt, toAt],
  );
}

export function writeHealthSamples(transaction, samples) {
  return replaceRows(transaction, 'HealthSample', COLUMNS, samples);
}

/**
 * Deletes the samples whose key is one of `recordIds`, or starts with one and HEALTH_KEY_SEPARATOR.
 * Returns `{ startAt }` for each deleted sample.
 */
export function deleteHealthSamples(transaction, recordIds) {
  // The separator is followed by digits, which sort before ':'. The range lets SQLite use the primary key.
  const keyRanges = recordIds.flatMap((id) => [
    [id, id],
    [`${id}${HEALTH_KEY_SEPARATOR}`, `${id}${HEALTH_KEY_SEPARATOR}:`],
  ]);
  return transaction.getAllAsync(
    `DELETE FROM HealthSample WHERE key IN (
       SELECT sample.key FROM json_each(?) AS entry
       CROSS JOIN HealthSample AS sample ON sample.key BETWEEN entry.value ->> 0 AND entry.value ->> 1
     ) RETURNING startAt`,
    [JSON.stringify(keyRanges)],
  );
}

/** Returns whether an HRV or sleep sample ends at or after `fromAt`. */
export async function hasRecoverySamples(connection, fromAt) {
  const row = await connection.getFirstAsync(
    "SELECT 1 FROM HealthSample WHERE endAt >= ? AND metric IN ('hrvSdnn', 'hrvRmssd', 'sleep') LIMIT 1",
    [fromAt],
  );
  return row !== null;
}
