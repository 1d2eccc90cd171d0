import { fireEvent, screen } from '@testing-library/react-native';
import { addActivity } from '../../test/createTestContext';
import { renderOnboardedApp } from '../../test/renderApp';
import { saveRace } from '../services/race/race';

async function openTrends(seedData) {
  const context = await renderOnboardedApp(seedData);
  fireEvent.press(screen.getByLabelText('Trends'));
  await screen.findByRole('radio', { name: '3 months', checked: true });
  return context;
}

const addRide = (context, overrides) => addActivity(context, { avgPowerW: 250, ...overrides });

test('Trends shows its empty state without activities', async () => {
  await openTrends();
  expect(await screen.findByText('No trends yet')).toBeOnTheScreen();
});

test('the readout starts on the end of today', async () => {
  await openTrends(addRide);
  expect(await screen.findByRole('adjustable', { name: /^Fitness and form/ })).toHaveAccessibilityValue({
    text: 'Tue 12 Jan · end of day, Fitness CTL: 2.3, Fatigue ATL: 12.2, Form TSB: −11.9',
  });
});

test('the day after today is planned when a race is set', async () => {
  await openTrends(async (context) => {
    await addRide(context);
    await saveRace(context, { name: 'Spring 10K', date: '2027-03-07' });
  });
  await screen.findByText('Edit race');
  const chart = screen.getByRole('adjustable', { name: /^Fitness and form/ });
  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(screen.getByText('Wed 13 Jan · planned')).toBeOnTheScreen();
});

test('a longer range reveals an older activity', async () => {
  await openTrends((context) => addRide(context, { startAt: new Date(2026, 5, 1, 10).toISOString() }));
  await screen.findByText('No activities in the last 3 months');
  fireEvent.press(screen.getByRole('radio', { name: '1 year' }));
  expect(await screen.findByText('Weekly TSS')).toBeOnTheScreen();
});
