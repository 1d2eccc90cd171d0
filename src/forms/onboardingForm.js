import * as z from 'zod';
import {
  ftpField,
  MAX_HR_MESSAGE,
  maxHrField,
  sportsField,
  thresholdHrField,
  weeklyHoursField,
} from './athleteFields';
import { createNumberField, createRestingHrField, createWeightField } from './fields';

export const SPORTS_DEFAULTS = { sports: [] };

export const NUMBERS_DEFAULTS = {
  units: 'metric',
  ftpW: '',
  weightKg: '',
  thresholdHr: '',
  maxHr: '',
  restingHr: '',
  startingWeeklyHours: '',
};

export const sportsSchema = z.object({ sports: sportsField });

export const ageField = createNumberField({ label: 'Age', min: 10, max: 100 });

function hasValidHeartRates({ issues }) {
  return !issues.some(({ path }) => ['thresholdHr', 'maxHr'].includes(path[0]));
}

function createNumbersSchema(units) {
  return z
    .object({
      units: z.literal(units),
      ftpW: ftpField,
      weightKg: createWeightField(units),
      thresholdHr: thresholdHrField,
      maxHr: maxHrField,
      restingHr: createRestingHrField(),
      startingWeeklyHours: weeklyHoursField,
    })
    .refine(({ maxHr, thresholdHr }) => maxHr > thresholdHr, {
      path: ['maxHr'],
      message: MAX_HR_MESSAGE,
      // By default, zod skips an object's refinement while any other field is invalid.
      when: hasValidHeartRates,
    });
}

/** The weight is typed in the form's own `units`. */
export const numbersSchema = z.discriminatedUnion('units', [
  createNumbersSchema('metric'),
  createNumbersSchema('imperial'),
]);

/** Returns the argument of createProfile for the outputs of both schemas. */
export function buildOnboardingAnswers({ sports }, { ftpW, thresholdHr, ...profileValues }) {
  return { profile: { sports, ...profileValues }, threshold: { ftpW, thresholdHr } };
}
