// What a new run inherits from the same day's earlier runs. The class, SCT and length are never inherited.

import { DEFAULT_COURSE_TYPES } from '../newRun';
import { compareRuns, type Run, type RunKind } from '../run';

/** Takes the kind, course type and show of the day's latest confirmed run, of `kind` if that is given. */
export function applyDayDefaults(run: Run, allRuns: readonly Run[], kind?: RunKind): Run {
  const latestRun = listConfirmedRuns(allRuns, run.date).findLast((other) => !kind || other.kind === kind);
  if (latestRun) return inheritFields(run, latestRun);
  return kind ? { ...run, kind, courseType: DEFAULT_COURSE_TYPES[kind] } : run;
}

/** The starting point for "Save and add another". */
export function applyFollowUpDefaults(run: Run, savedRun: Run): Run {
  return { ...inheritFields(run, savedRun), dogId: savedRun.dogId, date: savedRun.date };
}

function inheritFields(run: Run, { kind, courseType, showName }: Run): Run {
  return { ...run, kind, courseType, showName };
}

function listConfirmedRuns(allRuns: readonly Run[], date: string): Run[] {
  return allRuns.filter((run) => run.date === date && run.status === 'confirmed').sort(compareRuns);
}
