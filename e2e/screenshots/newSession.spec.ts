import type { Page } from '@playwright/test';

import { defaultCatalog } from '../../dev/samples/defaultCatalog';
import {
  tuesdayTempo,
  trackNight,
  type SampleSession,
} from '../../dev/samples/sampleSessions';
import { createTestSession } from '../../dev/testing/testData';
import { createLookup } from '../../src/sessions/files/__tests__/testPlans';
import { serializeSessionFile } from '../../src/sessions/files/models/serializeSessionFile';
import { findButton } from '../flows/locators';
import { expect, test, type PreviewDriver } from '../preview';

const createFileText = (session: SampleSession): string =>
  serializeSessionFile(
    createTestSession([], session),
    createLookup(defaultCatalog),
  );

function openFile(preview: PreviewDriver, content: string): Promise<void> {
  return preview.evaluate(({ device }, file) => device.files.openFile(file), {
    name: 'Plan.splitbeat',
    content,
  });
}

async function choosePlaylist(
  page: Page,
  part: RegExp,
  name: string,
): Promise<void> {
  await findButton(page, part).click();
  await page.getByRole('radio', { name: `${name},` }).click();
}

test('templates', async ({ page, preview }) => {
  await preview.open();
  await findButton(page, 'Create').click();
  await preview.capture('new-session');

  await findButton(page, /^Intervals,/).click();
  await preview.capture('template');
  await choosePlaylist(page, /^Easy parts/, 'Easy Miles');
  await preview.capture('template-one-playlist');
  await choosePlaylist(page, /^Hard parts/, 'Intervals');
  await preview.capture('template-ready');

  await preview.open({ catalog: { ...defaultCatalog, playlists: [] } });
  await findButton(page, 'Create').click();
  await findButton(page, /^Spin class,/).click();
  await expect(findButton(page, /^Easy parts, Choose songs/)).toBeVisible();
  await preview.capture('template-no-playlists');
});

test('import', async ({ page, preview }) => {
  await preview.open();
  await openFile(preview, createFileText(trackNight));
  await expect(page.getByText('38 of 38 songs found')).toBeVisible();
  await preview.capture('import');

  const missingIds = [
    'running-lights',
    'front-runner',
    'exhale',
    'walk-it-off',
  ];
  await preview.open({
    catalog: {
      tracks: defaultCatalog.tracks.filter(
        ({ id }) => !missingIds.includes(id),
      ),
      playlists: [],
    },
  });
  await openFile(preview, createFileText(tuesdayTempo));
  await expect(page.getByText('1 block without music')).toBeVisible();
  await preview.capture('import-partial');
  await page.getByText('Not found').hover();
  await page.mouse.wheel(0, 2000);
  await preview.capture('import-missing-songs');

  await preview.open();
  await openFile(preview, createFileText(trackNight).slice(0, 200));
  await expect(page.getByText('This file is damaged')).toBeVisible();
  await preview.capture('import-damaged');

  await preview.open();
  await openFile(
    preview,
    createFileText(trackNight).replace('"roundCount":8', '"roundCount":80'),
  );
  await expect(page.getByText('This plan is outside the limits')).toBeVisible();
  await preview.capture('import-past-limits');

  await preview.open({ settings: { authorizationStatus: 'notDetermined' } });
  await openFile(preview, createFileText(trackNight));
  await expect(page.getByText('Find the songs')).toBeVisible();
  await preview.capture('import-no-access');

  await preview.open({ settings: { failsRequests: true } });
  await openFile(preview, createFileText(trackNight));
  await expect(page.getByText('Couldn’t read your library')).toBeVisible();
  await preview.capture('import-library-failed');

  await preview.open({ settings: { stalledReadKey: 'library' } });
  await openFile(preview, createFileText(trackNight));
  await expect(page.getByLabel('Finding the songs')).toBeVisible();
  await preview.capture('import-loading');
});
