import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ListGroup } from '../../../components/ListRow';
import { Toggle } from '../../../components/Toggle';
import { endRules } from '../../../constants/endRules';
import { formatCount } from '../../../formatting/formatCount';
import { formatDuration } from '../../../formatting/formatDuration';
import { useLibraryPicker } from '../../../library/hooks/useLibraryPicker';
import { useLibrarySnapshot } from '../../hooks/useLibrarySnapshot';
import {
  getFreeSongCount,
  insertSongs,
  type BlockDraft,
  type DraftEdit,
} from '../../models/blockDraft';
import { blockTypeDescriptions } from '../../models/blockLabels';
import { getBlockTracks, getTrackTotals } from '../../models/blockTracks';
import type { Block } from '../../models/session';
import { validateBlockTracks } from '../../models/validation';
import { SongSheet } from './SongSheet';
import { SourceRow } from './SourceRow';

interface SongSourceProps {
  /** `draft`, converted. */
  block: Block;
  draft: BlockDraft;
  onEdit: (edit: DraftEdit) => void;
}

/** The picked songs of a Fixed or Random Pool block. */
export function SongSource({
  block,
  draft,
  onEdit,
}: SongSourceProps): ReactElement {
  const { lookup, isComplete } = useLibrarySnapshot();
  const { pickSongs } = useLibraryPicker();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { coverTracks, durationSec, trackCount } = getTrackTotals(
    block,
    lookup,
  );
  const isPool = block.type === 'pool';

  async function addSongs(): Promise<void> {
    // A sheet is drawn above every screen, so it would cover the picker.
    setIsSheetOpen(false);
    const trackIds = await pickSongs({
      maxCount: getFreeSongCount(draft),
      excludedTrackIds: isPool
        ? getBlockTracks(block, lookup).map(({ id }) => id)
        : [],
    });
    if (trackIds !== null) onEdit(current => insertSongs(current, trackIds));
  }

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <>
      <ListGroup>
        {block.trackIds.length === 0 ? (
          <SourceRow
            detail={blockTypeDescriptions[block.type]}
            onPress={addSongs}
            title="Add songs"
          />
        ) : (
          <SourceRow
            detail={
              trackCount === 0
                ? 'Waiting for your library'
                : `${formatDuration(durationSec)} of music`
            }
            invalidReason={
              isComplete ? validateBlockTracks(block, lookup) : null
            }
            onPress={openSheet}
            selection={{ actionLabel: 'Edit', coverTracks }}
            title={formatCount(block.trackIds.length, 'song')}
          />
        )}
        {isPool && (
          <Toggle
            icon="repeat"
            label="Allow repeats"
            onChange={allowRepeats =>
              onEdit(current => ({ ...current, allowRepeats }))
            }
            tint={endRules[block.endRule].color}
            value={block.allowRepeats}
          />
        )}
      </ListGroup>
      <SongSheet
        draft={draft}
        isOpen={isSheetOpen}
        onAddSongs={addSongs}
        onClose={() => setIsSheetOpen(false)}
        onEdit={onEdit}
      />
    </>
  );
}
