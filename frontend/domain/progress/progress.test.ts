import { buildDog, buildWin } from '../../../test/support/builders';
import { estimateGrade } from './estimateGrade';
import { canMoveUpOnPoints, computeProgress } from './progress';
import { describeEarnings, describeGradeProgress, describeWarrantProgress } from './progressText';

function buildWins(dog, agilityCount, jumpingCount, fields = {}) {
  return Array.from({ length: agilityCount + jumpingCount }, (_, index) =>
    buildWin(dog, { courseType: index < agilityCount ? 'Agility' : 'Jumping', ...fields }),
  );
}

function buildDogWithBalance(balance, grade = 3) {
  const zeroTotals = {
    wins: 0,
    agilityWins: 0,
    gradePoints: 0,
    gradeAgilityPoints: 0,
    warrantPoints: 0,
    warrantAgilityPoints: 0,
  };
  return buildDog({ grade, openingBalance: { date: '2025-06-01', grade, ...zeroTotals, ...balance } });
}

describe.each([
  [1, 2, 1],
  [2, 2, 1],
  [3, 3, 2],
  [4, 4, 2],
  [5, 4, 2],
  [6, 5, 3],
])('leaving grade %i takes %i wins, %i in agility', (grade, total, agility) => {
  const dog = buildDog({ grade });
  const hasWonOut = (agilityCount, jumpingCount) =>
    computeProgress(dog, buildWins(dog, agilityCount, jumpingCount)).grade.hasWonOut;

  test('exactly that is enough', () => expect(hasWonOut(agility, total - agility)).toBe(true));
  test('one win fewer is not', () => expect(hasWonOut(total - 1, 0)).toBe(false));
  test('one agility win fewer is not', () => expect(hasWonOut(agility - 1, 10)).toBe(false));
});

describe('the 25 days after winning out, across a clock change', () => {
  const dog = buildDog({ grade: 3 });
  const wins = buildWins(dog, 3, 0, { date: '2025-03-15' });

  test('end with the move on the 26th day', () => {
    expect(computeProgress(dog, wins).grade.movesUpOn).toBe('2025-04-10');
  });

  test.each([
    ['2025-03-15', 0],
    ['2025-04-09', 0],
    ['2025-04-10', 1],
  ])('a win on %s gives %i toward the next grade', (date, expectedWins) => {
    const progress = computeProgress({ ...dog, grade: 4 }, [...wins, buildWin(dog, { date, grade: 4 })]);
    expect(progress.grade.wins.total).toBe(expectedWins);
  });

  test('still earn warrant points', () => {
    expect(computeProgress(dog, [...wins, buildWin(dog, { date: '2025-04-09' })]).warrantPoints.total).toBe(
      80,
    );
  });
});

test.each([
  ['Agility', 1, 20],
  ['Agility', 2, 19],
  ['Agility', 10, 11],
  ['Agility', 11, 2],
  ['Agility', null, 2],
  ['Jumping', 1, 10],
  ['Jumping', 9, 2],
  ['Jumping', 10, 1],
  ['Jumping', 11, 1],
  ['Jumping', null, 1],
])('a clear %s round placed %s earns %i points', (courseType, placing, expectedPoints) => {
  const dog = buildDog();
  expect(computeProgress(dog, [buildWin(dog, { courseType, placing })]).warrantPoints.total).toBe(
    expectedPoints,
  );
});

describe.each([
  ['Bronze', 200, 50, undefined],
  ['Silver', 400, 100, 'Bronze'],
  ['Gold', 800, 200, 'Silver'],
  ['Platinum', 1200, 300, 'Gold'],
  ['Diamond', 1600, 400, 'Platinum'],
])('%s takes %i points, %i in agility', (level, total, agility, levelBelow) => {
  const getLevel = (warrantPoints, warrantAgilityPoints) =>
    computeProgress(buildDogWithBalance({ warrantPoints, warrantAgilityPoints }), []).warrantLevel?.name;

  test('exactly that is enough', () => expect(getLevel(total, agility)).toBe(level));
  test('one point fewer is not', () => expect(getLevel(total - 1, agility)).toBe(levelBelow));
  test('one agility point fewer is not', () => expect(getLevel(total, agility - 1)).toBe(levelBelow));
});

