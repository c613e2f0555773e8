// Reads a judge's marks as UK shows publish them: "5, R", "5R", "T2.271", "E (R, 5)", "NFC", "CR".

import { FAULTS_PER_PENALTY } from '../../limits';
import { parseDecimal } from '../../numberInputs';
import type { Outcome } from '../../scoring';
import { ImportError, quoteCell } from '../importPlan';

const OUTCOME_PATTERNS: [Outcome, RegExp][] = [
  ['clear', /^(c|c\/?r|clear( round)?)$/i],
  ['faulted', /^(faulted|faults)$/i],
  ['eliminated', /^(e|el|elim\.?|eliminated|elimination|dq|dis)$/i],
  ['nfc', /^(nfc|not for competition)$/i],
];
const DID_NOT_RUN_PATTERN = /^(abs|absent|dnr|dns|w\/?d|withdrawn|scr|scratched)$/i;
// A time-fault token may contain a decimal comma; every other comma separates marks.
const TOKEN_PATTERN = /T ?\d+(?:[.,]\d+)?|[^\s,;+()]+/g;

export interface Marks {
  outcome: Outcome | null;
  /** Null if the cell is only an outcome, which says nothing about the counts. */
  penalties: { courseFaults: number; refusals: number } | null;
  timeFaults: number | null;
}

export function findOutcome(cell: string): Outcome | null {
  if (DID_NOT_RUN_PATTERN.test(cell)) {
    throw new ImportError(`${quoteCell(cell)} means that the dog did not run.`);
  }
  return OUTCOME_PATTERNS.find(([, pattern]) => pattern.test(cell))?.[0] ?? null;
}

export function readMarks(cell: string): Marks {
  if (/^5\s+R$/i.test(cell)) {
    throw new ImportError(
      `${quoteCell(cell)} is ambiguous. Write 5R for a refusal, or “5, R” for a fault too.`,
    );
  }
  if (/\d,\d+T/i.test(cell)) {
    throw new ImportError(`${quoteCell(cell)} is ambiguous. Write time faults like T5.5.`);
  }
  const marks: Marks = { outcome: null, penalties: null, timeFaults: null };
  for (const token of cell.toUpperCase().match(TOKEN_PATTERN) ?? [cell]) {
    const outcome = findOutcome(token);
    if (outcome) {
      if (marks.outcome !== 'nfc') marks.outcome = outcome;
      continue;
    }
    marks.penalties ??= { courseFaults: 0, refusals: 0 };
    if (/^T ?\d/.test(token)) marks.timeFaults = parseDecimal(token.slice(1).trim());
    else if (/^\d+(\.\d+)?TF?$/.test(token)) marks.timeFaults = parseFloat(token);
    else if (token === '5R') marks.penalties.refusals += 1;
    else if (/^R+$/.test(token)) marks.penalties.refusals += token.length;
    else if (/^[1-3]R$/.test(token)) marks.penalties.refusals += parseInt(token, 10);
    else if (isCourseFaults(token)) marks.penalties.courseFaults += parseInt(token, 10);
    else throw new ImportError(`The marks ${quoteCell(cell)} are unclear. Write them like “5, R, T1.25”.`);
  }
  return marks;
}

function isCourseFaults(token: string): boolean {
  return /^\d+F?$/.test(token) && parseInt(token, 10) % FAULTS_PER_PENALTY === 0;
}
