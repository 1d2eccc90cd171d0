import { formatStepName, formatWorkoutTitle, measureTarget } from './formatWorkout';

const REPEAT = { kind: 'work', zone: 4, durationMin: 8 };
const STEPS = [REPEAT, { kind: 'recovery', zone: 1, durationMin: 3 }, REPEAT];

test('a title counts the repeats', () => {
  expect(formatWorkoutTitle({ zone: 4, steps: STEPS })).toBe('Z4 intervals · 2 × 8 min');
});

test('a title states the length of a single tempo block', () => {
  expect(formatWorkoutTitle({ zone: 3, steps: [{ ...REPEAT, zone: 3 }] })).toBe('Z3 tempo · 1 × 8 min');
});

test('a repeat is named by its zone and index', () => {
  expect(formatStepName(STEPS, 2)).toBe('Threshold 2 of 2');
});

test.each([
  ['metric', { value: '4:10–5:00', unit: '/km' }],
  ['imperial', { value: '6:42–8:03', unit: '/mi' }],
])('a speed target in %s units reads as pace, fastest first', (units, expectedMeasure) => {
  expect(measureTarget({ kind: 'speed', low: 1000 / 300, high: 4 }, units, 'run')).toEqual(expectedMeasure);
});
