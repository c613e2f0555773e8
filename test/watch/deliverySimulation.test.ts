// The last stage of delivery: the production WatchLink, store and storage engine, fed by an inbox that
// receives every run at least once and in any order. The Kotlin and Swift simulations test that guarantee.

import { createRandom } from '../../dev/sampleData/random';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import type { PhoneLinkModule } from '../../frontend/modules/watch-link';
import { createNativeWatchLink } from '../../frontend/services/nativeWatchLink';
import { selectDrafts } from '../../frontend/store/selectors';
import { openStore } from '../../frontend/store/store';
import { connectWatch } from '../../frontend/store/watchSync';
import sampleMessage from '../fixtures/watch/swift-message.json';

const RUN_COUNT = 10_000;
const BATCH_SIZE = 50;
const DUPLICATE_PROBABILITY = 0.2;
const KILL_PROBABILITY = 0.002;
const TIMEOUT_MS = 600_000;

const random = createRandom(1978);
const storage = createMemoryStorage(new Map());
const inbox = new Set<string>();

/** A phone process. After a kill, none of its pending or later operations completes. */
async function launchPhone() {
  let isAlive = true;
  let emitInboxChange: () => void = () => undefined;
  let finishDrain: (outcome: 'drained' | 'killed') => void = () => undefined;

  async function passKillPoint() {
    if (isAlive && random.drawBoolean(KILL_PROBABILITY)) {
      isAlive = false;
      finishDrain('killed');
    }
    if (!isAlive) await new Promise(() => undefined);
  }

  async function runBetweenKillPoints(operation: () => unknown) {
    await passKillPoint();
    await operation();
    await passKillPoint();
  }

  const nativeModule: PhoneLinkModule = {
    getInboxMessages: async () =>
      [...inbox].map((id) => ({ id, json: JSON.stringify({ ...sampleMessage, watchRunId: id }) })),
    async removeInboxMessage(id) {
      await runBetweenKillPoints(() => inbox.delete(id));
      if (inbox.size === 0) finishDrain('drained');
    },
    sendDogs: async () => undefined,
    getStatus: async () => ({ paired: true, installed: true, reachable: true }),
    addListener(eventName, listener) {
      if (eventName === 'onInboxChange') emitInboxChange = listener;
      return { remove: () => undefined };
    },
  };
  const setItem = (key: string, value: string) => runBetweenKillPoints(() => storage.setItem(key, value));
  connectWatch(await openStore({ ...storage, setItem }, random.drawId), createNativeWatchLink(nativeModule));

  function drainInbox() {
    return new Promise<'drained' | 'killed'>((resolve) => {
      finishDrain = resolve;
      emitInboxChange();
    });
  }

  return { drainInbox };
}

function duplicateAndShuffle(ids: string[]): string[] {
  return [...ids, ...ids.filter(() => random.drawBoolean(DUPLICATE_PROBABILITY))]
    .map((id) => ({ id, sortKey: random.drawBetween(0, 1) }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ id }) => id);
}

jest.setTimeout(TIMEOUT_MS);

it('stores each of 10,000 runs exactly once, despite duplicates, reordering and kills', async () => {
  const expectedIds = Array.from({ length: RUN_COUNT }, (_, index) => `run-${index}`);
  const arrivals = duplicateAndShuffle(expectedIds);
  let phone = await launchPhone();
  let killCount = 0;

  while (arrivals.length > 0 || inbox.size > 0) {
    for (const id of arrivals.splice(0, BATCH_SIZE)) inbox.add(id);
    if ((await phone.drainInbox()) === 'killed') {
      killCount += 1;
      phone = await launchPhone();
    }
  }

  const reopenedStore = await openStore(storage, random.drawId);
  const storedIds = selectDrafts(reopenedStore.getState()).map((run) => run.watchRunId);
  expect(storedIds.sort()).toEqual(expectedIds.sort());
  expect(killCount).toBeGreaterThan(50);
});
