// fast-check generators for stored records.

import fc from 'fast-check';
import { addCalendarDays } from '../../frontend/domain/calendarDate';
import { HEIGHTS, type Dog } from '../../frontend/domain/dog';
import {
  compareRuns,
  COURSE_TYPES,
  ELIMINATION_REASONS,
  FAULT_CAUSES,
  RUN_KINDS,
  SHOW_KINDS,
  type Run,
} from '../../frontend/domain/run';
import { MARK_TYPES } from '../../frontend/domain/stopwatch';

const SPECIAL_TEXT_UNITS = [...'=+-@\'",;\t\r\n \\\0é\ufffd\ufeff\u2028🐕', '\ud83d', '\\u0041'];

const idArbitrary = fc.noShrink(fc.noBias(fc.uuid()));
const timestampArbitrary = fc.integer({ min: 0, max: 2e12 });
const dateArbitrary = fc.nat(120).map((dayCount) => addCalendarDays('2025-02-01', dayCount));
const gradeArbitrary = fc.integer({ min: 1, max: 7 });

export function createTextArbitrary(minLength: number) {
  const unit = fc.oneof(fc.constantFrom(...SPECIAL_TEXT_UNITS), fc.constantFrom(...'abc12'));
  return fc.string({ unit, minLength, maxLength: 6 });
}

export function createSecondsArbitrary(min: number, max: number) {
  return fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100);
}

export const openingBalanceArbitrary = fc.record({
  date: dateArbitrary,
  grade: gradeArbitrary,
  wins: fc.nat(5),
  agilityWins: fc.nat(5),
  gradePoints: fc.nat(200),
  gradeAgilityPoints: fc.nat(200),
  warrantPoints: fc.nat(2000),
  warrantAgilityPoints: fc.nat(2000),
});

export const eventArbitrary = fc.record({
  id: idArbitrary,
  type: fc.constantFrom(...MARK_TYPES),
  atS: fc.option(createSecondsArbitrary(0, 60)),
  cause: fc.option(fc.constantFrom(...FAULT_CAUSES)),
});

export const dogArbitrary: fc.Arbitrary<Dog> = fc.record({
  id: idArbitrary,
  name: createTextArbitrary(1),
  callName: fc.option(createTextArbitrary(1)),
  breed: fc.option(createTextArbitrary(1)),
  dob: fc.option(dateArbitrary),
  height: fc.constantFrom(...HEIGHTS),
  grade: gradeArbitrary,
  archived: fc.boolean(),
  openingBalance: fc.option(openingBalanceArbitrary),
  createdAt: timestampArbitrary,
  updatedAt: timestampArbitrary,
});

export const runArbitrary: fc.Arbitrary<Run> = fc.record({
  id: idArbitrary,
  dogId: idArbitrary,
  kind: fc.constantFrom(...RUN_KINDS),
  status: fc.constantFrom('confirmed', 'confirmed', 'confirmed', 'draft'),
  date: dateArbitrary,
  courseType: fc.constantFrom(...COURSE_TYPES),
  showName: fc.option(createTextArbitrary(1)),
  showKind: fc.option(fc.constantFrom(...SHOW_KINDS)),
  className: fc.option(createTextArbitrary(1)),
  grade: fc.option(gradeArbitrary),
  sct: fc.option(createSecondsArbitrary(35, 60)),
  lengthM: fc.option(fc.integer({ min: 1, max: 999 })),
  timeS: fc.option(createSecondsArbitrary(0, 55)),
  courseFaults: fc.constantFrom(0, 0, 0, 5, 10, 200),
  refusals: fc.constantFrom(0, 0, 0, 1, 3),
  eliminated: fc.constantFrom(false, false, false, true),
  eliminationReason: fc.option(fc.constantFrom(...ELIMINATION_REASONS)),
  nfc: fc.constantFrom(false, false, false, false, true),
  placing: fc.option(fc.integer({ min: 1, max: 12 })),
  notes: createTextArbitrary(0),
  events: fc.array(eventArbitrary, { maxLength: 3 }),
  source: fc.constantFrom('phone', 'watch'),
  watchRunId: fc.option(createTextArbitrary(1)),
  createdAt: timestampArbitrary,
  updatedAt: timestampArbitrary,
});

export const sortedRunsArbitrary = fc
  .array(runArbitrary, { maxLength: 30, size: 'max' })
  .map((runs) => [...runs].sort(compareRuns));

/** Every run belongs to one of the dogs, except that some drafts have no dog. */
export const logbookArbitrary = fc
  .tuple(fc.array(dogArbitrary, { minLength: 1, maxLength: 3 }), fc.array(runArbitrary))
  .map(([dogs, runs]) => ({
    dogs,
    runs: runs.map((run, index) => ({
      ...run,
      dogId: run.status === 'draft' && index % 2 === 0 ? null : dogs[index % dogs.length].id,
    })),
  }));
