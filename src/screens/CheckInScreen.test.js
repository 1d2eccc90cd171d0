import { fireEvent, screen } from '@testing-library/react-native';
import { readTable } from '../../test/createTestContext';
import { pressButton } from '../../test/formActions';
import { renderOnboardedApp } from '../../test/renderApp';
import { saveCheckIn } from '../services/today/checkIn';

const YESTERDAY = new Date(2027, 0, 11);

async function openCheckIn(seedData, options) {
  const context = await renderOnboardedApp(seedData, options);
  await pressButton(/Morning check-in/);
  await screen.findByLabelText('HRV');
  return context;
}

async function saveForm() {
  await pressButton('Save');
  await screen.findByText('Check-in saved');
}

test('an invalid value shows its error', async () => {
  await openCheckIn();
  fireEvent.changeText(screen.getByLabelText('HRV'), '900');
  await pressButton('Save');
  expect(await screen.findByText('HRV must be 5–300 ms')).toBeOnTheScreen();
});

test('saving in imperial units leaves an unedited weight unchanged', async () => {
  const context = await openCheckIn(
    (seedContext) => saveCheckIn(seedContext, { date: '2027-01-12', changes: { weightKg: 72 } }),
    { profile: { units: 'imperial' } },
  );
  fireEvent.changeText(screen.getByLabelText('Resting HR'), '48');
  await saveForm();
  expect(await readTable(context, 'CheckIn')).toMatchObject([{ weightKg: 72, restingHr: 48 }]);
});

test('a past day shows its typed values and saves to that day', async () => {
  const context = await openCheckIn((seedContext) =>
    saveCheckIn(seedContext, { date: '2027-01-11', changes: { hrvMs: 55 } }),
  );
  fireEvent(screen.getByLabelText('Morning of'), 'change', YESTERDAY);
  fireEvent.changeText(await screen.findByDisplayValue('55'), '58');
  await saveForm();
  expect(await readTable(context, 'CheckIn')).toMatchObject([{ date: '2027-01-11', hrvMs: 58 }]);
});

test('changing the day asks before it discards typed text', async () => {
  await openCheckIn();
  fireEvent.changeText(screen.getByLabelText('HRV'), '60');
  fireEvent(screen.getByLabelText('Morning of'), 'change', YESTERDAY);
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
