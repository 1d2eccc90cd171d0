import * as z from 'zod';
import { addDaysToDate, toLocalDate } from '../utils/dates';

const MAX_NAME_LENGTH = 60;
const MAX_DAYS_AHEAD = 366;

export function getLastRaceDate(today) {
  return addDaysToDate(today, MAX_DAYS_AHEAD);
}

/** Creates the schema that turns the form's `{ name, date: Date }` into a race. */
export function createRaceSchema(today) {
  return z.object({
    name: z
      .string()
      .trim()
      .min(1, 'Give your race a name')
      .max(MAX_NAME_LENGTH, `Name must be ${MAX_NAME_LENGTH} characters or fewer`),
    date: z
      .date()
      .transform(toLocalDate)
      .refine((date) => date >= today, 'Race day can’t be in the past')
      .refine((date) => date <= getLastRaceDate(today), 'Race day must be within a year'),
  });
}
