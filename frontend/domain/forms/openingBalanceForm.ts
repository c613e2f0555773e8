import { z } from 'zod';
import { addCalendarDays, getToday } from '../calendarDate';
import type { Dog } from '../dog';
import { gradeSchema } from '../fieldSchemas';
import { MAX_OPENING_POINTS, MAX_OPENING_WINS } from '../limits';
import { createCountInput } from '../numberInputs';
import { pastDateInput } from './inputs';

const winsInput = createCountInput(MAX_OPENING_WINS).transform((count) => count ?? 0);
const pointsInput = z
  .string()
  .transform((text) => text.replace(/,(?=\d{3}\b)/, ''))
  .pipe(createCountInput(MAX_OPENING_POINTS))
  .transform((count) => count ?? 0);
const error = 'This cannot be more than the total';

export const openingBalanceFormSchema = z
  .object({
    date: pastDateInput,
    grade: gradeSchema,
    wins: winsInput,
    agilityWins: winsInput,
    gradePoints: pointsInput,
    gradeAgilityPoints: pointsInput,
    warrantPoints: pointsInput,
    warrantAgilityPoints: pointsInput,
  })
  .refine((form) => form.agilityWins <= form.wins, { path: ['agilityWins'], error })
  .refine((form) => form.gradeAgilityPoints <= form.gradePoints, { path: ['gradeAgilityPoints'], error })
  .refine((form) => form.warrantAgilityPoints <= form.warrantPoints, {
    path: ['warrantAgilityPoints'],
    error,
  });

export type OpeningBalanceFormValues = z.input<typeof openingBalanceFormSchema>;

/** The date defaults to yesterday, so that runs logged later today are counted. */
export function toOpeningBalanceFormValues({
  grade,
  openingBalance: balance,
}: Dog): OpeningBalanceFormValues {
  const toText = (count = 0): string => (count === 0 ? '' : String(count));
  return {
    date: balance?.date ?? addCalendarDays(getToday(), -1),
    grade: balance?.grade ?? grade,
    wins: toText(balance?.wins),
    agilityWins: toText(balance?.agilityWins),
    gradePoints: toText(balance?.gradePoints),
    gradeAgilityPoints: toText(balance?.gradeAgilityPoints),
    warrantPoints: toText(balance?.warrantPoints),
    warrantAgilityPoints: toText(balance?.warrantAgilityPoints),
  };
}
