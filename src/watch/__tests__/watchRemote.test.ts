import { createSongCountBlock } from '../../playback/__tests__/startTestRun';
import { getRunProgress } from '../../playback/models/runProgress';
import { pauseReasons } from '../../playback/models/runState';
import { describeInterruption } from '../models/watchNotices';
import {
  lowerWristAndSuspend,
  raiseWrist,
  startPhone,
  startRemote,
} from './startPhone';

// The phone and the simulated watch together. Each test track lasts 4:00.

const fourBlocks = [...'ABCD'].map(id => createSongCountBlock(id, 1));

describe('a slow link', () => {
  test.each([
    ['pause', 'Didn’t pause'],
    ['skip', 'Didn’t skip'],
    ['nextBlock', 'Didn’t move on'],
    ['finish', 'Didn’t finish'],
  ] as const)(
    'with a delay of 5 s, the watch says that %s did not act',
    async (action, title) => {
      const { clock, music, watch, watchBridge } = await startRemote();
      watchBridge.configure({ messageDelayMs: 5000 });

      await watch.pressControl(action);
      await clock.advanceBy(10_000);

      expect(watch.getRemote().notice?.title).toBe(title);
      expect([music.getCurrentTrack()?.id, music.getStatus()]).toEqual([
        'A',
        'playing',
      ]);
    },
  );

  test("a skip that arrives after the block's last track has ended does not skip the next one", async () => {
    const { clock, music, watch, watchBridge } = await startRemote(fourBlocks);
    await clock.advanceBy(239_500);
    watchBridge.configure({ messageDelayMs: 1000 });

    await watch.pressControl('skip');
    await clock.advanceBy(2000);

    expect(music.getCurrentTrack()?.id).toBe('B');
    expect(watch.getRemote().notice?.title).toBe('Didn’t skip');
  });
});

describe("a change of the phone's clock", () => {
  const shifts = [-365 * 86_400_000, -60_000, 60_000];

  test.each(shifts)('by %i ms does not stop a control', async shiftMs => {
    const { clock, music, watch } = await startRemote();
    clock.shiftDateBy(shiftMs);

    await watch.pressControl('pause');
    await clock.advanceBy(1000);

    expect(music.getStatus()).toBe('paused');
  });

  test.each(shifts)('by %i ms does not stop a start', async shiftMs => {
    const { launchWatch, services } = await startPhone();
    const watch = await launchWatch();
    services.clock.shiftDateBy(shiftMs);

    await watch.pressSession();

    expect(services.music.getStatus()).toBe('playing');
  });

  test.each(shifts)(
    "by %i ms leaves the watch's time equal to the phone's",
    async shiftMs => {
      const { clock, getRun, watch } = await startRemote();
      clock.shiftDateBy(shiftMs);

      await clock.advanceBy(3000);

      const { elapsedSec } = getRunProgress(getRun()!, clock.getNowMs());
      expect(watch.getRemote().position?.elapsedMs).toBe(elapsedSec * 1000);
    },
  );

  test('and a relaunch do not stop the state from arriving', async () => {
    const { launchWatch, modules, services } = await startPhone();
    const watch = await launchWatch();
    modules.stop();
    services.clock.shiftDateBy(-3_600_000);
    const phone = await startPhone({ services });

    await phone.startRun();

    expect(watch.getScreen().kind).toBe('remote');
  });
});

describe('a run that awaits a connection', () => {
  async function startOfflineRemote() {
    const remote = await startRemote([createSongCountBlock('ABCDE', 5)]);
    remote.network.setOnline(false);
    await remote.clock.advanceBy(250_000);
    return remote;
  }

  test('offers Pause, as the phone does', async () => {
    const { watch } = await startOfflineRemote();

    expect(watch.getRemote()).toMatchObject({
      buttons: { 0: { action: 'pause', isEnabled: true } },
      notice: { detail: 'This song needs a connection. Wait, or skip it.' },
    });
  });

  test('stays silent after Pause when the connection returns', async () => {
    const { clock, getRun, network, watch } = await startOfflineRemote();

    await watch.pressControl('pause');
    network.setOnline(true);
    await clock.advanceBy(2000);

    expect(getRun()?.status).toBe('paused');
  });

  test('offers Resume once it no longer continues by itself', async () => {
    const { clock, watch } = await startOfflineRemote();

    await clock.advanceBy(120_000);

    expect(watch.getRemote()).toMatchObject({
      buttons: { 0: { action: 'play', isEnabled: true } },
      notice: { detail: 'Resume once it’s online, or skip this song.' },
    });
  });
});

describe("the phone's reasons", () => {
  test.each(pauseReasons)(
    'the pause reason %s has words',
    async pauseReason => {
      const { getRun } = await startRemote();

      const notice = describeInterruption({ ...getRun()!, pauseReason });

      expect(notice?.title).toMatch(/\w+ \w+/);
    },
  );

  test('the watch says that another track took the player', async () => {
    const { clock, music, watch } = await startRemote();

    music.playExternalTrack('Podcast');
    await clock.advanceBy(2000);

    expect(watch.getRemote().notice?.title).toBe('Another song took over');
  });

  test('the failure of a later run replaces the result that the watch shows', async () => {
    const { clock, modules, music, startRun, watch, watchBridge } =
      await startRemote();
    await modules.playback.sendCommand({ action: 'end' });
    await clock.advanceBy(0);
    watchBridge.configure({ isPhoneReachable: false });
    await startRun();
    music.configure({ subscriptionStatus: 'inactive' });
    await clock.advanceBy(2000);

    watchBridge.configure({ isPhoneReachable: true });
    await clock.advanceBy(0);

    expect(watch.getScreen()).toMatchObject({
      run: { notice: { title: 'Your Apple Music subscription stopped' } },
    });
  });
});

test('the total time of an ended run is rounded as on its Summary', async () => {
  const { clock, watch } = await startRemote([
    { endRule: 'finishSignal', trackIds: ['A'] },
  ]);
  await clock.advanceBy(66_700);

  await watch.pressControl('finish');

  expect(watch.getScreen()).toMatchObject({ run: { elapsedMs: 67_000 } });
});

describe('a run that asks where it stopped', () => {
  async function interruptInThirdBlock() {
    const remote = await startRemote(fourBlocks);
    await lowerWristAndSuspend(remote);
    await remote.clock.advanceBy(500_000);
    remote.music.playExternalTrack('Podcast');
    await raiseWrist(remote);
    return remote;
  }

  test('shows the question and no position', async () => {
    const { watch } = await interruptInThirdBlock();

    expect(watch.getRemote()).toMatchObject({
      position: null,
      notice: {
        title: 'Where did you stop?',
        detail: 'Choose on your phone, or resume in Block 3.',
      },
    });
  });

  test('resumes at the preselected answer', async () => {
    const { music, watch } = await interruptInThirdBlock();

    await watch.pressControl('play');

    expect(music.getCurrentTrack()?.id).toBe('C');
  });

  test('is not answered by a skip', async () => {
    const { getRun, sendCommand } = await interruptInThirdBlock();

    await sendCommand({ action: 'skip' });

    expect(getRun()?.pauseReason).toBe('unknownStop');
  });
});
