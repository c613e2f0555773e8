// Turns what a row states into the stored fields that score the same. Refuses a row that does not add up.

import { FAULTS_PER_PENALTY, MAX_COURSE_FAULTS, MAX_REFUSALS, MAX_SCT_S } from '../../limits';
import type { Run } from '../../run';
import { roundTimes, roundToHundredths, scoreRun } from '../../scoring';
import { formatFaults } from '../../text';
import { ImportError } from '../importPlan';
import { isSameFigure, type StatedScore } from './scoreCells';

type ScoreFields = Pick<
  Run,
  'timeS' | 'sct' | 'courseFaults' | 'refusals' | 'eliminated' | 'nfc' | 'placing'
>;

export function reconcileScore(stated: StatedScore): ScoreFields {
  const { outcomes, ...figures } = stated;
  if (outcomes.size === 0 && Object.values({ ...figures, sct: null }).every((figure) => figure === null)) {
    throw new ImportError('It has no time, faults or result.');
  }

  const { timeS, sct } = roundTimes({ timeS: stated.timeS, sct: stated.sct ?? deriveSct(stated) });
  const fields: ScoreFields = {
    timeS,
    sct,
    courseFaults: stated.courseFaults ?? 0,
    refusals: stated.refusals ?? 0,
    eliminated: outcomes.has('eliminated'),
    nfc: outcomes.has('nfc'),
    placing: stated.placing,
  };
  const statedTotal = stated.totalFaults ?? stated.faults;
  if (statedTotal !== null && stated.courseFaults === null) {
    // A published total already includes refusals and time faults; only the rest is course faults.
    const penaltyCount = Math.round((statedTotal - scoreRun(fields).totalFaults) / FAULTS_PER_PENALTY);
    fields.courseFaults = Math.max(0, penaltyCount) * FAULTS_PER_PENALTY;
  }
  checkFigures(fields, stated);
  checkOutcome(fields, stated);
  return fields;
}

/** Time faults are derived from the SCT, so a row that gives only the faults needs the SCT worked back. */
function deriveSct({ timeS, timeFaults }: StatedScore): number | null {
  if (!timeS || !timeFaults) return null;
  const sct = timeS - timeFaults;
  return sct >= 1 && sct <= MAX_SCT_S ? sct : null;
}

function checkFigures(fields: ScoreFields, stated: StatedScore): void {
  const { courseFaults, refusals } = fields;
  const { timeFaults, totalFaults } = scoreRun(fields);
  const refusalFaults = refusals * FAULTS_PER_PENALTY;
  const statedTotal = stated.totalFaults ?? stated.faults;

  if (courseFaults > MAX_COURSE_FAULTS || refusals > MAX_REFUSALS) {
    throw new ImportError(
      `A run can have up to ${MAX_COURSE_FAULTS} course faults and ${MAX_REFUSALS} refusals.`,
    );
  }
  const impliesTimeFaults = Boolean(stated.timeFaults) || (statedTotal ?? 0) % FAULTS_PER_PENALTY !== 0;
  if (impliesTimeFaults && (!fields.timeS || fields.sct === null)) {
    throw new ImportError('Its faults include time faults, so it needs a run time and an SCT.');
  }
  if (stated.timeFaults !== null && !isSameFigure(stated.timeFaults, timeFaults)) {
    throw new ImportError(
      `Time faults are ${stated.timeFaults}, but the time and SCT give ${formatFaults(timeFaults)}.`,
    );
  }
  if (statedTotal !== null && !isSameFigure(statedTotal, totalFaults)) {
    const remainder = formatFaults(roundToHundredths(statedTotal - refusalFaults - timeFaults));
    throw new ImportError(
      `${statedTotal} faults in total does not add up. After ${refusalFaults} for refusals and ` +
        `${formatFaults(timeFaults)} for time, it leaves ${remainder} course faults` +
        (stated.courseFaults === null ? '.' : `, not ${courseFaults}.`),
    );
  }
  const { faults } = stated;
  const subtotals = [courseFaults, courseFaults + refusalFaults, totalFaults];
  if (faults !== null && !subtotals.some((subtotal) => isSameFigure(subtotal, faults))) {
    throw new ImportError(`${faults} faults does not add up to the total of ${statedTotal}.`);
  }
}

function checkOutcome(fields: ScoreFields, { outcomes }: StatedScore): void {
  const { result, totalFaults } = scoreRun(fields);
  if (outcomes.has('clear') && result === 'eliminated') {
    throw new ImportError('It is marked both clear and eliminated.');
  }
  if (outcomes.has('clear') && result === 'faulted') {
    throw new ImportError(`It is marked clear, but scores ${formatFaults(totalFaults)} faults.`);
  }
  if (outcomes.has('faulted') && result === 'clear') {
    throw new ImportError('It is not marked clear, but gives no faults.');
  }
  if (fields.placing !== null && (fields.eliminated || fields.nfc)) {
    throw new ImportError(`It has a place, but is marked ${fields.nfc ? 'NFC' : 'eliminated'}.`);
  }
}
