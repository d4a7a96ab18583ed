import { useMemo, useState } from 'react';

import { useMenu } from '../../components/useMenu';
import {
  createMoveMenuItems,
  type MoveHandler,
} from '../components/moveActions';
import {
  insertSongs,
  moveSong,
  removeSong,
  type DraftEdit,
  type PickedSong,
} from '../models/blockDraft';

export interface SongActions {
  /** The song that waits for a tap on its new position. */
  movingIndex: number | null;
  cancelMove(): void;
  moveSong: MoveHandler;
  removeSong(song: PickedSong): void;
  /** Opens the song's menu, or completes a move to its position. */
  selectSong(song: PickedSong, index: number, title: string): void;
}

export function useSongActions(
  onEdit: (edit: DraftEdit) => void,
  songCount: number,
  isFull: boolean,
): SongActions {
  const showMenu = useMenu();
  const [movingIndex, setMovingIndex] = useState<number | null>(null);

  return useMemo(() => {
    const applyMove: MoveHandler = (fromIndex, toIndex) => {
      setMovingIndex(null);
      onEdit(draft => moveSong(draft, fromIndex, toIndex));
    };

    return {
      movingIndex,
      cancelMove: () => setMovingIndex(null),
      moveSong: applyMove,
      removeSong: song => onEdit(draft => removeSong(draft, song)),

      selectSong({ trackId }, index, title) {
        if (movingIndex !== null) return applyMove(movingIndex, index);
        showMenu({
          title,
          items: [
            ...createMoveMenuItems(index, songCount, applyMove),
            {
              icon: 'swap-vertical',
              label: 'Move to…',
              disabledReason:
                songCount === 1 ? 'This is the only song' : undefined,
              onPress: () => setMovingIndex(index),
            },
            {
              icon: 'content-copy',
              label: 'Duplicate',
              disabledReason: isFull ? 'This block is full' : undefined,
              onPress: () =>
                onEdit(draft => insertSongs(draft, [trackId], index + 1)),
            },
          ],
        });
      },
    };
  }, [isFull, movingIndex, onEdit, showMenu, songCount]);
}
