// Every form behaves the same way when its save fails or is tapped twice.
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { addActivity } from '../../test/createTestContext';
import { fillInputs, pressButton } from '../../test/formActions';
import { renderOnboardedApp } from '../../test/renderApp';

const SAVE_ERROR = 'Couldn’t save. Nothing was changed, so please try again.';
const FORMS = [
  {
    name: 'activity',
    tab: 'Activities',
    buttonNames: ['Add activity', /^Add manually/],
    inputs: { 'Duration, minutes': '45', 'Average power': '250' },
  },
  {
    name: 'threshold',
    tab: 'Settings',
    buttonNames: [/^Thresholds/, 'Add thresholds'],
    inputs: { 'FTP (optional)': '280' },
  },
  { name: 'profile', tab: 'Settings', buttonNames: [/^Profile/], inputs: { Weight: '72,5' } },
  { name: 'check-in', tab: 'Today', buttonNames: [/Morning check-in/], inputs: { HRV: '61' } },
  {
    name: 'race',
    tab: 'Trends',
    buttonNames: [/^Plan for a race/],
    inputs: { 'Race name': 'Spring classic' },
  },
];

/** Opens and fills in `form`. Resolves the app's database connection. */
async function fillForm({ tab, buttonNames, inputs }) {
  const context = await renderOnboardedApp((seedContext) => addActivity(seedContext, { rpe: 5 }));
  await userEvent.press(screen.getAllByLabelText(tab).at(-1));
  for (const name of buttonNames) await pressButton(name);
  await fillInputs(inputs);
  return context.database.runRead((openConnection) => openConnection);
}

function waitUntilClosed() {
  return waitFor(() => expect(screen.queryByRole('button', { name: 'Save' })).toBeNull());
}

describe.each(FORMS)('the $name form', (form) => {
  test('shows an error and keeps its inputs when the commit fails', async () => {
    const connection = await fillForm(form);
    const { execAsync } = connection;
    jest.spyOn(connection, 'execAsync').mockImplementation(async (sql) => {
      if (sql === 'COMMIT') throw new Error('database or disk is full');
      return execAsync(sql);
    });
    await pressButton('Save');
    expect(await screen.findByText(SAVE_ERROR)).toBeOnTheScreen();
    for (const [label, text] of Object.entries(form.inputs)) {
      expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    }
  });

  test('commits once on a double tap', async () => {
    const connection = await fillForm(form);
    const execSpy = jest.spyOn(connection, 'execAsync');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await waitUntilClosed();
    expect(execSpy.mock.calls).toEqual([['BEGIN IMMEDIATE'], ['COMMIT']]);
  });
});
