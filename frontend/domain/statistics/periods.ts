// The date ranges that statistics can be filtered by.

import { addCalendarDays, addCalendarMonths, type CalendarDate } from '../calendarDate';
import type { RunFilter } from './countedRuns';

export const PERIODS = ['All time', '30 days', '3 months', '12 months', 'This year', 'Custom'] as const;

export interface FilterChoice {
  kind: RunFilter['kind'];
  period: (typeof PERIODS)[number];
  customFrom: CalendarDate;
  customTo: CalendarDate;
}

export function createDefaultFilterChoice(today: CalendarDate): FilterChoice {
  return { kind: 'all', period: 'All time', customFrom: addCalendarMonths(today, -6), customTo: today };
}

export function toRunFilter(
  { kind, period, customFrom, customTo }: FilterChoice,
  today: CalendarDate,
): RunFilter {
  switch (period) {
    case 'All time':
      return { kind, from: null, to: null };
    case '30 days':
      return { kind, from: addCalendarDays(today, -29), to: null };
    case '3 months':
      return { kind, from: addCalendarDays(addCalendarMonths(today, -3), 1), to: null };
    case '12 months':
      return { kind, from: addCalendarDays(addCalendarMonths(today, -12), 1), to: null };
    case 'This year':
      return { kind, from: `${today.slice(0, 4)}-01-01`, to: null };
    case 'Custom':
      return { kind, from: customFrom, to: customTo };
  }
}
