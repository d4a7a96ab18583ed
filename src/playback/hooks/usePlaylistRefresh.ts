import { useEffect, useState } from 'react';

import { useAppModules } from '../../contexts/AppModulesContext';
import { listPlaylistIds } from '../../sessions/models/blockTracks';
import type { Block } from '../../sessions/models/session';

/** Reads the playlists of `blocks` once, as the start of a run does. Returns whether that is over. */
export function usePlaylistRefresh(blocks: Block[]): boolean {
  const { library } = useAppModules();
  const [playlistIds] = useState(() => listPlaylistIds(blocks));
  const [isRefreshed, setIsRefreshed] = useState(playlistIds.length === 0);
  useEffect(() => {
    void Promise.all(playlistIds.map(id => library.refreshPlaylist(id))).then(
      () => setIsRefreshed(true),
    );
  }, [library, playlistIds]);
  return isRefreshed;
}
