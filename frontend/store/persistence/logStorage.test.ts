import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import { generateLog } from '../../../dev/sampleData/generateLog';
import { toStorageEntries } from '../../../dev/sampleData/toStorageEntries';
import expectedLog from '../../../test/fixtures/format-1/log.json';
import storedEntries from '../../../test/fixtures/format-1/storage.json';
import { logbookArbitrary, runArbitrary } from '../../../test/support/arbitraries';
import { buildDog, buildRun, buildRuns } from '../../../test/support/builders';
import { launchStore, readLog, sortLog } from '../../../test/support/storeHarness';
import { recordsSaved, runDeleted } from '../logSlice';
import { saveRun } from '../saveThunks';
import { selectDogRuns } from '../selectors';
import { waitUntilSaved } from '../store';

test('opens storage written in format 1', async () => {
  const { store, getLog } = await launchStore(new Map(Object.entries(storedEntries)));
  expect(getLog()).toEqual(expectedLog);
  expect(store.getState()).toMatchObject({
    log: { removedWatchRunIds: ['discarded'], malformedWatchMessages: ['{"watchRunId":'] },
    settings: { entitlement: { unlocked: true }, lastBackupAt: 1750000000000 },
    timer: { active: { stopwatch: { marks: [{ type: 'fault', atS: 4 }] } } },
    storageStatus: { readFailures: { recordCount: 0, pageCount: 0 } },
  });
});

test('any log is the same after a restart', () =>
  fc.assert(
    fc.asyncProperty(logbookArbitrary, async (log) => {
      expect(await readLog(await toStorageEntries(log))).toEqual(sortLog(log));
    }),
  ));

test('any sequence of saves and deletions is the same after a restart', () => {
  const dogs = [buildDog(), buildDog()];
  const stepArbitrary = fc.record({
    id: fc.constantFrom(...buildRuns(6, dogs[0]).map((run) => run.id)),
    dogId: fc.constantFrom(...dogs.map((dog) => dog.id)),
    run: fc.option(runArbitrary),
  });
  return fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 20, size: 'max' }), async (steps) => {
      const disk = await toStorageEntries({ dogs, runs: [] });
      const { store, commitAction } = await launchStore(disk);
      const expectedRuns = new Map();
      for (const { id, dogId, run } of steps) {
        if (run) expectedRuns.set(id, { ...run, id, dogId });
        else expectedRuns.delete(id);
        await commitAction(run ? recordsSaved({ dogs: [], runs: [expectedRuns.get(id)] }) : runDeleted(id));
      }
      const relaunch = await launchStore(disk);
      expect(relaunch.getLog()).toEqual(sortLog({ dogs, runs: [...expectedRuns.values()] }));
      expect(selectDogRuns(store.getState(), dogs[0].id)).toEqual(
        selectDogRuns(relaunch.store.getState(), dogs[0].id),
      );
    }),
    { numRuns: 100 },
  );
});

describe('with 5,000 runs stored', () => {
  const log = generateLog(5000, 3);

  test('every page is over the iOS inline limit and far under the Android row limit', async () => {
    const byteCounts = [...(await toStorageEntries(log)).values()].map((value) => Buffer.byteLength(value));
    expect(Math.min(...byteCounts)).toBeGreaterThan(1024);
    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(32_000);
  });

  test('a launch writes nothing', async () => {
    const { store, writes } = await launchStore(await toStorageEntries(log));
    await store.dispatch(waitUntilSaved());
    expect(writes).toEqual([]);
  });

  test('no save writes more than 64 KB, even as every run in a page grows', async () => {
    const { commitAction, writes } = await launchStore(await toStorageEntries(log));
    for (const run of [buildRun(log.dogs[0]), ...log.runs.slice(0, 300)]) {
      await commitAction(saveRun({ ...run, notes: '犬'.repeat(500) }));
      const byteCount = sumBy(writes.splice(0), ({ value }) => Buffer.byteLength(value));
      expect(byteCount).toBeGreaterThan(0);
      expect(byteCount).toBeLessThanOrEqual(64_000);
    }
  });
});
