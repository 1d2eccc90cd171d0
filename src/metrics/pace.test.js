import { computePlottedPaces } from './pace';

test('computePlottedPaces converts speed to seconds per distanceM', () => {
  expect(computePlottedPaces([4, 5], 'run', 1000)).toEqual([250, 200]);
});

test('computePlottedPaces returns null for stops and missing samples', () => {
  expect(computePlottedPaces([4, 0, 0.49, null], 'run', 1000)).toEqual([250, null, null, null]);
});

test('computePlottedPaces keeps a swim speed that would be a stop in a run', () => {
  expect(computePlottedPaces([0.4], 'swim', 100)).toEqual([250]);
});

test('computePlottedPaces limits a brief shuffle to 15% slower than the slow quantile', () => {
  const paces = computePlottedPaces([0.6, ...Array(99).fill(4)], 'run', 1000);
  expect(paces[0]).toBeCloseTo(287.5);
});

test('computePlottedPaces keeps a walk that lasts over 5% of the run', () => {
  const paces = computePlottedPaces([...Array(10).fill(1.25), ...Array(90).fill(4)], 'run', 1000);
  expect(paces[0]).toBe(800);
});

test('computePlottedPaces returns only nulls when no sample is moving', () => {
  expect(computePlottedPaces([0, 0.1], 'run', 1000)).toEqual([null, null]);
});
