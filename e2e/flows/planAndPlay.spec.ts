import type { Page } from '@playwright/test';

import { expect, test } from '../preview';
import { findButton, findHeading } from './locators';

const MINUTE_MS = 60_000;

async function startBlock(page: Page, type: string): Promise<void> {
  await findButton(page, 'Add Block').click();
  await page.getByRole('tab', { name: type }).click();
}

async function pickTracks(page: Page, titles: string[]): Promise<void> {
  await findButton(page, /^Add songs/).click();
  for (const title of titles) {
    await page.getByRole('searchbox').fill(title);
    await page.getByRole('checkbox', { name: `${title},` }).click();
  }
  await findButton(page, 'Done').click();
}

async function pickPlaylist(page: Page, name: string): Promise<void> {
  await findButton(page, /^Choose a playlist/).click();
  await page.getByRole('radio', { name: `${name},` }).click();
}

async function saveBlock(
  page: Page,
  ending: string,
  endValue?: number,
): Promise<void> {
  await page.getByRole('radio', { name: ending }).click();
  if (endValue !== undefined)
    await page
      .getByRole('textbox', { name: /^(Number of|Duration)/ })
      .fill(`${endValue}`);
  await findButton(page, 'Save').click();
}

test('a new user plans a session and plays it through all four endings', async ({
  page,
  preview,
}) => {
  await preview.open({ settings: { authorizationStatus: 'notDetermined' } });
  await findButton(page, 'Allow library access').click();

  await test.step('plan four blocks', async () => {
    await findButton(page, 'Create').click();
    await findButton(page, 'Start from scratch').click();
    await startBlock(page, 'Fixed');
    await pickTracks(page, ['Run the Night', 'Running Lights']);
    await saveBlock(page, 'Song Count', 2);
    await startBlock(page, 'Random Pool');
    await pickTracks(page, ['Overclock', 'Red Zone']);
    await saveBlock(page, 'Duration', 1);
    await startBlock(page, 'Playlist');
    await pickPlaylist(page, 'Climb');
    await saveBlock(page, 'Finish Signal');
    await startBlock(page, 'Fixed');
    await pickTracks(page, ['Exhale']);
    await saveBlock(page, 'Manual');
  });

  await test.step('end each block by its rule', async () => {
    await preview.configure({ clockSpeed: 0 });
    await findButton(page, 'Preview').click();
    await findButton(page, 'Start').click();
    await expect(findHeading(page, 'Block 1')).toBeVisible();

    await findButton(page, 'Skip song').click();
    await expect(findButton(page, 'Pause')).toBeEnabled();
    await preview.evaluate(({ music }) => music.pressSystemNext());
    await expect(findHeading(page, 'Block 2')).toBeVisible();

    await preview.advanceClock(1.5 * MINUTE_MS);
    await expect(findHeading(page, 'Climb')).toBeVisible();

    await findButton(page, 'Finish').click();
    await expect(findHeading(page, 'Block 4')).toBeVisible();

    await preview.advanceClock(0.5 * MINUTE_MS);
    await findButton(page, 'End session').click();
    await findButton(page.getByRole('dialog'), 'End session').click();
  });

  await expect(findButton(page, 'Replay')).toBeVisible();
  await expect(page.getByLabel(/^Total time/)).toContainText('2:00');
  // The two tracks of block 1 were skipped before they made sound.
  await expect(page.getByLabel(/^Tracks played/)).toContainText('3');
});
