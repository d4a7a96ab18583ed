import fc from 'fast-check';

import { createTestRun } from '../../../dev/testing/testRuns';
import { getTrackIdentity } from '../../library/models/trackIdentity';
import type { Track } from '../../services/musicProvider';
import {
  updateSchedule,
  updateScheduleFromBlockStart,
} from '../models/planning/schedule';
import { swapEntry } from '../models/planning/swapEntry';
import {
  createRange,
  createVariedTracks,
  draftBlocks,
  endAfterSec,
  endAfterTracks,
  endingArbitrary,
  listAdjacentDuplicates,
  listDuplicates,
  listEarlyRepeats,
  listIds,
  listPlannedTracks,
  orderedSource,
  repeatBlocks,
  shuffledSource,
} from './songOrderScenario';

const tracks = createVariedTracks(1, 60, 5);
const shuffledBlocks = fc.array(
  endingArbitrary.map(ending => ({ ...shuffledSource, ...ending })),
  { minLength: 1, maxLength: 4 },
);

const checkBlocks = (assertRule: (blocks: object[], seed: number) => void) =>
  fc.assert(fc.property(shuffledBlocks, fc.nat(), assertRule), { seed: 1 });
const checkSeeds = (assertRule: (seed: number) => void) =>
  createRange(100).forEach(assertRule);

const planIds = (...args: Parameters<typeof draftBlocks>) =>
  listIds(listPlannedTracks(draftBlocks(...args)));
const createRunOf = (playedTracks: Track[]) =>
  createTestRun([{ plays: playedTracks.map(track => ({ track })) }]);
const createHiddenSet = (hiddenTracks: Track[]) =>
  new Set(hiddenTracks.map(getTrackIdentity));

describe('one draw per run', () => {
  test('plans no song twice across blocks', () =>
    checkBlocks((blocks, seed) => {
      expect(listDuplicates(planIds(blocks, tracks, seed))).toEqual([]);
    }));

  test('leaves a song to the Fixed block that holds it', () =>
    checkBlocks((blocks, seed) => {
      const fixedBlock = { ...endAfterTracks(3), trackIds: ['0', '1', '2'] };
      const trackIds = planIds([...blocks, fixedBlock], tracks, seed);
      expect(listDuplicates(trackIds)).toEqual([]);
    }));

  test('avoids the songs of the last three runs', () =>
    checkBlocks((blocks, seed) => {
      const recentRuns = [0, 5, 10].map(index =>
        createRunOf(tracks.slice(index, index + 5)),
      );
      const trackIds = planIds(blocks, tracks, seed, { recentRuns });
      expect(trackIds.filter(id => Number(id) < 15)).toEqual([]);
    }));

  test('takes the songs of the oldest run first if all are recent', () =>
    checkSeeds(seed => {
      const pool = createVariedTracks(1, 9);
      const recentRuns = [0, 3, 6].map(index =>
        createRunOf(pool.slice(index, index + 3)),
      );
      const block = { ...shuffledSource, ...endAfterTracks(3) };
      const trackIds = planIds([block], pool, seed, { recentRuns });
      expect(trackIds.sort()).toEqual(['6', '7', '8']);
    }));

  test('counts the same title and artist as one song', () =>
    checkSeeds(seed => {
      const originals = tracks.slice(0, 4);
      const copies = originals.map(track => ({
        ...track,
        id: `copy-${track.id}`,
        title: track.title.toUpperCase(),
      }));
      const block = { ...shuffledSource, ...endAfterTracks(4) };
      const draft = draftBlocks([block], [...originals, ...copies], seed);
      expect(
        listDuplicates(listPlannedTracks(draft).map(getTrackIdentity)),
      ).toEqual([]);
    }));

  test('an update without a change keeps every entry', () =>
    checkBlocks((blocks, seed) => {
      const draft = draftBlocks(blocks, createVariedTracks(1, 5, 2), seed, {
        session: repeatBlocks(blocks.length, 3),
      });
      expect(updateScheduleFromBlockStart(draft).schedule).toEqual(
        draft.schedule,
      );
    }));
});

