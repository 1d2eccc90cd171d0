import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { addActivity, readTable } from '../../test/createTestContext';
import { pressButton } from '../../test/formActions';
import { openActivitiesTab } from '../../test/openActivitiesTab';

const addRide = (context) => addActivity(context, { avgPowerW: 250, distanceM: 32_100 });

function addHealthRun({ healthSource }) {
  const [startAt, endAt] = [10, 11].map((hour) => new Date(2027, 0, 11, hour).toISOString());
  healthSource.addWorkouts([{ key: 'workout', sport: 'run', startAt, endAt }]);
}

async function syncFromMenu() {
  await pressButton('Add activity');
  await pressButton(/^Sync from health store/);
}

test('a row shows the date, duration, distance and TSS', async () => {
  await openActivitiesTab(addRide);
  const name = 'Morning ride, Monday 11 January, 1:00:00, 32.1 km, 250 W, 100 TSS';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('a filter without a match leads back to all activities', async () => {
  await openActivitiesTab(addRide);
  await userEvent.press(await screen.findByRole('radio', { name: 'Swim' }));
  await screen.findByText('No swims yet');
  await pressButton('Show all activities');
  expect(await screen.findByText('Morning ride')).toBeOnTheScreen();
});

test('the accessibility action deletes a row after a confirmation', async () => {
  await openActivitiesTab(addRide);
  const row = await screen.findByRole('button', { name: /^Morning ride/ });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await pressButton('Delete');
  expect(await screen.findByText('No activities yet')).toBeOnTheScreen();
});

test('an unrated row is rated from the list', async () => {
  await openActivitiesTab((context) => addActivity(context));
  await pressButton('Rate your effort');
  await userEvent.press(await screen.findByRole('radio', { name: /^7 of 10/ }));
  expect(await screen.findByRole('button', { name: /49 TSS$/ })).toBeOnTheScreen();
});

test('pulling the list down syncs the health store', async () => {
  const context = await openActivitiesTab(({ healthSource }) => healthSource.setState('granted'));
  await screen.findByText('No activities yet');
  addHealthRun(context);
  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
  expect(await screen.findByText('Morning run')).toBeOnTheScreen();
});

test('a first sync asks for permission and reports the added workout', async () => {
  const context = await openActivitiesTab(addHealthRun);
  await syncFromMenu();
  expect(await screen.findByText('1 workout added')).toBeOnTheScreen();
  expect(await readTable(context, 'Activity')).toHaveLength(1);
});

test('a sync without permission offers the system settings', async () => {
  const context = await openActivitiesTab(({ healthSource }) => healthSource.setState('denied'));
  await syncFromMenu();
  await pressButton('Open settings');
  expect(context.systemSettings.openCount).toBe(1);
});
