// The JSON that the watch stores and exchanges. Only types come from the phone's schemas, to leave zod out.

import { getElapsedSeconds, isEliminated } from '../../../frontend/domain/stopwatch';
import type { WatchDog, WatchMessage } from '../../../frontend/domain/watchMessage';
import { INITIAL_SESSION, type Session, type TimedRun } from './session';

const SESSION_VERSION = 1;

interface StoredSession {
  version: number;
  session: Session;
}

export function serializeRun({ watchRunId, dog, kind, stopwatch }: TimedRun, nowMs: number): string {
  const message: WatchMessage = {
    watchRunId,
    dogId: dog.id,
    kind,
    startedAt: new Date(stopwatch.startedAtMs).toISOString(),
    timeS: getElapsedSeconds(stopwatch, nowMs),
    events: stopwatch.marks,
    eliminated: isEliminated(stopwatch),
  };
  return JSON.stringify(message);
}

export function serializeSession(session: Session): string {
  const stored: StoredSession = { version: SESSION_VERSION, session };
  return JSON.stringify(stored);
}

/** Only serializeSession writes `json`, and atomically, so its version identifies its shape. */
export function parseSession(json: string | null): Session {
  if (json === null) return INITIAL_SESSION;
  const stored: StoredSession = JSON.parse(json);
  if (stored.version !== SESSION_VERSION) throw new Error(`Unsupported session version: ${stored.version}`);
  return stored.session;
}

export function parseDogs(json: string | null): WatchDog[] {
  const dogs: unknown = JSON.parse(json ?? '[]');
  if (!Array.isArray(dogs) || !dogs.every(isWatchDog)) throw new Error('json is not an array of WatchDog');
  return dogs;
}

function isWatchDog(value: Partial<WatchDog> | null): value is WatchDog {
  return typeof value?.id === 'string' && typeof value.name === 'string';
}
