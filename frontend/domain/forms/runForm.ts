// The run form's values, their validation, and their conversion to and from a run.

import { z } from 'zod';
import { gradeSchema, idSchema } from '../fieldSchemas';
import { FAULTS_PER_PENALTY } from '../limits';
import {
  courseFaultsInput,
  lengthInput,
  placingInput,
  refusalsInput,
  sctInput,
  timeInput,
} from '../numberInputs';
import {
  COURSE_TYPES,
  ELIMINATION_REASONS,
  FAULT_CAUSES,
  RUN_KINDS,
  SHOW_KINDS,
  type FaultCause,
  type FaultEvent,
  type Run,
  type RunKind,
} from '../run';
import { roundTimes } from '../scoring';
import type { MarkType } from '../stopwatch';
import { notesInput, optionalNameInput, pastDateInput, requireChoice } from './inputs';

/** Element N is the cause of the Nth mark of its type. */
const causesInput = z.array(z.enum(FAULT_CAUSES).nullish());

const scoreFields = z.object({
  kind: z.enum(RUN_KINDS),
  timeS: timeInput,
  sct: sctInput,
  courseFaults: courseFaultsInput.transform((faults) => faults ?? 0),
  refusals: refusalsInput.transform((count) => count ?? 0),
  eliminated: z.boolean(),
  nfc: z.boolean(),
});

/** The fields that decide the score, parsed exactly as they will be saved. */
export const scoreFormSchema = scoreFields.transform(normaliseScoreFields);

export const runFormSchema = scoreFields
  .extend({
    dogId: requireChoice(idSchema, 'Choose a dog'),
    date: pastDateInput,
    courseType: z.enum(COURSE_TYPES),
    showName: optionalNameInput,
    showKind: z.enum(SHOW_KINDS).nullable(),
    className: optionalNameInput,
    grade: gradeSchema.nullable(),
    lengthM: lengthInput,
    eliminationReason: z.enum(ELIMINATION_REASONS).nullable(),
    placing: placingInput,
    notes: notesInput,
    causes: z.object({ fault: causesInput, refusal: causesInput }),
  })
  .transform(normaliseScoreFields);

export type RunFormValues = z.input<typeof runFormSchema>;
export type ParsedRunForm = z.output<typeof runFormSchema>;

export function canBePlaced({ kind, eliminated, nfc }: Pick<Run, 'kind' | 'eliminated' | 'nfc'>): boolean {
  return kind === 'show' && !eliminated && !nfc;
}

/** Show runs have show and class names, and so does a training run that was imported with one. */
export function hasNameFields(kind: RunKind, run: Run): boolean {
  return kind === 'show' || (run.kind === 'training' && (run.showName ?? run.className) !== null);
}

/** Blanks the fields that the form hides. Apply it before validation, so that they cannot block a save. */
export function clearHiddenFields(values: RunFormValues, run: Run): RunFormValues {
  return {
    ...values,
    ...(!hasNameFields(values.kind, run) && { showName: '', className: '' }),
    ...(values.kind === 'training' && { showKind: null, grade: null }),
    placing: canBePlaced(values) ? values.placing : '',
    eliminationReason: values.eliminated ? values.eliminationReason : null,
  };
}

export function toRunFormValues(run: Run): RunFormValues {
  const listCauses = (type: MarkType): (FaultCause | null)[] =>
    listEvents(run, type).map((event) => event.cause);
  return {
    dogId: run.dogId,
    kind: run.kind,
    date: run.date,
    courseType: run.courseType,
    showName: run.showName ?? '',
    showKind: run.showKind,
    className: run.className ?? '',
    grade: run.grade,
    sct: run.sct?.toString() ?? '',
    lengthM: run.lengthM?.toString() ?? '',
    timeS: run.timeS?.toFixed(2) ?? '',
    courseFaults: String(run.courseFaults),
    refusals: String(run.refusals),
    eliminated: run.eliminated,
    eliminationReason: run.eliminationReason,
    nfc: run.nfc,
    placing: run.placing?.toString() ?? '',
    notes: run.notes,
    causes: { fault: listCauses('fault'), refusal: listCauses('refusal') },
  };
}

/** Returns `run` confirmed, with the form's values. Its marks keep their times up to the new counts. */
export function applyRunForm(run: Run, { causes, ...fields }: ParsedRunForm, createId: () => string): Run {
  function buildEvents(type: 'fault' | 'refusal', count: number): FaultEvent[] {
    const existingEvents = listEvents(run, type);
    return Array.from({ length: count }, (_, index) => ({
      id: existingEvents[index]?.id ?? createId(),
      type,
      atS: existingEvents[index]?.atS ?? null,
      cause: causes[type][index] ?? null,
    })).filter((event) => event.atS !== null || event.cause !== null);
  }

  const events = [
    ...buildEvents('fault', fields.courseFaults / FAULTS_PER_PENALTY),
    ...buildEvents('refusal', fields.refusals),
    ...(fields.eliminated ? listEvents(run, 'elimination') : []),
  ];
  return { ...run, ...fields, events, status: 'confirmed' };
}

export function listEvents(run: Run, type: MarkType): FaultEvent[] {
  return run.events.filter((event) => event.type === type);
}

function normaliseScoreFields<Fields extends z.output<typeof scoreFields>>(fields: Fields): Fields {
  return { ...fields, ...roundTimes(fields), nfc: fields.nfc && fields.kind === 'show' };
}
