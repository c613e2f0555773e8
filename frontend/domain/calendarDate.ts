// Local calendar days as YYYY-MM-DD strings, which sort chronologically and ignore the time zone.

import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

export type CalendarDate = string;

export function toCalendarDate(instant: Date | number): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

export function getToday(): CalendarDate {
  return toCalendarDate(Date.now());
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(parseISO(date), monthCount));
}

export function formatCalendarDate(date: CalendarDate, pattern = 'd MMM yyyy'): string {
  return format(parseISO(date), pattern);
}
