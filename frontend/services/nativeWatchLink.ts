// The production WatchLink. It drains the native module's inbox and caches the pairing status.

import isEqual from 'lodash/isEqual';
import type { PhoneLinkModule } from '../modules/watch-link';
import type { WatchLink, WatchMessageHandler, WatchStatus } from './watchLink';

export const INBOX_RETRY_DELAY_MS = 10_000;

export function createNativeWatchLink(module: PhoneLinkModule): WatchLink {
  let status: WatchStatus = { paired: false, installed: false, reachable: false };
  const statusListeners = new Set<() => void>();

  function setStatus(nextStatus: WatchStatus): void {
    if (isEqual(nextStatus, status)) return;
    status = nextStatus;
    statusListeners.forEach((listener) => listener());
  }

  function refreshStatus(): void {
    module.getStatus().then(setStatus, (error: unknown) => console.warn('WatchLink.getStatus failed', error));
  }

  module.addListener('onStatusChange', refreshStatus);
  refreshStatus();

  return {
    onMessage: (handler) => subscribeToInbox(module, handler),
    sendDogs(dogs) {
      module.sendDogs(JSON.stringify(dogs)).catch((error: unknown) => {
        console.warn('WatchLink.sendDogs failed', error);
      });
    },
    status: () => status,
    onStatusChange(listener) {
      statusListeners.add(listener);
      return () => statusListeners.delete(listener);
    },
  };
}

/** Passes messages to `handler` one at a time, and removes each only after `handler` resolves. */
function subscribeToInbox(module: PhoneLinkModule, handler: WatchMessageHandler): () => void {
  let isSubscribed = true;
  let lastDrain = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRetry(error: unknown): void {
    console.warn(`Watch inbox delivery failed; retrying in ${INBOX_RETRY_DELAY_MS} ms`, error);
    clearTimeout(retryTimer);
    if (isSubscribed) retryTimer = setTimeout(enqueueDrain, INBOX_RETRY_DELAY_MS);
  }

  async function drainInbox(): Promise<void> {
    for (const { id, json } of await module.getInboxMessages()) {
      if (!isSubscribed) return;
      // Caught per message, so that one failure does not block the messages behind it.
      try {
        await handler(json);
        await module.removeInboxMessage(id);
      } catch (error) {
        scheduleRetry(error);
      }
    }
  }

  function enqueueDrain(): void {
    lastDrain = lastDrain.then(drainInbox).catch(scheduleRetry);
  }

  const subscription = module.addListener('onInboxChange', enqueueDrain);
  enqueueDrain();

  return () => {
    isSubscribed = false;
    clearTimeout(retryTimer);
    subscription.remove();
  };
}
