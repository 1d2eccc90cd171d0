// The morning check-in. Every field is optional, and a blank one leaves the synced value in use.
import * as z from 'zod';
import { SEC_PER_HOUR, SEC_PER_MIN } from '../constants/time';
import { createDurationField, formatDurationInput } from './durationField';
import {
  createNumberField,
  createRestingHrField,
  createWeightField,
  formatNumberInput,
  formatWeightInput,
} from './fields';

const MAX_SLEEP_HOURS = 24;

export function createCheckInSchema(units) {
  return z.object({
    hrvMs: createNumberField({
      label: 'HRV',
      min: 5,
      max: 300,
      unit: 'ms',
      isOptional: true,
      allowsDecimals: true,
    }),
    sleepMin: createDurationField({
      label: 'Sleep',
      minSec: 0,
      maxSec: MAX_SLEEP_HOURS * SEC_PER_HOUR,
      rangeText: `0–${MAX_SLEEP_HOURS} h`,
      isOptional: true,
    }).transform((sleepSec) => sleepSec && Math.round(sleepSec / SEC_PER_MIN)),
    restingHr: createRestingHrField({ isOptional: true }),
    weightKg: createWeightField(units, { isOptional: true }),
  });
}

/** Returns the input texts of a check-in's typed values. */
export function formatCheckInInputs({ hrvMs, sleepMin, restingHr, weightKg }, units) {
  return {
    hrvMs: formatNumberInput(hrvMs, 1),
    sleepMin: formatDurationInput(sleepMin && sleepMin * SEC_PER_MIN, ['hours', 'minutes']),
    restingHr: formatNumberInput(restingHr),
    weightKg: formatWeightInput(weightKg, units),
  };
}
