import { openNodeConnection } from '../../test/adapters/createNodeDatabaseFile';
import { getAppState, setAppState } from './appStateRepository';
import { openDatabase } from './openDatabase';

function openMemoryDatabase() {
  return openDatabase(openNodeConnection(':memory:'));
}

async function writeThenFail(transaction) {
  await setAppState(transaction, 'key', 'uncommitted');
  throw new Error('Write failed');
}

test('a new database gets the current schema version', async () => {
  const database = await openMemoryDatabase();
  const row = await database.runRead((connection) => connection.getFirstAsync('PRAGMA user_version'));
  expect(row).toEqual({ user_version: 1 });
});

test('a database from a newer release is refused', async () => {
  const connection = openNodeConnection(':memory:');
  await connection.execAsync('PRAGMA user_version = 99');
  await expect(openDatabase(connection)).rejects.toThrow('newer version of Formline');
});

test('a failed transaction rolls back', async () => {
  const database = await openMemoryDatabase();
  await expect(database.runTransaction(writeThenFail)).rejects.toThrow('Write failed');
  expect(await database.runRead((connection) => getAppState(connection, 'key'))).toBeNull();
});

test('a concurrent write does not join a failing transaction', async () => {
  const database = await openMemoryDatabase();
  await Promise.allSettled([
    database.runTransaction(writeThenFail),
    database.runTransaction((transaction) => setAppState(transaction, 'otherKey', 'committed')),
  ]);
  expect(await database.runRead((connection) => getAppState(connection, 'otherKey'))).toBe('committed');
});
