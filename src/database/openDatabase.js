import { migrateSchema } from './migrations';

// After Android recreates the activity, the previous connection can still be finishing a transaction.
const BUSY_TIMEOUT_MS = 5000;

async function runInTransaction(connection, task) {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk.
    if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
    throw error;
  }
}

/**
 * Opens and migrates the database on `connection`, and closes the connection when that fails.
 * All access goes through one queue, so no query joins another task's transaction. A task must not
 * enqueue another task and wait for it: that deadlocks.
 */
export async function openDatabase(connection) {
  let queueTail = Promise.resolve();

  function enqueueTask(task) {
    const result = queueTail.then(() => task(connection));
    queueTail = Promise.allSettled([result]);
    return result;
  }

  try {
    await connection.execAsync(`PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}`);
    await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
    await runInTransaction(connection, migrateSchema);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }

  return {
    runRead: enqueueTask,
    runTransaction: (task) => enqueueTask(() => runInTransaction(connection, task)),
    close: () => enqueueTask(() => connection.closeAsync()),
  };
}
