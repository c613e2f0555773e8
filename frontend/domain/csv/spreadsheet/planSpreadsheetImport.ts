// Plans the import of a results export or a handler's own spreadsheet.

import memoize from 'lodash/memoize';
import { createBlankDog, type Dog } from '../../dog';
import type { Logbook, RecordContext } from '../../logbook';
import { normaliseName } from '../../names';
import { formatCount } from '../../text';
import type { ProgressCallback } from '../batches';
import { ImportError, quoteCell, readEachRow, type ImportPlan } from '../importPlan';
import type { CsvTable } from '../readImportFile';
import { findMatchProblem, matchColumns, type ColumnMatches } from './columns';
import { rejectDuplicates } from './duplicates';
import { createRowReader, type ImportedRow, type ImportOptions } from './rowReader';

// More than this means a whole show's results, or a column that is wrongly matched to Dog.
const MAX_NEW_DOG_COUNT = 50;

export function getDefaultImportOptions(table: CsvTable, dogs: readonly Dog[]): ImportOptions {
  return {
    columns: matchColumns(table.header, table.rows),
    fallbackDogName: dogs.length === 1 ? (dogs[0]?.name ?? '') : '',
    fallbackDate: null,
    fallbackKind: 'show',
    fallbackCourseType: null,
  };
}

/** Rejects with ImportError if `options` leave something undecided. New dogs have a default height and grade. */
export async function planSpreadsheetImport(
  table: CsvTable,
  options: ImportOptions,
  log: Logbook,
  context: RecordContext,
  onProgress?: ProgressCallback,
): Promise<ImportPlan> {
  checkOptions(options);
  const readRow = createRowReader(table, options, context);
  const createdDogs: Dog[] = [];
  const getDogId = memoize((name: string): string => {
    const knownDog = findDogByName([...log.dogs, ...createdDogs], name);
    if (knownDog) return knownDog.id;
    if (createdDogs.length === MAX_NEW_DOG_COUNT) {
      throw new ImportError(`One file can add up to ${MAX_NEW_DOG_COUNT} dogs.`);
    }
    const dog = { ...createBlankDog(context.createId(), context.nowMs + createdDogs.length), name };
    createdDogs.push(dog);
    return dog.id;
  });

  // Distinct creation times keep each day's runs in file order.
  let createdAt = context.nowMs - table.rows.length;
  function readRowWithDog(cells: string[]): ImportedRow {
    const row = readRow(cells);
    createdAt += 1;
    row.run.createdAt = createdAt;
    row.run.dogId = getDogId(row.dogName);
    return row;
  }

  const { items, refusedRows } = await readEachRow(table.rows, readRowWithDog, onProgress);
  const newRows = rejectDuplicates(items, log.runs);
  return {
    newDogs: createdDogs,
    newRuns: newRows.map((row) => row.run),
    updatedDogs: [],
    updatedRuns: [],
    duplicateCount: items.length - newRows.length,
    refusedRows,
    notices: listNotices(newRows, options.columns),
  };
}

function listNotices(rows: ImportedRow[], columns: ColumnMatches): string[] {
  const notices: string[] = [];
  const totalOnlyCount = rows.filter((row) => row.hasTotalOnly).length;
  if (totalOnlyCount > 0) {
    notices.push(
      `No refusals are listed for ${formatCount(totalOnlyCount, 'faulted run')}. Each 5 is logged as a course fault.`,
    );
  }
  if (rows.some((row) => row.hasInheritedDate)) {
    notices.push('Rows with no date take the date and show from above.');
  }
  const hasFaultParts = columns.includes('refusals') || columns.includes('timeFaults');
  if (hasFaultParts && columns.includes('faults') && !columns.includes('totalFaults')) {
    notices.push(
      'Faults is read as the total. If it leaves out refusals or time faults, match it to Course faults.',
    );
  }
  return notices;
}

function checkOptions({ columns, fallbackDate, fallbackDogName }: ImportOptions): void {
  const matchProblem = findMatchProblem(columns);
  if (matchProblem) throw new ImportError(matchProblem);
  if (!columns.includes('date') && !fallbackDate) {
    throw new ImportError('The file has no date column. Choose the date of its runs.');
  }
  if (!columns.includes('dog') && !fallbackDogName.trim()) {
    throw new ImportError('The file has no dog column. Say whose runs these are.');
  }
}

function findDogByName(dogs: readonly Dog[], name: string): Dog | undefined {
  const isMatch = (candidate: string | null): boolean =>
    normaliseName(candidate ?? '') === normaliseName(name);
  const nameMatches = dogs.filter((dog) => isMatch(dog.name));
  const matches = nameMatches.length > 0 ? nameMatches : dogs.filter((dog) => isMatch(dog.callName));
  if (matches.length > 1) {
    throw new ImportError(`Two of your dogs are called ${quoteCell(name)}. Rename one first.`);
  }
  return matches[0];
}
