// The Swift tests write this fixture, and fail if it differs from what the Apple Watch app sends.

import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { saveDog } from '../../frontend/store/saveThunks';
import { selectDrafts } from '../../frontend/store/selectors';
import { openStore } from '../../frontend/store/store';
import { receiveWatchMessage } from '../../frontend/store/watchSync';
import { buildDog } from '../support/builders';

it('imports a message from the Swift code as a draft', async () => {
  const json = readFileSync(require.resolve('../fixtures/watch/swift-message.json'), 'utf8');
  const dog = buildDog({ id: '0b9c6a52-7d1e-4f3a-9c44-5e2f8a1d6b70' });
  const store = await openStore(createMemoryStorage(new Map()), randomUUID);
  store.dispatch(saveDog(dog));

  await store.dispatch(receiveWatchMessage(json));

  expect(selectDrafts(store.getState())).toMatchObject([
    {
      watchRunId: 'e4a1f0c3-52b8-4d67-a9e0-13c7b5d28f94',
      dogId: dog.id,
      kind: 'show',
      date: '2026-06-13',
      timeS: 41.23,
      courseFaults: 5,
      refusals: 1,
      eliminated: false,
      events: [
        { type: 'fault', atS: 8.07 },
        { type: 'refusal', atS: 21 },
      ],
    },
  ]);
});
