import fc from 'fast-check';
import Papa from 'papaparse';
import { generateLog } from '../../../dev/sampleData/generateLog';
import { logbookArbitrary } from '../../../test/support/arbitraries';
import { buildDog, buildRun } from '../../../test/support/builders';
import { planTextImport } from '../../../test/support/importText';
import { writeBackup } from './backup/writeBackup';
import { exportRuns } from './exportRuns';

const dog = buildDog();
const parseCsv = (text) => Papa.parse(text, { delimiter: ',', newline: '\r\n', skipEmptyLines: true }).data;

test('writes a byte order mark, the 13 columns and a row for each confirmed run', async () => {
  const run = buildRun(dog, {
    className: 'G3',
    sct: 40,
    timeS: 42.5,
    courseFaults: 5,
    refusals: 1,
    placing: 9,
  });
  expect(await exportRuns({ dogs: [dog], runs: [run, buildRun(dog, { status: 'draft' })] })).toBe(
    '\ufeffdate,dog,kind,courseType,class,sct,timeS,courseFaults,refusals,timeFaults,totalFaults,result,placing\r\n' +
      '2025-06-14,Fern,show,Agility,G3,40,42.50,5,1,2.50,12.50,faulted,9\r\n',
  );
});

test('keeps accents, commas, quotes and line breaks', async () => {
  const className = 'Zoë’s "big", class\nround two';
  expect(parseCsv(await exportRuns({ dogs: [dog], runs: [buildRun(dog, { className })] }))[1][4]).toBe(
    className,
  );
});

test.each([exportRuns, writeBackup])('%p starts no cell like a formula', (writeFile) =>
  fc.assert(
    fc.asyncProperty(logbookArbitrary, async (log) => {
      expect(
        parseCsv(await writeFile(log))
          .flat()
          .filter((cell) => /^[=+\-@\t\r]/.test(cell)),
      ).toEqual([]);
    }),
  ),
);

test('a name that looks like a formula is imported as it was', async () => {
  const text = await exportRuns({ dogs: [{ ...dog, name: '=Fern' }], runs: [buildRun(dog)] });
  expect((await planTextImport(text)).newDogs[0].name).toBe('=Fern');
});

describe('an export of a large log', () => {
  const log = generateLog(4000, 1, Date.UTC(2026, 0, 1));

  test('is the same after being imported on an empty phone', async () => {
    const text = await exportRuns(log);
    const plan = await planTextImport(text);
    expect(await exportRuns({ dogs: plan.newDogs, runs: plan.newRuns })).toBe(text);
  });

  test('adds nothing to the log that it came from', async () => {
    expect(await planTextImport(await exportRuns(log), log)).toMatchObject({
      newDogs: [],
      newRuns: [],
      duplicateCount: 4000,
    });
  });
});
