// Generic write statements. `table` and the column names come from our code; values are always bound.

/** Inserts `row`, or overwrites the row that has the same primary key. */
export function replaceRow(transaction, table, row) {
  return runInsert(transaction, `REPLACE INTO ${table}`, row);
}

export function insertRow(transaction, table, row) {
  return runInsert(transaction, `INSERT INTO ${table}`, row);
}

function runInsert(transaction, clause, row) {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  return transaction.runAsync(`${clause} (${columns}) VALUES (${placeholders})`, Object.values(row));
}

/** Sets the columns in `changes` on the row whose `id` column equals `id`. */
export function updateRow(transaction, table, id, changes) {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  return transaction.runAsync(`UPDATE ${table} SET ${assignments} WHERE id = ?`, [
    ...Object.values(changes),
    id,
  ]);
}

/** Returns the part of a SELECT that unpacks one parameter: a JSON array of rows, each an array of `columns`. */
export function buildJsonRowSource(columns) {
  const values = columns.map((_, columnIndex) => `value ->> ${columnIndex}`);
  // OFFSET stops SQLite from flattening the subquery, which would serialise each row once per column.
  return `${values} FROM (SELECT value FROM json_each(?) LIMIT -1 OFFSET 0)`;
}

/** Inserts or overwrites `rows` in one statement, which crosses the native bridge once. */
export async function replaceRows(transaction, table, columns, rows) {
  if (rows.length === 0) return;
  await transaction.runAsync(`REPLACE INTO ${table} (${columns}) SELECT ${buildJsonRowSource(columns)}`, [
    encodeRows(columns, rows),
  ]);
}

/** Sets `columns` on many rows in one statement. Each of `rows` is matched by its `keyColumn`. */
export async function updateRows(transaction, table, keyColumn, columns, rows) {
  if (rows.length === 0) return;
  const assignments = columns.map((column, columnIndex) => `${column} = entry.value ->> ${columnIndex + 1}`);
  await transaction.runAsync(
    `UPDATE ${table} SET ${assignments} FROM json_each(?) AS entry WHERE ${table}.${keyColumn} = entry.value ->> 0`,
    [encodeRows([keyColumn, ...columns], rows)],
  );
}

function encodeRows(columns, rows) {
  return JSON.stringify(rows.map((row) => columns.map((column) => row[column])));
}
