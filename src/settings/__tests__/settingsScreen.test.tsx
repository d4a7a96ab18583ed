import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { createTestServices } from '../../../dev/testing/testServices';

async function openSettings(services = createTestServices()) {
  await renderApp({ services });
  await pressButton('Settings');
  return services;
}

it('shows the statuses, the backup state and the version', async () => {
  await openSettings();

  expect(screen.getByLabelText('Subscription: Active')).toBeOnTheScreen();
  expect(screen.getByLabelText('Watch: Connected')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Backups, Off' })).toBeEnabled();
  expect(screen.getByText('Splitbeat 1.0.0')).toBeOnTheScreen();
});

it.each([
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

it('links to Music after the subscription is lost', async () => {
  const { music, systemLinks } = await openSettings();
  await act(async () => music.configure({ subscriptionStatus: 'inactive' }));

  await pressButton(/^Subscribe in Music/);

  expect(screen.getByLabelText('Subscription: Not active')).toBeOnTheScreen();
  expect(systemLinks.openedLinks).toEqual(['musicApp']);
});

it('checks an unknown subscription again', async () => {
  const services = createTestServices();
  services.music.configure({ subscriptionStatus: 'unknown' });
  await openSettings(services);
  services.music.configure({ subscriptionStatus: 'active' });

  await pressButton(/^Check again/);

  expect(screen.getByLabelText('Subscription: Active')).toBeOnTheScreen();
});

it('says so when a repeated subscription check gets no answer', async () => {
  const services = createTestServices();
  services.music.configure({ subscriptionStatus: 'unknown' });
  await openSettings(services);

  await pressButton(/^Check again/);

  expect(screen.getByText(/^Still no answer/)).toBeOnTheScreen();
});

it('links to the system settings after library access is withdrawn', async () => {
  const { lifecycle, music, systemLinks } = await openSettings();
  await act(async () => {
    lifecycle.setForeground(false);
    music.configure({ authorizationStatus: 'denied' });
    lifecycle.setForeground(true);
  });

  await pressButton(/^Open iPhone Settings/);

  expect(systemLinks.openedLinks).toEqual(['appSettings']);
});
