import { expect } from '@playwright/test';
import { generateLog } from '../../dev/sampleData/generateLog';
import { buildDog, buildEvent, buildRun, buildRuns } from '../support/builders';
import { test } from '../support/phone';

const dog = buildDog();

test('acceptance 7: the Show tab and show stats use only show runs', async ({ phone }) => {
  await phone.launch({
    dogs: [dog],
    runs: [...buildRuns(3, dog, { kind: 'training', courseFaults: 10 }), ...buildRuns(2, dog)],
  });
  await phone.openDog();
  await phone.openTab('Show');
  await expect(phone.getRunRows()).toHaveCount(2);
  await phone.tap('Stats');
  await phone.expectFigures({ 'Clear rate, 2 of 5': '40%', 'Mean faults per run': '6.00' });
  await phone.choose('Show');
  await phone.expectFigures({ 'Clear rate, 2 of 2': '100%', 'Mean faults per run': '0.00' });
});

test('acceptance 8: Agility at 3 of 4 is the best course over Jumping at 1 of 3', async ({ phone }) => {
  const agilityRuns = [0, 0, 0, 5].map((courseFaults) => buildRun(dog, { courseFaults }));
  const jumpingRuns = [0, 5, 5].map((courseFaults) => buildRun(dog, { courseFaults, courseType: 'Jumping' }));
  await phone.launch({ dogs: [dog], runs: [...jumpingRuns, ...agilityRuns] });
  await phone.openTab('Stats');
  await expect(phone.getByRole('group', 'Course types').getByRole('group')).toHaveText([
    'AgilityBest course3 of 4 clear75%',
    'Jumping1 of 3 clear33%',
  ]);
});

test('a cause tapped on the run form is ranked in Stats', async ({ phone }) => {
  await phone.launch({ dogs: [dog] });
  await phone.openRunForm();
  await phone.tap('Add a fault');
  await phone.choose('Weaves');
  await phone.tap('Save');
  await phone.tap('Stats');
  await phone.expectText('Weaves cost 1 clear');
});

test.describe('with two timed runs', () => {
  test.beforeEach(async ({ phone }) => {
    const course = { sct: 45, lengthM: 200 };
    const runs = [
      buildRun(dog, {
        ...course,
        date: '2025-03-01',
        className: 'Spring class',
        timeS: 50,
        courseFaults: 5,
        events: [buildEvent({ atS: 45 })],
      }),
      buildRun(dog, { ...course, date: '2025-06-01', className: 'Summer class', timeS: 40 }),
    ];
    await phone.launch({ dogs: [dog], runs });
    await phone.openTab('Stats');
  });

  for (const [metric, summary] of [
    ['Speed', 'Metres per second over 2 runs: from 4.00 m/s to 5.00 m/s, 4.50 m/s on average'],
    ['Margin', 'Seconds under SCT over 2 runs: from -5.00 s to 5.00 s, 0.00 s on average'],
  ]) {
    test(`the line chart switches to ${metric}`, async ({ phone }) => {
      await phone.choose(metric);
      await expect(phone.getByRole('img', summary)).toBeVisible();
    });
  }

  test('tapping a point names its run and opens it', async ({ phone }) => {
    await phone.getByRole('img', /^Seconds over/).click({ position: { x: 100, y: 60 } });
    await phone.tap(/^Spring class/);
    await expect(phone.getField('Run time (s)')).toHaveValue('50.00');
  });

  test('marks are counted by third', async ({ phone }) => {
    await expect(phone.getByRole('img', 'Marks: First third 0, Middle third 0, Last third 1')).toBeVisible();
  });

  test('a custom range includes its first day', async ({ phone }) => {
    await phone.choose('Custom');
    await phone.tap(/^From/);
    await phone.pickDate('2025-06-01');
    await phone.expectFigures({ 'Clear rate, 1 of 1': '100%' });
  });

  test('a range with no runs shows the empty state', async ({ phone }) => {
    await phone.choose('30 days');
    await phone.expectText('Log runs to see figures');
  });
});

test('5,000 runs draw a bounded number of points', async ({ phone }) => {
  await phone.launch(generateLog(5000, 1));
  await phone.openTab('Stats');
  await phone.expectText(/Drawing 30 of 1,\d{3} runs/);
});

test.describe('Compare', () => {
  test.beforeEach(async ({ phone }) => {
    const dogs = [dog, ...['Moss', 'Pip', 'Tam', 'Wren'].map((name) => buildDog({ name }))];
    const runs = [
      buildRun(dog, { timeS: 30 }),
      buildRun(dog, { courseFaults: 5 }),
      buildRun(dogs[1], { timeS: 40 }),
    ];
    await phone.launch({ dogs, runs, isUnlocked: true });
    await phone.openTab('Compare');
  });

  test('marks the leader of each row', async ({ phone }) => {
    const getLeader = (row: string) => phone.getByRole('group', row).getByRole('group', { name: 'leads' });
    await expect(getLeader('Clear rate')).toHaveAccessibleName('Moss: 100%, 1 of 1, leads');
    await expect(getLeader('Fastest clear (s)')).toHaveAccessibleName('Fern: 30.00, leads');
  });

  test('takes no more than four dogs', async ({ phone }) => {
    await phone.getByRole('checkbox', 'Pip').check();
    await phone.getByRole('checkbox', 'Tam').check();
    await expect(phone.getByRole('checkbox', 'Wren')).toBeDisabled();
  });
});
