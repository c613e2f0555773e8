// Collects everything that a row states about its score, before any of it is cross-checked.

import {
  courseFaultsInput,
  faultTotalInput,
  parseDecimal,
  placingInput,
  refusalsInput,
  sctInput,
  timeInput,
} from '../../numberInputs';
import type { Outcome } from '../../scoring';
import { ImportError, quoteCell } from '../importPlan';
import type { ImportField, RowFields } from './columns';
import { findOutcome, readMarks, type Marks } from './marks';
import { readNumber } from './numberCells';
import { readYesOrNo } from './wordCells';

// Handlers write E, NFC or CR in whichever of these columns they have.
const OUTCOME_FIELDS: ImportField[] = [
  'result',
  'faults',
  'marks',
  'courseFaults',
  'totalFaults',
  'timeS',
  'placing',
];

const UNPLACED_PATTERN = /^(0|n\/?p|u\/?p|unplaced|not placed|none)$/i;

export interface StatedScore {
  timeS: number | null;
  sct: number | null;
  courseFaults: number | null;
  refusals: number | null;
  timeFaults: number | null;
  /** A plain number under Faults. It is the total unless `totalFaults` is also given. */
  faults: number | null;
  totalFaults: number | null;
  placing: number | null;
  outcomes: Set<Outcome>;
}

export function readStatedScore(rowFields: RowFields): StatedScore {
  const fields = { ...rowFields };
  if (UNPLACED_PATTERN.test(fields.placing ?? '')) fields.placing = undefined;
  if (findPlainNumber(fields.sct) === 0) fields.sct = undefined;
  const outcomes = readOutcomeFlags(fields);
  for (const field of OUTCOME_FIELDS) {
    const outcome = /^[a-z]/i.test(fields[field] ?? '') ? findOutcome(fields[field] ?? '') : null;
    if (!outcome) continue;
    outcomes.add(outcome);
    fields[field] = undefined;
  }

  const faults = findPlainNumber(fields.faults);
  const resultPlacing = readResultPlacing(fields.result);
  const marksCells = [
    fields.marks,
    faults === null && fields.faults,
    resultPlacing === null && fields.result,
  ];
  const marks: Marks[] = marksCells.flatMap((cell) => (cell ? readMarks(cell) : []));
  for (const { outcome } of marks) if (outcome) outcomes.add(outcome);

  return {
    timeS: readNumber(fields, 'timeS', timeInput),
    sct: readNumber(fields, 'sct', sctInput),
    courseFaults: getAgreedValue('course faults', [
      readNumber(fields, 'courseFaults', courseFaultsInput),
      ...marks.map(({ penalties }) => penalties?.courseFaults ?? null),
    ]),
    refusals: getAgreedValue('refusals', [
      readNumber(fields, 'refusals', refusalsInput),
      ...marks.map(({ penalties }) => penalties?.refusals ?? null),
    ]),
    timeFaults: getAgreedValue('time faults', [
      readNumber(fields, 'timeFaults', faultTotalInput),
      ...marks.map(({ timeFaults }) => timeFaults),
    ]),
    faults,
    totalFaults: readNumber(fields, 'totalFaults', faultTotalInput),
    placing: getAgreedValue('place', [readNumber(fields, 'placing', placingInput), resultPlacing]),
    outcomes,
  };
}

/** True if two fault figures differ by no more than their rounding to two decimals. Zero is exact. */
export function isSameFigure(left: number, right: number): boolean {
  return left === 0 || right === 0 ? left === right : Math.abs(left - right) < 0.0105;
}

function readOutcomeFlags(fields: RowFields): Set<Outcome> {
  const outcomes = new Set<Outcome>();
  const isClear = readYesOrNo(fields.clear, 'Clear');
  if (isClear !== null) outcomes.add(isClear ? 'clear' : 'faulted');
  if (readYesOrNo(fields.eliminated, 'Eliminated')) outcomes.add('eliminated');
  const isNfcClass = fields.result === undefined && /\bnfc\b/i.test(fields.className ?? '');
  if (readYesOrNo(fields.nfc, 'NFC') ?? isNfcClass) outcomes.add('nfc');
  return outcomes;
}

function findPlainNumber(cell = ''): number | null {
  const value = parseDecimal(cell);
  return Number.isNaN(value) ? null : value;
}

function readResultPlacing(cell: string | undefined): number | null {
  if (cell === undefined) return null;
  if (findPlainNumber(cell)) {
    throw new ImportError(
      `The result ${quoteCell(cell)} could be a place or faults. Match the column to one.`,
    );
  }
  return placingInput.safeParse(cell).data ?? null;
}

function getAgreedValue(description: string, candidates: (number | null)[]): number | null {
  const [value, ...otherValues] = candidates.filter((candidate) => candidate !== null);
  if (value === undefined) return null;
  const conflict = otherValues.find((other) => !isSameFigure(other, value));
  if (conflict !== undefined) {
    throw new ImportError(`Two columns disagree on the ${description}: ${value} and ${conflict}.`);
  }
  return value;
}
