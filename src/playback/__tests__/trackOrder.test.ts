import fc from 'fast-check';

import { createTestTrack } from '../../../dev/testing/testData';
import type { Track } from '../../services/musicProvider';
import { previewBlock } from '../models/queuePlan';
import type { PlanBlock } from '../models/runPlan';
import { createSeededRandom } from '../../utils/seededRandom';
import { fitTracksToDuration, getOverrunSec } from '../models/trackOrder';
import {
  createDurationBlock,
  createSongCountBlock,
  startTestRun,
} from './startTestRun';

const createRange = (length: number) =>
  Array.from({ length }, (_, index) => index);
const createTracks = (trackCount: number) =>
  createRange(trackCount).map(index => createTestTrack(`${index}`));

/** 30 songs of 2:30 to 5:30. */
function createVariedTracks(seed: number) {
  const random = createSeededRandom(seed);
  return createTracks(30).map(track => ({
    ...track,
    durationSec: 150 + Math.floor(random() * 180),
  }));
}

function planTrackIds(
  tracks: Track[],
  songCount: number,
  seed: number,
  drawMode: PlanBlock['drawMode'] = 'shuffled',
) {
  const block: PlanBlock = {
    id: 'block',
    name: 'Block',
    endRule: 'songCount',
    endValue: songCount,
    drawMode,
    tracks,
    estimatedSec: 0,
  };
  const plan = {
    sessionId: null,
    sessionName: 'Session',
    replayOfRunId: null,
    seed,
    toleratedTrackIds: [],
    blocks: [block],
  };
  return previewBlock(plan, 0).map(({ track }) => track.id);
}

describe('a pool without repeats', () => {
  test('P1: plays every song once in each cycle', () => {
    for (const seed of createRange(200)) {
      const trackIds = planTrackIds(createTracks(5), 10, seed);
      expect([
        new Set(trackIds.slice(0, 5)).size,
        new Set(trackIds.slice(5)).size,
      ]).toEqual([5, 5]);
    }
  });

  test('P1: never starts a cycle with the song just played', () => {
    for (const seed of createRange(200)) {
      const trackIds = planTrackIds(createTracks(5), 10, seed);
      expect(trackIds[5]).not.toBe(trackIds[4]);
    }
  });

  test('P1: repeats its only song', () => {
    expect(planTrackIds(createTracks(1), 3, 1)).toEqual(['0', '0', '0']);
  });

  test('leaves out unavailable songs', () => {
    const tracks = [
      createTestTrack('A'),
      createTestTrack('B', { playable: false }),
    ];
    expect(planTrackIds(tracks, 3, 1)).toEqual(['A', 'A', 'A']);
  });

  test('draws unavailable songs when no other remains', () => {
    expect(
      planTrackIds([createTestTrack('A', { playable: false })], 1, 1),
    ).toEqual(['A']);
  });
});

test('a pool with repeats draws each song independently of the one before', () => {
  const repeatCount = createRange(1000).filter(
    seed =>
      new Set(planTrackIds(createTracks(4), 2, seed, 'independent')).size === 1,
  ).length;
  expect(repeatCount).toBeGreaterThan(200);
  expect(repeatCount).toBeLessThan(300);
});

describe('a shuffled playlist', () => {
  test.each(['0', '1', '2', '3'])(
    'P2: opens 200 to 300 of 1,000 runs with track %s of 4',
    trackId => {
      const openingCount = createRange(1000).filter(
        seed => planTrackIds(createTracks(4), 4, seed)[0] === trackId,
      ).length;
      expect(openingCount).toBeGreaterThanOrEqual(200);
      expect(openingCount).toBeLessThanOrEqual(300);
    },
  );

  test('P3: plays all of its 120 tracks', async () => {
    const tracks = createTracks(120);
    const catalog = {
      tracks,
      playlists: [
        { id: 'long', name: 'Long', trackIds: tracks.map(({ id }) => id) },
      ],
    };
    const driver = await startTestRun(
      [
        createSongCountBlock('', 120, {
          type: 'playlist',
          playlistId: 'long',
          shuffle: true,
        }),
      ],
      { catalog },
    );
    await driver.suspendFor(60 * 240);
    await driver.suspendFor(60 * 240);
    expect(new Set(driver.getRecordedTrackIds()).size).toBe(120);
  });
});

describe('duration fit', () => {
  const fitPools = (durationSec: number) =>
    createRange(500).map(seed =>
      getOverrunSec(
        fitTracksToDuration(
          createVariedTracks(seed),
          durationSec,
          createSeededRandom(seed, 1),
        ),
        durationSec,
      ),
    );

  test.each([10, 20, 45])(
    'ends at least 99%% of %i-minute blocks with their song',
    minutes => {
      expect(
        fitPools(minutes * 60).filter(overrunSec => overrunSec <= 60).length,
      ).toBeGreaterThanOrEqual(495);
    },
  );

  test.each([10, 20, 45])(
    'has a median overrun of at most 5 s in %i-minute blocks',
    minutes => {
      expect(
        fitPools(minutes * 60).sort((first, second) => first - second)[250],
      ).toBeLessThanOrEqual(5);
    },
  );

  test('still differs from run to run', () => {
    const openings = createRange(100).map(seed =>
      fitTracksToDuration(createVariedTracks(1), 600, createSeededRandom(seed))
        .slice(0, 3)
        .map(({ id }) => id)
        .join(),
    );
    expect(new Set(openings).size).toBeGreaterThan(90);
  });

  test('returns each track exactly once', () => {
    fc.assert(
      fc.property(
        fc.nat(30),
        fc.nat(9000),
        fc.nat(),
        (trackCount, durationSec, seed) => {
          const tracks = createVariedTracks(seed).slice(0, trackCount);
          const order = fitTracksToDuration(
            tracks,
            durationSec,
            createSeededRandom(seed),
            '0',
          );
          expect(order.map(({ id }) => id).sort()).toEqual(
            tracks.map(({ id }) => id).sort(),
          );
        },
      ),
      { seed: 1 },
    );
  });

  test.each(createRange(5))(
    'is repeated after a skip, among the unplayed songs (seed %i)',
    async seed => {
      const tracks = createVariedTracks(seed);
      const block = createDurationBlock('', 1200, {
        type: 'pool',
        trackIds: tracks.map(({ id }) => id),
      });
      const driver = await startTestRun([block], {
        catalog: { tracks, playlists: [] },
        seed,
      });
      await driver.advanceClock(77);
      await driver.sendCommand('skip');
      await driver.suspendFor(1200);
      expect(driver.getProgress().elapsedSec - 1200).toBeLessThanOrEqual(15);
      expect(
        driver
          .getRun()
          .playEvents.slice(1)
          .every(({ playedSec, track }) => playedSec === track.durationSec),
      ).toBe(true);
      expect(new Set(driver.getRecordedTrackIds()).size).toBe(
        driver.getRecordedTrackIds().length,
      );
    },
  );
});
