import { screen } from '@testing-library/react-native';
import { addTwoRides } from '../../test/backup/backupFixtures';
import { readTable } from '../../test/createTestContext';
import { fillInputs, pressButton } from '../../test/formActions';
import { renderSettings } from '../../test/renderSettings';

let context;
beforeEach(async () => {
  context = await renderSettings({ rowName: 'Delete all data', seedData: addTwoRides });
  await screen.findByLabelText('Activities: 2');
});
afterEach(() => context.fileAccess.deleteAllFiles());

async function confirmDeletion(text) {
  await fillInputs({ 'Type DELETE to confirm': text });
  await pressButton('Delete everything');
}

test('the screen explains that health permission remains', () => {
  expect(screen.getByText('Health permission remains')).toBeOnTheScreen();
});

test('a wrong word deletes nothing', async () => {
  await confirmDeletion('delet');
  expect(await screen.findByText('Type DELETE to delete your data')).toBeOnTheScreen();
  expect(await readTable(context, 'Activity')).toHaveLength(2);
});

test('the word in lower case with spaces deletes the data and returns to onboarding', async () => {
  await confirmDeletion(' delete ');
  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  expect(await readTable(context, 'Activity')).toEqual([]);
});

test('a backup can be saved first', async () => {
  context.fileAccess.queuePickedDirectory();
  await pressButton('Save a backup first');
  expect(await screen.findByText('Last backup today')).toBeOnTheScreen();
});
