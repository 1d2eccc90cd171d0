import { refreshDerivedData } from './derived/updateDerivedData';
import { failInterruptedImportJob } from './import/importJobs';
import { openContext } from './openContext';

/** Opens the database and completes what the previous run left unfinished. Resolves the service context. */
export async function startApp(adapters) {
  const context = await openContext(adapters);
  try {
    await failInterruptedImportJob(context);
    await refreshDerivedData(context);
  } catch (error) {
    await context.database.close();
    throw error;
  }
  // A temporary file that cannot be deleted must not keep the app from opening.
  await Promise.allSettled([context.fileAccess.clearTemporaryFiles()]);
  return context;
}
