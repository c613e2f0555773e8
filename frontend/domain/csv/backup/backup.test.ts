import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import expectedLog from '../../../../test/fixtures/format-1/log.json';
import {
  dogArbitrary,
  eventArbitrary,
  logbookArbitrary,
  openingBalanceArbitrary,
  runArbitrary,
} from '../../../../test/support/arbitraries';
import { buildDog, buildRun, buildRuns } from '../../../../test/support/builders';
import { planTextImport } from '../../../../test/support/importText';
import { sortLog } from '../../../../test/support/storeHarness';
import { dogSchema, openingBalanceSchema } from '../../dog';
import { faultEventSchema, runSchema } from '../../run';
import { writeBackup } from './writeBackup';

const dog = buildDog();

async function restoreOnEmptyPhone(text) {
  const plan = await planTextImport(text);
  return sortLog({ dogs: plan.newDogs, runs: plan.newRuns });
}

test('restoring on an empty phone gives exactly the same log', () =>
  fc.assert(
    fc.asyncProperty(logbookArbitrary, async (log) => {
      expect(await restoreOnEmptyPhone(await writeBackup(log))).toEqual(sortLog(log));
    }),
  ));

test.each([
  ['dog', dogArbitrary, dogSchema],
  ['opening balance', openingBalanceArbitrary, openingBalanceSchema],
  ['run', runArbitrary, runSchema],
  ['fault event', eventArbitrary, faultEventSchema],
])('the round-trip property generates every field of a %s', (_name, arbitrary, schema) => {
  expect(Object.keys(fc.sample(arbitrary, 1)[0]).sort()).toEqual(Object.keys(schema.shape).sort());
});

test('restores a format 1 backup', async () => {
  const text = readFileSync(require.resolve('../../../../test/fixtures/format-1/backup.csv'), 'utf8');
  expect(await restoreOnEmptyPhone(text)).toEqual(expectedLog);
});

test('restores a backup whose dates a UK spreadsheet rewrote', async () => {
  const log = { dogs: [dog], runs: [buildRun(dog, { date: '2025-06-07' })] };
  expect(await restoreOnEmptyPhone((await writeBackup(log)).replace('2025-06-07', '07/06/2025'))).toEqual(
    log,
  );
});

test('merges by id and keeps the newer edit', async () => {
  const [newerHere, newerInBackup, onlyHere, onlyInBackup] = buildRuns(4, dog);
  const editRun = (run) => ({ ...run, notes: 'edited', updatedAt: run.updatedAt + 1 });
  const text = await writeBackup({ dogs: [dog], runs: [newerHere, editRun(newerInBackup), onlyInBackup] });
  expect(
    await planTextImport(text, { dogs: [dog], runs: [editRun(newerHere), newerInBackup, onlyHere] }),
  ).toMatchObject({
    newDogs: [],
    updatedDogs: [],
    newRuns: [onlyInBackup],
    updatedRuns: [editRun(newerInBackup)],
    duplicateCount: 1,
  });
});

describe('a damaged backup', () => {
  const createBackup = () => writeBackup({ dogs: [dog], runs: buildRuns(3, dog) });

  test('says that it was truncated', async () => {
    const text = (await createBackup()).split('\r\n').slice(0, 4).join('\r\n');
    expect((await planTextImport(text)).notices).toEqual([
      'This backup is incomplete: it has 2 of its 4 rows.',
    ]);
  });

  test('keeps the runs of a dog whose row is invalid', async () => {
    const plan = await planTextImport((await createBackup()).replace('Large', 'Huge'));
    expect(plan.refusedRows).toEqual([{ line: 3, reason: 'The height column cannot hold “Huge”.' }]);
    expect([plan.newDogs[0].name, plan.newRuns.length]).toEqual(['Unnamed dog', 3]);
  });

  test('is refused if it has a newer format', async () => {
    await expect(planTextImport((await createBackup()).replace('format 1', 'format 2'))).rejects.toThrow(
      'newer Ringbook',
    );
  });

  test('is refused if it has lost a column', async () => {
    await expect(planTextImport((await createBackup()).replace(',sct,', ',x,'))).rejects.toThrow(
      '“sct” column',
    );
  });
});
