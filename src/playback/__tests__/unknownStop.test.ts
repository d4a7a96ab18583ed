import {
  applyStopChoice,
  getDefaultStopChoice,
} from '../models/unobservedStop';
import {
  createSongCountBlock,
  startTestRun,
  type RunDriver,
} from './startTestRun';

const fourBlocks = [...'ABC']
  .map(id => createSongCountBlock(id, 1))
  .concat(createSongCountBlock('DE', 2));

const interruptions = {
  async 'another track takes the player'(driver: RunDriver) {
    driver.music.playExternalTrack('Podcast');
    await driver.unlockPhone();
  },
  'the app is terminated': (driver: RunDriver) => driver.relaunch(),
};

/** Suspends the app at 0:10, and interrupts the run `suspendedSec` later. */
async function interruptRun(
  suspendedSec: number,
  interrupt = interruptions['the app is terminated'],
) {
  const driver = await startTestRun(fourBlocks);
  await driver.advanceClock(10);
  await driver.suspendApp();
  await driver.advanceClock(suspendedSec);
  await interrupt(driver);
  return driver;
}

const getPreselectedRun = ({ getRun }: RunDriver) =>
  applyStopChoice(getRun(), getDefaultStopChoice(getRun()));

describe.each(Object.entries(interruptions))(
  'after 12 suspended minutes, when %s',
  (_name, interrupt) => {
    test('the run asks where it stopped', async () => {
      const driver = await interruptRun(720, interrupt);

      expect(driver.getRun()).toMatchObject({
        status: 'paused',
        pauseReason: 'unknownStop',
      });
    });

    test('block 4 is preselected', async () => {
      const driver = await interruptRun(720, interrupt);

      expect(getPreselectedRun(driver).cursor.blockIndex).toBe(3);
    });

    test('Resume without an answer continues at the estimate', async () => {
      const driver = await interruptRun(720, interrupt);

      await driver.sendCommand('play');

      expect([
        driver.music.getCurrentTrack()?.id,
        driver.music.getPositionSec(),
      ]).toEqual(['D', 10]);
    });

    test('End without an answer saves the estimate', async () => {
      const driver = await interruptRun(720, interrupt);

      await driver.sendCommand('end');

      const [run] = await driver.modules.history.readAllRuns();
      expect(run.playEvents).toMatchObject(
        [240, 240, 240, 10].map(playedSec => ({ playedSec, estimated: true })),
      );
    });
  },
);

test('the other track keeps playing while the run asks', async () => {
  const driver = await interruptRun(
    720,
    interruptions['another track takes the player'],
  );

  expect([
    driver.music.getCurrentTrack()?.id,
    driver.music.getStatus(),
  ]).toEqual(['Podcast', 'playing']);
});

test('the estimate can be that the run finished', async () => {
  const driver = await interruptRun(3600);

  expect(getPreselectedRun(driver)).toMatchObject({
    status: 'ended',
    playEvents: { length: 5 },
  });
});

test('the estimate stays the same at a later launch', async () => {
  const driver = await interruptRun(720);

  await driver.relaunch(3600);

  expect(getPreselectedRun(driver).cursor.blockIndex).toBe(3);
});

test('the last observed point records nothing more', async () => {
  const driver = await interruptRun(720);

  await driver.sendCommand('chooseStop', { choice: { kind: 'lastObserved' } });
  await driver.sendCommand('play');

  expect([
    driver.getTrackId(),
    driver.music.getPositionSec(),
    driver.getRecordedTrackIds(),
  ]).toEqual(['A', 10, []]);
});

test.each([
  {
    name: 'before the estimate',
    suspendedSec: 720,
    blockIndex: 2,
    expectedIds: ['A', 'B'],
  },
  {
    name: 'after the estimate',
    suspendedSec: 300,
    blockIndex: 3,
    expectedIds: ['A', 'B'],
  },
  {
    name: 'that was last observed',
    suspendedSec: 720,
    blockIndex: 0,
    expectedIds: ['A'],
  },
])(
  'a chosen block $name starts afresh',
  async ({ suspendedSec, blockIndex, expectedIds }) => {
    const driver = await interruptRun(suspendedSec);

    await driver.sendCommand('chooseStop', {
      choice: { kind: 'block', blockIndex },
    });

    expect([
      driver.getBlockIndex(),
      driver.getProgress().positionSec,
      driver.getRecordedTrackIds(),
    ]).toEqual([blockIndex, 0, expectedIds]);
  },
);

test('an answer alone starts no sound', async () => {
  const driver = await interruptRun(720);

  await driver.sendCommand('chooseStop', { choice: { kind: 'estimate' } });

  expect(driver.music.getStatus()).toBe('stopped');
});

test('a paused run that the lock screen rewound preselects its first track', async () => {
  const driver = await startTestRun([
    createSongCountBlock('ABCDEFGHIJKLMNO', 15),
  ]);
  await driver.advanceClock(60);
  await driver.performExternally(driver.music.pressSystemPause);
  await driver.suspendApp();
  driver.music.pressSystemPrevious();
  await driver.advanceClock(3600);

  await driver.unlockPhone();

  expect(getPreselectedRun(driver)).toMatchObject({
    status: 'paused',
    cursor: { entryIndex: 0 },
    playEvents: [],
  });
});
