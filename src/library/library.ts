import type { ModuleDependencies } from '../moduleDependencies';
import { getErrorMessage } from '../utils/getErrorMessage';
import type { Playlist, Track } from '../services/musicProvider';
import { runInSlices } from '../utils/timeSlices';
import { withTimeout } from '../utils/withTimeout';
import { createCacheController } from './cacheController';
import { createLibraryStore, type LibraryStore } from './libraryStore';
import { fetchPlaylist } from './librarySync';
import type { CachedPlaylist, LibraryLookup } from './models/track';
import type { TrackDescription } from './models/trackMatching';
import type { MusicAccess } from './musicAccess';
import { createPickerRequests, type PickerRequests } from './pickerRequests';
import type { LibraryCache } from './repositories/cacheRepository';
import { createSyncScheduler } from './syncScheduler';

const REFRESH_TIMEOUT_MS = 3_000;
/** A playlist that is not cached has no fallback, so its request may take longer. */
const ADD_TIMEOUT_MS = 15_000;

export interface Library {
  store: LibraryStore;
  pickerRequests: PickerRequests;
  start(): void;
  stop(): void;
  /** Starts the load if needed. Never rejects, and waits for no sync or index. */
  waitForCache(): Promise<void>;
  /** Resolves when the current sync, or else a new one, is over. Never rejects. */
  syncLibrary(): Promise<void>;
  /**
   * The library's track with that title, artist and duration, whatever its
   * case, accents and spaces. Finds nothing before `waitForCache` resolves.
   */
  findTrack(description: TrackDescription): Track | undefined;
  /** As `findTrack`, by name. Among several, the closest to `trackCount`, or else the longest. */
  findPlaylist(name: string, trackCount?: number): CachedPlaylist | undefined;
  /** Reads a cached playlist again. On failure or timeout, keeps the cached version. */
  refreshPlaylist(playlistId: string): Promise<void>;
  /** Reads any playlist of the service into the cache. Rejects if the request fails. */
  addPlaylist(playlist: Playlist): Promise<void>;
  /** Caches those of the service's `tracks` that `lookup` has no playable track for. */
  addTracks(tracks: readonly Track[]): Promise<void>;
  /**
   * Adds the entries of a backup. An id that this library lacks resolves by
   * title, artist and duration, or for a playlist by name, now or after a
   * later sync. Rejects if the write fails.
   */
  importEntries(entries: {
    tracks: readonly Track[];
    playlists: readonly CachedPlaylist[];
  }): Promise<{ importedCount: number; missingIdCount: number }>;
  /** As `lookup`, but it also has the imported playlists that match none of the library. */
  getBackupLookup(): Promise<LibraryLookup>;
  /** Deletes the cache and the search index, and starts a new sync. */
  clearCache(): Promise<void>;
}

export function createLibrary(
  dependencies: ModuleDependencies & { musicAccess: MusicAccess },
): Library {
  const { services, logEvent, musicAccess, reportError } = dependencies;
  const store = createLibraryStore();
  const cacheController = createCacheController(dependencies, store);
  const { getCache, getLoadedCache, publishChanges } = cacheController;
  const syncScheduler = createSyncScheduler(
    dependencies,
    store,
    cacheController,
    musicAccess,
  );

  /** The changes stay in memory after a failed write, and the next save includes them. */
  function commitChanges(cache: LibraryCache): void {
    publishChanges(cache);
    cache
      .saveChanges()
      .catch((error: unknown) =>
        reportError('Couldn’t save your library.', error, 'sync'),
      );
  }

  async function updatePlaylist(
    playlist: Playlist,
    timeoutMs: number,
  ): Promise<void> {
    const cache = await getCache();
    await fetchPlaylist(cache, playlist, playlistId =>
      withTimeout(
        services.clock,
        services.music.getPlaylistTracks(playlistId),
        timeoutMs,
      ),
    );
    commitChanges(cache);
  }

  async function waitForCache(): Promise<void> {
    // The controller has reported the error.
    await getCache().catch(() => undefined);
  }

  return {
    store,
    pickerRequests: createPickerRequests(),
    waitForCache,
    syncLibrary: syncScheduler.syncLibrary,
    findTrack: description => getLoadedCache()?.tracks.findTrack(description),
    findPlaylist: (name, trackCount) =>
      getLoadedCache()?.playlists.findPlaylist(name, trackCount),

    start() {
      cacheController.start();
      void waitForCache();
      syncScheduler.start();
    },

    stop() {
      cacheController.stop();
      syncScheduler.stop();
    },

    async refreshPlaylist(playlistId) {
      try {
        const { playlists } = await getCache();
        const playlist = playlists.getLastKnownPlaylist(playlistId);
        if (playlist) await updatePlaylist(playlist, REFRESH_TIMEOUT_MS);
      } catch (error) {
        logEvent('sync', 'Playlist refresh failed', {
          playlistId,
          error: getErrorMessage(error),
        });
      }
    },

    addPlaylist: playlist => updatePlaylist(playlist, ADD_TIMEOUT_MS),

    async addTracks(tracks) {
      const cache = await getCache();
      const unknownTracks = tracks.filter(
        ({ id }) => !cache.tracks.getTrack(id)?.playable,
      );
      await runInSlices(cache.tracks.putTracks(unknownTracks));
      commitChanges(cache);
    },

    async importEntries({ tracks, playlists }) {
      const cache = await getCache();
      await runInSlices(cache.tracks.importTracks(tracks));
      await runInSlices(cache.tracks.matchMissingTracks());
      playlists.forEach(cache.playlists.importPlaylist);
      publishChanges(cache);
      await cache.saveChanges();
      return {
        importedCount: tracks.length,
        missingIdCount: tracks.filter(({ id }) => cache.tracks.isMissing(id))
          .length,
      };
    },

    async getBackupLookup() {
      const { tracks, playlists, listReadErrors } = await getCache();
      // A sync reads the songs of an unreadable record again.
      if (listReadErrors().length > 0) await syncScheduler.syncLibrary();
      return {
        getTrack: tracks.getTrack,
        getPlaylist: playlists.getLastKnownPlaylist,
      };
    },

    async clearCache() {
      syncScheduler.cancelSync();
      await cacheController.clearCache();
      void syncScheduler.syncLibrary();
    },
  };
}
