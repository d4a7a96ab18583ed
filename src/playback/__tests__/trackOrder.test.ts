import fc from 'fast-check';

import { createCatalogLookup, draftSession } from '../../../dev/draftSession';
import {
  createTestSession,
  createTestTrack,
} from '../../../dev/testing/testData';
import type { Track } from '../../services/musicProvider';
import { createSeededRandom } from '../../utils/seededRandom';
import { fitTracksToDuration } from '../models/planning/durationFit';
import { createRange, createVariedTracks } from './songOrderScenario';
import {
  createDurationBlock,
  createSongCountBlock,
  startTestRun,
} from './startTestRun';

const createTracks = (trackCount: number) =>
  createRange(trackCount).map(index => createTestTrack(`${index}`));

function planTrackIds(
  tracks: Track[],
  trackCount: number,
  seed: number,
  allowRepeats = false,
) {
  const session = createTestSession([
    createSongCountBlock('', trackCount, {
      type: 'pool',
      allowRepeats,
      trackIds: tracks.map(({ id }) => id),
    }),
  ]);
  const { schedule } = draftSession(
    session,
    createCatalogLookup({ tracks, playlists: [] }),
    seed,
  );
  return schedule.flat().map(({ track }) => track.id);
}

const getOverrunSec = (tracks: Track[], durationSec: number) =>
  tracks.reduce((sum, track) => sum + track.durationSec, 0) - durationSec;

describe('a pool without repeats', () => {
  test('plays every song once in each cycle', () => {
    for (const seed of createRange(200)) {
      const trackIds = planTrackIds(createTracks(5), 10, seed);
      expect([
        new Set(trackIds.slice(0, 5)).size,
        new Set(trackIds.slice(5)).size,
      ]).toEqual([5, 5]);
    }
  });

  test('never starts a cycle with the song just played', () => {
    for (const seed of createRange(200)) {
      const trackIds = planTrackIds(createTracks(5), 10, seed);
      expect(trackIds[5]).not.toBe(trackIds[4]);
    }
  });

  test('repeats its only song', () => {
    expect(planTrackIds(createTracks(1), 3, 1)).toEqual(['0', '0', '0']);
  });

  test('leaves out unavailable songs', () => {
    const tracks = [
      createTestTrack('A'),
      createTestTrack('B', { playable: false }),
    ];
    expect(planTrackIds(tracks, 3, 1)).toEqual(['A', 'A', 'A']);
  });
});

test('a pool with repeats returns to a song before all have played', () => {
  const repeatCount = createRange(900).filter(
    seed => new Set(planTrackIds(createTracks(4), 3, seed, true)).size === 2,
  ).length;
  expect(repeatCount).toBeGreaterThan(250);
  expect(repeatCount).toBeLessThan(350);
});

describe('a shuffled playlist', () => {
  test.each(['0', '1', '2', '3'])(
    'opens 200 to 300 of 1,000 runs with track %s of 4',
    trackId => {
      const openingCount = createRange(1000).filter(
        seed => planTrackIds(createTracks(4), 4, seed)[0] === trackId,
      ).length;
      expect(openingCount).toBeGreaterThanOrEqual(200);
      expect(openingCount).toBeLessThanOrEqual(300);
    },
  );

  test('plays all of its 120 tracks', async () => {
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
    // Only 190 orders of this pool end within 5 s, and a block of two songs has no third.
    expect(new Set(openings).size).toBeGreaterThan(70);
  });

  test('returns no track twice', () => {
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
          );
          expect(new Set(order).size).toBe(order.length);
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
