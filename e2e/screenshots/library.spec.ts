import type { Page } from '@playwright/test';

import type { Scenario } from '../../dev/preview/scenario';
import {
  defaultCatalog,
  selectTrackIds,
} from '../../dev/samples/defaultCatalog';
import { createTestSession } from '../../dev/testing/testData';
import type { Block } from '../../src/sessions/models/session';
import { expect, test, type PreviewDriver } from '../preview';

const LONG_NAME =
  'Wednesday Morning Hill Repeats With the Whole Running Club 2';

const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).last().click();

async function openPicker(
  page: Page,
  preview: PreviewDriver,
  scenario: Scenario = {},
  block: Partial<Block> = {},
): Promise<void> {
  const sessions = [createTestSession([{ trackIds: [], ...block }])];
  await preview.open({ ...scenario, sessions });
  await clickButton(page, /^Tuesday Tempo,/);
  await clickButton(page, /^Block 1,/);
  if (block.trackIds) await clickButton(page, /Edit$/);
  await clickButton(page, /^(Add songs|Choose a playlist)/i);
}

test('picking songs', async ({ page, preview }) => {
  const unavailableTrackIds = defaultCatalog.tracks
    .filter((_, index) => index % 7 === 0)
    .map(track => track.id);
  await openPicker(page, preview, { settings: { unavailableTrackIds } });
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await preview.capture('library-browse');

  await page
    .getByRole('button', { name: /^Listen to / })
    .nth(2)
    .click();
  await preview.capture('library-listen');
  await clickButton(page, 'Stop listening');

  await page.getByRole('searchbox').fill('r');
  for (const index of [0, 2, 4]) {
    await page.getByRole('checkbox').nth(index).click();
  }
  await preview.capture('library-search');

  await clickButton(page, /^Review selection/);
  await preview.capture('library-review');
  await clickButton(page, 'Keep picking');

  await clickButton(page, 'Clear search');
  await page.getByRole('tab', { name: 'Playlists' }).click();
  await preview.capture('library-playlists');

  await clickButton(page, new RegExp(`^${defaultCatalog.playlists[0]?.name},`));
  await page.getByRole('checkbox').nth(1).click();
  await preview.capture('library-playlist-songs');

  await clickButton(page, 'Back to library');
  await clickButton(page, 'Close');
  await preview.capture('library-discard');

  await clickButton(page, 'Keep editing');
  await clickButton(page, /^Review selection/);
  await clickButton(page, 'Remove all');
  await preview.capture('library-undo');
});

test('listening during a run', async ({ page, preview }) => {
  const session = createTestSession([
    { type: 'pool', trackIds: selectTrackIds(['steady'], 5) },
  ]);
  await preview.open({ sessions: [session] });
  await clickButton(page, 'Run Tuesday Tempo');
  await clickButton(page, 'Minimize');
  await clickButton(page, /^Tuesday Tempo,/);
  await clickButton(page, /^Block 1,/);
  await clickButton(page, /Edit$/);
  await clickButton(page, 'Add songs');
  await page
    .getByRole('button', { name: /^Listen to / })
    .first()
    .click();
  await expect(page.getByText(/^You can listen once/)).toBeVisible();
  await preview.capture('library-listen-during-run');
});

test('artists and albums', async ({ page, preview }) => {
  await openPicker(page, preview);
  await clickButton(page, 'Artists');
  await preview.capture('library-artists');

  await clickButton(page, 'Albums');
  await preview.capture('library-albums');

  await page
    .getByRole('button', { name: /, album by / })
    .first()
    .click();
  await clickButton(page, 'Select all');
  await preview.capture('library-album-songs');

  await clickButton(page, 'Back to library');
  await clickButton(page, 'All songs');
  await page
    .getByRole('searchbox')
    .fill(defaultCatalog.tracks[0]?.artist ?? '');
  await preview.capture('library-top-matches');

  await page
    .getByRole('button', { name: /, artist, / })
    .first()
    .click();
  await preview.capture('library-artist-songs');

  await preview.configure({ authorizationStatus: 'denied' });
  await preview.configure({ isOnline: false });
  await preview.configure({ isOnline: true });
  await expect(page.getByText('Library access is off')).toBeVisible();
  await preview.capture('library-no-access-selection');
});

