import type { Locator, Page } from '@playwright/test';

import { defaultCatalog } from '../../dev/samples/defaultCatalog';
import { createSampleData } from '../../dev/samples/sampleData';
import { tuesdayTempo } from '../../dev/samples/sampleSessions';
import { createTestSession } from '../../dev/testing/testData';
import { expect, test } from '../preview';

const LONG_NAME =
  'Wednesday morning threshold intervals with the harbour crew!';
const trackIds = defaultCatalog.tracks.map(({ id }) => id);
const { sessions } = createSampleData(Date.now());

const incompleteSession = createTestSession([
  ...tuesdayTempo.blocks.slice(0, 3),
  { name: 'Cool-down', trackIds: [] },
]);
const largestSession = createTestSession(
  Array.from({ length: 50 }, (_, index) => ({
    name: index === 0 ? LONG_NAME : `Interval ${index}`,
    endRule: index % 2 === 0 ? 'duration' : 'songCount',
    endValue: index % 2 === 0 ? 240 * 60 : 40,
    trackIds: [...trackIds, ...trackIds].slice(index, index + 500),
  })),
  { id: 'largest', name: LONG_NAME },
);

const getButton = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true });

test('session editor', async ({ page, preview }) => {
  await preview.open({ sessions: [incompleteSession, largestSession] });
  await getButton(page, 'New session').click();
  await getButton(page, 'Start from scratch').click();
  await preview.capture('editor-empty');
  await getButton(page, 'Back').click();

  await getButton(page, /^Tuesday Tempo,/).click();
  await preview.capture('editor-invalid-block');
  await getButton(page, 'Options for Tempo').click();
  await preview.capture('editor-block-menu');
  await getButton(page, 'Delete').click();
  await preview.capture('editor-delete-block');
  await getButton(page, 'Cancel').last().click();

  await preview.configure({ failsWrites: true });
  await getButton(page, /^Session name/).click();
  await page.getByRole('textbox', { name: 'Session name' }).fill('Tempo');
  await page
    .getByRole('textbox', { name: 'Session name' })
    .fill(`${LONG_NAME}!`);
  await expect(page.getByText('Changes not saved').last()).toBeVisible();
  await preview.capture('editor-errors');

  await preview.open({ sessions: [largestSession] });
  await getButton(page, /^Wednesday/).click();
  await preview.capture('editor-long-name');
  await expect(page.getByText('Interval 49')).toBeAttached();
  await page.getByText('Interval 48').hover();
  await page.mouse.wheel(0, 1000);
  await preview.capture('editor-50-blocks');

  await preview.open({ sessions });
  await expect(page.getByText(/^3 blocks · ≈/)).toBeVisible();
  await preview.configure({ stalledReadKey: 'leg-day' });
  await preview.relaunchApp();
  await getButton(page, /^Leg Day,/).click();
  await preview.capture('editor-loading');
});

test('block editor', async ({ page, preview }) => {
  await preview.open({ sessions });
  await getButton(page, /^Tuesday Tempo,/).click();
  await getButton(page, 'Add Block').click();
  await preview.capture('block-new');
  await getButton(page, 'Close').click();

  await getButton(page, /^Hill finish,/).click();
  await preview.capture('block-playlist');
  await getButton(page, 'Close').click();

  await getButton(page, /^Warm-up,/).click();
  await getButton(page, /^4 songs,/).click();
  await preview.capture('block-songs');
  await getButton(page, 'Done').click();
  await getButton(page, 'Close').click();

  await getButton(page, /^Tempo,/).click();
  await preview.capture('block-pool');
  await getButton(page, /^38 songs,/).click();
  await preview.capture('block-pool-songs');
  await getButton(page, 'Done').click();
  await page.getByRole('tab', { name: 'Playlist' }).click();
  await page.getByRole('textbox', { name: 'Number of minutes' }).fill('241');
  await preview.capture('block-errors');
  await getButton(page, 'Close').click();
  await preview.capture('block-discard');

  await preview.open({ sessions: [largestSession] });
  await getButton(page, /^Wednesday/).click();
  await getButton(page, /^Wednesday.*Fixed/).click();
  await preview.capture('block-long-name');
  await getButton(page, /^500 songs,/).click();
  await getButton(page, /^2\. /).click();
  await preview.capture('block-song-menu');
  await getButton(page, 'Move to…').click();
  await preview.capture('block-500-songs');
});
