// Runs and show days in the handler's words.

import countBy from 'lodash/countBy';
import { OUTCOME_LABELS } from '../../constants/labels';
import type { Run } from '../../domain/run';
import { scoreRun } from '../../domain/scoring';
import { formatCount, formatFaults, formatOrdinal, spellCount } from '../../domain/text';

const MAX_LISTED_PLACING_COUNT = 3;

/** "Clear in 38.20 s", "12.50 faults in 42.50 s", "Eliminated". */
export function describeResult(run: Run): string {
  const { result, totalFaults } = scoreRun(run);
  const outcome = result === 'faulted' ? `${formatFaults(totalFaults)} faults` : OUTCOME_LABELS[result];
  return run.timeS ? `${outcome} in ${run.timeS.toFixed(2)} s` : outcome;
}

/** "4 runs · 2 clear · one 1st". */
export function describeShowDay(runs: readonly Run[]): string {
  const clearCount = runs.filter((run) => scoreRun(run).result === 'clear').length;
  // Integer keys iterate in ascending order, so the best places come first.
  const placings = Object.entries(countBy(runs.flatMap((run) => run.placing ?? [])))
    .slice(0, MAX_LISTED_PLACING_COUNT)
    .map(
      ([placing, count]) => `${spellCount(count)} ${formatOrdinal(Number(placing))}${count > 1 ? 's' : ''}`,
    );
  return [formatCount(runs.length, 'run'), `${clearCount} clear`, ...placings].join(' · ');
}
