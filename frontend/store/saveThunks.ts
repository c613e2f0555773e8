// Every way of adding or editing a dog or a run ends in saveRecords, which applies the free tier.

import { dogSchema, type Dog } from '../domain/dog';
import { findExceededLimit, type FreeLimit } from '../domain/freeTier';
import { getNextUpdatedAt, type Logbook } from '../domain/logbook';
import { runSchema, type Run, type ShowKind } from '../domain/run';
import { recordsSaved } from './logSlice';
import { getUsage, upsertRecords } from './logState';
import { selectIsUnlocked } from './selectors';
import { selectEstimatedGrade, selectRunsAtShow, selectShowDefaults } from './showSelectors';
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
  return saveRecords({ dogs: [dogSchema.parse(markUpdated(dog))], runs: [] });
}

/** A show run with no show kind or grade gets the defaults that the form displayed. */
export function saveRun(run: Run): SaveThunk {
  return (dispatch, getState) => {
    const state = getState();
    const completedRun = runSchema.parse(
      markUpdated(run.kind === 'show' ? applyShowDefaults(state, run) : run),
    );
    return dispatch(
      saveRecords({ dogs: [], runs: [completedRun, ...propagateShowKind(state, completedRun)] }),
    );
  };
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

function applyShowDefaults(state: RootState, run: Run): Run {
  const defaults = selectShowDefaults(state, run);
  return { ...run, showKind: run.showKind ?? defaults.showKind, grade: run.grade ?? defaults.grade };
}

/** Gives `run`'s show kind to that day's other runs at the show, and to any run there that has none. */
function propagateShowKind(state: RootState, run: Run): Run[] {
  const { showKind } = run;
  if (!showKind) return [];
  return selectRunsAtShow(state, run)
    .filter((other) => other.id !== run.id && other.showKind !== showKind)
    .filter((other) => other.showKind === null || other.date === run.date)
    .map((other) => applyShowKind(state, other, showKind));
}

function applyShowKind(state: RootState, run: Run, showKind: ShowKind): Run {
  return markUpdated({ ...run, showKind, grade: run.grade ?? selectEstimatedGrade(state, run) });
}

function markUpdated<Item extends Dog | Run>(record: Item): Item {
  return { ...record, updatedAt: getNextUpdatedAt(record, Date.now()) };
}
