import { createTestRun } from '../../../dev/testing/testRuns';
import { getTrackIdentity } from '../../library/models/trackIdentity';
import { swapEntry } from '../models/planning/swapEntry';
import {
  createRange,
  createVariedTracks,
  draftBlocks,
  endAfterSec,
  endAfterTracks,
  listAdjacentDuplicates,
  listDuplicates,
  listIds,
  listPlannedTracks,
  shuffledSource,
} from './songOrderScenario';

// A draw from a pool of this size starts with a sample of it.
const tracks = createVariedTracks(1, 300, 5);
const seeds = createRange(30);

const createBlocks = (blockCount: number, ending = endAfterTracks(4)) =>
  createRange(blockCount).map(() => ({ ...shuffledSource, ...ending }));
const planTracks = (...args: Parameters<typeof draftBlocks>) =>
  listPlannedTracks(draftBlocks(...args));

test('blocks that need the whole pool play each song once', () => {
  const planned = planTracks(createBlocks(50, endAfterTracks(6)), tracks, 1);

  expect(new Set(listIds(planned)).size).toBe(300);
});

test('finds the few songs that no recent run played', () => {
  const plays = tracks.slice(4).map(track => ({ track }));
  const recentRuns = [createTestRun([{ plays }])];

  const planned = planTracks(createBlocks(1), tracks, 1, { recentRuns });

  expect(listIds(planned).sort()).toEqual(['0', '1', '2', '3']);
});

test('finds the few songs of another artist', () => {
  const pool = tracks.map((track, index) => ({
    ...track,
    artist: index < 3 ? `Guest ${index}` : 'Main',
  }));

  const adjacentArtists = seeds.flatMap(seed =>
    listAdjacentDuplicates(
      planTracks(createBlocks(1), pool, seed).map(({ artist }) => artist),
    ),
  );

  expect(adjacentArtists).toEqual([]);
});

test('leaves out hidden and unavailable songs', () => {
  const pool = tracks.map((track, index) => ({
    ...track,
    playable: index >= 50,
  }));
  const hiddenIdentities = new Set(pool.slice(50, 100).map(getTrackIdentity));

  const planned = planTracks(createBlocks(20), pool, 1, { hiddenIdentities });

  expect(planned.filter(({ id }) => Number(id) < 100)).toEqual([]);
});

test('a song with many copies is no more likely than another', () => {
  const pool = tracks.map((track, index) =>
    index < 30 ? { ...track, title: 'Copied', artist: 'Copied' } : track,
  );

  const copiedCount = createRange(200)
    .flatMap(seed => planTracks(createBlocks(1), pool, seed))
    .filter(({ title }) => title === 'Copied').length;

  // Its fair share of the 800 draws is 3.
  expect(copiedCount).toBeLessThanOrEqual(8);
});

test('at least 99% of 10-minute blocks end with their song', () => {
  const cutCount = createRange(4)
    .flatMap(
      seed =>
        draftBlocks(createBlocks(50, endAfterSec(600)), tracks, seed).schedule,
    )
    .filter(entries => entries.at(-1)?.endSec !== null).length;

  expect(cutCount).toBeLessThanOrEqual(2);
});

test('Swap draws a song that the run has not planned', () => {
  const draft = draftBlocks(createBlocks(30), tracks, 1);

  const duplicates = seeds.flatMap(seed =>
    listDuplicates(
      listIds(
        listPlannedTracks(
          swapEntry(draft, { blockIndex: 3, entryIndex: 1 }, seed),
        ),
      ),
    ),
  );

  expect(duplicates).toEqual([]);
});
