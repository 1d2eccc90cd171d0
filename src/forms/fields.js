// Zod schemas that turn the text of an input into a number, and the reverse for a form's default values.
import * as z from 'zod';
import { WEIGHT_KG } from '../constants/limits';
import { getUnit } from '../utils/units';

const NUMBER_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

/** Reads "72,5", " 72.5 " and "72.5" alike. Returns null for blank text and NaN for other text. */
export function parseNumberInput(text) {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  return NUMBER_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN;
}

/** Returns the input text of a stored number; '' for null. */
export function formatNumberInput(value, maxFractionDigits = 0) {
  return value === null || value === undefined ? '' : String(Number(value.toFixed(maxFractionDigits)));
}

/** Creates the schema of a number input. Its output is a number, or null when it is optional and blank. */
export function createNumberField({ label, min, max, unit, isOptional = false, allowsDecimals = false }) {
  const rangeMessage = `${label} must be ${min}–${max}${unit ? ` ${unit}` : ''}`;

  function findError(value) {
    if (value === null) return isOptional ? null : `${label} is required`;
    if (Number.isNaN(value)) return `${label} must be a number`;
    if (value < min || value > max) return rangeMessage;
    return allowsDecimals || Number.isInteger(value) ? null : `${label} must be a whole number`;
  }

  return z.string().transform((text, context) => {
    const value = parseNumberInput(text);
    const message = findError(value);
    if (message) context.addIssue({ code: 'custom', message });
    return value;
  });
}

export function createRestingHrField({ isOptional } = {}) {
  return createNumberField({ label: 'Resting HR', min: 30, max: 100, unit: 'bpm', isOptional });
}

/** Creates the schema of a weight typed in `units`. Its output is in kg. */
export function createWeightField(units, { isOptional } = {}) {
  const { label: unit, size } = getUnit('weight', units);
  const [min, max] = [WEIGHT_KG.min, WEIGHT_KG.max].map((weightKg) =>
    Number(formatWeightInput(weightKg, units)),
  );
  return createNumberField({ label: 'Weight', min, max, unit, isOptional, allowsDecimals: true }).transform(
    (value) => value && value * size,
  );
}

export function formatWeightInput(weightKg, units) {
  return formatNumberInput(weightKg && weightKg / getUnit('weight', units).size, 1);
}
