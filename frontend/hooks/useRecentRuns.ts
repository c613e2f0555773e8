import { useMemo, useState } from 'react';
import { sliceByDate, type Run } from '../domain/run';

const PAGE_SIZE = 30;

interface RecentRuns {
  /** Newest first, and always whole days. */
  recentRuns: Run[];
  loadMore(): void;
}

/** Pages backwards through `runs` (oldest first), so that opening a list costs the same at any length. */
export function useRecentRuns(runs: readonly Run[]): RecentRuns {
  const [minCount, setMinCount] = useState(PAGE_SIZE);
  const recentRuns = useMemo(() => {
    const oldestRun = runs.at(-minCount) ?? runs[0];
    const newestRun = runs.at(-1);
    return oldestRun && newestRun ? sliceByDate(runs, oldestRun.date, newestRun.date).reverse() : [];
  }, [runs, minCount]);

  function loadMore(): void {
    if (recentRuns.length < runs.length) setMinCount(recentRuns.length + PAGE_SIZE);
  }

  return { recentRuns, loadMore };
}
