// Progress in the handler's words.

import upperFirst from 'lodash/upperFirst';
import { formatCalendarDate, type CalendarDate } from '../calendarDate';
import type { Dog } from '../dog';
import { MAX_GRADE } from '../limits';
import type { Run } from '../run';
import { formatCount, formatInteger, spellCount } from '../text';
import { findExclusion, type Exclusion } from './eligibility';
import type { Award, GradeProgress, Progress } from './progress';
import { getShortfall } from './scheme';

const EXCLUSION_TEXTS: Record<Exclusion, string> = {
  training: 'No points: a training round',
  nfc: 'No points: not for competition',
  notClear: 'No points: not a clear round',
  championship: 'No points: Championship class',
  special: 'No points: a special class',
  otherOrganiser: 'No points: another organiser’s show',
  inOpeningBalance: 'Already in the starting totals',
  unknownShowKind: 'Not counted until the kind of show is set',
};

export function describeGradeProgress(dog: Dog, grade: GradeProgress, today: CalendarDate): string {
  const nextGrade = `Grade ${dog.grade + 1}`;
  if (!grade.winTarget) return `Grade ${dog.grade} is the top grade`;
  if (grade.movesUpOn) {
    const date = formatCalendarDate(grade.movesUpOn);
    return grade.movesUpOn > today
      ? `Won out. Moves to ${nextGrade} on ${date}`
      : `Won out. Due in ${nextGrade} from ${date}`;
  }
  if (grade.hasWonOut) return `Won out. Ready for ${nextGrade}`;

  const { total, agility } = getShortfall(grade.wins, grade.winTarget);
  const wins = `${total === agility ? 'agility ' : ''}${total === 1 ? 'win' : 'wins'}`;
  const agilityClause = agility > 0 && agility < total ? `, ${spellCount(agility)} in agility` : '';
  return upperFirst(`${spellCount(total)} more ${wins} to ${nextGrade}${agilityClause}`);
}

export function describeWarrantProgress({ warrantPoints, nextWarrantLevel }: Progress): string {
  if (!nextWarrantLevel) return 'Every level reached';
  const { total, agility } = getShortfall(warrantPoints, nextWarrantLevel.target);
  const points = formatCount(total, total === agility ? 'agility point' : 'point');
  const agilityClause = agility > 0 && agility < total ? `, ${formatInteger(agility)} in agility` : '';
  return `${points} to ${nextWarrantLevel.name}${agilityClause}`;
}

/** What `run` earned, or why it earned nothing. */
export function describeEarnings(run: Run, dog: Dog, progress: Progress): string {
  const exclusion = findExclusion(run, dog);
  if (exclusion) return EXCLUSION_TEXTS[exclusion];
  const award = progress.awards.findLast((candidate) => candidate.run.id === run.id);
  return award ? describeAward(award) : '';
}

export function describeAward({ run, points, isGradeWin }: Award): string {
  const pointsText = points > 0 ? formatCount(points, 'point') : 'No points at a limited show';
  if (isGradeWin) return `Grade ${run.grade} win · ${pointsText}`;
  if (run.placing !== 1 || run.grade === MAX_GRADE) return pointsText;
  return `${pointsText} · No grade win: ${run.grade === null ? 'grade not set' : 'between grades'}`;
}
