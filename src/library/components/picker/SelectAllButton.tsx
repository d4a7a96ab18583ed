import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import type { Track } from '../../../services/musicProvider';
import type { TrackSelection } from '../../hooks/useTrackSelection';

interface SelectAllButtonProps {
  /** Whether a track is in the list, loaded or not. */
  hasTrack: (track: Track) => boolean;
  /** Includes the tracks that the list has not loaded yet. */
  listAllTracks: () => readonly Track[];
  selection: TrackSelection;
  shownTracks: readonly Track[];
}

export function SelectAllButton({
  hasTrack,
  listAllTracks,
  selection,
  shownTracks,
}: SelectAllButtonProps): ReactElement | null {
  const canSelect = shownTracks.some(selection.isSelectable);
  const canDeselect =
    (selection.isFull || !canSelect) &&
    shownTracks.some(track => selection.getPosition(track) !== undefined);
  if (!canSelect && !canDeselect) return null;

  return (
    <Button
      isCompact
      label={canDeselect ? 'Deselect all' : 'Select all'}
      onPress={() =>
        canDeselect
          ? selection.deselectTracks(selection.tracks.filter(hasTrack))
          : selection.selectTracks(listAllTracks())
      }
      variant="plain"
    />
  );
}
