// A distance is typed in km or miles, and a swim's in whole metres or yards.
import * as z from 'zod';
import { getUnit } from '../utils/units';
import { createNumberField, formatNumberInput } from './fields';

const SWIM_RANGE = { min: 10, max: 100_000 };
const RANGE = { min: 0.01, max: 2000, allowsDecimals: true };
const GROUPED_DIGITS_PATTERN = /^\d{1,3}([,.\s]\d{3})+$/;

/** A swim has no decimals, so the separator in "1,500", "1.500" or "1 500" groups thousands. */
function removeDigitGrouping(text) {
  return GROUPED_DIGITS_PATTERN.test(text.trim()) ? text.replace(/\D/g, '') : text;
}

/** Creates the schema of an optional distance. Its output is in metres. */
export function createDistanceField(units, sport) {
  const { label: unit, size } = getUnit('distance', units, sport);
  const isSwim = sport === 'swim';
  return z
    .string()
    .transform((text) => (isSwim ? removeDigitGrouping(text) : text))
    .pipe(createNumberField({ label: 'Distance', unit, isOptional: true, ...(isSwim ? SWIM_RANGE : RANGE) }))
    .transform((value) => value && value * size);
}

export function formatDistanceInput(distanceM, units, sport) {
  const { size } = getUnit('distance', units, sport);
  return formatNumberInput(distanceM && distanceM / size, sport === 'swim' ? 0 : 3);
}

/**
 * Returns the text that gives the same distance in the unit of `toSport`. A text that shows `storedDistanceM`
 * converts from that unrounded value. A text that is no valid distance for `fromSport` is kept as typed.
 */
export function convertDistanceInput(text, { units, fromSport, toSport, storedDistanceM = null }) {
  if (getUnit('distance', units, fromSport) === getUnit('distance', units, toSport)) return text;
  const isUnedited = text === formatDistanceInput(storedDistanceM, units, fromSport);
  const distanceM = isUnedited ? storedDistanceM : createDistanceField(units, fromSport).safeParse(text).data;
  return distanceM === undefined ? text : formatDistanceInput(distanceM, units, toSport);
}
