import { createTestTrack, testTracks } from '../../../dev/testing/testData';
import {
  createDurationBlock,
  createManualBlock,
  createSongCountBlock,
  startTestRun,
} from './startTestRun';

const catalog = {
  tracks: [...'ABCDEFGH']
    .map(id => createTestTrack(id, { durationSec: 30 }))
    .concat(testTracks.slice(8)),
  playlists: [],
};
const closeToSec = (expectedSec: number) => expect.closeTo(expectedSec, 0);

/** Tracks A to H last 30 s. The player's commands take as long as on a phone. */
const startRun = (blocks, musicSettings = {}) =>
  startTestRun(blocks, {
    catalog,
    musicSettings: { hasLatency: true, ...musicSettings },
  });

describe.each([
  ['awake', 'advanceClock'],
  ['suspended', 'suspendFor'],
] as const)('while the app is %s', (_name, passTime) => {
  test.each(['rewind', 'stopped', 'noEntry', 'autoplay'] as const)(
    'a run plays every block and ends with queue end "%s"',
    async queueEnd => {
      const driver = await startRun(
        [createSongCountBlock('AB', 2), createSongCountBlock('AC', 2)],
        { queueEnd, hasEntryGap: true },
      );

      await driver[passTime](130);

      expect(driver.getRun()).toMatchObject({
        status: 'ended',
        playEvents: [...'ABAC'].map(id => ({
          track: { id },
          playedSec: closeToSec(30),
          estimated: passTime === 'suspendFor',
        })),
      });
    },
  );

  test.each([false, true])(
    'a dropped track is recorded as unavailable, with dropsOnLoad %s',
    async dropsOnLoad => {
      const driver = await startRun([createSongCountBlock('ABC', 3)], {
        unplayableTrackIds: ['B'],
        dropsOnLoad,
      });

      await driver[passTime](70);

      expect(driver.getRun()).toMatchObject({
        status: 'ended',
        playEvents: [
          { unavailable: false },
          { unavailable: true, playedSec: 0 },
          { unavailable: false },
        ],
      });
    },
  );

  test.each([
    ['B', false],
    ['C', false],
    ['C', true],
  ])(
    'Autoplay does not stand in for dropped track %s, with dropsOnLoad %s',
    async (droppedId, dropsOnLoad) => {
      const driver = await startRun([createSongCountBlock('ABC', 3)], {
        unplayableTrackIds: [droppedId],
        dropsOnLoad,
        queueEnd: 'autoplay',
      });
      await driver.advanceClock(5);

      await driver[passTime](80);

      expect(driver.getRun()).toMatchObject({
        status: 'ended',
        playEvents: [...'ABC'].map(id => ({
          track: { id },
          playedSec: closeToSec(id === droppedId ? 0 : 30),
        })),
      });
    },
  );

  test('an unplayable last track still ends the run', async () => {
    const driver = await startRun([createSongCountBlock('AB', 2)], {
      unplayableTrackIds: ['B'],
    });

    await driver[passTime](40);

    expect([driver.getRun().status, driver.getRecordedTrackIds()]).toEqual([
      'ended',
      ['A', 'B'],
    ]);
  });

  test('each play of a repeated track counts when entry ids change', async () => {
    const driver = await startRun([createSongCountBlock('AAB', 3)], {
      changesEntryIds: true,
    });
    await driver.advanceClock(20);

    await driver[passTime](15);

    expect(driver.getRecordedTrackIds()).toEqual(['A']);
  });

  test('a run that opens and closes with one track ends when entry ids change', async () => {
    const driver = await startRun([createSongCountBlock('ABA', 3)], {
      changesEntryIds: true,
    });

    await driver[passTime](100);

    expect(driver.getRun().status).toBe('ended');
  });

  test('a track of unknown duration counts its real time', async () => {
    const driver = await startRun(
      [createSongCountBlock('A', 1), createManualBlock('Z')],
      { unknownDurationTrackIds: ['A'] },
    );

    await driver[passTime](40);

    expect(driver.getRun()).toMatchObject({
      cursor: { blockIndex: 1 },
      playEvents: [{ playedSec: closeToSec(30), skipped: false }],
    });
  });

  test('an offline run pauses at the track that could not load', async () => {
    const driver = await startRun([createSongCountBlock('ABC', 3)]);
    driver.services.network.setOnline(false);

    await driver[passTime](40);

    expect([driver.getRun().pauseReason, driver.getRecordedTrackIds()]).toEqual(
      ['offline', ['A']],
    );
  });
});

describe('a player that ignores end positions', () => {
  const blocks = [
    createDurationBlock('X', 60),
    createDurationBlock('Y', 60),
    createManualBlock('Z'),
  ];

  test('is cut by the running app', async () => {
    const driver = await startRun(blocks, { ignoresEndTime: true });

    await driver.advanceClock(130);

    expect(driver.music.getPlayLog()).toMatchObject([
      { trackId: 'X', playedSec: closeToSec(63.5) },
      { trackId: 'Y', playedSec: closeToSec(63.5) },
      { trackId: 'Z' },
    ]);
  });

  test('is cut when the app wakes past the end', async () => {
    const driver = await startRun(blocks, { ignoresEndTime: true });

    await driver.suspendFor(100);

    expect([
      driver.music.getCurrentTrack()?.id,
      driver.getRun().playEvents[0].playedSec,
    ]).toEqual(['Y', closeToSec(100)]);
  });

  test('has the whole tracks recorded that it played unobserved', async () => {
    const driver = await startRun(blocks, { ignoresEndTime: true });

    await driver.suspendFor(500);

    expect(driver.getRun().playEvents).toMatchObject([
      { playedSec: closeToSec(240) },
      { playedSec: 240 },
    ]);
  });
});

test('a skip that the player ignores loads the next track', async () => {
  const driver = await startRun([createSongCountBlock('ABC', 3)], {
    ignoresSkip: true,
  });

  await driver.sendCommand('skip');

  expect([
    driver.getRecordedTrackIds(),
    driver.music.getCurrentTrack()?.id,
  ]).toEqual([['A'], 'B']);
});

test('a skip plans a Duration block again without loading a new queue', async () => {
  const driver = await startRun([
    createDurationBlock('ABCD', 80),
    createSongCountBlock('E', 1),
  ]);
  const setQueue = jest.spyOn(driver.music.nativeModule, 'setQueue');
  await driver.advanceClock(5);

  await driver.sendCommand('skip');
  await driver.advanceClock(122);

  expect(driver.getPlayedTrackIds()).toEqual([...'ABCDE']);
  expect(setQueue).not.toHaveBeenCalled();
});

test('a system previous in a repeating block is followed when entry ids change', async () => {
  const driver = await startRun([createManualBlock('ABC')], {
    changesEntryIds: true,
  });
  await driver.advanceClock(31);

  await driver.performExternally(driver.music.pressSystemPrevious);

  expect(driver.getRun().cursor.entryIndex).toBe(0);
});

test('a seek to the last moment of a track continues with the next', async () => {
  const driver = await startRun([createSongCountBlock('ABC', 3)], {
    hasEntryGap: true,
  });
  await driver.advanceClock(5);

  driver.music.seekTo(29.95);
  await driver.advanceClock(2);

  expect([driver.getRun().status, driver.getRecordedTrackIds()]).toEqual([
    'playing',
    ['A'],
  ]);
});
