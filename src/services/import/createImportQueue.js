import { deleteUnfinishedImportJobs } from '../../database/importJobRepository';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import { runEdit } from '../derived/updateDerivedData';
import { createImportProgress } from './createImportProgress';
import { ImportStoppedError } from './importErrors';
import { finishImportJob, startImportJobs } from './importJobs';
import { importPickedFile } from './importPickedFile';

const CHECKPOINT_INTERVAL_MS = 100;

/**
 * Imports picked files one after another. Each FIT file commits on its own, and the derived data is
 * updated once, when the queue is empty. `onChange` receives the report at most once per checkpoint:
 * the snapshot of createImportProgress, `waitingFileNames`, and a `status` of 'running', 'stopping',
 * 'finished', 'stopped' or 'storageFailed', which comes with its `storageError`.
 */
export function createImportQueue(context, onChange) {
  const progress = createImportProgress(context.clock);
  // The file at index 0 is being imported.
  const queuedFiles = [];
  let status = 'running';
  let storageError = null;
  let activeRun = null;
  let lastCheckpointMs = -Infinity;

  function publishReport() {
    const waitingFileNames = queuedFiles.slice(1).map(({ name }) => name);
    const report = { ...progress.getSnapshot(), status, storageError, waitingFileNames };
    onChange?.(report);
    return report;
  }

  async function passCheckpoint() {
    if (performance.now() - lastCheckpointMs >= CHECKPOINT_INTERVAL_MS) {
      publishReport();
      await yieldToEventLoop();
      lastCheckpointMs = performance.now();
    }
    if (status === 'stopping') throw new ImportStoppedError('The import was stopped');
  }

  /** Removes `fileCount` files from the queue. A copy that cannot be deleted is cleared at the next launch. */
  function releaseFiles(fileCount) {
    const files = queuedFiles.splice(0, fileCount);
    return Promise.allSettled(files.map(({ uri }) => context.fileAccess.releaseFile(uri)));
  }

  async function importQueuedFiles() {
    const files = [...queuedFiles];
    await startImportJobs(context, files);
    for (const [index, file] of files.entries()) {
      const outcome = await importPickedFile(context, file, { progress, passCheckpoint });
      await finishImportJob(context, index, outcome);
      await releaseFiles(1);
      progress.finishPickedFile(file, queuedFiles.length);
    }
  }

  function recordError(error) {
    storageError = error instanceof ImportStoppedError ? null : error;
    status = storageError ? 'storageFailed' : 'stopped';
    return releaseFiles(queuedFiles.length);
  }

  async function drainQueue() {
    // At least one pass runs, so that `activeRun` is assigned before it is cleared.
    do {
      if (status !== 'stopping') status = 'running';
      publishReport();
      await importQueuedFiles().catch(recordError);
      await runEdit(context, deleteUnfinishedImportJobs).catch(recordError);
    } while (queuedFiles.length > 0);
    if (status === 'running' || status === 'stopping') status = 'finished';
    activeRun = null;
    return publishReport();
  }

  return {
    /** Queues `files`, each `{ uri, name, size }`. Resolves the final report once the queue is empty. */
    addFiles(files) {
      if (activeRun === null) progress.startRun();
      queuedFiles.push(...files);
      progress.addPickedFiles(files);
      if (activeRun !== null) publishReport();
      activeRun ??= drainQueue();
      return activeRun;
    },

    /** Stops at the next checkpoint, and resolves once the derived data is up to date. */
    async stop() {
      if (activeRun !== null && status === 'running') {
        status = 'stopping';
        publishReport();
      }
      await activeRun;
    },
  };
}
