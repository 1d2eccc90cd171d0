import * as z from 'zod';
import { MAX_HR_MESSAGE, maxHrField, sportsField, weeklyHoursField } from './athleteFields';
import { selectEditedValues } from './editedValues';
import { createRestingHrField, createWeightField, formatNumberInput, formatWeightInput } from './fields';

export function formatProfileInputs({ sports, weightKg, maxHr, restingHr, startingWeeklyHours, units }) {
  return {
    sports,
    weightKg: formatWeightInput(weightKg, units),
    maxHr: formatNumberInput(maxHr),
    restingHr: formatNumberInput(restingHr),
    startingWeeklyHours: formatNumberInput(startingWeeklyHours, 2),
  };
}

/** `maxHr` must exceed the threshold HR of every entry of `thresholds`. */
export function createProfileSchema({ units }, thresholds) {
  const highestThresholdHr = Math.max(...thresholds.map(({ thresholdHr }) => thresholdHr));
  return z.object({
    sports: sportsField,
    weightKg: createWeightField(units),
    maxHr: maxHrField.refine(
      (maxHr) => maxHr > highestThresholdHr,
      `${MAX_HR_MESSAGE} (${highestThresholdHr} bpm)`,
    ),
    restingHr: createRestingHrField(),
    startingWeeklyHours: weeklyHoursField,
  });
}

/** Returns the argument of updateProfile: the edited entries of `values`, the schema's output for `inputs`. */
export function buildProfileChanges(profile, values, inputs) {
  return selectEditedValues(values, inputs, formatProfileInputs(profile));
}
