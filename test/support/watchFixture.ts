import { createWatchSimulator } from '../../dev/watch/watchSimulator';

/** A simulator that starts empty and persists nothing. */
export function createTestSimulator() {
  return createWatchSimulator({ getItem: () => null, setItem: () => undefined });
}
