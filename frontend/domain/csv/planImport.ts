// The second stage of an import: works out what the file would change, without changing anything.

import type { Logbook, RecordContext } from '../logbook';
import { planRestore } from './backup/planRestore';
import type { ProgressCallback } from './batches';
import type { ImportPlan } from './importPlan';
import type { CsvTable } from './readImportFile';
import { planSpreadsheetImport } from './spreadsheet/planSpreadsheetImport';
import type { ImportOptions } from './spreadsheet/rowReader';

/** `options` apply to spreadsheets only. Rejects with ImportError if no plan can be made. */
export function planImport(
  table: CsvTable,
  options: ImportOptions,
  log: Logbook,
  context: RecordContext,
  onProgress?: ProgressCallback,
): Promise<ImportPlan> {
  if (table.backupTitle) return planRestore(table, log, onProgress);
  return planSpreadsheetImport(table, options, log, context, onProgress);
}
