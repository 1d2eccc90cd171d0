/**
 * Returns the mean of the present `values` within `radius` elements on either side of each element.
 * A null stays null, so a gap is never filled.
 */
export function computeRollingMean(values, radius) {
  const means = [];
  let sum = 0;
  let sampleCount = 0;
  for (let index = -radius; index < values.length; index += 1) {
    const enteringValue = index + radius < values.length ? values[index + radius] : null;
    const leavingValue = index > radius ? values[index - radius - 1] : null;
    if (enteringValue !== null) {
      sum += enteringValue;
      sampleCount += 1;
    }
    if (leavingValue !== null) {
      sum -= leavingValue;
      sampleCount -= 1;
    }
    if (index >= 0) means.push(values[index] === null ? null : sum / sampleCount);
  }
  return means;
}
