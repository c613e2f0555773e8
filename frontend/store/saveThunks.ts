// Every way of adding or editing a dog or a run ends in saveRecords, which applies the free tier.

import { dogSchema, type Dog } from '../domain/dog';
import { findExceededLimit, type FreeLimit } from '../domain/freeTier';
import { getNextUpdatedAt, type Logbook } from '../domain/logbook';
import { estimateGrade } from '../domain/progress/estimateGrade';
import { runSchema, type Run, type ShowKind } from '../domain/run';
import { findRunsAtShow } from '../domain/shows';
import { recordsSaved } from './logSlice';
import { getUsage, upsertRecords } from './logState';
import { selectDog, selectDogRuns, selectIsUnlocked, selectLogbook } from './selectors';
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

/** The run's show kind also goes to that day's other runs at the show, and to any there with no kind. */
export function saveRun(run: Run): SaveThunk {
  return (dispatch, getState) => {
    const { showKind } = run;
    const siblingRuns = showKind
      ? findRunsAtShow(selectLogbook(getState()).runs, run)
          .filter((other) => other.id !== run.id && other.showKind !== showKind)
          .filter((other) => other.showKind === null || other.date === run.date)
          .map((other) => applyShowKind(getState(), other, showKind))
      : [];
    return dispatch(saveRecords({ dogs: [], runs: [runSchema.parse(markUpdated(run)), ...siblingRuns] }));
  };
}

/** Sets `showKind` on each run at `run`'s show that has none. `grade` fills in for `run`'s dog only. */
export function classifyShow(run: Run, showKind: ShowKind, grade: number): AppThunk {
  return (dispatch, getState) => {
    const runs = findRunsAtShow(selectLogbook(getState()).runs, run)
      .filter((other) => other.showKind === null)
      .map((other) => (other.dogId === run.dogId ? { ...other, grade: other.grade ?? grade } : other))
      .map((other) => applyShowKind(getState(), other, showKind));
    dispatch(saveRecords({ dogs: [], runs }));
  };
}

function applyShowKind(state: RootState, run: Run, showKind: ShowKind): Run {
  const dog = selectDog(state, run.dogId);
  const grade = run.grade ?? (dog ? estimateGrade(dog, selectDogRuns(state, dog.id), run) : null);
  return markUpdated({ ...run, showKind, grade });
}

function markUpdated<Item extends Dog | Run>(record: Item): Item {
  return { ...record, updatedAt: getNextUpdatedAt(record, Date.now()) };
}
