// An in-memory stand-in for the native module on both devices, and for the radio between them.
// Its state is kept in storage, so reloading the page is the same as killing both apps.

import type { InboxMessage, PhoneLinkModule, WearLinkModule } from '@ringbook/phone/modules/watch-link';
import { createNativeWatchLink } from '@ringbook/phone/services/nativeWatchLink';
import type { WatchLink } from '@ringbook/phone/services/watchLink';

const STORAGE_KEY = 'ringbook-dev:watch';
const MALFORMED_MESSAGE: InboxMessage = { id: 'malformed', json: '{"watchRunId":"truncated' };

export interface SimulatorState {
  isInRange: boolean;
  deliversTwice: boolean;
  phoneDogsJson: string | null;
  watchDogsJson: string | null;
  sessionJson: string | null;
  outbox: InboxMessage[];
  inbox: InboxMessage[];
  lastRun: InboxMessage | null;
}

export interface WatchSimulator {
  phoneLink: WatchLink;
  wearLink: WearLinkModule;
  getState(): SimulatorState;
  subscribe(listener: () => void): () => void;
  setInRange(isInRange: boolean): void;
  setDeliversTwice(deliversTwice: boolean): void;
  resendLastRun(): void;
  sendMalformedMessage(): void;
}

const INITIAL_STATE: SimulatorState = {
  isInRange: true,
  deliversTwice: false,
  phoneDogsJson: null,
  watchDogsJson: null,
  sessionJson: null,
  outbox: [],
  inbox: [],
  lastRun: null,
};

/** The state field whose change fires each native event. */
const EVENT_FIELDS = {
  onInboxChange: 'inbox',
  onStatusChange: 'isInRange',
  onDogsChange: 'watchDogsJson',
  onOutboxChange: 'outbox',
} as const;

export function createWatchSimulator(
  storage: Pick<Storage, 'getItem' | 'setItem'> = localStorage,
): WatchSimulator {
  let state: SimulatorState = { ...INITIAL_STATE, ...JSON.parse(storage.getItem(STORAGE_KEY) ?? '{}') };
  const listeners = new Set<(previousState: SimulatorState) => void>();

  function updateState(changes: Partial<SimulatorState>): void {
    const previousState = state;
    const nextState = exchangeMessages({ ...state, ...changes });
    storage.setItem(STORAGE_KEY, JSON.stringify(nextState));
    state = nextState;
    listeners.forEach((listener) => listener(previousState));
  }

  function subscribe(listener: (previousState: SimulatorState) => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function addListener(eventName: keyof typeof EVENT_FIELDS, listener: () => void): { remove(): void } {
    const field = EVENT_FIELDS[eventName];
    const remove = subscribe((previousState) => {
      if (previousState[field] !== state[field]) listener();
    });
    return { remove };
  }

  function enqueueMessage(message: InboxMessage): void {
    updateState({ outbox: [...omitMessage(state.outbox, message.id), message] });
  }

  const phoneModule: PhoneLinkModule = {
    getInboxMessages: async () => state.inbox,
    removeInboxMessage: async (id) => updateState({ inbox: omitMessage(state.inbox, id) }),
    sendDogs: async (json) => updateState({ phoneDogsJson: json }),
    getStatus: async () => ({ paired: true, installed: true, reachable: state.isInRange }),
    addListener,
  };

  const wearLink: WearLinkModule = {
    readSession: () => state.sessionJson,
    writeSession: (json) => updateState({ sessionJson: json }),
    readDogs: () => state.watchDogsJson,
    enqueueRun(id, json) {
      enqueueMessage({ id, json });
      updateState({ lastRun: { id, json } });
    },
    getOutboxCount: () => state.outbox.length,
    addListener,
  };

  return {
    phoneLink: createNativeWatchLink(phoneModule),
    wearLink,
    getState: () => state,
    subscribe,
    setInRange: (isInRange) => updateState({ isInRange }),
    setDeliversTwice: (deliversTwice) => updateState({ deliversTwice }),
    resendLastRun() {
      if (state.lastRun) enqueueMessage(state.lastRun);
    },
    sendMalformedMessage: () => enqueueMessage(MALFORMED_MESSAGE),
  };
}

/** While in range, the dog list reaches the watch and the outbox moves to the phone's inbox. */
function exchangeMessages(state: SimulatorState): SimulatorState {
  if (!state.isInRange) return state;
  const stateWithDogs = { ...state, watchDogsJson: state.phoneDogsJson };
  if (state.outbox.length === 0) return stateWithDogs;
  const duplicates = state.deliversTwice ? state.outbox : [];
  return { ...stateWithDogs, outbox: [], inbox: [...state.inbox, ...state.outbox, ...duplicates] };
}

function omitMessage(messages: InboxMessage[], id: string): InboxMessage[] {
  return messages.filter((message) => message.id !== id);
}
