import type { ModuleDependencies } from '../moduleDependencies';
import type { LibraryStore } from './libraryStore';
import {
  loadLibraryCache,
  type LibraryCache,
} from './repositories/cacheRepository';

const LOAD_ERROR_MESSAGE = 'Couldn’t read your saved library.';

/** Holds the one current cache, and keeps the store's `lookup` in step with it. */
export interface CacheController {
  /** Loads the cache on first use. After a rejection, the next call tries again. */
  getCache(): Promise<LibraryCache>;
  /** Call after changing `cache`. Has no effect if its content is the same. */
  publishChanges(cache: LibraryCache): void;
  /** Deletes the stored records and continues with an empty cache. */
  clearCache(): Promise<void>;
}

export function createCacheController(
  { services, storage, reportError }: ModuleDependencies,
  store: LibraryStore,
): CacheController {
  let cachePromise: Promise<LibraryCache> | null = null;
  let currentCache: LibraryCache | null = null;
  let publishedVersion: string | null = null;

  function publishChanges(cache: LibraryCache): void {
    const { tracks, playlists } = cache;
    const version = `${tracks.getFingerprint()}/${playlists.getRevision()}`;
    if (cache !== currentCache || version === publishedVersion) return;
    publishedVersion = version;
    store.setState({
      isCacheLoaded: true,
      hasSynced: cache.getResumeOffset() === null,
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
    if (cache.readErrors.length > 0) {
      reportError(LOAD_ERROR_MESSAGE, cache.readErrors[0]);
    }
    currentCache = cache;
    publishedVersion = null;
    publishChanges(cache);
    return cache;
  }

  const getCache = (): Promise<LibraryCache> => (cachePromise ??= loadCache());

  return {
    getCache,
    publishChanges,

    async clearCache() {
      const deletion = getCache().then(cache => cache.deleteAllRecords());
      // After a failed deletion too, the next cache is whatever is stored.
      cachePromise = deletion.then(loadCache, loadCache);
      await Promise.all([deletion, cachePromise]);
    },
  };
}
