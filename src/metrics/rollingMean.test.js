import { computeRollingMean } from './rollingMean';

test('computeRollingMean centres its window and shortens it at both ends', () => {
  expect(computeRollingMean([0, 30, 60, 0], 1)).toEqual([15, 30, 30, 30]);
});

test('computeRollingMean keeps a gap and leaves it out of the neighbouring means', () => {
  expect(computeRollingMean([10, 20, null, 40], 1)).toEqual([15, 15, null, 40]);
});
