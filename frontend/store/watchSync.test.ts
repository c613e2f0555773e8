import { toStorageEntries } from '../../dev/sampleData/toStorageEntries';
import { buildDog } from '../../test/support/builders';
import { launchStore, readLog } from '../../test/support/storeHarness';
import { dogDeleted, runDeleted } from './logSlice';
import { saveDog } from './saveThunks';
import { connectWatch, receiveWatchMessage } from './watchSync';

const dog = buildDog({ callName: 'Fernie' });
const MESSAGE = {
  watchRunId: 'w1',
  dogId: dog.id,
  kind: 'show',
  startedAt: '2025-06-14T10:00:00Z',
  timeS: 36.2,
  events: [
    { type: 'fault', atS: 4 },
    { type: 'refusal', atS: 9.5 },
  ],
  eliminated: false,
};

const createDisk = () => toStorageEntries({ dogs: [dog], runs: [] });

/** Launches the app, delivers one message and returns what is then on disk. */
async function deliverMessage(disk, fields = {}) {
  const { store } = await launchStore(disk);
  await store.dispatch(receiveWatchMessage(JSON.stringify({ ...MESSAGE, ...fields })));
  return (await readLog(disk)).runs;
}

test('a message is on disk as a draft by the time its handler resolves', async () => {
  expect(await deliverMessage(await createDisk())).toMatchObject([
    {
      status: 'draft',
      source: 'watch',
      dogId: dog.id,
      timeS: 36.2,
      courseFaults: 5,
      refusals: 1,
      events: MESSAGE.events,
    },
  ]);
});

test.each([
  ['an unknown dog leaves the dog unset', { dogId: 'deleted' }, { dogId: null }],
  ['a time past 999.99 s leaves the time unset', { timeS: 5400 }, { timeS: null }],
  [
    'the date is the local day on which the run started',
    { startedAt: '2025-06-14T23:30:00Z' },
    { date: '2025-06-15' },
  ],
])('%s', async (_description, fields, expectedFields) => {
  expect(await deliverMessage(await createDisk(), fields)).toMatchObject([expectedFields]);
});

test('a resend after a restart adds nothing', async () => {
  const disk = await createDisk();
  await deliverMessage(disk);
  expect(await deliverMessage(disk)).toHaveLength(1);
});

test.each([
  ['the draft', (draft) => runDeleted(draft.id)],
  ['its dog', () => dogDeleted(dog.id)],
])('a resend after deleting %s does not restore the run', async (_description, createAction) => {
  const disk = await createDisk();
  const [draft] = await deliverMessage(disk);
  await (await launchStore(disk)).commitAction(createAction(draft));
  expect(await deliverMessage(disk)).toEqual([]);
});

test('a malformed message is set aside and does not block the next', async () => {
  const disk = await createDisk();
  await deliverMessage(disk, { timeS: 'fast' });
  expect(await deliverMessage(disk)).toHaveLength(1);
  expect((await launchStore(disk)).store.getState().log.malformedWatchMessages).toEqual([
    expect.stringContaining('fast'),
  ]);
});

test('the watch is sent the active dogs at launch and when they change', async () => {
  const { store } = await launchStore(await createDisk());
  const sendDogs = jest.fn();
  connectWatch(store, { sendDogs, onMessage: jest.fn() });
  store.dispatch(saveDog({ ...dog, archived: true }));
  expect(sendDogs.mock.calls).toEqual([[[{ id: dog.id, name: 'Fernie' }]], [[]]]);
});
