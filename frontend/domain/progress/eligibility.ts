// Decides whether a run can earn anything toward a grade or a warrant.

import { getClassCategory } from '../classNames';
import type { Dog } from '../dog';
import type { Run } from '../run';
import { scoreRun } from '../scoring';

export type Exclusion =
  | 'training'
  | 'nfc'
  | 'notClear'
  | 'championship'
  | 'special'
  | 'otherOrganiser'
  | 'inOpeningBalance'
  | 'unknownShowKind';

/** Returns null if the run counts. 'unknownShowKind' is last: it means that nothing else excludes the run. */
export function findExclusion(run: Run, dog: Dog): Exclusion | null {
  if (run.kind === 'training' || run.courseType === 'Training') return 'training';
  if (run.nfc) return 'nfc';
  if (scoreRun(run).result !== 'clear') return 'notClear';
  const category = getClassCategory(run.className ?? '');
  if (category !== 'standard') return category;
  if (run.courseType === 'Special') return 'special';
  if (run.showKind === 'otherOrganiser') return 'otherOrganiser';
  if (dog.openingBalance && run.date <= dog.openingBalance.date) return 'inOpeningBalance';
  return run.showKind === null ? 'unknownShowKind' : null;
}
