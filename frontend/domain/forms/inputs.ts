// Schemas for the text and date inputs that several forms share. Messages are shown to the handler.

import { z } from 'zod';
import { getToday } from '../calendarDate';
import { MAX_DOG_NAME_LENGTH, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../limits';

export const pastDateInput = z.iso
  .date('Choose a date')
  .refine((date) => date <= getToday(), 'The date cannot be in the future');

export const dogNameInput = createTextInput(MAX_DOG_NAME_LENGTH).min(1, 'Enter your dog’s name');
export const optionalNameInput = createTextInput(MAX_NAME_LENGTH).transform((name) => name || null);
export const notesInput = createTextInput(MAX_NOTES_LENGTH);

/** A choice that starts as null and must be made. */
export function requireChoice<Value>(
  schema: z.ZodType<Value, Value>,
  message: string,
): z.ZodType<Value, Value | null> {
  return schema.nullable().pipe(z.custom<Value>((value) => value !== null, message));
}

function createTextInput(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer`);
}
