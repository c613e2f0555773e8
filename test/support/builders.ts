// Valid records with plain defaults, so that a test states only what it is about.

import { randomUUID } from 'node:crypto';
import { createBlankDog, type Dog } from '../../frontend/domain/dog';
import { createBlankRun } from '../../frontend/domain/newRun';
import type { FaultEvent, Run } from '../../frontend/domain/run';

let nextTimestamp = Date.UTC(2025, 0, 1);

export function buildDog(fields: Partial<Dog> = {}): Dog {
  return { ...createBlankDog(randomUUID(), nextTimestamp++), name: 'Fern', grade: 3, ...fields };
}

/** A confirmed, clear show run. Runs on one date sort in the order they were built. */
export function buildRun(dog: Dog | null, fields: Partial<Run> = {}): Run {
  const run = createBlankRun({ createId: randomUUID, nowMs: nextTimestamp++ }, '2025-06-14');
  return { ...run, dogId: dog?.id ?? null, status: 'confirmed', ...fields };
}

export function buildRuns(count: number, dog: Dog, fields: Partial<Run> = {}) {
  return Array.from({ length: count }, () => buildRun(dog, fields));
}

/** A first place in a standard Agility class at a Kennel Club show, at the dog's grade. */
export function buildWin(dog: Dog, fields: Partial<Run> = {}) {
  return buildRun(dog, { showKind: 'kennelClub', grade: dog.grade, placing: 1, ...fields });
}

export function buildEvent(fields: Partial<FaultEvent> = {}): FaultEvent {
  return { id: randomUUID(), type: 'fault', atS: null, cause: null, ...fields };
}
