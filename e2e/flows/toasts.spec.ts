import type { Locator, Page } from '@playwright/test';

import { createTestSession, testTracks } from '../../dev/testing/testData';
import { expect, PHONE_SIZES, test } from '../preview';
import { findButton } from './locators';

const SMALL_PHONE_SIZE = PHONE_SIZES[1];
const scenario = {
  catalog: { tracks: testTracks, playlists: [] },
  sessions: [
    createTestSession([
      { endRule: 'songCount', endValue: 12, trackIds: [...'ABCDEFGHIJKL'] },
    ]),
  ],
};

async function expectAboveToast(page: Page, target: Locator, text: RegExp) {
  await expect(async () => {
    const toastBox = await page.getByText(text).boundingBox();
    const targetBox = await target.boundingBox();
    expect(targetBox!.y + targetBox!.height).toBeLessThan(toastBox!.y - 10);
  }).toPass({ timeout: 5000 });
}

test('the last row of a list moves above a toast', async ({
  page,
  preview,
}) => {
  await preview.open(scenario, SMALL_PHONE_SIZE);
  await findButton(page, 'Options for Tuesday Tempo').click();
  await findButton(page, 'Preview').click();
  await page.getByText('Song A', { exact: true }).hover();
  const lastRowButton = findButton(page, 'Options for Song L');
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(lastRowButton).toBeInViewport({ timeout: 500 });
  }).toPass();

  await lastRowButton.click();
  await findButton(page, 'Don’t play again').click();

  await expectAboveToast(page, lastRowButton, /is hidden/);
});

test('Retry stays above the toast of a failed save at 200% text', async ({
  page,
  preview,
}) => {
  await preview.open(scenario, SMALL_PHONE_SIZE);
  await findButton(page, /^Tuesday Tempo,/).click();
  await preview.configure({ failsWrites: true, fontScale: 2 });

  await findButton(page, /^Session name/).click();
  await page.getByRole('textbox', { name: 'Session name' }).fill('Tempo');
  await page.keyboard.press('Enter');

  await expect(findButton(page, 'Retry')).toHaveCount(2);
  const bannerButton = findButton(page, 'Retry').first();
  await expectAboveToast(page, bannerButton, /couldn’t be saved/);
});
