// Opens the real store over an in-memory disk with injectable faults.

import { randomUUID } from 'node:crypto';
import sortBy from 'lodash/sortBy';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import type { Logbook } from '../../frontend/domain/logbook';
import type { KeyValueStorage } from '../../frontend/services/keyValueStorage';
import { selectLogbook } from '../../frontend/store/selectors';
import { openStore, waitUntilSaved } from '../../frontend/store/store';

export type Disk = Map<string, string>;

export async function launchStore(disk: Disk, overrides: Partial<KeyValueStorage> = {}) {
  const writes: { key: string; value: string; diskAfter: Disk }[] = [];
  async function setItem(key: string, value: string) {
    disk.set(key, value);
    writes.push({ key, value, diskAfter: new Map(disk) });
  }
  const store = await openStore({ ...createMemoryStorage(disk), setItem, ...overrides }, randomUUID);

  async function commitAction(action: unknown) {
    const result = store.dispatch(action as never);
    await store.dispatch(waitUntilSaved());
    return result;
  }

  return { store, writes, commitAction, getLog: () => sortLog(selectLogbook(store.getState())) };
}

/** What a fresh launch finds on `disk`. */
export async function readLog(disk: Disk) {
  return (await launchStore(new Map(disk))).getLog();
}

export function sortLog({ dogs, runs }: Logbook) {
  return { dogs: sortBy(dogs, 'id'), runs: sortBy(runs, 'id') };
}

export function findPageKey(disk: Disk, table: string) {
  return [...disk.keys()].find((key) => key.startsWith(`ringbook:${table}:`))!;
}
