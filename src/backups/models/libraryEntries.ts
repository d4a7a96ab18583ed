import type { LibraryEntries } from '../../library/cacheUpdater';
import type { LibraryLookup } from '../../library/models/track';
import type { Session } from '../../sessions/models/session';
import type { Snapshot } from './snapshot';

/** An entry keeps the id that refers to it, because `getEntry` can return a match with another id. */
function collectEntries<Entry>(
  ids: string[],
  getEntry: (id: string) => Entry | undefined,
): Entry[] {
  return [...new Set(ids)].flatMap(id => {
    const entry = getEntry(id);
    return entry ? { ...entry, id } : [];
  });
}

/** One entry for each track and playlist id that `sessions` refer to. */
export function collectLibraryEntries(
  sessions: Session[],
  lookup: LibraryLookup,
): Pick<Snapshot, 'tracks' | 'playlists'> {
  const blocks = sessions.flatMap(session => session.blocks);
  const playlistIds = blocks.flatMap(block => block.playlistId ?? []);
  const playlists = collectEntries(playlistIds, lookup.getPlaylist);
  const trackIds = [...blocks, ...playlists].flatMap(list => list.trackIds);
  return { tracks: collectEntries(trackIds, lookup.getTrack), playlists };
}

/** The snapshot's library entries, followed by the tracks that its runs played. */
export function getEntriesToImport({
  tracks,
  playlists,
  runs,
}: Snapshot): LibraryEntries {
  const playedTracks = runs.flatMap(run =>
    run.playEvents.map(event => event.track),
  );
  return { tracks: [...tracks, ...playedTracks], playlists };
}
