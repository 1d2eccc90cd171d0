// A duration or pace is typed in parts, as an object such as `{ minutes: '4', seconds: '30' }`.
import * as z from 'zod';
import { SEC_PER_HOUR, SEC_PER_MIN } from '../constants/time';
import { sumValues } from '../utils/numbers';
import { parseNumberInput } from './fields';

const PART_SECONDS = { hours: SEC_PER_HOUR, minutes: SEC_PER_MIN, seconds: 1 };

/** Splits `durationSec` into the input texts of `parts`, largest first. All are '' for null. */
export function formatDurationInput(durationSec, parts) {
  const smallestPartSec = PART_SECONDS[parts.at(-1)];
  let remainingSec = Math.round(durationSec / smallestPartSec) * smallestPartSec;
  const texts = {};
  for (const part of parts) {
    texts[part] = durationSec === null ? '' : String(Math.floor(remainingSec / PART_SECONDS[part]));
    remainingSec %= PART_SECONDS[part];
  }
  return texts;
}

/** Returns the total in whole seconds; null when every part is blank and NaN when one is not a number. */
function parseDurationInput(texts) {
  const parts = Object.entries(texts).map(([part, text]) => ({ part, value: parseNumberInput(text) }));
  if (parts.every(({ value }) => value === null)) return null;
  return Math.round(
    sumValues(parts.map(({ part, value }) => (value < 0 ? NaN : value * PART_SECONDS[part]))),
  );
}

/** Creates the schema of a DurationField. Its output is in seconds; `rangeText` words the limits. */
export function createDurationField({ label, minSec, maxSec, rangeText, isOptional = false }) {
  function findError(durationSec) {
    if (durationSec === null) return isOptional ? null : `${label} is required`;
    if (Number.isNaN(durationSec)) return `${label} must be in numbers`;
    return durationSec < minSec || durationSec > maxSec ? `${label} must be ${rangeText}` : null;
  }

  return z.record(z.string(), z.string()).transform((texts, context) => {
    const durationSec = parseDurationInput(texts);
    const message = findError(durationSec);
    if (message) context.addIssue({ code: 'custom', message });
    return durationSec;
  });
}
