import { refreshDerivedData } from './derived/updateDerivedData';
import { openContext } from './openContext';

/** Opens the database and completes what the previous run left unfinished. Resolves the service context. */
export async function startApp(adapters) {
  const context = await openContext(adapters);
  try {
    await refreshDerivedData(context);
  } catch (error) {
    await context.database.close();
    throw error;
  }
  return context;
}
