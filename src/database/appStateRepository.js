// Small JSON values that must commit together with the data that they describe.
import { replaceRow } from './rows';

const ID_RADIX = 36;
const ID_LENGTH = 3;

/** Returns the value stored under `key`, or null. */
export async function getAppState(connection, key) {
  const row = await connection.getFirstAsync('SELECT value FROM AppState WHERE key = ?', [key]);
  return row ? JSON.parse(row.value) : null;
}

/** Stores `value` under `key`; null deletes the key. */
export function setAppState(transaction, key, value) {
  if (value === null) return transaction.runAsync('DELETE FROM AppState WHERE key = ?', [key]);
  return replaceRow(transaction, 'AppState', { key, value: JSON.stringify(value) });
}

/** Returns an id that is never reused. It is short and ascending because every StreamPoint row repeats it. */
export async function allocateId(transaction) {
  const idNumber = ((await getAppState(transaction, 'lastIdNumber')) ?? 0) + 1;
  await setAppState(transaction, 'lastIdNumber', idNumber);
  return idNumber.toString(ID_RADIX).padStart(ID_LENGTH, '0');
}
