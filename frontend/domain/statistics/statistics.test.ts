import fc from 'fast-check';
import { createSecondsArbitrary } from '../../../test/support/arbitraries';
import { buildDog, buildEvent, buildRun, buildRuns } from '../../../test/support/builders';
import { createAxis, createCountAxis } from './axisTicks';
import { rankCourseTypes } from './clearRates';
import { getCountedRuns } from './countedRuns';
import { rankLostClearCauses } from './faults';
import { formatPercentage } from './figureText';
import { markLeaders } from './leaders';
import { getPacePoints, samplePacePoints } from './pace';

const dog = buildDog();

describe('the best course type', () => {
  const buildCourse = (courseType, clearCount, faultedCount, faults = { courseFaults: 5 }) => [
    ...buildRuns(clearCount, dog, { courseType }),
    ...buildRuns(faultedCount, dog, { courseType, ...faults }),
  ];

  test.each([
    ['has the highest clear rate', buildCourse('Agility', 1, 2), buildCourse('Jumping', 2, 1), 'Jumping'],
    ['needs three runs', buildCourse('Agility', 2, 0), buildCourse('Jumping', 1, 2), 'Jumping'],
    [
      'breaks a tie on time faults',
      buildCourse('Agility', 2, 1, { timeS: 41, sct: 40 }),
      buildCourse('Jumping', 2, 1),
      'Jumping',
    ],
    ['then on the number of runs', buildCourse('Agility', 2, 1), buildCourse('Jumping', 4, 2), 'Jumping'],
    [
      'then on the order of course types',
      buildCourse('Jumping', 2, 1),
      buildCourse('Agility', 2, 1),
      'Agility',
    ],
    ['is none when no type has three runs', buildCourse('Agility', 2, 0), [], undefined],
  ])('%s', (_description, firstRuns, secondRuns, expectedType) => {
    const courses = rankCourseTypes(getCountedRuns([...firstRuns, ...secondRuns]));
    expect(courses.find((course) => course.isBest)?.courseType).toBe(expectedType);
  });
});

describe('the cause that alone cost a clear', () => {
  const weaves = buildEvent({ cause: 'weaves' });

  test.each([
    [
      'a fault and a refusal at one obstacle',
      { courseFaults: 5, refusals: 1, events: [weaves, { ...weaves, type: 'refusal' }] },
      ['weaves'],
    ],
    ['two different obstacles', { courseFaults: 10, events: [weaves, buildEvent({ cause: 'pole' })] }, []],
    ['a second fault with no cause', { courseFaults: 10, events: [weaves] }, []],
    ['a fault and time faults', { courseFaults: 5, events: [weaves], timeS: 41, sct: 40 }, []],
    ['time faults only', { timeS: 41, sct: 40 }, ['timeFaults']],
    ['a wrong course', { eliminated: true, eliminationReason: 'wrongCourse' }, ['wrongCourse']],
    [
      'a wrong course after a fault',
      { eliminated: true, eliminationReason: 'wrongCourse', courseFaults: 5, events: [weaves] },
      [],
    ],
    [
      'three refusals',
      { eliminated: true, eliminationReason: 'threeRefusals', refusals: 3 },
      ['threeRefusals'],
    ],
  ])('for %s', (_description, fields, expectedCauses) => {
    expect(rankLostClearCauses(getCountedRuns([buildRun(dog, fields)])).map(({ cause }) => cause)).toEqual(
      expectedCauses,
    );
  });
});

test('sampling keeps a bounded number of real runs, in order', () => {
  const points = getPacePoints(
    getCountedRuns(Array.from({ length: 900 }, (_, index) => buildRun(dog, { timeS: index + 1 }))),
    'time',
  );
  expect(samplePacePoints(points, 4).map(({ run }) => run.timeS)).toEqual([113, 338, 563, 900]);
});

test('an axis covers its values with a few ticks of at most two decimals', () => {
  fc.assert(
    fc.property(createSecondsArbitrary(-50, 900), createSecondsArbitrary(0, 90), (min, span) => {
      const { ticks } = createAxis(min, min + span);
      expect(ticks[0]).toBeLessThanOrEqual(min);
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(min + span - 1e-9);
      expect(ticks.join(' ')).toMatch(/^(-?\d+(\.\d\d?)?( |$)){2,9}$/);
    }),
  );
});

test('a count axis has whole-number ticks', () => {
  fc.assert(
    fc.property(fc.nat(50_000), (maxCount) =>
      expect(createCountAxis(maxCount).ticks.every(Number.isInteger)).toBe(true),
    ),
  );
});

test.each([
  [0, 0, '–'],
  [0, 3, '0%'],
  [3, 4, '75%'],
  [1, 500, '1%'],
  [499, 500, '99%'],
  [2, 2, '100%'],
])('%i of %i reads as %s', (count, total, expectedText) => {
  expect(formatPercentage({ count, total })).toBe(expectedText);
});

test.each([
  [[1, 3, 3], 'highest', [false, true, true]],
  [[1, 3, null], 'lowest', [true, false, false]],
  [[2, 2], 'highest', [false, false]],
])('the leaders of %j by %s are %j', (values, best, expectedFlags) => {
  expect(markLeaders(values, best)).toEqual(expectedFlags);
});
