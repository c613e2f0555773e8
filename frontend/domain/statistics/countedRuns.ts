// Selects and scores the runs that statistics are drawn from.

import type { CalendarDate } from '../calendarDate';
import type { Run, RunKind } from '../run';
import { scoreRun, type Score } from '../scoring';

export interface RunFilter {
  kind: RunKind | 'all';
  /** Both bounds are inclusive; null is unbounded. */
  from: CalendarDate | null;
  to: CalendarDate | null;
}

export interface ScoredRun {
  run: Run;
  score: Score;
}

const ALL_RUNS: RunFilter = { kind: 'all', from: null, to: null };

/** Drafts and NFC runs never count. Keeps the order of `runs`. */
export function getCountedRuns(runs: readonly Run[], { kind, from, to }: RunFilter = ALL_RUNS): ScoredRun[] {
  return runs
    .filter(
      (run) =>
        run.status === 'confirmed' &&
        !run.nfc &&
        (kind === 'all' || run.kind === kind) &&
        (from === null || run.date >= from) &&
        (to === null || run.date <= to),
    )
    .map((run) => ({ run, score: scoreRun(run) }));
}

export function isClear({ score }: ScoredRun): boolean {
  return score.result === 'clear';
}
