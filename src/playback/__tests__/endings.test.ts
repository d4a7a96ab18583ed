import { createTestTrack } from '../../../dev/testing/testData';
import {
  createDurationBlock,
  createFinishSignalBlock,
  createManualBlock,
  createSongCountBlock,
  startTestRun,
} from './startTestRun';

describe('Song Count', () => {
  test('advances after endValue songs finish', async () => {
    const driver = await startTestRun([
      createSongCountBlock('ABC', 2),
      createManualBlock('Z'),
    ]);
    await driver.advanceClock(480);
    expect(driver.getRecordedTrackIds()).toEqual(['A', 'B']);
    expect(driver.getTrackId()).toBe('Z');
  });

  test('counts a skipped song', async () => {
    const driver = await startTestRun([
      createSongCountBlock('ABC', 2),
      createManualBlock('Z'),
    ]);
    await driver.sendCommand('skip');
    await driver.sendCommand('skip');
    expect(driver.music.getCurrentTrack()?.id).toBe('Z');
  });

  test('repeats a Fixed block from its start when it runs out', async () => {
    const driver = await startTestRun([createSongCountBlock('AB', 5)]);
    await driver.advanceClock(5 * 240);
    expect(driver.getRecordedTrackIds()).toEqual(['A', 'B', 'A', 'B', 'A']);
  });

  test('plays a song that a Fixed block holds twice at both positions', async () => {
    const driver = await startTestRun([createSongCountBlock('ABAC', 4)]);
    await driver.advanceClock(4 * 240);
    expect(driver.getRecordedTrackIds()).toEqual(['A', 'B', 'A', 'C']);
  });
});

describe('Duration', () => {
  test('plays out a song that has 60 s left when the time is reached', async () => {
    const driver = await startTestRun([
      createDurationBlock('AB', 180),
      createManualBlock('Z'),
    ]);
    await driver.advanceClock(241);
    expect(driver.getRun().playEvents).toMatchObject([{ playedSec: 240 }]);
    expect(driver.getTrackId()).toBe('Z');
  });

  test('cuts a song that has 61 s left, 3 s after the time is reached', async () => {
    const driver = await startTestRun([
      createDurationBlock('AB', 179),
      createManualBlock('Z'),
    ]);
    await driver.advanceClock(183);
    expect(driver.getRun().playEvents).toMatchObject([
      { playedSec: 182, skipped: false },
    ]);
    expect(driver.getTrackId()).toBe('Z');
  });

  test('ducks the music only during the fade', async () => {
    const driver = await startTestRun([
      createDurationBlock('A', 62),
      createManualBlock('Z'),
    ]);
    const duckedStates = [];
    for (const stepSec of [61.9, 0.2, 2.8, 0.2]) {
      await driver.advanceClock(stepSec);
      duckedStates.push(driver.services.audioSession.isDucked);
    }
    expect(duckedStates).toEqual([false, true, true, false]);
  });

  test('cuts a track of unknown duration 60 s after the time is reached', async () => {
    const driver = await startTestRun(
      [createDurationBlock('L', 300), createManualBlock('Z')],
      {
        catalog: {
          tracks: [
            createTestTrack('L', { durationSec: 3600 }),
            createTestTrack('Z'),
          ],
          playlists: [],
        },
        musicSettings: { unknownDurationTrackIds: ['L'] },
      },
    );
    await driver.advanceClock(361);
    expect(driver.getTrackId()).toBe('Z');
  });

  test('advances on a skip after the time is reached', async () => {
    const driver = await startTestRun([
      createDurationBlock('AB', 200),
      createManualBlock('Z'),
    ]);
    await driver.advanceClock(210);
    await driver.sendCommand('skip');
    expect(driver.getTrackId()).toBe('Z');
  });

  test('stays in the block when its last planned song is skipped early', async () => {
    const driver = await startTestRun([
      createDurationBlock('AB', 200),
      createManualBlock('Z'),
    ]);
    await driver.advanceClock(10);
    await driver.sendCommand('skip');
    expect(driver.music.getCurrentTrack()?.id).toBe('B');
    expect(driver.getProgress().blockRemainingSec).toBe(190);
  });

  test('moves the cut when a skip changes the time left', async () => {
    const driver = await startTestRun([
      createDurationBlock('ABC', 300),
      createManualBlock('Z'),
    ]);
    await driver.advanceClock(10);
    await driver.sendCommand('skip');
    await driver.advanceClock(300);
    expect(
      driver.getRun().playEvents.map(({ playedSec }) => playedSec),
    ).toEqual([10, 240, 53]);
  });

  test('counts the time played before a restart', async () => {
    const driver = await startTestRun([
      createDurationBlock('A', 120),
      createManualBlock('Z'),
    ]);
    await driver.advanceClock(100);
    await driver.sendCommand('previous');
    await driver.advanceClock(24);
    expect(driver.getRun().playEvents).toMatchObject([{ playedSec: 123 }]);
  });

  test('takes the time from the clock, and does not count a pause', async () => {
    const driver = await startTestRun([createDurationBlock('A', 120)]);
    driver.services.clock.jumpBy(40_000);
    expect(driver.getProgress().blockRemainingSec).toBe(80);
    await driver.sendCommand('pause');
    await driver.advanceClock(30);
    expect(driver.getProgress().blockRemainingSec).toBe(80);
  });

  describe('during a fade', () => {
    async function startFade() {
      const driver = await startTestRun([
        createDurationBlock('A', 60),
        createManualBlock('Y'),
        createManualBlock('Z'),
      ]);
      await driver.advanceClock(61);
      return driver;
    }

    test('pause restores the volume', async () => {
      const driver = await startFade();
      await driver.sendCommand('pause');
      expect(driver.services.audioSession.isDucked).toBe(false);
    });

    test('pause and play advance one block, at normal volume', async () => {
      const driver = await startFade();
      await driver.sendCommand('pause');
      await driver.sendCommand('play');
      await driver.advanceClock(10);
      expect([
        driver.getBlockIndex(),
        driver.services.audioSession.isDucked,
      ]).toEqual([1, false]);
    });

    test('next block advances one block, at normal volume', async () => {
      const driver = await startFade();
      await driver.sendCommand('nextBlock');
      await driver.advanceClock(10);
      expect([
        driver.getBlockIndex(),
        driver.services.audioSession.isDucked,
      ]).toEqual([1, false]);
    });

    test('next block is ignored if the fade has just advanced the block', async () => {
      const driver = await startFade();
      driver.services.clock.jumpBy(2500);
      await driver.sendCommand('nextBlock');
      expect(driver.getBlockIndex()).toBe(1);
    });
  });
});

