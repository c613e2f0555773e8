// The stored run record. Time faults, total faults and the result are derived by scoreRun.

import sortedIndexBy from 'lodash/sortedIndexBy';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';
import { z } from 'zod';
import type { CalendarDate } from './calendarDate';
import {
  calendarDateSchema,
  gradeSchema,
  idSchema,
  optionalNameSchema,
  timestampSchema,
  watchRunIdSchema,
} from './fieldSchemas';
import {
  FAULTS_PER_PENALTY,
  MAX_COURSE_FAULTS,
  MAX_LENGTH_M,
  MAX_NOTES_LENGTH,
  MAX_PLACING,
  MAX_REFUSALS,
  MAX_SCT_S,
  MAX_TIME_S,
} from './limits';
import { MARK_TYPES, MAX_MARK_COUNTS } from './stopwatch';

export const RUN_KINDS = ['show', 'training'] as const;
export const COURSE_TYPES = ['Agility', 'Jumping', 'Special', 'Training'] as const;
export const SHOW_KINDS = ['kennelClub', 'kennelClubLimited', 'otherOrganiser'] as const;
export const FAULT_CAUSES = ['pole', 'weaves', 'dogWalk', 'aFrame', 'seeSaw', 'tunnel', 'other'] as const;
export const ELIMINATION_REASONS = ['wrongCourse', 'threeRefusals', 'trainingInRing', 'other'] as const;

const MAX_EVENT_COUNT = MAX_MARK_COUNTS.fault + MAX_MARK_COUNTS.refusal + MAX_MARK_COUNTS.elimination;

/** Nested in its run so that both are written atomically. `atS` is null for a typed fault. */
export const faultEventSchema = z.object({
  id: idSchema,
  type: z.enum(MARK_TYPES),
  atS: z.number().min(0).nullable(),
  cause: z.enum(FAULT_CAUSES).nullable(),
});

const uncompiledRunSchema = z
  .object({
    id: idSchema,
    dogId: idSchema.nullable(),
    kind: z.enum(RUN_KINDS),
    status: z.enum(['draft', 'confirmed']),
    date: calendarDateSchema,
    courseType: z.enum(COURSE_TYPES),
    showName: optionalNameSchema,
    showKind: z.enum(SHOW_KINDS).nullable(),
    className: optionalNameSchema,
    /** The dog's grade on the day of the run. */
    grade: gradeSchema.nullable(),
    sct: z.number().min(1).max(MAX_SCT_S).nullable(),
    lengthM: z.number().min(1).max(MAX_LENGTH_M).nullable(),
    timeS: z.number().min(0).max(MAX_TIME_S).nullable(),
    courseFaults: z.int().min(0).max(MAX_COURSE_FAULTS).multipleOf(FAULTS_PER_PENALTY),
    refusals: z.int().min(0).max(MAX_REFUSALS),
    eliminated: z.boolean(),
    eliminationReason: z.enum(ELIMINATION_REASONS).nullable(),
    nfc: z.boolean(),
    placing: z.int().min(1).max(MAX_PLACING).nullable(),
    notes: z.string().max(MAX_NOTES_LENGTH),
    events: z.array(faultEventSchema).max(MAX_EVENT_COUNT),
    source: z.enum(['phone', 'watch']),
    watchRunId: watchRunIdSchema.nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .refine((run) => run.status === 'draft' || run.dogId !== null, {
    path: ['dogId'],
    error: 'dogId is required when status is "confirmed"',
  });

/** Compiled, because every stored run is validated at launch. */
export const runSchema = z.compile(uncompiledRunSchema);

export type RunKind = (typeof RUN_KINDS)[number];
export type CourseType = (typeof COURSE_TYPES)[number];
export type ShowKind = (typeof SHOW_KINDS)[number];
export type FaultCause = (typeof FAULT_CAUSES)[number];
export type EliminationReason = (typeof ELIMINATION_REASONS)[number];
export type FaultEvent = z.infer<typeof faultEventSchema>;
export type Run = z.infer<typeof runSchema>;

/** Chronological order: by date, then by creation time. The id makes the order total. */
export function compareRuns(left: Run, right: Run): number {
  if (left.date !== right.date) return left.date < right.date ? -1 : 1;
  if (left.createdAt !== right.createdAt) return left.createdAt - right.createdAt;
  if (left.id === right.id) return 0;
  return left.id < right.id ? -1 : 1;
}

/** The runs from `firstDate` to `lastDate` inclusive, by binary search. `runs` must be in compareRuns order. */
export function sliceByDate(runs: readonly Run[], firstDate: CalendarDate, lastDate: CalendarDate): Run[] {
  const getDate = (run: Pick<Run, 'date'>): CalendarDate => run.date;
  return runs.slice(
    sortedIndexBy(runs, { date: firstDate }, getDate),
    sortedLastIndexBy(runs, { date: lastDate }, getDate),
  );
}
