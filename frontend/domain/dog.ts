// The stored dog record.

import { z } from 'zod';
import {
  calendarDateSchema,
  gradeSchema,
  idSchema,
  optionalNameSchema,
  timestampSchema,
} from './fieldSchemas';
import { MAX_DOG_NAME_LENGTH, MAX_GRADE, MAX_OPENING_POINTS, MAX_OPENING_WINS } from './limits';

export const HEIGHTS = ['Small', 'Medium', 'Intermediate', 'Large'] as const;
export const GRADES = Array.from({ length: MAX_GRADE }, (_, index) => index + 1);

const winCountSchema = z.int().min(0).max(MAX_OPENING_WINS);
const pointsSchema = z.int().min(0).max(MAX_OPENING_POINTS);

/** Totals that the dog already had at the end of `date`. Wins and grade points apply to `grade` only. */
export const openingBalanceSchema = z.object({
  date: calendarDateSchema,
  grade: gradeSchema,
  wins: winCountSchema,
  agilityWins: winCountSchema,
  gradePoints: pointsSchema,
  gradeAgilityPoints: pointsSchema,
  warrantPoints: pointsSchema,
  warrantAgilityPoints: pointsSchema,
});

export const dogSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_DOG_NAME_LENGTH),
  callName: optionalNameSchema,
  breed: optionalNameSchema,
  dob: calendarDateSchema.nullable(),
  height: z.enum(HEIGHTS),
  grade: gradeSchema,
  archived: z.boolean(),
  openingBalance: openingBalanceSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type OpeningBalance = z.infer<typeof openingBalanceSchema>;
export type Dog = z.infer<typeof dogSchema>;

/** The call name where there is one: registered names are too long for chips and watch faces. */
export function getShortName(dog: Dog): string {
  return dog.callName ?? dog.name;
}

export function findShortName(dogs: readonly Dog[], dogId: string): string {
  const dog = dogs.find((candidate) => candidate.id === dogId);
  return dog ? getShortName(dog) : '';
}

/** Keeps the runs of an unreadable dog record reachable. Any real record is newer, so it wins a merge. */
export function createPlaceholderDog(id: string): Dog {
  return { ...createBlankDog(id, 0), name: 'Unnamed dog' };
}

export function createBlankDog(id: string, nowMs: number): Dog {
  return {
    id,
    name: '',
    callName: null,
    breed: null,
    dob: null,
    height: 'Large',
    grade: 1,
    archived: false,
    openingBalance: null,
    createdAt: nowMs,
    updatedAt: nowMs,
  };
}
