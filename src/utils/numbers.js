export function clampValue(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}

export function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns the arithmetic mean, or null for an empty array. */
export function computeMean(values) {
  return values.length === 0 ? null : sumValues(values) / values.length;
}
