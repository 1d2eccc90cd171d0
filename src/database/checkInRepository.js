import { replaceRow } from './rows';

/** Returns the values that the athlete typed for the dates from `fromDate` to `toDate`. */
export function listCheckIns(connection, fromDate, toDate) {
  return connection.getAllAsync('SELECT * FROM CheckIn WHERE date BETWEEN ? AND ? ORDER BY date', [
    fromDate,
    toDate,
  ]);
}

export function writeCheckIn(transaction, checkIn) {
  return replaceRow(transaction, 'CheckIn', checkIn);
}
