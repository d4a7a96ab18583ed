import {
  createTestBlock,
  createTestSession,
  createTestTrack,
  testTracks,
  type TestBlockFields,
} from '../../../dev/testing/testData';
import { getBlockStatus } from '../models/blockStatus';
import {
  isSessionValid,
  validateBlock,
  validateSessionStructure,
} from '../models/validation';
import { createGroupedSession, type TestGroup } from './testGroups';
import { createTestLookup } from './testLookup';

const createTimer = (
  workSec: number,
  restSec: number,
  endValue: number,
): TestBlockFields => ({
  endRule: 'duration',
  endValue,
  isExact: true,
  intervalTimer: { workSec, restSec },
});

const removedTrack = createTestTrack('removed', { playable: false });
const lookup = createTestLookup(
  [...testTracks, removedTrack],
  [
    { id: 'unplayable', name: 'Unplayable', trackIds: ['removed'] },
    { id: 'empty', name: 'Empty', trackIds: [] },
    { id: 'long', name: 'Long', trackIds: Array(501).fill('A') },
  ],
);

test.each<[string, TestBlockFields, string]>([
  ['a Fixed block without songs', { trackIds: [] }, 'Add at least one song'],
  [
    'a pool without songs',
    { type: 'pool', trackIds: [] },
    'Add at least one song',
  ],
  [
    'a block of 501 songs',
    { trackIds: Array(501).fill('A') },
    'Keep at most 500 songs',
  ],
  [
    'a block of unknown songs',
    { trackIds: ['?'] },
    'These songs aren’t in your library',
  ],
  [
    'a Playlist block without a playlist',
    { type: 'playlist' },
    'Choose a playlist',
  ],
  [
    'an empty playlist',
    { type: 'playlist', playlistId: 'empty' },
    'This playlist is empty',
  ],
  [
    'a deleted playlist',
    { type: 'playlist', playlistId: 'deleted' },
    'This playlist is no longer in your library',
  ],
  [
    'Song Count 0',
    { endRule: 'songCount', endValue: 0 },
    'Enter 1 to 200 songs',
  ],
  [
    'Song Count 201',
    { endRule: 'songCount', endValue: 201 },
    'Enter 1 to 200 songs',
  ],
  [
    'Song Count 1.5',
    { endRule: 'songCount', endValue: 1.5 },
    'Enter 1 to 200 songs',
  ],
  [
    'Duration 59 s',
    { endRule: 'duration', endValue: 59 },
    'Enter 1 to 240 minutes',
  ],
  [
    'Duration 241 min',
    { endRule: 'duration', endValue: 241 * 60 },
    'Enter 1 to 240 minutes',
  ],
  [
    'Duration 60.5 s',
    { endRule: 'duration', endValue: 60.5 },
    'Enter 1 to 240 minutes',
  ],
  [
    'a block without a playable song',
    { trackIds: ['removed'] },
    'None of these songs can be played',
  ],
  [
    'a playlist without a playable song',
    { type: 'playlist', playlistId: 'unplayable' },
    'None of these songs can be played',
  ],
  ['4 s of work', createTimer(4, 56, 60), 'Work lasts 5 seconds to 10 minutes'],
  [
    '601 s of rest',
    createTimer(59, 601, 660),
    'Rest lasts 5 seconds to 10 minutes',
  ],
  ['2.5 intervals', createTimer(20, 10, 75), 'Enter a whole number of rounds'],
  [
    'an interval timer of 30 s',
    createTimer(20, 10, 30),
    'The rounds must total 1 to 240 minutes',
  ],
  [
    'a negative start position',
    { startSecByTrackId: { A: -1 } },
    'A song can’t start before 0:00',
  ],
])('%s is invalid', (_, overrides, expectedReason) => {
  expect(validateBlock(createTestBlock(overrides), lookup)).toBe(
    expectedReason,
  );
});

test.each<[string, TestBlockFields]>([
  ['a block of 500 songs', { trackIds: Array(500).fill('A') }],
  ['a playlist of 501 songs', { type: 'playlist', playlistId: 'long' }],
  ['Song Count 1', { endRule: 'songCount', endValue: 1 }],
  ['Song Count 200', { endRule: 'songCount', endValue: 200 }],
  ['Duration 1 min', { endRule: 'duration', endValue: 60 }],
  ['Duration 240 min', { endRule: 'duration', endValue: 240 * 60 }],
  ['Duration 1:31', { endRule: 'duration', endValue: 91 }],
  ['8 × 0:20/0:10', createTimer(20, 10, 240)],
  ['a block with one playable song', { trackIds: ['removed', 'A'] }],
])('%s is valid', (_, overrides) => {
  expect(validateBlock(createTestBlock(overrides), lookup)).toBeNull();
});

test.each([
  [0, false],
  [1, true],
  [50, true],
  [51, false],
])('a session of %i blocks has validity %s', (blockCount, isValid) => {
  const session = createTestSession(Array(blockCount).fill({}));

  expect(isSessionValid(session, lookup)).toBe(isValid);
});

test.each<[string, TestGroup[], string | null]>([
  [
    '200 played blocks',
    [{ blockNumbers: [1, 2, 3, 4, 5, 6, 7, 8], roundCount: 25 }],
    null,
  ],
  [
    '204 played blocks',
    [{ blockNumbers: [1, 2, 3, 4, 5, 6, 7], roundCount: 29 }],
    'A session plays up to 200 blocks, counting every round',
  ],
  [
    '1 round',
    [{ blockNumbers: [1], roundCount: 1 }],
    'A group has 2 to 30 rounds',
  ],
  [
    '31 rounds',
    [{ blockNumbers: [1], roundCount: 31 }],
    'A group has 2 to 30 rounds',
  ],
  [
    'a gap in a group',
    [{ blockNumbers: [1, 3] }],
    'A group needs blocks that follow each other',
  ],
  [
    'an empty group',
    [{ blockNumbers: [] }],
    'A group needs blocks that follow each other',
  ],
  [
    'an unknown block in a group',
    [{ blockNumbers: [8, 9] }],
    'A group needs blocks that follow each other',
  ],
  [
    'nested groups',
    [{ blockNumbers: [1, 2] }, { blockNumbers: [2] }],
    'A block can be in only one group',
  ],
])('a session with %s has the expected reason', (_, groups, expectedReason) => {
  const session = createGroupedSession(Array(8).fill({}), groups);

  expect(validateSessionStructure(session)).toBe(expectedReason);
});

describe('before the library has loaded', () => {
  const library = { lookup: createTestLookup([]), isComplete: false };

  test('a block whose playlist is not cached is pending', () => {
    const block = createTestBlock({ type: 'playlist', playlistId: 'long' });

    expect(getBlockStatus(block, library).kind).toBe('pending');
  });

  test('a block without tracks is invalid', () => {
    const block = createTestBlock({ trackIds: [] });

    expect(getBlockStatus(block, library).kind).toBe('invalid');
  });
});
