// Writes CSV that opens correctly in a spreadsheet.

import Papa from 'papaparse';
import { mapBatches, type ProgressCallback } from './batches';

// Excel needs the byte order mark to read UTF-8.
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
// Matching existing apostrophes too makes the escape reversible.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export async function writeCsv<Item>(
  headerRows: string[][],
  items: readonly Item[],
  toRow: (item: Item) => string[],
  onProgress?: ProgressCallback,
): Promise<string> {
  const batches = await mapBatches(items, (batch) => formatRows(batch.map(toRow)), onProgress);
  return BYTE_ORDER_MARK + formatRows(headerRows) + batches.join('');
}

/** Removes the apostrophe that writeCsv puts before text that looks like a formula. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

function formatRows(rows: string[][]): string {
  const text = Papa.unparse(rows, {
    newline: LINE_END,
    escapeFormulae: FORMULA_PATTERN,
    quotes: hasOtherDelimiter,
  });
  // Unlike +, join flattens the string, which frees the per-cell fragments that Papa concatenated.
  return [text, LINE_END].join('');
}

/** Some spreadsheets also split on these, which would start a new cell inside the text. */
function hasOtherDelimiter(cell: string): boolean {
  return /[;\t]/.test(cell);
}
