import { useMemo, useState } from 'react';

import { useMenu, type MenuItem } from '../../components/useMenu';
import { getTrackTitle } from '../../library/models/track';
import type { Track } from '../../services/musicProvider';
import {
  createMoveMenuItems,
  type MoveHandler,
} from '../components/moveActions';
import {
  insertTracks,
  moveTrack,
  removeTrack,
  type DraftEdit,
  type PickedTrack,
} from '../models/blockDraft';

export interface TrackActions {
  /** The pick that waits for a tap on its new position. */
  movingIndex: number | null;
  cancelMove(): void;
  moveTrack: MoveHandler;
  removeTrack(pick: PickedTrack): void;
  /** Opens the track's menu, or completes a move to its position. */
  selectTrack(pick: PickedTrack, index: number, track: Track): void;
}

interface TrackActionOptions {
  isFull: boolean;
  isOrdered: boolean;
  onEdit: (edit: DraftEdit) => void;
  onEditStart: (trackId: string) => void;
  pickCount: number;
}

export function useTrackActions({
  isFull,
  isOrdered,
  onEdit,
  onEditStart,
  pickCount,
}: TrackActionOptions): TrackActions {
  const showMenu = useMenu();
  const [movingIndex, setMovingIndex] = useState<number | null>(null);

  return useMemo(() => {
    const applyMove: MoveHandler = (fromIndex, toIndex) => {
      setMovingIndex(null);
      onEdit(draft => moveTrack(draft, fromIndex, toIndex));
    };

    const applyRemoval = (pick: PickedTrack): void =>
      onEdit(draft => removeTrack(draft, pick));

    function createOrderItems(trackId: string, index: number): MenuItem[] {
      return [
        ...createMoveMenuItems(index, pickCount, applyMove),
        {
          icon: 'swap-vertical',
          label: 'Move to…',
          disabledReason: pickCount === 1 ? 'This is the only song' : undefined,
          onPress: () => setMovingIndex(index),
        },
        {
          icon: 'content-copy',
          label: 'Duplicate',
          disabledReason: isFull ? 'This block is full' : undefined,
          onPress: () =>
            onEdit(draft => insertTracks(draft, [trackId], index + 1)),
        },
      ];
    }

    return {
      movingIndex,
      cancelMove: () => setMovingIndex(null),
      moveTrack: applyMove,
      removeTrack: applyRemoval,

      selectTrack(pick, index, track) {
        if (movingIndex !== null) return applyMove(movingIndex, index);
        const startItem: MenuItem = {
          icon: 'ray-start-arrow',
          label: 'Start position…',
          disabledReason:
            track.durationSec === 0
              ? 'This song’s length is unknown'
              : undefined,
          onPress: () => onEditStart(pick.trackId),
        };
        const removeItem: MenuItem = {
          icon: 'minus-circle-outline',
          label: 'Remove',
          isDestructive: true,
          onPress: () => applyRemoval(pick),
        };
        showMenu({
          title: getTrackTitle(track),
          items: isOrdered
            ? [startItem, ...createOrderItems(pick.trackId, index)]
            : [startItem, removeItem],
        });
      },
    };
  }, [
    isFull,
    isOrdered,
    movingIndex,
    onEdit,
    onEditStart,
    pickCount,
    showMenu,
  ]);
}
