// Shows are not stored. They are derived from the show names and dates of runs.

import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import { addCalendarDays, type CalendarDate } from './calendarDate';
import { normaliseName } from './names';
import { compareRuns, sliceByDate, type Run, type ShowKind } from './run';

// Covers a week-long festival, and separates a club's shows on consecutive Saturdays.
const MAX_SHOW_SPAN_DAYS = 6;

export type ShowReference = Pick<Run, 'showName' | 'date'>;

export interface ShowDay {
  date: CalendarDate;
  showName: string | null;
  /** Newest first. */
  runs: [Run, ...Run[]];
}

const getShowSpan = memoize((date: CalendarDate): [CalendarDate, CalendarDate] => [
  addCalendarDays(date, -MAX_SHOW_SPAN_DAYS),
  addCalendarDays(date, MAX_SHOW_SPAN_DAYS),
]);

/** Show runs with the same name on nearby days. An unnamed show lasts one day.  */
export function findRunsAtShow(runsByDog: readonly (readonly Run[])[], show: ShowReference): Run[] {
  const showKey = normaliseName(show.showName ?? '');
  const [firstDate, lastDate] = showKey === '' ? [show.date, show.date] : getShowSpan(show.date);
  return runsByDog
    .flatMap((runs) => sliceByDate(runs, firstDate, lastDate))
    .filter((run) => run.kind === 'show' && normaliseName(run.showName ?? '') === showKey)
    .sort(compareRuns);
}

/** The kind already given for a show, preferring a run on `date`. */
export function findShowKind(showRuns: readonly Run[], date: CalendarDate): ShowKind | null {
  const classifiedRuns = showRuns.filter((run) => run.showKind !== null);
  return (classifiedRuns.find((run) => run.date === date) ?? classifiedRuns.at(-1))?.showKind ?? null;
}

/** Groups runs that are sorted newest first, keeping that order. */
export function groupShowDays(runs: readonly Run[]): ShowDay[] {
  const groups = groupBy(runs, (run) => `${run.date} ${normaliseName(run.showName ?? '')}`);
  return (Object.values(groups) as ShowDay['runs'][]).map((dayRuns) => ({
    date: dayRuns[0].date,
    showName: dayRuns[0].showName,
    runs: dayRuns,
  }));
}
