import fc from 'fast-check';

import { dateConventionsByRegion } from '../../../dev/fakeLocale';
import { createTestTrack, testTracks } from '../../../dev/testing/testData';
import {
  createSkippedPlay,
  createTestRounds,
  createTestRun,
  createTimedPlay,
  createUnavailablePlay,
  replaceVisits,
  type TestPlay,
} from '../../../dev/testing/testRuns';
import type { LibraryLookup } from '../../library/models/track';
import { validateName } from '../../sessions/models/names';
import { expandBlocks } from '../../sessions/models/rounds';
import { createSessionFromContent } from '../../sessions/models/sessionContent';
import { isSessionValid } from '../../sessions/models/validation';
import { OVERTIME_BLOCK_ID } from '../models/runBlocks';
import type { RunRecord } from '../models/runRecord';
import { createSessionContent } from '../models/sessionFromRun';

const testLookup: LibraryLookup = {
  getTrack: trackId => testTracks.find(({ id }) => id === trackId),
  getPlaylist: () => undefined,
};
const exactMinute = {
  endRule: 'duration',
  endValue: 60,
  isExact: true,
} as const;

function convertRun(run: RunRecord, lookup = testLookup) {
  let idCount = 0;
  const createId = () => `id-${(idCount += 1)}`;
  const conventions = dateConventionsByRegion.GB;
  const content = createSessionContent(run, {
    conventions,
    createId,
    findLibraryTrack: ({ id }) => lookup.getTrack(id),
  });
  return (
    content &&
    createSessionFromContent(content, { createId, existingNames: [], nowMs: 0 })
  );
}

const getTrackIds = (run: RunRecord, lookup = testLookup) =>
  convertRun(run, lookup)?.blocks.map(block => block.trackIds.join(''));

describe('tracks', () => {
  test('leaves out skipped and unavailable tracks, and blocks with no other', () => {
    const run = createTestRun([
      { plays: ['A', createSkippedPlay('B', 9), 'C'] },
      { plays: [createUnavailablePlay('D')] },
      { plays: ['E'] },
    ]);

    expect(getTrackIds(run)).toEqual(['AC', 'E']);
  });

  test('makes no session of a run whose tracks were all skipped', () => {
    const run = createTestRun([{ plays: [createSkippedPlay('A', 9)] }]);

    expect(convertRun(run)).toBeNull();
  });

  test('leaves out a track that the library can no longer play', () => {
    const getTrack = (id: string) =>
      createTestTrack(id, { playable: id !== 'B' });
    const run = createTestRun([{ plays: ['A', 'B'] }]);

    expect(getTrackIds(run, { ...testLookup, getTrack })).toEqual(['A']);
  });

  test('keeps the name, effort and start positions in a Fixed block', () => {
    const plays = [createTimedPlay('A', 60, { startSec: 48 }), 'B'];

    const session = convertRun(
      createTestRun([{ name: 'Set', effort: 'max', plays }]),
    );

    expect(session?.blocks).toEqual([
      expect.objectContaining({
        name: 'Set',
        type: 'fixed',
        effort: 'max',
        startSecByTrackId: { A: 48 },
      }),
    ]);
  });

  test('lists a track that Undo continued once', () => {
    const run = replaceVisits(createTestRun([{ plays: [] }, { plays: [] }]), [
      [0, [createTimedPlay('A', 100)]],
      [1, [createTimedPlay('C', 4)]],
      [0, [createTimedPlay('A', 140, { startSec: 100 }), 'B']],
      [1, ['C']],
    ]);

    expect(getTrackIds(run)?.[0]).toBe('AB');
  });

  test('lists a track that was interrupted and then started again once', () => {
    const run = replaceVisits(createTestRun([{ plays: [] }, { plays: [] }]), [
      [0, [createTimedPlay('A', 100)]],
      [1, [createTimedPlay('C', 4)]],
      [0, [createTimedPlay('A', 140, { startSec: 100 })]],
      [1, ['C']],
    ]);

    expect(getTrackIds(run)?.[1]).toBe('C');
  });
});

