// Drives the phone app by role and label, as a handler or a screen reader would.

import { readFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { expect, test as baseTest, type Locator, type Page } from '@playwright/test';
import { toStorageEntries } from '../../dev/sampleData/toStorageEntries';
import { getSwitchKey, type SwitchName } from '../../dev/standIns/switches';
import { DOUBLE_TAP_RADIUS, DOUBLE_TAP_WINDOW_MS } from '../../frontend/components/ui/doubleTap';
import type { Logbook } from '../../frontend/domain/logbook';

type Name = string | RegExp;

export class Phone {
  private previousTap = { x: 0, y: 0, timeMs: 0 };

  constructor(readonly page: Page) {}

  /** Starts the app on a phone that already holds `dogs` and `runs`. */
  async launch({
    dogs = [],
    runs = [],
    isUnlocked = false,
  }: Partial<Logbook> & { isUnlocked?: boolean } = {}) {
    const entries = await toStorageEntries({ dogs, runs }, { isUnlocked });
    // Any static file gives access to the origin's storage without starting the app.
    await this.page.goto('/metadata.json');
    await this.page.evaluate(
      (pairs) => pairs.forEach(([key, value]) => localStorage.setItem(key, value)),
      [...entries],
    );
    await this.page.goto('/');
    await this.page.getByRole('main').waitFor();
  }

  async restart() {
    await this.page.reload();
    await this.page.getByRole('main').waitFor();
  }

  async setSwitch(name: SwitchName, value: string) {
    await this.page.evaluate(([key, text]) => localStorage.setItem(key, text), [getSwitchKey(name), value]);
  }

  getByRole(role: Parameters<Page['getByRole']>[0], name?: Name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name: Name) {
    return this.getByRole('button', name);
  }

  getField(name: string) {
    return this.getByRole('textbox', name);
  }

  /** Leaves out screens that are mounted behind the current one. */
  getText(text: Name) {
    const outsideHiddenScreens = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page.getByText(text).and(outsideHiddenScreens).filter({ visible: true });
  }

  getRunRows() {
    return this.getButton(/, (Clear|[\d.]+ faults|Eliminated|NFC)\b/);
  }

  /** Pauses between taps at one position, which the app would otherwise take for a double tap. */
  async press(control: Locator) {
    await control.hover();
    const box = (await control.boundingBox())!;
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    if (Math.hypot(x - this.previousTap.x, y - this.previousTap.y) < 2 * DOUBLE_TAP_RADIUS) {
      await setTimeout(Math.max(0, this.previousTap.timeMs + DOUBLE_TAP_WINDOW_MS + 100 - Date.now()));
    }
    await control.click();
    this.previousTap = { x, y, timeMs: Date.now() };
  }

  /** The second tap lands on whatever is then under the finger. */
  async doubleTap(name: Name) {
    // A paused clock keeps both taps inside the window on a slow machine.
    await this.getButton(name).hover();
    await this.page.clock.pauseAt(Date.now() + 60_000);
    for (let tapCount = 0; tapCount < 2; tapCount += 1) {
      await this.page.mouse.down();
      await this.page.mouse.up();
      await this.page.clock.runFor(250);
    }
    await this.page.clock.resume();
    await this.page.clock.runFor(DOUBLE_TAP_WINDOW_MS);
  }

  async tap(name: Name) {
    await this.press(this.getButton(name));
  }

  async choose(name: Name) {
    await this.press(this.getByRole('radio', name));
  }

  async toggle(name: string) {
    await this.press(this.getByRole('switch', name));
  }

  async openTab(name: string) {
    await this.press(this.getByRole('tab', name));
  }

  async fill(values: Record<string, string>) {
    for (const [name, value] of Object.entries(values)) await this.getField(name).fill(value);
  }

  async pickDate(date: string) {
    await this.page.getByLabel('Day', { exact: true }).fill(date);
    await this.tap('Done');
  }

  async addDog(name: string) {
    await this.tap('New dog');
    await this.fill({ Name: name });
    await this.tap('Save');
  }

  async openDog(name = 'Fern') {
    await this.tap(new RegExp(`^${name}.* Grade: `));
  }

  async openRunForm() {
    await this.tap('New run');
    await this.tap(/^Add run,/);
  }

  async openTimer() {
    await this.tap('New run');
    await this.tap(/^Time a run/);
  }

  async openProgress() {
    await this.tap(/ to Grade \d|^Won out|is the top grade/);
  }

  async uploadFile(content: string | Buffer) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(/^Choose (a|another) file/);
    await (await chooser).setFiles({ name: 'runs.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
  }

  async downloadFile(buttonName: Name) {
    const download = this.page.waitForEvent('download');
    await this.tap(buttonName);
    return readFile(await (await download).path(), 'utf8');
  }

  async expectFigures(figures: Record<string, string>) {
    for (const [label, value] of Object.entries(figures)) {
      await expect(this.getByRole('group', `${label}: ${value}`)).toBeVisible();
    }
  }

  async expectText(text: Name) {
    await expect(this.getText(text).first()).toBeVisible();
  }
}

/** Fails any test in which the page throws or logs an error, unless the test empties `pageErrors`. */
export const test = baseTest.extend<{ phone: Phone; pageErrors: string[] }>({
  phone: ({ page }, provide) => provide(new Phone(page)),
  pageErrors: [
    async ({ page }, provide) => {
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(error.message));
      page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});
