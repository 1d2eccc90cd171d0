import { createCheckInSchema, formatCheckInInputs } from './checkInForm';

const NO_VALUES = { hrvMs: null, sleepMin: null, restingHr: null, weightKg: null };

function parseInputs(inputs, units = 'metric') {
  return createCheckInSchema(units).safeParse({ ...formatCheckInInputs(NO_VALUES, units), ...inputs });
}

test('blank inputs are null', () => {
  expect(parseInputs({}).data).toEqual(NO_VALUES);
});

test.each([
  [{ hours: '7', minutes: '24' }, 444],
  [{ hours: '0', minutes: '' }, 0],
])('sleep of %j is %i minutes', (sleepMin, expectedMin) => {
  expect(parseInputs({ sleepMin }).data.sleepMin).toBe(expectedMin);
});

test('an imperial weight is stored in kg', () => {
  expect(parseInputs({ weightKg: '160' }, 'imperial').data.weightKg).toBeCloseTo(72.57, 2);
});

test.each([
  [{ hrvMs: '0' }, 'HRV must be 5–300 ms'],
  [{ sleepMin: { hours: '25', minutes: '' } }, 'Sleep must be 0–24 h'],
  [{ restingHr: '101' }, 'Resting HR must be 30–100 bpm'],
])('%j is refused with "%s"', (inputs, expectedMessage) => {
  expect(parseInputs(inputs).error.issues).toMatchObject([{ message: expectedMessage }]);
});