test.each([
  [3, 100, 50, true],
  [3, 99, 50, false],
  [3, 100, 49, false],
  [4, 100, 50, false],
])(
  'at grade %i with %i points, %i in agility, the points route is open: %s',
  (grade, gradePoints, gradeAgilityPoints, expected) => {
    const dog = buildDogWithBalance({ gradePoints, gradeAgilityPoints }, grade);
    expect(canMoveUpOnPoints(computeProgress(dog, []).grade)).toBe(expected);
  },
);

test.each([
  [{}, 'Grade 3 win · 20 points'],
  [{ showKind: 'kennelClubLimited' }, 'Grade 3 win · No points at a limited show'],
  [{ grade: null }, '20 points · No grade win: grade not set'],
  [{ showKind: 'otherOrganiser' }, 'No points: another organiser’s show'],
  [{ showKind: null }, 'Not counted until the kind of show is set'],
  [{ courseFaults: 5 }, 'No points: not a clear round'],
  [{ timeS: 40.01, sct: 40 }, 'No points: not a clear round'],
  [{ nfc: true }, 'No points: not for competition'],
  [{ courseType: 'Special' }, 'No points: a special class'],
  [{ className: 'Anysize Agility' }, 'No points: a special class'],
  [{ className: 'Championship Agility' }, 'No points: Championship class'],
  [{ kind: 'training' }, 'No points: a training round'],
])('a first place with %j says %j', (fields, expectedText) => {
  const dog = buildDog();
  const run = buildWin(dog, fields);
  expect(describeEarnings(run, dog, computeProgress(dog, [run]))).toBe(expectedText);
});

test.each([{ status: 'draft' }, { grade: 2 }])('a win with %j does not count toward grade 3', (fields) => {
  const dog = buildDog({ grade: 3 });
  expect(computeProgress(dog, [buildWin(dog, fields)]).grade.wins.total).toBe(0);
});

test('runs up to the date of the opening balance are not counted twice', () => {
  const dog = buildDogWithBalance({ wins: 1, warrantPoints: 50 });
  const progress = computeProgress(dog, [
    buildWin(dog, { date: '2025-06-01' }),
    buildWin(dog, { date: '2025-06-02' }),
  ]);
  expect([progress.grade.wins.total, progress.warrantPoints.total]).toEqual([2, 70]);
});

test('opening wins do not carry to the next grade', () => {
  const dog = { ...buildDogWithBalance({ wins: 2 }), grade: 4 };
  expect(computeProgress(dog, []).grade.wins.total).toBe(0);
});

test.each([
  [4, 0, 0, 'Four more wins to Grade 5, two in agility'],
  [4, 1, 2, 'One more agility win to Grade 5'],
  [4, 0, 5, 'Two more agility wins to Grade 5'],
  [4, 3, 0, 'One more win to Grade 5'],
  [4, 4, 0, 'Won out. Moves to Grade 5 on 10 Jul 2025'],
  [7, 9, 0, 'Grade 7 is the top grade'],
])(
  'grade %i with %i agility and %i jumping wins says %j',
  (grade, agilityCount, jumpingCount, expectedText) => {
    const dog = buildDog({ grade });
    const progress = computeProgress(dog, buildWins(dog, agilityCount, jumpingCount));
    expect(describeGradeProgress(dog, progress.grade, '2025-06-15')).toBe(expectedText);
  },
);

test('the warrant line names agility points when only they are short', () => {
  const dog = buildDogWithBalance({ warrantPoints: 300, warrantAgilityPoints: 40 });
  expect(describeWarrantProgress(computeProgress(dog, []))).toBe('10 agility points to Bronze');
});

describe('the estimated grade of a past run', () => {
  const dog = buildDog({ grade: 6 });

  test('is capped by its class', () => {
    expect(estimateGrade(dog, [], { date: '2023-01-01', className: 'Agility G1-3' })).toBe(3);
  });

  test('is capped by the next graded run', () => {
    expect(estimateGrade(dog, [buildWin(dog, { grade: 4 })], { date: '2023-01-01', className: null })).toBe(
      4,
    );
  });
});
