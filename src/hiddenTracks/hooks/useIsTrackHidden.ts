import { useStore } from 'zustand';

import { useAppModules } from '../../contexts/AppModulesContext';
import { getTrackIdentity } from '../../library/models/trackIdentity';
import type { Track } from '../../services/musicProvider';

export function useIsTrackHidden(track: Track): boolean {
  const { hiddenTracks } = useAppModules();
  return useStore(hiddenTracks.store, ({ identities }) =>
    identities.has(getTrackIdentity(track)),
  );
}
