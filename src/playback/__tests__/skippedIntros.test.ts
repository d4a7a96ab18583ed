import { createSongCountBlock, startTestRun } from './startTestRun';

describe('a block that skips intros', () => {
  const blocks = [createSongCountBlock('AB', 2, { skipsIntros: true })];

  test.each([false, true])(
    'plays the shortened lengths, with ignoresStartTime %s',
    async ignoresStartTime => {
      const driver = await startTestRun(blocks, {
        musicSettings: { ignoresStartTime },
      });

      await driver.advanceClock(421);

      expect(driver.getRun()).toMatchObject({
        status: 'ended',
        playEvents: [
          { startSec: 30, playedSec: 210 },
          { startSec: 30, playedSec: 210 },
        ],
      });
    },
  );

  test('does not take the silence after its end for a skipped intro', async () => {
    const driver = await startTestRun(blocks);

    await driver.suspendFor(420 + 30);

    expect(driver.getProgress().elapsedSec).toBe(420);
  });

  test('restarts a track at its start position', async () => {
    const driver = await startTestRun(blocks);
    await driver.advanceClock(20);

    await driver.sendCommand('previous');

    expect(driver.music.getPositionSec()).toBe(30);
  });

  test('is replayed from the recorded start positions', async () => {
    const driver = await startTestRun(blocks);
    await driver.suspendFor(500);

    await driver.modules.playback.startReplay(driver.getRun().id);
    await driver.suspendFor(500);

    expect(driver.music.getPlayLog().slice(2)).toMatchObject([
      { startSec: 30 },
      { startSec: 30 },
    ]);
  });
});
