/**
 * Returns the ascending indexes of the `values` to draw in `bucketCount` buckets: the minimum and the
 * maximum of each bucket, so that no peak is lost. A bucket that has only nulls keeps one, as a gap.
 */
export function selectPeakIndexes(values, bucketCount) {
  if (values.length <= 2 * bucketCount) return values.map((_, index) => index);
  const indexes = new Set([0]);
  for (let bucketIndex = 0; bucketIndex < bucketCount; bucketIndex++) {
    const startIndex = Math.floor((bucketIndex * values.length) / bucketCount);
    const endIndex = Math.floor(((bucketIndex + 1) * values.length) / bucketCount);
    for (const index of findExtremeIndexes(values, startIndex, endIndex)) indexes.add(index);
  }
  return [...indexes.add(values.length - 1)];
}

function findExtremeIndexes(values, startIndex, endIndex) {
  let minIndex = startIndex;
  let maxIndex = startIndex;
  let minValue = Infinity;
  let maxValue = -Infinity;
  for (let index = startIndex; index < endIndex; index++) {
    const value = values[index];
    if (value === null) continue;
    if (value < minValue) {
      minValue = value;
      minIndex = index;
    }
    if (value > maxValue) {
      maxValue = value;
      maxIndex = index;
    }
  }
  return [Math.min(minIndex, maxIndex), Math.max(minIndex, maxIndex)];
}
