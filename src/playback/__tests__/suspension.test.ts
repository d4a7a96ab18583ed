import { TEST_START_MS } from '../../../dev/testing/testData';
import { planQueue } from '../models/queuePlan';
import {
  createDurationBlock,
  createManualBlock,
  createSongCountBlock,
  startTestRun,
  type RunDriver,
} from './startTestRun';

describe('while the app is suspended', () => {
  test('P8: the player crosses blocks, and the wake records the songs that it played', async () => {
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

  test('the player cuts a Duration block by itself', async () => {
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

  test('a run that ends gets the time of its end, not of the wake', async () => {
    const driver = await startTestRun([createSongCountBlock('AB', 2)]);
    await driver.suspendFor(7200);
    const record = await driver.modules.history.getRun(driver.getRun().id);
    expect(record?.endedAt).toBe(TEST_START_MS + 480_000);
  });

  test('a skip does not inflate the elapsed time', async () => {
    const driver = await startTestRun([createManualBlock('ABC')]);
    await driver.suspendDuring(() => {
      driver.services.clock.jumpBy(30_000);
      driver.music.pressSystemNext();
      driver.services.clock.jumpBy(50_000);
    });
    expect(driver.getProgress().elapsedSec).toBe(80);
  });

  test('a pause does not count as playing time', async () => {
    const driver = await startTestRun([createManualBlock('ABC')]);
    await driver.suspendDuring(() => {
      driver.services.clock.jumpBy(300_000);
      driver.music.pressSystemPause();
      driver.services.clock.jumpBy(900_000);
    });
    expect([driver.getRun().status, driver.getProgress().elapsedSec]).toEqual([
      'paused',
      300,
    ]);
  });

  test('an exhausted queue window continues on wake', async () => {
    const driver = await startTestRun([createSongCountBlock('ABC', 150)]);
    await driver.suspendFor(101 * 240);
    expect([
      driver.getProgress().blockSongCount,
      driver.music.getCurrentTrack()?.id,
    ]).toEqual([100, 'B']);
  });
});

describe('after the app is terminated', () => {
  const listUpcomingTrackIds = (driver: RunDriver) =>
    planQueue(driver.getRun()).map(({ track }) => track.id);

  async function startInThirdSongOfSecondBlock() {
    const driver = await startTestRun([
      createSongCountBlock('A', 1),
      createSongCountBlock('BCDEFGH', 12, { type: 'pool' }),
    ]);
    await driver.advanceClock(3 * 240 + 42);
    return driver;
  }

  test('P4: two launches offer the same song and the same remaining order', async () => {
    const driver = await startInThirdSongOfSecondBlock();
    const expectedTrackIds = listUpcomingTrackIds(driver);
    await driver.relaunch();
    await driver.relaunch();
    expect(driver.getRun()).toMatchObject({
      pauseReason: 'terminated',
      cursor: { blockIndex: 1, songIndex: 2 },
    });
    expect(listUpcomingTrackIds(driver)).toEqual(expectedTrackIds);
  });

  test('P4: History has one run once it ends', async () => {
    const driver = await startInThirdSongOfSecondBlock();
    await driver.relaunch();
    await driver.relaunch();
    await driver.sendCommand('end');
    await driver.relaunch();
    expect(await driver.modules.history.readAllRuns()).toHaveLength(1);
    expect(driver.getRun()).toBeNull();
  });

  test('Resume continues at the same position, and the time in between does not count', async () => {
    const driver = await startInThirdSongOfSecondBlock();
    await driver.relaunch(3600);
    await driver.sendCommand('play');
    expect(driver.getProgress()).toMatchObject({
      positionSec: 42,
      elapsedSec: 762,
    });
    expect((await driver.music.getPlayerSnapshot()).positionSec).toBe(42);
  });

  test('a crash loses at most 5 s of the position', async () => {
    const driver = await startInThirdSongOfSecondBlock();
    driver.modules.stop();
    await driver.relaunch();
    expect(driver.getProgress().positionSec).toBe(40);
  });
});
