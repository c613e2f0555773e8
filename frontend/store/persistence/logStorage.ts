// The storage engine under redux-persist: maps the state to paged tables, in an order that is safe to kill.

import difference from 'lodash/difference';
import omit from 'lodash/omit';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import union from 'lodash/union';
import { z } from 'zod';
import { createPlaceholderDog, dogSchema } from '../../domain/dog';
import { DRAFTS_GROUP, EMPTY_LOG, groupRuns, sortDogs, type LogState } from '../logState';
import { DEFAULT_SETTINGS, settingsSchema, type SettingsState } from '../settingsSlice';
import type { ReadFailures } from '../storageStatusSlice';
import { IDLE_TIMER, timerSchema, type TimerState } from '../timerSlice';
import { diffRecords } from './diffRecords';
import { PagedTable } from './pagedTable';
import type { PageStorage } from './pageStorage';
import { createObjectCodec, runCodec } from './recordCodecs';

const SINGLETON_ID = 'current';
const ID_SHAPE = { id: z.string() };

export interface PersistedState {
  log: LogState;
  settings: SettingsState;
  timer: TimerState;
}

export interface LogStorage {
  /** Never rejects. Call once, before save. */
  load(): Promise<PersistedState>;
  /** Resolves when `state`, and every state before it, is on disk. */
  save(state: PersistedState): Promise<void>;
  getReadFailures(): ReadFailures;
}

export function createLogStorage(storage: PageStorage): LogStorage {
  const idCodec = createObjectCodec(z.object(ID_SHAPE));
  const tables = {
    dogs: new PagedTable(storage, 'ringbook:dog:', createObjectCodec(dogSchema)),
    runs: new PagedTable(storage, 'ringbook:run:', runCodec),
    dogDeletions: new PagedTable(storage, 'ringbook:dogDeletion:', idCodec),
    removedWatchRuns: new PagedTable(storage, 'ringbook:removedWatchRun:', idCodec),
    malformedMessages: new PagedTable(storage, 'ringbook:malformedMessage:', idCodec),
    settings: new PagedTable(
      storage,
      'ringbook:settings:',
      createObjectCodec(settingsSchema.extend(ID_SHAPE)),
    ),
    timer: new PagedTable(storage, 'ringbook:timer:', createObjectCodec(timerSchema.extend(ID_SHAPE))),
  };
  let queuedState: PersistedState = { log: EMPTY_LOG, settings: DEFAULT_SETTINGS, timer: IDLE_TIMER };
  let writeQueue = Promise.resolve();
  let hasListingFailed = false;

  async function load(): Promise<PersistedState> {
    const listedKeys = await storage.listKeys();
    hasListingFailed = listedKeys === null;
    const keys = listedKeys ?? [];

    const deletedDogIds = toIds(await tables.dogDeletions.load(keys));
    const dogs = (await tables.dogs.load(keys)).filter((dog) => !deletedDogIds.includes(dog.id));
    const storedGroups = groupRuns(await tables.runs.load(keys));
    const runGroups = omit(storedGroups, deletedDogIds);
    const deletedRuns = deletedDogIds.flatMap((dogId) => storedGroups[dogId] ?? []);
    const [deletedDrafts, drafts] = partition(storedGroups[DRAFTS_GROUP], (draft) =>
      deletedDogIds.includes(draft.dogId ?? ''),
    );
    const referencedDogIds = union(
      Object.keys(runGroups),
      drafts.flatMap((draft) => draft.dogId ?? []),
    );
    const unreadableDogIds = difference(referencedDogIds, [DRAFTS_GROUP], toIds(dogs));
    const [settings = DEFAULT_SETTINGS] = await tables.settings.load(keys);
    const [timer = IDLE_TIMER] = await tables.timer.load(keys);
    const log = {
      dogs: sortDogs([...dogs, ...unreadableDogIds.map(createPlaceholderDog)]),
      runGroups: { ...runGroups, [DRAFTS_GROUP]: drafts },
      removedWatchRunIds: toIds(await tables.removedWatchRuns.load(keys)),
      malformedWatchMessages: toIds(await tables.malformedMessages.load(keys)),
    };

    writeQueue = finishInterruptedWrites(toIds([...deletedRuns, ...deletedDrafts]), deletedDogIds);
    queuedState = { log, settings, timer };
    return queuedState;
  }

  async function finishInterruptedWrites(deletedRunIds: string[], deletedDogIds: string[]): Promise<void> {
    for (const table of Object.values(tables)) await table.removeSuperseded();
    await removeRecords(deletedRunIds, deletedDogIds);
  }

  // Destructured because redux-persist mutates the object that it passes.
  function save({ log, settings, timer }: PersistedState): Promise<void> {
    const previous = queuedState;
    const next = { log, settings, timer };
    queuedState = next;
    writeQueue = writeQueue.then(() => writeChanges(previous, next));
    return writeQueue;
  }

  async function writeChanges(previous: PersistedState, next: PersistedState): Promise<void> {
    if (previous.log !== next.log) await writeLogChanges(previous.log, next.log);
    // After the log, so that a timed run is on disk before its timer is cleared.
    if (previous.timer !== next.timer) await tables.timer.put([{ ...next.timer, id: SINGLETON_ID }]);
    if (previous.settings !== next.settings) {
      await tables.settings.put([{ ...next.settings, id: SINGLETON_ID }]);
    }
  }

  /** Tombstones precede the removals that they describe, and dogs precede their runs. */
  async function writeLogChanges(previous: LogState, next: LogState): Promise<void> {
    const dogs = diffRecords({ all: previous.dogs }, { all: next.dogs });
    const runs = diffRecords(previous.runGroups, next.runGroups);
    const removedWatchRunIds = difference(next.removedWatchRunIds, previous.removedWatchRunIds);
    const malformedMessages = difference(next.malformedWatchMessages, previous.malformedWatchMessages);
    await tables.removedWatchRuns.put(toIdRecords(removedWatchRunIds));
    await tables.dogDeletions.put(toIdRecords(dogs.removedIds));
    await tables.dogs.put(dogs.changed);
    await tables.runs.put(runs.changed);
    await removeRecords(runs.removedIds, dogs.removedIds);
    await tables.malformedMessages.put(toIdRecords(malformedMessages));
  }

  async function removeRecords(runIds: string[], dogIds: string[]): Promise<void> {
    await tables.runs.remove(runIds);
    await tables.dogs.remove(dogIds);
    await tables.dogDeletions.remove(dogIds);
  }

  function getReadFailures(): ReadFailures {
    const failures = Object.values(tables).map((table) => table.readFailures);
    return {
      recordCount: sumBy(failures, 'recordCount'),
      pageCount: hasListingFailed ? 1 : sumBy(failures, 'pageCount'),
    };
  }

  return { load, save, getReadFailures };
}

function toIds(records: readonly { id: string }[]): string[] {
  return records.map((record) => record.id);
}

function toIdRecords(ids: string[]): { id: string }[] {
  return ids.map((id) => ({ id }));
}
