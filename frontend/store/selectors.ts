import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import { getShortName, type Dog } from '../domain/dog';
import type { Logbook } from '../domain/logbook';
import { computeProgress } from '../domain/progress/progress';
import type { Run } from '../domain/run';
import type { WatchDog } from '../domain/watchMessage';
import { DRAFTS_GROUP, getUsage, listRuns, type LogState } from './logState';
import type { RootState } from './store';
import type { ActiveTimer } from './timerSlice';

const NO_RUNS: readonly Run[] = [];

const getLogbook = lruMemoize((log: LogState): Logbook => ({ dogs: log.dogs, runs: listRuns(log) }));

export function selectLogbook(state: RootState): Logbook {
  return getLogbook(state.log);
}

export function selectDogs(state: RootState): readonly Dog[] {
  return state.log.dogs;
}

export function selectDog(state: RootState, dogId: string | null | undefined): Dog | undefined {
  return state.log.dogs.find((dog) => dog.id === dogId);
}

export const selectActiveDogs = createSelector([selectDogs], (dogs) => dogs.filter((dog) => !dog.archived));

export const selectDogsActiveFirst = createSelector([selectDogs], (dogs) => sortBy(dogs, 'archived'));

export const selectWatchDogs = createSelector([selectActiveDogs], (dogs): WatchDog[] =>
  dogs.map((dog) => ({ id: dog.id, name: getShortName(dog) })),
);

/** The active dog with the most recently logged run. */
export function selectDefaultDog(state: RootState): Dog | undefined {
  return maxBy(selectActiveDogs(state), (dog) => selectDogRuns(state, dog.id).at(-1)?.createdAt ?? 0);
}

/** Confirmed runs, oldest first. */
export function selectDogRuns(state: RootState, dogId: string | null | undefined): readonly Run[] {
  return state.log.runGroups[dogId ?? ''] ?? NO_RUNS;
}

export const selectProgress = createSelector(
  [selectDog, selectDogRuns],
  (dog, runs) => dog && computeProgress(dog, runs),
);

export function selectDrafts(state: RootState): readonly Run[] {
  return state.log.runGroups[DRAFTS_GROUP] ?? NO_RUNS;
}

export function selectRun(state: RootState, runId: string): Run | undefined {
  return selectLogbook(state).runs.find((run) => run.id === runId);
}

export function selectConfirmedRunCount(state: RootState): number {
  return getUsage(state.log).confirmedRunCount;
}

export function selectIsUnlocked(state: RootState): boolean {
  return state.settings.entitlement?.unlocked ?? false;
}

export function selectActiveTimer(state: RootState): ActiveTimer | null {
  return state.timer.active;
}
