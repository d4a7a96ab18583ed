import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Playlist, Track } from '../services/musicProvider';
import type { SyncProgress } from './librarySync';
import type { SearchIndex } from './search/searchIndex';
import type { LibraryLookup } from './models/track';

export interface LibraryState {
  isCacheLoaded: boolean;
  /** Has a new identity whenever the content of the cache changes. */
  lookup: LibraryLookup;
  /** A sync has completed, at any launch, and none of its records is unreadable. */
  hasSynced: boolean;
  syncStatus: 'idle' | 'syncing' | 'failed';
  syncProgress: SyncProgress;
  /** Null until it is loaded or built. It can lag behind `lookup`. */
  songIndex: SearchIndex<Track> | null;
  playlistIndex: SearchIndex<Playlist> | null;
  isIndexing: boolean;
}

export type LibraryStore = StoreApi<LibraryState>;

export const initialSyncProgress: SyncProgress = {
  phase: 'tracks',
  trackCount: 0,
};

export function createLibraryStore(): LibraryStore {
  return createStore<LibraryState>(() => ({
    isCacheLoaded: false,
    lookup: { getTrack: () => undefined, getPlaylist: () => undefined },
    hasSynced: false,
    syncStatus: 'idle',
    syncProgress: initialSyncProgress,
    songIndex: null,
    playlistIndex: null,
    isIndexing: false,
  }));
}
