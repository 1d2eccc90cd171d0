import { readFileSync, writeFileSync } from 'node:fs';
import { createFilledContext } from '../../test/backup/backupFixtures';
import { readTable } from '../../test/createTestContext';
import { startApp } from './startApp';

let context;
beforeEach(async () => {
  context = await createFilledContext();
});
afterEach(() => context.fileAccess.deleteAllFiles());

test('a file that is not a database is refused and left as it is', async () => {
  await context.database.close();
  writeFileSync(context.databasePath, 'unreadable'.repeat(1000));
  await expect(startApp(context)).rejects.toMatchObject({ code: 'SQLITE_NOTADB' });
  expect(readFileSync(context.databasePath, 'utf8')).toBe('unreadable'.repeat(1000));
});

test('a database whose profile cannot be read is refused', async () => {
  await context.database.runTransaction((transaction) =>
    transaction.runAsync("UPDATE Profile SET sports = '{'"),
  );
  await expect(startApp(context)).rejects.toThrow('JSON');
});

test('the data stays readable when every write fails at launch', async () => {
  const connection = await context.databaseFile.openConnection();
  jest.spyOn(connection, 'runAsync').mockRejectedValue(new Error('disk is full'));
  jest.spyOn(context.databaseFile, 'openConnection').mockResolvedValue(connection);
  const nextContext = await startApp(context);
  expect(nextContext.isDerivedDataStale).toBe(true);
  expect(await readTable(nextContext, 'Activity')).toHaveLength(2);
});
