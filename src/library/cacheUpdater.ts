import type { Playlist, Track } from '../services/musicProvider';
import { createTaskQueue } from '../utils/taskQueue';
import { runInSlices } from '../utils/timeSlices';
import { replaceIds, type IdChanges } from './models/idChanges';
import type { CachedPlaylist } from './models/track';
import type { LibraryCache } from './repositories/cacheRepository';

/** Stores `changes` in every session. Rejects if a write fails. */
export type ReplaceReferences = (changes: IdChanges) => Promise<void>;

export interface LibraryEntries {
  tracks: readonly Track[];
  playlists: readonly CachedPlaylist[];
}

/** Changes a cache, one call at a time, so that no stored id changes its meaning. */
export interface CacheUpdater {
  putTracks(cache: LibraryCache, tracks: readonly Track[]): Promise<void>;
  putPlaylist(
    cache: LibraryCache,
    playlist: Playlist,
    tracks: readonly Track[],
  ): Promise<void>;
  matchMissingEntries(cache: LibraryCache): Promise<void>;
  /** Saves the entries. No id is retired until `writeReferences` has settled. */
  importEntries(
    cache: LibraryCache,
    entries: LibraryEntries,
    writeReferences: ReplaceReferences,
  ): Promise<void>;
}

async function matchMissingEntries(cache: LibraryCache): Promise<void> {
  await runInSlices(cache.tracks.matchMissingTracks());
  cache.playlists.matchMissingPlaylists();
}

export function createCacheUpdater(
  replaceReferences: ReplaceReferences,
): CacheUpdater {
  const enqueueTask = createTaskQueue();

  // The retired entry is saved first, then its references, and only then is the
  // id overwritten. After a termination, the next sync repeats these steps.
  async function moveReferences(
    cache: LibraryCache,
    changes: IdChanges,
  ): Promise<void> {
    if (changes.trackIds.size + changes.playlistIds.size === 0) return;
    cache.playlists.replaceTrackIds(changes.trackIds);
    await cache.saveChanges();
    await replaceReferences(changes);
  }

  async function putTracks(
    cache: LibraryCache,
    tracks: readonly Track[],
  ): Promise<void> {
    const trackIds = cache.tracks.retireTracks(tracks);
    await moveReferences(cache, { trackIds, playlistIds: new Map() });
    cache.tracks.putTracks(tracks);
  }

  return {
    putTracks: (cache, tracks) => enqueueTask(() => putTracks(cache, tracks)),
    matchMissingEntries: cache => enqueueTask(() => matchMissingEntries(cache)),

    putPlaylist: (cache, { id, name }, tracks) =>
      enqueueTask(async () => {
        await putTracks(cache, tracks);
        const playlist = { id, name, trackIds: tracks.map(track => track.id) };
        const playlistIds = cache.playlists.retirePlaylist(playlist);
        await moveReferences(cache, { trackIds: new Map(), playlistIds });
        cache.playlists.putPlaylist(playlist);
      }),

    importEntries: (cache, { tracks, playlists }, writeReferences) =>
      enqueueTask(async () => {
        const trackIds = cache.tracks.importTracks(tracks);
        const playlistIds = cache.playlists.importPlaylists(
          playlists.map(playlist => ({
            ...playlist,
            trackIds: replaceIds(playlist.trackIds, trackIds),
          })),
        );
        await matchMissingEntries(cache);
        await cache.saveChanges();
        await writeReferences({ trackIds, playlistIds });
      }),
  };
}
