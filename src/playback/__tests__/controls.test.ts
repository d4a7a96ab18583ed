import {
  createDurationBlock,
  createManualBlock,
  createSongCountBlock,
  startTestRun,
} from './startTestRun';

describe('previous', () => {
  test('restarts the song after its first 3 s', async () => {
    const driver = await startTestRun([createSongCountBlock('ABC', 3)]);
    await driver.advanceClock(244);
    await driver.sendCommand('previous');
    expect(driver.getTrackId()).toBe('B');
    expect(driver.getProgress()).toMatchObject({
      positionSec: 0,
      blockTrackCount: 1,
      elapsedSec: 244,
    });
  });

  test('returns to the previous song within the first 3 s, and lowers the song count', async () => {
    const driver = await startTestRun([createSongCountBlock('ABC', 3)]);
    await driver.advanceClock(242);
    await driver.sendCommand('previous');
    expect([driver.getTrackId(), driver.getProgress().blockTrackCount]).toEqual(
      ['A', 0],
    );
  });

  test('records a new PlayEvent for the song that it returns to', async () => {
    const driver = await startTestRun([createSongCountBlock('AB', 2)]);
    await driver.advanceClock(242);
    await driver.sendCommand('previous');
    await driver.advanceClock(480);
    expect(driver.getRecordedTrackIds()).toEqual(['A', 'B', 'A', 'B']);
  });

  test("restarts a block's first song", async () => {
    const driver = await startTestRun([
      createSongCountBlock('A', 1),
      createManualBlock('YZ'),
    ]);
    await driver.advanceClock(242);
    await driver.sendCommand('previous');
    expect([driver.getTrackId(), driver.getProgress().positionSec]).toEqual([
      'Y',
      0,
    ]);
  });

  test('passes over an unavailable song', async () => {
    const driver = await startTestRun([createManualBlock('ABC')], {
      musicSettings: { unplayableTrackIds: ['B'] },
    });
    await driver.advanceClock(241);
    await driver.sendCommand('previous');
    expect(driver.music.getCurrentTrack()?.id).toBe('A');
  });
});

test('a system previous after the app’s own goes back one more song', async () => {
  const driver = await startTestRun([createSongCountBlock('ABC', 3)]);
  await driver.advanceClock(481);
  await driver.sendCommand('previous');
  await driver.performExternally(driver.music.pressSystemPrevious);
  expect(driver.getTrackId()).toBe('A');
});

describe('while paused', () => {
  test.each(['play', 'skip', 'previous', 'nextBlock'] as const)(
    '%s continues the music',
    async action => {
      const driver = await startTestRun([
        createManualBlock('AB'),
        createManualBlock('Z'),
      ]);
      await driver.sendCommand('pause');
      await driver.sendCommand(action);
      expect([driver.getRun().status, driver.music.getStatus()]).toEqual([
        'playing',
        'playing',
      ]);
    },
  );
});

describe('system controls', () => {
  test('next records a skip', async () => {
    const driver = await startTestRun([createSongCountBlock('ABC', 3)]);
    await driver.advanceClock(12);
    await driver.performExternally(driver.music.pressSystemNext);
    expect(driver.getRun().playEvents).toMatchObject([
      { track: { id: 'A' }, playedSec: 12, skipped: true },
    ]);
  });

  test('next does not end a Duration block before its time', async () => {
    const driver = await startTestRun([
      createDurationBlock('AB', 200),
      createManualBlock('Z'),
    ]);
    await driver.advanceClock(10);
    await driver.performExternally(driver.music.pressSystemNext);
    expect([
      driver.getBlockIndex(),
      driver.music.getCurrentTrack()?.id,
    ]).toEqual([0, 'B']);
  });

  test('next does not end the run before its last Duration block is over', async () => {
    const driver = await startTestRun([createDurationBlock('AB', 200)]);
    await driver.advanceClock(10);
    await driver.performExternally(driver.music.pressSystemNext);
    expect(driver.music.getCurrentTrack()?.id).toBe('B');
  });

  test('previous lowers the song count', async () => {
    const driver = await startTestRun([createSongCountBlock('ABC', 3)]);
    await driver.advanceClock(242);
    await driver.performExternally(driver.music.pressSystemPrevious);
    expect([driver.getTrackId(), driver.getProgress().blockTrackCount]).toEqual(
      ['A', 0],
    );
  });

  test("previous across a block boundary returns to the active block's first song", async () => {
    const driver = await startTestRun([
      createSongCountBlock('A', 1),
      createManualBlock('YZ'),
    ]);
    await driver.advanceClock(242);
    await driver.performExternally(driver.music.pressSystemPrevious);
    expect([
      driver.getBlockIndex(),
      driver.music.getCurrentTrack()?.id,
    ]).toEqual([1, 'Y']);
  });

  test('previous while paused stays paused, and play continues the run', async () => {
    const driver = await startTestRun([
      createSongCountBlock('A', 1),
      createManualBlock('YZ'),
    ]);
    await driver.advanceClock(242);
    await driver.performExternally(driver.music.pressSystemPause);
    await driver.performExternally(driver.music.pressSystemPrevious);
    const statusAfterPrevious = driver.getRun().status;
    await driver.performExternally(driver.music.pressSystemPlay);
    expect([
      statusAfterPrevious,
      driver.getRun().status,
      driver.music.getCurrentTrack()?.id,
    ]).toEqual(['paused', 'playing', 'Y']);
  });

  test('a seek does not count as playing time', async () => {
    const driver = await startTestRun([createDurationBlock('ABC', 600)]);
    await driver.advanceClock(10);
    await driver.performExternally(() => driver.music.seekTo(200));
    expect(driver.getProgress()).toMatchObject({
      positionSec: 200,
      blockRemainingSec: 590,
    });
  });

  test('pause and play are mirrored to the run', async () => {
    const driver = await startTestRun([createManualBlock('A')]);
    await driver.performExternally(driver.music.pressSystemPause);
    const statusAfterPause = driver.getRun().status;
    await driver.performExternally(driver.music.pressSystemPlay);
    expect([statusAfterPause, driver.getRun().status]).toEqual([
      'paused',
      'playing',
    ]);
  });

  test('an interruption stops the clock until the player continues', async () => {
    const driver = await startTestRun([createManualBlock('A')]);
    await driver.advanceClock(20);
    await driver.performExternally(driver.music.pressSystemPause);
    await driver.advanceClock(600);
    expect([driver.getRun().status, driver.getProgress().elapsedSec]).toEqual([
      'paused',
      20,
    ]);
  });
});

describe('a track from outside the plan', () => {
  async function playExternalTrack() {
    const driver = await startTestRun([createManualBlock('AB')]);
    await driver.advanceClock(32);
    await driver.performExternally(() =>
      driver.music.playExternalTrack('Podcast'),
    );
    return driver;
  }

  test('is logged', async () => {
    const driver = await playExternalTrack();
    expect(await driver.getDiagnostics()).toContainEqual(
      expect.objectContaining({
        kind: 'playback',
        context: expect.objectContaining({ title: 'Podcast' }),
      }),
    );
  });

  test('pauses the run and keeps playing', async () => {
    const driver = await playExternalTrack();
    expect([driver.getRun().pauseReason, driver.music.getStatus()]).toEqual([
      'externalTrack',
      'playing',
    ]);
  });

  test('gives way to the planned song and position on the next command', async () => {
    const driver = await playExternalTrack();
    await driver.advanceClock(100);
    await driver.sendCommand('play');
    expect([
      driver.music.getCurrentTrack()?.id,
      driver.getProgress().positionSec,
    ]).toEqual(['A', 32]);
  });
});
