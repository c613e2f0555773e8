import { expect } from '@playwright/test';
import { buildDog, buildRun, buildRuns } from '../support/builders';
import { test } from '../support/phone';

const dog = buildDog();

test('acceptance 1: a fresh install says "Add your first dog" and holds no data', async ({ phone, page }) => {
  await page.goto('/');
  await phone.expectText('Add your first dog');
  expect(
    await page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('ringbook:'))),
  ).toEqual([]);
});

test('a new dog keeps every field through a restart', async ({ phone }) => {
  await phone.launch();
  await phone.tap('Add a dog');
  await phone.fill({ Name: ' Fern ', 'Call name': 'Fernie', Breed: 'Kelpie' });
  await phone.choose('Medium');
  await phone.choose('5');
  await phone.tap('Choose a date');
  await phone.pickDate('2020-02-29');
  await phone.tap('Save');
  await phone.expectFigures({ Grade: '5', Runs: '0', 'Clear rate': '–' });
  await phone.restart();
  await phone.expectText('Medium · Kelpie · “Fernie”');
  await phone.openDog();
  await phone.tap('Edit dog');
  await expect(phone.getButton('29 Feb 2020')).toBeVisible();
});

test('a dog needs a name', async ({ phone }) => {
  await phone.launch();
  await phone.addDog('  ');
  await expect(phone.getByRole('alert')).toHaveText('Enter your dog’s name');
});

test('deleting a dog says how many runs go with it', async ({ phone }) => {
  await phone.launch({ dogs: [dog], runs: buildRuns(3, dog) });
  await phone.openDog();
  await phone.tap('Edit dog');
  await phone.tap('Delete dog');
  await phone.expectText('This also deletes 3 runs');
  await phone.tap('Delete');
  await phone.expectText('Add your first dog');
  await phone.restart();
  await phone.expectText('Add your first dog');
});

test('an archived dog keeps its runs but leaves the new run picker', async ({ phone }) => {
  await phone.launch({
    dogs: [dog, buildDog({ name: 'Moss' }), buildDog({ name: 'Pip' })],
    runs: [buildRun(dog)],
  });
  await phone.openDog();
  await phone.tap('Edit dog');
  await phone.toggle('Archived');
  await phone.tap('Save');
  await expect(phone.getByRole('heading', 'Archived')).toBeVisible();
  await phone.expectFigures({ Runs: '1' });
  await phone.openRunForm();
  await expect(phone.getByRole('radiogroup', 'Dog').getByRole('radio')).toHaveText(['Moss', 'Pip']);
});

test('scrolling reaches the oldest run of a long list', async ({ phone, page }) => {
  const dates = Array.from({ length: 84 }, (_, index) =>
    new Date(Date.UTC(2025, 0, index + 1)).toISOString().slice(0, 10),
  );
  await phone.launch({ dogs: [dog], runs: dates.map((date) => buildRun(dog, { date, courseFaults: 5 })) });
  await phone.openDog();
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(phone.getButton(/, 1 Jan 2025/)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [100] });
});

test('a double tap on "Delete dog" does not confirm the deletion', async ({ phone }) => {
  await phone.launch({ dogs: [dog] });
  await phone.openDog();
  await phone.tap('Edit dog');
  await phone.doubleTap('Delete dog');
  await expect(phone.getByRole('dialog', 'Delete Fern?')).toBeVisible();
});

test('a double tap on "Add run" does not save a blank run', async ({ phone }) => {
  await phone.launch({ dogs: [dog] });
  await phone.openDog();
  await phone.doubleTap('Add run');
  await phone.tap('Back');
  await phone.expectText('No show runs yet');
});
