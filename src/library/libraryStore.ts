import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Playlist, Track } from '../services/musicProvider';
import type { SyncProgress } from './librarySync';
import { emptyLookup, type LibraryLookup } from './models/track';
import type { SearchIndex } from './search/searchIndex';
import type { GroupIndexes } from './search/trackGroups';

export interface LibraryState {
  isCacheLoaded: boolean;
  /** Has a new identity whenever the content of the cache changes. */
  lookup: LibraryLookup;
  /** A sync has completed, at any launch, and none of its records is unreadable. */
  hasSynced: boolean;
  syncStatus: 'idle' | 'syncing' | 'failed';
  syncProgress: SyncProgress;
  /** Null until it is loaded or built. It can lag behind `lookup`. */
  trackIndex: SearchIndex<Track> | null;
  /** The artists and albums of `trackIndex`. They follow it after a moment. */
  groupIndexes: GroupIndexes<Track> | null;
  playlistIndex: SearchIndex<Playlist> | null;
  isIndexing: boolean;
  /** The indexes were built after the first sync completed. */
  isIndexComplete: boolean;
}

export type LibraryStore = StoreApi<LibraryState>;

export const initialSyncProgress: SyncProgress = {
  phase: 'tracks',
  trackCount: 0,
};

export function createLibraryStore(): LibraryStore {
  return createStore<LibraryState>(() => ({
    isCacheLoaded: false,
    lookup: emptyLookup,
    hasSynced: false,
    syncStatus: 'idle',
    syncProgress: initialSyncProgress,
    trackIndex: null,
    groupIndexes: null,
    playlistIndex: null,
    isIndexing: false,
    isIndexComplete: false,
  }));
}
