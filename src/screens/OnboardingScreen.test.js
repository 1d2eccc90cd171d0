import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { createTestAdapters } from '../../test/createTestContext';
import { fillInputs, pressButton } from '../../test/formActions';
import { VALID_NUMBERS } from '../../test/onboardingInputs';
import { renderApp } from '../../test/renderApp';

let adapters, connection;

beforeEach(async () => {
  adapters = createTestAdapters();
  const openConnection = jest.spyOn(adapters.databaseFile, 'openConnection');
  await renderApp(adapters);
  connection = await openConnection.mock.results[0].value;
});

async function openNumbersStep(numbers) {
  await userEvent.press(screen.getByRole('checkbox', { name: 'Run' }));
  await pressButton('Get started');
  await fillInputs(numbers);
}

async function openHealthStep() {
  await openNumbersStep(VALID_NUMBERS);
  await pressButton('Continue');
}

const findTodayHeading = () => screen.findByRole('heading', { name: 'Today' });

test('the first step requires a sport', async () => {
  await pressButton('Get started');
  expect(await screen.findByRole('alert')).toHaveTextContent('Choose at least one sport');
});

test('the privacy policy opens before onboarding', async () => {
  await pressButton(/Nothing leaves this phone/);
  expect(await screen.findByRole('heading', { name: 'What Formline reads' })).toBeOnTheScreen();
});

test('the zone preview follows the typed threshold HR', async () => {
  await openNumbersStep({ 'Threshold HR': '168' });
  expect(screen.getByText('137–151 bpm')).toBeOnTheScreen();
});

test('an invalid value shows no error before Continue', async () => {
  await openNumbersStep({ 'FTP (optional)': '700', 'Threshold HR': '17' });
  expect(screen.queryByRole('alert')).toBeNull();
});

test('lowering the threshold HR clears the error on max HR', async () => {
  await openNumbersStep({ ...VALID_NUMBERS, 'Max HR': '165' });
  await pressButton('Continue');
  await screen.findByText('Max HR must be greater than threshold HR');
  await fillInputs({ 'Threshold HR': '150' });
  expect(screen.queryByRole('alert')).toBeNull();
});

test('choosing imperial units revalidates the weight in pounds', async () => {
  await openNumbersStep({ ...VALID_NUMBERS, Weight: '210' });
  await pressButton('Continue');
  await screen.findByText('Weight must be 30–200 kg');
  await userEvent.press(screen.getByRole('radio', { name: 'lb, mi' }));
  expect(screen.queryByRole('alert')).toBeNull();
});

test('the help estimates threshold HR from the typed max HR', async () => {
  await openNumbersStep({ 'Max HR': '188' });
  await pressButton('Don’t know your threshold HR?');
  await pressButton('Use 169 bpm');
  expect(screen.getByLabelText('Threshold HR')).toHaveDisplayValue('169');
});

test('the help estimates both heart rates from age when max HR is blank', async () => {
  await openNumbersStep({});
  await pressButton('Don’t know your threshold HR?');
  fireEvent.changeText(screen.getByLabelText('Age'), '40');
  await pressButton('Estimate from my age');
  expect(screen.getByLabelText('Max HR')).toHaveDisplayValue('180');
  expect(screen.getByLabelText('Threshold HR')).toHaveDisplayValue('162');
});

test('8 weekly hours preview a starting CTL of 56', async () => {
  await openNumbersStep({});
  await pressButton('Already training? Set a starting fitness');
  await fillInputs({ 'Weekly training': '8' });
  expect(screen.getByLabelText('Fitness CTL: 56.0')).toBeOnTheScreen();
});

test('going back keeps the inputs of both steps', async () => {
  await openHealthStep();
  await pressButton('Back');
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('70');
  await pressButton('Back');
  expect(screen.getByRole('checkbox', { name: 'Run' })).toBeChecked();
});

if (Platform.OS === 'android') {
  test('the hardware back button returns to the previous step with its inputs', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openHealthStep();
    const [, handleBackPress] = addListener.mock.lastCall;
    await act(async () => handleBackPress());
    expect(screen.getByLabelText('Max HR')).toHaveDisplayValue('190');
  });
}

test('skipping the health step stores the answers', async () => {
  await openHealthStep();
  await pressButton('Skip for now');
  await findTodayHeading();
  expect(
    await connection.getAllAsync('SELECT sports, weightKg, maxHr, ftpW, thresholdHr FROM Profile, Threshold'),
  ).toEqual([{ sports: '["run"]', weightKg: 70, maxHr: 190, ftpW: 250, thresholdHr: 170 }]);
});

test('a denied health request leads to Today', async () => {
  adapters.healthSource.setState('denied');
  await openHealthStep();
  await pressButton('Connect health data');
  expect(await findTodayHeading()).toBeOnTheScreen();
});

test('a health request that rejects leads to Today', async () => {
  jest.spyOn(adapters.healthSource, 'requestPermission').mockRejectedValue(new Error('Service unavailable'));
  await openHealthStep();
  await pressButton('Connect health data');
  expect(await findTodayHeading()).toBeOnTheScreen();
});

test('a failed save shows an error and keeps the inputs', async () => {
  await openHealthStep();
  jest.spyOn(connection, 'runAsync').mockRejectedValueOnce(new Error('database or disk is full'));
  await pressButton('Skip for now');
  await screen.findByText('Couldn’t save. Nothing was changed, so please try again.');
  await pressButton('Back');
  expect(screen.getByLabelText('FTP (optional)')).toHaveDisplayValue('250');
});
