// The phone's interface to a paired watch.

import type { WatchDog } from '../domain/watchMessage';

export interface WatchStatus {
  paired: boolean;
  installed: boolean;
  reachable: boolean;
}

/** Receives one unvalidated JSON message. Resolves once it is on disk; until then it may be redelivered. */
export type WatchMessageHandler = (json: string) => Promise<void>;

export interface WatchLink {
  /** Delivers queued and future messages to `handler`. Returns an unsubscribe function. */
  onMessage(handler: WatchMessageHandler): () => void;
  /** Replaces the watch's dog list. Returns immediately; the link delivers it when it can. */
  sendDogs(dogs: WatchDog[]): void;
  /** The last known status. The same object is returned until the status changes. */
  status(): WatchStatus;
  /** Returns an unsubscribe function. */
  onStatusChange(listener: () => void): () => void;
}
