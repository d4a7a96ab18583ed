import type { Page } from '@playwright/test';
import { millisecondsInDay } from 'date-fns/constants';

import type { Scenario } from '../../dev/preview/scenario';
import { createSampleData } from '../../dev/samples/sampleData';
import { createTestRun } from '../../dev/testing/testRuns';
import type { DiagnosticEvent } from '../../src/diagnostics/models/diagnosticEvent';
import { expect, test, type PreviewDriver } from '../preview';

const NOW_MS = new Date(2027, 0, 9, 9, 41).getTime();
const sampleData = createSampleData(NOW_MS);

const eventDetails: Pick<DiagnosticEvent, 'kind' | 'message' | 'context'>[] = [
  { kind: 'auth', message: 'Library access allowed', context: {} },
  { kind: 'playback', message: 'Run started', context: { blockCount: 4 } },
  { kind: 'watch', message: 'Watch is not reachable', context: {} },
  {
    kind: 'error',
    message: 'This run couldn’t be saved to your history.',
    context: { error: 'There is not enough space on the disk', attempt: 1 },
  },
  { kind: 'playback', message: 'Run ended', context: { playedSec: 2846 } },
];
const events = eventDetails.map((details, index) => ({
  ...details,
  id: `event-${index}`,
  at: NOW_MS - (eventDetails.length - index) * 9_973_000,
}));

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).first().click();

async function openSettings(
  page: Page,
  preview: PreviewDriver,
  scenario: Scenario,
) {
  await preview.open({ nowMs: NOW_MS, ...scenario });
  await pressButton(page, 'Settings');
}

test('recovery from a render error', async ({ page, preview }) => {
  // No date can be formatted from this time, so History throws while rendering.
  const startedAt = Number.MAX_SAFE_INTEGER;
  await preview.open({ runs: [createTestRun(undefined, { startedAt })] });
  // React prints each error that a boundary catches.
  await page.evaluate(() => void (console.error = () => undefined));
  await pressButton(page, 'History');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await preview.capture('recovery');
});

test('settings', async ({ page, preview }) => {
  await openSettings(page, preview, sampleData);
  await preview.capture('settings');
  await pressButton(page, 'Delete all data');
  await preview.capture('settings-delete');
  await pressButton(page, 'Cancel');

  await pressButton(page, /^Backups/);
  await page.getByRole('switch', { name: 'Enable backups' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).last().click();
  await pressButton(page, 'Delete all data');
  await preview.capture('settings-delete-with-backups');
  const backupsSwitch = page.getByRole('switch', {
    name: 'Delete stored backups too',
  });
  await backupsSwitch.click();
  await preview.capture('settings-delete-including-backups');
  await backupsSwitch.click();
  await pressButton(page, 'Continue');
  await expect(page.getByLabel(/^Recovery code/)).toBeVisible();
  await preview.capture('settings-delete-code');
  await pressButton(page, 'Cancel');

  await pressButton(page, /^Privacy/);
  await preview.capture('privacy');

  await openSettings(page, preview, {
    settings: {
      subscriptionStatus: 'inactive',
      watchStatus: 'appNotInstalled',
    },
  });
  await preview.capture('settings-no-subscription');

  await openSettings(page, preview, {
    settings: { subscriptionStatus: 'unknown', watchStatus: 'notReachable' },
  });
  await preview.capture('settings-unknown');

  await preview.configure({
    authorizationStatus: 'denied',
    watchStatus: 'notPaired',
  });
  await pressButton(page, /^Check again/);
  await preview.capture('settings-no-access');
});

test('diagnostics', async ({ page, preview }) => {
  const openDiagnostics = async (scenario: Scenario) => {
    await openSettings(page, preview, scenario);
    await pressButton(page, 'Diagnostics');
  };

  await openDiagnostics({ events });
  await pressButton(page, /^This run couldn’t be saved/);
  await preview.capture('diagnostics');
  await page.getByRole('button', { name: 'Backup', exact: true }).click();
  await preview.capture('diagnostics-no-match');

  await openDiagnostics({
    events,
    settings: { failingReadKey: 'diagnostics/' },
  });
  await preview.capture('diagnostics-unreadable');

  await openDiagnostics({ events, settings: { failsWrites: true } });
  await preview.capture('diagnostics-write-failure');

  await openDiagnostics({
    events,
    settings: { stalledReadKey: 'diagnostics/' },
  });
  await preview.capture('diagnostics-loading');

  await openDiagnostics({});
  await expect(page.getByText('Library updated')).toBeVisible();
  // The events of the launch expire, and the next filter change drops them.
  await preview.evaluate(
    ({ clock }, expiryMs) => clock.setNowMs(expiryMs),
    NOW_MS + 15 * millisecondsInDay,
  );
  await page.getByRole('button', { name: 'Error', exact: true }).click();
  await pressButton(page, 'Show all events');
  await expect(page.getByText('No events yet')).toBeVisible();
  await preview.capture('diagnostics-empty');
});
