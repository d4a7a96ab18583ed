import { millisecondsInDay } from 'date-fns/constants';

import { queueEnds } from '../../../dev/simulateWorkout';
import { TEST_START_MS } from '../../../dev/testing/testData';
import { summarizeRun } from '../../history/models/runSummary';
import {
  createDurationBlock,
  createManualBlock,
  createSongCountBlock,
  startTestRun,
  type RunDriver,
} from './startTestRun';

const FIFTEEN_TRACKS = 'ABCDEFGHIJKLMNO';

/** Starts a run, and suspends the app at 0:10. */
async function startSuspendedRun(...args: Parameters<typeof startTestRun>) {
  const driver = await startTestRun(...args);
  await driver.advanceClock(10);
  await driver.suspendApp();
  return driver;
}

async function skipAfter(driver: RunDriver, delaySec: number) {
  await driver.advanceClock(delaySec);
  driver.music.pressSystemNext();
}

describe('a player that is at an entry of the run', () => {
  test('has crossed blocks, and the tracks before it are recorded as estimated', async () => {
    const driver = await startTestRun([
      createSongCountBlock('A', 1),
      createSongCountBlock('BC', 2),
    ]);

    await driver.suspendFor(490);

    expect([
      driver.getBlockIndex(),
      driver.getTrackId(),
      driver.getProgress().elapsedSec,
    ]).toEqual([1, 'C', 490]);
    expect(driver.getRun().playEvents).toMatchObject([
      { track: { id: 'A' }, estimated: true },
      { track: { id: 'B' }, estimated: true },
    ]);
  });

  test('has cut a Duration block by itself', async () => {
    const driver = await startTestRun([
      createDurationBlock('A', 60),
      createManualBlock('Z'),
    ]);

    await driver.suspendFor(70);

    expect([driver.getTrackId(), driver.getProgress().positionSec]).toEqual([
      'Z',
      7,
    ]);
  });

  test('does not count a pause as playing time', async () => {
    const driver = await startSuspendedRun([createManualBlock('ABC')]);
    await driver.advanceClock(290);
    driver.music.pressSystemPause();
    await driver.advanceClock(900);

    await driver.unlockPhone();

    expect([driver.getRun().status, driver.getProgress().elapsedSec]).toEqual([
      'paused',
      300,
    ]);
  });

  test('takes skipped time from the current block first', async () => {
    const driver = await startSuspendedRun([
      createSongCountBlock('AB', 2),
      createDurationBlock('CDEFGH', 600),
    ]);
    await skipAfter(driver, 480);
    await skipAfter(driver, 10);
    await driver.advanceClock(60);

    await driver.unlockPhone();

    const [first, second] = driver.getRun().playEvents;
    expect([
      first.playedSec + second.playedSec,
      driver.getProgress().blockRemainingSec,
    ]).toEqual([480, 520]);
  });

  test('leaves a block finished that an unseen skip shortened', async () => {
    const driver = await startSuspendedRun([
      createDurationBlock('AB', 480),
      createManualBlock('Z'),
    ]);
    await skipAfter(driver, 10);
    await driver.advanceClock(250);

    await driver.unlockPhone();

    expect([driver.getBlockIndex(), driver.getPlayedTrackIds()]).toEqual([
      1,
      ['A', 'B', 'Z'],
    ]);
  });

  test('stays silent if it is paused in a track whose end has to move', async () => {
    const driver = await startSuspendedRun([
      createDurationBlock('ABC', 300),
      createManualBlock('Z'),
    ]);
    await skipAfter(driver, 10);
    await driver.advanceClock(20);
    driver.music.pressSystemPause();

    await driver.unlockPhone();
    await driver.advanceClock(5);

    expect([driver.music.getStatus(), driver.getPlayedTrackIds()]).toEqual([
      'paused',
      ['A', 'B'],
    ]);
  });
});

describe.each(queueEnds)(
  'a player that finished its queue as "%s"',
  queueEnd => {
    const options = { musicSettings: { queueEnd } };

    test('has all 15 tracks recorded after two unseen skips', async () => {
      const driver = await startSuspendedRun(
        [createSongCountBlock(FIFTEEN_TRACKS, 15)],
        options,
      );
      await skipAfter(driver, 20);
      await skipAfter(driver, 30);
      await driver.advanceClock(13 * 240 + 60);

      await driver.unlockPhone();

      expect([driver.getRun().status, driver.getRecordedTrackIds()]).toEqual([
        'ended',
        [...FIFTEEN_TRACKS],
      ]);
    });

    test('ends the run although a skip shortened its last Duration block', async () => {
      const driver = await startSuspendedRun(
        [createSongCountBlock('ABC', 3), createDurationBlock('DEFG', 720)],
        options,
      );
      await skipAfter(driver, 730);
      await driver.advanceClock(490);

      await driver.unlockPhone();

      expect([driver.getRun().status, driver.music.getStatus()]).toEqual([
        'ended',
        'stopped',
      ]);
    });

    test('gives the run the time of its end, not of the wake', async () => {
      const driver = await startTestRun(
        [createSongCountBlock('AB', 2)],
        options,
      );

      await driver.suspendFor(3000);

      const record = await driver.modules.history.getRun(driver.getRun().id);
      expect(record?.endedAt).toBe(TEST_START_MS + 480_000);
    });
  },
);

test('a run that outlasts the player’s queue waits at its next track', async () => {
  const driver = await startTestRun([createSongCountBlock('ABC', 150)]);

  await driver.suspendFor(6 * 3600);

  expect(driver.getRun()).toMatchObject({
    status: 'paused',
    pauseReason: 'stoppedInBackground',
  });
  expect(driver.getRecordedTrackIds()).toEqual(driver.getPlayedTrackIds());
});

test('a run keeps its queue filled across suspensions, without a second load', async () => {
  const driver = await startTestRun([createSongCountBlock('ABC', 200)]);
  const setQueue = jest.spyOn(driver.music.nativeModule, 'setQueue');

  for (let count = 0; count < 4; count += 1)
    await driver.suspendFor(55 * 240 + 5);

  expect([driver.getRun().status, driver.getRecordedTrackIds().length]).toEqual(
    ['ended', 200],
  );
  expect(setQueue).not.toHaveBeenCalled();
});

describe('when the clock is set back a year', () => {
  async function playTwelveMinutes(passTime: 'advanceClock' | 'suspendFor') {
    const driver = await startTestRun([createDurationBlock('ABCDE', 720)]);
    await driver.advanceClock(100);
    driver.services.clock.shiftDateBy(-365 * millisecondsInDay);
    await driver[passTime](625);
    return driver.modules.history.getRun(driver.getRun().id);
  }

  test.each(['advanceClock', 'suspendFor'] as const)(
    'a Duration block gets no extra time (%s)',
    async passTime => {
      expect(summarizeRun(await playTwelveMinutes(passTime)).durationSec).toBe(
        720,
      );
    },
  );

  test('the run does not end before it started', async () => {
    expect((await playTwelveMinutes('advanceClock')).endedAt).toBe(
      TEST_START_MS + 720_000,
    );
  });
});
