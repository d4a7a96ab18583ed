import type { Library } from '../../../library/library';
import type {
  CachedPlaylist,
  LibraryLookup,
} from '../../../library/models/track';
import { estimateSession } from '../../models/estimate';
import type { Block } from '../../models/session';
import type { SessionContent } from '../../models/sessionContent';
import { mapStartPositionIds } from '../../models/trackStart';
import type { FilePlaylist, FileTrack, SessionFile } from './sessionFile';

export interface PlaylistMatch {
  filePlaylist: FilePlaylist;
  /** Null if the library has no playlist of that name with a playable track. */
  playlist: CachedPlaylist | null;
}

export interface SessionMatch {
  content: Required<SessionContent>;
  playlistMatches: PlaylistMatch[];
  /** Leaves out the tracks that only a matched playlist needed, as `missingTracks` does. */
  matchedTrackCount: number;
  missingTracks: FileTrack[];
}

type LibraryFinder = Pick<Library, 'findPlaylist' | 'findTrack'> &
  LibraryLookup;

function matchPlaylist(
  filePlaylist: FilePlaylist,
  library: LibraryFinder,
): PlaylistMatch {
  const playlist = library.findPlaylist(
    filePlaylist.name,
    filePlaylist.trackIds.length,
  );
  const hasPlayableTrack = playlist?.trackIds.some(
    trackId => library.getTrack(trackId)?.playable,
  );
  return {
    filePlaylist,
    playlist: playlist && hasPlayableTrack ? playlist : null,
  };
}

/** Estimates where an unshuffled block continues the playlist of the earlier ones. */
function getStartIndex(
  { session, tracks }: SessionFile,
  block: Block,
  filePlaylist: FilePlaylist,
): number {
  const earlierBlocks = session.blocks
    .slice(0, session.blocks.indexOf(block))
    .filter(
      ({ playlistId, shuffle, type }) =>
        type === 'playlist' && playlistId === filePlaylist.id && !shuffle,
    );
  const tracksById = new Map(
    tracks.map(track => [track.id, { ...track, playable: true }]),
  );
  const { trackCount } = estimateSession(
    { ...session, blocks: earlierBlocks },
    {
      getTrack: trackId => tracksById.get(trackId),
      getPlaylist: () => filePlaylist,
    },
  );
  return trackCount % filePlaylist.trackIds.length;
}

/** Without a playlist in the library, the block picks the tracks of the file's playlist. */
function applyPlaylistMatch(
  file: SessionFile,
  block: Block,
  { filePlaylist, playlist }: PlaylistMatch,
): Block {
  if (playlist) return { ...block, playlistId: playlist.id, trackIds: [] };
  const { trackIds } = filePlaylist;
  const startIndex = block.shuffle
    ? 0
    : getStartIndex(file, block, filePlaylist);
  return {
    ...block,
    type: block.shuffle ? 'pool' : 'fixed',
    shuffle: false,
    allowRepeats: false,
    playlistId: null,
    trackIds: [...trackIds.slice(startIndex), ...trackIds.slice(0, startIndex)],
  };
}

function applyTrackMatches(
  block: Block,
  idsByFileId: ReadonlyMap<string, string>,
): Block {
  const trackIds = block.trackIds.flatMap(
    fileId => idsByFileId.get(fileId) ?? [],
  );
  return {
    ...block,
    trackIds: block.type === 'pool' ? [...new Set(trackIds)] : trackIds,
    startSecByTrackId: mapStartPositionIds(block.startSecByTrackId, fileId =>
      idsByFileId.get(fileId),
    ),
  };
}

/** Replaces the file's ids with those of `library`, and leaves out the tracks that it lacks. */
export function matchSessionFile(
  file: SessionFile,
  library: LibraryFinder,
): SessionMatch {
  const { session, playlists, tracks } = file;
  const playlistMatches = playlists
    .filter(({ id }) =>
      session.blocks.some(
        ({ playlistId, type }) => type === 'playlist' && playlistId === id,
      ),
    )
    .map(filePlaylist => matchPlaylist(filePlaylist, library));
  const blocks = session.blocks.map(block => {
    const match = playlistMatches.find(
      ({ filePlaylist }) => filePlaylist.id === block.playlistId,
    );
    return block.type === 'playlist' && match
      ? applyPlaylistMatch(file, block, match)
      : { ...block, playlistId: null };
  });

  const neededFileIds = new Set(blocks.flatMap(({ trackIds }) => trackIds));
  const idsByFileId = new Map<string, string>();
  const missingTracks: FileTrack[] = [];
  for (const fileTrack of tracks.filter(({ id }) => neededFileIds.has(id))) {
    const track = library.findTrack(fileTrack);
    if (track?.playable) idsByFileId.set(fileTrack.id, track.id);
    else missingTracks.push(fileTrack);
  }

  return {
    content: {
      ...session,
      blocks: blocks.map(block => applyTrackMatches(block, idsByFileId)),
    },
    playlistMatches,
    matchedTrackCount: idsByFileId.size,
    missingTracks,
  };
}
