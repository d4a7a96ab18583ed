import type { ReactElement } from 'react';

import { ListGroup } from '../../../components/ListRow';
import { Toggle } from '../../../components/Toggle';
import { endRules } from '../../../constants/endRules';
import { formatCount } from '../../../formatting/formatCount';
import { formatDuration } from '../../../formatting/formatDuration';
import { useLibraryPicker } from '../../../library/hooks/useLibraryPicker';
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
  const { lookup, isComplete } = useLibrarySnapshot();
  const { pickPlaylist } = useLibraryPicker();
  const { coverTracks, durationSec, trackCount } = getTrackTotals(
    block,
    lookup,
  );

  async function choosePlaylist(): Promise<void> {
    const playlistId = await pickPlaylist(block.playlistId);
    if (playlistId !== null) onEdit(draft => ({ ...draft, playlistId }));
  }

  return (
    <ListGroup>
      {block.playlistId === null ? (
        <SourceRow
          detail={blockTypeDescriptions.playlist}
          onPress={choosePlaylist}
          title="Choose a playlist"
        />
      ) : (
        <SourceRow
          detail={
            trackCount === 0
              ? 'Waiting for your library'
              : `${formatCount(trackCount, 'song')} · ${formatDuration(durationSec)}`
          }
          invalidReason={isComplete ? validateBlockTracks(block, lookup) : null}
          onPress={choosePlaylist}
          selection={{ actionLabel: 'Change', coverTracks }}
          title={lookup.getPlaylist(block.playlistId)?.name ?? 'Playlist'}
        />
      )}
      <Toggle
        icon="shuffle-variant"
        label="Shuffle"
        onChange={shuffle => onEdit(draft => ({ ...draft, shuffle }))}
        tint={endRules[block.endRule].color}
        value={block.shuffle}
      />
    </ListGroup>
  );
}
