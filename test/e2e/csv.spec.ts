import { expect } from '@playwright/test';
import { generateLog } from '../../dev/sampleData/generateLog';
import { buildDog, buildRuns } from '../support/builders';
import { test } from '../support/phone';

const dogs = [buildDog(), buildDog({ name: 'Moss' })];

test.describe('export', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.launch({
      dogs,
      runs: [...buildRuns(3, dogs[0]), ...buildRuns(2, dogs[1])],
      isUnlocked: true,
    });
    await phone.openTab('Settings');
  });

  test('acceptance 10: five runs export as a header and five rows', async ({ phone }) => {
    const [header, ...rows] = (await phone.downloadFile(/^Export CSV/)).trim().split('\r\n');
    expect(header).toBe(
      'date,dog,kind,courseType,class,sct,timeS,courseFaults,refusals,timeFaults,totalFaults,result,placing',
    );
    expect(rows).toHaveLength(5);
  });

  test('can be limited to one dog', async ({ phone }) => {
    await phone.choose('Moss');
    expect((await phone.downloadFile(/^Export CSV/)).match(/Fern|Moss/g)).toEqual(['Moss', 'Moss']);
  });

  test('can be retried after a failed share', async ({ phone }) => {
    await phone.setSwitch('sharing', 'fails');
    await phone.tap(/^Export CSV/);
    await phone.expectText('could not be shared');
    await phone.setSwitch('sharing', 'works');
    expect(await phone.downloadFile('Try again')).toContain('Fern');
  });
});

test('export is disabled with no runs', async ({ phone }) => {
  await phone.launch({ dogs, isUnlocked: true });
  await phone.openTab('Settings');
  await expect(phone.getButton(/^Export CSV/)).toBeDisabled();
});

test('backup, reset and restore gives the same log', async ({ phone, page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await phone.launch({ ...generateLog(120, 2), isUnlocked: true });
  await phone.openTab('Settings');
  const backup = await phone.downloadFile(/^Back up everything/);
  await phone.expectText('Last made');

  await phone.tap('Reset');
  await phone.tap('Import a spreadsheet or backup');
  await phone.uploadFile(backup);
  await phone.tap('Import 120 runs');
  await phone.setSwitch('storeAccount', 'has bought');
  await phone.tap('Restore purchase');
  await phone.expectText('120 runs imported');

  await phone.restart();
  await phone.openTab('Settings');
  expect(await phone.downloadFile(/^Back up everything/)).toBe(backup);
});

test.describe('a handler’s spreadsheet', () => {
  const SPREADSHEET =
    'My results\n\nDate;Class;Clock;Faults\n14/09/2025;Agility G2;38,214;5R\n31/09/2025;Jumping G2;35;0\n';

  test.beforeEach(async ({ phone }) => {
    await phone.launch({ dogs: [dogs[0]] });
    await phone.openTab('Settings');
    await phone.tap(/^Import,/);
    await phone.uploadFile(SPREADSHEET);
  });

  test('lists each refused row with its line and reason', async ({ phone }) => {
    await expect(phone.getByRole('group', '1 row left out')).toContainText(
      'Line 5“31/09/2025” is not a date',
    );
  });

  test('changes nothing until it is confirmed', async ({ phone }) => {
    await phone.expectFigures({ 'Runs to add': '1' });
    await phone.restart();
    await phone.expectFigures({ Runs: '0' });
  });

  test('can have a column matched by hand', async ({ phone }) => {
    await phone.tap(/^Clock/);
    await phone.choose('Run time');
    await phone.tap('Import 1 run');
    await phone.tap('See your dogs');
    await phone.openDog();
    await expect(phone.getRunRows()).toHaveAccessibleName(/5 faults in 38.21 s/);
  });

  test('adds nothing the second time', async ({ phone }) => {
    await phone.tap('Import 1 run');
    await phone.tap('Back');
    await phone.tap(/^Import,/);
    await phone.uploadFile(SPREADSHEET);
    await phone.expectFigures({ 'Runs to add': '0', 'Already here': '1' });
  });

  test('meets the free limit once its new dog has a height and grade', async ({ phone }) => {
    await phone.fill({ 'Dog’s name': 'Wren' });
    await phone.choose('Small');
    await expect(phone.getButton('Import 1 run')).toBeDisabled();
    await phone.choose('2');
    await phone.tap('Import 1 run');
    await phone.expectText('The free version holds 1 dog');
  });

  test('is refused if it is not UTF-8', async ({ phone }) => {
    await phone.uploadFile(Buffer.from(SPREADSHEET.replace('My', 'Zoë'), 'latin1'));
    await expect(phone.getByRole('alert')).toContainText('save it again as “CSV UTF-8”');
  });
});
