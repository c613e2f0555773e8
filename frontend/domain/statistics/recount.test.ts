// Holds each statistic against a plain recount that shares no code with it.

import fc from 'fast-check';
import { sortedRunsArbitrary } from '../../../test/support/arbitraries';
import { getMonthlyRates } from './clearRates';
import { getCountedRuns } from './countedRuns';
import { countMarksByThird } from './faults';
import { summariseRuns } from './summary';

const filterArbitrary = fc.record({
  kind: fc.constantFrom('all', 'show', 'training'),
  from: fc.constantFrom(null, '2025-02-02'),
  to: fc.constantFrom(null, '2025-05-31'),
});

const sumValues = (values) => values.reduce((total, value) => total + value, 0);
const getTimeFaults = (run) => (run.sct && run.timeS > run.sct ? run.timeS - run.sct : 0);
const getTotalFaults = (run) => run.courseFaults + 5 * run.refusals + getTimeFaults(run);
const isClear = (run) => !run.eliminated && getTotalFaults(run) === 0;
const countClears = (runs) => ({ count: runs.filter(isClear).length, total: runs.length });
const matchMean = (values) => (values.length ? expect.closeTo(sumValues(values) / values.length, 6) : null);

function assertRecount(check) {
  fc.assert(
    fc.property(sortedRunsArbitrary, filterArbitrary, (allRuns, filter) => {
      const expectedRuns = allRuns
        .filter((run) => run.status !== 'draft' && !run.nfc && ['all', run.kind].includes(filter.kind))
        .filter((run) => run.date >= (filter.from ?? '0') && run.date <= (filter.to ?? '9'));
      check(getCountedRuns(allRuns, filter), expectedRuns);
    }),
    { numRuns: 100 },
  );
}

test('clear rate', () =>
  assertRecount((counted, runs) => expect(summariseRuns(counted).clearRate).toEqual(countClears(runs))));

test('mean faults', () =>
  assertRecount((counted, runs) =>
    expect(summariseRuns(counted).meanFaults).toEqual(matchMean(runs.map(getTotalFaults))),
  ));

test('fault sources', () =>
  assertRecount((counted, runs) => {
    const tallyPoints = (points) => ({
      runCount: points.filter(Boolean).length,
      points: expect.closeTo(sumValues(points), 6),
    });
    expect(summariseRuns(counted).faultSources).toEqual({
      courseFaults: tallyPoints(runs.map((run) => run.courseFaults)),
      refusals: tallyPoints(runs.map((run) => run.refusals * 5)),
      timeFaults: tallyPoints(runs.map(getTimeFaults)),
      eliminations: { runCount: runs.filter((run) => run.eliminated).length, points: 0 },
    });
  }));

test('mean speed and margin', () =>
  assertRecount((counted, runs) => {
    const finishedRuns = runs.filter((run) => !run.eliminated && run.timeS > 0);
    expect(summariseRuns(counted)).toMatchObject({
      meanSpeed: matchMean(finishedRuns.filter((run) => run.lengthM).map((run) => run.lengthM / run.timeS)),
      meanMargin: matchMean(finishedRuns.filter((run) => run.sct).map((run) => run.sct - run.timeS)),
    });
  }));

test('fastest clear', () =>
  assertRecount((counted, runs) => {
    const times = runs.filter((run) => isClear(run) && run.timeS > 0).map((run) => run.timeS);
    expect(summariseRuns(counted).bests.fastestClear?.value ?? Infinity).toBe(Math.min(...times));
  }));

test('widest margin', () =>
  assertRecount((counted, runs) => {
    const margins = runs
      .filter((run) => isClear(run) && run.timeS && run.sct)
      .map((run) => run.sct - run.timeS);
    expect(summariseRuns(counted).bests.widestMargin?.value ?? -Infinity).toBeCloseTo(
      Math.max(...margins),
      6,
    );
  }));

test('longest streak of clears', () =>
  assertRecount((counted, runs) => {
    const streaks = runs
      .map((run) => (isClear(run) ? 'c' : ' '))
      .join('')
      .split(' ');
    expect(summariseRuns(counted).bests.longestClearStreak).toBe(
      Math.max(...streaks.map((streak) => streak.length)),
    );
  }));

test('clear rate by course type', () =>
  assertRecount((counted, runs) => {
    const expectedRates = runs.map(({ courseType }) => [
      courseType,
      countClears(runs.filter((run) => run.courseType === courseType)),
    ]);
    const rates = summariseRuns(counted).courses.map((course) => [course.courseType, course.clearRate]);
    expect(Object.fromEntries(rates)).toEqual(Object.fromEntries(expectedRates));
  }));

test('clear rate by month', () =>
  assertRecount((counted, runs) => {
    const months = [...new Set(runs.map((run) => run.date.slice(0, 7)))];
    expect(getMonthlyRates(counted)).toEqual(
      months.map((month) => ({
        month,
        clearRate: countClears(runs.filter((run) => run.date.startsWith(month))),
      })),
    );
  }));

test('marks by third', () =>
  assertRecount((counted, runs) => {
    const fractions = runs
      .filter((run) => run.timeS)
      .flatMap((run) =>
        run.events.filter(({ atS }) => atS !== null).map(({ atS }) => atS / run.timeS + 1e-9),
      );
    const countBetween = (min, max) =>
      fractions.filter((fraction) => fraction >= min && fraction < max).length;
    expect(countMarksByThird(counted)).toEqual([
      countBetween(0, 1 / 3),
      countBetween(1 / 3, 2 / 3),
      countBetween(2 / 3, Infinity),
    ]);
  }));

test('drafts and NFC runs never move a figure', () =>
  assertRecount((counted, runs) =>
    expect(summariseRuns(counted)).toEqual(summariseRuns(getCountedRuns(runs))),
  ));
