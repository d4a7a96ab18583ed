import type { Page } from '@playwright/test';

import { DoubleTapDriver, matchesName } from '../doubleTap/DoubleTapDriver';
import { installPageControls } from '../doubleTap/pageControls';
import {
  pathsByView,
  repeatingControls,
  scenario,
  setupsByView,
} from '../doubleTap/testedViews';
import { PHONE_SIZES, test as previewTest } from '../preview';

/** The tests share one page, which saves loading the bundle for each. */
const test = previewTest.extend<object, { sharedPage: Page }>({
  sharedPage: [
    async ({ browser }, runTests, { project }) => {
      const page = await browser.newPage({
        baseURL: project.use.baseURL,
        // A new control is at its final position at once, where a second tap hits it.
        reducedMotion: 'reduce',
      });
      await page.addInitScript(installPageControls);
      await runTests(page);
      await page.close();
    },
    { scope: 'worker' },
  ],
  page: ({ sharedPage }, runTest) => runTest(sharedPage),
});

/** Painting takes a quarter of the CPU time. A transparent page has the same layout and hit testing. */
const setOpacity = (page: Page, opacity: number) =>
  page.evaluate(value => (document.body.style.opacity = `${value}`), opacity);

// For the screenshot of a failure.
test.afterEach(({ page }) => setOpacity(page, 1));

for (const size of PHONE_SIZES) {
  for (const [view, path] of Object.entries(pathsByView)) {
    test(`a double tap acts once in ${view} at ${size.width}x${size.height}`, async ({
      page,
      preview,
    }) => {
      async function launchApp(): Promise<void> {
        await preview.open(scenario, size);
        await setupsByView[view]?.(preview);
      }
      const driver = new DoubleTapDriver(page, launchApp, path);

      const controls = await driver.launch();
      await setOpacity(page, 0);

      for (const [index, control] of controls.entries()) {
        if (repeatingControls.some(name => matchesName(control, name)))
          continue;
        await test.step(control.name, () => driver.checkControl(index));
      }
    });
  }
}
