import { useEffect } from 'react';

import { useAppModules } from '../../contexts/AppModulesContext';
import { listPlaylistIds } from '../../sessions/models/blockTracks';
import type { Block } from '../../sessions/models/session';

/** Reads the playlists of `blocks` as the start of a run does, so both see the same songs. */
export function usePlaylistRefresh(blocks: Block[]): void {
  const { library } = useAppModules();
  useEffect(() => {
    listPlaylistIds(blocks).forEach(id => void library.refreshPlaylist(id));
  }, [blocks, library]);
}
