import fc from 'fast-check';
import Papa from 'papaparse';
import { createTextArbitrary } from '../../../../test/support/arbitraries';
import { buildDog, buildRun } from '../../../../test/support/builders';
import { planTextImport } from '../../../../test/support/importText';
import { runSchema } from '../../run';

const BASE_ROW = { Date: '14/09/2025', Dog: 'Fern', Class: 'Agility G3', Faults: '0' };

const toCsv = (...rows) => Papa.unparse(rows.map((row) => ({ ...BASE_ROW, ...row })));

test.each([
  '14/09/2025',
  '14/9/25',
  '14.09.2025',
  '2025-09-14',
  '2025-09-14 00:00:00',
  'Sun, 14 Sep 2025',
  '14-Sept-25',
  '14th September 2025',
  'September 14, 2025',
])('reads the date %j', async (cell) => {
  expect((await planTextImport(toCsv({ Date: cell }))).newRuns).toMatchObject([{ date: '2025-09-14' }]);
});

test.each([
  [{ Date: '03/04/2025' }, { date: '2025-04-03' }],
  [{ Faults: '5, R' }, { courseFaults: 5, refusals: 1 }],
  [{ Faults: '5R' }, { courseFaults: 0, refusals: 1 }],
  [{ Faults: 'E (R, 5)' }, { courseFaults: 5, refusals: 1, eliminated: true }],
  [{ Faults: 'NFC' }, { nfc: true }],
  [
    { Faults: 'T2.271', Time: '42.271' },
    { sct: 40, timeS: 42.27, courseFaults: 0 },
  ],
  [
    { Faults: '12.5', Refusals: '1', Time: '42.5', SCT: '40' },
    { courseFaults: 5, refusals: 1 },
  ],
  [{ Faults: '5', Time: '45', SCT: '40' }, { courseFaults: 0 }],
  [
    { Faults: '5', Refusals: '1', Total: '10' },
    { courseFaults: 5, refusals: 1 },
  ],
  [
    { Faults: '10', 'Run Data': '5, R' },
    { courseFaults: 5, refusals: 1 },
  ],
  [{ Faults: '0.004', Time: '40.004', SCT: '40' }, { timeS: 40.01 }],
  [
    { Faults: '', Time: 'E' },
    { eliminated: true, timeS: null },
  ],
  [{ Place: '1(T)' }, { placing: 1, showKind: null, grade: 3 }],
  [
    { Place: 'CR', Faults: '-' },
    { placing: null, courseFaults: 0 },
  ],
  [{ Result: '3rd' }, { placing: 3 }],
  [{ Place: '3/45' }, { placing: 3 }],
  [
    { Place: 'Unplaced', SCT: '0' },
    { placing: null, sct: null },
  ],
  [
    { Faults: '', Time: '40', R: '1', E: 'x' },
    { refusals: 1, eliminated: true },
  ],
  [{ Faults: '1.1TF', Time: '41.1' }, { sct: 40 }],
  [
    { Class: 'Jump 1-3 (NFC)', Type: 'KC' },
    { courseType: 'Jumping', nfc: true },
  ],
  [{ Time: '3.325E+01' }, { timeS: 33.25 }],
  [{ Notes: 'Wet', Comments: 'Fast' }, { notes: 'Wet\nFast' }],
  [{ Venue: 'Elmfield' }, { showName: 'Elmfield' }],
  [{ Venue: 'Elmfield', Show: 'Spring Open' }, { showName: 'Spring Open' }],
  [{ Class: 'Sml Jumping C2-4' }, { courseType: 'Jumping', grade: null }],
  [{ Type: 'Training' }, { kind: 'training', courseType: 'Training' }],
  [{ Type: 'Show' }, { kind: 'show', courseType: 'Agility' }],
])('reads %j as %j', async (row, expectedFields) => {
  expect(await planTextImport(toCsv(row))).toMatchObject({ refusedRows: [], newRuns: [expectedFields] });
});

test.each([
  [{ Date: '31/09/2025' }, 'is not a date'],
  [{ Date: '09/14/2025' }, 'month first'],
  [{ Date: '14/09/2999' }, 'in the future'],
  [{ Date: '' }, 'no date'],
  [{ Dog: '' }, 'names no dog'],
  [{ Dog: 'x'.repeat(41) }, 'over 40 characters'],
  [{ Class: 'Class 4' }, 'no course type'],
  [{ Faults: '' }, 'no time, faults or result'],
  [{ Faults: 'ABS' }, 'did not run'],
  [{ Faults: '10R' }, 'unclear'],
  [{ Faults: '5 R' }, 'ambiguous'],
  [{ Faults: '5,5TF', Time: '45.5' }, 'ambiguous'],
  [{ Faults: '7.25' }, 'needs a run time and an SCT'],
  [{ Faults: '5', Time: '42.5', SCT: '40' }, 'does not add up'],
  [{ Faults: '0', Time: '40.01', SCT: '40' }, 'does not add up'],
  [{ Faults: '0', Refusals: '1' }, 'does not add up'],
  [{ Faults: 'T3', Time: '42', SCT: '40' }, 'the time and SCT give 2'],
  [{ Faults: 'R', Refusals: '2' }, 'disagree on the refusals'],
  [{ Faults: '5', Place: 'CR' }, 'marked clear'],
  [{ Faults: 'E', Place: '4' }, 'has a place'],
  [{ Faults: '205' }, 'up to 200'],
  [{ Result: '5' }, 'a place or faults'],
  [{ Time: '1000' }, 'Run time is “1000”'],
])('refuses %j, saying %j', async (row, expectedReason) => {
  expect(await planTextImport(toCsv(row))).toMatchObject({
    newDogs: [],
    newRuns: [],
    refusedRows: [{ line: 2, reason: expect.stringContaining(expectedReason) }],
  });
});

