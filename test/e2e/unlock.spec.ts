import { expect } from '@playwright/test';
import { buildDog, buildRuns } from '../support/builders';
import { test } from '../support/phone';

const dog = buildDog();

test.beforeEach(({ phone }) => phone.launch({ dogs: [dog], runs: buildRuns(20, dog) }));

test('acceptance 9: a second dog on the free tier shows the upgrade sheet', async ({ phone }) => {
  await phone.addDog('Moss');
  await expect(phone.getByRole('dialog', 'Unlock Ringbook')).toContainText(/Pay once.*£9\.99/);
});

test('the refused dog is saved after a purchase', async ({ phone }) => {
  await phone.addDog('Moss');
  await phone.tap('Unlock for £9.99');
  await expect(phone.getButton(/^Moss/)).toBeVisible();
});

for (const [outcome, message] of [
  ['cancelled', 'Nothing was charged'],
  ['failed', 'did not go through'],
  ['pending', 'payment is pending'],
  ['offline', 'cannot be reached'],
]) {
  test(`a purchase that ends as ${outcome} leaves the form filled`, async ({ phone }) => {
    await phone.setSwitch('purchase', outcome);
    await phone.addDog('Moss');
    await phone.tap(/^Unlock/);
    await phone.expectText(message);
    await phone.tap('Not now');
    await expect(phone.getField('Name')).toHaveValue('Moss');
  });
}

test('a 21st run can be kept as a draft', async ({ phone }) => {
  await phone.openRunForm();
  await phone.fill({ Notes: 'Best run yet' });
  await phone.tap('Save');
  await phone.tap('Keep as a draft');
  await phone.tap('1 draft waiting');
  await phone.press(phone.getRunRows());
  await expect(phone.getField('Notes')).toHaveValue('Best run yet');
});

test('export is locked', async ({ phone }) => {
  await phone.openTab('Settings');
  await phone.tap(/^Export CSV/);
  await expect(phone.getByRole('dialog', 'Unlock Ringbook')).toBeVisible();
});

test('a restored purchase keeps working with no store', async ({ phone }) => {
  await phone.openTab('Settings');
  await phone.setSwitch('storeAccount', 'has bought');
  await phone.tap('Restore purchase');
  await phone.expectText('Ringbook is unlocked');
  await phone.setSwitch('purchase', 'offline');
  await phone.restart();
  await phone.openTab('Settings');
  await expect(phone.getByRole('heading', 'Unlocked')).toBeVisible();
});
