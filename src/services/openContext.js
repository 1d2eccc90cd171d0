import { openDatabase } from '../database/openDatabase';

/** Opens the database and returns the `context` that every service takes: the adapters plus `database`. */
export async function openContext(adapters) {
  const database = await openDatabase(await adapters.databaseFile.openConnection());
  return { ...adapters, database };
}
