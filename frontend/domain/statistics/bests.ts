// A dog's records. Only clear rounds set them.

import { isClear, type ScoredRun } from './countedRuns';
import { measurePace, type PacePoint } from './pace';

export interface Bests {
  fastestClear: PacePoint | null;
  widestMargin: PacePoint | null;
  longestClearStreak: number;
}

/** `runs` must be in chronological order. */
export function findBests(runs: readonly ScoredRun[]): Bests {
  const bests: Bests = { fastestClear: null, widestMargin: null, longestClearStreak: 0 };
  let currentStreak = 0;
  for (const scoredRun of runs) {
    currentStreak = isClear(scoredRun) ? currentStreak + 1 : 0;
    if (currentStreak === 0) continue;
    bests.longestClearStreak = Math.max(bests.longestClearStreak, currentStreak);

    const { run } = scoredRun;
    const time = measurePace(run, 'time');
    const margin = measurePace(run, 'margin');
    if (time !== null && time < (bests.fastestClear?.value ?? Infinity)) {
      bests.fastestClear = { run, value: time };
    }
    if (margin !== null && margin > (bests.widestMargin?.value ?? -Infinity)) {
      bests.widestMargin = { run, value: margin };
    }
  }
  return bests;
}
