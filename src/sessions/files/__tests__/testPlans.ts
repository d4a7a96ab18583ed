import type { Catalog } from '../../../../dev/catalog';
import {
  createTestSession,
  testTracks,
} from '../../../../dev/testing/testData';
import type { LibraryLookup } from '../../../library/models/track';
import { serializeSessionFile } from '../models/serializeSessionFile';

/** The test tracks and the playlist Calm, with ids that start with `prefix`. */
export function createCatalog(prefix: string): Catalog {
  return {
    tracks: testTracks.map(track => ({ ...track, id: prefix + track.id })),
    playlists: [
      {
        id: `${prefix}calm`,
        name: 'Calm',
        trackIds: [...'XYZ'].map(id => prefix + id),
      },
    ],
  };
}

export function createLookup({ tracks, playlists }: Catalog): LibraryLookup {
  const tracksById = new Map(
    tracks.map(track => [track.id, { playable: true, ...track }]),
  );
  return {
    getTrack: trackId => tracksById.get(trackId),
    getPlaylist: playlistId => playlists.find(({ id }) => id === playlistId),
  };
}

export const senderLookup = createLookup(createCatalog('sender-'));

/** Uses each block type, a group, an interval timer and a start position. */
export const senderSession = createTestSession(
  [
    {
      name: 'Warm-up',
      effort: 'easy',
      endRule: 'songCount',
      endValue: 2,
      trackIds: ['sender-B', 'sender-A', 'sender-B'],
      startSecByTrackId: { 'sender-A': 48 },
    },
    {
      name: 'Sprints',
      type: 'pool',
      effort: 'max',
      endRule: 'duration',
      endValue: 240,
      isExact: true,
      intervalTimer: { workSec: 20, restSec: 10 },
      skipsIntros: true,
      trackIds: ['sender-C', 'sender-D'],
    },
    {
      name: 'Recover',
      type: 'playlist',
      effort: 'easy',
      endRule: 'duration',
      endValue: 90,
      playlistId: 'sender-calm',
      trackIds: [],
    },
  ],
  {
    id: 'sender-session',
    name: 'Track Night',
    cueMode: 'tone',
    continuesAfterEnd: true,
    isPinned: true,
    repeatGroups: [
      {
        id: 'sender-group',
        blockIds: ['sender-session-block-2', 'sender-session-block-3'],
        roundCount: 3,
        skipsLastBlock: true,
      },
    ],
  },
);

export const senderFileText = serializeSessionFile(senderSession, senderLookup);
