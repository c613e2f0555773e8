// The watch's state machine. Session.swift is its Apple Watch counterpart; both pass the same scenarios.

import type { RunKind } from '../../../frontend/domain/run';
import {
  addMark,
  isEliminationDue,
  removeLastMark,
  startStopwatch,
  stopStopwatch,
  type MarkType,
  type Stopwatch,
} from '../../../frontend/domain/stopwatch';
import type { WatchDog } from '../../../frontend/domain/watchMessage';

const UNDO_WINDOW_MS = 3000;

export interface TimedRun {
  watchRunId: string;
  /** A copy, because the phone may delete the dog during the run. */
  dog: WatchDog;
  kind: RunKind;
  stopwatch: Stopwatch;
  /** A stack with one entry for each mark, and one for the stop. */
  undoDeadlinesMs: number[];
  isEliminationDeclined: boolean;
}

export interface Session {
  dogId: string | null;
  kind: RunKind;
  run: TimedRun | null;
}

/** `pressedAtMs` is when the press began, so holding a button adds nothing to the recorded time. */
type RunAction =
  | { type: MarkType | 'stop'; pressedAtMs: number }
  | { type: 'undo' | 'confirmElimination' | 'declineElimination' };

export type SessionAction =
  | { type: 'pickDog'; dogId: string }
  | { type: 'pickKind'; kind: RunKind }
  | { type: 'start'; dog: WatchDog; watchRunId: string }
  | { type: 'changeDog' | 'send' | 'discard' }
  | RunAction;

export const INITIAL_SESSION: Session = { dogId: null, kind: 'show', run: null };

/** Returns `session` itself if `action` does not apply to it. */
export function reduceSession(session: Session, action: SessionAction, nowMs: number): Session {
  switch (action.type) {
    case 'pickDog':
      return { ...session, dogId: action.dogId };
    case 'changeDog':
      return { ...session, dogId: null };
    case 'pickKind':
      return { ...session, kind: action.kind };
    case 'start': {
      if (session.run) return session;
      const run: TimedRun = {
        watchRunId: action.watchRunId,
        dog: action.dog,
        kind: session.kind,
        stopwatch: startStopwatch(nowMs),
        undoDeadlinesMs: [],
        isEliminationDeclined: false,
      };
      return { ...session, run };
    }
    case 'send':
    case 'discard':
      return session.run && isStopped(session.run) ? { ...session, run: null } : session;
    default: {
      const run = session.run && reduceRun(session.run, action, nowMs);
      return run === session.run ? session : { ...session, run };
    }
  }
}

export function isStopped(run: TimedRun): boolean {
  return run.stopwatch.stoppedAtMs !== null;
}

export function shouldPromptElimination(run: TimedRun): boolean {
  return isEliminationDue(run.stopwatch) && !run.isEliminationDeclined;
}

/** What an undo at `nowMs` would reverse, or null if the window has closed. */
export function getUndoTarget(run: TimedRun, nowMs: number): MarkType | 'stop' | null {
  const deadlineMs = run.undoDeadlinesMs.at(-1);
  if (deadlineMs === undefined || nowMs >= deadlineMs) return null;
  return isStopped(run) ? 'stop' : (run.stopwatch.marks.at(-1)?.type ?? null);
}

function reduceRun(run: TimedRun, action: RunAction, nowMs: number): TimedRun {
  switch (action.type) {
    case 'fault':
    case 'refusal':
    case 'elimination':
      return applyUndoable(run, addMark(run.stopwatch, action.type, action.pressedAtMs), nowMs);
    case 'stop':
      if (isStopped(run)) return run;
      return applyUndoable(run, stopStopwatch(run.stopwatch, action.pressedAtMs), nowMs);
    case 'undo':
      return undoLastAction(run, nowMs);
    case 'confirmElimination':
      return eliminateAtFinish(run);
    case 'declineElimination':
      return { ...run, isEliminationDeclined: true };
  }
}

function applyUndoable(run: TimedRun, stopwatch: Stopwatch, nowMs: number): TimedRun {
  if (stopwatch === run.stopwatch) return run;
  return { ...run, stopwatch, undoDeadlinesMs: [...run.undoDeadlinesMs, nowMs + UNDO_WINDOW_MS] };
}

function undoLastAction(run: TimedRun, nowMs: number): TimedRun {
  const target = getUndoTarget(run, nowMs);
  if (target === null) return run;
  const stopwatch = target === 'stop' ? resumeStopwatch(run.stopwatch) : removeLastMark(run.stopwatch);
  return { ...run, stopwatch, undoDeadlinesMs: run.undoDeadlinesMs.slice(0, -1) };
}

function eliminateAtFinish(run: TimedRun): TimedRun {
  const { stoppedAtMs } = run.stopwatch;
  if (stoppedAtMs === null) return run;
  const { marks } = addMark(resumeStopwatch(run.stopwatch), 'elimination', stoppedAtMs);
  return { ...run, stopwatch: { ...run.stopwatch, marks }, undoDeadlinesMs: [] };
}

function resumeStopwatch(stopwatch: Stopwatch): Stopwatch {
  return { ...stopwatch, stoppedAtMs: null };
}
