import {
  createTestBlock,
  createTestSession,
  testTracks,
} from '../../../dev/testing/testData';
import { getBlockStatus } from '../models/blockStatus';
import type { Block } from '../models/session';
import { isSessionValid, validateBlock } from '../models/validation';
import { createTestLookup } from './testLookup';

const lookup = createTestLookup(testTracks, [
  { id: 'empty', name: 'Empty', trackIds: [] },
  { id: 'long', name: 'Long', trackIds: Array(501).fill('A') },
]);

test.each<[string, Partial<Block>, string]>([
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
])('%s is invalid', (_, overrides, expectedReason) => {
  expect(validateBlock(createTestBlock(overrides), lookup)).toBe(
    expectedReason,
  );
});

test.each<[string, Partial<Block>]>([
  ['a block of 500 songs', { trackIds: Array(500).fill('A') }],
  ['a playlist of 501 songs', { type: 'playlist', playlistId: 'long' }],
  ['Song Count 1', { endRule: 'songCount', endValue: 1 }],
  ['Song Count 200', { endRule: 'songCount', endValue: 200 }],
  ['Duration 1 min', { endRule: 'duration', endValue: 60 }],
  ['Duration 240 min', { endRule: 'duration', endValue: 240 * 60 }],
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

describe('before the library has loaded', () => {
  const library = { lookup: createTestLookup([]), isComplete: false };

  test('a block whose playlist is not cached is pending', () => {
    const block = createTestBlock({ type: 'playlist', playlistId: 'long' });

    expect(getBlockStatus(block, library).kind).toBe('pending');
  });

  test('a block without songs is invalid', () => {
    const block = createTestBlock({ trackIds: [] });

    expect(getBlockStatus(block, library).kind).toBe('invalid');
  });
});
