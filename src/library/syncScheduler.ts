import type { ModuleDependencies } from '../moduleDependencies';
import type { Unsubscribe } from '../utils/emitter';
import { getErrorMessage } from '../utils/getErrorMessage';
import type { CacheController } from './cacheController';
import type { CacheUpdater } from './cacheUpdater';
import { initialSyncProgress, type LibraryStore } from './libraryStore';
import { syncCache } from './librarySync';
import type { MusicAccess } from './musicAccess';

/** A sync reads the whole library, so returning to the app does not always start one. */
const MIN_SYNC_INTERVAL_MS = 5 * 60_000;
const REQUEST_TIMEOUT_MS = 60_000;

interface SyncScheduler {
  /** Resolves when the current sync, or else a new one, is over. Never rejects. */
  syncLibrary(): Promise<void>;
  /** Waits for the current sync only if the cached ids are known to be outdated. */
  waitForCurrentIds(): Promise<void>;
  cancelSync(): void;
  /** Syncs now, after authorization, and on foreground or reconnect when due. */
  start(): void;
  stop(): void;
}

export function createSyncScheduler(
  { services, logEvent }: ModuleDependencies,
  store: LibraryStore,
  { getCache, publishChanges }: CacheController,
  updater: CacheUpdater,
  musicAccess: MusicAccess,
): SyncScheduler {
  const { clock, lifecycle, music, network } = services;
  let currentSync: Promise<void> | null = null;
  let syncId = 0;
  let hasOutdatedIds = false;
  let lastSyncAtMs = -Infinity;
  let unsubscribers: Unsubscribe[] = [];

  async function runSync(isCancelled: () => boolean): Promise<void> {
    const cache = await getCache();
    if (isCancelled()) return;
    const previousLookup = store.getState().lookup;
    const startMs = clock.getNowMs();
    await syncCache({
      cache,
      clock,
      music,
      timeoutMs: REQUEST_TIMEOUT_MS,
      updater,
      isCancelled,
      onIdsChanged() {
        hasOutdatedIds = true;
      },
      onProgress(syncProgress) {
        publishChanges(cache);
        if (!isCancelled()) store.setState({ syncProgress });
      },
    }).finally(() => publishChanges(cache));
    if (!isCancelled() && store.getState().lookup !== previousLookup) {
      logEvent('sync', 'Library updated', {
        trackCount: cache.tracks.getEntryCount(),
        playlistCount: cache.playlists.listPlaylists().length,
        durationMs: clock.getNowMs() - startMs,
      });
    }
  }

  function syncLibrary(): Promise<void> {
    if (currentSync) return currentSync;
    if (musicAccess.store.getState().authorization !== 'authorized') {
      return Promise.resolve();
    }
    const ownSyncId = ++syncId;
    const isCancelled = (): boolean => syncId !== ownSyncId;
    const sync = runSync(isCancelled).then(
      () => {
        if (isCancelled()) return;
        currentSync = null;
        hasOutdatedIds = false;
        lastSyncAtMs = clock.getNowMs();
        store.setState({ syncStatus: 'idle', hasSynced: true });
      },
      (error: unknown) => {
        if (isCancelled()) return;
        currentSync = null;
        lastSyncAtMs = -Infinity;
        store.setState({ syncStatus: 'failed' });
        logEvent('sync', 'Library sync failed', {
          error: getErrorMessage(error),
        });
      },
    );
    currentSync = sync;
    store.setState({
      syncStatus: 'syncing',
      syncProgress: initialSyncProgress,
    });
    return sync;
  }

  function cancelSync(): void {
    syncId += 1;
    currentSync = null;
    store.setState({ syncStatus: 'idle' });
  }

  function syncIfDue(canSync: boolean): void {
    const elapsedMs = clock.getNowMs() - lastSyncAtMs;
    // A negative time means that the clock was set back.
    const isDue = elapsedMs < 0 || elapsedMs >= MIN_SYNC_INTERVAL_MS;
    if (canSync && isDue) void syncLibrary();
  }

  return {
    syncLibrary,
    cancelSync,

    async waitForCurrentIds() {
      if (hasOutdatedIds) await currentSync;
    },

    start() {
      unsubscribers = [
        lifecycle.subscribe(syncIfDue),
        network.subscribe(syncIfDue),
        musicAccess.store.subscribe((state, previousState) => {
          if (state.authorization === previousState.authorization) return;
          // Without access the service may list nothing, which must not count as a removal.
          cancelSync();
          void syncLibrary();
        }),
      ];
      void syncLibrary();
    },

    stop() {
      unsubscribers.splice(0).forEach(unsubscribe => unsubscribe());
      cancelSync();
    },
  };
}
