import fc from 'fast-check';

import {
  createTestBlock,
  createTestSession,
  createTestTrack,
  testTracks,
} from '../../../dev/testing/testData';
import { getBlockTracks } from '../models/blockTracks';
import {
  estimateBlock,
  estimateSession,
  formatEstimate,
} from '../models/estimate';
import type { Block } from '../models/session';
import { createGroupedSession } from './testGroups';
import { createTestLookup } from './testLookup';

const lookup = createTestLookup();
const allTrackIds = testTracks.map(({ id }) => id);

const createLookupOfDurations = (durationsSec: number[]) =>
  createTestLookup(
    durationsSec.map((durationSec, index) =>
      createTestTrack(allTrackIds[index], { durationSec }),
    ),
  );

test('a Song Count block lasts endValue times the average duration', () => {
  const block = createTestBlock({
    endRule: 'songCount',
    endValue: 5,
    trackIds: ['A', 'B'],
  });

  expect(estimateBlock(block, createLookupOfDurations([100, 200]))).toEqual({
    durationSec: 750,
    trackCount: 5,
    isOpenEnded: false,
  });
});

test('a Duration block rounds its track count up', () => {
  const block = createTestBlock({ endRule: 'duration', endValue: 600 });

  expect(estimateBlock(block, lookup)).toEqual({
    durationSec: 600,
    trackCount: 3,
    isOpenEnded: false,
  });
});

test('a Duration block of tracks with unknown duration counts each track once', () => {
  const block = createTestBlock({
    endRule: 'duration',
    endValue: 600,
    trackIds: ['A', 'B'],
  });

  expect(estimateBlock(block, createLookupOfDurations([0, 0])).trackCount).toBe(
    2,
  );
});

test.each(['manual', 'finishSignal'] as const)(
  'a %s block is open-ended and counts at most 20 tracks',
  endRule => {
    const block = createTestBlock({ endRule, trackIds: allTrackIds });

    expect(estimateBlock(block, lookup)).toEqual({
      durationSec: 20 * 240,
      trackCount: 20,
      isOpenEnded: true,
    });
  },
);

test('an invalid block counts 0', () => {
  const block = createTestBlock({
    endRule: 'duration',
    endValue: 600,
    trackIds: [],
  });

  expect(estimateBlock(block, lookup)).toMatchObject({
    durationSec: 0,
    trackCount: 0,
  });
});

test('a session with an open-ended block is shown with a plus sign', () => {
  const session = createTestSession([
    { endRule: 'duration', endValue: 61 * 60 },
    { endRule: 'manual' },
  ]);

  expect(formatEstimate(estimateSession(session, lookup))).toBe('≈ 1 h 5 min+');
});

test('the total is rounded once, and not per block', () => {
  const block: Partial<Block> = { endRule: 'songCount', endValue: 1 };
  const session = createTestSession([block, block, block]);

  const estimate = estimateSession(session, createLookupOfDurations([80]));

  expect(formatEstimate(estimate)).toBe('≈ 4 min');
});

test('50 blocks of 240 minutes are shown as ≈ 200 h', () => {
  const session = createTestSession(
    Array(50).fill({ endRule: 'duration', endValue: 240 * 60 }),
  );

  expect(formatEstimate(estimateSession(session, lookup))).toBe('≈ 200 h');
});

test('a Fixed block holds a track twice', () => {
  const block = createTestBlock({ trackIds: ['A', 'B', 'A'] });

  expect(getBlockTracks(block, lookup).map(({ id }) => id)).toEqual([
    'A',
    'B',
    'A',
  ]);
});

test('a pool counts each track once, also when a Fixed block shares its id list', () => {
  const trackIds = ['A', 'B', 'A'];
  const session = createTestSession([{ trackIds }, { type: 'pool', trackIds }]);

  expect(estimateSession(session, lookup).trackCount).toBe(3 + 2);
});

test('an edit of one block resolves no track of the other blocks', () => {
  const getTrack = jest.fn(lookup.getTrack);
  const observedLookup = { ...lookup, getTrack };
  const { blocks } = createTestSession([
    { trackIds: ['A', 'B'] },
    { trackIds: ['C'] },
  ]);
  estimateSession({ blocks, repeatGroups: [] }, observedLookup);
  getTrack.mockClear();

  estimateSession(
    {
      blocks: [blocks[0], { ...blocks[1], trackIds: ['D'] }],
      repeatGroups: [],
    },
    observedLookup,
  );

  expect(getTrack.mock.calls).toEqual([['D']]);
});

