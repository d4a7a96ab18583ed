import { subDays } from 'date-fns/subDays';

import { createSampleData } from '../../dev/samples/sampleData';
import { tuesdayTempo } from '../../dev/samples/sampleSessions';
import { createTestSession } from '../../dev/testing/testData';
import { findButton } from '../flows/locators';
import { expect, test } from '../preview';
import { incompleteSession, largestSession } from './edgeCaseSessions';

const { sessions } = createSampleData(Date.now());

const unbrokenNameSession = createTestSession(tuesdayTempo.blocks, {
  id: 'unbroken',
  name: 'W'.repeat(60),
  isPinned: true,
});

test('onboarding', async ({ page, preview }) => {
  await preview.open({
    settings: {
      authorizationStatus: 'notDetermined',
      refusesAuthorization: true,
    },
    sessions,
  });
  await expect(findButton(page, 'Allow library access')).toBeVisible();
  await preview.capture('onboarding');

  await findButton(page, 'Allow library access').click();
  await expect(page.getByText('Library access is off')).toBeVisible();
  await preview.capture('onboarding-denied');

  await findButton(page, 'Continue without music').click();
  await preview.capture('sessions-no-access');

  await findButton(page, /^Tuesday Tempo,/).click();
  await preview.capture('editor-waiting-for-library');
});

test('session list', async ({ page, preview }) => {
  await preview.open();
  await expect(page.getByText('No sessions yet')).toBeVisible();
  await preview.capture('sessions-empty');

  await preview.open({ sessions });
  await findButton(page, 'Run Tuesday Tempo').click();
  await findButton(page, /^Minimize|^Close|^Back/).click();
  await preview.capture('sessions');

  await findButton(page, 'Options for Leg Day').click();
  await preview.capture('sessions-menu');
  await findButton(page, 'Share plan').click();
  await preview.capture('sessions-share');
  await findButton(page, 'As text').click();
  await preview.capture('sessions-shared-text');
  await findButton(page, 'Close system screen').click();
  await findButton(page, 'Options for Leg Day').click();
  await findButton(page, 'Delete').click();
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

  await preview.open({ sessions: [unbrokenNameSession, incompleteSession] });
  await expect(page.getByText(/^4 blocks · ≈/).first()).toBeVisible();
  await preview.capture('sessions-unbroken-name');
  await findButton(page, 'Options for Tuesday Tempo').click();
  await preview.capture('sessions-menu-incomplete');

  await preview.open({
    sessions: sessions.slice(0, 2),
    settings: { failingReadKey: 'leg-day' },
  });
  await expect(page.getByText('Unknown session')).toBeVisible();
  await preview.capture('sessions-unreadable');

  await preview.evaluate(({ services }) => {
    services.keyValueStore.getAllKeys = () =>
      Promise.reject(new Error('getAllKeys failed'));
  });
  await preview.relaunchApp();
  await expect(page.getByText('Couldn’t load your sessions')).toBeVisible();
  await preview.capture('sessions-error');
});

test('long session list', async ({ page, preview }) => {
  const olderSessions = [
    'Hill Repeats',
    'Recovery Jog',
    'Upper Body',
    'Row 5k',
    'Core',
    'Fartlek',
    'Easy Spin',
  ].map((name, index) => ({
    ...sessions[index % sessions.length],
    id: name,
    name,
    isPinned: false,
    lastRunAt: subDays(Date.now(), index + 1).getTime(),
  }));
  await preview.open({ sessions: [...sessions, ...olderSessions] });
  await expect(page.getByText(/≈.39.min/).first()).toBeVisible();
  await preview.capture('sessions-compact');

  await findButton(page, 'Options for Track Night').click();
  await findButton(page, 'Duplicate').click();
  await expect(findButton(page, /^Run Track Night ./)).toBeInViewport();
  await preview.capture('sessions-compact-new-copy');

  await preview.open({
    sessions: [
      ...olderSessions,
      unbrokenNameSession,
      largestSession,
      incompleteSession,
    ],
  });
  await page.getByRole('searchbox').fill('w');
  await preview.capture('sessions-search');
  await page.getByRole('searchbox').fill('squash');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await preview.capture('sessions-no-match');
});
