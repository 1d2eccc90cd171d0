/**
 * Replaces the zone times of each `{ id, zoneSec: { power, hr } }`, where `power` and `hr` are
 * null or the seconds in zones 1 to 5.
 */
export async function writeZoneTimes(transaction, scoredActivities) {
  const zoneSecById = JSON.stringify(
    Object.fromEntries(scoredActivities.map(({ id, zoneSec }) => [id, zoneSec])),
  );
  await transaction.runAsync('DELETE FROM ZoneTime WHERE activityId IN (SELECT key FROM json_each(?))', [
    zoneSecById,
  ]);
  await transaction.runAsync(
    `INSERT INTO ZoneTime (activityId, kind, zone, seconds)
     SELECT activity.key, kind.key, zone.key + 1, zone.value
     FROM json_each(?) AS activity, json_each(activity.value) AS kind, json_each(kind.value) AS zone
     WHERE kind.type = 'array'`,
    [zoneSecById],
  );
}

/** Returns a Map from each of `activityIds` to its `{ power, hr }` zone seconds. */
export async function getZoneTimes(connection, activityIds) {
  const rows = await connection.getAllAsync(
    `SELECT activityId, kind, json_group_array(seconds ORDER BY zone) AS zoneSec FROM ZoneTime
     WHERE activityId IN (SELECT value FROM json_each(?)) GROUP BY activityId, kind`,
    [JSON.stringify(activityIds)],
  );
  const zoneTimes = new Map(activityIds.map((activityId) => [activityId, { power: null, hr: null }]));
  for (const row of rows) zoneTimes.get(row.activityId)[row.kind] = JSON.parse(row.zoneSec);
  return zoneTimes;
}
