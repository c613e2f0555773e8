// The rows of the Compare table.

import { FAULT_SOURCE_LABELS, LOST_CLEAR_CAUSE_LABELS } from '../../constants/labels';
import { COURSE_TYPES } from '../../domain/run';
import { toFraction, type Rate } from '../../domain/statistics/clearRates';
import { FAULT_SOURCES } from '../../domain/statistics/faults';
import { formatMean, formatPercentage, formatRateCount, NO_FIGURE } from '../../domain/statistics/figureText';
import type { Summary } from '../../domain/statistics/summary';
import { formatCount } from '../../domain/text';

export interface ComparisonCell {
  text: string;
  detail?: string;
  /** What the leader is chosen by. Null is never the leader. */
  value: number | null;
}

export interface ComparisonRow {
  label: string;
  best: 'highest' | 'lowest';
  getCell(summary: Summary): ComparisonCell;
}

export const COMPARISON_ROWS: ComparisonRow[] = [
  { label: 'Clear rate', best: 'highest', getCell: ({ clearRate }) => toRateCell(clearRate) },
  { label: 'Mean faults per run', best: 'lowest', getCell: ({ meanFaults }) => toDecimalCell(meanFaults) },
  ...FAULT_SOURCES.map((source): ComparisonRow => ({
    label:
      source === 'eliminations'
        ? 'Runs eliminated'
        : `Runs with ${FAULT_SOURCE_LABELS[source].toLowerCase()}`,
    best: 'lowest',
    getCell: ({ faultSources, clearRate }) =>
      toRateCell({ count: faultSources[source].runCount, total: clearRate.total }),
  })),
  { label: 'Mean speed (m/s)', best: 'highest', getCell: ({ meanSpeed }) => toDecimalCell(meanSpeed) },
  {
    label: 'Mean margin under SCT (s)',
    best: 'highest',
    getCell: ({ meanMargin }) => toDecimalCell(meanMargin),
  },
  ...COURSE_TYPES.map((courseType): ComparisonRow => ({
    label: `Clear on ${courseType} courses`,
    best: 'highest',
    getCell: ({ courses }) =>
      toRateCell(courses.find((course) => course.courseType === courseType)?.clearRate),
  })),
  {
    label: 'Best course',
    best: 'highest',
    getCell: ({ courses }) => ({
      text: courses.find((course) => course.isBest)?.courseType ?? NO_FIGURE,
      value: null,
    }),
  },
  {
    label: 'Cost most clears',
    best: 'highest',
    getCell: ({ causes: [worst] }) => ({
      text: worst ? LOST_CLEAR_CAUSE_LABELS[worst.cause] : NO_FIGURE,
      detail: worst && formatCount(worst.lostClearCount, 'clear'),
      value: null,
    }),
  },
  {
    label: 'Fastest clear (s)',
    best: 'lowest',
    getCell: ({ bests }) => toDecimalCell(bests.fastestClear?.value),
  },
  {
    label: 'Widest margin (s)',
    best: 'highest',
    getCell: ({ bests }) => toDecimalCell(bests.widestMargin?.value),
  },
  {
    label: 'Clears in a row',
    best: 'highest',
    getCell: ({ bests }) => ({ text: String(bests.longestClearStreak), value: bests.longestClearStreak }),
  },
];

function toRateCell(rate: Rate = { count: 0, total: 0 }): ComparisonCell {
  return {
    text: formatPercentage(rate),
    detail: rate.total > 0 ? formatRateCount(rate) : undefined,
    value: toFraction(rate),
  };
}

/** Ranked as displayed, so that two figures that look equal share the lead. */
function toDecimalCell(value: number | null = null): ComparisonCell {
  const text = formatMean(value);
  return { text, value: value === null ? null : Number(text) };
}
