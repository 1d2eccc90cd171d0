import { finishPendingDeletion } from './deleteAllData';
import { refreshDerivedData } from './derived/updateDerivedData';
import { failInterruptedImportJob } from './import/importJobs';
import { openContext } from './openContext';
import { loadProfile } from './profile';

/**
 * Opens the database and completes what the previous run left unfinished. Resolves the service context,
 * in which `isDerivedDataStale` means that the refresh failed. Rejects only when the data cannot be read.
 */
export async function startApp(adapters) {
  const context = await openContext(adapters);
  try {
    await loadProfile(context);
  } catch (error) {
    await context.database.close();
    throw error;
  }
  // These writes can fail on a full disk, which must not lock the athlete out. The next launch repeats them.
  const [refresh] = await Promise.allSettled([
    refreshDerivedData(context),
    failInterruptedImportJob(context),
    finishPendingDeletion(context),
    context.fileAccess.clearTemporaryFiles(),
  ]);
  return { ...context, isDerivedDataStale: refresh.status === 'rejected' };
}
