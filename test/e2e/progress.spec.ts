import { expect } from '@playwright/test';
import { buildDog, buildRun, buildWin } from '../support/builders';
import { test, type Phone } from '../support/phone';

const dog = buildDog({ grade: 3 });

async function logWin(phone: Phone, date: string, className: string) {
  await phone.page.clock.setFixedTime(`${date}T12:00:00Z`);
  await phone.tap('Add run');
  await phone.fill({
    'Run time (s)': '35',
    Class: className,
    Placing: '1st',
    'Show name': `Open show ${date}`,
  });
  await phone.choose('Kennel Club');
  await phone.tap('Save');
}

test('progress: a season takes a dog from Grade 3 to Grade 4', async ({ phone, page }) => {
  await phone.launch({ dogs: [dog] });
  await phone.openDog();
  await logWin(phone, '2026-04-04', 'Lge Jumping G3');
  await phone.expectText('Two more agility wins to Grade 4');
  await logWin(phone, '2026-04-18', 'Novice Cup Agility');
  await phone.expectText('No points: a special class');
  await logWin(phone, '2026-05-02', 'Lge Agility G3');
  await phone.expectText('One more agility win to Grade 4');
  await logWin(phone, '2026-06-06', 'Lge Agility G3');
  await phone.expectText('Won out. Moves to Grade 4 on 2 Jul 2026');
  await logWin(phone, '2026-07-01', 'Lge Agility G3');
  await phone.expectText('No grade win: between grades');

  await page.clock.setFixedTime('2026-07-02T12:00:00Z');
  await phone.restart();
  await phone.expectFigures({ Grade: '3' });
  await phone.openDog();
  await phone.openProgress();
  await phone.tap('Change to Grade 4');
  await phone.tap('Change grade');
  await phone.expectText('Four more wins to Grade 5, two in agility');
  await phone.expectFigures({ Points: '70', 'In agility': '60' });
});

test.describe('a dog that has won out', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.launch({ dogs: [dog], runs: [buildWin(dog), buildWin(dog), buildWin(dog)] });
    await phone.openDog();
    await phone.expectText('Won out');
    await phone.press(phone.getRunRows().first());
  });

  test('progress: editing a winning run takes the win back', async ({ phone }) => {
    await phone.fill({ Placing: '2' });
    await phone.tap('Save');
    await phone.expectText('One more win to Grade 4');
  });

  test('progress: deleting a winning run takes the win back', async ({ phone }) => {
    await phone.tap('Delete run');
    await phone.tap('Delete');
    await phone.expectText('One more win to Grade 4');
  });
});

test('starting totals replace the runs up to their date', async ({ phone }) => {
  await phone.launch({ dogs: [dog], runs: [buildWin(dog)] });
  await phone.openDog();
  await phone.openProgress();
  await phone.tap(/^Starting totals/);
  await phone.getByRole('group', 'Warrant points').getByLabel('Total').fill('190');
  await phone.getByRole('group', 'Warrant points').getByLabel('In agility').fill('80');
  await phone.tap('Save');
  await phone.expectText('10 points to Bronze');
});

test.describe('show days', () => {
  test.beforeEach(async ({ phone }) => {
    const runs = [
      buildRun(dog, { showName: 'Thornwick', date: '2025-06-14', placing: 1, notes: 'Café by ring two' }),
      buildRun(dog, { showName: 'Thornwick', date: '2025-06-15', placing: 1 }),
      buildRun(dog, { showName: 'Thornwick', date: '2025-06-15', eliminated: true }),
    ];
    await phone.launch({ dogs: [dog], runs });
    await phone.openDog();
  });

  test('are summed up, newest first', async ({ phone }) => {
    await expect(phone.getText(/runs? · /)).toHaveText([
      '2 runs · 1 clear · one 1st',
      '1 run · 1 clear · one 1st',
    ]);
  });

  test('count once one tap gives the kind of the whole show', async ({ phone }) => {
    await phone.expectText('Three more wins');
    await phone.getByRole('radio', 'Kennel Club').first().click();
    await phone.expectText('One more win to Grade 4');
  });

  test('can be searched by show and notes', async ({ phone }) => {
    await phone.getByRole('searchbox').fill('thorn cafe');
    await expect(phone.getRunRows()).toHaveText([/14 Jun 2025/]);
  });
});

test('progress: a late change of grade keeps the wins since the move was due', async ({ phone }) => {
  const laterWin = buildWin(dog, { date: '2025-09-01', className: 'Agility G4' });
  await phone.launch({ dogs: [dog], runs: [buildWin(dog), buildWin(dog), buildWin(dog), laterWin] });
  await phone.openDog();
  await phone.openProgress();
  await phone.tap('Change to Grade 4');
  await phone.tap('Change grade');
  await phone.expectText('Three more wins to Grade 5');
});
