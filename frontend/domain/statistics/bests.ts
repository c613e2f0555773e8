// A dog's records. Only clear rounds set them.

import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import { isClear, type ScoredRun } from './countedRuns';
import { getPacePoints, type PacePoint } from './pace';

export interface Bests {
  fastestClear: PacePoint | null;
  widestMargin: PacePoint | null;
  longestClearStreak: number;
}

/** `runs` must be in chronological order. */
export function findBests(runs: readonly ScoredRun[]): Bests {
  const clearRuns = runs.filter(isClear);
  return {
    fastestClear: minBy(getPacePoints(clearRuns, 'time'), (point) => point.value) ?? null,
    widestMargin: maxBy(getPacePoints(clearRuns, 'margin'), (point) => point.value) ?? null,
    longestClearStreak: countLongestClearStreak(runs),
  };
}

function countLongestClearStreak(runs: readonly ScoredRun[]): number {
  let longestStreak = 0;
  let currentStreak = 0;
  for (const run of runs) {
    currentStreak = isClear(run) ? currentStreak + 1 : 0;
    longestStreak = Math.max(longestStreak, currentStreak);
  }
  return longestStreak;
}
