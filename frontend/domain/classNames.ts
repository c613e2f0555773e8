// What a UK class name, such as "14 Lge Agility C1-3", says about the class.

import memoize from 'lodash/memoize';
import type { CourseType } from './run';

export type ClassCategory = 'standard' | 'championship' | 'special';

const CHAMPIONSHIP_PATTERN = /\bchamp(ionship)?s?\b(?!\s+show)/i;
const SPECIAL_CLASS_TERMS = [
  // Qualifiers and finals
  'crufts|olympia|ykc|abc|stakes|cup|qualifier|heat|(semi[- ]?)?final',
  // Classes outside the grade structure
  'special|any ?size|all ?sorts|veterans?|nursery|juniors?|pairs|teams?|relay',
  // Games
  'steeple ?chase|helter[- ]?skelter|gamblers|snooker|knock[- ]?out|power (and|&) speed|fault (and|&) out',
];
const SPECIAL_PATTERN = new RegExp(`\\b(${SPECIAL_CLASS_TERMS.join('|')})\\b|\\(Q\\)`, 'i');
const GRADES_PATTERN = /\b(?:g|c|gr|grades?|graded|combined) ?([1-7](?: ?(?:[-–&,/+]|to|and) ?g?[1-7])*)\b/i;

const BARE_RANGE_PATTERN = /\b([1-7] ?[-–] ?[1-7])\b/;

export const getClassCategory: (className: string) => ClassCategory = memoize((className: string) => {
  if (CHAMPIONSHIP_PATTERN.test(className)) return 'championship';
  return SPECIAL_PATTERN.test(className) ? 'special' : 'standard';
});

/** Returns null if the name gives no course type, or two. */
export function inferCourseType(className: string): CourseType | null {
  const isAgility = /\bag(ility)?\b/i.test(className);
  const isJumping = /\bjump(ing|ers)?\b/i.test(className);
  if (isAgility && isJumping) return null;
  if (isAgility) return 'Agility';
  if (isJumping) return 'Jumping';
  return getClassCategory(className) === 'standard' ? null : 'Special';
}

export function parseGradeRange(className: string): { lowest: number; highest: number } | null {
  const match = GRADES_PATTERN.exec(className) ?? BARE_RANGE_PATTERN.exec(className);
  const grades = match?.[1]?.match(/\d/g)?.map(Number);
  return grades ? { lowest: Math.min(...grades), highest: Math.max(...grades) } : null;
}
