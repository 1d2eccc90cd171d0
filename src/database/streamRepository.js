import { buildJsonRowSource } from './rows';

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
  return transaction.runAsync(
    `INSERT INTO StreamPoint (activityId, ${COLUMNS}) SELECT ?, ${buildJsonRowSource(COLUMNS)}`,
    [activityId, JSON.stringify(rows)],
  );
}

/**
 * Returns the activity's columnar stream, or null. `columns` limits it to those columns, which must be
 * members of COLUMNS. One row of JSON arrays crosses the native bridge.
 */
export async function findStream(connection, activityId, columns = COLUMNS) {
  const arrays = columns.map(
    (column) => `iif(count(${column}) > 0, json_group_array(${column}), 'null') AS ${column}`,
  );
  const { sampleCount, ...row } = await connection.getFirstAsync(
    `SELECT count(*) AS sampleCount, ${arrays}
     FROM (SELECT ${columns} FROM StreamPoint WHERE activityId = ? ORDER BY tSec)`,
    [activityId],
  );
  if (sampleCount === 0) return null;
  return Object.fromEntries(columns.map((column) => [column, JSON.parse(row[column])]));
}
