import type { Page } from '@playwright/test';

import { expect, test, type PreviewDriver } from '../preview';
import { findButton } from './locators';

const MINUTE_MS = 60_000;

async function createFromTemplate(
  page: Page,
  preview: PreviewDriver,
  templateName: string,
): Promise<void> {
  await preview.open();
  await findButton(page, 'Create').click();
  await findButton(page, new RegExp(`^${templateName},`)).click();
  await findButton(page, /^Easy parts/).click();
  await page.getByRole('radio', { name: 'Easy Miles,' }).click();
  await findButton(page, /^Hard parts/).click();
  await page.getByRole('radio', { name: 'Race Day,' }).click();
  await findButton(page, 'Create session').click();
  await preview.configure({ clockSpeed: 0 });
}

async function startRun(page: Page): Promise<void> {
  await findButton(page, 'Run').click();
  await expect(page.getByText('0:00 elapsed')).toBeVisible();
}

async function playInBackground(
  preview: PreviewDriver,
  durationMs: number,
): Promise<void> {
  await preview.configure({ isSuspended: true });
  await preview.advanceClock(durationMs);
  await preview.configure({ isSuspended: false });
}

const expectTotalTime = (page: Page, time: string) =>
  expect(page.getByLabel(/^Total time/)).toContainText(time);

const readPlayLog = (preview: PreviewDriver) =>
  preview.evaluate(({ music }) => music.getPlayLog());

test('the Intervals template lasts 38:30 with no track twice, and longer after an edit', async ({
  page,
  preview,
}) => {
  await createFromTemplate(page, preview, 'Intervals');
  await startRun(page);
  await preview.advanceClock(20 * MINUTE_MS);
  await playInBackground(preview, 20 * MINUTE_MS);
  await expectTotalTime(page, '38:30');
  const trackIds = (await readPlayLog(preview)).map(play => play.trackId);
  expect(trackIds).toEqual([...new Set(trackIds)]);

  await findButton(page, /^(Back|Close|Done)$/).click();
  await findButton(page, /^Intervals,/).click({ position: { x: 100, y: 20 } });
  await findButton(page, /^Hard,/).click();
  await page.getByLabel('Duration in minutes and seconds').fill('1:15');
  await findButton(page, 'Save').click();
  await startRun(page);
  await playInBackground(preview, 45 * MINUTE_MS);
  await expectTotalTime(page, '40:30');
});

test('the Spin class template ends at 45:00 after two skips, a pause and a Resume', async ({
  page,
  preview,
}) => {
  await createFromTemplate(page, preview, 'Spin class');
  await startRun(page);
  for (const name of ['Skip song', 'Skip song', 'Pause']) {
    await preview.advanceClock(77_000);
    await findButton(page, name).click();
  }
  await expect(findButton(page, 'Play')).toBeVisible();
  await preview.reloadPage();
  await findButton(page, 'Resume').click();
  await expect(findButton(page, 'Pause')).toBeVisible();

  await preview.advanceClock(45 * MINUTE_MS);

  await expectTotalTime(page, '45:00');
});

test('each set of the Lifting template starts at 0:48, also in a replay', async ({
  page,
  preview,
}) => {
  await createFromTemplate(page, preview, 'Lifting');
  await findButton(page, /^Set,/).click();
  await page.getByRole('tab', { name: 'Fixed' }).click();
  await findButton(page, /^Add songs/).click();
  await page.getByRole('searchbox').fill('Red Zone');
  await page.getByRole('checkbox', { name: 'Red Zone,' }).click();
  await findButton(page, 'Done').click();
  await findButton(page, /Edit$/).click();
  await findButton(page.getByRole('dialog'), /Red Zone, /)
    .first()
    .click();
  await findButton(page, 'Start position…').click();
  await page.getByLabel('Start position in minutes and seconds').fill('48');
  await findButton(page, 'Set start').click();
  await findButton(page, 'Done').click();
  await findButton(page, 'Save').click();
  await startRun(page);

  for (let round = 1; round <= 5; round += 1) {
    await preview.advanceClock(MINUTE_MS);
    await findButton(page, 'Next: Set').click();
    await expect(page.getByLabel(/^Song at 0:48/)).toBeVisible();
    await preview.advanceClock(30_000);
    await findButton(page, 'Finish').click();
  }
  await findButton(page, 'End session').click();
  await findButton(page.getByRole('dialog'), 'End session').click();
  await findButton(page, 'Replay').click();
  await findButton(page, 'Next: Set').click();

  await expect(page.getByLabel(/^Song at 0:48/)).toBeVisible();
});