test('refuses an ambiguous date when another row is month first', async () => {
  const plan = await planTextImport(toCsv({ Date: '03/04/2025' }, { Date: '09/14/2025' }));
  expect(plan.refusedRows[0]).toEqual({ line: 2, reason: expect.stringContaining('ambiguous') });
});

test.each([
  ['no faults column', 'Date,Dog,Time\n1/1/25,Fern,30', 'No column is matched to Faults'],
  [
    'two time columns',
    'Date,Dog,Time,Run time,Faults\n1/1/25,Fern,9,30,0',
    'Two columns are matched to Run time',
  ],
  ['no dog column', 'Date,Faults\n1/1/25,0', 'whose runs'],
  ['no date column', 'Dog,Faults\nFern,0', 'Choose the date'],
])('asks before importing a file with %s', async (_description, text, expectedMessage) => {
  await expect(planTextImport(text)).rejects.toThrow(expectedMessage);
});

test('gives a file with no dog column to the only dog', async () => {
  const dog = buildDog();
  const plan = await planTextImport('Date,Class,Faults\n1/1/25,Agility,0', { dogs: [dog], runs: [] });
  expect(plan).toMatchObject({ newDogs: [], newRuns: [{ dogId: dog.id }] });
});

test('matches a dog by its call name in any case', async () => {
  const dog = buildDog({ name: 'Hollowdene Pippin', callName: 'Pip' });
  expect((await planTextImport(toCsv({ Dog: ' PIP ' }), { dogs: [dog], runs: [] })).newRuns).toMatchObject([
    { dogId: dog.id },
  ]);
});

test('refuses a name that two dogs share', async () => {
  const plan = await planTextImport(toCsv({}), { dogs: [buildDog(), buildDog()], runs: [] });
  expect(plan.refusedRows[0].reason).toContain('Two of your dogs');
});

test('imports identical rows once each, however often the file is imported', async () => {
  const text = toCsv({ Faults: 'E' }, { Faults: 'E' });
  const firstPlan = await planTextImport(text);
  const secondPlan = await planTextImport(text, { dogs: firstPlan.newDogs, runs: firstPlan.newRuns });
  expect([firstPlan.newRuns.length, secondPlan.newRuns.length]).toEqual([2, 0]);
});

test('every row becomes either a valid run or a refusal', () => {
  const cell = fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom('', '', '', '0', '5', '41.5', 'E', '5R', 'T1', '2nd') },
    createTextArbitrary(0),
  );
  const rowArbitrary = fc.record({
    Faults: cell,
    Time: cell,
    SCT: cell,
    Total: cell,
    Place: cell,
    Notes: cell,
  });
  return fc.assert(
    fc.asyncProperty(fc.array(rowArbitrary, { minLength: 1 }), async (rows) => {
      const plan = await planTextImport(toCsv(...rows).replace(/[\0\ufffd]/g, '?'));
      expect(plan.newRuns.filter((run) => runSchema.validate(run)).length + plan.refusedRows.length).toBe(
        rows.length,
      );
    }),
  );
});

test('a blank under Clear is not a clear round when nothing else gives the score', async () => {
  const plan = await planTextImport(
    'Date,Dog,Class,Time,Clear?\n1/1/25,Fern,Agility,35,Y\n1/1/25,Fern,Agility,36,',
  );
  expect(plan).toMatchObject({ newRuns: [{ timeS: 35 }], refusedRows: [{ line: 3 }] });
});

test('a date and show written once apply to the rows below, with a notice', async () => {
  const plan = await planTextImport(toCsv({ Show: 'Elmfield' }, { Date: '', Show: '' }));
  expect(plan.newRuns[1]).toMatchObject({ date: '2025-09-14', showName: 'Elmfield' });
  expect(plan.notices).toEqual([expect.stringContaining('from above')]);
});

test('recognises a run that was logged without its class', async () => {
  const dog = buildDog();
  const log = { dogs: [dog], runs: [buildRun(dog, { date: '2025-09-14', timeS: 35.2 })] };
  expect((await planTextImport(toCsv({ Time: '35.2' }, { Time: '35.3' }), log)).newRuns).toMatchObject([
    { timeS: 35.3 },
  ]);
});
