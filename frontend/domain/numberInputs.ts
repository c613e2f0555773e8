// Schemas from typed text to a run's numbers, shared by the run form and the CSV import.
// Blank text gives null. Messages are shown to the handler.

import { z } from 'zod';
import {
  FAULTS_PER_PENALTY,
  MAX_COURSE_FAULTS,
  MAX_LENGTH_M,
  MAX_PLACING,
  MAX_REFUSALS,
  MAX_SCT_S,
  MAX_TIME_S,
} from './limits';
import { roundToHundredths } from './scoring';

const DECIMAL_PATTERN = /^\+?(\d+[.,]?\d*|[.,]\d+)(E[+-]\d\d)?$/i;
const SECONDS_UNIT_PATTERN = /\s*(s|secs?|seconds?)\.?$/i;
const METRES_UNIT_PATTERN = /\s*(m|metres?|meters?)$/i;
const MINUTES_PATTERN = /^(?:0?0:)?(\d{1,2}):([0-5]\d(?:[.,]\d+)?)$/;
// (T) is a trophy and (R) a rosette; "=" marks a tie; "3/45" is third of 45.
const PLACING_PATTERN = /^=?(\d+)(?:[.,]0{0,2})?\s*(?:st|nd|rd|th)?=?\s*(?:\([TR]\)|place|(?:\/|of) ?\d+)?$/i;

export type NumberInput = z.ZodType<number | null, string>;

/** Accepts a decimal point or comma, and drops spreadsheet float noise. Returns NaN for anything else. */
export function parseDecimal(text: string): number {
  return DECIMAL_PATTERN.test(text) ? Math.round(Number(text.replace(',', '.')) * 1e6) / 1e6 : NaN;
}

function parseSeconds(text: string): number {
  const [, minutes, seconds] = MINUTES_PATTERN.exec(text) ?? [];
  if (minutes && seconds) return Number(minutes) * 60 + parseDecimal(seconds);
  return parseDecimal(text.replace(SECONDS_UNIT_PATTERN, ''));
}

/** Not rounded, because rounding depends on the SCT: see roundRunTime. */
export const timeInput = createNumberInput(
  parseSeconds,
  (seconds) => roundToHundredths(seconds) <= MAX_TIME_S,
  `Enter a time from 0 to ${MAX_TIME_S} seconds`,
);

export const sctInput = createNumberInput(
  parseSeconds,
  (seconds) => seconds >= 1 && seconds <= MAX_SCT_S,
  `Enter an SCT from 1 to ${MAX_SCT_S} seconds`,
);

export const lengthInput = createNumberInput(
  // "1,200" has a thousands separator; it is not 1.2 metres.
  (text) => (/^\d[.,]\d{3}\b/.test(text) ? NaN : parseDecimal(text.replace(METRES_UNIT_PATTERN, ''))),
  (metres) => metres >= 1 && metres <= MAX_LENGTH_M,
  `Enter a length from 1 to ${MAX_LENGTH_M} metres`,
);

export const placingInput = createNumberInput(
  (text) => Number(PLACING_PATTERN.exec(text)?.[1]),
  (placing) => placing >= 1 && placing <= MAX_PLACING,
  `Enter a place from 1 to ${MAX_PLACING}`,
);

export const courseFaultsInput = createNumberInput(
  parseDecimal,
  (faults) => faults % FAULTS_PER_PENALTY === 0 && faults <= MAX_COURSE_FAULTS,
  `Enter a multiple of ${FAULTS_PER_PENALTY}, up to ${MAX_COURSE_FAULTS}`,
);

export const faultTotalInput = createNumberInput(parseDecimal, Number.isFinite, 'Enter a number of faults');

export const refusalsInput = createCountInput(MAX_REFUSALS);

export function createCountInput(maxCount: number): NumberInput {
  return createNumberInput(
    parseDecimal,
    (count) => Number.isInteger(count) && count <= maxCount,
    `Enter a whole number from 0 to ${maxCount}`,
  );
}

function createNumberInput(
  parse: (text: string) => number,
  isInRange: (value: number) => boolean,
  message: string,
): NumberInput {
  return z
    .string()
    .trim()
    .transform((text) => (text === '' ? null : parse(text)))
    .refine((value) => value === null || isInRange(value), message);
}
