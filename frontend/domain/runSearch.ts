// Text search over runs, and name suggestions drawn from them.

import deburr from 'lodash/deburr';
import memoize from 'lodash/memoize';
import { normaliseName } from './names';
import type { Run } from './run';

const MAX_SUGGESTION_COUNT = 6;

// Memoised because the same few names recur in thousands of runs.
const toSearchKey = memoize((text: string): string => deburr(normaliseName(text)).replaceAll('’', "'"));

/** Runs whose show, class or notes contain every word of `query`, ignoring case and accents. */
export function searchRuns(runs: readonly Run[], query: string): readonly Run[] {
  const words = splitQuery(query);
  if (words.length === 0) return runs;
  return runs.filter((run) =>
    words.every(
      (word) =>
        containsWord(run.showName, word) ||
        containsWord(run.className, word) ||
        containsWord(run.notes, word),
    ),
  );
}

/** Distinct values of `field`, most recently used first. */
export function listRecentNames(runs: readonly Run[], field: 'showName' | 'className'): string[] {
  const lastUsedAt = new Map<string, number>();
  for (const run of runs) {
    const name = run[field];
    if (name !== null && run.createdAt >= (lastUsedAt.get(name) ?? 0)) lastUsedAt.set(name, run.createdAt);
  }
  return [...lastUsedAt].sort(([, left], [, right]) => right - left).map(([name]) => name);
}

export function suggestNames(names: readonly string[], typedText: string): string[] {
  const words = splitQuery(typedText);
  return names
    .filter((name) => name !== typedText && words.every((word) => containsWord(name, word)))
    .slice(0, MAX_SUGGESTION_COUNT);
}

function splitQuery(query: string): string[] {
  return toSearchKey(query).split(' ').filter(Boolean);
}

function containsWord(text: string | null, word: string): boolean {
  return text !== null && toSearchKey(text).includes(word);
}
