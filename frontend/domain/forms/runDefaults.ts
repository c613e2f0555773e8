// What a new run inherits from the same day's earlier runs. The class, SCT and length are never inherited.

import { compareRuns, type Run } from '../run';

/** Takes the kind, course type and show of the day's latest confirmed run. */
export function applyDayDefaults(run: Run, allRuns: readonly Run[]): Run {
  const latestRun = listConfirmedRuns(allRuns, run.date).at(-1);
  return latestRun ? inheritOccasion(run, latestRun) : run;
}

/** As applyDayDefaults, but keeps the kind that was chosen on the watch. */
export function applyWatchDraftDefaults(draft: Run, allRuns: readonly Run[]): Run {
  const latestRun = listConfirmedRuns(allRuns, draft.date).findLast((run) => run.kind === draft.kind);
  return latestRun ? inheritOccasion(draft, latestRun) : draft;
}

/** The starting point for "Save and add another". */
export function applyFollowUpDefaults(run: Run, savedRun: Run): Run {
  return { ...inheritOccasion(run, savedRun), dogId: savedRun.dogId, date: savedRun.date };
}

function inheritOccasion(run: Run, { kind, courseType, showName }: Run): Run {
  return { ...run, kind, courseType, showName };
}

function listConfirmedRuns(allRuns: readonly Run[], date: string): Run[] {
  return allRuns.filter((run) => run.date === date && run.status === 'confirmed').sort(compareRuns);
}
