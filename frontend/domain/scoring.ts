// Scores a run. All arithmetic is in whole hundredths of a second, so that 42.50 - 40 is exactly 2.50.

import { FAULTS_PER_PENALTY } from './limits';

export type Outcome = 'clear' | 'faulted' | 'eliminated' | 'nfc';

export interface ScoreInput {
  timeS?: number | null;
  sct?: number | null;
  courseFaults: number;
  refusals: number;
  eliminated: boolean;
  nfc?: boolean;
}

export interface Score {
  timeFaults: number;
  totalFaults: number;
  result: Outcome;
}

export function toHundredths(seconds: number): number {
  return Math.round(seconds * 100);
}

export function scoreRun({ timeS, sct, courseFaults, refusals, eliminated, nfc }: ScoreInput): Score {
  const timeHundredths = timeS && sct ? Math.max(0, toHundredths(timeS) - toHundredths(sct)) : 0;
  const totalHundredths = (courseFaults + refusals * FAULTS_PER_PENALTY) * 100 + timeHundredths;

  let result: Outcome = totalHundredths === 0 ? 'clear' : 'faulted';
  if (eliminated) result = 'eliminated';
  if (nfc) result = 'nfc';
  return { timeFaults: timeHundredths / 100, totalFaults: totalHundredths / 100, result };
}

/** Rounds half up to two decimals. Whole nanoseconds first, because 1.005 * 100 is 100.49999… in binary. */
export function roundToHundredths(value: number): number {
  return Math.round(Math.round(value * 1e9) / 1e7) / 100;
}

/** Rounds `timeS` for storage. A time over `sct` stays over it: 40.004 against 40 becomes 40.01. */
export function roundRunTime(timeS: number, sct: number | null): number {
  const roundedTimeS = roundToHundredths(timeS);
  if (sct === null || timeS <= sct) return roundedTimeS;
  return Math.max(roundedTimeS, (toHundredths(roundToHundredths(sct)) + 1) / 100);
}

interface Times {
  timeS: number | null;
  sct: number | null;
}

/** A typed or imported time and SCT as they are stored. */
export function roundTimes({ timeS, sct }: Times): Times {
  return {
    timeS: timeS === null ? null : roundRunTime(timeS, sct),
    sct: sct === null ? null : roundToHundredths(sct),
  };
}
