// Totals of activities by week, from Monday to Sunday. Every range of dates includes both ends.

// The Monday on or before an activity's local date.
const WEEK_START_DATE = "date(localDate, 'weekday 0', '-6 days')";

/**
 * Returns `{ weekStartDate, movingSec, tss, activities }` for each week with an activity of `sport`, or of
 * any sport when it is null. `activities` holds `[id, localDate]` pairs. Both lists are latest first.
 */
export async function listActivityWeeks(connection, sport) {
  const rows = await connection.getAllAsync(
    `SELECT ${WEEK_START_DATE} AS weekStartDate,
       sum(movingSec) AS movingSec, sum(tss) AS tss,
       json_group_array(json_array(id, localDate) ORDER BY startAt DESC) AS activities
     FROM Activity WHERE sport = coalesce(?, sport)
     GROUP BY weekStartDate ORDER BY weekStartDate DESC`,
    [sport],
  );
  return rows.map((row) => ({ ...row, activities: JSON.parse(row.activities) }));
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
