// The layout of a backup file: a title row, a header row, then one row per dog or run.

import union from 'lodash/union';
import type { Dog } from '../../dog';
import type { Run } from '../../run';

export const BACKUP_FORMAT_VERSION = 1;

const TITLE = 'Ringbook backup';

export type CellType =
  'keyword' | 'text' | 'optionalText' | 'number' | 'boolean' | 'date' | 'timestamp' | 'json';

// Keyed by the record types, so that a new field does not compile until it has a column.
export const DOG_FIELDS: Record<keyof Dog, CellType> = {
  id: 'keyword',
  name: 'text',
  callName: 'optionalText',
  breed: 'optionalText',
  dob: 'date',
  height: 'keyword',
  grade: 'number',
  archived: 'boolean',
  openingBalance: 'json',
  createdAt: 'timestamp',
  updatedAt: 'timestamp',
};

export const RUN_FIELDS: Record<keyof Run, CellType> = {
  id: 'keyword',
  dogId: 'keyword',
  kind: 'keyword',
  status: 'keyword',
  date: 'date',
  courseType: 'keyword',
  showName: 'optionalText',
  showKind: 'keyword',
  className: 'optionalText',
  grade: 'number',
  sct: 'number',
  lengthM: 'number',
  timeS: 'number',
  courseFaults: 'number',
  refusals: 'number',
  eliminated: 'boolean',
  eliminationReason: 'keyword',
  nfc: 'boolean',
  placing: 'number',
  notes: 'text',
  events: 'json',
  source: 'keyword',
  watchRunId: 'optionalText',
  createdAt: 'timestamp',
  updatedAt: 'timestamp',
};

export const RECORD_TYPE_COLUMN = 'record';
export const FIELD_COLUMNS = union(Object.keys(DOG_FIELDS), Object.keys(RUN_FIELDS));

export interface BackupTitle {
  formatVersion: number;
  /** Reveals a truncated file. */
  recordCount: number;
}

export function formatBackupTitle(recordCount: number): string[] {
  return [TITLE, `format ${BACKUP_FORMAT_VERSION}`, `${recordCount} records`];
}

export function parseBackupTitle([title, formatCell = '', countCell = '']: string[]): BackupTitle | null {
  const formatVersion = /^format (\d+)$/.exec(formatCell.trim())?.[1];
  if (title?.trim() !== TITLE || !formatVersion) return null;
  return { formatVersion: Number(formatVersion), recordCount: parseInt(countCell, 10) };
}
