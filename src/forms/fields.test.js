import { createNumberField, createWeightField } from './fields';

const ftpField = createNumberField({ label: 'FTP', min: 50, max: 600, unit: 'W', isOptional: true });

test.each(['72,5', ' 72.5 ', '72.5'])('the weight %p is 72.5 kg', (text) => {
  expect(createWeightField('metric').parse(text)).toBe(72.5);
});

test('a weight typed in pounds is converted to kg', () => {
  expect(createWeightField('imperial').parse('160')).toBeCloseTo(72.575);
});

test('a blank optional field is null', () => {
  expect(ftpField.parse(' ')).toBeNull();
});

test('a blank required field names itself', () => {
  expect(createWeightField('metric').safeParse('').error.issues[0].message).toBe('Weight is required');
});

test.each([
  ['700', 'FTP must be 50–600 W'],
  ['25o', 'FTP must be a number'],
  ['1e2', 'FTP must be a number'],
  ['250.5', 'FTP must be a whole number'],
])('the FTP %p fails with %p', (text, expectedMessage) => {
  expect(ftpField.safeParse(text).error.issues[0].message).toBe(expectedMessage);
});
