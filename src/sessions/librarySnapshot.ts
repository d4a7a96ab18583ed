import type { LibraryLookup } from '../library/models/track';
import type { LibrarySnapshot } from './models/blockStatus';

export function selectLibrarySnapshot(state: {
  lookup: LibraryLookup;
  isCacheLoaded: boolean;
}): LibrarySnapshot {
  return { lookup: state.lookup, isComplete: state.isCacheLoaded };
}
