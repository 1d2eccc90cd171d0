// The 'parsing' job is what survives when the process is killed during an import.
import { getAppState, setAppState } from '../../database/appStateRepository';
import {
  deleteUnfinishedImportJobs,
  findParsingImportJob,
  replaceImportJobs,
  updateImportJob,
} from '../../database/importJobRepository';
import { IMPORT_ERROR_MESSAGES } from './importErrors';

const NOTICE_STATE_KEY = 'interruptedImportFileName';

/** Records a job for each of `files`, with the index as its id. The first one is being parsed. */
export function startImportJobs({ database }, files) {
  const jobs = files.map(({ name }, index) => ({
    id: String(index),
    fileName: name,
    status: index === 0 ? 'parsing' : 'pending',
  }));
  return database.runTransaction((transaction) => replaceImportJobs(transaction, jobs));
}

/** Sets the `{ status, error }` of the job at `index` and starts the next job, in one commit. */
export function finishImportJob({ database }, index, outcome) {
  return database.runTransaction(async (transaction) => {
    await updateImportJob(transaction, String(index), outcome);
    await updateImportJob(transaction, String(index + 1), { status: 'parsing' });
  });
}

/** Marks the job that the previous process left unfinished as failed, and keeps a notice of it. */
export async function failInterruptedImportJob({ database }) {
  const job = await database.runRead(findParsingImportJob);
  if (!job) return;
  await database.runTransaction(async (transaction) => {
    await updateImportJob(transaction, job.id, {
      status: 'failed',
      error: IMPORT_ERROR_MESSAGES.interrupted,
    });
    await deleteUnfinishedImportJobs(transaction);
    await setAppState(transaction, NOTICE_STATE_KEY, job.fileName);
  });
}

/** Resolves the name of the interrupted file until its notice is dismissed, and null after that. */
export function loadInterruptedFileName({ database }) {
  return database.runRead((connection) => getAppState(connection, NOTICE_STATE_KEY));
}

export function dismissInterruptionNotice({ database }) {
  return database.runTransaction((transaction) => setAppState(transaction, NOTICE_STATE_KEY, null));
}
