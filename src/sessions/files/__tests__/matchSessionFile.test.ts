import fc from 'fast-check';

import type { Catalog } from '../../../../dev/catalog';
import { startTestModules } from '../../../../dev/testing/startTestModules';
import {
  createTestSession,
  testTracks,
} from '../../../../dev/testing/testData';
import { createTestServices } from '../../../../dev/testing/testServices';
import type { Session } from '../../models/session';
import { matchSessionFile } from '../models/matchSessionFile';
import { parseSessionFile } from '../models/parseSessionFile';
import { serializeSessionFile } from '../models/serializeSessionFile';
import { createCatalog, senderLookup, senderSession } from './testPlans';

const catalog = createCatalog('mine-');

/** Resolves to a function that exports a sender's session and matches it with this library. */
async function startReceiver(
  changes: Partial<Catalog> = {},
  unavailableTrackIds: string[] = [],
) {
  const services = createTestServices({ catalog: { ...catalog, ...changes } });
  services.music.configure({ unavailableTrackIds });
  const { library } = await startTestModules(services);
  return (session: Session = senderSession) => {
    const result = parseSessionFile(
      serializeSessionFile(session, senderLookup),
    );
    if ('problem' in result) throw new Error(result.problem.message);
    return matchSessionFile(result.file, {
      ...library,
      ...library.store.getState().lookup,
    });
  };
}

const removeTracks = (...ids: string[]) => ({
  tracks: catalog.tracks.filter(({ id }) => !ids.includes(id)),
});

test('keeps the options of the session', async () => {
  const importSession = await startReceiver();

  expect(importSession().content).toMatchObject({
    name: 'Track Night',
    cueMode: 'tone',
    continuesAfterEnd: true,
    repeatGroups: [
      { blockIds: ['block-2', 'block-3'], roundCount: 3, skipsLastBlock: true },
    ],
  });
});

test('changes nothing in the blocks but their ids', async () => {
  const importSession = await startReceiver();

  const expectedJson = JSON.stringify(senderSession.blocks)
    .replaceAll('sender-session-', '')
    .replaceAll('sender-', 'mine-');
  expect(importSession().content.blocks).toEqual(JSON.parse(expectedJson));
});

test('any Fixed blocks keep their tracks in order', async () => {
  const importSession = await startReceiver();
  const lettersArbitrary = fc.array(
    fc.constantFrom(...testTracks.map(({ id }) => id)),
    { minLength: 1 },
  );

  fc.assert(
    fc.property(
      fc.array(lettersArbitrary, { minLength: 1 }),
      lettersByBlock => {
        const createBlocks = (prefix: string) =>
          lettersByBlock.map(letters => ({
            trackIds: letters.map(letter => prefix + letter),
          }));

        const { content } = importSession(
          createTestSession(createBlocks('sender-')),
        );

        expect(content.blocks).toMatchObject(createBlocks('mine-'));
      },
    ),
    { seed: 1, numRuns: 30 },
  );
});

test('names a missing track once', async () => {
  const importSession = await startReceiver(removeTracks('mine-B'));

  expect(importSession()).toMatchObject({
    matchedTrackCount: 3,
    missingTracks: [{ title: 'Song B' }],
  });
});

test('leaves out a missing track and its start position', async () => {
  const importSession = await startReceiver(removeTracks('mine-A'));

  const [block] = importSession().content.blocks;

  expect([block.trackIds, block.startSecByTrackId]).toEqual([
    ['mine-B', 'mine-B'],
    {},
  ]);
});

test('counts an unavailable track as missing', async () => {
  const importSession = await startReceiver({}, ['mine-C']);

  expect(importSession().missingTracks).toMatchObject([{ title: 'Song C' }]);
});

describe('a Playlist block', () => {
  test('uses the playlist of that name, whatever its tracks', async () => {
    const importSession = await startReceiver({
      ...removeTracks('mine-X'),
      playlists: [{ id: 'other', name: 'CALM ', trackIds: ['mine-M'] }],
    });

    const { content, missingTracks } = importSession();

    expect(content.blocks[2]).toMatchObject({
      type: 'playlist',
      playlistId: 'other',
    });
    expect(missingTracks).toEqual([]);
  });

  test.each([
    ['missing', []],
    ['empty', [{ id: 'empty', name: 'Calm', trackIds: [] }]],
  ])(
    'becomes a Fixed block of its tracks if the playlist is %s',
    async (_, playlists) => {
      const importSession = await startReceiver({ playlists });

      expect(importSession().content.blocks[2]).toMatchObject({
        type: 'fixed',
        playlistId: null,
        trackIds: ['mine-X', 'mine-Y', 'mine-Z'],
      });
    },
  );

  test('continues after an earlier block if their playlist is missing', async () => {
    const importSession = await startReceiver({ playlists: [] });
    const block = {
      type: 'playlist',
      playlistId: 'sender-calm',
      endRule: 'songCount',
      endValue: 2,
    } as const;

    const { content } = importSession(createTestSession([block, block]));

    expect(content.blocks[1].trackIds).toEqual(['mine-Z', 'mine-X', 'mine-Y']);
  });

  test('becomes a pool if it is shuffled and the playlist is missing', async () => {
    const importSession = await startReceiver({ playlists: [] });
    const session = createTestSession([
      { type: 'playlist', playlistId: 'sender-calm', shuffle: true },
    ]);

    expect(importSession(session).content.blocks[0].type).toBe('pool');
  });
});
