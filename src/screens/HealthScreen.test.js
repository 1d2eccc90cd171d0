import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton } from '../../test/formActions';
import { renderSettings } from '../../test/renderSettings';

function renderHealth(configureSource) {
  return renderSettings({
    rowName: /^Health data/,
    seedData: ({ healthSource }) => configureSource?.(healthSource),
  });
}

function renderWithPermission(permission) {
  return renderHealth((source) => jest.spyOn(source, 'getPermissionStatus').mockResolvedValue(permission));
}

test('Connect requests permission and syncs', async () => {
  await renderHealth((source) => source.setSamples([]));
  await pressButton('Connect');
  expect(await screen.findByText('Last synced today at 07:12')).toBeOnTheScreen();
});

test('a HealthKit permission reads as requested, not as connected', async () => {
  await renderWithPermission('requested');
  expect(await screen.findByText('Access requested')).toBeOnTheScreen();
});

test('a denied permission links to the system settings', async () => {
  const { systemSettings } = await renderHealth((source) => source.setState('denied'));
  await screen.findByText('Access denied');
  await pressButton('Open system settings');
  await waitFor(() => expect(systemSettings.openCount).toBe(1));
});

test('a failed sync shows its error', async () => {
  await renderHealth((source) => source.setState('failing'));
  expect(
    await screen.findByText('Couldn’t sync with Apple Health. Your saved data is unchanged.'),
  ).toBeOnTheScreen();
});

test('a sync that finds no HRV or sleep says so', async () => {
  await renderHealth((source) => source.setState('empty'));
  expect(await screen.findByText('No recent HRV or sleep')).toBeOnTheScreen();
});

test('a missing health store offers Health Connect on Android only', async () => {
  await renderWithPermission('unavailable');
  await screen.findByText('Not available');
  const expectedCount = Platform.select({ android: 1, ios: 0 });
  expect(screen.queryAllByRole('button', { name: 'Get Health Connect' })).toHaveLength(expectedCount);
});
