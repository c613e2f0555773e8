import { z } from 'zod';
import { HEIGHTS, type Dog } from '../dog';
import { gradeSchema } from '../fieldSchemas';
import { dogNameInput, optionalNameInput, pastDateInput } from './inputs';

export const dogFormSchema = z.object({
  name: dogNameInput,
  callName: optionalNameInput,
  breed: optionalNameInput,
  dob: pastDateInput.nullable(),
  height: z.enum(HEIGHTS),
  grade: gradeSchema,
  archived: z.boolean(),
});

export type DogFormValues = z.input<typeof dogFormSchema>;

export function toDogFormValues({ name, callName, breed, dob, height, grade, archived }: Dog): DogFormValues {
  return { name, callName: callName ?? '', breed: breed ?? '', dob, height, grade, archived };
}
