import { getClassCategory, inferCourseType, parseGradeRange } from './classNames';

test.each([
  ['Large Graded 3-4 Agility', 'standard', 'Agility'],
  ['201 Sml Jumping C2-4', 'standard', 'Jumping'],
  ['Thornwick Championship Show G3 Agility', 'standard', 'Agility'],
  ['Small Champ Jumping', 'championship', 'Jumping'],
  ['Large Championship Final', 'championship', 'Special'],
  ['Novice Cup Agility', 'special', 'Agility'],
  ['Medium Agility (Q)', 'special', 'Agility'],
  ['Any Size Jumping', 'special', 'Jumping'],
  ['Steeplechase', 'special', 'Special'],
  ['Class 12', 'standard', null],
  ['Agility and Jumping', 'standard', null],
])('%j is a %s class of type %s', (className, category, courseType) => {
  expect([getClassCategory(className), inferCourseType(className)]).toEqual([category, courseType]);
});

test.each([
  ['4 Lge Agility G2-4', { lowest: 2, highest: 4 }],
  ['Grade 5 Jumping', { lowest: 5, highest: 5 }],
  ['Combined 6 & 7', { lowest: 6, highest: 7 }],
  ['Agility 1-3', { lowest: 1, highest: 3 }],
  ['Jumping 2', null],
])('reads the grades in %j', (className, expectedRange) => {
  expect(parseGradeRange(className)).toEqual(expectedRange);
});
