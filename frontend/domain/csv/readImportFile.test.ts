import fc from 'fast-check';
import Papa from 'papaparse';
import { planTextImport } from '../../../test/support/importText';
import { exportRuns } from './exportRuns';
import { readImportFile } from './readImportFile';

const TABLE = [
  ['Date', 'Dog', 'Class', 'Course Time', 'Time', 'Faults', 'Place'],
  ['Sun, 14 Sep 2025', 'Zoë', 'Agility G3', '42', '38,214', '0', '2nd'],
  ['13/09/2025', 'Zoë', 'Jumping; "B"', '38', '39.125', '5, R, T1.125', ''],
];

const readText = (text) => readImportFile({ byteCount: text.length, readText: async () => text });

async function importAndExport(text) {
  const plan = await planTextImport(text);
  return exportRuns({ dogs: plan.newDogs, runs: plan.newRuns });
}

test('the way that a file was saved does not change its runs', () => {
  const layoutArbitrary = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
    prefix: fc.constantFrom('', '\ufeff'),
    titleRows: fc.constantFrom([], [['Results, 2025; all dogs'], []], [['Results', '', '']]),
    emptyRows: fc.constantFrom([], [[]], [['', '', '']]),
    isUpperCase: fc.boolean(),
    order: fc.shuffledSubarray([...TABLE[0].keys()], { minLength: TABLE[0].length }),
  });
  return fc.assert(
    fc.asyncProperty(
      layoutArbitrary,
      async ({ prefix, titleRows, emptyRows, isUpperCase, order, ...config }) => {
        const [header, ...rows] = TABLE.map((row) => order.map((index) => row[index]));
        const headings = header.map((heading) => (isUpperCase ? heading.toUpperCase() : heading));
        const text = prefix + Papa.unparse([...titleRows, headings, rows[0], ...emptyRows, rows[1]], config);
        expect((await importAndExport(text)).split('\r\n').slice(1, -1)).toEqual([
          '2025-09-13,Zoë,show,Jumping,"Jumping; ""B""",38,39.13,5,1,1.13,11.13,faulted,',
          '2025-09-14,Zoë,show,Agility,Agility G3,42,38.21,0,0,0.00,0.00,clear,2',
        ]);
      },
    ),
  );
});

test('line numbers count titles, blank lines and line breaks inside cells', async () => {
  const { rows } = await readText('Title\n\nDate,Notes\na,"one\ntwo"\n\nb,three');
  expect(rows.map((row) => row.line)).toEqual([4, 7]);
});

test('quoted cells survive the boundaries between chunks', async () => {
  const notes = Array.from({ length: 30_000 }, (_, index) => `"${index}",\n${'x'.repeat(index % 7)}`);
  const { rows } = await readText(Papa.unparse([['Date', 'Notes'], ...notes.map((note) => ['d', note])]));
  expect(rows.map((row) => row.cells[1])).toEqual(notes);
});

test.each([
  ['nothing in it', ' \n', 'is empty'],
  ['headings only', 'Date,Faults\n', 'no rows'],
  ['Windows-1252 text', Buffer.from('Date,Dog\nx,Zoë', 'latin1').toString(), 'CSV UTF-8'],
  ['UTF-16 text', Buffer.from('Date,Dog\nx,Pip', 'utf16le').toString(), 'CSV UTF-8'],
  ['an unclosed quote', 'Date,Notes\na,b\nc,"open\nd,e', 'Line 3 has a quotation mark'],
  ['200,001 rows', `Date,Faults\n${'a,0\n'.repeat(200_001)}`, 'over 200,000 rows'],
])('refuses a file with %s', async (_description, text, expectedMessage) => {
  await expect(readText(text)).rejects.toThrow(expectedMessage);
});

test('refuses a file over 50 MB without reading it', async () => {
  const file = { byteCount: 50_000_001, readText: jest.fn() };
  await expect(readImportFile(file)).rejects.toThrow('over 50 MB');
  expect(file.readText).not.toHaveBeenCalled();
});
