import * as fc from 'fast-check';
import { selectPeakIndexes } from './downsample';

test('selectPeakIndexes keeps every index of a short series', () => {
  expect(selectPeakIndexes([5, null, 7], 2)).toEqual([0, 1, 2]);
});

test('selectPeakIndexes keeps both ends and the extremes of each bucket, in order', () => {
  expect(selectPeakIndexes([5, 9, 5, 1, 5, 5, 0, 5, 8, 5], 2)).toEqual([0, 1, 3, 6, 8, 9]);
});

test('selectPeakIndexes keeps one null for a bucket without values', () => {
  expect(selectPeakIndexes([1, 2, 3, null, null, null, 4, 5, 6], 3)).toEqual([0, 2, 3, 6, 8]);
});

test('selectPeakIndexes never loses the maximum or the minimum', () => {
  const series = fc.array(fc.integer(), { minLength: 1, maxLength: 300, size: 'max' });
  fc.assert(
    fc.property(series, fc.integer({ min: 1, max: 20 }), (values, bucketCount) => {
      const keptValues = selectPeakIndexes(values, bucketCount).map((index) => values[index]);
      expect(keptValues).toContain(Math.max(...values));
      expect(keptValues).toContain(Math.min(...values));
    }),
    { seed: 1 },
  );
});
