import { createDatabaseFile } from './databaseFile';

const TEMPORARY_URI = 'file:///cache/My%20App/backup.db';

/** Creates the adapter over libraries that record their file operations. Every file but the journal exists. */
function createRecordedAdapter() {
  const operations = [];
  const sourceDatabase = { closeAsync: jest.fn() };
  const sqlite = {
    defaultDatabaseDirectory: '/files/SQLite',
    openDatabaseAsync: jest.fn().mockResolvedValue(sourceDatabase),
    backupDatabaseAsync: jest.fn(),
  };
  function File(...segments) {
    this.uri = segments.join('/');
    this.exists = !this.uri.endsWith('-journal');
    this.delete = () => operations.push(`delete ${this.uri}`);
    this.move = async ({ uri }, { overwrite }) => operations.push(`move to ${uri}, overwrite ${overwrite}`);
  }
  return { databaseFile: createDatabaseFile(sqlite, { File }), sqlite, sourceDatabase, operations };
}

test('writeSnapshot binds the decoded path of the URI', async () => {
  const connection = { runAsync: jest.fn() };
  await createRecordedAdapter().databaseFile.writeSnapshot(connection, TEMPORARY_URI);
  expect(connection.runAsync).toHaveBeenCalledWith('VACUUM INTO ?', ['/cache/My App/backup.db']);
});

test('openConnection opens an unshared connection', async () => {
  const { databaseFile, sqlite } = createRecordedAdapter();
  await databaseFile.openConnection();
  expect(sqlite.openDatabaseAsync).toHaveBeenCalledWith('formline.db', { useNewConnection: true });
});

test('openFileConnection opens an unshared connection in the directory of the URI', async () => {
  const { databaseFile, sqlite } = createRecordedAdapter();
  await databaseFile.openFileConnection(TEMPORARY_URI);
  expect(sqlite.openDatabaseAsync).toHaveBeenCalledWith(
    'backup.db',
    { useNewConnection: true },
    'file:///cache/My%20App/',
  );
});

test('loadSnapshot closes the source when the copy fails', async () => {
  const { databaseFile, sqlite, sourceDatabase } = createRecordedAdapter();
  sqlite.backupDatabaseAsync.mockRejectedValue(new Error('disk is full'));
  await expect(databaseFile.loadSnapshot({}, TEMPORARY_URI)).rejects.toThrow('disk is full');
  expect(sourceDatabase.closeAsync).toHaveBeenCalledTimes(1);
});

test('replaceFile deletes the old log before the new file arrives', async () => {
  const { databaseFile, operations } = createRecordedAdapter();
  await databaseFile.replaceFile(TEMPORARY_URI);
  expect(operations).toEqual([
    'delete file:///files/SQLite/formline.db-wal',
    'delete file:///files/SQLite/formline.db-shm',
    'move to file:///files/SQLite/formline.db, overwrite true',
  ]);
});

test('deleteFile deletes the database and its log', async () => {
  const { databaseFile, operations } = createRecordedAdapter();
  await databaseFile.deleteFile();
  expect(operations).toEqual([
    'delete file:///files/SQLite/formline.db',
    'delete file:///files/SQLite/formline.db-wal',
    'delete file:///files/SQLite/formline.db-shm',
  ]);
});
