import type { LibraryState } from '../library/libraryStore';
import type { LibrarySnapshot } from './models/blockStatus';

export function selectLibrarySnapshot(state: LibraryState): LibrarySnapshot {
  return {
    lookup: state.lookup,
    isComplete: state.isCacheLoaded && state.hasSynced,
  };
}
