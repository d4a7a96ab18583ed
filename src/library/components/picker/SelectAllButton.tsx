import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import type { Track } from '../../../services/musicProvider';
import type { SongSelection } from '../../hooks/useSongSelection';

interface SelectAllButtonProps {
  /** Includes the tracks that the list has not loaded yet. */
  listAllTracks: () => readonly Track[];
  selection: SongSelection;
  shownTracks: readonly Track[];
}

export function SelectAllButton({
  listAllTracks,
  selection,
  shownTracks,
}: SelectAllButtonProps): ReactElement | null {
  const canSelect = shownTracks.some(selection.isSelectable);
  const canDeselect =
    (selection.isFull || !canSelect) &&
    shownTracks.some(track => selection.getPosition(track) !== undefined);
  if (!canSelect && !canDeselect) return null;
  const applyToTracks = canDeselect
    ? selection.deselectTracks
    : selection.selectTracks;

  return (
    <Button
      isCompact
      label={canDeselect ? 'Deselect all' : 'Select all'}
      onPress={() => applyToTracks(listAllTracks())}
      variant="plain"
    />
  );
}
