import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { createTestServices } from '../../../dev/testing/testServices';
import { createTestSession } from '../../../dev/testing/testData';
import {
  createTestBackupService,
  startEnabledPhone,
} from '../../backups/__tests__/testBackupService';

async function openSettings(services = createTestServices()) {
  await renderApp({ services });
  await pressButton('Settings');
  return services;
}

test('shows the statuses, the backup state and the version', async () => {
  await openSettings();

  expect(screen.getByLabelText('Subscription: Active')).toBeOnTheScreen();
  expect(screen.getByLabelText('Watch: Connected')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Backups, Off' })).toBeEnabled();
  expect(screen.getByText('Splitbeat 1.0.0')).toBeOnTheScreen();
});

test.each([
  ['notPaired', 'Not paired', 'Pair an Apple Watch'],
  ['appNotInstalled', 'Not installed', 'Install Splitbeat on your watch'],
  ['notReachable', 'Not reachable', 'Open Splitbeat on your watch'],
] as const)(
  'follows the watch status to %s and shows its remedy',
  async (status, expectedValue, expectedRemedy) => {
    const { watchBridge } = await openSettings();

    await act(async () => watchBridge.configure({ status }));

    expect(screen.getByLabelText(`Watch: ${expectedValue}`)).toBeOnTheScreen();
    expect(screen.getByText(expectedRemedy)).toBeOnTheScreen();
  },
);

test('links to Music after the subscription is lost', async () => {
  const { clock, music, systemLinks } = await openSettings();
  music.configure({ subscriptionStatus: 'inactive' });
  await act(() => clock.advanceBy(1000));

  await pressButton(/^Subscribe in Music/);

  expect(screen.getByLabelText('Subscription: Not active')).toBeOnTheScreen();
  expect(systemLinks.openedLinks).toEqual(['musicApp']);
});

test('checks an unknown subscription again', async () => {
  const services = createTestServices();
  services.music.configure({ subscriptionStatus: 'unknown' });
  await openSettings(services);
  services.music.configure({ subscriptionStatus: 'active' });

  await pressButton(/^Check again/);

  expect(screen.getByLabelText('Subscription: Active')).toBeOnTheScreen();
});

test('says so when a repeated subscription check gets no answer', async () => {
  const services = createTestServices();
  services.music.configure({ subscriptionStatus: 'unknown' });
  await openSettings(services);

  await pressButton(/^Check again/);

  expect(screen.getByText(/^Still no answer/)).toBeOnTheScreen();
});

test('links to the system settings after library access is withdrawn', async () => {
  const { lifecycle, music, systemLinks } = await openSettings();
  await act(async () => {
    lifecycle.setForeground(false);
    music.configure({ authorizationStatus: 'denied' });
    lifecycle.setForeground(true);
  });

  await pressButton(/^Open iPhone Settings/);

  expect(systemLinks.openedLinks).toEqual(['appSettings']);
});

describe('the Backups row', () => {
  async function openSettingsAfterBackup(isServiceFailing: boolean) {
    const service = createTestBackupService();
    const phone = await startEnabledPhone(service, {
      sessions: [createTestSession([{}])],
    });
    await service.setFailing(isServiceFailing);
    await phone.backups.backUpNow();
    phone.stop();
    await renderApp({ services: phone.services });
    await pressButton('Settings');
  }

  test('shows the time of the last backup', async () => {
    await openSettingsAfterBackup(false);

    expect(
      screen.getByRole('button', { name: 'Backups, Today, 06:42' }),
    ).toBeEnabled();
  });

  test('shows a failure from before the launch', async () => {
    await openSettingsAfterBackup(true);

    expect(
      screen.getByRole('button', { name: 'Backups, The last backup failed' }),
    ).toBeEnabled();
  });
});

describe('Privacy', () => {
  test('says that the iPhone’s own backup includes the data', async () => {
    await openSettings();

    await pressButton(/^Privacy/);

    expect(screen.getByText(/own backup includes them/)).toBeOnTheScreen();
  });

  test('links to the privacy policy', async () => {
    const { privacyPolicyUrl, systemLinks } = await openSettings();
    await pressButton(/^Privacy/);

    await pressButton('Privacy policy');

    expect(systemLinks.openedLinks).toEqual([privacyPolicyUrl]);
  });
});
