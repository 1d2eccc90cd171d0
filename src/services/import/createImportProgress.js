import { MS_PER_SEC } from '../../constants/time';

// An estimate from less time than this is mostly noise.
const MIN_ESTIMATE_ELAPSED_MS = 3000;
// The cost of a picked file is its size plus this, so that a file of unknown size still counts.
const FILE_BASE_COST = 10_000;

function estimateFileCost({ size }) {
  return FILE_BASE_COST + (size ?? 0);
}

/** Accumulates the counts, results and time estimate of one import. */
export function createImportProgress(clock) {
  const counts = { saved: 0, duplicate: 0, failed: 0, skipped: 0 };
  const results = [];
  let xmlActivityCount = 0;
  let pickedFileCount = 0;
  let remainingFileCount = 0;
  let currentFileName = null;
  let cost = { total: 0, ofFinishedFiles: 0, completed: 0 };
  let startMs = 0;

  function estimateRemainingSec() {
    const elapsedMs = clock.getNow().getTime() - startMs;
    if (elapsedMs < MIN_ESTIMATE_ELAPSED_MS || cost.completed === 0) return null;
    return (elapsedMs * Math.max(0, cost.total / cost.completed - 1)) / MS_PER_SEC;
  }

  return {
    /** Restarts the estimate. Counts and results are kept, so files opened later add to the same list. */
    startRun() {
      cost = { total: 0, ofFinishedFiles: 0, completed: 0 };
      remainingFileCount = 0;
      currentFileName = null;
      startMs = clock.getNow().getTime();
    },

    addPickedFiles(files) {
      pickedFileCount += files.length;
      remainingFileCount += files.length;
      for (const file of files) cost.total += estimateFileCost(file);
    },

    /** The `entryCount` entries of an opened archive take its place in the file count. */
    expandArchive(entryCount) {
      remainingFileCount += entryCount - 1;
    },

    startFile(fileName) {
      currentFileName = fileName;
    },

    /** Records the `result` of a file that is `share` of `pickedFile`. Skipped files are only counted. */
    addResult(pickedFile, share, result) {
      counts[result.status] += 1;
      remainingFileCount -= 1;
      cost.completed += share * estimateFileCost(pickedFile);
      if (result.isXmlActivity) xmlActivityCount += 1;
      if (result.status !== 'skipped') results.push({ id: results.length, ...result });
    },

    /** Discards the estimates for the entries of `pickedFile` that were never reached. */
    finishPickedFile(pickedFile, waitingFileCount) {
      cost.ofFinishedFiles += estimateFileCost(pickedFile);
      cost.completed = cost.ofFinishedFiles;
      remainingFileCount = waitingFileCount;
    },

    getSnapshot() {
      const finishedFileCount = counts.saved + counts.duplicate + counts.failed + counts.skipped;
      return {
        counts: { ...counts },
        results: [...results],
        xmlActivityCount,
        pickedFileCount,
        finishedFileCount,
        fileCount: finishedFileCount + remainingFileCount,
        currentFileName,
        fraction: cost.total > 0 ? cost.completed / cost.total : 0,
        remainingSec: estimateRemainingSec(),
      };
    },
  };
}
