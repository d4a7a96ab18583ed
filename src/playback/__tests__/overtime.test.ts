import { isRunActive } from '../models/runState';
import { createSongCountBlock, startTestRun } from './startTestRun';

describe('Keep playing at the end', () => {
  const startRun = () =>
    startTestRun([createSongCountBlock('ABCD', 2)], {
      session: { continuesAfterEnd: true },
    });

  test.each(['advanceClock', 'suspendFor'] as const)(
    'continues the last block’s music as Overtime (%s)',
    async passTime => {
      const driver = await startRun();

      await driver[passTime](500);

      expect([
        isRunActive(driver.getRun()),
        driver.getTrackId(),
        driver.getRun().plan.blocks[1].name,
      ]).toEqual([true, 'C', 'Overtime']);
    },
  );

  test('leaves Overtime out of a run that did not reach it', async () => {
    const driver = await startRun();

    await driver.sendCommand('end');

    expect(
      (await driver.modules.history.getRun(driver.getRun().id)).blocks,
    ).toHaveLength(1);
  });
});
