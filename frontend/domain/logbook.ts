import type { Dog } from './dog';
import type { Run } from './run';

/** Dogs and runs as flat lists: the unit of backup and import. `runs` includes drafts. */
export interface Logbook {
  dogs: readonly Dog[];
  runs: readonly Run[];
}

/** The impure inputs needed to create a record. */
export interface RecordContext {
  createId: () => string;
  nowMs: number;
}

/** Strictly increasing per record, so that the newer edit wins a merge even if the clock was set back. */
export function getNextUpdatedAt(previous: { updatedAt: number }, nowMs: number): number {
  return Math.max(nowMs, previous.updatedAt + 1);
}
