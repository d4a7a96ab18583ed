import { useStore } from 'zustand';

import { useAppModules } from '../../contexts/AppModulesContext';
import type { LibraryLookup } from '../models/track';

/** The result has a new identity whenever the library cache changes. */
export function useLibraryLookup(): LibraryLookup {
  return useStore(useAppModules().library.store, state => state.lookup);
}
