// Drives the Wear OS app in its round frame, and the controls of the simulated link.

import { readFileSync } from 'node:fs';
import type { Locator, Page } from '@playwright/test';

export class Watch {
  readonly screen: Locator;
  readonly status: Locator;
  readonly clock: Locator;

  constructor(private readonly page: Page) {
    this.screen = page.getByTestId('watch');
    this.status = this.screen.getByRole('status');
    this.clock = this.screen.getByRole('timer');
  }

  getButton(name: string | RegExp) {
    return this.screen.getByRole('button', { name, exact: true });
  }

  async tap(name: string | RegExp) {
    await this.getButton(name).click();
  }

  /** Keeps the button pressed until `result` appears. */
  async holdUntil(name: string, result: Locator) {
    await this.getButton(name).hover();
    await this.page.mouse.down();
    await result.waitFor();
    await this.page.mouse.up();
  }

  async startRun(dogName = 'Fern') {
    await this.tap(dogName);
    await this.tap('Start');
  }

  async stopRun() {
    await this.holdUntil('Stop', this.getButton(/^(Send|Keep faults)$/));
  }

  async markRefusals(count: number) {
    for (let index = 0; index < count; index++) await this.tap(/^Refusal/);
  }

  async setSwitch(name: 'Watch in range' | 'Deliver twice' | '192-point screen', isOn: boolean) {
    await this.page.getByRole('switch', { name }).setChecked(isOn);
  }

  /** Draws the watch in Roboto, the Wear OS typeface, whatever fonts this computer has. */
  async loadSystemFont() {
    for (const weight of ['400', '700']) {
      const bytes = [
        ...readFileSync(require.resolve(`@fontsource/roboto/files/roboto-latin-${weight}-normal.woff2`)),
      ];
      await this.page.evaluate(
        async (font) => {
          const fontFace = new FontFace('Roboto', new Uint8Array(font.bytes), { weight: font.weight });
          document.fonts.add(await fontFace.load());
        },
        { bytes, weight },
      );
    }
    await this.page.addStyleTag({ content: '[data-testid="watch"] * { font-family: Roboto !important }' });
  }

  /** Returns each text whose box crosses the edge of the round screen. */
  findClippedText(): Promise<string[]> {
    return this.screen.evaluate((screen) => {
      const { x, y, width } = screen.getBoundingClientRect();
      const radius = width / 2;
      const labels = [...screen.querySelectorAll('*')].filter(
        (element) => element.firstChild instanceof Text,
      );
      return labels
        .filter((label) => {
          const range = document.createRange();
          range.selectNodeContents(label);
          // An ellipsis hides the part of the text's box that is outside the element's box.
          const boxes = [range.getBoundingClientRect(), label.getBoundingClientRect()];
          const offsetX = Math.min(
            ...boxes.map((box) => Math.max(x + radius - box.left, box.right - x - radius)),
          );
          const offsetY = Math.min(
            ...boxes.map((box) => Math.max(y + radius - box.top, box.bottom - y - radius)),
          );
          return Math.hypot(offsetX, offsetY) > radius;
        })
        .map((label) => label.textContent ?? '');
    });
  }
}
