import type { Locator, Page } from '@playwright/test';

import { createTestSession, testTracks } from '../../dev/testing/testData';
import { createGroupedSession } from '../../src/sessions/__tests__/testGroups';
import { expect, test } from '../preview';
import { findButton } from './locators';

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

test.describe('with a group of blocks 2 and 3', () => {
  test.beforeEach(async ({ page, preview }) => {
    const session = createGroupedSession(
      [{}, {}, {}, {}],
      [{ blockNumbers: [2, 3] }],
    );
    await preview.open({ ...scenario, sessions: [session] });
    await findButton(page, /^Tuesday Tempo,/).click();
  });

  test('a block is dragged into the group', async ({ page }) => {
    const handles = page.getByTestId('drag-handle');

    await dragHandle(page, handles.nth(3), handles.nth(2));

    await expect(
      findButton(page, /^3 rounds of Block 2 and Block 4 and Block 3,/),
    ).toBeVisible();
  });

  test('a block is dragged out of the group', async ({ page }) => {
    const handles = page.getByTestId('drag-handle');

    await dragHandle(page, handles.nth(1), handles.nth(3));

    await expect(findButton(page, /^3 rounds of Block 3,/)).toBeVisible();
  });
});

test('a drag that passes 200 played blocks is undone, with the reason', async ({
  page,
  preview,
}) => {
  const session = createGroupedSession(Array(8).fill({}), [
    { blockNumbers: [2, 3, 4, 5, 6, 7, 8], roundCount: 28 },
  ]);
  await preview.open({ ...scenario, sessions: [session] });
  await findButton(page, /^Tuesday Tempo,/).click();
  const handles = page.getByTestId('drag-handle');
  const getRowTop = async (name: RegExp) =>
    (await findButton(page, name).boundingBox())!.y;

  await dragHandle(page, handles.nth(0), handles.nth(2));

  await expect(page.getByText(/plays up to 200 blocks/)).toBeVisible();
  expect(await getRowTop(/^Block 1,/)).toBeLessThan(
    await getRowTop(/^28 rounds/),
  );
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
