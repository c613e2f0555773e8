import { expect } from '@playwright/test';
import { buildDog } from '../support/builders';
import { test } from '../support/phone';

const START_MS = Date.UTC(2026, 5, 6, 10);

test.describe('a running timer', () => {
  test.beforeEach(async ({ phone, page }) => {
    await page.clock.setFixedTime(START_MS);
    await phone.launch({ dogs: [buildDog()] });
    await phone.openTimer();
    await phone.tap('Start');
    await page.clock.setFixedTime(START_MS + 12_300);
  });

  test('fills in the run form when it stops', async ({ phone, page }) => {
    for (const label of ['Fault', 'Refusal', 'Undo']) await phone.tap(label);
    await page.clock.setFixedTime(START_MS + 36_420);
    await phone.tap('Stop');
    await expect(phone.getField('Run time (s)')).toHaveValue('36.42');
    await phone.expectFigures({ 'Total faults': '5' });
    await expect(phone.getByRole('img', 'Fault at 12.3 seconds')).toBeVisible();
  });

  test('keeps its time and marks when the app is killed', async ({ phone, page }) => {
    await phone.tap('Fault');
    await page.clock.setFixedTime(START_MS + 30_000);
    await phone.restart();
    await expect(phone.getByRole('timer')).toHaveText('30.00');
    await phone.expectText('5 faults');
  });

  test('keeps a stopped, unsaved run when the app is killed', async ({ phone, page }) => {
    await phone.tap('Stop');
    await page.clock.setFixedTime(START_MS + 90_000);
    await phone.restart();
    await expect(phone.getField('Run time (s)')).toHaveValue('12.30');
  });

  test('gives a haptic for each tap', async ({ phone, page }) => {
    for (const label of ['Fault', 'Refusal', 'Eliminate', 'Undo', 'Stop']) await phone.tap(label);
    await expect(page.locator('body')).toHaveAttribute(
      'data-haptics',
      'start fault refusal elimination undo stop',
    );
  });

  test('keeps the screen awake until it stops', async ({ phone, page }) => {
    await expect(page.locator('body')).toHaveAttribute('data-screen', 'awake');
    await phone.tap('Stop');
    await expect(page.locator('body')).toHaveAttribute('data-screen', 'may sleep');
  });

  test('prompts on the third refusal without stopping the clock or covering Stop', async ({
    phone,
    page,
  }) => {
    for (const label of ['Refusal', 'Refusal', 'Refusal']) await phone.tap(label);
    await page.clock.setFixedTime(START_MS + 20_000);
    await expect(phone.getByRole('timer')).toHaveText('20.00');
    await phone.getButton('Stop').click({ trial: true });
    await phone.tap('Yes');
    await phone.tap('Stop');
    await phone.expectFigures({ Result: 'Eliminated' });
  });

  test('asks before it is abandoned', async ({ phone }) => {
    await phone.tap('Back');
    await phone.tap('Leave');
    await phone.openTimer();
    await expect(phone.getByRole('timer')).toHaveText('0.00');
  });

  test('asks for the time if it was left running', async ({ phone, page }) => {
    await page.clock.setFixedTime(START_MS + 3_600_000);
    await phone.tap('Stop');
    await phone.expectText('The timer was left running');
  });
});

test('a run timed before any dog exists is kept while one is added', async ({ phone }) => {
  await phone.launch();
  await phone.openTimer();
  for (const label of ['Start', 'Fault', 'Stop', 'Add a dog']) await phone.tap(label);
  await phone.fill({ Name: 'Fern' });
  await phone.tap('Save');
  await phone.choose('Fern');
  await phone.tap('Save');
  await expect(phone.getRunRows()).toHaveAccessibleName(/5 faults/);
});
