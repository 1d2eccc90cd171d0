import { listFieldErrors } from '../../test/listFieldErrors';
import { buildOnboardingAnswers, NUMBERS_DEFAULTS, numbersSchema } from './onboardingForm';

const VALID_INPUTS = {
  ...NUMBERS_DEFAULTS,
  ftpW: '250',
  weightKg: '70',
  thresholdHr: '170',
  maxHr: '190',
  restingHr: '50',
};

const listErrors = (inputs) => listFieldErrors(numbersSchema, { ...VALID_INPUTS, ...inputs });

test.each([
  ['ftpW', '49', 'FTP must be 50–600 W'],
  ['ftpW', '601', 'FTP must be 50–600 W'],
  ['thresholdHr', '', 'Threshold HR is required'],
  ['thresholdHr', '99', 'Threshold HR must be 100–220 bpm'],
  ['thresholdHr', '221', 'Threshold HR must be 100–220 bpm'],
  ['maxHr', '', 'Max HR is required'],
  ['maxHr', '170', 'Max HR must be greater than threshold HR'],
  ['maxHr', '251', 'Max HR must be 100–250 bpm'],
  ['restingHr', '29', 'Resting HR must be 30–100 bpm'],
  ['restingHr', '101', 'Resting HR must be 30–100 bpm'],
  ['weightKg', '29.9', 'Weight must be 30–200 kg'],
  ['weightKg', '200.1', 'Weight must be 30–200 kg'],
  ['startingWeeklyHours', '31', 'Weekly training must be 0–30 h'],
])('%s %p fails with %p', (name, text, expectedMessage) => {
  expect(listErrors({ [name]: text })).toEqual([[name, expectedMessage]]);
});

test.each([
  { ftpW: '50', thresholdHr: '100', maxHr: '101', restingHr: '30', weightKg: '30' },
  { ftpW: '600', thresholdHr: '220', maxHr: '221', restingHr: '100', weightKg: '200' },
])('the limits %j are valid', (inputs) => {
  expect(listErrors(inputs)).toEqual([]);
});

test('max HR is compared with threshold HR while another field is invalid', () => {
  expect(listErrors({ weightKg: '', maxHr: '160' })).toEqual([
    ['weightKg', 'Weight is required'],
    ['maxHr', 'Max HR must be greater than threshold HR'],
  ]);
});

test('a weight in imperial units is converted from pounds', () => {
  expect(numbersSchema.parse({ ...VALID_INPUTS, units: 'imperial', weightKg: '220' }).weightKg).toBeCloseTo(
    99.79,
  );
});

test('buildOnboardingAnswers splits the values into a profile and a threshold', () => {
  const numbers = numbersSchema.parse({ ...VALID_INPUTS, ftpW: '', startingWeeklyHours: '7,5' });
  expect(buildOnboardingAnswers({ sports: ['run'] }, numbers)).toEqual({
    profile: {
      sports: ['run'],
      units: 'metric',
      weightKg: 70,
      maxHr: 190,
      restingHr: 50,
      startingWeeklyHours: 7.5,
    },
    threshold: { ftpW: null, thresholdHr: 170 },
  });
});
