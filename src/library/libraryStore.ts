import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SyncProgress } from './librarySync';
import type { LibraryLookup } from './models/track';

export interface LibraryState {
  isCacheLoaded: boolean;
  /** Has a new identity whenever the content of the cache changes. */
  lookup: LibraryLookup;
  /** A sync has completed on this phone, at this launch or an earlier one. */
  hasSynced: boolean;
  syncStatus: 'idle' | 'syncing' | 'failed';
  syncProgress: SyncProgress;
}

export type LibraryStore = StoreApi<LibraryState>;

export const initialSyncProgress: SyncProgress = {
  phase: 'songs',
  songCount: 0,
};

export function createLibraryStore(): LibraryStore {
  return createStore<LibraryState>(() => ({
    isCacheLoaded: false,
    lookup: { getTrack: () => undefined, getPlaylist: () => undefined },
    hasSynced: false,
    syncStatus: 'idle',
    syncProgress: initialSyncProgress,
  }));
}
