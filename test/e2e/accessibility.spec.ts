import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { buildDog } from '../support/builders';
import { test } from '../support/phone';
import { createTourLog, tourEmptyApp, tourFullApp } from '../support/screenTour';

test.describe.configure({ timeout: 300_000 });

/** Four dogs, with every name as long as it is allowed to be. */
function createLongNameLog() {
  const padName = (name: string | null, length: number) =>
    (name ?? 'A').padEnd(length, ' Wolverhampton').replace(/ $/, 's');
  const log = createTourLog();
  return {
    ...log,
    dogs: [...log.dogs, buildDog({ name: 'W'.repeat(40) })].map((dog) => ({
      ...dog,
      name: padName(dog.name, 40),
      callName: padName(dog.name, 80),
      breed: padName(dog.breed, 80),
    })),
    runs: log.runs.map((run) =>
      run.kind === 'show'
        ? { ...run, showName: padName(run.showName, 80), className: padName(run.className, 80) }
        : run,
    ),
  };
}

/** Text that leaves the screen or its own box, and controls under 48 points. */
function findLayoutProblems(page: Page) {
  return page.evaluate(() => {
    const listVisible = (selector: string) =>
      [...document.querySelectorAll(selector)].filter(
        (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
      );
    const isInHorizontalScroller = (element: Element | null): boolean =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || isInHorizontalScroller(element.parentElement));

    const overflowingTexts = listVisible('[dir="auto"]:not(input, textarea)').filter((element) => {
      const isOffScreen =
        element.getBoundingClientRect().right > innerWidth && !isInHorizontalScroller(element);
      const isClipped =
        element.scrollWidth > element.clientWidth + 1 &&
        getComputedStyle(element).textOverflow !== 'ellipsis';
      return isOffScreen || isClipped;
    });
    const smallControls = listVisible(
      'button, input, [role="radio"], [role="tab"], [role="switch"], [role="checkbox"]',
    ).filter((element) => {
      const { width, height } = element.getBoundingClientRect();
      return Math.min(width, height) < 47.5;
    });
    return [...overflowingTexts, ...smallControls].map((element) => element.ariaLabel ?? element.textContent);
  });
}

const TOURS = {
  empty: async (phone, visit) => {
    await phone.launch();
    await tourEmptyApp(phone, visit);
  },
  full: async (phone, visit) => {
    await phone.launch(createLongNameLog());
    await tourFullApp(phone, visit);
  },
};

for (const [tourName, runTour] of Object.entries(TOURS)) {
  test(`every screen and sheet of the ${tourName} app passes axe`, async ({ phone, page }) => {
    await runTour(phone, async (topic: string) => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      expect
        .soft(
          violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          topic,
        )
        .toEqual([]);
    });
  });

  for (const viewport of [
    { width: 320, height: 568 },
    { width: 430, height: 932 },
  ]) {
    test(`every screen and sheet of the ${tourName} app holds at ${viewport.width} points`, async ({
      phone,
      page,
    }) => {
      await page.setViewportSize(viewport);
      await runTour(phone, async (topic: string) =>
        expect.soft(await findLayoutProblems(page), topic).toEqual([]),
      );
    });
  }
}
