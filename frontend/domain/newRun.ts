// Constructors for unconfirmed runs: blank, from a stopwatch, or from a watch message.

import { toCalendarDate } from './calendarDate';
import type { Dog } from './dog';
import { FAULTS_PER_PENALTY, MAX_TIME_S, REFUSALS_FOR_ELIMINATION } from './limits';
import type { RecordContext } from './logbook';
import type { CourseType, Run, RunKind } from './run';
import { roundToHundredths } from './scoring';
import { countMarks, MARK_TYPES, MAX_MARK_COUNTS, type Mark } from './stopwatch';
import type { WatchMessage } from './watchMessage';

export const DEFAULT_COURSE_TYPES: Record<RunKind, CourseType> = { show: 'Agility', training: 'Training' };

interface Timing {
  startedAtMs: number;
  timeS: number;
  marks: Mark[];
}

export function createBlankRun({ createId, nowMs }: RecordContext, date = toCalendarDate(nowMs)): Run {
  return {
    id: createId(),
    dogId: null,
    kind: 'show',
    status: 'draft',
    date,
    courseType: DEFAULT_COURSE_TYPES.show,
    showName: null,
    showKind: null,
    className: null,
    grade: null,
    sct: null,
    lengthM: null,
    timeS: null,
    courseFaults: 0,
    refusals: 0,
    eliminated: false,
    eliminationReason: null,
    nfc: false,
    placing: null,
    notes: '',
    events: [],
    source: 'phone',
    watchRunId: null,
    createdAt: nowMs,
    updatedAt: nowMs,
  };
}

/** A time past MAX_TIME_S means the timer was left running, so `timeS` is null for the handler to fill in. */
export function createTimedRun(timing: Timing, context: RecordContext): Run {
  const marks = MARK_TYPES.flatMap((type) =>
    timing.marks.filter((mark) => mark.type === type).slice(0, MAX_MARK_COUNTS[type]),
  );
  const timeS = roundToHundredths(timing.timeS);
  const refusals = countMarks(marks, 'refusal');
  const elimination = marks.find((mark) => mark.type === 'elimination');
  const marksUpToElimination = elimination ? marks.filter((mark) => mark.atS <= elimination.atS) : [];
  const isOutOnRefusals = countMarks(marksUpToElimination, 'refusal') >= REFUSALS_FOR_ELIMINATION;
  return {
    ...createBlankRun(context, toCalendarDate(timing.startedAtMs)),
    timeS: timeS <= MAX_TIME_S ? timeS : null,
    courseFaults: countMarks(marks, 'fault') * FAULTS_PER_PENALTY,
    refusals,
    eliminated: elimination !== undefined,
    eliminationReason: isOutOnRefusals ? 'threeRefusals' : null,
    events: marks.map(({ type, atS }) => ({ id: context.createId(), type, atS, cause: null })),
  };
}

export function createWatchDraft(message: WatchMessage, dogs: readonly Dog[], context: RecordContext): Run {
  const timing = { startedAtMs: Date.parse(message.startedAt), timeS: message.timeS, marks: message.events };
  const run = createTimedRun(timing, context);
  return {
    ...run,
    dogId: dogs.some((dog) => dog.id === message.dogId) ? message.dogId : null,
    kind: message.kind,
    courseType: DEFAULT_COURSE_TYPES[message.kind],
    eliminated: message.eliminated || run.eliminated,
    source: 'watch',
    watchRunId: message.watchRunId,
  };
}
