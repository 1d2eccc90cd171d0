import { replaceRows } from './rows';

export async function writeBestEfforts(transaction, activityId, bestEfforts) {
  await transaction.runAsync('DELETE FROM BestEffort WHERE activityId = ?', [activityId]);
  const rows = bestEfforts.map((effort) => ({ activityId, ...effort }));
  await replaceRows(transaction, 'BestEffort', ['activityId', 'kind', 'target', 'value'], rows);
}

/** Returns the efforts of `activityIds` that have one of the `{ kind, target }` pairs in `effortTypes`. */
export function listBestEffortsOfTypes(connection, activityIds, effortTypes) {
  return connection.getAllAsync(
    `SELECT BestEffort.* FROM json_each(?) AS activity CROSS JOIN json_each(?) AS effortType
     CROSS JOIN BestEffort ON activityId = activity.value
       AND kind = effortType.value ->> 'kind' AND target = effortType.value ->> 'target'`,
    [JSON.stringify(activityIds), JSON.stringify(effortTypes)],
  );
}

/**
 * Returns `{ activityId, startAt, localDate, targets, values }` for each activity of `sport` that has best
 * efforts of `kind`, earliest first. Activities whose power is switched off have no 'power' efforts.
 */
export async function listEffortHistory(connection, sport, kind) {
  const rows = await connection.getAllAsync(
    `SELECT id AS activityId, startAt, localDate, (
       SELECT json_array(json_group_array(target), json_group_array(value)) FROM BestEffort
       WHERE activityId = Activity.id AND kind = ?
     ) AS efforts
     FROM Activity WHERE sport = ? AND NOT (? = 'power' AND isPowerIgnored) ORDER BY startAt`,
    [kind, sport, kind],
  );
  return rows
    .map(({ activityId, startAt, localDate, efforts }) => {
      const [targets, values] = JSON.parse(efforts);
      return { activityId, startAt, localDate, targets, values };
    })
    .filter(({ targets }) => targets.length > 0);
}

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
