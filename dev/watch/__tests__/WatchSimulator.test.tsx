import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import { View } from 'react-native';

import { App } from '../../../src/App';
import { startTestModules } from '../../testing/startTestModules';
import { createTestSession } from '../../testing/testData';
import { createTestServices } from '../../testing/testServices';
import type { FakeWatchSettings } from '../../fakeWatchBridge';
import { WatchSimulator } from '../WatchSimulator';

const OPEN_APP_TEXT = 'Open the app on your phone';
const session = createTestSession([
  { name: 'Sprint', endRule: 'finishSignal', trackIds: ['A', 'B'] },
  { name: 'Recover', endRule: 'songCount', endValue: 1, trackIds: ['C'] },
  { name: 'Cool-down', endRule: 'manual', trackIds: ['D'] },
]);

/** Renders the watch simulator, and with `showsPhone` also the phone's screens. */
async function renderWatch({ sessions = [session], showsPhone = false } = {}) {
  const services = createTestServices();
  const advanceClock = (durationMs: number) =>
    act(() => services.clock.advanceBy(durationMs));
  const modules = await startTestModules(services, { sessions });
  if (showsPhone) modules.stop();
  // As in `renderApp`: screen transitions end on real timers, outside `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  render(
    <View>
      {showsPhone && <App services={services} />}
      <WatchSimulator
        bridge={services.watchBridge}
        clock={services.clock.systemClock}
        onRaiseWrist={jest.fn()}
      />
    </View>,
  );
  if (showsPhone) await screen.findByRole('button', { name: 'Settings' });
  await advanceClock(0);
  const watch = within(screen.getByLabelText('Apple Watch'));

  return {
    services,
    watch,
    advanceClock,
    async pressOnWatch(name: string | RegExp) {
      fireEvent.press(watch.getByRole('button', { name }));
      await advanceClock(0);
    },
    async configureBridge(changes: Partial<FakeWatchSettings>) {
      await act(async () => services.watchBridge.configure(changes));
      await advanceClock(0);
    },
  };
}

async function renderRemote({ showsPhone = false } = {}) {
  const app = await renderWatch({ showsPhone });
  await app.pressOnWatch(/^Start/);
  return app;
}

describe('Session List', () => {
  test('lists each session with its estimate', async () => {
    const { watch } = await renderWatch();

    expect(
      watch.getByRole('button', { name: 'Start Tuesday Tempo, ≈ 16 min+' }),
    ).toBeEnabled();
  });

  test('says where to create the first session', async () => {
    const { watch } = await renderWatch({ sessions: [] });

    expect(watch.getByText('Create one on your phone.')).toBeOnTheScreen();
  });

  test('asks to open the app while the phone is unreachable', async () => {
    const { watch, configureBridge, advanceClock } = await renderWatch();

    await configureBridge({ isPhoneReachable: false });
    await advanceClock(1000);

    expect(watch.getByText(OPEN_APP_TEXT)).toBeOnTheScreen();
  });
});

describe('start', () => {
  const obstacles = [
    ['locked', { isPhoneLocked: true }, { isPhoneLocked: false }],
    ['unreachable', { isPhoneReachable: false }, { isPhoneReachable: true }],
  ] as const;

  test('an unlocked phone plays the session and opens Now Playing', async () => {
    const { watch, services } = await renderRemote({ showsPhone: true });

    expect(await screen.findByText('Block 1 of 3')).toBeOnTheScreen();
    expect(watch.getByRole('heading', { name: 'Sprint' })).toBeOnTheScreen();
    expect(services.music.getCurrentTrack()?.id).toBe('A');
  });

  test.each(obstacles)(
    'a phone that is %s for less than 10 s starts the session afterward',
    async (_title, fault, recovery) => {
      const { watch, services, configureBridge, pressOnWatch, advanceClock } =
        await renderWatch();
      await configureBridge(fault);
      await pressOnWatch(/^Start/);
      await advanceClock(9900);
      expect(watch.getByText('Starting Tuesday Tempo')).toBeOnTheScreen();
      expect(services.music.getPlayLog()).toEqual([]);

      await configureBridge(recovery);

      expect(watch.getByText('Song A')).toBeOnTheScreen();
      expect(services.music.getStatus()).toBe('playing');
    },
  );

  test.each(obstacles)(
    'a phone that is %s for 10 s never starts the session',
    async (_title, fault, recovery) => {
      const { watch, services, configureBridge, pressOnWatch, advanceClock } =
        await renderWatch();
      await configureBridge(fault);
      await pressOnWatch(/^Start/);

      await advanceClock(10_000);
      await configureBridge(recovery);
      await advanceClock(10_000);

      expect(
        watch.getByRole('heading', { name: OPEN_APP_TEXT }),
      ).toBeOnTheScreen();
      expect(services.music.getPlayLog()).toEqual([]);
    },
  );

  test.each([
    [
      'You need an Apple Music subscription.',
      { subscriptionStatus: 'inactive' },
    ],
    [
      'Allow library access in Splitbeat on your phone.',
      { authorizationStatus: 'denied' },
    ],
  ] as const)('a refusal names its cause: %s', async (text, settings) => {
    const { watch, services, pressOnWatch } = await renderWatch();
    await act(async () => {
      services.lifecycle.setForeground(false);
      services.music.configure(settings);
      services.lifecycle.setForeground(true);
    });

    await pressOnWatch(/^Start/);

    expect(watch.getByText(text)).toBeOnTheScreen();
  });

  test('an incomplete session is marked and refused', async () => {
    const sessions = [createTestSession([{ trackIds: [] }])];
    const { watch, pressOnWatch } = await renderWatch({ sessions });

    await pressOnWatch('Start Tuesday Tempo, Incomplete');

    expect(watch.getByText(/Add at least one song/)).toBeOnTheScreen();
  });
});

