import fc from 'fast-check';

import type { TestBlockFields } from '../../../dev/testing/testData';
import type { Track } from '../../services/musicProvider';
import { isRunActive } from '../models/runState';
import {
  createCatalog,
  createVariedTracks,
  endAfterTracks,
  endingArbitrary,
  listAdjacentDuplicates,
  listDuplicates,
  listEarlyRepeats,
  listIds,
  orderedSource,
  repeatBlocks,
  shuffledSource,
} from './songOrderScenario';
import { startTestRun, type RunDriver } from './startTestRun';

const ROUND_COUNT = 4;

const userActions: Record<string, (driver: RunDriver) => Promise<unknown>> = {
  listen: driver => driver.advanceClock(170),
  skip: driver => driver.sendCommand('skip'),
  nextBlock: driver => driver.sendCommand('nextBlock'),
  addMinute: driver => driver.sendCommand('addMinute'),
  previousBlock: driver =>
    driver.sendCommand('jumpToBlock', {
      blockIndex: Math.max(0, driver.getBlockIndex() - 1),
    }),
  suspend: driver => driver.suspendFor(700),
  async resume(driver) {
    await driver.relaunch();
    await driver.sendCommand('play');
  },
};

/** Performs random actions in runs of rounds on `source`, and passes the recorded tracks to `assertRule`. */
function checkRuns(
  {
    source = shuffledSource,
    tracks = createVariedTracks(1, 120, 5),
    maxBlockCount = 2,
    actionNames = Object.keys(userActions),
  },
  assertRule: (playedTracks: Track[]) => void,
) {
  const property = fc.asyncProperty(
    fc.array(endingArbitrary, { minLength: 1, maxLength: maxBlockCount }),
    fc.array(fc.constantFrom(...actionNames), { minLength: 4, maxLength: 9 }),
    fc.nat(1000),
    async (endings, actions, seed) => {
      const driver = await startTestRun(
        endings.map((ending): TestBlockFields => ({ ...source, ...ending })),
        {
          catalog: createCatalog(tracks),
          seed,
          session: repeatBlocks(endings.length, ROUND_COUNT),
        },
      );
      for (const action of actions) {
        await driver.advanceClock(5);
        if (isRunActive(driver.getRun())) await userActions[action]!(driver);
      }
      await driver.suspendFor(1500);
      driver.modules.stop();
      assertRule(driver.getRun().playEvents.map(({ track }) => track));
    },
  );
  return fc.assert(property, { seed: 1, numRuns: 25, endOnFailure: true });
}

describe('after skips, jumps, suspensions and Resume', () => {
  test('no song plays twice', () =>
    checkRuns({}, playedTracks =>
      expect(listDuplicates(listIds(playedTracks))).toEqual([]),
    ));

  test('no artist plays twice in a row', () =>
    checkRuns({}, playedTracks =>
      expect(
        listAdjacentDuplicates(playedTracks.map(({ artist }) => artist)),
      ).toEqual([]),
    ));

  test('the rounds of a small pool repeat no song until all have played', () =>
    checkRuns(
      { maxBlockCount: 1, tracks: createVariedTracks(1, 5) },
      playedTracks =>
        expect(listEarlyRepeats(listIds(playedTracks), 5)).toEqual([]),
    ));

  test('pools with repeats never play a song twice in a row', () =>
    checkRuns(
      {
        source: { type: 'pool', allowRepeats: true, trackIds: ['0', '1', '2'] },
      },
      playedTracks =>
        expect(listAdjacentDuplicates(listIds(playedTracks))).toEqual([]),
    ));

  test('blocks on one ordered playlist play it without a gap', () =>
    checkRuns(
      {
        source: orderedSource,
        actionNames: ['listen', 'skip', 'nextBlock', 'suspend', 'resume'],
      },
      playedTracks =>
        expect(listIds(playedTracks)).toEqual(
          playedTracks.map((_, index) => `${index}`),
        ),
    ));
});

test('an ordered playlist continues where the user left an open-ended block', async () => {
  const driver = await startTestRun(
    [orderedSource, { ...orderedSource, ...endAfterTracks(2) }],
    { catalog: createCatalog(createVariedTracks(1)) },
  );
  await driver.advanceClock(10);

  await driver.sendCommand('nextBlock');

  expect(driver.getTrackId()).toBe('1');
});

test('a song that is hidden during a run does not play', async () => {
  const tracks = createVariedTracks(1, 4);
  const driver = await startTestRun(
    [{ ...orderedSource, ...endAfterTracks(3) }],
    { catalog: createCatalog(tracks) },
  );

  await driver.modules.hiddenTracks.hideTrack(tracks[1]!);
  await driver.advanceClock(1);
  await driver.suspendFor(1200);

  expect(driver.getPlayedTrackIds()).toEqual(['0', '2', '3']);
});

test('a run avoids the songs of the previous run', async () => {
  const driver = await startTestRun(
    [{ ...shuffledSource, ...endAfterTracks(4) }],
    { catalog: createCatalog(createVariedTracks(1, 8)) },
  );
  await driver.advanceClock(1400);

  await driver.modules.playback.startSession('session');
  await driver.advanceClock(1400);

  expect(new Set(driver.getPlayedTrackIds()).size).toBe(8);
});
