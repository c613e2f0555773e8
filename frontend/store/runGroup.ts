// Immutable updates to one array of runs in compareRuns order.

import { compareRuns, type Run } from '../domain/run';

// A superset of each array's ids, built on first use and shared with the arrays derived from it.
// It lets a save skip the scan for an id that is certainly not there.
const candidateIdCache = new WeakMap<Run[], Set<string>>();

/** Returns `runs` itself if it has none of `ids`. */
export function omitRuns(runs: Run[], ids: ReadonlySet<string>): Run[] {
  const candidateIds = getCandidateIds(runs);
  if (![...ids].some((id) => candidateIds.has(id))) return runs;
  const keptRuns = runs.filter((run) => !ids.has(run.id));
  candidateIdCache.set(keptRuns, candidateIds);
  return keptRuns.length < runs.length ? keptRuns : runs;
}

/** `addedRuns` must be sorted. Only the overlap is sorted again, and a new run usually has none. */
export function insertRuns(runs: Run[], addedRuns: Run[]): Run[] {
  const [earliestAdded] = addedRuns;
  if (!earliestAdded) return runs;
  const overlapStart = runs.findLastIndex((run) => compareRuns(run, earliestAdded) < 0) + 1;
  const overlap = runs.slice(overlapStart).concat(addedRuns).sort(compareRuns);
  const mergedRuns = runs.slice(0, overlapStart).concat(overlap);

  const candidateIds = getCandidateIds(runs);
  for (const run of addedRuns) candidateIds.add(run.id);
  candidateIdCache.set(mergedRuns, candidateIds);
  return mergedRuns;
}

function getCandidateIds(runs: Run[]): Set<string> {
  const candidateIds = candidateIdCache.get(runs) ?? new Set(runs.map((run) => run.id));
  candidateIdCache.set(runs, candidateIds);
  return candidateIds;
}
