// A stored line is an ASCII JSON array: the format version, then the record's values.

import { toUnicodeEscape } from '../../domain/text';

const FORMAT_VERSION = 1;
const NON_ASCII_PATTERN = /[\u0080-\uffff]/g;

export interface StoredRecord {
  id: string;
  /** Decides between two stored copies of a record. Without it, the copy in the later page wins. */
  updatedAt?: number;
}

export interface RecordCodec<Item> {
  encode(record: Item): unknown[];
  /** Receives the whole line, so the record starts at index 1. Returns null or throws if it is invalid. */
  decode(values: unknown[]): Item | null;
}

export function encodeLine<Item>(record: Item, codec: RecordCodec<Item>): string {
  return JSON.stringify([FORMAT_VERSION, ...codec.encode(record)]).replace(
    NON_ASCII_PATTERN,
    toUnicodeEscape,
  );
}

/** Returns null for a line that is corrupt or has an unknown format version. */
export function decodeLine<Item>(line: string, codec: RecordCodec<Item>): Item | null {
  try {
    const values: unknown = JSON.parse(line);
    return Array.isArray(values) && values[0] === FORMAT_VERSION ? codec.decode(values) : null;
  } catch {
    return null;
  }
}
