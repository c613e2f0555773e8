import fc from 'fast-check';
import { roundRunTime, scoreRun } from './scoring';

const CLEAN_RUN = { timeS: 35, sct: 40, courseFaults: 0, refusals: 0, eliminated: false, nfc: false };

test.each([
  ['under the SCT', {}, 0, 0, 'clear'],
  ['exactly on the SCT', { timeS: 40 }, 0, 0, 'clear'],
  ['a hundredth over', { timeS: 40.01 }, 0.01, 0.01, 'faulted'],
  [
    'with a pole, a refusal and time faults',
    { timeS: 42.5, courseFaults: 5, refusals: 1 },
    2.5,
    12.5,
    'faulted',
  ],
  ['with no SCT', { timeS: 90, sct: null }, 0, 0, 'clear'],
  ['with no time', { timeS: null }, 0, 0, 'clear'],
  ['with three refusals and no elimination', { refusals: 3 }, 0, 15, 'faulted'],
  ['eliminated after a fault', { eliminated: true, courseFaults: 5 }, 0, 5, 'eliminated'],
  ['that is both NFC and eliminated', { eliminated: true, nfc: true }, 0, 0, 'nfc'],
])('scores a run %s', (_description, fields, timeFaults, totalFaults, result) => {
  expect(scoreRun({ ...CLEAN_RUN, ...fields })).toEqual({ timeFaults, totalFaults, result });
});

test('time faults are the exact difference in hundredths', () => {
  fc.assert(
    fc.property(fc.integer({ min: 100, max: 30_000 }), fc.nat(60_000), (sct, excess) => {
      expect(scoreRun({ ...CLEAN_RUN, sct: sct / 100, timeS: (sct + excess) / 100 }).timeFaults).toBe(
        excess / 100,
      );
    }),
  );
});

test('a third decimal rounds half up', () => {
  fc.assert(
    fc.property(fc.nat(999_990), (thousandths) => {
      expect(roundRunTime(thousandths / 1000, null)).toBe(Math.floor((thousandths + 5) / 10) / 100);
    }),
    { examples: [[1005], [39_455]] },
  );
});

test('rounding never changes whether a time is over the SCT', () => {
  fc.assert(
    fc.property(fc.integer({ min: 100, max: 30_000 }), fc.integer({ min: -9, max: 9 }), (sct, offset) => {
      expect(roundRunTime((sct * 10 + offset) / 1000, sct / 100) > sct / 100).toBe(offset > 0);
    }),
  );
});
