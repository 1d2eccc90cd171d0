import { replaceRows } from './rows';

const COLUMNS = ['key', 'metric', 'startAt', 'endAt', 'value', 'source'];

/** Returns the samples that end at or after `fromAt`, in order of start. */
export function listHealthSamples(connection, fromAt) {
  return connection.getAllAsync('SELECT * FROM HealthSample WHERE endAt >= ? ORDER BY startAt, key', [
    fromAt,
  ]);
}

export function writeHealthSamples(transaction, samples) {
  return replaceRows(transaction, 'HealthSample', COLUMNS, samples);
}
