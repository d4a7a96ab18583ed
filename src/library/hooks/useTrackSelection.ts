import { useEffect, useMemo, useRef, useState } from 'react';

import type { ToastMessage } from '../../components/toastStore';
import { useStableCallback } from '../../components/useStableCallback';
import { useAppModules } from '../../contexts/AppModulesContext';
import { formatCount } from '../../formatting/formatCount';
import type { Track } from '../../services/musicProvider';
import { MAX_PICKED_TRACK_COUNT } from '../../constants/limits';
import { appendNewItems } from '../models/pickerResults';
import type { TrackRequest } from '../pickerRequests';
import { useLibraryLookup } from './useLibraryLookup';

export interface TrackSelection {
  /** In the order of their selection. */
  tracks: readonly Track[];
  isFull: boolean;
  /** From 1. Undefined for a track that is not selected. */
  getPosition(track: Track): number | undefined;
  /** The block already has the track, and cannot hold it twice. */
  isExcluded(track: Track): boolean;
  /** Whether `selectTracks` would add the track, if the limit allowed. */
  isSelectable(track: Track): boolean;
  /** Keeps its identity. */
  toggleTrack(track: Track): void;
  /** Leaves out unavailable tracks, which only `toggleTrack` selects. */
  selectTracks(tracks: readonly Track[]): void;
  deselectTracks(tracks: readonly Track[]): void;
  /** Deselects every track, and offers Undo while the picker is open. */
  clearSelection(): void;
}

export function useTrackSelection({
  maxCount,
  excludedTrackIds,
}: TrackRequest): TrackSelection {
  const { toasts } = useAppModules();
  const lookup = useLibraryLookup();
  const [tracks, setTracks] = useState<readonly Track[]>([]);
  const undoToastRef = useRef<ToastMessage | null>(null);
  const positionsById = useMemo(
    () => new Map(tracks.map((track, index) => [track.id, index + 1])),
    [tracks],
  );
  // After a restore, a block's ids can differ from those that the library lists.
  const excludedIds = useMemo(
    () => new Set(excludedTrackIds.map(id => lookup.getTrack(id)?.id ?? id)),
    [excludedTrackIds, lookup],
  );

  const isSelectable = ({ id, playable }: Track): boolean =>
    playable && !excludedIds.has(id) && !positionsById.has(id);

  function addTracks(additions: readonly Track[]): void {
    if (appendNewItems(tracks, additions).length > maxCount) {
      toasts.showToast({
        kind: 'info',
        text: `A block holds up to ${MAX_PICKED_TRACK_COUNT} songs`,
      });
    }
    setTracks(current => appendNewItems(current, additions).slice(0, maxCount));
  }

  function deselectTracks(removals: readonly Track[]): void {
    const ids = new Set(removals.map(track => track.id));
    setTracks(current => current.filter(track => !ids.has(track.id)));
  }

  const toggleTrack = useStableCallback((track: Track) =>
    positionsById.has(track.id) ? deselectTracks([track]) : addTracks([track]),
  );

  function clearSelection(): void {
    setTracks([]);
    undoToastRef.current = {
      kind: 'info',
      text: `Removed ${formatCount(tracks.length, 'song')}`,
      action: {
        label: 'Undo',
        onPress: () =>
          setTracks(current =>
            appendNewItems(tracks, current).slice(0, maxCount),
          ),
      },
    };
    toasts.showToast(undoToastRef.current);
  }

  useEffect(
    () => () => {
      const isUndoShown =
        toasts.store.getState().toast === undoToastRef.current;
      if (isUndoShown) toasts.dismissToast();
    },
    [toasts],
  );

  return {
    tracks,
    clearSelection,
    isFull: tracks.length >= maxCount,
    getPosition: track => positionsById.get(track.id),
    isExcluded: track => excludedIds.has(track.id),
    isSelectable,
    toggleTrack,
    selectTracks: additions => addTracks(additions.filter(isSelectable)),
    deselectTracks,
  };
}
