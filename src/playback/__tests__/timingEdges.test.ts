import { createTestTrack } from '../../../dev/testing/testData';
import { waitForDelay } from '../../utils/waitForDelay';
import { getSessionRemainingSec } from '../models/runProgress';
import {
  createDurationBlock,
  createSongCountBlock,
  prepareTestRun,
  startTestRun,
  type RunDriver,
} from './startTestRun';

const twoBlocks = [
  createSongCountBlock('ABC', 3),
  createSongCountBlock('DE', 2),
];
const withLatency = { musicSettings: { hasLatency: true } };

/** Sends a command without waiting for the player, and lets `durationSec` pass. */
async function beginCommand(
  driver: RunDriver,
  action: 'play' | 'skip' | 'nextBlock',
  durationSec: number,
) {
  void driver.modules.playback.sendCommand({
    action,
    blockIndex: driver.getBlockIndex(),
  });
  await driver.advanceClock(durationSec);
}

describe('a suspension that begins', () => {
  test('during a load starts no sound on unlock', async () => {
    const driver = await startTestRun(twoBlocks, withLatency);
    await beginCommand(driver, 'nextBlock', 0.3);

    await driver.suspendFor(600);

    expect([driver.getRun().status, driver.getPlayedTrackIds()]).toEqual([
      'paused',
      ['A'],
    ]);
  });

  test('during a skip loses no track', async () => {
    const driver = await startTestRun(twoBlocks, withLatency);
    await driver.advanceClock(10);
    await beginCommand(driver, 'skip', 0.01);

    await driver.suspendFor(2000);

    expect(driver.getRecordedTrackIds()).toEqual([...'ABCDE']);
  });

  test('as Resume starts the music loses no track', async () => {
    const driver = await startTestRun(twoBlocks, withLatency);
    await driver.advanceClock(10);
    await driver.relaunch();
    await beginCommand(driver, 'play', 0.61);

    await driver.suspendFor(2000);

    expect(driver.getRecordedTrackIds()).toEqual([...'ABCDE']);
  });

  test('while the player’s state is on its way loses no playing time', async () => {
    const driver = await startTestRun(twoBlocks);
    const { nativeModule } = driver.music;
    const { getPlayerState } = nativeModule;
    jest
      .spyOn(nativeModule, 'getPlayerState')
      .mockImplementationOnce(async () => {
        const state = await getPlayerState();
        await waitForDelay(driver.services.clock, 600_000);
        return state;
      });

    await driver.advanceClock(605);

    expect(driver.getProgress().elapsedSec).toBeCloseTo(605, 0);
  });
});

test('play on the lock screen after the last track loses no track', async () => {
  const driver = await startTestRun(twoBlocks);
  await driver.advanceClock(10);
  await driver.suspendApp();
  await driver.advanceClock(1200);
  driver.music.pressSystemPlay();
  await driver.advanceClock(30);

  await driver.unlockPhone();
  await driver.sendCommand('end');

  expect(driver.getRecordedTrackIds()).toEqual([...'ABCDE']);
});

test('a pause that reaches the player between two tracks holds', async () => {
  const driver = await startTestRun(
    [
      createDurationBlock('A', 60, { isExact: true }),
      createSongCountBlock('B', 1),
    ],
    { musicSettings: { hasLatency: true, hasEntryGap: true } },
  );
  await driver.advanceClock(59.99 - driver.music.getPositionSec());

  await driver.sendCommand('pause');
  await driver.advanceClock(5);

  expect([driver.getRun().status, driver.music.getStatus()]).toEqual([
    'paused',
    'paused',
  ]);
});

test('a run of one 1-second track ends', async () => {
  const driver = await startTestRun([createSongCountBlock('A', 1)], {
    ...withLatency,
    catalog: {
      tracks: [createTestTrack('A', { durationSec: 1 })],
      playlists: [],
    },
  });

  await driver.advanceClock(5);

  expect(driver.getRun().status).toBe('ended');
});

test.each([0, 30])(
  'after %d s, the time left includes the entries that are not scheduled yet',
  async elapsedSec => {
    const block = createDurationBlock('A', 600);
    const driver = await startTestRun([block, block], {
      catalog: {
        tracks: [createTestTrack('A', { durationSec: 1 })],
        playlists: [],
      },
    });

    await driver.advanceClock(elapsedSec);

    expect(
      getSessionRemainingSec(driver.getRun(), driver.services.clock.getNowMs()),
    ).toBe(1200 - elapsedSec);
  },
);

test('a run that is ended after only an unplayable track is not saved', async () => {
  const driver = await prepareTestRun(twoBlocks, {
    musicSettings: { hasLatency: true, unplayableTrackIds: ['A'] },
  });
  await driver.modules.playback.startSession('session');
  await driver.advanceClock(0.9);

  await driver.sendCommand('end');

  expect(await driver.modules.history.readAllRuns()).toEqual([]);
});

test('the time between two launches does not count as playing time', async () => {
  const driver = await startTestRun(twoBlocks);
  await driver.suspendApp();
  await driver.relaunch(2);

  await driver.relaunch(3600);

  expect(driver.getRun().pauseReason).toBe('terminated');
});
