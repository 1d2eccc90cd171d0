const DECIMAL_STEPS = [1, 10, 100, 1000, 10_000].flatMap((power) => [power, 2 * power, 5 * power]);
// The mean for the axis text style at its largest font scale.
const CHARACTER_WIDTH = 7;
const MIN_LABEL_GAP = 6;

/**
 * Returns the multiples of one of `steps` that enclose `minimum` and `maximum`. The step is the
 * smallest that needs at most `maxIntervalCount` intervals.
 */
export function listRoundTicks(minimum, maximum, maxIntervalCount, steps = DECIMAL_STEPS) {
  const countIntervals = (size) => Math.ceil(maximum / size) - Math.floor(minimum / size);
  const step = steps.find((size) => countIntervals(size) <= maxIntervalCount) ?? steps.at(-1);
  const firstMultiple = Math.floor(minimum / step);
  const intervalCount = countIntervals(step);
  // A constant series lies between two ticks, unless it is 0, which stays on the baseline.
  if (intervalCount === 0) return minimum === 0 ? [0, step] : [minimum - step, minimum, minimum + step];
  return Array.from({ length: intervalCount + 1 }, (_, index) => (firstMultiple + index) * step);
}

export function estimateLabelWidth(label) {
  return label.length * CHARACTER_WIDTH;
}

/** Keeps every n-th of `labels`, each `{ left, width }`, with the smallest n at which none overlap. */
export function removeOverlappingLabels(labels) {
  for (let stride = 1; ; stride++) {
    const keptLabels = labels.filter((_, index) => index % stride === 0);
    const isSpaced = keptLabels
      .slice(1)
      .every(({ left }, index) => left >= keptLabels[index].left + keptLabels[index].width + MIN_LABEL_GAP);
    if (isSpaced) return keptLabels;
  }
}
