import {
  formatDuration,
  formatHoursAndMinutes,
  formatNumber,
  measureDistance,
  measurePaceOrSpeed,
} from './formatNumbers';

test.each([
  [156.25, 1, '156.3'],
  [-11.905, 1, '−11.9'],
  [-0.04, 1, '0.0'],
  [2200, 0, '2,200'],
  [null, 0, '–'],
])('formatNumber(%p, %i) is %s', (value, fractionDigits, expected) => {
  expect(formatNumber(value, fractionDigits)).toBe(expected);
});

test.each([
  [59.6, '1:00'],
  [2900, '48:20'],
  [5050, '1:24:10'],
])('formatDuration(%d) is %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

test('formatHoursAndMinutes carries a rounded minute into the hour', () => {
  expect(formatHoursAndMinutes(7190)).toBe('2 h 00 min');
});

test.each([
  ['metric', 'run', { value: '10.0', unit: 'km' }],
  ['imperial', 'run', { value: '6.2', unit: 'mi' }],
  ['imperial', 'swim', { value: '10,936', unit: 'yd' }],
])('10,000 m in %s units for a %s', (units, sport, expected) => {
  expect(measureDistance(10000, units, sport)).toEqual(expected);
});

test.each([
  ['metric', 'ride', { value: '14.4', unit: 'km/h' }],
  ['metric', 'run', { value: '4:10', unit: '/km' }],
  ['imperial', 'run', { value: '6:42', unit: '/mi' }],
  ['metric', 'swim', { value: '0:25', unit: '/100 m' }],
])('4 m/s in %s units for a %s', (units, sport, expected) => {
  expect(measurePaceOrSpeed(4, units, sport)).toEqual(expected);
});
