// Parses CSV text into non-empty rows that know their line numbers.

import Papa from 'papaparse';
import { formatInteger } from '../text';
import type { ProgressCallback } from './batches';
import { ImportError, type CsvRow } from './importPlan';

const CHUNK_LENGTH = 128 * 1024;

/** `text` must use \n line ends. Stops early once it has more than `maxRowCount` rows. */
export function parseRows(
  text: string,
  delimiter: string,
  maxRowCount: number,
  onProgress?: ProgressCallback,
): Promise<CsvRow[]> {
  const rows: CsvRow[] = [];
  let line = 1;

  async function collectChunk({ data, errors, meta }: Papa.ParseResult<string[]>): Promise<void> {
    data.forEach((cells, rowIndex) => {
      // A stray quote swallows the rows after it, so the whole file is refused.
      if (errors[0]?.row === rowIndex) {
        throw new ImportError(
          `Line ${formatInteger(line)} has a quotation mark that is not closed properly.`,
        );
      }
      if (cells.some((cell) => cell.trim() !== '')) rows.push({ line, cells });
      line += 1;
      for (const cell of cells) if (cell.includes('\n')) line += cell.split('\n').length - 1;
    });
    await onProgress?.(meta.cursor / text.length);
  }

  return new Promise((resolve, reject) => {
    const config = {
      delimiter,
      newline: '\n' as const,
      chunkSize: CHUNK_LENGTH,
      chunk(results: Papa.ParseResult<string[]>, parser: Papa.Parser): void {
        parser.pause();
        collectChunk(results).then(
          () => (rows.length > maxRowCount ? parser.abort() : parser.resume()),
          reject,
        );
      },
      complete: () => resolve(rows),
    };
    Papa.parse<string[]>(text, config);
  });
}
