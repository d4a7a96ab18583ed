import type { Page } from '@playwright/test';

import { selectTrackIds } from '../../dev/samples/defaultCatalog';
import { createSampleData } from '../../dev/samples/sampleData';
import { createTestSession } from '../../dev/testing/testData';
import { endRuleSchema, type Session } from '../../src/sessions/models/session';
import { findButton, findHeading } from '../flows/locators';
import { expect, test, type PreviewDriver } from '../preview';

const MINUTE_MS = 60_000;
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
  findButton(page, name).click();

const dismissSheet = (page: Page) =>
  findButton(page, 'Dismiss').click({ position: { x: 20, y: 20 } });

async function startRun(
  page: Page,
  preview: PreviewDriver,
  sessionName: string,
  storedSessions: Session[] = sessions,
): Promise<void> {
  await preview.open({ sessions: storedSessions, settings: frozenClock });
  await pressButton(page, `Run ${sessionName}`);
  await expect(page.getByText('0:00 elapsed')).toBeVisible();
}

async function terminateInBackground(
  preview: PreviewDriver,
  suspendedMs: number,
): Promise<void> {
  await preview.advanceClock(10_000);
  await preview.configure({ isSuspended: true });
  await preview.advanceClock(suspendedMs);
  await preview.relaunchApp();
}

test('Now Playing in rounds', async ({ page, preview }) => {
  await startRun(page, preview, 'Track Night');
  await preview.advanceClock(15 * MINUTE_MS + 58_000);
  await preview.capture('now-playing-rounds');

  await pressButton(page, 'Song options');
  await preview.capture('now-playing-song-menu');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Minimize');
  await preview.capture('mini-player');
  await pressButton(page, 'Run Leg Day');
  await preview.capture('replace-run-confirmation');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Now Playing/);

  await pressButton(page, /^Next:/);
  await preview.capture('now-playing-undo');
});

test('Now Playing with an interval timer', async ({ page, preview }) => {
  const tabata = sessions.filter(({ name }) => name === 'Lunch Tabata');
  await startRun(page, preview, 'Lunch Tabata', tabata);
  await pressButton(page, 'Next: Tabata');
  await preview.advanceClock(66_000);
  await preview.capture('now-playing-work');
  await preview.advanceClock(17_000);
  await preview.capture('now-playing-rest');
});

test('Now Playing through each ending', async ({ page, preview }) => {
  await startRun(page, preview, 'Tuesday Tempo');
  await preview.advanceClock(300_000);
  await preview.capture('now-playing-song-count');

  await preview.advanceClock(700_000);
  await preview.capture('now-playing-duration');

  await pressButton(page, /^Next:/);
  await preview.advanceClock(38_000);
  await preview.capture('now-playing-finish-signal');

  await pressButton(page, 'Finish');
  await preview.advanceClock(40_000);
  await pressButton(page, 'Pause');
  await preview.capture('now-playing-last-block-paused');

  await pressButton(page, 'End session');
  await preview.capture('now-playing-end-confirmation');

  const sheetTitle = findHeading(page, 'End this session?');
  await sheetTitle.hover();
  await page.mouse.down();
  await page.mouse.move(200, 840, { steps: 10 });
  await page.mouse.up();
  await expect(sheetTitle).toBeHidden();
});

test('Now Playing at the end of a session', async ({ page, preview }) => {
  const session = createTestSession(
    [
      { name: 'Sprint', trackIds: ['red-zone'] },
      {
        name: 'Cool-down',
        effort: 'easy',
        endRule: 'duration',
        endValue: 210,
        trackIds: ['exhale', 'walk-it-off'],
      },
    ],
    { continuesAfterEnd: true },
  );
  await preview.open({
    sessions: [session],
    settings: { ...frozenClock, unplayableTrackIds: ['red-zone'] },
  });
  await pressButton(page, 'Run Tuesday Tempo');
  await expect(page.getByText(/^Skipped “Sprint”/)).toBeVisible();
  await preview.capture('now-playing-passed-over');

  await preview.advanceClock(211_000);
  await expect(page.getByText('left of the last song')).toBeVisible();
  await expect(page.getByText(/^Skipped/)).toBeHidden({ timeout: 10_000 });
  await preview.capture('now-playing-last-song');

  await preview.advanceClock(2 * MINUTE_MS);
  await preview.capture('now-playing-overtime');
});

