// Reads cells that hold one of a fixed set of words.

import { inferCourseType } from '../../classNames';
import type { CourseType, RunKind } from '../../run';
import { ImportError, quoteCell } from '../importPlan';

export function findRunKind(cell: string): RunKind | null {
  if (/^(show|competition|comp|trial)$/i.test(cell.trim())) return 'show';
  return /^(training|train|practice|lesson)$/i.test(cell.trim()) ? 'training' : null;
}

export function readRunKind(cell: string): RunKind {
  const kind = findRunKind(cell);
  if (!kind) throw new ImportError(`${quoteCell(cell)} is neither show nor training.`);
  return kind;
}

export function findCourseType(cell: string): CourseType | null {
  if (/^a$/i.test(cell)) return 'Agility';
  if (/^(j|jumps)$/i.test(cell)) return 'Jumping';
  return findClassCourseType(cell);
}

/** Single letters are left out, because classes can be lettered. */
export function findClassCourseType(className: string): CourseType | null {
  return findRunKind(className) === 'training' ? 'Training' : inferCourseType(className);
}

export function readCourseType(cell: string): CourseType {
  const courseType = findCourseType(cell);
  if (!courseType) throw new ImportError(`${quoteCell(cell)} is not Agility, Jumping, Special or Training.`);
  return courseType;
}

/** The column's own word also means yes, as "E" does under Eliminated. */
export function readYesOrNo(cell: string | undefined, label: string): boolean | null {
  if (cell === undefined) return null;
  if (/^(n|no|false|0)$/i.test(cell)) return false;
  if (/^(y|yes|true|1|✓)$/i.test(cell) || label.toLowerCase().startsWith(cell.toLowerCase())) return true;
  // Under Clear, a cross could mean either.
  if (/^x$/i.test(cell) && label !== 'Clear') return true;
  throw new ImportError(`${label} is ${quoteCell(cell)}. Write yes or no.`);
}
