// Where faults come from, which causes cost clear rounds, and when in a run the marks fall.

import orderBy from 'lodash/orderBy';
import { FAULTS_PER_PENALTY } from '../limits';
import type { EliminationReason, FaultCause } from '../run';
import { toHundredths } from '../scoring';
import { isClear, type ScoredRun } from './countedRuns';

export const FAULT_SOURCES = ['courseFaults', 'refusals', 'timeFaults', 'eliminations'] as const;

export type FaultSource = (typeof FAULT_SOURCES)[number];
export type FaultSourceTotals = Record<FaultSource, { runCount: number; points: number }>;
export type LostClearCause =
  FaultCause | Exclude<EliminationReason, 'other'> | 'otherElimination' | 'timeFaults';

export interface CauseCost {
  cause: LostClearCause;
  lostClearCount: number;
}

export function sumFaultSources(runs: readonly ScoredRun[]): FaultSourceTotals {
  const courseFaults = { runCount: 0, points: 0 };
  const refusals = { runCount: 0, points: 0 };
  const eliminations = { runCount: 0, points: 0 };
  let overTimeRunCount = 0;
  let timeHundredths = 0;
  for (const { run, score } of runs) {
    if (run.courseFaults > 0) courseFaults.runCount += 1;
    if (run.refusals > 0) refusals.runCount += 1;
    if (score.timeFaults > 0) overTimeRunCount += 1;
    if (run.eliminated) eliminations.runCount += 1;
    courseFaults.points += run.courseFaults;
    refusals.points += run.refusals * FAULTS_PER_PENALTY;
    timeHundredths += toHundredths(score.timeFaults);
  }
  const timeFaults = { runCount: overTimeRunCount, points: timeHundredths / 100 };
  return { courseFaults, refusals, timeFaults, eliminations };
}

/** Causes, ranked by the number of runs that would have been clear but for that cause. */
export function rankLostClearCauses(runs: readonly ScoredRun[]): CauseCost[] {
  const counts = new Map<LostClearCause, number>();
  for (const scoredRun of runs) {
    const cause = isClear(scoredRun) ? null : findSoleCause(scoredRun);
    if (cause) counts.set(cause, (counts.get(cause) ?? 0) + 1);
  }
  const costs = Array.from(counts, ([cause, lostClearCount]) => ({ cause, lostClearCount }));
  return orderBy(costs, ['lostClearCount', 'cause'], ['desc', 'asc']);
}

/** Counts of timed marks in the first, middle and last third of their runs. */
export function countMarksByThird(runs: readonly ScoredRun[]): [number, number, number] {
  const counts: [number, number, number] = [0, 0, 0];
  for (const { run } of runs) {
    if (!run.timeS) continue;
    for (const { atS } of run.events) {
      if (atS === null) continue;
      // A mark can fall after the end when the official time is shorter than the hand time.
      const thirdIndex = Math.min(2, Math.floor((3 * toHundredths(atS)) / toHundredths(run.timeS)));
      counts[thirdIndex as 0 | 1 | 2] += 1;
    }
  }
  return counts;
}

/** Null if the run has more than one cause, or any penalty with no cause. */
function findSoleCause({ run, score }: ScoredRun): LostClearCause | null {
  const penaltyCount = run.courseFaults / FAULTS_PER_PENALTY + run.refusals;
  if (run.eliminated) {
    const explainedCount = run.eliminationReason === 'threeRefusals' ? run.refusals : 0;
    if (penaltyCount > explainedCount) return null;
    return run.eliminationReason === 'other' ? 'otherElimination' : run.eliminationReason;
  }
  if (score.timeFaults > 0) return penaltyCount === 0 ? 'timeFaults' : null;
  const cause = run.events[0]?.cause ?? null;
  return run.events.length === penaltyCount && run.events.every((event) => event.cause === cause)
    ? cause
    : null;
}
