import {
  createTestSession,
  type TestBlockFields,
} from '../../../dev/testing/testData';
import {
  convertDraftToBlock,
  createBlockDraft,
  hasDraftChanges,
  insertTracks,
  removeTrack,
  type BlockDraft,
} from '../models/blockDraft';
import type { EndingDraft } from '../models/endingDraft';

function createDraft(overrides: TestBlockFields): BlockDraft {
  const session = createTestSession([overrides]);
  return createBlockDraft(session, session.blocks[0].id);
}

const newDraft = createBlockDraft(createTestSession([]), 'new');

const changeEnding = (changes: Partial<EndingDraft>): BlockDraft => ({
  ...newDraft,
  ending: { ...newDraft.ending, ...changes },
});

test.each<TestBlockFields>([
  { endRule: 'duration', endValue: 97, isExact: true, effort: 'max' },
  {
    endRule: 'duration',
    endValue: 240,
    isExact: true,
    intervalTimer: { workSec: 20, restSec: 10 },
  },
  { skipsIntros: true, startSecByTrackId: { A: 48 } },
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

test('the Song Count of a new Fixed block follows its tracks', () => {
  const draft = insertTracks(newDraft, ['A', 'B', 'C', 'D']);

  expect(convertDraftToBlock(draft).endValue).toBe(4);
});

test('a Song Count that the user set does not follow the tracks', () => {
  const draft = insertTracks(changeEnding({ songCountText: '2' }), [
    'A',
    'B',
    'C',
  ]);

  expect(convertDraftToBlock(draft).endValue).toBe(2);
});

test.each([
  ['2 songs', { endValue: 2, trackIds: ['A', 'B'] }, 4],
  ['no songs', { endValue: 3, trackIds: [] }, 2],
])(
  'the untouched Song Count of a Fixed block saved with %s follows added tracks',
  (_, fields, expectedCount) => {
    const draft = createDraft({ endRule: 'songCount', ...fields });

    expect(convertDraftToBlock(insertTracks(draft, ['C', 'D'])).endValue).toBe(
      expectedCount,
    );
  },
);

test('an unreadable duration becomes 0', () => {
  const draft = changeEnding({ endRule: 'duration', durationText: '1:75' });

  expect(convertDraftToBlock(draft).endValue).toBe(0);
});

test('an interval timer makes the duration exact', () => {
  const draft = changeEnding({ endRule: 'duration', hasIntervalTimer: true });

  expect(convertDraftToBlock(draft)).toMatchObject({
    endValue: 240,
    isExact: true,
  });
});

test('a new block starts from the type and the ending of the previous block', () => {
  const fields = {
    type: 'pool',
    endRule: 'duration',
    endValue: 90,
    isExact: true,
  } as const;

  const draft = createBlockDraft(createTestSession([{}, fields]), 'new');

  expect(convertDraftToBlock(draft)).toMatchObject({
    ...fields,
    name: 'Block 3',
    trackIds: [],
  });
});

test.each([
  ['playlist', 'Climb', 'Climb'],
  ['playlist', 'x'.repeat(70), 'x'.repeat(60)],
  ['fixed', 'Climb', 'Block 1'],
] as const)(
  'a new %s block with the playlist %s is named %s',
  (type, playlistName, expectedName) => {
    expect(convertDraftToBlock({ ...newDraft, type, playlistName }).name).toBe(
      expectedName,
    );
  },
);

test('a new Fixed block plays all its tracks, whatever the count of the previous block', () => {
  const session = createTestSession([{ endRule: 'songCount', endValue: 2 }]);

  const draft = insertTracks(createBlockDraft(session, 'new'), ['A', 'B', 'C']);

  expect(convertDraftToBlock(draft).endValue).toBe(3);
});

test('a typed name takes precedence over the name of the playlist', () => {
  const draft: BlockDraft = {
    ...newDraft,
    name: 'Hills',
    type: 'playlist',
    playlistName: 'Climb',
  };

  expect(convertDraftToBlock(draft).name).toBe('Hills');
});

test('the start position of a removed track is not saved', () => {
  const draft = createDraft({
    trackIds: ['A', 'B'],
    startSecByTrackId: { A: 48, B: 12 },
  });

  const editedDraft = removeTrack(draft, draft.picks[0]);

  expect(convertDraftToBlock(editedDraft).startSecByTrackId).toEqual({ B: 12 });
});

test('a draft saved as a pool holds each track once', () => {
  const draft = createDraft({ trackIds: ['A', 'B', 'A'] });

  expect(convertDraftToBlock({ ...draft, type: 'pool' }).trackIds).toEqual([
    'A',
    'B',
  ]);
});

test('removing a track from a pool also removes its hidden duplicate', () => {
  const draft = createDraft({ type: 'pool', trackIds: ['A', 'B', 'A'] });

  const editedDraft = removeTrack(draft, draft.picks[0]);

  expect(convertDraftToBlock(editedDraft).trackIds).toEqual(['B']);
});

test('tracks beyond the 500th are not inserted', () => {
  const draft = createDraft({ trackIds: Array(499).fill('A') });

  expect(insertTracks(draft, ['B', 'C']).picks).toHaveLength(500);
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
