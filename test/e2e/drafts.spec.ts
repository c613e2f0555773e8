import { expect } from '@playwright/test';
import { getToday } from '../../frontend/domain/calendarDate';
import { buildDog, buildRun } from '../support/builders';
import { test, type Phone } from '../support/phone';

const dog = buildDog();

/** Takes two taps: the badge, then the draft. */
async function openWatchDraft(phone: Phone, fields = {}) {
  const earlierRun = buildRun(dog, { date: getToday(), showName: 'Thornwick' });
  const draft = buildRun(dog, { date: getToday(), status: 'draft', source: 'watch', timeS: 36, ...fields });
  await phone.launch({ dogs: [dog], runs: [earlierRun, draft] });
  await phone.tap('1 draft waiting');
  await phone.press(phone.getRunRows());
}

test('badge, draft and Save confirm a run at today’s show', async ({ phone }) => {
  await openWatchDraft(phone);
  await phone.tap('Save');
  await phone.expectText('2 runs · 2 clear');
});

test('a draft with no dog cannot be saved until one is chosen', async ({ phone }) => {
  await openWatchDraft(phone, { dogId: null });
  await phone.tap('Save');
  await expect(phone.getByRole('alert').first()).toHaveText('Choose a dog');
});

test('a draft that was left timing asks for its time', async ({ phone }) => {
  await openWatchDraft(phone, { timeS: null });
  await phone.expectText('The timer was left running');
});

test('a draft can be discarded', async ({ phone }) => {
  await openWatchDraft(phone);
  await phone.tap('Discard draft');
  await phone.tap('Discard');
  await phone.expectText('No drafts waiting');
});
