// Finds the rows of a spreadsheet that the log already has.

import groupBy from 'lodash/groupBy';
import { FAULTS_PER_PENALTY } from '../../limits';
import { normaliseName } from '../../names';
import type { Run } from '../../run';
import type { ImportedRow } from './rowReader';

/** Each logged run cancels one row, so two identical eliminations in a file are both imported, once. */
export function rejectDuplicates(rows: ImportedRow[], loggedRuns: readonly Run[]): ImportedRow[] {
  const unmatchedRuns = new Set(loggedRuns.filter((run) => run.status === 'confirmed'));

  function rejectMatches(candidates: ImportedRow[], getKey: (run: Run) => string): ImportedRow[] {
    if (unmatchedRuns.size === 0) return candidates;
    const runsByKey = groupBy([...unmatchedRuns], getKey);
    return candidates.filter(({ run }) => {
      const matchingRun = runsByKey[getKey(run)]?.pop();
      if (matchingRun) unmatchedRuns.delete(matchingRun);
      return !matchingRun;
    });
  }

  return rejectMatches(rejectMatches(rows, getExportKey), getTimedKey);
}

/** Every field in the results export, so that importing an export of this log adds nothing. */
function getExportKey(run: Run): string {
  const { courseType, sct, refusals, placing, className } = run;
  return [getResultKey(run), courseType, sct, refusals, placing, normaliseName(className ?? '')].join('|');
}

/** Matches a run that was logged with fewer details. A run with no time has a key of its own. */
function getTimedKey(run: Run): string {
  return run.timeS ? getResultKey(run) : run.id;
}

function getResultKey({ dogId, date, kind, timeS, courseFaults, refusals, eliminated, nfc }: Run): string {
  return [
    dogId,
    date,
    kind,
    timeS,
    courseFaults + refusals * FAULTS_PER_PENALTY,
    nfc ? 'nfc' : eliminated,
  ].join('|');
}