describe('Remote', () => {
  test('acceptance check 6: finish on the watch advances the phone within 2 s', async () => {
    const { configureBridge, pressOnWatch, advanceClock, services } =
      await renderRemote({ showsPhone: true });
    await configureBridge({ messageDelayMs: 500 });

    await pressOnWatch('Finish');
    await advanceClock(2000);

    expect(screen.getByText('Block 2 of 3')).toBeOnTheScreen();
    expect(services.music.getCurrentTrack()?.id).toBe('C');
  });

  test('acceptance check 7: an unreachable phone greys the controls out and shows Reconnecting', async () => {
    const { watch, configureBridge, advanceClock } = await renderRemote();

    await configureBridge({ isPhoneReachable: false });
    await advanceClock(1000);

    expect(watch.getByText('Reconnecting')).toBeOnTheScreen();
    for (const name of ['Pause', 'Skip song', 'Next block', 'Finish']) {
      expect(watch.getByRole('button', { name })).toBeDisabled();
    }
  });

  test('shows the new block after 10 s without a connection', async () => {
    const { watch, configureBridge, pressOnWatch, advanceClock } =
      await renderRemote();
    await pressOnWatch('Finish');
    await advanceClock(235_000);
    await configureBridge({ isPhoneReachable: false });
    await advanceClock(10_000);
    expect(watch.getByText('Reconnecting')).toBeOnTheScreen();

    await configureBridge({ isPhoneReachable: true });

    expect(watch.getByRole('heading', { name: 'Cool-down' })).toBeOnTheScreen();
    expect(watch.queryByText('Reconnecting')).toBeNull();
  });

  test('a control pressed without a connection is not executed later', async () => {
    const { services, configureBridge, pressOnWatch } = await renderRemote();
    await configureBridge({ isPhoneReachable: false });

    await pressOnWatch('Skip song');
    await configureBridge({ isPhoneReachable: true });

    expect(services.music.getCurrentTrack()?.id).toBe('A');
  });

  test('shows no time without a connection', async () => {
    const { watch, configureBridge, advanceClock } = await renderRemote();
    await configureBridge({ isPhoneReachable: false });

    await advanceClock(2000);

    expect(watch.queryByText(/\d:\d\d/)).toBeNull();
  });

  test('Undo follows Finish and returns to the block', async () => {
    const { watch, pressOnWatch } = await renderRemote();
    await pressOnWatch('Finish');

    await pressOnWatch('Undo');

    expect(watch.getByRole('heading', { name: 'Sprint' })).toBeOnTheScreen();
  });

  test('Finish is disabled outside a Finish Signal block', async () => {
    const { watch, pressOnWatch, advanceClock } = await renderRemote();

    await pressOnWatch('Next block');
    await advanceClock(10_000);

    expect(watch.getByRole('button', { name: 'Finish' })).toBeDisabled();
  });

  test('the end of the run leads back to the Session List', async () => {
    const { watch, pressOnWatch } = await renderWatch({
      sessions: [createTestSession([{}])],
    });
    await pressOnWatch(/^Start/);
    await pressOnWatch('End session');
    expect(watch.getByText('End this session?')).toBeOnTheScreen();
    await pressOnWatch('End session');
    expect(watch.getByText('Session ended')).toBeOnTheScreen();

    await pressOnWatch('Done');

    expect(watch.getByRole('heading', { name: 'Sessions' })).toBeOnTheScreen();
  });
});
