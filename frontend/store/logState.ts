// The shape of the log in the store, and its immutable updates.
// Each dog's runs are one sorted array, so screens never sort and a save leaves other dogs' arrays identical.

import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import union from 'lodash/union';
import unionBy from 'lodash/unionBy';
import type { Dog } from '../domain/dog';
import type { Usage } from '../domain/freeTier';
import type { Logbook } from '../domain/logbook';
import { compareRuns, type Run } from '../domain/run';
import { insertRuns, omitRuns } from './runGroup';

export const DRAFTS_GROUP = 'drafts';

export interface LogState {
  dogs: Dog[];
  /** Confirmed runs by dog id, and drafts under DRAFTS_GROUP. Each array is in compareRuns order. */
  runGroups: Record<string, Run[]>;
  /** Ids of watch runs that were discarded or deleted, so that a resend does not restore them. */
  removedWatchRunIds: string[];
  malformedWatchMessages: string[];
}

export const EMPTY_LOG: LogState = {
  dogs: [],
  runGroups: {},
  removedWatchRunIds: [],
  malformedWatchMessages: [],
};

/** Inserts the records, replacing any with the same id. */
export function upsertRecords(log: LogState, { dogs, runs }: Logbook): LogState {
  const runGroups = omitFromGroups(log, runs);
  for (const [groupKey, addedRuns] of Object.entries(groupRuns(runs))) {
    runGroups[groupKey] = insertRuns(runGroups[groupKey] ?? [], addedRuns);
  }
  return { ...log, runGroups, dogs: dogs.length === 0 ? log.dogs : sortDogs(unionBy(dogs, log.dogs, 'id')) };
}

export function removeRuns(log: LogState, isRemoved: (run: Run) => boolean): LogState {
  const removedRuns = listRuns(log).filter(isRemoved);
  const watchRunIds = removedRuns.flatMap((run) => run.watchRunId ?? []);
  return {
    ...log,
    runGroups: omitFromGroups(log, removedRuns),
    removedWatchRunIds: union(log.removedWatchRunIds, watchRunIds),
  };
}

export function removeDog(log: LogState, dogId: string): LogState {
  const withoutRuns = removeRuns(log, (run) => run.dogId === dogId);
  return {
    ...withoutRuns,
    dogs: log.dogs.filter((dog) => dog.id !== dogId),
    runGroups: omit(withoutRuns.runGroups, dogId),
  };
}

export function sortDogs(dogs: readonly Dog[]): Dog[] {
  return sortBy(dogs, ['createdAt', 'id']);
}

export function groupRuns(runs: readonly Run[]): LogState['runGroups'] {
  const groups = groupBy(runs, (run) => (run.status === 'draft' ? DRAFTS_GROUP : run.dogId));
  return mapValues(groups, (group) => group.sort(compareRuns));
}

export function listRuns(log: LogState): Run[] {
  return ([] as Run[]).concat(...Object.values(log.runGroups));
}

export function getUsage(log: LogState): Usage {
  return {
    dogCount: log.dogs.length,
    confirmedRunCount: sumBy(log.dogs, (dog) => log.runGroups[dog.id]?.length ?? 0),
  };
}

function omitFromGroups(log: LogState, runs: readonly Run[]): LogState['runGroups'] {
  const ids = new Set(runs.map((run) => run.id));
  return mapValues(log.runGroups, (group) => omitRuns(group, ids));
}
