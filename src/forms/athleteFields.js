// The fields that onboarding shares with the profile and threshold forms.
import * as z from 'zod';
import { FTP_W } from '../constants/limits';
import { TRAINING_SPORTS } from '../constants/sports';
import { createNumberField } from './fields';

export const MAX_HR_MESSAGE = 'Max HR must be greater than threshold HR';

export const sportsField = z.array(z.enum(TRAINING_SPORTS)).min(1, 'Choose at least one sport');

export const ftpField = createNumberField({ label: 'FTP', ...FTP_W, unit: 'W', isOptional: true });

export const thresholdHrField = createNumberField({ label: 'Threshold HR', min: 100, max: 220, unit: 'bpm' });

export const maxHrField = createNumberField({ label: 'Max HR', min: 100, max: 250, unit: 'bpm' });

export const weeklyHoursField = createNumberField({
  label: 'Weekly training',
  min: 0,
  max: 30,
  unit: 'h',
  isOptional: true,
  allowsDecimals: true,
});

/** Returns the value of `text` for a live preview, or null while it is blank or invalid. */
export function parsePreviewValue(field, text) {
  return field.safeParse(text).data ?? null;
}
