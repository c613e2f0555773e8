import { toStorageEntries } from '../../../dev/sampleData/toStorageEntries';
import { buildDog, buildRun, buildRuns } from '../../../test/support/builders';
import { findPageKey, launchStore, readLog, sortLog } from '../../../test/support/storeHarness';
import { saveRun } from '../saveThunks';
import { readFailuresAcknowledged } from '../settingsSlice';

const dog = buildDog();
const runs = buildRuns(400, dog);
const newRun = buildRun(dog);
const createDisk = () => toStorageEntries({ dogs: [dog], runs });
const failRead = () => Promise.reject(new Error('Injected read failure'));

afterEach(() => jest.useRealTimers());

describe.each([
  ['is truncated', (line) => line.slice(0, 60)],
  ['fails validation', (line) => line.replace('"Agility"', '"Flyball"')],
  ['makes its decoder throw', (line) => line.replace('[],', 'null,')],
  ['has a newer format version', (line) => line.replace('[1,', '[2,')],
])('a record that %s', (_description, corruptLine) => {
  async function launchWithCorruptLine() {
    const disk = await createDisk();
    const key = findPageKey(disk, 'run');
    const [firstLine, ...otherLines] = disk.get(key).split('\n');
    disk.set(key, [corruptLine(firstLine), ...otherLines].join('\n'));
    return { ...(await launchStore(disk)), key, line: corruptLine(firstLine) };
  }

  test('costs that record alone', async () => {
    const { store, getLog } = await launchWithCorruptLine();
    expect(getLog()).toEqual(sortLog({ dogs: [dog], runs: runs.slice(1) }));
    expect(store.getState().storageStatus.readFailures).toEqual({ recordCount: 1, pageCount: 0 });
  });

  test('is kept when its page is rewritten', async () => {
    const { commitAction, writes, key, line } = await launchWithCorruptLine();
    await commitAction(saveRun({ ...runs[1], notes: 'edited' }));
    expect(writes).toMatchObject([{ key, value: expect.stringContaining(`${line}\n`) }]);
  });
});

test.each([
  [
    'a page read that fails',
    (disk) => ({ getItem: async (key) => (key === findPageKey(disk, 'run') ? failRead() : disk.get(key)) }),
  ],
  ['every read failing', () => ({ getItem: failRead })],
  ['every read returning null', () => ({ getItem: async () => null })],
  ['a key listing that fails', () => ({ getAllKeys: failRead })],
])('saving after %s overwrites nothing', async (_description, createOverrides) => {
  const disk = await createDisk();
  const { store, commitAction } = await launchStore(disk, createOverrides(disk));
  expect(store.getState().storageStatus.readFailures.pageCount).toBeGreaterThan(0);
  await commitAction(saveRun(newRun));
  const log = await readLog(disk);
  expect([log.dogs, log.runs.length]).toEqual([[dog], 401]);
});

test('a read that fails once is retried', async () => {
  const disk = await createDisk();
  const getItem = jest.fn(async (key) => disk.get(key)).mockImplementationOnce(failRead);
  expect((await launchStore(disk, { getItem })).getLog()).toEqual(sortLog({ dogs: [dog], runs }));
});

test('a read that takes a minute does not time out', async () => {
  const disk = await createDisk();
  jest.useFakeTimers();
  const launch = launchStore(disk, {
    getAllKeys: () => new Promise((resolve) => setTimeout(resolve, 60_000, [...disk.keys()])),
  });
  await jest.advanceTimersByTimeAsync(60_000);
  expect((await launch).getLog().runs).toHaveLength(400);
});

describe('an unreadable dog record', () => {
  async function createDiskWithCorruptDog() {
    const disk = await createDisk();
    const key = findPageKey(disk, 'dog');
    const intactPage = disk.get(key);
    return { disk: disk.set(key, 'corrupt'), repairDisk: () => disk.set(key, intactPage) };
  }

  test('leaves its runs under a placeholder', async () => {
    const log = await readLog((await createDiskWithCorruptDog()).disk);
    expect(log.dogs).toMatchObject([{ id: dog.id, name: 'Unnamed dog' }]);
    expect(log.runs).toHaveLength(400);
  });

  test('leaves its drafts under a placeholder', async () => {
    const disk = await toStorageEntries({ dogs: [dog], runs: [buildRun(dog, { status: 'draft' })] });
    disk.set(findPageKey(disk, 'dog'), 'corrupt');
    expect((await readLog(disk)).dogs).toMatchObject([{ id: dog.id, name: 'Unnamed dog' }]);
  });

  test('is reported again if it recurs after a clean launch', async () => {
    const { disk, repairDisk } = await createDiskWithCorruptDog();
    await (await launchStore(disk)).commitAction(readFailuresAcknowledged({ recordCount: 1, pageCount: 0 }));
    repairDisk();
    expect((await launchStore(disk)).store.getState().settings.acknowledgedReadFailures).toBeNull();
  });
});
