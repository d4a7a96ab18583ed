import type { ModuleDependencies } from '../moduleDependencies';
import { getErrorMessage } from '../utils/getErrorMessage';
import type { Playlist, Track } from '../services/musicProvider';
import { selectDistinct } from '../utils/selectDistinct';
import { createCacheController } from './cacheController';
import {
  createCacheUpdater,
  type LibraryEntries,
  type ReplaceReferences,
} from './cacheUpdater';
import { createLibraryStore, type LibraryStore } from './libraryStore';
import { fetchPlaylist } from './librarySync';
import type { CachedPlaylist, LibraryLookup } from './models/track';
import { isSameRecording, type TrackDescription } from './models/trackMatching';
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
  /**
   * Starts the load if needed. Never rejects, and waits for no index. It waits
   * for a sync only while that replaces most ids, as on a new phone.
   */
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
  /**
   * The library's current version of a recorded `track`. If the library lacks
   * the recording, the result has no id that plays another one.
   */
  resolveTrack(track: Track): Track;
  /** Reads a cached playlist again. On failure or timeout, keeps the cached version. */
  refreshPlaylist(playlistId: string): Promise<void>;
  /** Reads any playlist of the service into the cache. Rejects if the request fails. */
  addPlaylist(playlist: Playlist): Promise<void>;
  /** Caches picked tracks, and resolves to the ids that a session stores for them. */
  addTracks(tracks: readonly Track[]): Promise<string[]>;
  /**
   * Adds the entries of a backup. An id that this library lacks resolves by
   * title, artist and duration, or for a playlist by name, now or after a later
   * sync. `writeReferences` must store the backup's sessions with the changes
   * that it receives. Rejects if it or a write fails.
   */
  importEntries(
    entries: LibraryEntries,
    writeReferences: ReplaceReferences,
  ): Promise<{ importedCount: number; missingIdCount: number }>;
  /** As `lookup`, but it also has the missing playlists that have no match. */
  getBackupLookup(): Promise<LibraryLookup>;
  /** Deletes the cache and the search index, and starts a new sync. */
  clearCache(): Promise<void>;
}

export function createLibrary(
  dependencies: ModuleDependencies & {
    musicAccess: MusicAccess;
    replaceReferences: ReplaceReferences;
  },
): Library {
  const { services, logEvent, musicAccess, reportError } = dependencies;
  const store = createLibraryStore();
  const cacheController = createCacheController(dependencies, store);
  const { getCache, getLoadedCache, publishChanges } = cacheController;
  const updater = createCacheUpdater(dependencies.replaceReferences);
  const syncScheduler = createSyncScheduler(
    dependencies,
    store,
    cacheController,
    updater,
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
    const { clock, music } = services;
    const isCancelled = (): boolean => cache !== getLoadedCache();
    await fetchPlaylist(
      { cache, clock, music, timeoutMs, updater, isCancelled },
      playlist,
    );
    await updater.matchMissingEntries(cache);
    commitChanges(cache);
  }

  async function waitForCache(): Promise<void> {
    // The controller has reported the error.
    await getCache().catch(() => undefined);
    await syncScheduler.waitForCurrentIds();
  }

  return {
    store,
    pickerRequests: createPickerRequests(),
    waitForCache,
    syncLibrary: syncScheduler.syncLibrary,
    findTrack: description => getLoadedCache()?.tracks.findTrack(description),
    resolveTrack: track =>
      getLoadedCache()?.tracks.resolveTrack(track) ?? track,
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
        const playlist = playlists.getPlaylist(playlistId);
        if (!playlist) return;
        await updatePlaylist(playlist, REFRESH_TIMEOUT_MS);
        // The library can have the playlist under a new id, which only a sync finds.
        if (!playlists.getPlaylist(playlistId))
          void syncScheduler.syncLibrary();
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
      const { getReferenceId, getTrack } = cache.tracks;
      const trackIds = tracks.map(getReferenceId);
      // A track whose reference id is a retired id is in the cache under that id.
      const uncachedTracks = tracks.filter((track, index) => {
        const cached = getTrack(track.id);
        const isCached = cached?.playable && isSameRecording(cached, track);
        return trackIds[index] === track.id && !isCached;
      });
      await updater.putTracks(cache, uncachedTracks);
      await updater.matchMissingEntries(cache);
      commitChanges(cache);
      return trackIds;
    },

    async importEntries({ playlists, ...entries }, writeReferences) {
      const cache = await getCache();
      // `entries.tracks` lists the sessions' tracks first, so they win over a run's copy with the same id.
      const tracks = selectDistinct(entries.tracks, track => track.id);
      await updater.importEntries(cache, { tracks, playlists }, changes => {
        publishChanges(cache);
        return writeReferences(changes);
      });
      return {
        importedCount: tracks.length,
        missingIdCount: tracks.filter(({ id }) => cache.tracks.isMissing(id))
          .length,
      };
    },

    async getBackupLookup() {
      const { tracks, playlists, listReadErrors } = await getCache();
      // A sync reads the tracks of an unreadable record again.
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
