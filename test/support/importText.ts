import { randomUUID } from 'node:crypto';
import { planImport } from '../../frontend/domain/csv/planImport';
import { readImportFile } from '../../frontend/domain/csv/readImportFile';
import { getDefaultImportOptions } from '../../frontend/domain/csv/spreadsheet/planSpreadsheetImport';
import type { ImportOptions } from '../../frontend/domain/csv/spreadsheet/rowReader';
import type { Logbook } from '../../frontend/domain/logbook';

/** Runs both stages of an import on `text`. */
export async function planTextImport(
  text: string,
  log: Logbook = { dogs: [], runs: [] },
  options: Partial<ImportOptions> = {},
) {
  const table = await readImportFile({ byteCount: text.length, readText: async () => text });
  const allOptions = { ...getDefaultImportOptions(table, log.dogs), ...options };
  return planImport(table, allOptions, log, { createId: randomUUID, nowMs: Date.now() });
}
