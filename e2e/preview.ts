import {
  test as baseTest,
  expect,
  type JSHandle,
  type Locator,
  type Page,
} from '@playwright/test';
import path from 'node:path';

import { PHONE_PAGE_QUERY } from '../dev/browser/previewWindow';
import type { Preview } from '../dev/preview/preview';
import type { PreviewSettings } from '../dev/preview/previewSettings';
import type { Scenario } from '../dev/preview/scenario';
import { collectConsoleProblems } from './consoleProblems';
import { disableReactTracing } from './disableReactTracing';
import { spaceOutClicks } from './spaceOutClicks';
import { waitForStableLayout } from './waitForStableLayout';

const SCREENSHOT_DIRECTORY = path.join(__dirname, '../screenshots');
const PHONE_SIZE = { width: 393, height: 852 };
const SMALL_PHONE_SIZE = { width: 375, height: 667 };
export const PHONE_SIZES = [PHONE_SIZE, SMALL_PHONE_SIZE];
const WORKBENCH_SIZE = { width: 1440, height: 920 };
const LARGE_FONT_SCALE = 2;
const PAGE_LOAD_TIMEOUT_MS = 120_000;

/** Drives the preview in one page. */
class PreviewDriver {
  /** The app's screen. After `open`, `page` finds the same elements. */
  phone: Locator;
  /** The watch simulator, after `openWorkbench`. */
  readonly watch: Locator;

  constructor(private readonly page: Page) {
    this.phone = page.locator('body');
    this.watch = page.getByTestId('watch');
  }

  /** Shows the phone's screen alone. A second call reuses the loaded page. */
  async open(scenario: Scenario = {}, size = PHONE_SIZE): Promise<void> {
    this.phone = this.page.locator('body');
    await this.page.setViewportSize(size);
    await this.loadScenario(`/${PHONE_PAGE_QUERY}`, scenario);
  }

  /** Shows the phone beside the watch and the control panel. */
  async openWorkbench(scenario: Scenario = {}): Promise<void> {
    this.phone = this.page.frameLocator('iframe').locator('body');
    await this.page.setViewportSize(WORKBENCH_SIZE);
    await this.loadScenario('/', scenario);
  }

  /** Runs `callback` in the browser. It can use `argument`, but no other variable of the test. */
  async evaluate<Result, Argument = undefined>(
    callback: (preview: Preview, argument: Argument) => Result,
    argument?: Argument,
  ): Promise<Awaited<Result>> {
    const preview = await this.waitForPreview();
    return await preview.evaluate(callback as never, argument);
  }

  configure(changes: Partial<PreviewSettings>): Promise<void> {
    return this.evaluate((preview, next) => preview.configure(next), changes);
  }

  advanceClock(durationMs: number): Promise<void> {
    return this.evaluate(({ clock }, ms) => clock.advanceBy(ms), durationMs);
  }

  async relaunchApp(): Promise<void> {
    await this.waitForWrites();
    await this.evaluate(preview => preview.relaunchApp());
  }

  /** Keeps the stored data, as a termination of the app does. */
  async reloadPage(): Promise<void> {
    await this.waitForWrites();
    await this.page.reload();
    await this.waitForPreview();
  }

  /** Affects this page only, unlike the service's own switch `failsBackups`. */
  async interceptBackups(outcome: 'failure' | 'noResponse'): Promise<void> {
    await this.page.route(/\/backups\/[0-9a-f]{64}/, async route => {
      if (outcome === 'noResponse') return;
      await route.fulfill({ status: 503, json: { error: 'unavailable' } });
    });
  }

  /**
   * After `open`, writes `screenshots/<name>-<width>x<height>.png` for both phone
   * sizes, and `<name>-large-text.png` for the small one with text at 200%.
   */
  async capture(name: string): Promise<void> {
    for (const size of PHONE_SIZES) {
      await this.page.setViewportSize(size);
      await this.captureElement(
        `${name}-${size.width}x${size.height}`,
        this.page,
      );
    }
    await this.configure({ fontScale: LARGE_FONT_SCALE });
    await this.captureElement(`${name}-large-text`, this.page);
    await this.configure({ fontScale: 1 });
    await this.page.setViewportSize(PHONE_SIZE);
    // A click is lost if its target moves between `mousedown` and `mouseup`.
    await this.page.evaluate(waitForStableLayout);
  }

  /** Writes `screenshots/<name>.png`. */
  async captureElement(name: string, target: Locator | Page): Promise<void> {
    await Promise.all(
      this.page.frames().map(frame => frame.evaluate(waitForStableLayout)),
    );
    await target.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, `${name}.png`),
    });
  }

  /** A test acts faster than a user, so the writes of its last steps can still be queued. */
  private async waitForWrites(): Promise<void> {
    await this.evaluate(({ store }) =>
      store.getState().appProcess?.waitForWrites(),
    );
  }

  private waitForPreview(): Promise<JSHandle> {
    return this.page.waitForFunction(() => window.splitbeatPreview, undefined, {
      timeout: PAGE_LOAD_TIMEOUT_MS,
    });
  }

  private async loadScenario(url: string, scenario: Scenario): Promise<void> {
    if (!this.page.url().endsWith(url)) await this.page.goto(url);
    // A string transfers much faster than an object with thousands of records.
    const errorMessage = await this.evaluate(async (preview, json) => {
      await preview.installScenario(JSON.parse(json));
      return preview.store.getState().errorMessage;
    }, JSON.stringify(scenario));
    expect(errorMessage).toBeNull();
  }
}

/** Adds the `preview` fixture, which also fails a test on a console warning or error. */
export const test = baseTest.extend<{ preview: PreviewDriver }>({
  preview: async ({ hasTouch, page }, runTest) => {
    await page.addInitScript(disableReactTracing);
    if (!hasTouch) await page.addInitScript(spaceOutClicks);
    const consoleProblems = collectConsoleProblems(page);
    // Metro's sockets stay unconnected, so that an edit cannot reload the page.
    await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);
    await runTest(new PreviewDriver(page));
    expect(consoleProblems, 'console warnings and errors').toEqual([]);
  },
});

export { expect, type PreviewDriver };
