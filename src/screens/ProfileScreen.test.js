import { screen, userEvent } from '@testing-library/react-native';
import { readTable } from '../../test/createTestContext';
import { fillInputs, pressButton } from '../../test/formActions';
import { renderSettings } from '../../test/renderSettings';

const renderProfile = (profile) => renderSettings({ rowName: /^Profile/, profile });

test('Settings shows the saved sports and weight', async () => {
  await renderProfile();
  await fillInputs({ Weight: '72,5' });
  await userEvent.press(screen.getByRole('checkbox', { name: 'Swim' }));
  await pressButton('Save');
  expect(await screen.findByText('Ride, Swim · 72.5 kg')).toBeOnTheScreen();
});

test('saving an unedited imperial form keeps the stored weight', async () => {
  const context = await renderProfile({ units: 'imperial', weightKg: 70 });
  await pressButton('Save');
  await screen.findByText('Profile saved');
  expect(await readTable(context, 'Profile')).toMatchObject([{ weightKg: 70 }]);
});

test('a max HR at the threshold HR blocks the save', async () => {
  await renderProfile();
  await fillInputs({ 'Max HR': '170' });
  await pressButton('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Max HR must be greater than threshold HR (170 bpm)',
  );
});

test('Cancel asks before an edit is discarded', async () => {
  await renderProfile();
  await fillInputs({ 'Resting HR': '45' });
  await pressButton('Cancel');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
