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

test('onboarding', async ({ page, preview }) => {
  await preview.open({
    settings: {
      authorizationStatus: 'notDetermined',
      refusesAuthorization: true,
    },
    sessions,
  });
  await expect(getButton(page, 'Allow library access')).toBeVisible();
  await preview.capture('onboarding');

  await getButton(page, 'Allow library access').click();
  await expect(page.getByText('Library access is off')).toBeVisible();
  await preview.capture('onboarding-denied');

  await getButton(page, 'Continue without music').click();
  await preview.capture('sessions-no-access');

  await getButton(page, /^Tuesday Tempo,/).click();
  await preview.capture('editor-waiting-for-library');
});

test('session list', async ({ page, preview }) => {
  await preview.open();
  await expect(page.getByText('No sessions yet')).toBeVisible();
  await preview.capture('sessions-empty');

  await preview.open({ sessions });
  await getButton(page, 'Run Tuesday Tempo').click();
  await getButton(page, /^Minimize|^Close|^Back/).click();
  await preview.capture('sessions');

  await getButton(page, 'Options for Leg Day').click();
  await preview.capture('sessions-menu');
  await getButton(page, 'Delete').click();
  await preview.capture('sessions-delete');

  await preview.open({
    sessions,
    settings: { subscriptionStatus: 'inactive' },
  });
  await expect(page.getByText('No subscription')).toBeVisible();
  await preview.capture('sessions-no-subscription');

  await preview.open({ sessions: [largestSession, incompleteSession] });
  await expect(page.getByText(/^4 blocks · ≈/)).toBeVisible();
  await preview.configure({ isOnline: false });
  await preview.capture('sessions-offline-long-name');

  await preview.open({ sessions, settings: { failingReadKey: 'leg-day' } });
  await expect(page.getByText('Unknown session')).toBeVisible();
  await preview.capture('sessions-unreadable');
});
