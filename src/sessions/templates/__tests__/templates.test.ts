import { testTracks } from '../../../../dev/testing/testData';
import type { LibraryLookup } from '../../../library/models/track';
import { expandBlocks } from '../../models/rounds';
import { isSessionValid } from '../../models/validation';
import { applyTemplate, type TemplateMusic } from '../models/templateMusic';
import { templateIds, templates, type TemplateId } from '../models/templates';

const lookup: LibraryLookup = {
  getTrack: trackId => testTracks.find(({ id }) => id === trackId),
  getPlaylist: id => ({ id, name: id, trackIds: ['A', 'B'] }),
};
const calm = { type: 'playlist', playlistId: 'calm' } as const;
const loud = { type: 'playlist', playlistId: 'loud' } as const;

function createStructure(
  templateId: TemplateId,
  music: TemplateMusic = { easy: calm, hard: loud },
) {
  const { blocks, repeatGroups = [] } = applyTemplate(
    templates[templateId],
    music,
  );
  return { blocks, repeatGroups };
}

describe.each(templateIds)('%s', templateId => {
  test.each<[string, TemplateMusic]>([
    ['two playlists', { easy: calm, hard: loud }],
    ['only an easy playlist', { easy: calm }],
    ['only a hard playlist', { hard: loud }],
    ['songs', { easy: { type: 'pool', trackIds: ['A'] } }],
  ])('is valid with %s', (_, music) => {
    expect(isSessionValid(createStructure(templateId, music), lookup)).toBe(
      true,
    );
  });
});

test.each([
  ['steadyRun', 3, 40 * 60],
  ['intervals', 17, 38 * 60 + 30],
  ['spinClass', 9, 45 * 60],
  ['tabata', 3, 14 * 60],
] as const)(
  '%s plays %i blocks in %i s',
  (templateId, expectedBlockCount, expectedSec) => {
    const blocks = expandBlocks(createStructure(templateId));

    expect(blocks).toHaveLength(expectedBlockCount);
    expect(blocks.reduce((sum, block) => sum + block.endValue!, 0)).toBe(
      expectedSec,
    );
  },
);

test.each(['intervals', 'spinClass', 'tabata'] as const)(
  'every block of %s ends exactly on time',
  templateId => {
    const { blocks } = createStructure(templateId);

    expect(blocks).toMatchObject(blocks.map(() => ({ isExact: true })));
  },
);

test('lifting has five rounds of a Finish Signal set and a Manual rest', () => {
  const endRules = expandBlocks(createStructure('lifting'))
    .filter(({ round }) => round !== null)
    .map(({ endRule }) => endRule);

  expect(endRules).toEqual(Array(5).fill(['finishSignal', 'manual']).flat());
});

test('easy blocks play the easy playlist, and the others the hard one', () => {
  const { blocks } = createStructure('intervals');

  expect(blocks.map(({ playlistId }) => playlistId)).toEqual([
    'calm',
    'loud',
    'calm',
    'calm',
  ]);
});
