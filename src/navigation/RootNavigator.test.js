import { screen, userEvent } from '@testing-library/react-native';
import { createTestAdapters } from '../../test/createTestContext';
import { renderApp, renderOnboardedApp } from '../../test/renderApp';

test.each(['Activities', 'Trends', 'Settings'])('the %s tab opens its screen', async (name) => {
  await renderOnboardedApp();
  await userEvent.press(screen.getAllByLabelText(name).at(-1));
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

test('a database that failed to open can be retried', async () => {
  const adapters = createTestAdapters();
  jest.spyOn(adapters.databaseFile, 'openConnection').mockRejectedValueOnce(new Error('disk I/O error'));
  await renderApp(adapters);
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.queryByText('Couldn’t open your data')).toBeNull();
});
