import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAppModules } from '../../contexts/AppModulesContext';
import { selectLibrarySnapshot } from '../librarySnapshot';
import type { LibrarySnapshot } from '../models/blockStatus';

export function useLibrarySnapshot(): LibrarySnapshot {
  const { library } = useAppModules();
  return useStore(library.store, useShallow(selectLibrarySnapshot));
}
