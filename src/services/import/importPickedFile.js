import { IMPORT_ERROR_MESSAGES } from './importErrors';
import { importFitFile } from './importFitFile';
import { readPickedFile } from './readPickedFile';

// An archive's job takes the first of these statuses that one of its entries has.
const JOB_STATUS_ORDER = ['saved', 'duplicate', 'failed'];

/**
 * Imports every activity in the picked `file` and adds each result to `progress`. Resolves the
 * `{ status, error }` of its ImportJob. Rejects when the import is stopped or the database fails.
 */
export async function importPickedFile(context, file, { progress, passCheckpoint }) {
  const listener = { passCheckpoint, onFileStart: progress.startFile, onArchiveOpen: progress.expandArchive };
  const firstResultByStatus = {};

  function addResult(share, result) {
    firstResultByStatus[result.status] ??= result;
    progress.addResult(file, share, result);
  }

  function findJobResult() {
    return JOB_STATUS_ORDER.map((status) => firstResultByStatus[status]).find(Boolean);
  }

  progress.startFile(file.name);
  await passCheckpoint();
  for await (const { share, bytes, ...item } of readPickedFile(context.fileAccess, file, listener)) {
    addResult(share, bytes ? { ...item, ...(await importFitFile(context, bytes)) } : item);
  }
  if (!findJobResult()) {
    addResult(0, { fileName: file.name, status: 'failed', error: IMPORT_ERROR_MESSAGES.emptyArchive });
  }
  const { status, error = null } = findJobResult();
  return { status, error };
}
