// Reads numeric cells with the run form's own schemas.

import type { NumberInput } from '../../numberInputs';
import { ImportError, quoteCell } from '../importPlan';
import { IMPORT_FIELDS, type ImportField, type RowFields } from './columns';

export function readNumber(fields: RowFields, field: ImportField, input: NumberInput): number | null {
  const cell = fields[field];
  if (cell === undefined) return null;
  const parsed = input.safeParse(cell);
  if (parsed.success) return parsed.data;
  throw new ImportError(
    `${IMPORT_FIELDS[field].label} is ${quoteCell(cell)}. ${parsed.error.issues[0]?.message}.`,
  );
}
