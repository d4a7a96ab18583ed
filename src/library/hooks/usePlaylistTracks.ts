import { useEffect, useMemo, useState } from 'react';

import { useAppModules } from '../../contexts/AppModulesContext';
import { getErrorMessage } from '../../utils/getErrorMessage';
import type { Playlist, Track } from '../../services/musicProvider';
import { useLibraryLookup } from './useLibraryLookup';

interface PlaylistTracks {
  /** Null while the playlist is not cached, and once it is deleted. */
  tracks: Track[] | null;
  status: 'loading' | 'loaded' | 'failed';
  retry(): void;
}

/** Answers from the cache, and reads the playlist again in the background. */
export function usePlaylistTracks(playlist: Playlist): PlaylistTracks {
  const { diagnostics, library } = useAppModules();
  const lookup = useLibraryLookup();
  const [status, setStatus] = useState<PlaylistTracks['status']>('loading');

  useEffect(() => {
    if (status !== 'loading') return;
    library.addPlaylist(playlist).then(
      () => setStatus('loaded'),
      (error: unknown) => {
        diagnostics.logEvent('sync', 'Playlist read failed', {
          playlistId: playlist.id,
          error: getErrorMessage(error),
        });
        setStatus('failed');
      },
    );
  }, [diagnostics, library, playlist, status]);

  const tracks = useMemo(
    () =>
      lookup
        .getPlaylist(playlist.id)
        ?.trackIds.map(lookup.getTrack)
        .filter(track => track !== undefined) ?? null,
    [lookup, playlist.id],
  );
  return { tracks, status, retry: () => setStatus('loading') };
}
