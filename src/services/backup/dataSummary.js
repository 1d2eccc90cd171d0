import { summarizeData } from '../../database/maintenance';

/** Resolves what the phone holds; see summarizeData. */
export function loadDataSummary({ database }) {
  return database.runRead(summarizeData);
}
