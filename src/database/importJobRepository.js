// ImportJob has one row per picked file of the latest import, so it never grows with the history.
import { replaceRows, updateRow } from './rows';

/** Replaces all jobs with `jobs`, each `{ id, fileName, status }`. */
export async function replaceImportJobs(transaction, jobs) {
  await transaction.runAsync('DELETE FROM ImportJob');
  await replaceRows(transaction, 'ImportJob', ['id', 'fileName', 'status'], jobs);
}

export function updateImportJob(transaction, jobId, changes) {
  return updateRow(transaction, 'ImportJob', jobId, changes);
}

export function findParsingImportJob(connection) {
  return connection.getFirstAsync("SELECT * FROM ImportJob WHERE status = 'parsing'");
}

export function deleteUnfinishedImportJobs(transaction) {
  return transaction.runAsync("DELETE FROM ImportJob WHERE status IN ('pending', 'parsing')");
}
