import { expect } from '@playwright/test';
import { buildDog, buildRun } from '../support/builders';
import { test } from '../support/phone';
import { createTourLog, tourFullApp } from '../support/screenTour';

const dog = buildDog();

test('acceptance 11: every screen works with the network off', async ({ phone, page, context }) => {
  await phone.launch(createTourLog());
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await tourFullApp(phone, () => expect(phone.getText(/went wrong|could not/)).toHaveCount(0));
  expect(requestedUrls).toEqual([]);
});

test('a corrupt record is reported once, and the rest still loads', async ({ phone, page }) => {
  await phone.launch({ dogs: [dog], runs: [buildRun(dog), buildRun(dog, { notes: 'corrupt me' })] });
  await page.evaluate(() => {
    for (const [key, value] of Object.entries(localStorage)) {
      localStorage.setItem(key, value.replace('corrupt me', '"'));
    }
  });
  await phone.restart();
  await phone.expectText('1 record could not be read');
  await phone.tap('Continue');
  await phone.expectFigures({ Runs: '1' });
  await phone.restart();
  await phone.expectFigures({ Runs: '1' });
  await expect(phone.getByRole('dialog')).toHaveCount(0);
});

test('a failing write is shown until a retry succeeds', async ({ phone }) => {
  await phone.launch();
  await phone.setSwitch('writes', 'fails');
  await phone.addDog('Fern');
  await expect(phone.getByRole('alert')).toContainText('not saved yet');
  await phone.setSwitch('writes', 'works');
  await expect(phone.getByRole('alert')).toHaveCount(0);
  await phone.restart();
  await phone.expectText('Fern');
});

test('a crashed screen shows a way back and loses no data', async ({ phone, pageErrors }) => {
  await phone.launch({ dogs: [dog], runs: [buildRun(dog)] });
  await phone.setSwitch('datePicker', 'crashes');
  await phone.openTimer();
  for (const label of ['Start', 'Fault', 'Stop']) await phone.tap(label);
  await phone.choose('Other date');
  await phone.tap('Back to Dogs');
  await phone.expectFigures({ Runs: '1' });
  await phone.tap(/^Unsaved timed run/);
  await phone.expectFigures({ 'Total faults': '5' });
  expect(pageErrors.splice(0)).toEqual([expect.stringContaining('datePicker switch')]);
});
