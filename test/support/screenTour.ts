// Walks through every screen and sheet, calling `visit` on each.

import { generateLog } from '../../dev/sampleData/generateLog';
import { SAMPLE_SEASON } from '../../dev/sampleData/profiles';
import { getToday } from '../../frontend/domain/calendarDate';
import { buildRun } from './builders';
import type { Phone } from './phone';

type Visit = (topic: string) => Promise<void>;

const SPREADSHEET = [
  'Date,Dog,Show,Class,Course Time,Time,Faults,Place,Judge',
  '14/09/2025,Bramble,Thornwick Premier,Lge Agility G1-3,42,38.214,0,2nd,A Smith',
  '14/09/2025,Bramble,Thornwick Premier,Lge Jumping C1-3,38,35.100,"5, R",,B Jones',
  '31/09/2025,Bramble,Thornwick Premier,Lge Jumping G1-3,38,,E,,B Jones',
].join('\n');

export function createTourLog() {
  const { dogs, runs } = generateLog(SAMPLE_SEASON.runCount, SAMPLE_SEASON.seed);
  const draft = buildRun(dogs[0], {
    status: 'draft',
    source: 'watch',
    timeS: 36.24,
    courseFaults: 5,
    date: getToday(),
    createdAt: Date.now(),
  });
  return { dogs, runs: [...runs, draft], isUnlocked: true };
}

/** Expects a fresh, locked install. */
export async function tourEmptyApp(phone: Phone, visit: Visit) {
  await visit('first_launch');
  await phone.openTab('Stats');
  await visit('stats_empty');
  await phone.openTab('Settings');
  await visit('settings_free');
  await phone.openTab('Compare');
  await visit('compare_locked');
  await phone.tap('Unlock Ringbook');
  await visit('unlock');
  await phone.tap('Not now');
  await phone.openTab('Dogs');
  await phone.tap('Add a dog');
  await phone.tap('Save');
  await visit('dog_form_error');
  await phone.fill({ Name: 'Fern' });
  await phone.tap('Save');
  await phone.openDog();
  await visit('dog_empty');
  await phone.openProgress();
  await visit('progress_empty');
}

/** Expects the log from createTourLog. */
export async function tourFullApp(phone: Phone, visit: Visit) {
  await visit('dogs');
  await phone.openDog();
  await tourDog(phone, visit);
  await phone.tap('Back');
  await tourTimer(phone, visit);
  await phone.tap(/drafts? waiting/);
  await visit('drafts');
  await phone.tap('Back');
  await tourFigures(phone, visit);
  await tourSettings(phone, visit);
}

async function tourDog(phone: Phone, visit: Visit) {
  await visit('show_days');
  await phone.press(phone.getRunRows().first());
  await visit('edit_run');
  await phone.tap('Delete run');
  await visit('delete_run');
  await phone.tap('Cancel');
  await phone.tap('Back');
  await phone.openTab('Training');
  await visit('training');
  await phone.openProgress();
  await visit('progress');
  await phone.tap(/^Starting totals/);
  await visit('starting_totals');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Edit dog');
  await visit('dog_form');
  await phone.tap('Delete dog');
  await visit('delete_dog');
  await phone.tap('Cancel');
  await phone.tap('Back');
}

async function tourTimer(phone: Phone, visit: Visit) {
  const advanceClock = async (durationMs: number) =>
    phone.page.clock.setSystemTime((await phone.page.evaluate(() => Date.now())) + durationMs);

  await phone.tap('New run');
  await visit('new_run');
  await phone.tap(/^Time a run/);
  await visit('timer_ready');
  await phone.tap('Start');
  await advanceClock(11_000);
  await phone.tap('Fault');
  await advanceClock(13_000);
  await phone.tap('Refusal');
  await visit('timer');
  await phone.tap('Refusal');
  await phone.tap('Refusal');
  await visit('timer_third_refusal');
  await phone.tap('Undo');
  await phone.tap('Undo');
  await advanceClock(11_000);
  await phone.tap('Stop');
  await visit('run_form');
  await phone.fill({ Refusals: '3' });
  await visit('third_refusal');
  await phone.tap('Eliminate');
  await phone.choose('Other date');
  await visit('date_picker');
  await phone.tap('Done');
  await phone.tap('Back');
  await visit('leave_form');
  await phone.tap('Leave');
}

async function tourFigures(phone: Phone, visit: Visit) {
  await phone.openTab('Stats');
  await visit('stats');
  await phone
    .getByRole('group', 'Time against SCT')
    .evaluate((card) => card.scrollIntoView({ block: 'center' }));
  await visit('times');
  await phone.choose('Custom');
  await visit('custom_range');
  await phone.openTab('Compare');
  for (const dogChip of await phone.getByRole('checkbox').all()) await dogChip.check();
  await visit('compare');
}

async function tourSettings(phone: Phone, visit: Visit) {
  await phone.openTab('Settings');
  await phone.downloadFile(/^Back up everything/);
  await phone.downloadFile(/^Export CSV/);
  await visit('settings');
  await phone.tap(/^Import,/);
  await visit('import_start');
  await phone.uploadFile(SPREADSHEET);
  await phone.expectFigures({ 'Runs to add': '2' });
  await visit('import');
  await phone.tap(/^Judge/);
  await visit('import_column');
  await phone.choose('Notes');
  await phone.choose('Large');
  await phone.choose('2');
  await phone.tap('Import 2 runs');
  await phone.expectText('2 runs imported');
  await visit('import_done');
}
