import { replaceRows, updateRows } from './rows';

const INPUT_COLUMNS = ['date', 'hrvMs', 'hrvKind', 'restingHr', 'sleepMin', 'weightKg'];

/** Returns the rows from `fromDate` to `toDate`, earliest first. Only today and dates with an input have one. */
export function listWellnessDays(connection, fromDate, toDate) {
  return connection.getAllAsync('SELECT * FROM WellnessDay WHERE date BETWEEN ? AND ? ORDER BY date', [
    fromDate,
    toDate,
  ]);
}

/** Returns `{ date, weightKg }` for the last weight before `fromDate` and every later one, earliest first. */
export function listWeights(connection, fromDate) {
  return connection.getAllAsync(
    `SELECT date, weightKg FROM WellnessDay WHERE weightKg IS NOT NULL AND date >= coalesce(
       (SELECT date FROM WellnessDay WHERE weightKg IS NOT NULL AND date < ? ORDER BY date DESC LIMIT 1), ?
     ) ORDER BY date`,
    [fromDate, fromDate],
  );
}

/** Replaces every row from `fromDate` on with `wellnessDays`, which have no recovery score yet. */
export async function replaceWellnessInputs(transaction, fromDate, wellnessDays) {
  await transaction.runAsync('DELETE FROM WellnessDay WHERE date >= ?', [fromDate]);
  await replaceRows(transaction, 'WellnessDay', INPUT_COLUMNS, wellnessDays);
}

export function updateRecoveryScores(transaction, scoredDays) {
  return updateRows(transaction, 'WellnessDay', 'date', ['recoveryScore', 'band'], scoredDays);
}
