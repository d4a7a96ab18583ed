import type { Page } from '@playwright/test';

import { selectTrackIds } from '../../dev/samples/defaultCatalog';
import { createSampleData } from '../../dev/samples/sampleData';
import { createTestSession } from '../../dev/testing/testData';
import { endRuleSchema } from '../../src/sessions/models/session';
import { expect, test } from '../preview';

const { runs, sessions } = createSampleData(Date.now());
const frozenClock = { clockSpeed: 0 };
const LONG_NAME =
  'Wednesday evening marathon preparation with hill repetitions';

const longSession = createTestSession(
  Array.from({ length: 50 }, (_, index) => ({
    name: LONG_NAME,
    type: 'pool',
    endRule: endRuleSchema.options[(index + 1) % 4],
    endValue: [240 * 60, null, null, 12][index % 4],
    trackIds: selectTrackIds(['steady'], 38),
  })),
  { name: LONG_NAME },
);

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

/** A session card shows its estimate once its songs and playlists are synced. */
async function waitForLibrary(page: Page): Promise<void> {
  await expect(page.getByText('≈').first()).toBeVisible();
  await expect(page.getByText(/^\d+ blocks$/)).toHaveCount(0);
}

test('Now Playing through each ending', async ({ page, preview }) => {
  await preview.open({ sessions, settings: frozenClock });
  await waitForLibrary(page);
  await pressButton(page, 'Run Tuesday Tempo');
  await expect(page.getByText('Block 1 of 4')).toBeVisible();
  await preview.advanceClock(300_000);
  await preview.capture('now-playing-song-count');

  await preview.advanceClock(700_000);
  await preview.capture('now-playing-duration');

  await pressButton(page, 'Minimize');
  await preview.capture('mini-player');
  await pressButton(page, 'Run Leg Day');
  await preview.capture('replace-run-confirmation');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Now Playing/);

  await pressButton(page, 'Next block');
  await preview.advanceClock(281_000);
  await pressButton(page, 'Pause');
  await preview.capture('now-playing-finish-signal-paused');

  await pressButton(page, 'Finish');
  await preview.advanceClock(40_000);
  await preview.capture('now-playing-manual');

  await pressButton(page, 'End session');
  await preview.capture('now-playing-end-confirmation');

  const sheetTitle = page.getByRole('heading', { name: 'End this session?' });
  await sheetTitle.hover();
  await page.mouse.down();
  await page.mouse.move(200, 840, { steps: 10 });
  await page.mouse.up();
  await expect(sheetTitle).toBeHidden();
});

test('Now Playing interruptions', async ({ page, preview }) => {
  await preview.open({ sessions, settings: frozenClock });
  await waitForLibrary(page);
  await preview.configure({ responseDelayMs: 2000 });
  await pressButton(page, 'Run Leg Day');
  await preview.advanceClock(2000);
  await expect(page.getByText('Preparing…')).toBeVisible();
  await preview.capture('now-playing-preparing');
  await preview.configure({ responseDelayMs: 0 });
  await preview.advanceClock(60_000);

  await preview.evaluate(({ music }) => music.playExternalTrack('Podcast'));
  await preview.capture('now-playing-external-track');
  await pressButton(page, 'Play');

  await preview.evaluate(({ music }) => music.terminatePlayer());
  await preview.advanceClock(1000);
  await expect(page.getByText('The player isn’t responding')).toBeVisible();
  await preview.capture('now-playing-player-error');
  await pressButton(page, 'Play');

  await preview.configure({ isOnline: false });
  await pressButton(page, 'Skip song');
  await preview.capture('now-playing-offline');
  await preview.configure({ isOnline: true });
  await preview.advanceClock(30_000);

  await preview.relaunchApp();
  await expect(page.getByRole('button', { name: 'Resume' })).toBeVisible();
  await preview.capture('resume-offer');
  await pressButton(page, 'Resume');

  await preview.configure({ subscriptionStatus: 'inactive' });
  await expect(
    page.getByRole('button', { name: 'View summary' }),
  ).toBeVisible();
  await preview.capture('now-playing-failed');
});

test('Now Playing during a replay', async ({ page, preview }) => {
  await preview.open({ runs, sessions, settings: frozenClock });
  await pressButton(page, 'History');
  await page
    .getByRole('button', { name: /^Tuesday Tempo, \w+day/ })
    .first()
    .click();
  await pressButton(page, 'Replay');
  await expect(page.getByText('Tuesday Tempo · Replay')).toBeVisible();
  await preview.advanceClock(100_000);
  await preview.capture('now-playing-replay');
});

test('Now Playing with 50 blocks and long names', async ({ page, preview }) => {
  await preview.open({ sessions: [longSession], settings: frozenClock });
  await waitForLibrary(page);
  await pressButton(page, `Run ${LONG_NAME}`);
  await expect(page.getByText('Block 1 of 50')).toBeVisible();
  await preview.advanceClock(4_080_000);
  await preview.capture('now-playing-50-blocks');

  await pressButton(page, 'Minimize');
  await preview.capture('mini-player-long-name');
});
