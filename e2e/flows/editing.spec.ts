import type { Locator, Page } from '@playwright/test';

import { createTestSession, testTracks } from '../../dev/testing/testData';
import { expect, test } from '../preview';

const scenario = {
  catalog: { tracks: testTracks, playlists: [] },
  sessions: [
    createTestSession([
      { endRule: 'songCount', endValue: 1, trackIds: ['A', 'B', 'C'] },
      {},
      {},
    ]),
  ],
};

async function dragHandle(page: Page, source: Locator, target: Locator) {
  await target.hover();
  const targetBox = (await target.boundingBox())!;
  await source.hover();
  await page.mouse.down();
  await page.mouse.move(targetBox.x + 22, targetBox.y + 30, { steps: 30 });
  await page.mouse.up();
}

test('a dragged block keeps its position after a relaunch', async ({
  page,
  preview,
}) => {
  await preview.open(scenario);
  await page.getByRole('button', { name: /^Tuesday Tempo,/ }).click();
  const handles = page.getByTestId('drag-handle');
  const blocks = page.getByRole('button', { name: /^Block \d,/ });

  await dragHandle(page, handles.first(), handles.last());
  await expect(blocks).toHaveText([/Block 2/, /Block 3/, /Block 1/]);

  await preview.relaunchApp();
  await page.getByRole('button', { name: /^Tuesday Tempo,/ }).click();
  await expect(blocks).toHaveText([/Block 2/, /Block 3/, /Block 1/]);
});

test('a dragged song changes its position', async ({ page, preview }) => {
  await preview.open(scenario);
  await page.getByRole('button', { name: /^Tuesday Tempo,/ }).click();
  await page.getByRole('button', { name: /^Block 1,/ }).click();
  await page.getByRole('button', { name: /^3 songs,/ }).click();
  const handles = page.getByRole('dialog').getByTestId('drag-handle');

  await dragHandle(page, handles.first(), handles.last());

  await expect(page.getByRole('button', { name: /^3\. Song A/ })).toBeVisible();
});

test('holding the stepper repeats until it is released', async ({
  page,
  preview,
}) => {
  await preview.open(scenario);
  await page.getByRole('button', { name: /^Tuesday Tempo,/ }).click();
  await page.getByRole('button', { name: /^Block 1,/ }).click();
  const input = page.getByRole('textbox', { name: 'Number of songs' });

  await page.getByRole('button', { name: 'More songs' }).hover();
  await page.mouse.down();
  await expect(input).toHaveValue(/^\d\d+$/);
  await page.mouse.up();

  const releasedValue = Number(await input.inputValue());
  await page.getByRole('button', { name: 'Fewer songs' }).click();
  await expect(input).toHaveValue(String(releasedValue - 1));
});