describe('with rounds', () => {
  const createTimedBlock = (endValue: number): Partial<Block> => ({
    endRule: 'duration',
    endValue,
  });
  const intervalBlocks = [600, 60, 90, 600].map(createTimedBlock);

  test('a repeated block counts once per round', () => {
    const session = createGroupedSession(intervalBlocks, [
      { blockNumbers: [2, 3], roundCount: 8 },
    ]);

    expect(estimateSession(session, lookup)).toMatchObject({
      durationSec: 40 * 60,
      trackCount: 22,
    });
  });

  test('a block that the last round leaves out counts once less', () => {
    const session = createGroupedSession(intervalBlocks, [
      { blockNumbers: [2, 3], roundCount: 8, skipsLastBlock: true },
    ]);

    expect(estimateSession(session, lookup).durationSec).toBe(38 * 60 + 30);
  });

  test('a repeated open-ended block counts once in all', () => {
    const session = createGroupedSession(
      [{ endRule: 'finishSignal' }, { endRule: 'manual' }],
      [{ blockNumbers: [1, 2], roundCount: 5 }],
    );

    expect(formatEstimate(estimateSession(session, lookup))).toBe('≈ 8 min+');
  });
});

describe('with start positions', () => {
  const twoTracks: Partial<Block> = { trackIds: ['A', 'B'] };

  test('a track counts from its start position', () => {
    const block = createTestBlock({
      ...twoTracks,
      startSecByTrackId: { A: 48 },
    });

    expect(estimateBlock(block, lookup).durationSec).toBe(192 + 240);
  });

  test('Skip intros shortens only the tracks of at least 1:30', () => {
    const block = createTestBlock({ ...twoTracks, skipsIntros: true });

    expect(
      estimateBlock(block, createLookupOfDurations([89, 90])).durationSec,
    ).toBe(89 + 60);
  });

  test('a start position takes precedence over Skip intros', () => {
    const block = createTestBlock({
      ...twoTracks,
      skipsIntros: true,
      startSecByTrackId: { A: 0 },
    });

    expect(estimateBlock(block, lookup).durationSec).toBe(240 + 210);
  });
});

describe('for any durations', () => {
  const options = { seed: 2, numRuns: 200 };
  const durations = fc.array(fc.integer({ min: 1, max: 1200 }), {
    minLength: 1,
    maxLength: 26,
  });

  test('a Duration block counts the fewest average tracks that fill it', () => {
    const property = fc.property(
      durations,
      fc.integer({ min: 1, max: 240 }),
      (durationsSec, minuteCount) => {
        const endValue = minuteCount * 60;
        const block = createTestBlock({
          endRule: 'duration',
          endValue,
          trackIds: allTrackIds,
        });
        const totalSec = durationsSec.reduce((sum, value) => sum + value);

        const { trackCount } = estimateBlock(
          block,
          createLookupOfDurations(durationsSec),
        );

        const scaledEndValue = endValue * durationsSec.length;
        expect(trackCount * totalSec).toBeGreaterThanOrEqual(scaledEndValue);
        expect((trackCount - 1) * totalSec).toBeLessThan(scaledEndValue);
      },
    );
    fc.assert(property, options);
  });

  test('a Song Count block lies between its shortest and longest possible run', () => {
    const property = fc.property(
      durations,
      fc.integer({ min: 1, max: 200 }),
      (durationsSec, endValue) => {
        const block = createTestBlock({
          endRule: 'songCount',
          endValue,
          trackIds: allTrackIds,
        });

        const { durationSec } = estimateBlock(
          block,
          createLookupOfDurations(durationsSec),
        );

        expect(durationSec).toBeGreaterThanOrEqual(
          endValue * Math.min(...durationsSec),
        );
        expect(durationSec).toBeLessThanOrEqual(
          endValue * Math.max(...durationsSec),
        );
      },
    );
    fc.assert(property, options);
  });

  test('the text never has 60 minutes or a fraction', () => {
    const property = fc.property(
      fc.double({ min: 0, max: 720_000, noNaN: true }),
      durationSec => {
        const text = formatEstimate({
          durationSec,
          trackCount: 1,
          isOpenEnded: false,
        });

        expect(text).toMatch(/^≈( \d+ h)?( [1-5]?\d min)?$/);
      },
    );
    fc.assert(property, options);
  });
});
