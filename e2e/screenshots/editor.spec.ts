import { createSampleData } from '../../dev/samples/sampleData';
import { trackNight } from '../../dev/samples/sampleSessions';
import { createTestSession } from '../../dev/testing/testData';
import { findButton } from '../flows/locators';
import { expect, test } from '../preview';
import {
  incompleteSession,
  largestSession,
  LONG_NAME,
} from './edgeCaseSessions';

const { sessions } = createSampleData(Date.now());

const unbrokenNameSession = createTestSession(
  trackNight.blocks.map(block => ({
    ...block,
    name: `${block.name}_`.padEnd(60, 'W'),
  })),
  { name: 'W'.repeat(60), repeatGroups: trackNight.repeatGroups },
);

test('session editor', async ({ page, preview }) => {
  await preview.open({ sessions: [incompleteSession, largestSession] });
  await findButton(page, 'New session').click();
  await findButton(page, 'Start from scratch').click();
  await preview.capture('editor-empty');
  await findButton(page, 'Back').click();

  await findButton(page, /^Tuesday Tempo,/).click();
  await preview.capture('editor-invalid-block');
  await findButton(page, 'Options for Tempo').click();
  await preview.capture('editor-block-menu');
  await findButton(page, 'Delete').click();
  await preview.capture('editor-delete-block');

  await preview.open({ sessions: [incompleteSession] });
  await findButton(page, /^Tuesday Tempo,/).click();
  await preview.configure({ failsWrites: true });
  await findButton(page, /^Session name/).click();
  await page.getByRole('textbox', { name: 'Session name' }).fill('Tempo');
  await page.keyboard.press('Enter');
  await findButton(page, /^Session name/).click();
  await page
    .getByRole('textbox', { name: 'Session name' })
    .fill(`${LONG_NAME}!`);
  await expect(page.getByText('Changes not saved').last()).toBeVisible();
  await preview.capture('editor-errors');
  await findButton(page, 'Back').click();
  await preview.capture('editor-discard-name');

  await preview.open({ sessions: [largestSession] });
  await findButton(page, /^Wednesday/).click();
  await preview.capture('editor-long-name');
  await expect(page.getByText('Interval 49')).toBeAttached();
  await page.getByText('Interval 48').hover();
  await page.mouse.wheel(0, 1000);
  await preview.capture('editor-50-blocks');

  await preview.open({ sessions });
  await expect(findButton(page, /^Leg Day,.*≈/)).toBeVisible();
  await preview.configure({ stalledReadKey: 'leg-day' });
  await preview.relaunchApp();
  await findButton(page, /^Leg Day,/).click();
  await preview.capture('editor-loading');
});

test('unreadable session', async ({ page, preview }) => {
  await preview.open({ sessions });
  await expect(findButton(page, /^Leg Day,.*≈/)).toBeVisible();
  // The launch reads the session too, and its card opens the editor only until that fails.
  await preview.configure({ stalledReadKey: 'leg-day' });
  await preview.relaunchApp();
  await findButton(page, /^Leg Day,/).click();
  await preview.configure({ failingReadKey: 'leg-day', stalledReadKey: null });
  await expect(findButton(page, 'Retry')).toBeVisible();
  await preview.capture('editor-unreadable');
});

test('block editor', async ({ page, preview }) => {
  await preview.open({ sessions });
  await findButton(page, /^Tuesday Tempo,/).click();
  await findButton(page, 'Add Block').click();
  await preview.capture('block-new');
  await findButton(page, 'Close').click();

  await findButton(page, /^Hill finish,/).click();
  await preview.capture('block-playlist');
  await findButton(page, 'Close').click();

  await findButton(page, /^Warm-up,/).click();
  await findButton(page, /^4 songs,/).click();
  await preview.capture('block-songs');
  await findButton(page, 'Done').click();
  await findButton(page, 'Close').click();

  await findButton(page, /^Tempo,/).click();
  await preview.capture('block-pool');
  await findButton(page, /^38 songs,/).click();
  await preview.capture('block-pool-songs');
  await findButton(page, 'Done').click();
  await page.getByRole('tab', { name: 'Playlist' }).click();
  await page.getByRole('textbox', { name: 'Duration' }).fill('241');
  await preview.capture('block-errors');
  await findButton(page, 'Close').click();
  await preview.capture('block-discard');

  await preview.open({ sessions: [largestSession] });
  await findButton(page, /^Wednesday/).click();
  await findButton(page, /^Wednesday.*Fixed/).click();
  await preview.capture('block-long-name');
  await findButton(page, /^500 songs,/).click();
  await findButton(page, /^2\. /).click();
  await preview.capture('block-song-menu');
  await findButton(page, 'Move to…').click();
  await preview.capture('block-500-songs');

  await preview.open({ sessions });
  await findButton(page, /^Tuesday Tempo,/).click();
  await findButton(page, /^Cool-down,/).click();
  await findButton(page, /^2 songs,/).click();
  await findButton(page, 'Remove Exhale').click();
  await findButton(page, 'Remove Walk It Off').click();
  await preview.capture('block-no-songs');
});

test('rounds', async ({ page, preview }) => {
  await preview.open({ sessions });
  await findButton(page, /^Track Night,/).click();
  await preview.capture('editor-rounds');
  await findButton(page, /^Options for the rounds/).click();
  await preview.capture('editor-group-menu');
  await findButton(page, 'Edit rounds…').click();
  await preview.capture('editor-group-sheet');
  await page.getByRole('textbox', { name: 'Number of rounds' }).fill('31');
  await preview.capture('editor-group-limit');
  await page.getByRole('textbox', { name: 'Number of rounds' }).fill('30');
  await findButton(page, 'Save rounds').click();
  await page.getByRole('switch', { name: 'Keep playing at the end' }).click();
  await page.mouse.wheel(0, 1000);
  await preview.capture('editor-options');

  await preview.open({ sessions: [unbrokenNameSession] });
  await findButton(page, /^W+,/).click();
  await preview.capture('editor-unbroken-name');
  await findButton(page, /^8 rounds/).click();
  await preview.capture('editor-group-unbroken-name');
});

test('times', async ({ page, preview }) => {
  await preview.open({ sessions });
  await findButton(page, /^Track Night,/).click();
  await findButton(page, /^Hard,/).click();
  await preview.capture('block-exact');
  await page.getByRole('textbox', { name: 'Duration' }).fill('90');
  await preview.capture('block-typed-duration');
  await page.getByRole('switch', { name: 'Interval timer' }).click();
  await page.getByRole('textbox', { name: 'Work' }).fill('45');
  await preview.capture('block-interval-timer');
  await preview.configure({ fontScale: 2 });
  await findButton(page, 'Increase rest').click();
  await preview.captureElement('block-interval-rows-large-text', page);
  await preview.configure({ fontScale: 1 });

  await findButton(page, /songs,.*Edit$/).click();
  await findButton(page, /, from 0:30$/)
    .first()
    .click();
  await preview.capture('block-pool-song-menu');
  await findButton(page, 'Start position…').click();
  await preview.capture('block-start-default');
  await page.getByRole('textbox', { name: 'Start position' }).fill('0:48');
  await preview.capture('block-start-position');
});
