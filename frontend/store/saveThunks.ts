// Every way of adding or editing a dog or a run ends in saveRecords, which applies the free tier.

import { dogSchema, type Dog } from '../domain/dog';
import { findExceededLimit, type FreeLimit } from '../domain/freeTier';
import { getNextUpdatedAt, type Logbook } from '../domain/logbook';
import { runSchema, type Run, type ShowKind } from '../domain/run';
import { findShowKind } from '../domain/shows';
import { recordsSaved } from './logSlice';
import { getUsage, upsertRecords } from './logState';
import { selectIsUnlocked } from './selectors';
import { selectEstimatedGrade, selectRunsAtShow } from './showSelectors';
import type { AppThunk, RootState } from './store';

/** Returns the limit that refused the change, or null if it was saved. */
export type SaveThunk = AppThunk<FreeLimit | null>;

export function saveRecords(records: Logbook): SaveThunk {
  return (dispatch, getState) => {
    const { log } = getState();
    const exceededLimit = selectIsUnlocked(getState())
      ? null
      : findExceededLimit(getUsage(log), getUsage(upsertRecords(log, records)));
    if (!exceededLimit) dispatch(recordsSaved(records));
    return exceededLimit;
  };
}

// saveDog and saveRun parse first, because a record that fails its schema would not load again.

export function saveDog(dog: Dog): SaveThunk {
  return saveRecords({ dogs: [dogSchema.parse(updateRecord(dog))], runs: [] });
}

/** A show run with no show kind or grade gets the defaults that the form displayed. */
export function saveRun(run: Run): SaveThunk {
  return (dispatch, getState) => {
    const validRun = runSchema.parse(run);
    const runs = run.kind === 'show' ? completeShowRun(getState(), validRun) : [updateRecord(validRun)];
    return dispatch(saveRecords({ dogs: [], runs }));
  };
}

export function moveUpGrade(dog: Dog, runsToRegrade: readonly Run[]): SaveThunk {
  const changes = { grade: dog.grade + 1 };
  return saveRecords({
    dogs: [updateRecord(dog, changes)],
    runs: runsToRegrade.map((run) => updateRecord(run, changes)),
  });
}

/** Sets `showKind` on each run at `run`'s show that has none. `grade` fills in for `run`'s dog only. */
export function classifyShow(run: Run, showKind: ShowKind, grade: number | null): AppThunk {
  return (dispatch, getState) => {
    const runs = selectRunsAtShow(getState(), run)
      .filter((other) => other.showKind === null)
      .map((other) => (other.dogId === run.dogId ? { ...other, grade: other.grade ?? grade } : other))
      .map((other) => applyShowKind(getState(), other, showKind));
    dispatch(saveRecords({ dogs: [], runs }));
  };
}

/** Returns `run`, then the runs that take its show kind: that day's at the show, and any there with none. */
function completeShowRun(state: RootState, run: Run): Run[] {
  const otherRuns = selectRunsAtShow(state, run).filter((other) => other.id !== run.id);
  const showKind = run.showKind ?? findShowKind(otherRuns, run.date);
  const outdatedRuns = otherRuns.filter(
    (other) => other.showKind !== showKind && (other.showKind === null || other.date === run.date),
  );
  return [run, ...outdatedRuns].map((showRun) => applyShowKind(state, showRun, showKind));
}

function applyShowKind(state: RootState, run: Run, showKind: ShowKind | null): Run {
  return updateRecord(run, { showKind, grade: run.grade ?? selectEstimatedGrade(state, run) });
}

function updateRecord<Item extends Dog | Run>(record: Item, changes?: Partial<Item>): Item {
  return { ...record, ...changes, updatedAt: getNextUpdatedAt(record, Date.now()) };
}