test('Now Playing interruptions', async ({ page, preview }) => {
  await preview.open({ sessions, settings: frozenClock });
  await expect(findButton(page, 'Run Leg Day')).toBeEnabled();
  await expect(page.getByText(/^\d+ blocks$/)).toHaveCount(0);
  await preview.configure({ responseDelayMs: 2000 });
  await pressButton(page, 'Run Leg Day');
  await preview.advanceClock(2000);
  await expect(page.getByText('Preparing…')).toBeVisible();
  await preview.capture('now-playing-preparing');
  await preview.configure({ responseDelayMs: 0 });
  await preview.advanceClock(MINUTE_MS);

  await preview.evaluate(({ music }) => music.playExternalTrack('Podcast'));
  await preview.capture('now-playing-external-track');
  await pressButton(page, 'Minimize');
  await preview.capture('mini-player-notice');
  await pressButton(page, /^Now Playing/);
  await findButton(page, 'Play').last().click();

  await preview.evaluate(({ music }) => music.terminatePlayer());
  await preview.advanceClock(1000);
  await preview.capture('now-playing-player-error');
  await pressButton(page, 'Play');

  await preview.configure({ isOnline: false });
  await pressButton(page, 'Skip song');
  await preview.advanceClock(5000);
  await expect(page.getByText(/^This song plays if/)).toBeVisible();
  await preview.capture('now-playing-offline');
  await preview.configure({ isOnline: true });
  await preview.advanceClock(30_000);

  await preview.relaunchApp();
  await expect(findButton(page, 'Resume')).toBeVisible();
  await preview.capture('resume-offer');
  await pressButton(page, 'Resume');

  await preview.configure({ subscriptionStatus: 'inactive' });
  await expect(findButton(page, 'View summary')).toBeVisible();
  await preview.capture('now-playing-failed');
});

test('Where did you stop?', async ({ page, preview }) => {
  await startRun(page, preview, 'Track Night');
  await terminateInBackground(preview, 24 * MINUTE_MS);
  await expect(findHeading(page, 'Where did you stop?')).toBeVisible();
  await preview.capture('stop-estimate');

  await page.getByRole('radio', { name: /^Another block/ }).click();
  await preview.capture('stop-block-list');
  await pressButton(page, /^Hard, round 2/);
  await preview.capture('stop-another-block');

  await dismissSheet(page);
  await preview.capture('mini-player-unknown-stop');
});

test('Where did you stop? over Now Playing', async ({ page, preview }) => {
  await startRun(page, preview, 'Track Night');
  await preview.advanceClock(10_000);
  await preview.configure({ isSuspended: true });
  await preview.advanceClock(60 * MINUTE_MS);
  await preview.evaluate(({ music }) => music.playExternalTrack('Podcast'));
  await preview.configure({ isSuspended: false });
  await expect(page.getByText('Finished', { exact: true })).toBeVisible();
  await preview.capture('stop-finished');

  await dismissSheet(page);
  await preview.capture('now-playing-unknown-stop');
});

test('Now Playing during a replay', async ({ page, preview }) => {
  await preview.open({ runs, sessions, settings: frozenClock });
  await pressButton(page, 'History');
  await findButton(page, /^Tuesday Tempo, \w+day/)
    .first()
    .click();
  await pressButton(page, 'Replay');
  await expect(page.getByText('Tuesday Tempo · Replay')).toBeVisible();
  await preview.advanceClock(100_000);
  await preview.capture('now-playing-replay');
});

test('Now Playing with 50 blocks and long names', async ({ page, preview }) => {
  await startRun(page, preview, LONG_NAME, [longSession]);
  await preview.advanceClock(68 * MINUTE_MS);
  await preview.capture('now-playing-50-blocks');

  await pressButton(page, 'Minimize');
  await preview.capture('mini-player-long-name');

  await preview.relaunchApp();
  await expect(findButton(page, 'Resume')).toBeVisible();
  await preview.capture('resume-offer-long-name');
  await pressButton(page, 'Resume');

  await terminateInBackground(preview, 20 * MINUTE_MS);
  await expect(findHeading(page, 'Where did you stop?')).toBeVisible();
  await preview.capture('stop-long-name');
});
