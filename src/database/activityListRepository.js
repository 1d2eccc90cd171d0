/**
 * Returns `{ weekStartDate, movingSec, tss, activities }` for each week with an activity of `sport`, or of
 * any sport when it is null. `activities` holds `[id, localDate]` pairs. Both lists are latest first.
 */
export async function listActivityWeeks(connection, sport) {
  const rows = await connection.getAllAsync(
    `SELECT date(localDate, '-6 days', 'weekday 1') AS weekStartDate,
       sum(movingSec) AS movingSec, sum(tss) AS tss,
       json_group_array(json_array(id, localDate) ORDER BY startAt DESC) AS activities
     FROM Activity WHERE sport = coalesce(?, sport)
     GROUP BY weekStartDate ORDER BY weekStartDate DESC`,
    [sport],
  );
  return rows.map((row) => ({ ...row, activities: JSON.parse(row.activities) }));
}
