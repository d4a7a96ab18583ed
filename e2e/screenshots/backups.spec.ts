import type { Page } from '@playwright/test';
import { millisecondsInDay } from 'date-fns/constants';

import type { Scenario } from '../../dev/preview/scenario';
import { createSampleData } from '../../dev/samples/sampleData';
import { formatRecoveryCode } from '../../src/backups/models/recoveryCode';
import { expect, test, type PreviewDriver } from '../preview';

const NOW_MS = new Date(2027, 0, 9, 9, 41).getTime();
const otherCode = formatRecoveryCode(new Uint8Array(16).fill(93));

const records = Array.from({ length: 10 }, (_, index) => ({
  id: `backup-${index}`,
  createdAt: new Date(NOW_MS - index * 1.1 * millisecondsInDay).toISOString(),
  sizeBytes: 1_240_000 - index * 91_000,
  objectKey: `device/backup-${index}`,
  schemaVersion: 1,
}));

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).first().click();

const toggleBackups = (page: Page) =>
  page.getByRole('switch', { name: 'Enable backups' }).click();

const scrollTo = (page: Page, text: string) =>
  page
    .getByText(text, { exact: true })
    .evaluate(element => element.scrollIntoView({ block: 'start' }));

/** The service dates its records by the real time, so the list is a fixed one. */
const serveRecords = (page: Page) =>
  page.route(/\/backups\/[0-9a-f]{64}$/, route =>
    route.fulfill({
      headers: {
        'Access-Control-Expose-Headers': 'Deletion-Count',
        'Deletion-Count': '0',
      },
      json: route.request().method() === 'PUT' ? records[0] : records,
    }),
  );

async function openBackups(
  page: Page,
  preview: PreviewDriver,
  scenario: Scenario = {},
) {
  await preview.open({
    ...scenario,
    nowMs: NOW_MS,
    settings: { clockSpeed: 0 },
  });
  await pressButton(page, 'Settings');
  await pressButton(page, /^Backups/);
}

test('backups', async ({ page, preview }) => {
  await openBackups(page, preview);
  await preview.capture('backups-off');

  await toggleBackups(page);
  await expect(page.getByText('No backups yet')).toBeVisible();
  await preview.capture('backups-empty');

  await serveRecords(page);
  await pressButton(page, 'Back up now');
  await page.getByText('Backup complete').click();
  await preview.capture('backups');
  await scrollTo(page, 'Your backups');
  await preview.capture('backups-list');

  await pressButton(page, 'Delete stored backups');
  await preview.capture('backups-delete-confirmation');
  await pressButton(page, 'Cancel');

  await pressButton(page, /^Restore backup from Yesterday/);
  await preview.capture('backups-restore-confirmation');
  await preview.interceptBackups('noResponse');
  await pressButton(page, 'Replace and restore');
  await preview.capture('backups-restoring');
});

test('backups without a working service', async ({ page, preview }) => {
  await preview.interceptBackups('noResponse');
  await openBackups(page, preview);
  await toggleBackups(page);
  await scrollTo(page, 'Your backups');
  await preview.capture('backups-loading');

  await pressButton(page, 'Back up now');
  await expect(page.getByText('Connecting…')).toBeVisible();
  await preview.capture('backups-working');

  await preview.advanceClock(15_000);
  await preview.capture('backups-failed');
  await page.getByText(/^Backup failed/).waitFor({ state: 'hidden' });
  await scrollTo(page, 'Your backups');
  await preview.capture('backups-list-failed');

  await pressButton(page, /^Back$/);
  await preview.capture('settings-backup-failed');
  await pressButton(page, /^Backups/);

  await preview.configure({ isOnline: false });
  await preview.capture('backups-offline');

  await toggleBackups(page);
  await scrollTo(page, 'Recovery code');
  await preview.capture('backups-off-with-code');
});

test('a build without a backup service', async ({ page, preview }) => {
  await preview.open();
  await preview.evaluate(({ services }) => {
    services.backupEndpoint = null;
  });
  await preview.relaunchApp();
  await pressButton(page, 'Settings');
  await pressButton(page, /^Backups/);
  await expect(page.getByText('Backups aren’t available')).toBeVisible();
  await preview.capture('backups-unavailable');
});

test('restore from another phone', async ({ page, preview }) => {
  const codeField = page.getByLabel('That phone’s recovery code');
  await serveRecords(page);
  await openBackups(page, preview);
  await toggleBackups(page);
  await pressButton(page, 'Restore from another phone');
  await preview.capture('backups-code-entry');

  await codeField.fill(`X${otherCode.slice(1)}`);
  await pressButton(page, 'Find backups');
  await preview.capture('backups-code-mistyped');

  await codeField.fill(otherCode);
  await pressButton(page, 'Find backups');
  await preview.capture('backups-code-found');

  await pressButton(page, /^Restore backup from Today/);
  await preview.capture('backups-code-confirmation');
  await pressButton(page, 'Continue');
  await preview.capture('backups-code-reminder');
});

test('a backup without an unreadable run', async ({ page, preview }) => {
  const sampleData = createSampleData(NOW_MS);
  await openBackups(page, preview, sampleData);
  await toggleBackups(page);
  await preview.configure({ failingReadKey: `runs/${sampleData.runs[0]?.id}` });

  await pressButton(page, 'Back up now');
  await page.getByText(/^Backed up, except/).click();
  await preview.capture('backups-incomplete');
});
