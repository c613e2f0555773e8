// Clear rates: overall, by course type and by month.

import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';
import sumBy from 'lodash/sumBy';
import { COURSE_TYPES, type CourseType } from '../run';
import { toHundredths } from '../scoring';
import { isClear, type ScoredRun } from './countedRuns';

export const MIN_RUNS_FOR_BEST_COURSE = 3;

export interface Rate {
  count: number;
  total: number;
}

export interface CourseRank {
  courseType: CourseType;
  clearRate: Rate;
  meanTimeFaults: number;
  isBest: boolean;
}

export interface MonthlyRate {
  /** YYYY-MM */
  month: string;
  clearRate: Rate;
}

/** Null when there is nothing to count. */
export function toFraction({ count, total }: Rate): number | null {
  return total === 0 ? null : count / total;
}

export function getClearRate(runs: readonly ScoredRun[]): Rate {
  return { count: runs.filter(isClear).length, total: runs.length };
}

export function rankCourseTypes(runs: readonly ScoredRun[]): CourseRank[] {
  const groups = groupBy(runs, ({ run }) => run.courseType);
  const courses = COURSE_TYPES.flatMap((courseType) => {
    const group = groups[courseType];
    if (!group) return [];
    // Summed as integers, so that equal means compare as equal.
    const meanTimeFaults = sumBy(group, ({ score }) => toHundredths(score.timeFaults)) / group.length / 100;
    return [{ courseType, clearRate: getClearRate(group), meanTimeFaults }];
  });
  const hasEnoughRuns = (course: { clearRate: Rate }): boolean =>
    course.clearRate.total >= MIN_RUNS_FOR_BEST_COURSE;
  // The sort is stable, so COURSE_TYPES order is the last tie-break.
  return orderBy(
    courses,
    [hasEnoughRuns, (course) => toFraction(course.clearRate), 'meanTimeFaults', 'clearRate.total'],
    ['desc', 'desc', 'asc', 'desc'],
  ).map((course, index) => ({ ...course, isBest: index === 0 && hasEnoughRuns(course) }));
}

/** Months that have runs, oldest first. `runs` must be sorted oldest first. */
export function getMonthlyRates(runs: readonly ScoredRun[]): MonthlyRate[] {
  const rates: MonthlyRate[] = [];
  let startIndex = 0;
  for (let firstRun = runs[0]; firstRun; firstRun = runs[startIndex]) {
    const endIndex = sortedLastIndexBy(runs, firstRun, getMonth);
    rates.push({ month: getMonth(firstRun), clearRate: getClearRate(runs.slice(startIndex, endIndex)) });
    startIndex = endIndex;
  }
  return rates;
}

function getMonth({ run }: ScoredRun): string {
  return run.date.slice(0, 'YYYY-MM'.length);
}
