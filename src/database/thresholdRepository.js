import { replaceRow } from './rows';

/** Returns all thresholds, earliest first. */
export function listThresholds(connection) {
  return connection.getAllAsync('SELECT * FROM Threshold ORDER BY effectiveFrom');
}

export function writeThreshold(transaction, threshold) {
  return replaceRow(transaction, 'Threshold', threshold);
}

export function deleteThresholdRow(transaction, thresholdId) {
  return transaction.runAsync('DELETE FROM Threshold WHERE id = ?', [thresholdId]);
}
