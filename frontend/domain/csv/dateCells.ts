// Reads dates as UK spreadsheets write them: day first, ISO, or with a month name.

import { isExists } from 'date-fns/isExists';
import memoize from 'lodash/memoize';
import { toCalendarDate, type CalendarDate } from '../calendarDate';
import { ImportError, quoteCell } from './importPlan';

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(' ');
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/;
const TIME_SUFFIX = /(t|,?\s+)\d{1,2}:\d{2}(:\d{2}(\.\d+)?)?\s*(am|pm|z|[+-]\d{2}:?\d{2})?$/;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const DAY_FIRST_PATTERN = /^(\d{1,2})(?:st|nd|rd|th)?[-/. ]+(\d{1,2}|[a-z]{3,9})[-/., ]+(\d{4}|\d{2})$/;
const MONTH_NAME_FIRST_PATTERN = /^([a-z]{3,9})\.? (\d{1,2})(?:st|nd|rd|th)?,? (\d{4})$/;
const TWO_DIGIT_YEAR_PIVOT = 70;
const MIN_YEAR = 1970;

interface DateParts {
  year?: string;
  month?: string;
  day?: string;
  isDayFirst?: boolean;
}

/**
 * Returns a reader for one column. If any of `columnCells` can only be month first, such as 09/14/2025,
 * the reader refuses the cells that could be read either way.
 */
export function createDateReader(columnCells: readonly string[]): (cell: string) => CalendarDate {
  const monthFirstCell = [...new Set(columnCells)].find((cell) => isMonthFirst(splitDate(cell)));
  return memoize((cell: string) => {
    const parts = splitDate(cell);
    if (isMonthFirst(parts)) {
      throw new ImportError(`The date ${quoteCell(cell)} has its month first. Put the day first.`);
    }
    const date = toDate(parts);
    if (!date) throw new ImportError(`${quoteCell(cell)} is not a date. Write it like 14/09/2025.`);
    if (monthFirstCell && isOrderAmbiguous(parts)) {
      throw new ImportError(
        `The date ${quoteCell(cell)} is ambiguous, as ${quoteCell(monthFirstCell)} has its month first.`,
      );
    }
    return date;
  });
}

function cleanDate(cell: string): string {
  return cell.trim().toLowerCase().replace(/\s+/g, ' ').replace(WEEKDAY_PREFIX, '').replace(TIME_SUFFIX, '');
}

function splitDate(cell: string): DateParts {
  const text = cleanDate(cell);
  const yearFirst = YEAR_FIRST_PATTERN.exec(text);
  if (yearFirst) return { year: yearFirst[1], month: yearFirst[2], day: yearFirst[3] };
  const dayFirst = DAY_FIRST_PATTERN.exec(text);
  if (dayFirst) return { day: dayFirst[1], month: dayFirst[2], year: dayFirst[3], isDayFirst: true };
  const monthFirst = MONTH_NAME_FIRST_PATTERN.exec(text);
  return monthFirst ? { month: monthFirst[1], day: monthFirst[2], year: monthFirst[3] } : {};
}

function isMonthFirst({ day, month, isDayFirst = false }: DateParts): boolean {
  return isDayFirst && Number(day) <= 12 && Number(month) > 12 && Number(month) <= 31;
}

function isOrderAmbiguous({ day, month, isDayFirst = false }: DateParts): boolean {
  return isDayFirst && Number(day) <= 12 && Number(month) <= 12 && Number(day) !== Number(month);
}

function toDate({ year, month, day }: DateParts): CalendarDate | null {
  if (!year || !month || !day) return null;
  const monthIndex = /\d/.test(month)
    ? Number(month) - 1
    : MONTH_NAMES.findIndex((name) => name.startsWith(month));
  const century = Number(year) < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900;
  const fullYear = Number(year) + (year.length === 2 ? century : 0);
  if (fullYear < MIN_YEAR || !isExists(fullYear, monthIndex, Number(day))) return null;
  return toCalendarDate(new Date(fullYear, monthIndex, Number(day)));
}
