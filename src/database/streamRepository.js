const VALUE_COLUMNS = ['hr', 'powerW', 'speedMps', 'altM', 'distanceM'];
const COLUMNS = ['tSec', ...VALUE_COLUMNS];

export function insertStream(transaction, activityId, stream) {
  const { tSec, hr, powerW, speedMps, altM, distanceM } = stream;
  const rows = tSec.map((second, index) => [
    second,
    hr && hr[index],
    powerW && powerW[index],
    speedMps && speedMps[index],
    altM && altM[index],
    distanceM && distanceM[index],
  ]);
  const values = COLUMNS.map((_, columnIndex) => `value ->> ${columnIndex}`);
  return transaction.runAsync(
    `INSERT INTO StreamPoint (activityId, ${COLUMNS}) SELECT ?, ${values} FROM json_each(?)`,
    [activityId, JSON.stringify(rows)],
  );
}

/** Returns the activity's columnar stream, or null. One row of JSON arrays crosses the native bridge. */
export async function findStream(connection, activityId) {
  const arrays = COLUMNS.map(
    (column) => `iif(count(${column}) > 0, json_group_array(${column}), 'null') AS ${column}`,
  );
  const row = await connection.getFirstAsync(
    `SELECT ${arrays} FROM (SELECT * FROM StreamPoint WHERE activityId = ? ORDER BY tSec)`,
    [activityId],
  );
  const stream = Object.fromEntries(COLUMNS.map((column) => [column, JSON.parse(row[column])]));
  return stream.tSec ? stream : null;
}
