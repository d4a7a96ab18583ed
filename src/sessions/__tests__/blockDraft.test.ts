import { createTestSession } from '../../../dev/testing/testData';
import {
  convertDraftToBlock,
  createBlockDraft,
  hasDraftChanges,
  insertSongs,
  removeSong,
  type BlockDraft,
} from '../models/blockDraft';
import type { Block } from '../models/session';

function createDraft(overrides: Partial<Block>): BlockDraft {
  const session = createTestSession([overrides]);
  return createBlockDraft(session, session.blocks[0].id);
}

const newDraft = createBlockDraft(createTestSession([]), 'new');

test.each<Partial<Block>>([
  { endRule: 'songCount', endValue: 7, trackIds: ['A', 'B', 'A'] },
  { type: 'pool', endRule: 'duration', endValue: 600, allowRepeats: true },
  { type: 'playlist', playlistId: 'climb', shuffle: true, trackIds: [] },
])('an untouched draft converts back to its block: %j', overrides => {
  const [block] = createTestSession([overrides]).blocks;

  expect(convertDraftToBlock(createDraft(overrides))).toEqual(block);
});

test('a blank name falls back to Block n', () => {
  const draft = { ...createDraft({ name: 'Tempo' }), name: '  ' };

  expect(convertDraftToBlock(draft).name).toBe('Block 1');
});

test('the Song Count of a new Fixed block follows its songs', () => {
  const draft = insertSongs(newDraft, ['A', 'B', 'C', 'D']);

  expect(convertDraftToBlock(draft).endValue).toBe(4);
});

test('a Song Count that the user set does not follow the songs', () => {
  const draft = insertSongs({ ...newDraft, songCountText: '2' }, [
    'A',
    'B',
    'C',
  ]);

  expect(convertDraftToBlock(draft).endValue).toBe(2);
});

test.each([
  [' 12 ', 720],
  ['007', 420],
  ['', 0],
  ['1.5', 0],
  ['-3', 0],
  ['1e2', 0],
])('minutesText "%s" gives endValue %s', (minutesText, expectedValue) => {
  const draft: BlockDraft = { ...newDraft, endRule: 'duration', minutesText };

  expect(convertDraftToBlock(draft).endValue).toBe(expectedValue);
});

test('a draft saved as a pool holds each song once', () => {
  const draft = createDraft({ trackIds: ['A', 'B', 'A'] });

  expect(convertDraftToBlock({ ...draft, type: 'pool' }).trackIds).toEqual([
    'A',
    'B',
  ]);
});

test('removing a song from a pool also removes its hidden duplicate', () => {
  const draft = createDraft({ type: 'pool', trackIds: ['A', 'B', 'A'] });

  const editedDraft = removeSong(draft, draft.songs[0]);

  expect(convertDraftToBlock(editedDraft).trackIds).toEqual(['B']);
});

test('songs beyond the 500th are not inserted', () => {
  const draft = createDraft({ trackIds: Array(499).fill('A') });

  expect(insertSongs(draft, ['B', 'C']).songs).toHaveLength(500);
});

test('an edit that was reverted is no change', () => {
  const draft = createDraft({ name: 'Tempo' });

  expect(hasDraftChanges({ ...draft, name: 'Tempo ' }, draft)).toBe(false);
});

test('a playlist that the current type hides is a change', () => {
  expect(hasDraftChanges({ ...newDraft, playlistId: 'climb' }, newDraft)).toBe(
    true,
  );
});
