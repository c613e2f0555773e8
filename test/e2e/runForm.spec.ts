import { expect } from '@playwright/test';
import { getToday } from '../../frontend/domain/calendarDate';
import { buildDog, buildRun } from '../support/builders';
import { test } from '../support/phone';

const dog = buildDog();

test.describe('a new run', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.launch({ dogs: [dog] });
    await phone.openDog();
    await phone.tap('Add run');
  });

  test('acceptance 2: a pole, a refusal and 42.50 against 40 total 12.50', async ({ phone }) => {
    await phone.fill({ 'SCT (s)': '40', 'Run time (s)': '42.50' });
    await phone.tap('Add a fault');
    await phone.tap('Add a refusal');
    await phone.expectFigures({ 'Time faults': '2.50', 'Total faults': '12.50', Result: 'Faulted' });
    await phone.tap('Save');
    await expect(phone.getRunRows()).toHaveCount(1);
    await phone.restart();
    await phone.openDog();
    await expect(phone.getRunRows()).toHaveText([/12\.50.*42\.50 sFaulted/]);
  });

  test('acceptance 3: a time under the SCT with no faults is clear', async ({ phone }) => {
    await phone.fill({ 'SCT (s)': '40', 'Run time (s)': '41' });
    await phone.expectFigures({ Result: 'Faulted' });
    await phone.fill({ 'Run time (s)': '38,2' });
    await phone.expectFigures({ 'Total faults': '0', Result: 'Clear' });
  });

  test('acceptance 4: a third refusal prompts, and confirming eliminates', async ({ phone }) => {
    await phone.fill({ Refusals: '2' });
    await phone.tap('Add a refusal');
    await phone.tap('Eliminate');
    await phone.expectFigures({ Result: 'Eliminated' });
  });

  test('declining the prompt keeps three refusals and a faulted result', async ({ phone }) => {
    await phone.fill({ Refusals: '3' });
    await phone.tap('Keep as faulted');
    await phone.expectFigures({ 'Total faults': '15', Result: 'Faulted' });
  });

  test('a third decimal shows its rounded value', async ({ phone }) => {
    await phone.fill({ 'SCT (s)': '40', 'Run time (s)': '40.004' });
    await phone.expectText('Kept as 40.01');
  });

  test('bad values get a message each, and nothing typed is lost', async ({ phone }) => {
    await phone.fill({ 'Run time (s)': '1000', 'Course faults': '7', Notes: 'Wet ground' });
    await phone.choose('Other date');
    await phone.pickDate('2999-01-01');
    await phone.tap('Save');
    await expect(phone.getByRole('alert')).toContainText([
      '0 to 999.99',
      'multiple of 5',
      'future',
      'Not saved yet',
    ]);
    await expect(phone.getField('Notes')).toHaveValue('Wet ground');
  });

  for (const label of ['Save', 'Save and add another']) {
    test(`a double tap on "${label}" makes one run`, async ({ phone }) => {
      await phone.fill({ 'Run time (s)': '35' });
      await phone.doubleTap(label);
      await phone.restart();
      await phone.expectFigures({ Runs: '1' });
    });
  }

  test('leaving a changed form asks first', async ({ phone }) => {
    await phone.fill({ 'Run time (s)': '35' });
    await phone.tap('Back');
    await phone.tap('Keep editing');
    await expect(phone.getField('Run time (s)')).toHaveValue('35');
  });

  test('the score and Save stay in view at the last field', async ({ phone }) => {
    await phone.getField('Notes').click();
    await expect(phone.getByRole('group', 'Result: Clear')).toBeInViewport();
    await expect(phone.getButton('Save')).toBeInViewport();
  });

  test('a training run is saved to the Training tab', async ({ phone }) => {
    await phone.getByRole('radiogroup', 'Kind of run').getByText('Training').click();
    await phone.tap('Save');
    await expect(phone.getByRole('tab', 'Training')).toHaveAttribute('aria-selected', 'true');
    await expect(phone.getRunRows()).toHaveText([/Training/]);
  });

  test.describe('after "Save and add another"', () => {
    test.beforeEach(async ({ phone }) => {
      await phone.fill({
        'Run time (s)': '35',
        'SCT (s)': '40',
        Class: 'Jumping G3',
        'Show name': 'Thornwick',
      });
      await phone.choose('Kennel Club');
      await phone.tap('Save and add another');
      await phone.expectText('Saved: Clear in 35.00 s');
    });

    test('the next clear round takes two taps plus its digits', async ({ phone }) => {
      await expect(phone.getField('Run time (s)')).toBeInViewport();
      await phone.fill({ 'Run time (s)': '33.1' });
      await phone.tap('Save');
      await phone.expectText('2 runs · 2 clear');
      await expect(phone.getRunRows().first()).toHaveAccessibleName(/^Jumping, Clear in 33.10 s.*1 point$/);
    });

    test('the class and its SCT are not carried over', async ({ phone }) => {
      await expect(phone.getField('SCT (s)')).toHaveValue('');
      await expect(phone.getField('Class')).toHaveValue('');
    });
  });
});

test.describe('with a run logged today', () => {
  test.beforeEach(async ({ phone }) => {
    const run = buildRun(dog, {
      date: getToday(),
      showName: 'Thornwick',
      className: 'Sml Jumping G3',
      timeS: 36,
    });
    await phone.launch({ dogs: [dog], runs: [run] });
    await phone.openDog();
  });

  test('the form opens with today’s show', async ({ phone }) => {
    await phone.tap('Add run');
    await expect(phone.getField('Show name')).toHaveValue('Thornwick');
  });

  test('the form opens as training from the Training tab', async ({ phone }) => {
    await phone.openTab('Training');
    await phone.tap('Add run');
    await expect(
      phone.getByRole('radiogroup', 'Kind of run').getByRole('radio', { checked: true }),
    ).toHaveText('Training');
  });

  test('a suggested class sets the course type', async ({ phone }) => {
    await phone.tap('Add run');
    await phone.fill({ Class: 'sml' });
    await phone.tap('Sml Jumping G3');
    await expect(phone.getByRole('radio', 'Jumping')).toBeChecked();
  });

  test('its hand time can be replaced', async ({ phone }) => {
    await phone.press(phone.getRunRows());
    await phone.fill({ 'Run time (s)': '35.876' });
    await phone.tap('Save');
    await expect(phone.getRunRows()).toHaveText([/35\.88 s/]);
  });

  test('it can be deleted', async ({ phone }) => {
    await phone.press(phone.getRunRows());
    await phone.tap('Delete run');
    await phone.tap('Delete');
    await phone.expectText('No show runs yet');
  });
});

test('moving a run to another dog takes that dog’s grade', async ({ phone }) => {
  await phone.launch({
    dogs: [dog, buildDog({ name: 'Moss', grade: 6 })],
    runs: [buildRun(dog, { grade: 3 })],
  });
  await phone.openDog();
  await phone.press(phone.getRunRows());
  await phone.choose('Moss');
  await expect(phone.getByRole('radio', '6')).toBeChecked();
});
