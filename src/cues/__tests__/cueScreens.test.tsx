import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { createTestSession } from '../../../dev/testing/testData';
import { createTestServices } from '../../../dev/testing/testServices';
import { createExactBlock } from './cueSessions';

const OFFER_TITLE = 'Get an alert at each block?';
const timedBlocks = [
  createExactBlock('Hard', 60),
  createExactBlock('Recover', 90),
];

async function launchNewPhone({
  blocks = timedBlocks,
  refusesNotifications = false,
} = {}) {
  const services = createTestServices();
  services.notifications.configure({
    notificationPermission: 'notDetermined',
    refusesNotifications,
  });
  return renderApp({ services, sessions: [createTestSession(blocks)] });
}

async function startRun({ advanceClock, services }) {
  await pressButton('Run Tuesday Tempo');
  await waitFor(() => expect(services.music.getStatus()).toBe('playing'));
  await advanceClock(1000);
}

async function startRunWithAlerts() {
  const app = await launchNewPhone();
  await startRun(app);
  await pressButton('Turn on block alerts');
  await app.advanceClock(1000);
  return app;
}

async function pressSwitch(name: string) {
  fireEvent.press(await screen.findByRole('switch', { name }));
}

const getDeliveredTitles = ({ notifications }) =>
  notifications.deliveredStore.getState().delivered.map(({ title }) => title);

describe('the offer of block alerts', () => {
  test('schedules the alerts of the current run when it is accepted', async () => {
    const { services } = await startRunWithAlerts();

    expect(services.notifications.listPending()).toHaveLength(2);
  });

  test('does not ask for the permission when it is declined', async () => {
    const app = await launchNewPhone();
    await startRun(app);

    await pressButton('Not now');

    const { notifications } = app.services;
    expect(await notifications.getPermission()).toBe('notDetermined');
  });

  test('is made only once', async () => {
    const app = await launchNewPhone();
    await startRun(app);
    await pressButton('Not now');
    await app.advanceClock(200_000);

    await app.relaunch();
    await startRun(app);

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test('is not made for a session without timed blocks', async () => {
    await startRun(await launchNewPhone({ blocks: [{}] }));

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test('says so if the permission is refused', async () => {
    await startRun(await launchNewPhone({ refusesNotifications: true }));

    await pressButton('Turn on block alerts');

    expect(await screen.findByText(/need notifications/)).toBeOnTheScreen();
  });
});

describe('a block alert', () => {
  test('is not shown over Now Playing', async () => {
    const { advanceClock, services } = await startRunWithAlerts();

    await advanceClock(65_000);

    expect(getDeliveredTitles(services)).toEqual([]);
  });

  test('is shown over other screens', async () => {
    const { advanceClock, services } = await startRunWithAlerts();
    await pressButton('Minimize');

    await advanceClock(65_000);

    expect(getDeliveredTitles(services)).toEqual(['Recover']);
  });
});

describe('the Block alerts setting', () => {
  async function turnOnInSettings(refusesNotifications: boolean) {
    const app = await launchNewPhone({ refusesNotifications });
    await pressButton('Settings');
    await pressSwitch('Block alerts');
    await app.advanceClock(1000);
    return app;
  }

  const getSwitch = () => screen.getByRole('switch', { name: 'Block alerts' });

  test('is on once notifications are allowed', async () => {
    await turnOnInSettings(false);

    expect(getSwitch()).toBeChecked();
  });

  test('stays off and links to the Settings app if they are refused', async () => {
    const { services } = await turnOnInSettings(true);

    await pressButton(/^Allow notifications/);

    expect(getSwitch()).not.toBeChecked();
    expect(services.systemLinks.openedLinks).toEqual(['appSettings']);
  });

  test('says so if the Settings app does not open', async () => {
    const { systemLinks } = (await turnOnInSettings(true)).services;
    systemLinks.openAppSettings = () => Promise.reject(new Error('Refused'));

    await pressButton(/^Allow notifications/);

    expect(
      await screen.findByText('Couldn’t open Settings.'),
    ).toBeOnTheScreen();
  });

  test('turns on after notifications were allowed in the Settings app', async () => {
    const { lifecycle, notifications } = (await turnOnInSettings(true))
      .services;

    await act(async () => {
      lifecycle.setForeground(false);
      notifications.configure({ notificationPermission: 'granted' });
      lifecycle.setForeground(true);
    });

    await waitFor(() => expect(getSwitch()).toBeChecked());
  });
});

describe('the screen', () => {
  const launchWithoutOffer = () => launchNewPhone({ blocks: [{}] });

  test('stays awake while Now Playing shows a playing run', async () => {
    const app = await launchWithoutOffer();

    await startRun(app);

    expect(app.services.keepAwake.isScreenKeptAwake).toBe(true);
  });

  test.each(['Pause', 'Minimize'])('can sleep after %s', async label => {
    const app = await launchWithoutOffer();
    await startRun(app);

    await pressButton(label);
    await app.advanceClock(1000);

    expect(app.services.keepAwake.isScreenKeptAwake).toBe(false);
  });

  test('can sleep with the setting turned off', async () => {
    const app = await launchWithoutOffer();
    await pressButton('Settings');
    await pressSwitch('Keep screen awake');
    await pressButton('Back');

    await startRun(app);

    expect(app.services.keepAwake.isScreenKeptAwake).toBe(false);
  });
});
