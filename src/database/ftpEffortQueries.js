/** Returns `{ activityId, date, powerW }` for the best ride power over `durationSec` since `fromDate`, or null. */
export function findBestRideEffort(connection, fromDate, durationSec) {
  return connection.getFirstAsync(
    `SELECT activityId, localDate AS date, value AS powerW
     FROM Activity CROSS JOIN BestEffort ON activityId = id AND kind = 'power' AND target = ?
     WHERE localDate >= ? AND sport = 'ride' AND NOT isPowerIgnored
     ORDER BY value DESC, startAt LIMIT 1`,
    [durationSec, fromDate],
  );
}
