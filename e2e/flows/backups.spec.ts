import type { Page } from '@playwright/test';

import { createSampleData } from '../../dev/samples/sampleData';
import { expect, test } from '../preview';
import { findButton } from './locators';

/** The sample data then takes a few seconds in each direction. */
const SLOW_BYTES_PER_SEC = 20_000;

async function enableBackups(page: Page) {
  await findButton(page, 'Settings').click();
  await findButton(page, /^Backups/).click();
  await page.getByRole('switch', { name: 'Enable backups' }).click();
  await expect(page.getByText('No backups yet')).toBeVisible();
}

test('the recovery code restores a backup after all data is deleted', async ({
  page,
  preview,
}) => {
  await preview.open(createSampleData(Date.now()));

  await test.step('back up', async () => {
    await enableBackups(page);
    await findButton(page, 'Back up now').click();
    await expect(page.getByText('Backup complete')).toBeVisible();
    await findButton(page, 'Back').click();
  });

  await findButton(page, 'Delete all data').click();
  await findButton(page, 'Continue').click();
  const recoveryCode = await page
    .getByRole('dialog')
    .getByRole('img', { name: 'Recovery code' })
    .innerText();
  await findButton(page, 'Delete everything').click();
  await expect(page.getByText('No sessions yet')).toBeVisible();

  await test.step('restore', async () => {
    await findButton(page, 'Settings').click();
    await findButton(page, /^Backups/).click();
    await findButton(page, /^Restore from another phone/).click();
    await page
      .getByRole('textbox', { name: 'recovery code' })
      .fill(recoveryCode.replaceAll('\n', ' '));
    await findButton(page, 'Find backups').click();
    await findButton(page, /^Restore backup from/)
      .first()
      .click();
    await findButton(page, 'Replace and restore').click();
    await expect(page.getByText('Backup restored')).toBeVisible();
  });

  await findButton(page, 'Back').click();
  await findButton(page, 'Back').click();
  await expect(findButton(page, 'Run Tuesday Tempo')).toBeEnabled();
  await findButton(page, 'History').click();
  await expect(findButton(page, /^Easy Spin/).first()).toBeVisible();
});

test('a backup and a restore on a slow connection show their progress', async ({
  page,
  preview,
}) => {
  await preview.open(createSampleData(Date.now()));
  await enableBackups(page);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.enable');
  await devTools.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: SLOW_BYTES_PER_SEC,
    uploadThroughput: SLOW_BYTES_PER_SEC,
  });

  await findButton(page, 'Back up now').click();
  await expect(page.getByText(/^Uploading… \d\d?%/)).toBeVisible();
  await findButton(page, /^Restore backup from/).click();
  await findButton(page, 'Replace and restore').click();

  await expect(page.getByText(/^Downloading… \d\d?%/)).toBeVisible();
  await expect(page.getByText('Backup restored')).toBeVisible();
});

test('the recovery code is in view before a deletion, with large text on a small phone', async ({
  page,
  preview,
}) => {
  await preview.open({ settings: { fontScale: 2 } });
  await page.setViewportSize({ width: 375, height: 667 });
  await enableBackups(page);
  await findButton(page, 'Back').click();

  await findButton(page, 'Delete all data').click();
  await findButton(page, 'Continue').click();

  await expect(
    page.getByRole('dialog').getByRole('img', { name: 'Recovery code' }),
  ).toBeInViewport({ ratio: 1 });
});
