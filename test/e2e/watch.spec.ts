import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { buildDog } from '../support/builders';
import { test as phoneTest } from '../support/phone';
import { Watch } from '../support/watch';

const START_MS = Date.parse('2026-06-13T09:00:00Z');

/** The date is fixed while timers keep running, so every time on the watch is exact. */
function setElapsedMs(page: Page, elapsedMs: number) {
  return page.clock.setFixedTime(START_MS + elapsedMs);
}

const test = phoneTest.extend<{ watch: Watch; dogNames: string[] }>({
  dogNames: ['Fern'],
  watch: async ({ page, phone, dogNames }, provide) => {
    await setElapsedMs(page, 0);
    await phone.launch({ dogs: dogNames.map((name) => buildDog({ name })) });
    await provide(new Watch(page));
  },
});

test.use({ viewport: { width: 1280, height: 900 } });

async function sendRun(watch: Watch) {
  await watch.tap('Start');
  await watch.stopRun();
  await watch.tap('Send');
}

test('acceptance 5: a run sent out of range arrives as one draft on reconnecting', async ({
  page,
  phone,
  watch,
}) => {
  await watch.setSwitch('Watch in range', false);
  await watch.startRun();
  await watch.tap(/^Fault/);
  await watch.tap(/^Refusal/);
  await setElapsedMs(page, 42_500);
  await watch.stopRun();
  await watch.tap('Send');
  await expect(watch.status).toHaveText('1 run waiting to send');
  await expect(phone.getButton(/drafts? waiting/)).toBeHidden();

  await watch.setSwitch('Watch in range', true);

  await phone.tap('1 draft waiting');
  await expect(phone.getRunRows()).toHaveCount(1);
  await expect(phone.getRunRows()).toHaveAccessibleName(/^Fern, 10 faults/);
  await expect(phone.getRunRows()).toContainText('42.50');
});

test('acceptance 6: resending a run adds no duplicate draft', async ({ page, phone, watch }) => {
  await watch.tap('Fern');
  await sendRun(watch);
  await expect(phone.getButton('1 draft waiting')).toBeVisible();

  await page.getByRole('button', { name: 'Resend the last run' }).click();

  // Messages are handled in order, so the arrival of a later run shows that the duplicate was handled.
  await sendRun(watch);
  await phone.tap('2 drafts waiting');
  await expect(phone.getRunRows()).toHaveCount(2);
});

test('a run that is delivered twice becomes one draft', async ({ phone, watch }) => {
  await watch.setSwitch('Deliver twice', true);
  await watch.tap('Fern');
  await sendRun(watch);
  await phone.tap('1 draft waiting');
  await expect(phone.getRunRows()).toHaveCount(1);
});

test('a malformed message does not block the run behind it', async ({ page, phone, watch }) => {
  await watch.setSwitch('Watch in range', false);
  await page.getByRole('button', { name: 'Send a malformed message' }).click();
  await watch.tap('Fern');
  await sendRun(watch);
  await watch.setSwitch('Watch in range', true);
  await expect(phone.getButton('1 draft waiting')).toBeVisible();
});

test('Settings follows the connection', async ({ phone, watch }) => {
  await phone.openTab('Settings');
  await phone.expectText(/^Connected$/);
  await watch.setSwitch('Watch in range', false);
  await phone.expectText('Not connected');
});

test('the waiting count survives a kill and clears on reconnecting', async ({ phone, watch }) => {
  await watch.setSwitch('Watch in range', false);
  await watch.tap('Fern');
  await sendRun(watch);
  await sendRun(watch);
  await phone.restart();
  await expect(watch.status).toHaveText('2 runs waiting to send');
  await watch.setSwitch('Watch in range', true);
  await expect(watch.status).toBeHidden();
});

test('a double tap on Start marks no fault', async ({ page, watch }) => {
  await watch.tap('Fern');
  await watch.getButton('Start').hover({ position: { x: 60, y: 40 } });
  // A paused clock keeps both taps inside the window on a slow machine.
  await page.clock.pauseAt(START_MS + 1000);
  for (let tapCount = 0; tapCount < 2; tapCount += 1) {
    await page.mouse.down();
    await page.mouse.up();
    await page.clock.runFor(150);
  }
  await expect(watch.getButton(/^Fault/)).toHaveText('Fault0');
});

test('Undo removes the last mark', async ({ page, watch }) => {
  await watch.startRun();
  await watch.tap('Fault 0');
  await setElapsedMs(page, 2999);
  await watch.tap('Undo fault');
  await expect(watch.getButton('Fault 0')).toBeVisible();
});

test('Undo disappears after 3 seconds', async ({ page, watch }) => {
  await watch.startRun();
  await watch.tap('Fault 0');
  await expect(watch.getButton('Undo fault')).toBeVisible();
  await setElapsedMs(page, 3000);
  await expect(watch.getButton('Undo fault')).toBeHidden();
});

