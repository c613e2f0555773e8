import { createTestSimulator } from '../../../test/support/watchFixture';
import { INITIAL_SESSION } from '../domain/session';
import { createWatchStore, type WatchStore } from './watchStore';

function createFixture() {
  const simulator = createTestSimulator();
  simulator.setInRange(false);
  const link = simulator.wearLink;
  return { link, launchStore: () => createWatchStore({ link, playHaptic: jest.fn() }) };
}

function timeRun(store: WatchStore) {
  store.dispatch({ type: 'start', dog: { id: 'dog-1', name: 'Fern' }, watchRunId: 'run-1' });
  store.dispatch({ type: 'stop', pressedAtMs: Date.now() });
}

function throwDiskFull(): never {
  throw new Error('ENOSPC');
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

it('keeps the run and reports the failure if the outbox write fails', () => {
  const { link, launchStore } = createFixture();
  const store = launchStore();
  timeRun(store);
  link.enqueueRun = throwDiskFull;
  store.dispatch({ type: 'send' });
  expect(store.getState()).toMatchObject({ hasWriteFailed: true, session: { run: { watchRunId: 'run-1' } } });
});

it('still times and sends a run while session writes fail', () => {
  const { link, launchStore } = createFixture();
  link.writeSession = throwDiskFull;
  const store = launchStore();
  timeRun(store);
  store.dispatch({ type: 'send' });
  expect(link.getOutboxCount()).toBe(1);
});

it('sends the same run again if it was killed between the outbox and session writes', () => {
  const { link, launchStore } = createFixture();
  const enqueueRun = jest.spyOn(link, 'enqueueRun');
  timeRun(launchStore());
  jest.spyOn(link, 'writeSession').mockImplementationOnce(throwDiskFull);
  launchStore().dispatch({ type: 'send' });
  launchStore().dispatch({ type: 'send' });
  expect(enqueueRun).toHaveBeenCalledTimes(2);
  expect(enqueueRun.mock.calls[1]).toEqual(enqueueRun.mock.calls[0]);
});

it.each(['{', '{"version":99}'])('starts a new session if the stored one is %s', (json) => {
  const { link, launchStore } = createFixture();
  link.writeSession(json);
  expect(launchStore().getState().session).toEqual(INITIAL_SESSION);
});

it.each(['{', '{}', '[null]', '[{"id":1}]'])('shows no dogs if the stored list is %s', (json) => {
  const { link, launchStore } = createFixture();
  link.readDogs = () => json;
  expect(launchStore().getState().dogs).toEqual([]);
});
