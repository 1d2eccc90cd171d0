// Aggregates for Trends. Every range of dates includes both ends.

// The Monday on or before an activity's local date.
const WEEK_START_DATE = "date(localDate, 'weekday 0', '-6 days')";

/** Returns the local date of the latest activity, or null when there is none. */
export async function findLastActivityDate(connection) {
  const row = await connection.getFirstAsync('SELECT max(localDate) AS date FROM Activity');
  return row.date;
}

/** Returns `{ weekStartDate, sport, total }`, the TSS of each week and sport that has an activity. */
export function sumWeeklyTss(connection, fromDate, toDate) {
  return connection.getAllAsync(
    `SELECT ${WEEK_START_DATE} AS weekStartDate, sport, sum(tss) AS total FROM Activity
     WHERE localDate BETWEEN ? AND ? GROUP BY weekStartDate, sport`,
    [fromDate, toDate],
  );
}

/**
 * Returns `{ weekStartDate, zone, total }`, the seconds of each week and zone. An activity counts once:
 * by its power zones when power scored it, else by its heart-rate zones.
 */
export function sumWeeklyZoneSeconds(connection, fromDate, toDate) {
  return connection.getAllAsync(
    `SELECT ${WEEK_START_DATE} AS weekStartDate, zone, sum(seconds) AS total
     FROM Activity JOIN ZoneTime ON activityId = id AND kind = iif(
       tssSource = 'power' AND EXISTS (SELECT 1 FROM ZoneTime WHERE activityId = id AND kind = 'power'),
       'power', 'hr')
     WHERE localDate BETWEEN ? AND ? GROUP BY weekStartDate, zone`,
    [fromDate, toDate],
  );
}

/** Returns `{ date, sport, vo2max }`, the highest estimate of each date and sport that has one. */
export function listVo2maxEstimates(connection, fromDate, toDate) {
  return connection.getAllAsync(
    `SELECT localDate AS date, sport, max(vo2maxEst) AS vo2max FROM Activity
     WHERE localDate BETWEEN ? AND ? AND vo2maxEst IS NOT NULL GROUP BY localDate, sport`,
    [fromDate, toDate],
  );
}
