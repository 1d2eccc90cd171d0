// Five training zones, by power (% of FTP) or by heart rate (% of threshold HR).
import { sumValues } from '../utils/numbers';

// Lower bounds of zones 2 to 5, compared with the unrounded percentage.
const LOWER_BOUNDS = {
  power: [{ percent: 56 }, { percent: 76 }, { percent: 91 }, { percent: 105, isExclusive: true }],
  hr: [{ percent: 81 }, { percent: 90 }, { percent: 94 }, { percent: 100 }],
};
const MIN_COMPLETE_COVERAGE = 0.95;

/** Returns five `{ zone, low, high }` ranges in whole W or bpm, inclusive. Zone 5 has `high` null. */
export function listZoneRanges(kind, thresholdValue) {
  const upperZoneLows = LOWER_BOUNDS[kind].map(({ percent, isExclusive }) => {
    const bound = (percent * thresholdValue) / 100;
    return isExclusive ? Math.floor(bound) + 1 : Math.ceil(bound);
  });
  return [0, ...upperZoneLows].map((low, zoneIndex) => ({
    zone: zoneIndex + 1,
    low,
    high: zoneIndex < upperZoneLows.length ? upperZoneLows[zoneIndex] - 1 : null,
  }));
}

/** Returns the zone, 1 to 5, of `value` in whole W or bpm. */
export function findZone(kind, value, thresholdValue) {
  return listZoneRanges(kind, thresholdValue).findLast(({ low }) => value >= low).zone;
}

/** Scales `values` to integers that sum to `total`, by the largest remainder method. */
export function scaleToTotal(values, total) {
  const currentTotal = sumValues(values);
  const exactValues = values.map((value) => (value * total) / currentTotal);
  const scaledValues = exactValues.map(Math.floor);
  const indexesByRemainder = values
    .map((_, index) => index)
    .sort((first, second) => (exactValues[second] % 1) - (exactValues[first] % 1));
  for (const index of indexesByRemainder.slice(0, total - sumValues(scaledValues))) scaledValues[index] += 1;
  return scaledValues;
}

/**
 * Returns the seconds in zones 1 to 5, or null without `histogram` or `thresholdValue`. They sum to
 * `movingSec` when the histogram covers 95% of it; below that, the difference is time with no data.
 */
export function computeZoneSeconds({ kind, histogram, thresholdValue, movingSec }) {
  if (!histogram || !thresholdValue) return null;
  const zoneSec = listZoneRanges(kind, thresholdValue).map(({ low, high }) =>
    sumValues(histogram.slice(low, high === null ? histogram.length : high + 1)),
  );
  return sumValues(zoneSec) >= movingSec * MIN_COMPLETE_COVERAGE ? scaleToTotal(zoneSec, movingSec) : zoneSec;
}

/** Returns the zone seconds that best describe an activity: those of its TSS source, else whichever exist. */
export function selectZoneSeconds({ power, hr }, tssSource) {
  return tssSource === 'power' ? (power ?? hr) : (hr ?? power);
}
