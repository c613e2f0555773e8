import { useState } from 'react';

/** A selected index that starts at the last of `count` items, and returns there when `items` changes. */
export function useLatestIndex(
  items: readonly unknown[],
  count = items.length,
): [number, (index: number) => void] {
  const [selection, setSelection] = useState<{ items: readonly unknown[]; index: number } | null>(null);
  return [
    selection?.items === items ? selection.index : count - 1,
    (index) => setSelection({ items, index }),
  ];
}
