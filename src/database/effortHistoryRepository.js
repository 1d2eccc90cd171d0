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
