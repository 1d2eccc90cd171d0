import { openContext } from '../../src/services/openContext';
import { createLaunchAdapters } from './athleteDatabase';
import { interceptStatements } from './interceptStatements';
import { ATOMIC_OPERATIONS, BATCH_OPERATIONS, REPLACING_OPERATIONS } from './writeOperations';

const OPERATIONS = {
  ...ATOMIC_OPERATIONS,
  ...BATCH_OPERATIONS,
  ...REPLACING_OPERATIONS,
  // Opening the database migrates it.
  migrateSchema: async () => {},
};

/** Opens `databasePath` and runs one operation. Calls `beforeStatement(sql)` from the first statement on. */
export async function runLaunch(operationName, databasePath, beforeStatement) {
  const context = await openContext(interceptStatements(createLaunchAdapters(databasePath), beforeStatement));
  // With a cache of one page, uncommitted pages reach the write-ahead log, as those of a large import do.
  await context.database.runRead((connection) => connection.execAsync('PRAGMA cache_size = 1'));
  await OPERATIONS[operationName](context);
  await context.database.close();
  await context.fileAccess.deleteAllFiles();
}
