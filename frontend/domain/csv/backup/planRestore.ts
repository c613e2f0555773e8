// Merges a backup into the log by id. The newer edit wins and nothing is deleted.

import intersectionBy from 'lodash/intersectionBy';
import mapValues from 'lodash/mapValues';
import type { z } from 'zod';
import { createPlaceholderDog, dogSchema, type Dog } from '../../dog';
import type { Logbook } from '../../logbook';
import { normaliseName } from '../../names';
import { runSchema, type Run } from '../../run';
import { formatCount, formatInteger } from '../../text';
import type { ProgressCallback } from '../batches';
import { createDateReader } from '../dateCells';
import { ImportError, quoteCell, readEachRow, type ImportPlan } from '../importPlan';
import type { CsvTable } from '../readImportFile';
import { decodeCell } from './backupCells';
import {
  BACKUP_FORMAT_VERSION,
  DOG_FIELDS,
  FIELD_COLUMNS,
  RECORD_TYPE_COLUMN,
  RUN_FIELDS,
  type CellType,
} from './backupFormat';

/** Rejects with ImportError if the backup is from a newer release or has lost a column. */
export async function planRestore(
  table: CsvTable,
  log: Logbook,
  onProgress?: ProgressCallback,
): Promise<ImportPlan> {
  if (table.backupTitle?.formatVersion !== BACKUP_FORMAT_VERSION) {
    throw new ImportError('This backup is from a newer Ringbook. Update the app, then try again.');
  }
  const { items, refusedRows } = await readEachRow(table.rows, createRecordReader(table), onProgress);
  const dogs = mergeById(
    items.filter((record) => 'name' in record),
    log.dogs,
  );
  const runs = mergeById(
    items.filter((record) => 'dogId' in record),
    log.runs,
  );

  const missingDogIds = new Set([...runs.added, ...runs.updated].flatMap((run) => run.dogId ?? []));
  for (const dog of [...log.dogs, ...dogs.added]) missingDogIds.delete(dog.id);

  const notices: string[] = [];
  if (table.rows.length < table.backupTitle.recordCount) {
    const expectedRows = formatCount(table.backupTitle.recordCount, 'row');
    notices.push(
      `This backup is incomplete: it has ${formatInteger(table.rows.length)} of its ${expectedRows}.`,
    );
  }
  if (missingDogIds.size > 0) notices.push('Runs whose dog is missing will go under “Unnamed dog”.');

  for (const { name } of intersectionBy(dogs.added, log.dogs, (dog) => normaliseName(dog.name))) {
    notices.push(`You already have a dog called ${name}. The backup’s ${name} is added separately.`);
  }

  return {
    newDogs: [...dogs.added, ...Array.from(missingDogIds, createPlaceholderDog)],
    newRuns: runs.added,
    updatedDogs: dogs.updated,
    updatedRuns: runs.updated,
    duplicateCount: runs.skippedCount,
    refusedRows,
    notices,
  };
}

function createRecordReader({ header, rows }: CsvTable): (cells: string[]) => Dog | Run {
  const headings = header.map(normaliseName);
  const columns = [RECORD_TYPE_COLUMN, ...FIELD_COLUMNS];
  const columnIndexes = new Map(columns.map((column) => [column, headings.indexOf(normaliseName(column))]));
  const missingColumn = columns.find((column) => columnIndexes.get(column) === -1);
  if (missingColumn) throw new ImportError(`This backup has lost its ${quoteCell(missingColumn)} column.`);

  const getCell = (cells: string[], column: string): string => cells[columnIndexes.get(column) ?? -1] ?? '';
  const readDate = createDateReader(
    rows.map((row) => getCell(row.cells, 'date') || getCell(row.cells, 'dob')),
  );

  function readRecord<Item>(
    cells: string[],
    fields: Record<string, CellType>,
    schema: z.ZodType<Item>,
  ): Item {
    const parsed = schema.safeParse(
      mapValues(fields, (type, column) => decodeCell(getCell(cells, column), type, readDate)),
    );
    if (parsed.success) return parsed.data;
    const column = String(parsed.error.issues[0]?.path[0]);
    throw new ImportError(`The ${column} column cannot hold ${quoteCell(getCell(cells, column))}.`);
  }

  return (cells) => {
    const recordType = getCell(cells, RECORD_TYPE_COLUMN).trim();
    if (recordType === 'dog') return readRecord(cells, DOG_FIELDS, dogSchema);
    if (recordType === 'run') return readRecord(cells, RUN_FIELDS, runSchema);
    throw new ImportError(`${quoteCell(recordType)} is neither a dog nor a run.`);
  };
}

function mergeById<Item extends Dog | Run>(
  incoming: Item[],
  existing: readonly Item[],
): { added: Item[]; updated: Item[]; skippedCount: number } {
  const updatedAtById = new Map(existing.map((record) => [record.id, record.updatedAt]));
  const newestById = new Map<string, Item>();
  for (const record of incoming) {
    if (record.updatedAt >= (newestById.get(record.id)?.updatedAt ?? 0)) newestById.set(record.id, record);
  }
  const newestCopies = [...newestById.values()];
  const added = newestCopies.filter((record) => !updatedAtById.has(record.id));
  const updated = newestCopies.filter(
    (record) => record.updatedAt > (updatedAtById.get(record.id) ?? Infinity),
  );
  return { added, updated, skippedCount: incoming.length - added.length - updated.length };
}
