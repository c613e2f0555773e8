// Takes seeded random actions through the real screens, and checks the export against a plain model.

import { expect } from '@playwright/test';
import Papa from 'papaparse';
import { createRandom, type Random } from '../../dev/sampleData/random';
import { test, type Phone } from '../support/phone';

const STEP_COUNT = 45;
const START_MS = Date.UTC(2026, 5, 6, 7);

interface Walk {
  phone: Phone;
  random: Random;
  stepIndex: number;
  dogNames: string[];
  runs: { dog: string; timeS: string; courseFaults: number }[];
}

const getStepStartMs = ({ stepIndex }: Walk) => START_MS + stepIndex * 120_000;
/** Unique to the step, so that it identifies the run. */
const getStepTime = ({ stepIndex }: Walk) => (30 + stepIndex / 4).toFixed(2);

async function saveAndReturn(phone: Phone) {
  await phone.tap('Save');
  await phone.getButton('Edit dog').waitFor();
  await phone.tap('Back');
}

async function openRandomRun({ phone, random, runs }: Walk) {
  const run = random.drawItem(runs);
  await phone.openDog(run.dog);
  await phone.tap(new RegExp(` in ${run.timeS} s`));
  return run;
}

async function addDog(walk: Walk) {
  walk.dogNames.push(`Dog ${walk.stepIndex}x`);
  await walk.phone.addDog(walk.dogNames.at(-1));
}

async function deleteDog(walk: Walk) {
  const name = walk.dogNames.pop();
  await walk.phone.openDog(name);
  for (const label of ['Edit dog', 'Delete dog', 'Delete']) await walk.phone.tap(label);
  walk.runs = walk.runs.filter((run) => run.dog !== name);
}

async function typeRun(walk: Walk) {
  const { phone, random } = walk;
  const run = {
    dog: random.drawItem(walk.dogNames),
    timeS: getStepTime(walk),
    courseFaults: random.drawItem([0, 5, 10]),
  };
  await phone.openDog(run.dog);
  await phone.tap('Add run');
  await phone.fill({ 'Run time (s)': run.timeS, 'Course faults': String(run.courseFaults) });
  await saveAndReturn(phone);
  walk.runs.push(run);
}

async function timeRun(walk: Walk) {
  const { phone, random } = walk;
  const run = { dog: random.drawItem(walk.dogNames), timeS: getStepTime(walk), courseFaults: 5 };
  await phone.openDog(run.dog);
  for (const label of ['Timer', 'Start', 'Fault']) await phone.tap(label);
  await phone.page.clock.setFixedTime(getStepStartMs(walk) + Number(run.timeS) * 1000);
  if (random.drawBoolean(0.5)) await phone.restart();
  await phone.tap('Stop');
  await saveAndReturn(phone);
  walk.runs.push(run);
}

async function editRun(walk: Walk) {
  const run = await openRandomRun(walk);
  run.timeS = getStepTime(walk);
  await walk.phone.fill({ 'Run time (s)': run.timeS });
  await saveAndReturn(walk.phone);
}

async function abandonEdit(walk: Walk) {
  await openRandomRun(walk);
  for (const label of ['Add a fault', 'Back', 'Leave', 'Back']) await walk.phone.tap(label);
}

async function deleteRun(walk: Walk) {
  const deletedRun = await openRandomRun(walk);
  for (const label of ['Delete run', 'Delete', 'Back']) await walk.phone.tap(label);
  walk.runs = walk.runs.filter((run) => run !== deletedRun);
}

async function browseTabs({ phone }: Walk) {
  for (const tab of ['Stats', 'Compare', 'Settings', 'Dogs']) await phone.openTab(tab);
}

async function restartApp({ phone }: Walk) {
  await phone.restart();
}

function listAvailableActions({ dogNames, runs }: Walk) {
  if (dogNames.length === 0) return [addDog];
  const runActions = runs.length > 0 ? [editRun, abandonEdit, deleteRun] : [];
  return [
    dogNames.length < 3 ? addDog : deleteDog,
    typeRun,
    typeRun,
    timeRun,
    browseTabs,
    restartApp,
    ...runActions,
  ];
}

for (const seed of [1, 20_000]) {
  test(`a random walk with seed ${seed} ends with the log that its actions made`, async ({ phone, page }) => {
    test.setTimeout(300_000);
    const walk: Walk = { phone, random: createRandom(seed), stepIndex: 0, dogNames: [], runs: [] };
    await phone.launch({ isUnlocked: true });
    for (; walk.stepIndex < STEP_COUNT; walk.stepIndex += 1) {
      await page.clock.setFixedTime(getStepStartMs(walk));
      const action = walk.random.drawItem(listAvailableActions(walk));
      await test.step(action.name, () => action(walk));
    }

    await phone.restart();
    await phone.openTab('Settings');
    const { data } = Papa.parse(await phone.downloadFile(/^Export CSV/), {
      header: true,
      skipEmptyLines: true,
      dynamicTyping: { courseFaults: true },
    });
    expect(data).toMatchObject(walk.runs);
  });
}
