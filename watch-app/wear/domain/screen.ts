// The visible screen is derived from the session, so a relaunch returns to the same one.

import type { WatchDog } from '../../../frontend/domain/watchMessage';
import { isStopped, type Session, type TimedRun } from './session';

export type Screen =
  { name: 'pickDog' } | { name: 'ready'; dog: WatchDog } | { name: 'running' | 'done'; run: TimedRun };

export function selectScreen({ dogId, run }: Session, dogs: WatchDog[]): Screen {
  if (run) return { name: isStopped(run) ? 'done' : 'running', run };
  const dog = dogs.find(({ id }) => id === dogId);
  return dog ? { name: 'ready', dog } : { name: 'pickDog' };
}
