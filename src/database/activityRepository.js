import { insertRow, updateRow, updateRows } from './rows';

const SCORE_COLUMNS = ['tss', 'tssSource', 'intensityFactor', 'vo2maxEst', 'thresholdId'];

/** Converts the integer flags of an Activity row to booleans. */
function decodeActivity(row) {
  return {
    ...row,
    isIndoor: row.isIndoor === 1,
    isPowerIgnored: row.isPowerIgnored === 1,
    isHrIgnored: row.isHrIgnored === 1,
  };
}

export async function findActivity(connection, activityId) {
  const row = await connection.getFirstAsync('SELECT * FROM Activity WHERE id = ?', [activityId]);
  return row ? decodeActivity(row) : null;
}

export async function findActivityByKey(connection, externalKey) {
  const row = await connection.getFirstAsync('SELECT * FROM Activity WHERE externalKey = ?', [externalKey]);
  return row ? decodeActivity(row) : null;
}

/** Returns the activities whose local date is from `fromDate` to `toDate`, earliest first. */
export async function listActivities(connection, fromDate, toDate) {
  const rows = await connection.getAllAsync(
    'SELECT * FROM Activity WHERE localDate BETWEEN ? AND ? ORDER BY startAt',
    [fromDate, toDate],
  );
  return rows.map(decodeActivity);
}

/** Returns the local date of the earliest activity, or null when there is none. */
export async function findFirstActivityDate(connection) {
  const row = await connection.getFirstAsync('SELECT min(localDate) AS date FROM Activity');
  return row.date;
}

/** Returns the local date of the latest activity, or null when there is none. */
export async function findLastActivityDate(connection) {
  const row = await connection.getFirstAsync('SELECT max(localDate) AS date FROM Activity');
  return row.date;
}

/** Returns `{ date, sport, vo2max }`, the highest estimate of each date and sport that has one. */
export function listVo2maxEstimates(connection, fromDate, toDate) {
  return connection.getAllAsync(
    `SELECT localDate AS date, sport, max(vo2maxEst) AS vo2max FROM Activity
     WHERE localDate BETWEEN ? AND ? AND vo2maxEst IS NOT NULL GROUP BY localDate, sport`,
    [fromDate, toDate],
  );
}

/** Returns `{ date, tss }` for each date from `fromDate` that has an activity. */
export function sumTssByDate(connection, fromDate) {
  return connection.getAllAsync(
    'SELECT localDate AS date, sum(tss) AS tss FROM Activity WHERE localDate >= ? GROUP BY localDate',
    [fromDate],
  );
}

export function listActivityStarts(connection) {
  return connection.getAllAsync('SELECT id, startAt FROM Activity');
}

export function insertActivity(transaction, activity) {
  return insertRow(transaction, 'Activity', activity);
}

export function updateActivityRow(transaction, activityId, changes) {
  return updateRow(transaction, 'Activity', activityId, changes);
}

export function updateActivityScores(transaction, scoredActivities) {
  return updateRows(transaction, 'Activity', 'id', SCORE_COLUMNS, scoredActivities);
}

export function updateActivityDates(transaction, datedActivities) {
  return updateRows(transaction, 'Activity', 'id', ['localDate'], datedActivities);
}

/** Deletes the activity and, by cascade, its stream, laps, histograms, best efforts and zone times. */
export function deleteActivityRow(transaction, activityId) {
  return transaction.runAsync('DELETE FROM Activity WHERE id = ?', [activityId]);
}
