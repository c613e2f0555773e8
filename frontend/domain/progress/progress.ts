// Replays a dog's runs against the scheme. Nothing here is stored, so editing a run corrects its progress.

import { addCalendarDays, type CalendarDate } from '../calendarDate';
import { parseGradeRange } from '../classNames';
import type { Dog } from '../dog';
import type { Run } from '../run';
import { findExclusion } from './eligibility';
import {
  getClearRoundPoints,
  GRADE_HOLD_DAYS,
  isTargetMet,
  POINTS_ROUTE_TARGET,
  POINTS_ROUTE_TOP_GRADE,
  WARRANT_LEVELS,
  WIN_TARGETS,
  type Tally,
  type WarrantLevel,
} from './scheme';

export interface GradeProgress {
  wins: Tally;
  points: Tally;
  /** Null at the top grade. */
  winTarget: Tally | null;
  /** Null where the points route is not available. */
  pointsTarget: Tally | null;
  hasWonOut: boolean;
  /** The first day at the next grade. Null until a logged win completes the grade. */
  movesUpOn: CalendarDate | null;
}

export interface Award {
  run: Run;
  points: number;
  /** True for a first place that counted toward leaving `run.grade`. */
  isGradeWin: boolean;
}

export interface Progress {
  grade: GradeProgress;
  warrantPoints: Tally;
  warrantLevel: WarrantLevel | null;
  nextWarrantLevel: WarrantLevel | null;
  /** One for each run that has no exclusion, oldest first. */
  awards: Award[];
  /** Runs that are excluded only because their show kind is unknown, oldest first. */
  unclassifiedRuns: Run[];
}

/** `runs` must be sorted oldest first. */
export function computeProgress(dog: Dog, runs: readonly Run[]): Progress {
  const balance = dog.openingBalance;
  const warrantPoints = { total: balance?.warrantPoints ?? 0, agility: balance?.warrantAgilityPoints ?? 0 };
  const grades: GradeProgress[] = [];
  const awards: Award[] = [];
  const unclassifiedRuns: Run[] = [];

  for (const run of runs) {
    if (run.status !== 'confirmed') continue;
    const exclusion = findExclusion(run, dog);
    if (exclusion === 'unknownShowKind') unclassifiedRuns.push(run);
    if (exclusion) continue;

    const points =
      run.showKind === 'kennelClub' ? getClearRoundPoints(run.courseType === 'Agility', run.placing) : 0;
    addToTally(warrantPoints, points, run);

    let isGradeWin = false;
    if (run.grade !== null) {
      const grade = (grades[run.grade] ??= createGradeProgress(dog, run.grade));
      const gradeStartDate = grades[run.grade - 1]?.movesUpOn ?? run.date;
      if (!grade.hasWonOut && run.date >= gradeStartDate) {
        addToTally(grade.points, points, run);
        isGradeWin = run.placing === 1 && grade.winTarget !== null;
        if (isGradeWin) addWin(grade, run);
      }
    }
    awards.push({ run, points, isGradeWin });
  }

  return {
    grade: grades[dog.grade] ?? createGradeProgress(dog, dog.grade),
    warrantPoints,
    warrantLevel: WARRANT_LEVELS.findLast((level) => isTargetMet(warrantPoints, level.target)) ?? null,
    nextWarrantLevel: WARRANT_LEVELS.find((level) => !isTargetMet(warrantPoints, level.target)) ?? null,
    awards,
    unclassifiedRuns,
  };
}

export function canMoveUpOnPoints({ points, pointsTarget }: GradeProgress): boolean {
  return pointsTarget !== null && isTargetMet(points, pointsTarget);
}

/** Runs logged at the old grade after the move was due, unless their class stops at that grade. */
export function findRunsToRegrade(dog: Dog, runs: readonly Run[], { movesUpOn }: GradeProgress): Run[] {
  if (movesUpOn === null) return [];
  return runs.filter(
    (run) =>
      run.date >= movesUpOn &&
      run.grade === dog.grade &&
      parseGradeRange(run.className ?? '')?.highest !== dog.grade,
  );
}

function createGradeProgress(dog: Dog, grade: number): GradeProgress {
  const balance = dog.openingBalance?.grade === grade ? dog.openingBalance : null;
  const wins = { total: balance?.wins ?? 0, agility: balance?.agilityWins ?? 0 };
  const winTarget = WIN_TARGETS[grade] ?? null;
  return {
    wins,
    points: { total: balance?.gradePoints ?? 0, agility: balance?.gradeAgilityPoints ?? 0 },
    winTarget,
    pointsTarget: grade < POINTS_ROUTE_TOP_GRADE ? POINTS_ROUTE_TARGET : null,
    hasWonOut: winTarget !== null && isTargetMet(wins, winTarget),
    movesUpOn: null,
  };
}

function addWin(grade: GradeProgress, run: Run): void {
  addToTally(grade.wins, 1, run);
  if (grade.winTarget && isTargetMet(grade.wins, grade.winTarget)) {
    grade.hasWonOut = true;
    grade.movesUpOn = addCalendarDays(run.date, GRADE_HOLD_DAYS + 1);
  }
}

function addToTally(tally: Tally, amount: number, run: Run): void {
  tally.total += amount;
  if (run.courseType === 'Agility') tally.agility += amount;
}
