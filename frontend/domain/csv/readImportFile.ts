// The first stage of an import: checks the file, finds its header and splits it into rows.

import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';
import Papa from 'papaparse';
import { formatInteger } from '../text';
import { parseBackupTitle, type BackupTitle } from './backup/backupFormat';
import type { ProgressCallback } from './batches';
import { ImportError, type CsvRow } from './importPlan';
import { parseRows } from './parseRows';
import { isKnownHeader } from './spreadsheet/columns';

const MAX_FILE_MEGABYTES = 50;
const MAX_ROW_COUNT = 200_000;
const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_ROW_COUNT = 25;
const HEADER_SEARCH_LENGTH = 32 * 1024;
const ENCODING_MESSAGE = 'This file is not readable text. In your spreadsheet, save it again as “CSV UTF-8”.';

export interface TextFile {
  byteCount: number;
  /** Decodes as UTF-8. Invalid bytes either reject or become U+FFFD, depending on the platform. */
  readText(): Promise<string>;
}

export interface CsvTable {
  header: string[];
  rows: CsvRow[];
  /** Null unless the file is a Ringbook backup. */
  backupTitle: BackupTitle | null;
}

/** Rejects with ImportError if the file as a whole cannot be imported. */
export async function readImportFile(file: TextFile, onProgress?: ProgressCallback): Promise<CsvTable> {
  if (file.byteCount > MAX_FILE_MEGABYTES * 1e6) {
    throw new ImportError(`This file is over ${MAX_FILE_MEGABYTES} MB. Split it into smaller files.`);
  }
  const text = (await readDecodedText(file)).replace(/\r\n?/g, '\n');
  const rows = await parseRows(
    text,
    detectDelimiter(text),
    MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT,
    onProgress,
  );

  const leadingRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const backupTitle = leadingRows.map((row) => parseBackupTitle(row.cells)).find(Boolean) ?? null;
  const headerRow = maxBy(leadingRows, (row) => scoreHeader(row.cells));
  if (!headerRow) throw new ImportError('This file is empty.');
  const dataRows = rows.slice(rows.indexOf(headerRow) + 1);
  if (dataRows.length === 0) throw new ImportError('This file has no rows under its headings.');
  if (dataRows.length > MAX_ROW_COUNT) {
    throw new ImportError(
      `This file has over ${formatInteger(MAX_ROW_COUNT)} rows. Split it into smaller files.`,
    );
  }
  const header = headerRow.cells;
  const isRepeatedHeader = ({ cells }: CsvRow): boolean => cells[0] === header[0] && isEqual(cells, header);
  return { header, rows: dataRows.filter((row) => !isRepeatedHeader(row)), backupTitle };
}

async function readDecodedText(file: TextFile): Promise<string> {
  const text = await file.readText().catch(() => null);
  if (text === null || text.includes('\ufffd') || text.includes('\0')) {
    throw new ImportError(ENCODING_MESSAGE);
  }
  return text;
}

/** Picks the delimiter that yields the best header. Papa's own guess is misled by title rows and decimal commas. */
function detectDelimiter(text: string): string {
  const sample = text.slice(0, HEADER_SEARCH_LENGTH);
  function scoreDelimiter(delimiter: string): number {
    const { data } = Papa.parse<string[]>(sample, { delimiter, skipEmptyLines: 'greedy' });
    return Math.max(...data.slice(0, HEADER_SEARCH_ROW_COUNT).map(scoreHeader));
  }
  return maxBy(DELIMITERS, scoreDelimiter) ?? ',';
}

/** The number of known column names, with the number of filled cells as a tie-break. */
function scoreHeader(cells: string[]): number {
  const filledCells = cells.filter((cell) => cell.trim() !== '');
  return filledCells.filter(isKnownHeader).length + filledCells.length / (filledCells.length + 1);
}