describe('endings', () => {
  test.each([
    [
      'a Song Count block counts its remaining tracks',
      { endRule: 'songCount', endValue: 3 },
      { endRule: 'songCount', endValue: 2 },
    ],
    [
      'a Duration block that its tracks fill keeps its time',
      { endRule: 'duration', endValue: 480 },
      { endRule: 'duration', endValue: 480 },
    ],
    [
      'a Duration block that its tracks do not fill plays each once',
      { endRule: 'duration', endValue: 500 },
      { endRule: 'songCount', endValue: 2 },
    ],
    [
      'an exact block keeps its time',
      { endRule: 'duration', endValue: 500, isExact: true },
      { endRule: 'duration', endValue: 500, isExact: true },
    ],
    [
      'an open-ended block stays open-ended',
      { endRule: 'finishSignal' },
      { endRule: 'finishSignal' },
    ],
  ] as const)('%s', (_, ending, expectedEnding) => {
    const plays = ['A', createSkippedPlay('B', 20), 'C'];

    const session = convertRun(createTestRun([{ ...ending, plays }]));

    expect(session?.blocks).toMatchObject([expectedEnding]);
  });
});

describe('rounds', () => {
  const rounds = createTestRounds(
    3,
    [exactMinute, exactMinute],
    playedIndex => [createTimedPlay('ABCDEF'[playedIndex]!, 60)],
  );

  test('gives each block of a group the tracks of its rounds', () => {
    expect(getTrackIds(createTestRun(rounds))).toEqual(['ACE', 'BDF']);
  });

  test('repeats the group for the rounds that played', () => {
    const session = convertRun(createTestRun(rounds.slice(0, 3)));

    expect(session?.repeatGroups).toMatchObject([
      { roundCount: 2, skipsLastBlock: true },
    ]);
  });

  test('makes no group of a single round', () => {
    expect(convertRun(createTestRun(rounds.slice(0, 2)))?.repeatGroups).toEqual(
      [],
    );
  });
});

describe('Overtime', () => {
  const overtime = { id: OVERTIME_BLOCK_ID, plays: ['B'] };

  test('continues the last block after its ending', () => {
    const run = createTestRun([
      { endRule: 'songCount', endValue: 1, plays: ['A'] },
      overtime,
    ]);

    expect(convertRun(run)).toMatchObject({
      continuesAfterEnd: true,
      blocks: [{ endValue: 1, trackIds: ['A', 'B'] }],
    });
  });

  test('becomes a block if no other has a track', () => {
    const run = createTestRun([
      { plays: [createSkippedPlay('A', 9)] },
      overtime,
    ]);

    expect(getTrackIds(run)).toEqual(['B']);
  });
});

describe('limits', () => {
  const largestRun = createTestRun([
    ...createTestRounds(4, Array(50).fill(exactMinute), () => ['A']),
    { id: OVERTIME_BLOCK_ID, plays: ['B'] },
  ]);

  test('keeps all 200 played blocks of the largest session', () => {
    const session = convertRun(largestRun)!;

    expect(isSessionValid(session, testLookup)).toBe(true);
    expect(expandBlocks(session)).toHaveLength(200);
  });

  test('is valid for a block of 600 tracks', () => {
    const plays = Array(600).fill('A');
    const run = createTestRun([{ endRule: 'songCount', endValue: 200, plays }]);

    expect(isSessionValid(convertRun(run)!, testLookup)).toBe(true);
  });

  test('shortens a 60-character name to keep the date', () => {
    const run = createTestRun(undefined, { sessionName: '🏃'.repeat(60) });

    const { name } = convertRun(run)!;

    expect(name).toMatch(/🏃, 5 Jan$/u);
    expect(validateName(name)).toBeNull();
  });

  test('is valid after any visits and skips', () => {
    const plannedRun = createTestRun([
      { endRule: 'songCount', endValue: 2, plays: [] },
      ...createTestRounds(
        3,
        [exactMinute, { endRule: 'duration', endValue: 300 }],
        () => [],
      ),
      { id: OVERTIME_BLOCK_ID, plays: [] },
    ]);
    const play = fc.constantFrom<TestPlay>('A', 'B', createSkippedPlay('C', 9));
    const visits = fc.array(fc.tuple(fc.nat(7), fc.array(play)));

    fc.assert(
      fc.property(visits, playedVisits => {
        const session = convertRun(replaceVisits(plannedRun, playedVisits));
        fc.pre(session !== null);

        expect(isSessionValid(session!, testLookup)).toBe(true);
      }),
      { seed: 1 },
    );
  });
});