test('a brief touch on Stop or Eliminate does nothing', async ({ page, watch }) => {
  await watch.startRun();
  await page.clock.pauseAt(START_MS + 60_000);
  for (const name of ['Eliminate', 'Stop']) {
    await watch.getButton(name).hover();
    await page.mouse.down();
    await page.clock.runFor(400);
    await page.mouse.up();
    await page.clock.runFor(1000);
  }
  await expect(watch.getButton('Stop')).toBeVisible();
  await expect(watch.getButton('Eliminate')).toBeEnabled();
});

test('the third refusal prompts without stopping the clock or covering Stop', async ({ page, watch }) => {
  await watch.startRun();
  await watch.markRefusals(3);
  await expect(watch.status).toHaveText('3 refusals. Eliminate?');
  await setElapsedMs(page, 30_000);
  await expect(watch.clock).toHaveText('30.0');
  await watch.stopRun();
  await watch.tap('Eliminate');
  await expect(watch.status).toHaveText('Eliminated');
});

test('a run continues after a kill', async ({ page, phone, watch }) => {
  await watch.startRun();
  await watch.tap('Fault 0');
  await setElapsedMs(page, 20_000);
  await phone.restart();
  await expect(watch.clock).toHaveText('20.0');
  await expect(watch.getButton('Fault 1')).toBeVisible();
});

test('the screen is kept on only during a run', async ({ page, watch }) => {
  await watch.startRun();
  await expect(page.getByText('Screen: kept on')).toBeVisible();
  await watch.stopRun();
  await expect(page.getByText('Screen: may sleep')).toBeVisible();
});

test('the dog and kind are remembered after a kill', async ({ phone, watch }) => {
  const trainingOption = watch.screen.getByRole('radio', { name: 'Training' });
  await watch.tap('Fern');
  await trainingOption.click();
  await phone.restart();
  await expect(watch.getButton('Change dog, Fern')).toBeVisible();
  await expect(trainingOption).toBeChecked();
});

test.describe('Discard', () => {
  test.beforeEach(async ({ watch }) => {
    await watch.startRun();
    await watch.stopRun();
    await watch.tap('Discard');
    await expect(watch.status).toHaveText('Discard this run?');
  });

  test('can be cancelled', async ({ phone, watch }) => {
    await watch.tap('Keep run');
    await watch.tap('Send');
    await expect(phone.getButton('1 draft waiting')).toBeVisible();
  });

  test('sends nothing once confirmed', async ({ phone, watch }) => {
    await watch.tap('Discard');
    await expect(watch.getButton('Start')).toBeVisible();
    await expect(phone.getButton(/drafts? waiting/)).toBeHidden();
  });
});

test.describe('with no dogs', () => {
  test.use({ dogNames: [] });

  test('the watch asks for a dog, then lists the one added on the phone', async ({ phone, watch }) => {
    await expect(watch.screen).toContainText('Add a dog on your phone');
    await phone.addDog('Moss');
    await expect(watch.getButton('Moss')).toBeVisible();
  });
});

test.describe('at 192 points with a 40-character name', () => {
  const dogName = 'Woolly Meadows Midsummer Moonbeam Wonder';
  test.use({ dogNames: [dogName] });

  async function visitEveryScreen(page: Page, watch: Watch, inspect: (screenName: string) => Promise<void>) {
    await watch.loadSystemFont();
    await watch.setSwitch('192-point screen', true);
    await watch.setSwitch('Watch in range', false);
    const transitions: Record<string, () => Promise<void>> = {
      'pick dog': () => watch.getButton(dogName).waitFor(),
      ready: () => watch.tap(dogName),
      running: () => watch.tap('Start'),
      'running, with the prompt': () => watch.markRefusals(3),
      'running, at the longest time': async () => {
        await setElapsedMs(page, 999_990);
        await expect(watch.clock).toHaveText('999.9');
      },
      'done, with the prompt': () => watch.stopRun(),
      done: () => watch.tap('Keep faults'),
      'discard prompt': () => watch.tap('Discard'),
      'done, after cancelling': () => watch.tap('Keep run'),
      'ready, with a run waiting': () => watch.tap('Send'),
      'pick dog, with a run waiting': () => watch.tap(/^Change dog/),
    };
    for (const [screenName, openScreen] of Object.entries(transitions)) {
      await openScreen();
      await inspect(screenName);
    }
  }

  test('no text crosses the round edge', async ({ page, watch }) => {
    await visitEveryScreen(page, watch, async (screenName) => {
      expect.soft(await watch.findClippedText(), screenName).toEqual([]);
    });
  });

  test('every control is at least 48 points high', async ({ page, watch }) => {
    const controls = watch.screen.getByRole('button').or(watch.screen.getByRole('radio'));
    await visitEveryScreen(page, watch, async (screenName) => {
      const heights = await controls.evaluateAll((elements) =>
        elements.map((element) => element.clientHeight),
      );
      expect.soft(Math.min(...heights), screenName).toBeGreaterThanOrEqual(48);
    });
  });

  test('every screen passes axe', async ({ page, watch }) => {
    await visitEveryScreen(page, watch, async (screenName) => {
      const { violations } = await new AxeBuilder({ page }).include('[data-testid="watch"]').analyze();
      expect.soft(violations, screenName).toEqual([]);
    });
  });
});
