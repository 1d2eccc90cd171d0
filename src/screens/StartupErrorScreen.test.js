import { screen } from '@testing-library/react-native';
import { readFileSync, writeFileSync } from 'node:fs';
import {
  addTwoRides,
  createBackupBytes,
  createFileAdapters,
  queuePickedBackup,
} from '../../test/backup/backupFixtures';
import { fillInputs, pressButton } from '../../test/formActions';
import { renderApp, renderOnboardedApp } from '../../test/renderApp';

let backupBytes;
beforeAll(async () => {
  backupBytes = await createBackupBytes();
});

describe('with an unreadable database', () => {
  const UNREADABLE_TEXT = 'unreadable'.repeat(1000);
  let adapters;
  beforeEach(async () => {
    adapters = createFileAdapters();
    writeFileSync(adapters.databasePath, UNREADABLE_TEXT);
    await renderApp(adapters);
  });
  afterEach(() => {
    screen.unmount();
    return adapters.fileAccess.deleteAllFiles();
  });

  test('a restore opens the app', async () => {
    queuePickedBackup(adapters, backupBytes);
    await pressButton('Restore from a backup');
    await pressButton('Replace my data');
    expect(await screen.findByLabelText(/^Fitness/)).toBeOnTheScreen();
  });

  test('starting again without the typed word keeps the file', async () => {
    await pressButton('Start again with no data');
    await pressButton('Delete everything');
    await screen.findByText('Type DELETE to delete your data');
    expect(readFileSync(adapters.databasePath, 'utf8')).toBe(UNREADABLE_TEXT);
  });

  test('starting again with the typed word leads to onboarding', async () => {
    await pressButton('Start again with no data');
    await fillInputs({ 'Type DELETE to confirm': 'DELETE' });
    await pressButton('Delete everything');
    expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });
});

test('a full disk on a later day opens the app with an error message', async () => {
  await renderOnboardedApp(async (context) => {
    const { clock, database } = context;
    await addTwoRides(context);
    clock.setNow(new Date(2027, 0, 15, 8));
    await database.runRead((connection) => {
      jest.spyOn(connection, 'runAsync').mockRejectedValue(new Error('disk is full'));
    });
  });
  expect(await screen.findByText('Couldn’t update today’s figures.')).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^Fitness/)).toBeOnTheScreen();
});
