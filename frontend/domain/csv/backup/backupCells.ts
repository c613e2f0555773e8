// Converts field values to backup cells and back without loss.

import { toUnicodeEscape } from '../../text';
import { unescapeFormula } from '../writeCsv';
import type { CellType } from './backupFormat';

// What would not survive the import: control characters except \n, U+FFFD, lone surrogates and outer spaces.
const UNSAFE_CHARACTER_PATTERN = /[\\\0-\t\v-\x1f\ufffd\ud800-\udfff]|^\s|\s$/gu;
const UNICODE_ESCAPE_PATTERN = /\\u([0-9a-f]{4})/g;
const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const BOOLEAN_VALUES = new Map([
  ['yes', true],
  ['no', false],
]);

export function encodeCell(value: unknown, type: CellType): string {
  if (value === null) return '';
  switch (type) {
    case 'text':
    case 'optionalText':
      return String(value).replace(UNSAFE_CHARACTER_PATTERN, toUnicodeEscape);
    case 'boolean':
      return value ? 'yes' : 'no';
    case 'timestamp':
      return new Date(Number(value)).toISOString();
    case 'json':
      return JSON.stringify(value);
    default:
      return String(value);
  }
}

/** Does not validate: a malformed cell gives a value that the record's schema rejects. */
export function decodeCell(rawCell: string, type: CellType, readDate: (cell: string) => string): unknown {
  const cell = rawCell.trim();
  if (cell === '' && type !== 'text') return null;
  switch (type) {
    case 'text':
    case 'optionalText':
      return unescapeFormula(cell).replace(UNICODE_ESCAPE_PATTERN, (_, hex: string) =>
        String.fromCharCode(parseInt(hex, 16)),
      );
    case 'boolean':
      return BOOLEAN_VALUES.get(cell);
    case 'timestamp':
      return Date.parse(cell);
    case 'json':
      return parseJson(cell);
    case 'number':
      return Number(cell.replace(',', '.'));
    case 'date':
      // A spreadsheet rewrites ISO dates in its own locale when it saves the file.
      return ISO_DATE_PATTERN.test(cell) ? cell : readDate(cell);
    case 'keyword':
      return cell;
  }
}

function parseJson(cell: string): unknown {
  try {
    return JSON.parse(cell);
  } catch {
    return undefined;
  }
}
