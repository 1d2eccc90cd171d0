import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createFilledContext, PRIVATE_NOTE } from '../../test/backup/backupFixtures';
import { readAllTables } from '../../test/createTestContext';
import { buildFitFile } from '../../test/fit/buildFitFile';
import { deleteAllData, deleteUnreadableData } from './deleteAllData';
import { loadFlag, saveFlag } from './flags';
import { syncHealthData } from './health/syncHealthData';
import { createImportQueue } from './import/createImportQueue';
import { startApp } from './startApp';

let context;
beforeEach(async () => {
  context = await createFilledContext();
});
afterEach(() => context.fileAccess.deleteAllFiles());

async function readAllRows(anyContext) {
  return Object.values(await readAllTables(anyContext)).flat();
}

function isNoteOnDisk() {
  const directory = path.dirname(context.databasePath);
  return readdirSync(directory).some((name) =>
    readFileSync(path.join(directory, name)).includes(PRIVATE_NOTE),
  );
}

/** Makes each `execAsync` whose SQL matches `pattern` fail. */
async function failStatement(pattern) {
  const connection = await context.database.runRead((openConnection) => openConnection);
  const { execAsync } = connection;
  connection.execAsync = (sql) =>
    pattern.test(sql) ? Promise.reject(new Error('disk is full')) : execAsync(sql);
}

test('every table is empty afterwards', async () => {
  expect(await deleteAllData(context)).toEqual({ isComplete: true });
  expect(await readAllRows(context)).toEqual([]);
});

test('no old row remains in the database file or its log', async () => {
  expect(isNoteOnDisk()).toBe(true);
  await deleteAllData(context);
  expect(isNoteOnDisk()).toBe(false);
});

test('the flags return to their defaults', async () => {
  await saveFlag(context, 'themePreference', 'light');
  await deleteAllData(context);
  expect(await loadFlag(context, 'themePreference')).toBe('system');
});

test('temporary files are removed', async () => {
  await context.fileAccess.copyToTemporaryFile(context.databasePath, 'copy.db');
  await deleteAllData(context);
  expect(context.fileAccess.listTemporaryFiles()).toEqual([]);
});

test('a failure before the commit deletes nothing', async () => {
  const expectedTables = await readAllTables(context);
  await failStatement(/CREATE TABLE/);
  await expect(deleteAllData(context)).rejects.toThrow('disk is full');
  expect(await readAllTables(context)).toEqual(expectedTables);
});

test.each([/VACUUM/, /wal_checkpoint/])(
  'the next launch finishes a deletion that stopped at %s',
  async (pattern) => {
    await saveFlag(context, 'themePreference', 'light');
    await failStatement(pattern);
    expect(await deleteAllData(context)).toEqual({ isComplete: false });
    const nextContext = await startApp(context);
    expect(await readAllRows(nextContext)).toEqual([]);
    expect(isNoteOnDisk()).toBe(false);
    expect(await loadFlag(context, 'themePreference')).toBe('system');
  },
);

test('a sync that is in flight stores nothing afterwards', async () => {
  const { readSince } = context.healthSource;
  jest.spyOn(context.healthSource, 'readSince').mockImplementationOnce(async (date) => {
    await deleteAllData(context);
    return readSince(date);
  });
  await syncHealthData(context);
  expect(await readAllRows(context)).toEqual([]);
});

test('an import that is in flight stores nothing afterwards', async () => {
  const startAt = new Date(2027, 0, 5, 10).toISOString();
  const file = context.fileAccess.writeOriginalFile('ride.fit', buildFitFile({ startAt }));
  jest.spyOn(context.hash, 'computeSha256').mockImplementationOnce(async () => {
    await deleteAllData(context);
    return 'new-hash';
  });
  await createImportQueue(context).addFiles([file]);
  expect(await readAllRows(context)).toEqual([]);
});

test('deleteUnreadableData lets the app start empty', async () => {
  await context.database.close();
  writeFileSync(context.databasePath, 'unreadable'.repeat(1000));
  await deleteUnreadableData(context);
  expect(await readAllRows(await startApp(context))).toEqual([]);
});
