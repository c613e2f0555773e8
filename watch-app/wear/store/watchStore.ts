// Holds the watch's state, and performs each action's side effects: outbox, haptic and save.

import type { WatchDog } from '../../../frontend/domain/watchMessage';
import { selectHapticCue } from '../domain/hapticCue';
import { parseDogs, parseSession, serializeRun, serializeSession } from '../domain/serialization';
import { INITIAL_SESSION, reduceSession, type Session, type SessionAction } from '../domain/session';
import type { WearServices } from '../services/wearServices';

export interface WatchState {
  session: Session;
  dogs: WatchDog[];
  outboxCount: number;
  hasWriteFailed: boolean;
}

export type Dispatch = (action: SessionAction) => void;

export interface WatchStore {
  getState(): WatchState;
  subscribe(listener: () => void): () => void;
  dispatch: Dispatch;
}

export function createWatchStore({
  link,
  playHaptic,
}: Pick<WearServices, 'link' | 'playHaptic'>): WatchStore {
  const listeners = new Set<() => void>();
  let state: WatchState = {
    session: readOrDefault(() => parseSession(link.readSession()), INITIAL_SESSION),
    hasWriteFailed: false,
    ...readLinkState(),
  };

  function readLinkState(): Pick<WatchState, 'dogs' | 'outboxCount'> {
    return {
      dogs: readOrDefault(() => parseDogs(link.readDogs()), []),
      outboxCount: link.getOutboxCount(),
    };
  }

  function updateState(changes: Partial<WatchState>): void {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  function subscribe(listener: () => void): () => void {
    const refreshLinkState = (): void => updateState(readLinkState());
    const subscriptions = [
      link.addListener('onDogsChange', refreshLinkState),
      link.addListener('onOutboxChange', refreshLinkState),
    ];
    listeners.add(listener);
    // An event may have fired between the first render and this subscription.
    refreshLinkState();
    return () => {
      listeners.delete(listener);
      subscriptions.forEach((subscription) => subscription.remove());
    };
  }

  function dispatch(action: SessionAction): void {
    const nowMs = Date.now();
    const { run } = state.session;
    const session = reduceSession(state.session, action, nowMs);
    if (session === state.session) return;

    // The run enters the outbox before it leaves the session, so a kill between the writes loses nothing.
    if (action.type === 'send' && run) {
      const isEnqueued = tryWrite(() => link.enqueueRun(run.watchRunId, serializeRun(run, nowMs)));
      if (!isEnqueued) return updateState({ hasWriteFailed: true });
    }
    playHaptic(selectHapticCue(action, session));
    const isSaved = tryWrite(() => link.writeSession(serializeSession(session)));
    updateState({ session, hasWriteFailed: !isSaved });
  }

  return { getState: () => state, subscribe, dispatch };
}

function readOrDefault<Value>(read: () => Value, defaultValue: Value): Value {
  try {
    return read();
  } catch (error) {
    console.warn('Watch storage read failed', error);
    return defaultValue;
  }
}

function tryWrite(write: () => void): boolean {
  try {
    write();
    return true;
  } catch (error) {
    console.warn('Watch storage write failed', error);
    return false;
  }
}
