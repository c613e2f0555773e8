// Writes screenshots/NN_topic.png from the production web build and the sample season.

import { rmSync } from 'node:fs';
import path from 'node:path';
import type { Phone } from './support/phone';
import { runWithPreview } from './support/previewServer';
import { createTourLog, tourEmptyApp, tourFullApp } from './support/screenTour';
import { Watch } from './support/watch';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../screenshots');
const ANIMATION_MS = 400;
const TOPICS = [
  'dogs',
  'timer',
  'run_form',
  'show_days',
  'stats',
  'times',
  'compare',
  'progress',
  'drafts',
  'import',
  'settings',
  'first_launch',
  'unlock',
  'watch',
];

function getOutputPath(topic: string) {
  return path.join(OUTPUT_DIRECTORY, `${String(TOPICS.indexOf(topic) + 1).padStart(2, '0')}_${topic}.png`);
}

async function capturePhone({ page }: Phone, topic: string) {
  if (!TOPICS.includes(topic)) return;
  await page.waitForTimeout(ANIMATION_MS);
  await page.screenshot({ path: getOutputPath(topic) });
}

async function captureWatch(phone: Phone) {
  const watch = new Watch(phone.page);
  await phone.page.clock.setFixedTime(0);
  await phone.launch(createTourLog());
  await watch.loadSystemFont();
  await watch.startRun();
  await watch.tap(/^Fault/);
  await phone.page.clock.setFixedTime(24_500);
  await phone.page.waitForTimeout(ANIMATION_MS);
  await watch.screen.screenshot({ path: getOutputPath('watch') });
}

void runWithPreview(async (openPhone) => {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

  const emptyPhone = await openPhone({ deviceScaleFactor: 2 });
  await emptyPhone.launch();
  await tourEmptyApp(emptyPhone, (topic) => capturePhone(emptyPhone, topic));

  const fullPhone = await openPhone({ deviceScaleFactor: 2 });
  await fullPhone.launch(createTourLog());
  await tourFullApp(fullPhone, (topic) => capturePhone(fullPhone, topic));

  await captureWatch(await openPhone({ deviceScaleFactor: 2, viewport: { width: 1280, height: 900 } }));
});
