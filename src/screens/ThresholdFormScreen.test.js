import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildThreshold } from '../../test/builders';
import { addActivity, readTable } from '../../test/createTestContext';
import { fillInputs, pressButton } from '../../test/formActions';
import { renderSettings } from '../../test/renderSettings';
import { saveThreshold } from '../services/thresholds';

const renderHistory = (seedData) => renderSettings({ rowName: /^Thresholds/, seedData });

function addJanuaryThreshold(context) {
  return saveThreshold(context, buildThreshold({ effectiveFrom: '2027-01-01', ftpW: 265 }));
}

test('the only threshold has no date field and no delete button', async () => {
  await renderHistory();
  await pressButton(/^From the start/);
  await screen.findByRole('button', { name: 'Save' });
  expect(screen.queryByLabelText('Effective from')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Delete thresholds' })).toBeNull();
});

test('a new threshold is prefilled from the one in effect', async () => {
  await renderHistory(addJanuaryThreshold);
  await pressButton('Add thresholds');
  expect(await screen.findByLabelText('FTP (optional)')).toHaveDisplayValue('265');
});

test('adding FTP 200 from a date before a ride rescores it to 156.25', async () => {
  const context = await renderHistory((seedContext) => addActivity(seedContext, { avgPowerW: 250 }));
  await pressButton('Add thresholds');
  await fillInputs({ 'FTP (optional)': '200' });
  await act(async () => fireEvent(screen.getByLabelText('Effective from'), 'change', new Date(2027, 0, 5)));
  await pressButton('Save');
  await screen.findByRole('button', { name: /^From 5 Jan 2027, In effect, FTP 200 W/ });
  expect(await readTable(context, 'Activity')).toMatchObject([{ tss: 156.25 }]);
});

test('a confirmed deletion puts the previous threshold in effect', async () => {
  await renderHistory(addJanuaryThreshold);
  await pressButton(/^From 1 Jan 2027/);
  await pressButton('Delete thresholds');
  await pressButton('Delete');
  expect(await screen.findByRole('button', { name: /^From the start, In effect/ })).toBeOnTheScreen();
});

test('the earliest dated threshold says that it covers earlier dates', async () => {
  await renderHistory(addJanuaryThreshold);
  await pressButton(/^From the start/);
  await pressButton('Delete thresholds');
  await pressButton('Delete');
  expect(await screen.findByText('In effect · Also for earlier dates')).toBeOnTheScreen();
});

test('a failed save keeps the form and its inputs', async () => {
  const context = await renderHistory();
  await pressButton('Add thresholds');
  await fillInputs({ 'FTP (optional)': '280' });
  const connection = await context.database.runRead((openConnection) => openConnection);
  jest.spyOn(connection, 'runAsync').mockRejectedValueOnce(new Error('database or disk is full'));
  await pressButton('Save');
  await screen.findByText('Couldn’t save. Nothing was changed, so please try again.');
  expect(screen.getByLabelText('FTP (optional)')).toHaveDisplayValue('280');
});
