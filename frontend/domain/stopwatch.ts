// The run stopwatch, shared by the phone timer and the Wear OS app.
// Elapsed time is the difference of two wall-clock timestamps, so it survives sleep and process death.

import { FAULTS_PER_PENALTY, MAX_COURSE_FAULTS, MAX_REFUSALS, REFUSALS_FOR_ELIMINATION } from './limits';

export const MARK_TYPES = ['fault', 'refusal', 'elimination'] as const;
export type MarkType = (typeof MARK_TYPES)[number];

export const MAX_MARK_COUNTS: Record<MarkType, number> = {
  fault: MAX_COURSE_FAULTS / FAULTS_PER_PENALTY,
  refusal: MAX_REFUSALS,
  elimination: 1,
};

export interface Mark {
  type: MarkType;
  atS: number;
}

export interface Stopwatch {
  startedAtMs: number;
  stoppedAtMs: number | null;
  marks: Mark[];
}

export function startStopwatch(nowMs: number): Stopwatch {
  return { startedAtMs: nowMs, stoppedAtMs: null, marks: [] };
}

export function stopStopwatch(stopwatch: Stopwatch, nowMs: number): Stopwatch {
  return { ...stopwatch, stoppedAtMs: stopwatch.stoppedAtMs ?? nowMs };
}

/** Rounded half up to hundredths, and clamped to 0 in case the system clock was set back. */
export function getElapsedSeconds(stopwatch: Stopwatch, nowMs: number): number {
  const elapsedMs = (stopwatch.stoppedAtMs ?? nowMs) - stopwatch.startedAtMs;
  return Math.max(0, Math.round(elapsedMs / 10)) / 100;
}

export function countMarks(marks: readonly { type: MarkType }[], type: MarkType): number {
  return marks.filter((mark) => mark.type === type).length;
}

export function isEliminated(stopwatch: Stopwatch): boolean {
  return countMarks(stopwatch.marks, 'elimination') > 0;
}

/**
 * Returns `stopwatch` itself if it is stopped or `type` is at its limit.
 * An elimination does not stop the clock, because handlers usually finish the course.
 */
export function addMark(stopwatch: Stopwatch, type: MarkType, nowMs: number): Stopwatch {
  const isAtLimit = countMarks(stopwatch.marks, type) >= MAX_MARK_COUNTS[type];
  if (stopwatch.stoppedAtMs !== null || isAtLimit) return stopwatch;
  return { ...stopwatch, marks: [...stopwatch.marks, { type, atS: getElapsedSeconds(stopwatch, nowMs) }] };
}

export function removeLastMark(stopwatch: Stopwatch): Stopwatch {
  return { ...stopwatch, marks: stopwatch.marks.slice(0, -1) };
}

/** True when the refusal count calls for an elimination that has not been marked. */
export function isEliminationDue(stopwatch: Stopwatch): boolean {
  return countMarks(stopwatch.marks, 'refusal') >= REFUSALS_FOR_ELIMINATION && !isEliminated(stopwatch);
}
