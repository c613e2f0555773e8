import { getToday } from '../calendarDate';
import { parseGradeRange } from '../classNames';
import type { Dog } from '../dog';
import { MAX_GRADE } from '../limits';
import { sliceByDate, type Run } from '../run';

/**
 * The default for a run's grade. Dogs only move up, so a past run's grade is at most that of the
 * next graded run in `dogRuns` (oldest first), and at most the highest grade that its class admits.
 */
export function estimateGrade(
  dog: Dog,
  dogRuns: readonly Run[],
  run: Pick<Run, 'date' | 'className'>,
): number {
  const today = getToday();
  if (run.date >= today) return dog.grade;
  const nextGradedRun = sliceByDate(dogRuns, run.date, today).find((other) => other.grade !== null);
  const classGrades = parseGradeRange(run.className ?? '');
  return Math.min(dog.grade, nextGradedRun?.grade ?? MAX_GRADE, classGrades?.highest ?? MAX_GRADE);
}
