import {
  createDurationBlock,
  createManualBlock,
  createSongCountBlock,
  startTestRun,
} from './startTestRun';

const markUnplayable = (trackIds: string) => ({
  musicSettings: { unplayableTrackIds: [...trackIds] },
});

describe('an unplayable track', () => {
  test('is recorded as skipped with playedSec 0', async () => {
    const driver = await startTestRun(
      [createManualBlock('AB')],
      markUnplayable('A'),
    );
    expect(driver.getRun().playEvents).toMatchObject([
      { track: { id: 'A' }, playedSec: 0, skipped: true, unavailable: true },
    ]);
  });

  test('is logged', async () => {
    const driver = await startTestRun(
      [createManualBlock('AB')],
      markUnplayable('A'),
    );
    expect(await driver.getDiagnostics()).toContainEqual(
      expect.objectContaining({ message: 'Song unavailable' }),
    );
  });

  test('counts toward Song Count', async () => {
    const driver = await startTestRun(
      [createSongCountBlock('ABC', 2), createManualBlock('Z')],
      markUnplayable('B'),
    );
    await driver.advanceClock(240);
    expect(driver.getTrackId()).toBe('Z');
  });

  test('does not shorten a Duration block', async () => {
    const driver = await startTestRun(
      [createDurationBlock('ABC', 480), createManualBlock('Z')],
      markUnplayable('B'),
    );
    await driver.advanceClock(241);
    expect(driver.music.getCurrentTrack()?.id).toBe('C');
  });

  test.each([false, true])(
    'is not drawn from a pool again, with allowRepeats %s',
    async allowRepeats => {
      const driver = await startTestRun(
        [createSongCountBlock('ABCD', 30, { type: 'pool', allowRepeats })],
        markUnplayable('B'),
      );
      await driver.advanceClock(29 * 240);
      expect(
        driver.getRecordedTrackIds().filter(trackId => trackId === 'B'),
      ).toHaveLength(1);
    },
  );

  test('fails the run when it is the third in a row', async () => {
    const driver = await startTestRun(
      [createManualBlock('ABCDEF')],
      markUnplayable('BCDE'),
    );
    await driver.advanceClock(240);
    expect(driver.getRun()).toMatchObject({
      status: 'failed',
      failureReason: 'unplayableTracks',
    });
    expect(driver.getRecordedTrackIds()).toEqual(['A', 'B', 'C', 'D']);
    expect(driver.music.getStatus()).toBe('stopped');
  });

  test('fails the run on wake when it is the third in a row and fails again', async () => {
    const driver = await startTestRun(
      [createSongCountBlock('ABCD', 4)],
      markUnplayable('BCD'),
    );
    await driver.suspendFor(300);
    expect([
      driver.getRun().failureReason,
      driver.getRecordedTrackIds(),
    ]).toEqual(['unplayableTracks', ['A', 'B', 'C', 'D']]);
  });

  test('does not fail the run when a song played in between', async () => {
    const driver = await startTestRun(
      [createSongCountBlock('ABCDEF', 6)],
      markUnplayable('ABDE'),
    );
    await driver.advanceClock(480);
    expect(driver.getRun().status).toBe('ended');
  });
});

describe('a block whose only song is unplayable', () => {
  const blocks = [createDurationBlock('A', 600), createManualBlock('Z')];

  test('gives way to the next block', async () => {
    const driver = await startTestRun(blocks, markUnplayable('A'));
    expect([driver.getRun().status, driver.getPlayedTrackIds()]).toEqual([
      'playing',
      ['Z'],
    ]);
  });

  test('gives way to the next block in the middle of a run', async () => {
    const driver = await startTestRun(
      [createSongCountBlock('B', 1), ...blocks],
      markUnplayable('A'),
    );
    await driver.advanceClock(241);
    expect([
      driver.getTrackId(),
      driver.getRun().passedOverBlockIndexes,
    ]).toEqual(['Z', [1]]);
  });

  test('fails a run that has no other block', async () => {
    const driver = await startTestRun(blocks.slice(0, 1), markUnplayable('A'));
    expect(driver.getRun().failureReason).toBe('unplayableTracks');
  });
});

describe('a lost subscription', () => {
  async function loseSubscription() {
    const driver = await startTestRun([createManualBlock('AB')]);
    await driver.advanceClock(250);
    await driver.performExternally(() =>
      driver.music.configure({ subscriptionStatus: 'inactive' }),
    );
    return driver;
  }

  test('fails the run, and History keeps its PlayEvents', async () => {
    const driver = await loseSubscription();
    expect(
      await driver.modules.history.getRun(driver.getRun().id),
    ).toMatchObject({
      state: 'failed',
      failureReason: 'subscriptionLost',
      playEvents: [{ playedSec: 240 }, { playedSec: 10 }],
    });
  });

  test('logs an auth event', async () => {
    const driver = await loseSubscription();
    expect(await driver.getDiagnostics()).toContainEqual(
      expect.objectContaining({
        kind: 'auth',
        context: expect.objectContaining({ runId: driver.getRun().id }),
      }),
    );
  });

  test('fails the run on wake if it happened during a suspension', async () => {
    const driver = await startTestRun([createManualBlock('A')]);
    await driver.suspendApp();
    driver.music.configure({ subscriptionStatus: 'inactive' });
    await driver.unlockPhone();
    await driver.advanceClock(1);
    expect(driver.getRun().failureReason).toBe('subscriptionLost');
  });
});

describe('a player error', () => {
  test('pauses the run when a queue fails to load, and play retries', async () => {
    const driver = await startTestRun([
      createManualBlock('A'),
      createManualBlock('Z'),
    ]);
    jest
      .spyOn(driver.music, 'loadQueue')
      .mockRejectedValueOnce(new Error('timeout'));
    await driver.sendCommand('nextBlock');
    const { pauseReason } = driver.getRun();
    await driver.sendCommand('play');
    expect([pauseReason, driver.music.getCurrentTrack()?.id]).toEqual([
      'playerError',
      'Z',
    ]);
  });

  test('pauses the run at its song when the player stops unexpectedly', async () => {
    const driver = await startTestRun([createSongCountBlock('ABC', 3)]);
    await driver.advanceClock(250);
    await driver.performExternally(driver.music.terminatePlayer);
    expect([driver.getRun().pauseReason, driver.getTrackId()]).toEqual([
      'playerError',
      'B',
    ]);
  });

  test('loads the right song at the next boundary when the upcoming entries cannot be replaced', async () => {
    const driver = await startTestRun([
      createDurationBlock('ABC', 480),
      createManualBlock('Z'),
    ]);
    jest
      .spyOn(driver.music, 'replaceUpcomingEntries')
      .mockRejectedValue(new Error('timeout'));
    await driver.sendCommand('skip');
    await driver.advanceClock(241);
    expect([
      driver.getRecordedTrackIds(),
      driver.music.getCurrentTrack()?.id,
    ]).toEqual([['A', 'B'], 'C']);
  });
});
