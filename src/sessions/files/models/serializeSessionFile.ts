import { MAX_PICKED_TRACK_COUNT } from '../../../constants/limits';
import type { LibraryLookup } from '../../../library/models/track';
import type { Track } from '../../../services/musicProvider';
import { getBlockTracks } from '../../models/blockTracks';
import { sessionFormat, type Block, type Session } from '../../models/session';
import {
  mapStartPositionIds,
  resolveStartSettings,
} from '../../models/trackStart';
import {
  SESSION_FILE_TYPE,
  sessionFileFormat,
  type FilePlaylist,
  type FileTrack,
} from './sessionFile';

/** `session` must be valid for `lookup`. The result has none of the phone's ids, and no dates. */
export function serializeSessionFile(
  session: Session,
  lookup: LibraryLookup,
): string {
  const fileTracksByTrackId = new Map<string, FileTrack>();
  const filePlaylistsByPlaylistId = new Map<string, FilePlaylist>();

  function addTrack({ id, title, artist, album, durationSec }: Track): string {
    const fileId =
      fileTracksByTrackId.get(id)?.id ??
      `track-${fileTracksByTrackId.size + 1}`;
    fileTracksByTrackId.set(id, {
      id: fileId,
      title,
      artist,
      album,
      durationSec,
    });
    return fileId;
  }

  function addPlaylist(playlistId: string, tracks: Track[]): string {
    const fileId =
      filePlaylistsByPlaylistId.get(playlistId)?.id ??
      `playlist-${filePlaylistsByPlaylistId.size + 1}`;
    filePlaylistsByPlaylistId.set(playlistId, {
      id: fileId,
      name: lookup.getPlaylist(playlistId)?.name ?? '',
      trackIds: tracks.slice(0, MAX_PICKED_TRACK_COUNT).map(addTrack),
    });
    return fileId;
  }

  function addMusic(
    block: Block,
  ): Pick<Block, 'playlistId' | 'startSecByTrackId' | 'trackIds'> {
    const tracks = getBlockTracks(block, lookup);
    if (block.type === 'playlist' && block.playlistId !== null) {
      return {
        playlistId: addPlaylist(block.playlistId, tracks),
        startSecByTrackId: {},
        trackIds: [],
      };
    }
    const fileIdsByTrackId = new Map(
      tracks.map(track => [track.id, addTrack(track)]),
    );
    return {
      playlistId: null,
      trackIds: tracks.map(addTrack),
      startSecByTrackId: mapStartPositionIds(
        resolveStartSettings(block, lookup).startSecByTrackId,
        trackId => fileIdsByTrackId.get(trackId),
      ),
    };
  }

  const getFileBlockId = (blockId: string): string =>
    `block-${session.blocks.findIndex(({ id }) => id === blockId) + 1}`;
  const blocks = session.blocks.map(block => ({
    ...block,
    ...addMusic(block),
    id: getFileBlockId(block.id),
  }));

  return JSON.stringify({
    type: SESSION_FILE_TYPE,
    schemaVersion: sessionFileFormat.version,
    session: {
      schemaVersion: sessionFormat.version,
      name: session.name,
      cueMode: session.cueMode,
      continuesAfterEnd: session.continuesAfterEnd,
      blocks,
      repeatGroups: session.repeatGroups.map((group, index) => ({
        ...group,
        id: `group-${index + 1}`,
        blockIds: group.blockIds.map(getFileBlockId),
      })),
    },
    playlists: [...filePlaylistsByPlaylistId.values()],
    tracks: [...fileTracksByTrackId.values()],
  });
}
