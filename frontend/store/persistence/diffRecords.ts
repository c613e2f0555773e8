// Finds what changed between two immutable states by comparing references.

import type { StoredRecord } from './recordLine';

type Groups<Item> = Record<string, readonly Item[]>;

interface RecordChanges<Item> {
  changed: Item[];
  removedIds: string[];
}

/** A record that moved to another group counts as changed, not removed. */
export function diffRecords<Item extends StoredRecord>(
  previous: Groups<Item>,
  next: Groups<Item>,
): RecordChanges<Item> {
  const ranges = Object.keys({ ...previous, ...next })
    .filter((groupKey) => previous[groupKey] !== next[groupKey])
    .map((groupKey) => trimCommonEnds(previous[groupKey] ?? [], next[groupKey] ?? []));
  const previousRecords = new Set(ranges.flatMap((range) => range.previous));
  const nextRecords = ranges.flatMap((range) => range.next);
  const nextIds = new Set(nextRecords.map((record) => record.id));
  return {
    changed: nextRecords.filter((record) => !previousRecords.has(record)),
    removedIds: Array.from(previousRecords, (record) => record.id).filter((id) => !nextIds.has(id)),
  };
}

function trimCommonEnds<Item>(
  previous: readonly Item[],
  next: readonly Item[],
): { previous: Item[]; next: Item[] } {
  let start = 0;
  let previousEnd = previous.length;
  let nextEnd = next.length;
  while (start < previousEnd && start < nextEnd && previous[start] === next[start]) start += 1;
  while (start < previousEnd && start < nextEnd && previous[previousEnd - 1] === next[nextEnd - 1]) {
    previousEnd -= 1;
    nextEnd -= 1;
  }
  return { previous: previous.slice(start, previousEnd), next: next.slice(start, nextEnd) };
}
