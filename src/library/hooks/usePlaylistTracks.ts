import { useEffect, useMemo, useState } from 'react';

import { useAppModules } from '../../contexts/AppModulesContext';
import { getErrorMessage } from '../../services/getErrorMessage';
import type { Playlist, Track } from '../../services/musicProvider';
import { useLibraryLookup } from './useLibraryLookup';

interface PlaylistTracks {
  /** Null while the playlist is not cached, and once it is deleted. */
  tracks: Track[] | null;
  isLoading: boolean;
  retry(): void;
}

/** Answers from the cache, and reads the playlist again in the background. */
export function usePlaylistTracks(playlist: Playlist): PlaylistTracks {
  const { diagnostics, library } = useAppModules();
  const lookup = useLibraryLookup();
  const [isLoading, setIsLoading] = useState(true);

  useEffect(() => {
    if (!isLoading) return;
    void library
      .addPlaylist(playlist)
      .catch((error: unknown) =>
        diagnostics.logEvent('sync', 'Playlist read failed', {
          playlistId: playlist.id,
          error: getErrorMessage(error),
        }),
      )
      .then(() => setIsLoading(false));
  }, [diagnostics, isLoading, library, playlist]);

  const tracks = useMemo(
    () =>
      lookup
        .getPlaylist(playlist.id)
        ?.trackIds.map(lookup.getTrack)
        .filter(track => track !== undefined) ?? null,
    [lookup, playlist.id],
  );
  return { tracks, isLoading, retry: () => setIsLoading(true) };
}
