import type { ReactElement } from 'react';

import { useAppModules } from '../../../contexts/AppModulesContext';
import { formatCount } from '../../../formatting/formatCount';
import { formatDuration } from '../../../formatting/formatDuration';
import { useLibraryPicker } from '../../../library/hooks/useLibraryPicker';
import { getPlaylistName } from '../../../library/models/track';
import { useLibrarySnapshot } from '../../hooks/useLibrarySnapshot';
import type { DraftEdit } from '../../models/blockDraft';
import { blockTypeDescriptions } from '../../models/blockLabels';
import { getTrackTotals } from '../../models/blockTracks';
import type { Block } from '../../models/session';
import { validateBlockTracks } from '../../models/validation';
import { SourceRow } from './SourceRow';

interface PlaylistSourceProps {
  block: Block;
  onEdit: (edit: DraftEdit) => void;
}

export function PlaylistSource({
  block,
  onEdit,
}: PlaylistSourceProps): ReactElement {
  const { library } = useAppModules();
  const { lookup, isComplete } = useLibrarySnapshot();
  const { pickPlaylist } = useLibraryPicker();
  const { coverTracks, durationSec, trackCount } = getTrackTotals(
    block,
    lookup,
  );

  async function choosePlaylist(): Promise<void> {
    const playlistId = await pickPlaylist(block.playlistId);
    if (playlistId === null) return;
    // `lookup` predates the picker, which can add the playlist to the cache.
    const playlist = library.store.getState().lookup.getPlaylist(playlistId);
    const playlistName = playlist ? getPlaylistName(playlist) : null;
    onEdit(draft => ({ ...draft, playlistId, playlistName }));
  }

  if (block.playlistId === null) {
    return (
      <SourceRow
        detail={blockTypeDescriptions.playlist}
        onPress={choosePlaylist}
        title="Choose a playlist"
      />
    );
  }

  const playlist = lookup.getPlaylist(block.playlistId);
  return (
    <SourceRow
      detail={
        trackCount === 0
          ? 'Waiting for your library'
          : `${formatCount(trackCount, 'song')} · ${formatDuration(durationSec)}`
      }
      invalidReason={isComplete ? validateBlockTracks(block, lookup) : null}
      onPress={choosePlaylist}
      selection={{ actionLabel: 'Change', coverTracks }}
      title={playlist ? getPlaylistName(playlist) : 'Playlist'}
    />
  );
}
