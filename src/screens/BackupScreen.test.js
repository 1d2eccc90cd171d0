import { screen } from '@testing-library/react-native';
import { createBackupBytes, queuePickedBackup } from '../../test/backup/backupFixtures';
import { addActivity, readTable } from '../../test/createTestContext';
import { pressButton } from '../../test/formActions';
import { renderSettings } from '../../test/renderSettings';

let backupBytes;
beforeAll(async () => {
  backupBytes = await createBackupBytes();
});

let context;
beforeEach(async () => {
  context = await renderSettings({
    rowName: /^Backup and restore/,
    seedData: (seedContext) => addActivity(seedContext, { rpe: 4 }),
  });
  await screen.findByLabelText('Activity: 1');
});
afterEach(() => context.fileAccess.deleteAllFiles());

async function pickBackup(bytes) {
  queuePickedBackup(context, bytes);
  await pressButton('Restore from a backup');
}

test('a saved backup shows its date', async () => {
  context.fileAccess.queuePickedDirectory();
  await pressButton('Save a backup');
  expect(await screen.findByText('Last backup today')).toBeOnTheScreen();
});

test('a failed backup shows an error and no date', async () => {
  jest.spyOn(context.fileAccess, 'saveToPickedDirectory').mockRejectedValue(new Error('disk is full'));
  await pressButton('Save a backup');
  expect(await screen.findByText(/^Couldn’t save the backup/)).toBeOnTheScreen();
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

test('a restore shows what the backup holds and what it replaces', async () => {
  await pickBackup(backupBytes);
  expect(await screen.findByLabelText('Activities: 2')).toBeOnTheScreen();
  expect(screen.getByText(/replaces everything on this phone, including 1 activity\./)).toBeOnTheScreen();
});

test('a confirmed restore replaces the data and leaves the screen', async () => {
  await pickBackup(backupBytes);
  await pressButton('Replace my data');
  expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
  await screen.findByLabelText(/^Fitness/);
  expect(await readTable(context, 'Activity')).toHaveLength(2);
});

test('a foreign file is refused with its reason', async () => {
  await pickBackup('Not a backup');
  expect(await screen.findByText(/^This file isn’t a Formline backup/)).toBeOnTheScreen();
});
