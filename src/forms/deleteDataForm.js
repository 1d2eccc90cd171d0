import * as z from 'zod';

export const CONFIRMATION_WORD = 'DELETE';

export const DELETE_DATA_DEFAULTS = { confirmation: '' };

/** Accepts CONFIRMATION_WORD in any case and with any spaces, which keyboards add by themselves. */
export const deleteDataSchema = z.object({
  confirmation: z
    .string()
    .refine(
      (text) => text.replace(/\s/g, '').toUpperCase() === CONFIRMATION_WORD,
      `Type ${CONFIRMATION_WORD} to delete your data`,
    ),
});