describe('neighbors', () => {
  test('no artist plays twice in a row', () =>
    checkBlocks((blocks, seed) => {
      const planned = listPlannedTracks(draftBlocks(blocks, tracks, seed));
      expect(
        listAdjacentDuplicates(planned.map(({ artist }) => artist)),
      ).toEqual([]);
    }));

  test('a pool with repeats never plays a song twice in a row', () =>
    checkBlocks((blocks, seed) => {
      const pools = blocks.map(block => ({
        ...block,
        type: 'pool' as const,
        allowRepeats: true,
        trackIds: ['0', '1', '2'],
      }));
      expect(listAdjacentDuplicates(planIds(pools, tracks, seed))).toEqual([]);
    }));

  test('a pool that plays all its songs does not end with the next block’s first', () =>
    checkSeeds(seed => {
      const blocks = [
        { ...shuffledSource, ...endAfterTracks(3) },
        { ...endAfterTracks(1), trackIds: ['0'] },
      ];
      expect(
        listAdjacentDuplicates(planIds(blocks, tracks.slice(0, 3), seed)),
      ).toEqual([]);
    }));
});

test('the rounds of a block repeat no song until all have played', () =>
  checkBlocks(([block = {}], seed) => {
    const trackIds = planIds([block], tracks.slice(0, 7), seed, {
      session: repeatBlocks(1, 8),
    });
    expect(listEarlyRepeats(trackIds, 7)).toEqual([]);
  }));

test.each([1, 2, 4, 7, 10, 12, 15, 45])(
  'no song has over 2.5 times its fair share of %i-minute blocks',
  minuteCount => {
    const pool = createVariedTracks(2);
    const block = { ...shuffledSource, ...endAfterSec(minuteCount * 60) };
    const trackIds = createRange(500).flatMap(seed =>
      planIds([block], pool, seed),
    );
    const playCounts = pool.map(
      ({ id }) => trackIds.filter(other => other === id).length,
    );
    expect(Math.max(...playCounts)).toBeLessThanOrEqual(
      (2.5 * trackIds.length) / pool.length,
    );
  },
);

test('a later block continues an ordered playlist, and restarts at its end', () => {
  const block = { ...orderedSource, ...endAfterTracks(3) };

  expect(planIds([block, block], tracks.slice(0, 5), 1).join('')).toBe(
    '012340',
  );
});

describe('hidden songs', () => {
  const hiddenIdentities = createHiddenSet(tracks.slice(0, 2));

  test.each([
    ['a shuffled playlist', shuffledSource, '23'],
    ['an ordered playlist', orderedSource, '23'],
    ['a Fixed block', { trackIds: ['0', '1', '2', '3'] }, '01'],
  ])('%s plays the expected songs', (_, source, expectedIds) => {
    const block = { ...source, ...endAfterTracks(2) };
    const trackIds = planIds([block], tracks.slice(0, 4), 1, {
      hiddenIdentities,
    });
    expect(trackIds.sort().join('')).toBe(expectedIds);
  });

  test('play if no other song would remain', () => {
    const block = { ...shuffledSource, ...endAfterTracks(2) };
    const trackIds = planIds([block], tracks.slice(0, 2), 1, {
      hiddenIdentities,
    });
    expect(trackIds.sort()).toEqual(['0', '1']);
  });

  test('hiding a planned song replaces only that song', () =>
    checkSeeds(seed => {
      const block = { ...shuffledSource, ...endAfterTracks(4) };
      const draft = draftBlocks([block, block], tracks, seed);
      const planned = listPlannedTracks(draft);
      const updated = updateSchedule({
        ...draft,
        hiddenIdentities: createHiddenSet(planned.slice(1, 2)),
      });
      expect(
        listPlannedTracks(updated).map(
          (track, index) => track === planned[index],
        ),
      ).toEqual(planned.map((_, index) => index !== 1));
    }));
});

describe('Swap', () => {
  const position = { blockIndex: 0, entryIndex: 0 };

  test('changes one song and leaves the others', () =>
    checkBlocks((blocks, seed) => {
      const draft = draftBlocks(blocks, tracks, seed);
      const plannedIds = listIds(listPlannedTracks(draft));
      const swapped = swapEntry(draft, position, seed);
      const [firstId, ...otherIds] = listIds(listPlannedTracks(swapped));
      expect(plannedIds).not.toContain(firstId);
      // A Duration block adds a song if no other one is long enough.
      expect(otherIds.filter(id => plannedIds.includes(id))).toEqual(
        plannedIds.slice(1),
      );
    }));

  test('changes nothing if every other song is already in the run', () => {
    const block = { ...shuffledSource, ...endAfterTracks(2) };
    const draft = draftBlocks([block, block], tracks.slice(0, 4), 1);

    expect(swapEntry(draft, position, 1)).toBe(draft);
  });
});
