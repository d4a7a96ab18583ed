import fc from 'fast-check';

import { testTracks } from '../../../dev/testing/testData';
import { isRunActive } from '../models/runState';
import { startTestRun, type RunDriver } from './startTestRun';

// Shrinking a scenario of simulated hours takes minutes.
const PARAMETERS = { seed: 2027, numRuns: 40, endOnFailure: true };

const tracks = testTracks.map((track, index) => ({
  ...track,
  durationSec: 20 + ((index * 53) % 170),
}));
const trackIds = tracks.map(({ id }) => id);
const catalog = {
  tracks,
  playlists: [
    { id: 'playlist', name: 'Playlist', trackIds: trackIds.slice(0, 9) },
  ],
};

const automaticEndings = [
  fc.record({
    endRule: fc.constant('songCount' as const),
    endValue: fc.integer({ min: 1, max: 6 }),
  }),
  fc.record({
    endRule: fc.constant('duration' as const),
    endValue: fc.constantFrom(60, 120, 300, 420),
    isExact: fc.boolean(),
  }),
];
const openEnding = fc.record({
  endRule: fc.constantFrom('manual' as const, 'finishSignal' as const),
});
const source = fc.record({
  type: fc.constantFrom('fixed' as const, 'pool' as const, 'playlist' as const),
  trackIds: fc.array(fc.constantFrom(...trackIds), {
    minLength: 1,
    maxLength: 8,
  }),
  playlistId: fc.constant('playlist'),
  shuffle: fc.boolean(),
  skipsIntros: fc.boolean(),
  allowRepeats: fc.boolean(),
});
const createBlocksArbitrary = (endings: fc.Arbitrary<object>[]) =>
  fc.array(
    fc
      .tuple(source, fc.oneof(...endings))
      .map(([songs, ending]) => ({ ...songs, ...ending })),
    { minLength: 1, maxLength: 5 },
  );

const operations = {
  play: (driver: RunDriver) => driver.sendCommand('play'),
  pause: (driver: RunDriver) => driver.sendCommand('pause'),
  skip: (driver: RunDriver) => driver.sendCommand('skip'),
  previous: (driver: RunDriver) => driver.sendCommand('previous'),
  nextBlock: (driver: RunDriver) => driver.sendCommand('nextBlock'),
  finish: (driver: RunDriver) => driver.sendCommand('finish'),
  systemNext: (driver: RunDriver) =>
    driver.performExternally(driver.music.pressSystemNext),
  systemPrevious: (driver: RunDriver) =>
    driver.performExternally(driver.music.pressSystemPrevious),
  systemPause: (driver: RunDriver) =>
    driver.performExternally(driver.music.pressSystemPause),
  systemPlay: (driver: RunDriver) =>
    driver.performExternally(driver.music.pressSystemPlay),
  externalTrack: (driver: RunDriver) =>
    driver.performExternally(() => driver.music.playExternalTrack('Podcast')),
  addMinute: (driver: RunDriver) => driver.sendCommand('addMinute'),
  suspend: (driver: RunDriver) => driver.suspendFor(333),
  async relaunch(driver: RunDriver) {
    await driver.suspendApp();
    await driver.relaunch(10);
    await driver.sendCommand('play');
  },
};

const scenarioArbitrary = fc.record({
  blocks: createBlocksArbitrary([...automaticEndings, openEnding]),
  seed: fc.nat(),
  unplayableTrackIds: fc.subarray(['A', 'K']),
  steps: fc.array(
    fc.record({
      delaySec: fc.constantFrom(1, 2, 7, 45, 130),
      operation: fc.constantFrom(
        ...(Object.keys(operations) as (keyof typeof operations)[]),
      ),
    }),
    { minLength: 4, maxLength: 20 },
  ),
});
type Scenario =
  typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function playScenario({
  blocks,
  seed,
  unplayableTrackIds,
  steps,
}: Scenario) {
  const driver = await startTestRun(blocks, {
    catalog,
    seed,
    musicSettings: { unplayableTrackIds },
  });
  for (const { delaySec, operation } of steps) {
    await driver.advanceClock(delaySec);
    if (isRunActive(driver.getRun())) await operations[operation](driver);
  }
  await driver.advanceClock(1);
  await driver.sendCommand('end');
  return driver;
}

/** A restart or a resume is one PlayEvent but two player entries, so neighbors with one id are merged. */
function mergeAudiblePlays(plays: { trackId: string; playedSec: number }[]) {
  const merged: typeof plays = [];
  for (const { trackId, playedSec } of plays.filter(
    play => play.playedSec > 0 && play.trackId !== 'Podcast',
  )) {
    const lastPlay = merged.at(-1);
    if (lastPlay?.trackId === trackId) lastPlay.playedSec += playedSec;
    else merged.push({ trackId, playedSec });
  }
  return merged.map(
    ({ trackId, playedSec }) => `${trackId} ${Math.round(playedSec)}`,
  );
}

test('the PlayEvents equal what the player played', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async scenario => {
      const driver = await playScenario(scenario);
      const recordedPlays = driver
        .getRun()
        .playEvents.map(({ track, playedSec }) => ({
          trackId: track.id,
          playedSec,
        }));
      expect(mergeAudiblePlays(recordedPlays)).toEqual(
        mergeAudiblePlays(driver.music.getPlayLog()),
      );
    }),
    PARAMETERS,
  );
});

test('no block is skipped or entered twice', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async scenario => {
      const driver = await playScenario(scenario);
      const enteredIndexes = driver
        .getRun()
        .playEvents.map(({ blockIndex }) => blockIndex)
        .filter(
          (blockIndex, index, blockIndexes) =>
            blockIndex !== blockIndexes[index - 1],
        );
      expect(enteredIndexes).toEqual(enteredIndexes.map((_, index) => index));
    }),
    PARAMETERS,
  );
});

test('an uninterrupted run plays the same songs whether or not the app is suspended', async () => {
  await fc.assert(
    fc.asyncProperty(
      createBlocksArbitrary(automaticEndings),
      fc.nat(),
      fc.integer({ min: 50, max: 4000 }),
      async (blocks, seed, suspensionSec) => {
        const awakeDriver = await startTestRun(blocks, { catalog, seed });
        const suspendedDriver = await startTestRun(blocks, { catalog, seed });
        while (awakeDriver.getRun().status === 'playing')
          await awakeDriver.advanceClock(600);
        while (suspendedDriver.getRun().status === 'playing')
          await suspendedDriver.suspendFor(suspensionSec);
        const listPlays = (driver: RunDriver) =>
          driver
            .getRun()
            .playEvents.map(({ estimated, ...playEvent }) => playEvent);
        expect(listPlays(suspendedDriver)).toEqual(listPlays(awakeDriver));
      },
    ),
    { ...PARAMETERS, numRuns: 15 },
  );
});

test('a replay plays the same track ids in the same order', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async scenario => {
      const driver = await playScenario(scenario);
      const expectedTrackIds = driver.getRecordedTrackIds();
      driver.music.configure({ unplayableTrackIds: [] });
      const earlierPlayCount = driver.music.getPlayLog().length;
      await driver.modules.playback.startReplay(driver.getRun().id);
      await driver.suspendFor(4 * 3600);
      expect(
        driver.music
          .getPlayLog()
          .slice(earlierPlayCount)
          .map(({ trackId }) => trackId),
      ).toEqual(expectedTrackIds);
    }),
    { ...PARAMETERS, numRuns: 15 },
  );
});
