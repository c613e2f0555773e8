// What an import would change, and the errors that refuse a file or a row.

import truncate from 'lodash/truncate';
import type { Dog } from '../dog';
import type { Run } from '../run';
import { mapBatches, type ProgressCallback } from './batches';

export interface CsvRow {
  /** The 1-based line of the file on which the row starts. */
  line: number;
  cells: string[];
}

export interface RefusedRow {
  line: number;
  reason: string;
}

export interface ImportPlan {
  newDogs: Dog[];
  newRuns: Run[];
  updatedDogs: Dog[];
  updatedRuns: Run[];
  /** Runs in the file that the log already has. */
  duplicateCount: number;
  refusedRows: RefusedRow[];
  /** Things the handler should know before confirming. */
  notices: string[];
}

/** Input that cannot be imported. The message is shown to the handler. */
export class ImportError extends Error {}

export function describeImportError(error: unknown): string {
  return error instanceof ImportError
    ? error.message
    : 'This file could not be opened. Try choosing it again.';
}

export function quoteCell(cell: string): string {
  return `“${truncate(cell, { length: 40 })}”`;
}

/** A row for which `readRow` throws ImportError is refused, and the rest are still read. */
export async function readEachRow<Item>(
  rows: readonly CsvRow[],
  readRow: (cells: string[]) => Item,
  onProgress?: ProgressCallback,
): Promise<{ items: Item[]; refusedRows: RefusedRow[] }> {
  const items: Item[] = [];
  const refusedRows: RefusedRow[] = [];
  function collectRow({ line, cells }: CsvRow): void {
    try {
      items.push(readRow(cells));
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      refusedRows.push({ line, reason: error.message });
    }
  }
  await mapBatches(rows, (batch) => batch.forEach(collectRow), onProgress);
  return { items, refusedRows };
}
