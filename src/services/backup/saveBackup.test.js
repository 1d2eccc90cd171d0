import { readdirSync } from 'node:fs';
import { createFilledContext, PRIVATE_NOTE, saveBackupBytes } from '../../../test/backup/backupFixtures';
import { TEST_NOW } from '../../../test/createTestContext';
import { loadFlag } from '../flags';
import { saveBackup } from './saveBackup';

let context;
beforeEach(async () => {
  context = await createFilledContext();
});
afterEach(() => context.fileAccess.deleteAllFiles());

test('a backup is one file, named by its date', async () => {
  const directory = context.fileAccess.queuePickedDirectory();
  await saveBackup(context);
  expect(readdirSync(directory)).toEqual(['Backup-2027-01-12.formline']);
});

test('a saved backup records its time', async () => {
  await saveBackupBytes(context);
  expect(await loadFlag(context, 'lastBackupAt')).toBe(TEST_NOW.toISOString());
});

test('a cancelled backup records no time', async () => {
  expect(await saveBackup(context)).toBe(false);
  expect(await loadFlag(context, 'lastBackupAt')).toBeNull();
});

test.each([
  ['databaseFile', 'writeSnapshot'],
  ['hash', 'computeSha256'],
  ['fileAccess', 'saveToPickedDirectory'],
])('a failure of %s.%s leaves no time and no temporary file', async (adapterName, methodName) => {
  jest.spyOn(context[adapterName], methodName).mockRejectedValue(new Error('disk is full'));
  await expect(saveBackupBytes(context)).rejects.toThrow('disk is full');
  expect(await loadFlag(context, 'lastBackupAt')).toBeNull();
  expect(context.fileAccess.listTemporaryFiles()).toEqual([]);
});

test('a saved backup leaves no temporary file', async () => {
  await saveBackupBytes(context);
  expect(context.fileAccess.listTemporaryFiles()).toEqual([]);
});

test('a backup holds no deleted rows', async () => {
  await context.database.runTransaction((transaction) => transaction.runAsync('DELETE FROM Activity'));
  expect((await saveBackupBytes(context)).includes(PRIVATE_NOTE)).toBe(false);
});