describe('Manual', () => {
  test('keeps playing beyond the first queue window', async () => {
    const driver = await startTestRun([
      createManualBlock('AB'),
      createManualBlock('Z'),
    ]);
    for (let hour = 0; hour < 8; hour += 1) await driver.suspendFor(3600);
    expect(driver.getRun()).toMatchObject({
      status: 'playing',
      cursor: { blockIndex: 0, entryIndex: 120 },
    });
  });

  test('advances on next block', async () => {
    const driver = await startTestRun([
      createManualBlock('A'),
      createManualBlock('Z'),
    ]);
    await driver.sendCommand('nextBlock');
    expect(driver.music.getCurrentTrack()?.id).toBe('Z');
  });

  test('ignores finish', async () => {
    const driver = await startTestRun([
      createManualBlock('A'),
      createManualBlock('Z'),
    ]);
    await driver.sendCommand('finish');
    expect(driver.getBlockIndex()).toBe(0);
  });
});

describe('Finish Signal', () => {
  test.each(['finish', 'nextBlock'] as const)(
    'advances on %s',
    async action => {
      const driver = await startTestRun([
        createFinishSignalBlock('A'),
        createManualBlock('Z'),
      ]);
      await driver.advanceClock(600);
      await driver.sendCommand(action);
      expect(driver.music.getCurrentTrack()?.id).toBe('Z');
    },
  );

  test('advances once on a double press', async () => {
    const driver = await startTestRun([
      createFinishSignalBlock('A'),
      createFinishSignalBlock('B'),
      createManualBlock('Z'),
    ]);
    await Promise.all([
      driver.sendCommand('finish'),
      driver.sendCommand('finish'),
    ]);
    expect(driver.getBlockIndex()).toBe(1);
  });
});

describe('block change', () => {
  test.each([
    [true, ['success']],
    [false, []],
  ])(
    'with isForeground %s triggers the haptics %j',
    async (isForeground, expectedKinds) => {
      const driver = await startTestRun([
        createSongCountBlock('A', 1),
        createManualBlock('Z'),
      ]);
      driver.services.lifecycle.setForeground(isForeground);
      await driver.advanceClock(241);
      expect(driver.services.haptics.triggeredKinds).toEqual(expectedKinds);
    },
  );
});
