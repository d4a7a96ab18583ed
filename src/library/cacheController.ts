import type { ModuleDependencies } from '../moduleDependencies';
import type { Unsubscribe } from '../utils/emitter';
import type { LibraryStore } from './libraryStore';
import {
  loadLibraryCache,
  type LibraryCache,
} from './repositories/cacheRepository';
import { startSearchIndexer } from './search/searchIndexer';

const LOAD_ERROR_MESSAGE = 'Couldn’t read your saved library.';

/** Holds the one current cache, and keeps the store's `lookup` and indexes in step with it. */
export interface CacheController {
  /** Loads the cache on first use. After a rejection, the next call tries again. */
  getCache(): Promise<LibraryCache>;
  /** Null until `getCache` has resolved. */
  getLoadedCache(): LibraryCache | null;
  /** Call after changing `cache`. Has no effect if its content is the same. */
  publishChanges(cache: LibraryCache): void;
  /** Deletes the stored records and continues with an empty cache. */
  clearCache(): Promise<void>;
  /** Indexes the cache in the background, as soon as it is loaded. */
  start(): void;
  stop(): void;
}

export function createCacheController(
  dependencies: ModuleDependencies,
  store: LibraryStore,
): CacheController {
  const { services, storage, reportError } = dependencies;
  let cachePromise: Promise<LibraryCache> | null = null;
  let currentCache: LibraryCache | null = null;
  let publishedVersion: string | null = null;
  let isStarted = false;
  let stopIndexer: Unsubscribe | null = null;

  function restartIndexer(): void {
    stopIndexer?.();
    stopIndexer =
      isStarted && currentCache
        ? startSearchIndexer(dependencies, store, currentCache)
        : null;
  }

  function publishChanges(cache: LibraryCache): void {
    const { tracks, playlists } = cache;
    const version = `${tracks.getFingerprint()}/${playlists.getRevision()}`;
    if (cache !== currentCache || version === publishedVersion) return;
    publishedVersion = version;
    store.setState({
      isCacheLoaded: true,
      hasSynced:
        cache.getResumeOffset() === null && cache.listReadErrors().length === 0,
      lookup: { getTrack: tracks.getTrack, getPlaylist: playlists.getPlaylist },
    });
  }

  async function loadCache(): Promise<LibraryCache> {
    const cache = await loadLibraryCache(storage, services.clock).catch(
      (error: unknown) => {
        cachePromise = null;
        reportError(LOAD_ERROR_MESSAGE, error);
        store.setState({ isCacheLoaded: true });
        throw error;
      },
    );
    const [readError] = cache.listReadErrors();
    if (readError) reportError(LOAD_ERROR_MESSAGE, readError);
    currentCache = cache;
    publishedVersion = null;
    store.setState({
      trackIndex: null,
      groupIndexes: null,
      playlistIndex: null,
      isIndexComplete: false,
    });
    restartIndexer();
    publishChanges(cache);
    return cache;
  }

  const getCache = (): Promise<LibraryCache> => (cachePromise ??= loadCache());

  return {
    getCache,
    getLoadedCache: () => currentCache,
    publishChanges,

    start() {
      isStarted = true;
      restartIndexer();
    },

    stop() {
      isStarted = false;
      restartIndexer();
    },

    async clearCache() {
      const deletion = getCache().then(cache => cache.deleteAllRecords());
      // After a failed deletion too, the next cache is whatever is stored.
      cachePromise = deletion.then(loadCache, loadCache);
      await Promise.all([deletion, cachePromise]);
    },
  };
}
