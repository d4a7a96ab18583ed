import {
  createDurationBlock,
  createFinishSignalBlock,
  createManualBlock,
  createSongCountBlock,
  startTestRun,
} from './startTestRun';

describe.each(['nextBlock', 'finish'] as const)('Undo after %s', action => {
  async function leaveBlock(delaySec: number) {
    const driver = await startTestRun([
      createFinishSignalBlock('ABC'),
      createManualBlock('Z'),
    ]);
    await driver.advanceClock(300);
    await driver.sendCommand(action);
    await driver.advanceClock(delaySec);
    await driver.sendCommand('undo');
    return driver;
  }

  test('returns to the track, position and time that were left', async () => {
    const driver = await leaveBlock(9);

    expect([
      driver.music.getCurrentTrack()?.id,
      driver.music.getPositionSec(),
    ]).toEqual(['B', 60]);
    expect(driver.getProgress()).toMatchObject({
      elapsedSec: 300,
      blockElapsedSec: 300,
    });
  });

  test('leaves no trace of the other block', async () => {
    const driver = await leaveBlock(9);

    await driver.sendCommand('end');

    expect(driver.getRecordedTrackIds()).toEqual(['A', 'B']);
  });

  test('has no effect after 10 s', async () => {
    expect((await leaveBlock(10)).getBlockIndex()).toBe(1);
  });
});

describe('a jump', () => {
  const blocks = [
    createDurationBlock('AB', 300),
    createSongCountBlock('CD', 2),
    createManualBlock('Z'),
  ];

  test('back starts that block afresh', async () => {
    const driver = await startTestRun(blocks);
    await driver.advanceClock(320);

    await driver.sendCommand('jumpToBlock', { blockIndex: 0 });

    expect([
      driver.music.getCurrentTrack()?.id,
      driver.getProgress().blockRemainingSec,
    ]).toEqual(['A', 300]);
  });

  test('to the current block restarts it', async () => {
    const driver = await startTestRun(blocks);
    await driver.advanceClock(20);

    await driver.sendCommand('jumpToBlock', { blockIndex: 0 });

    expect([
      driver.music.getPositionSec(),
      driver.getProgress().blockRemainingSec,
    ]).toEqual([0, 300]);
  });

  test('ahead plays nothing of the blocks in between', async () => {
    const driver = await startTestRun(blocks);

    await driver.sendCommand('jumpToBlock', { blockIndex: 2 });

    expect(driver.getPlayedTrackIds()).toEqual(['A', 'Z']);
  });

  async function visitFirstBlockTwice() {
    const driver = await startTestRun(blocks);
    await driver.advanceClock(20);
    await driver.sendCommand('nextBlock');
    await driver.advanceClock(20);
    await driver.sendCommand('jumpToBlock', { blockIndex: 0 });
    await driver.advanceClock(20);
    await driver.sendCommand('end');
    return driver;
  }

  test('is recorded as another visit', async () => {
    const driver = await visitFirstBlockTwice();

    expect(
      driver
        .getRun()
        .playEvents.map(({ blockIndex, visitIndex }) => [
          blockIndex,
          visitIndex,
        ]),
    ).toEqual([
      [0, 0],
      [1, 1],
      [0, 2],
    ]);
  });

  test('is replayed in the order of the visits', async () => {
    const driver = await visitFirstBlockTwice();

    await driver.modules.playback.startReplay(driver.getRun().id);
    await driver.suspendFor(800);

    expect(driver.getRecordedTrackIds()).toEqual(['A', 'C', 'A']);
  });
});

describe('+1 min', () => {
  const blocks = [
    createDurationBlock('A', 60, { isExact: true }),
    createManualBlock('Z'),
  ];

  test.each(['advanceClock', 'suspendFor'] as const)(
    'extends the block with the same track (%s)',
    async passTime => {
      const driver = await startTestRun(blocks);
      await driver.advanceClock(50);

      await driver.sendCommand('addMinute');
      await driver[passTime](75);

      expect(driver.getRun().playEvents).toMatchObject([
        { track: { id: 'A' }, playedSec: 120 },
      ]);
    },
  );

  test('is kept across a relaunch', async () => {
    const driver = await startTestRun(blocks);
    await driver.sendCommand('addMinute');

    await driver.relaunch();

    expect(driver.getProgress().blockRemainingSec).toBe(120);
  });

  test('does not change the session', async () => {
    const driver = await startTestRun(blocks);

    await driver.sendCommand('addMinute');

    expect(
      (await driver.modules.sessions.getSession('session')).blocks[0].endValue,
    ).toBe(60);
  });
});
