import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { formatDuration } from '../../../formatting/formatDuration';
import { useLibraryPicker } from '../../../library/hooks/useLibraryPicker';
import { useLibrarySnapshot } from '../../hooks/useLibrarySnapshot';
import {
  getFreeTrackCount,
  insertTracks,
  setTrackStart,
  type BlockDraft,
  type DraftEdit,
} from '../../models/blockDraft';
import {
  blockTypeDescriptions,
  formatPickedTracks,
} from '../../models/blockLabels';
import {
  getBlockTracks,
  getShortenedDurationSec,
  getTrackTotals,
} from '../../models/blockTracks';
import type { Block } from '../../models/session';
import { validateBlockTracks } from '../../models/validation';
import { PickedTrackSheet } from './PickedTrackSheet';
import { SourceRow } from './SourceRow';
import { StartPositionSheet } from './StartPositionSheet';

interface PickedTrackSourceProps {
  /** `draft`, converted. */
  block: Block;
  draft: BlockDraft;
  onEdit: (edit: DraftEdit) => void;
}

/** The picked tracks of a Fixed or Random Pool block. */
export function PickedTrackSource({
  block,
  draft,
  onEdit,
}: PickedTrackSourceProps): ReactElement {
  const { lookup, isComplete } = useLibrarySnapshot();
  const { pickTracks } = useLibraryPicker();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [startTrackId, setStartTrackId] = useState<string | null>(null);
  const startTrack =
    startTrackId === null ? undefined : lookup.getTrack(startTrackId);
  const { coverTracks, trackCount } = getTrackTotals(block, lookup);
  const isPool = block.type === 'pool';

  async function addTracks(): Promise<void> {
    // A sheet is drawn above every screen, so it would cover the picker.
    setIsSheetOpen(false);
    const trackIds = await pickTracks({
      maxCount: getFreeTrackCount(draft),
      excludedTrackIds: isPool
        ? getBlockTracks(block, lookup).map(({ id }) => id)
        : [],
    });
    if (trackIds !== null) onEdit(current => insertTracks(current, trackIds));
  }

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <>
      {block.trackIds.length === 0 ? (
        <SourceRow
          detail={blockTypeDescriptions[block.type]}
          onPress={addTracks}
          title="Add songs"
        />
      ) : (
        <SourceRow
          detail={
            trackCount === 0
              ? 'Waiting for your library'
              : `${formatDuration(getShortenedDurationSec(block, lookup))} of music`
          }
          invalidReason={isComplete ? validateBlockTracks(block, lookup) : null}
          onPress={openSheet}
          selection={{ actionLabel: 'Edit', coverTracks }}
          title={formatPickedTracks(block, lookup)}
        />
      )}
      <PickedTrackSheet
        draft={draft}
        isOpen={isSheetOpen}
        onAddTracks={addTracks}
        onClose={() => setIsSheetOpen(false)}
        onEdit={onEdit}
        onEditStart={setStartTrackId}
      />
      {startTrackId !== null && startTrack && (
        <StartPositionSheet
          block={block}
          onChange={startSec =>
            onEdit(current => setTrackStart(current, startTrackId, startSec))
          }
          onClose={() => setStartTrackId(null)}
          track={startTrack}
          trackId={startTrackId}
        />
      )}
    </>
  );
}
