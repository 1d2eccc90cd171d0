import { pathToFileURL } from 'node:url';
import { act, screen, userEvent } from '@testing-library/react-native';
import { buildRideFile } from '../../test/archive/importFixtures';
import { interruptImport } from '../../test/archive/interruptImport';
import { createBackupBytes, queuePickedBackup } from '../../test/backup/backupFixtures';
import { createTestAdapters } from '../../test/createTestContext';
import { fillInputs, pressButton } from '../../test/formActions';
import { renderApp, renderOnboardedApp } from '../../test/renderApp';

const WAIT = { timeout: 20_000 };
let adapters;

afterEach(() => adapters.fileAccess.deleteAllFiles());

function openRideFile({ fileAccess, incomingUrls }) {
  const { uri } = fileAccess.writeOriginalFile('Morning ride.fit', buildRideFile(5));
  incomingUrls.openUrl(pathToFileURL(uri).href);
}

function findHeading(name) {
  return screen.findByRole('heading', { name }, WAIT);
}

test('a file that launches the app is imported', async () => {
  adapters = await renderOnboardedApp(openRideFile);
  expect(await findHeading('Morning ride')).toBeOnTheScreen();
});

test('a content URL that arrives while the app runs is imported', async () => {
  adapters = await renderOnboardedApp();
  const file = adapters.fileAccess.writeOriginalFile('ride.fit', buildRideFile(5));
  const describeFile = jest.spyOn(adapters.fileAccess, 'describeFile').mockResolvedValue(file);
  await act(async () => adapters.incomingUrls.openUrl('content://downloads/42'));
  expect(await findHeading('Morning ride')).toBeOnTheScreen();
  expect(describeFile).toHaveBeenCalledWith('content://downloads/42');
});

test('a file that arrives before onboarding is imported after it', async () => {
  adapters = createTestAdapters();
  openRideFile(adapters);
  await renderApp(adapters);
  await userEvent.press(screen.getByRole('checkbox', { name: 'Ride' }));
  await pressButton('Get started');
  await fillInputs({ Weight: '70', 'Threshold HR': '170', 'Max HR': '190', 'Resting HR': '50' });
  await pressButton('Continue');
  await pressButton(/Skip/);
  expect(await findHeading('Morning ride')).toBeOnTheScreen();
});

test('a file that arrives before onboarding is imported after a restore', async () => {
  adapters = createTestAdapters();
  openRideFile(adapters);
  queuePickedBackup(adapters, await createBackupBytes());
  await renderApp(adapters);
  await pressButton('Restore from a backup');
  await userEvent.press(await screen.findByRole('button', { name: 'Restore' }, WAIT));
  expect(await findHeading('Morning ride')).toBeOnTheScreen();
});

test('a file that cannot be described shows an error', async () => {
  adapters = await renderOnboardedApp();
  await act(async () => adapters.incomingUrls.openUrl('file:///missing/ride.fit'));
  expect(await screen.findByText(/^Couldn’t open that file/)).toBeOnTheScreen();
});

test('formline://privacy opens the policy before onboarding', async () => {
  adapters = createTestAdapters();
  adapters.incomingUrls.openUrl('formline://privacy');
  await renderApp(adapters);
  expect(await findHeading('Privacy')).toBeOnTheScreen();
});

test('an import that was killed is reported at launch', async () => {
  adapters = await renderOnboardedApp((context) =>
    interruptImport(context, { 'ride.fit': buildRideFile(5) }, 1),
  );
  expect(await screen.findByText(/^Formline closed while reading ride\.fit/)).toBeOnTheScreen();
});