test('long names and the song limit', async ({ page, preview }) => {
  const tracks = Array.from({ length: 600 }, (_, index) => ({
    id: `track-${index}`,
    title: `${String(index).padStart(3, '0')} ${LONG_NAME}`,
    artist: LONG_NAME,
    album: `Album ${index}`,
    durationSec: 3_700,
  }));
  await openPicker(
    page,
    preview,
    { catalog: { tracks, playlists: [] } },
    { type: 'pool', trackIds: ['track-1'] },
  );
  await expect(page.getByText('600 songs')).toBeVisible();
  await clickButton(page, 'Select all');
  await preview.capture('library-limit');

  await page.getByRole('searchbox').fill('wednesday');
  await preview.capture('library-top-matches-long');
});

test('picking a playlist', async ({ page, preview }) => {
  const { tracks, playlists } = defaultCatalog;
  const trackIds = tracks.slice(0, 80).map(track => track.id);
  const catalog = {
    tracks,
    playlists: [
      ...playlists.slice(0, 3),
      { id: 'long', name: LONG_NAME, trackIds },
      { id: 'empty', name: 'Someday', trackIds: [] },
    ],
  };
  await openPicker(page, preview, { catalog }, { type: 'playlist' });
  await page.getByRole('radio', { name: LONG_NAME }).click();
  await clickButton(page, /Change$/);
  await preview.capture('library-playlist-choice');

  await clickButton(page, `Show songs in ${LONG_NAME}`);
  await preview.capture('library-playlist-preview');

  await clickButton(page, 'Back to library');
  await clickButton(page, 'Show songs in Someday');
  await preview.capture('library-playlist-empty');

  await clickButton(page, 'Back to library');
  await preview.evaluate(({ music }, changed) => music.setCatalog(changed), {
    tracks,
    playlists: [],
  });
  await clickButton(page, 'Show songs in Climb');
  await expect(page.getByText('This playlist was deleted')).toBeVisible();
  await preview.capture('library-playlist-deleted');
});

test('searching without a result or a service', async ({ page, preview }) => {
  await openPicker(page, preview);
  await page.getByRole('searchbox').fill('xylophone');
  await expect(page.getByText('No songs found')).toBeVisible();
  await preview.capture('library-no-results');

  await preview.configure({ failsRequests: true });
  await page.getByRole('searchbox').fill(defaultCatalog.tracks[0]?.title ?? '');
  await expect(page.getByText('Apple Music didn’t answer')).toBeVisible();
  await preview.capture('library-search-error');

  await preview.configure({ isOnline: false });
  await page.getByRole('searchbox').fill('r');
  await preview.capture('library-offline');
});

test('first sync', async ({ page, preview }) => {
  await openPicker(page, preview, {
    settings: { clockSpeed: 0, responseDelayMs: 10_000 },
  });
  await expect(page.getByText('Reading your library')).toBeVisible();
  await preview.capture('library-loading');

  for (let request = 0; request < 5; request += 1) {
    await preview.advanceClock(10_000);
  }
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await preview.capture('library-first-sync');

  await page.getByRole('searchbox').fill('run');
  await expect(page.getByText(/songs so far$/)).toBeVisible();
  await preview.capture('library-first-sync-search');

  // The search answers at once, while the sync's pending request keeps its delay.
  await preview.configure({ responseDelayMs: 0 });
  await page.getByRole('searchbox').fill('xylophone');
  await expect(page.getByText('No songs found yet')).toBeVisible();
  await preview.capture('library-first-sync-no-results');

  await page.getByRole('searchbox').fill('');

  await preview.configure({ failsRequests: true });
  await preview.advanceClock(10_000);
  await expect(page.getByText('Library not updated')).toBeVisible();
  await preview.capture('library-sync-error');
});

test('no songs to show', async ({ page, preview }) => {
  await openPicker(page, preview, { catalog: { tracks: [], playlists: [] } });
  await expect(page.getByText('No songs in your library')).toBeVisible();
  await preview.capture('library-empty');

  await openPicker(page, preview, { settings: { failsRequests: true } });
  await expect(page.getByText('Couldn’t load your music')).toBeVisible();
  await preview.capture('library-error');

  await preview.configure({ isOnline: false });
  await preview.capture('library-offline-empty');

  await preview.configure({ authorizationStatus: 'denied' });
  await preview.configure({ isOnline: true });
  await expect(page.getByText('Library access is off')).toBeVisible();
  await preview.capture('library-no-access');
});
