import type { Page } from '@playwright/test';

import { selectTrackIds } from '../../dev/samples/defaultCatalog';
import { createSampleData } from '../../dev/samples/sampleData';
import { tuesdayTempo } from '../../dev/samples/sampleSessions';
import { createTestSession, testTracks } from '../../dev/testing/testData';
import { createSkippedPlay, createTestRun } from '../../dev/testing/testRuns';
import { expect, test } from '../preview';

const { sessions } = createSampleData(Date.now());
const frozenClock = { clockSpeed: 0 };
const LONG_NAME =
  'Wednesday evening marathon preparation with hill repetitions';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).first().click();

async function openPreview(page: Page, sessionName: string): Promise<void> {
  await pressButton(page, `Options for ${sessionName}`);
  await pressButton(page, 'Preview');
  await expect(page.getByText('Estimated time')).toBeVisible();
}

async function scrollDown(page: Page, distance: number): Promise<void> {
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, distance);
}

test('Preview with rounds, and its song menu', async ({ page, preview }) => {
  await preview.open({ sessions, settings: frozenClock });
  await openPreview(page, 'Track Night');
  await preview.capture('session-preview');

  await pressButton(page, /^Options for /);
  await preview.capture('song-menu');
  await pressButton(page, 'Don’t play again');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await preview.capture('session-preview-song-hidden');
});

test('Preview with open-ended blocks and Overtime', async ({
  page,
  preview,
}) => {
  await preview.open({
    sessions: sessions.map(session => ({
      ...session,
      continuesAfterEnd: true,
    })),
    settings: {
      subscriptionStatus: 'inactive',
      unavailableTrackIds: tuesdayTempo.blocks[0]?.trackIds.slice(1, 2),
    },
  });
  await openPreview(page, 'Tuesday Tempo');
  await expect(page.getByText('1 song unavailable')).toBeVisible();
  await preview.capture('session-preview-unavailable');

  await pressButton(page, /^Options for /);
  await preview.capture('song-menu-fixed-block');
  await pressButton(page, 'Cancel');
  await scrollDown(page, 5000);
  await preview.capture('session-preview-overtime');
});

test('Preview with 50 long names', async ({ page, preview }) => {
  const blocks = Array.from({ length: 50 }, () => ({
    name: LONG_NAME,
    type: 'pool' as const,
    trackIds: selectTrackIds(['steady'], 38),
  }));
  await preview.open({
    sessions: [createTestSession(blocks, { name: LONG_NAME })],
  });
  await openPreview(page, LONG_NAME);
  await preview.capture('session-preview-50-blocks');
});

test('Preview after the library changes', async ({ page, preview }) => {
  await preview.open({ sessions, settings: frozenClock });
  await openPreview(page, 'Tuesday Tempo');
  await preview.configure({
    unavailableTrackIds: tuesdayTempo.blocks[0]?.trackIds,
  });
  // The library syncs when the connection returns after several minutes.
  await preview.configure({ isOnline: false });
  await preview.advanceClock(6 * 60_000);
  await preview.configure({ isOnline: true });
  await expect(page.getByText('Your library changed')).toBeVisible();
  await preview.capture('session-preview-library-changed');

  await pressButton(page, 'Update');
  await preview.capture('session-preview-invalid');
});

test('Preview before the first sync', async ({ page, preview }) => {
  await preview.open({
    sessions,
    settings: { ...frozenClock, responseDelayMs: 10_000 },
  });
  await pressButton(page, 'Options for Tuesday Tempo');
  await pressButton(page, 'Preview');
  await expect(page.getByLabel('Loading your songs')).toBeVisible();
  await preview.capture('session-preview-loading');
});

test('Up Next', async ({ page, preview }) => {
  await preview.open({ sessions, settings: frozenClock });
  await openPreview(page, 'Track Night');
  await pressButton(page, 'Start');
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  await preview.advanceClock(800_000);
  await pressButton(page, 'Up Next');
  await preview.capture('up-next');

  await pressButton(page, /^Show \d earlier blocks$/);
  await preview.capture('up-next-earlier-blocks');
});

test('Hidden songs', async ({ page, preview }) => {
  const skippedPlay = createSkippedPlay('A', 12);
  await preview.open({
    catalog: { tracks: testTracks, playlists: [] },
    runs: [
      createTestRun([{ plays: [skippedPlay, 'B', skippedPlay, skippedPlay] }]),
    ],
  });
  await pressButton(page, 'Settings');
  await pressButton(page, /^Hidden songs/);
  await preview.capture('hidden-songs-empty');

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'History');
  await pressButton(page, /^Tuesday Tempo/);
  await page.getByText('Skipped 3 times').scrollIntoViewIfNeeded();
  await scrollDown(page, 1000);
  await preview.capture('summary-hide-offer');

  await pressButton(page, 'Don’t play Song A again');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'Settings');
  await pressButton(page, /^Hidden songs/);
  await preview.capture('hidden-songs');
});
