import { randomUUID } from 'node:crypto';
import { buildDog, buildEvent, buildRun, buildWin } from '../../../test/support/builders';
import { applyRunForm, clearHiddenFields, runFormSchema, toRunFormValues } from './runForm';

const dog = buildDog();
const win = buildWin(dog, { showName: 'Thornwick', className: 'Agility G3' });

function submitForm(run, changes = {}) {
  const values = clearHiddenFields({ ...toRunFormValues(run), ...changes }, run);
  return applyRunForm(run, runFormSchema.parse(values), randomUUID);
}

test('an untouched form saves the same run', () => {
  const run = {
    ...win,
    timeS: 38.2,
    sct: 41.5,
    courseFaults: 5,
    events: [buildEvent({ atS: 9, cause: 'pole' })],
  };
  expect(submitForm(run)).toEqual(run);
});

test('changing to training drops the show fields', () => {
  expect(submitForm(win, { kind: 'training', nfc: true })).toMatchObject({
    showName: null,
    showKind: null,
    className: null,
    grade: null,
    placing: null,
    nfc: false,
  });
});

test('an imported training run keeps its class through an edit', () => {
  expect(submitForm(buildRun(dog, { kind: 'training', className: 'Tuesday club' })).className).toBe(
    'Tuesday club',
  );
});

test.each(['eliminated', 'nfc'])('setting %s drops the placing, even an invalid one', (flag) => {
  expect(submitForm(win, { [flag]: true, placing: 'x' }).placing).toBeNull();
});

test('lowering the faults drops the last mark', () => {
  const events = [buildEvent({ atS: 5 }), buildEvent({ atS: 20 })];
  expect(submitForm(buildRun(dog, { courseFaults: 10, events }), { courseFaults: '5' }).events).toEqual([
    events[0],
  ]);
});
