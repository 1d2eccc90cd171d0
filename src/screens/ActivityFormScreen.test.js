import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { addActivity, readAllTables, readTable } from '../../test/createTestContext';
import { fillInputs, pressButton } from '../../test/formActions';
import { openActivitiesTab } from '../../test/openActivitiesTab';

async function openManualForm(seedData) {
  const context = await openActivitiesTab(seedData);
  await pressButton('Add activity');
  await pressButton(/^Add manually/);
  await screen.findByLabelText('Notes');
  return context;
}

function pickStart(start) {
  fireEvent(screen.getByLabelText('Start'), 'change', start);
}

test('the preview follows the typed values', async () => {
  await openManualForm();
  await fillInputs({ 'Duration, hours': '1', 'Average power': '250' });
  expect(screen.getByLabelText('100.0 TSS. From power · IF 1.00')).toBeOnTheScreen();
});

test('the start follows the duration until it is picked', async () => {
  await openManualForm();
  await fillInputs({ 'Duration, minutes': '30' });
  expect(screen.getByText('Tue 12 Jan 2027, 06:42')).toBeOnTheScreen();
  pickStart(new Date(2027, 0, 11, 18));
  await fillInputs({ 'Duration, minutes': '45' });
  expect(screen.getByText('Mon 11 Jan 2027, 18:00')).toBeOnTheScreen();
});

test('a heart rate clears the error of a missing effort', async () => {
  await openManualForm();
  await fillInputs({ 'Duration, hours': '1' });
  await pressButton('Save');
  await screen.findByText(/nothing else here can score/);
  await fillInputs({ 'Average HR': '150' });
  await waitFor(() => expect(screen.queryByText(/nothing else here can score/)).toBeNull());
});

test('a change of sport converts the distance', async () => {
  await openManualForm();
  await fillInputs({ Distance: '1.5' });
  await userEvent.press(screen.getByRole('radio', { name: 'Swim' }));
  expect(screen.getByLabelText('Distance')).toHaveDisplayValue('1500');
});

test('a double tap saves once', async () => {
  const context = await openManualForm();
  await fillInputs({ 'Duration, hours': '1', 'Average power': '250' });
  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await screen.findByRole('button', { name: /^Morning ride/ });
  expect(screen.queryByText('Already in your activities?')).toBeNull();
  expect(await readTable(context, 'Activity')).toHaveLength(1);
});

test('a match of a stored activity is saved after a confirmation', async () => {
  await openManualForm((context) => addActivity(context, { avgPowerW: 250 }));
  await fillInputs({ 'Duration, hours': '1', 'Average power': '250' });
  pickStart(new Date(2027, 0, 11, 10, 5));
  await pressButton('Save');
  await pressButton('Save anyway');
  expect(await screen.findByText('2 h 00 min · 200 TSS')).toBeOnTheScreen();
});

test('a failed save keeps the typed values', async () => {
  const context = await openManualForm();
  await context.database.runTransaction((transaction) => transaction.execAsync('DROP TABLE ZoneTime'));
  await fillInputs({ 'Duration, hours': '1', 'Average power': '250' });
  await pressButton('Save');
  await screen.findByText(/^Couldn’t save/);
  expect(screen.getByLabelText('Average power')).toHaveDisplayValue('250');
});

test('Cancel asks before it discards an edit', async () => {
  await openManualForm();
  await fillInputs({ Notes: 'Windy' });
  await pressButton('Cancel');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('Cancel closes an untouched form without asking', async () => {
  await openManualForm();
  await pressButton('Cancel');
  expect(await screen.findByRole('heading', { name: 'Activities' })).toBeOnTheScreen();
});

test('opening and saving in imperial units changes no stored value', async () => {
  const context = await openActivitiesTab(
    (seedContext) => addActivity(seedContext, { distanceM: 32_123.4, avgPowerW: 201.7 }),
    {
      profile: { units: 'imperial' },
    },
  );
  for (const name of [/^Morning ride/, 'More actions', 'Edit']) await pressButton(name);
  const expectedTables = await readAllTables(context);
  await pressButton('Save');
  await screen.findByRole('button', { name: 'More actions' });
  expect(await readAllTables(context)).toEqual(expectedTables);
});
