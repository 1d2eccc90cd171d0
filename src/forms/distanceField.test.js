import { convertDistanceInput, createDistanceField } from './distanceField';

test.each(['1500', '1,500', '1.500', '1 500'])('a swim distance of "%s" is 1500 m', (text) => {
  expect(createDistanceField('metric', 'swim').parse(text)).toBe(1500);
});

test('a swim distance typed in km is rejected', () => {
  const { error } = createDistanceField('metric', 'swim').safeParse('1,5');
  expect(error.issues[0].message).toBe('Distance must be 10–100000 m');
});

test('a comma in a run distance is the decimal separator', () => {
  expect(createDistanceField('metric', 'run').parse('1,500')).toBe(1500);
});

test.each([
  ['run', '10', 16_093.44],
  ['swim', '1,000', 914.4],
])('an imperial %s distance of "%s" is %d m', (sport, text, expectedM) => {
  expect(createDistanceField('imperial', sport).parse(text)).toBeCloseTo(expectedM, 6);
});

test.each([
  ['1,5', 'run', 'swim', '1500'],
  ['1,250', 'swim', 'ride', '1.25'],
  ['5,0', 'run', 'ride', '5,0'],
  ['', 'run', 'swim', ''],
  ['abc', 'run', 'swim', 'abc'],
])('convertDistanceInput turns "%s" from %s to %s into "%s"', (text, fromSport, toSport, expectedText) => {
  expect(convertDistanceInput(text, { units: 'metric', fromSport, toSport })).toBe(expectedText);
});

test('convertDistanceInput converts an unedited text from the unrounded stored distance', () => {
  const conversion = { units: 'imperial', fromSport: 'run', toSport: 'swim', storedDistanceM: 10_000 };
  expect(convertDistanceInput('6.214', conversion)).toBe('10936');
});
