import { replaceRows } from './rows';

/** Returns the end-of-day rows from `fromDate` to `toDate`, earliest first. */
export function listDailyLoads(connection, fromDate, toDate) {
  return connection.getAllAsync('SELECT * FROM DailyLoad WHERE date BETWEEN ? AND ? ORDER BY date', [
    fromDate,
    toDate,
  ]);
}

export function findDailyLoad(connection, date) {
  return connection.getFirstAsync('SELECT * FROM DailyLoad WHERE date = ?', [date]);
}

/** Replaces every row from `fromDate` on with `dailyLoads`. */
export async function replaceDailyLoads(transaction, fromDate, dailyLoads) {
  await transaction.runAsync('DELETE FROM DailyLoad WHERE date >= ?', [fromDate]);
  await replaceRows(transaction, 'DailyLoad', ['date', 'tss', 'ctl', 'atl', 'tsb'], dailyLoads);
}
