import { toStorageEntries } from '../../../dev/sampleData/toStorageEntries';
import { buildDog, buildRun, buildRuns } from '../../../test/support/builders';
import { launchStore, readLog, sortLog } from '../../../test/support/storeHarness';
import { dogDeleted, recordsSaved, runDeleted } from '../logSlice';
import { waitUntilSaved } from '../store';
import { timerStarted } from '../timerSlice';

const [dog, otherDog] = [buildDog(), buildDog({ name: 'Moss' })];
const interleavedRuns = Array.from({ length: 500 }, (_, index) => buildRun(index % 2 ? dog : otherDog));
const log = { dogs: [dog, otherDog], runs: interleavedRuns };

describe('a kill after any write', () => {
  test('of a dog’s deletion leaves the dog wholly deleted', async () => {
    const { commitAction, writes, getLog } = await launchStore(await toStorageEntries(log));
    await commitAction(dogDeleted(dog.id));
    expect(writes.length).toBeGreaterThan(5);
    for (const { diskAfter } of writes) {
      const relaunch = await launchStore(diskAfter);
      await relaunch.store.dispatch(waitUntilSaved());
      expect(relaunch.getLog()).toEqual(getLog());
      expect([...diskAfter.values()].join()).not.toContain(dog.id);
    }
  });

  test('of a dog’s deletion still lets a backup restore it', async () => {
    const { commitAction, writes } = await launchStore(await toStorageEntries(log));
    await commitAction(dogDeleted(dog.id));
    for (const { diskAfter } of writes) {
      await (await launchStore(diskAfter)).commitAction(recordsSaved(log));
      expect(await readLog(diskAfter)).toEqual(sortLog(log));
    }
  });

  test('of an import leaves no run without its dog', async () => {
    const { commitAction, writes } = await launchStore(new Map());
    await commitAction(recordsSaved(log));
    expect(writes.length).toBeGreaterThan(3);
    for (const { diskAfter } of writes) expect((await readLog(diskAfter)).dogs).toEqual(sortLog(log).dogs);
  });

  test('of an edit that moves a run to another page leaves one edited copy', async () => {
    const runs = buildRuns(200, dog);
    const { commitAction, writes, getLog } = await launchStore(await toStorageEntries({ dogs: [dog], runs }));
    const writeCounts = [];
    for (const run of runs.slice(0, 5)) {
      await commitAction(
        recordsSaved({ dogs: [], runs: [{ ...run, notes: 'é'.repeat(500), updatedAt: run.updatedAt + 1 }] }),
      );
      writeCounts.push(writes.length);
      for (const { diskAfter } of writes.splice(0)) expect(await readLog(diskAfter)).toEqual(getLog());
    }
    expect(writeCounts).toContain(2);
  });

  test('of a timed run leaves the run and no timer', async () => {
    const run = buildRun(dog);
    const { commitAction, writes } = await launchStore(await toStorageEntries({ dogs: [dog], runs: [] }));
    await commitAction(timerStarted({ runId: run.id, dogId: dog.id, nowMs: 1 }));
    await commitAction(recordsSaved({ dogs: [], runs: [run] }));
    expect(writes).toHaveLength(3);
    for (const { diskAfter } of writes.slice(1)) {
      const { store, getLog } = await launchStore(diskAfter);
      expect([getLog().runs, store.getState().timer.active]).toEqual([[run], null]);
    }
  });

  test('of a discarded draft leaves its watchRunId remembered', async () => {
    const draft = buildRun(dog, { status: 'draft', watchRunId: 'w1' });
    const { commitAction, writes } = await launchStore(
      await toStorageEntries({ dogs: [dog], runs: [draft] }),
    );
    await commitAction(runDeleted(draft.id));
    expect(writes).toHaveLength(2);
    for (const { diskAfter } of writes) {
      expect((await launchStore(diskAfter)).store.getState().log.removedWatchRunIds).toEqual(['w1']);
    }
  });
});

describe('a failing write', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function startFailingSave(failureCount) {
    const disk = new Map();
    let attemptCount = 0;
    async function setItem(key, value) {
      if (attemptCount++ < failureCount) throw new Error('Injected write failure');
      disk.set(key, value);
    }
    const { store, commitAction } = await launchStore(disk, { setItem });
    const onSaved = jest.fn();
    commitAction(recordsSaved({ dogs: [dog], runs: [] })).then(onSaved);
    await jest.advanceTimersByTimeAsync(60_000);
    return { disk, onSaved, isReported: store.getState().storageStatus.isWriteFailing };
  }

  test('is retried until it succeeds', async () => {
    const { disk, isReported } = await startFailingSave(5);
    expect([(await readLog(disk)).dogs, isReported]).toEqual([[dog], false]);
  });

  test('is reported, and never counted as saved, while it keeps failing', async () => {
    const { onSaved, isReported } = await startFailingSave(Infinity);
    expect(isReported).toBe(true);
    expect(onSaved).not.toHaveBeenCalled();
  });

  test('is followed by a short value, which makes iOS rewrite its manifest', async () => {
    const { disk } = await startFailingSave(1);
    expect([...disk.values()].at(-1).length).toBeLessThanOrEqual(1024);
  });
});
