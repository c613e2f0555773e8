// Runs the app's CSV reader on a file. Prints the runs in the export's columns, and refusals on stderr.

import { randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { exportRuns } from '@ringbook/phone/domain/csv/exportRuns';
import { planImport } from '@ringbook/phone/domain/csv/planImport';
import { readImportFile } from '@ringbook/phone/domain/csv/readImportFile';
import { getDefaultImportOptions } from '@ringbook/phone/domain/csv/spreadsheet/planSpreadsheetImport';
import { readCourseType, readRunKind } from '@ringbook/phone/domain/csv/spreadsheet/wordCells';

const USAGE =
  'Usage: npm run -s read-csv -- FILE [--dog NAME] [--date DATE] [--kind KIND] [--course-type TYPE]';

async function printRuns(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      dog: { type: 'string', default: 'Unnamed dog' },
      date: { type: 'string' },
      kind: { type: 'string', default: 'show' },
      'course-type': { type: 'string' },
    },
  });
  if (!positionals[0]) throw new Error(USAGE);
  // npm runs scripts from the package root, and keeps the caller's directory in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', positionals[0]);

  const { size } = await stat(filePath);
  const table = await readImportFile({ byteCount: size, readText: () => readFile(filePath, 'utf8') });
  const options = {
    ...getDefaultImportOptions(table, []),
    fallbackDogName: values.dog,
    fallbackDate: values.date ?? null,
    fallbackKind: readRunKind(values.kind),
    fallbackCourseType: values['course-type'] ? readCourseType(values['course-type']) : null,
  };
  const plan = await planImport(
    table,
    options,
    { dogs: [], runs: [] },
    { createId: randomUUID, nowMs: Date.now() },
  );

  // trimStart removes the byte order mark.
  process.stdout.write((await exportRuns({ dogs: plan.newDogs, runs: plan.newRuns })).trimStart());
  for (const notice of plan.notices) console.error(notice);
  for (const { line, reason } of plan.refusedRows) console.error(`Line ${line}: ${reason}`);
  if (plan.refusedRows.length > 0) process.exitCode = 1;
}

printRuns().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
