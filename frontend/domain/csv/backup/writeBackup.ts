import type { Dog } from '../../dog';
import type { Logbook } from '../../logbook';
import type { Run } from '../../run';
import type { ProgressCallback } from '../batches';
import { writeCsv } from '../writeCsv';
import { encodeCell } from './backupCells';
import {
  DOG_FIELDS,
  FIELD_COLUMNS,
  formatBackupTitle,
  RECORD_TYPE_COLUMN,
  RUN_FIELDS,
  type CellType,
} from './backupFormat';

export function writeBackup({ dogs, runs }: Logbook, onProgress?: ProgressCallback): Promise<string> {
  const records = [...dogs, ...runs];
  const headerRows = [formatBackupTitle(records.length), [RECORD_TYPE_COLUMN, ...FIELD_COLUMNS]];
  return writeCsv(headerRows, records, toRow, onProgress);
}

function toRow(record: Dog | Run): string[] {
  return 'dogId' in record
    ? ['run', ...encodeFields(record, RUN_FIELDS)]
    : ['dog', ...encodeFields(record, DOG_FIELDS)];
}

function encodeFields(record: Record<string, unknown>, fields: Record<string, CellType>): string[] {
  return FIELD_COLUMNS.map((column) => {
    const type = fields[column];
    return type ? encodeCell(record[column], type) : '';
  });
}
