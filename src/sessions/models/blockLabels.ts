import { formatCount } from '../../formatting/formatCount';
import { formatDuration } from '../../formatting/formatDuration';
import type { LibraryLookup } from '../../library/models/track';
import type { Block, BlockType } from './session';

export const blockTypeLabels: Record<BlockType, string> = {
  fixed: 'Fixed',
  pool: 'Random Pool',
  playlist: 'Playlist',
};

export function formatEnding({
  endRule,
  endValue,
}: Pick<Block, 'endRule' | 'endValue'>): string {
  switch (endRule) {
    case 'songCount':
      return formatCount(endValue ?? 0, 'song');
    case 'duration':
      return formatDuration(endValue ?? 0);
    case 'manual':
      return 'Until you move on';
    case 'finishSignal':
      return 'Until you finish';
  }
}

/** For example `Fixed · 4 songs` or `Playlist · Climb, shuffled`. */
export function formatBlockSource(block: Block, lookup: LibraryLookup): string {
  const typeLabel = blockTypeLabels[block.type];
  if (block.type !== 'playlist') {
    return `${typeLabel} · ${formatCount(block.trackIds.length, 'song')}`;
  }
  const playlist =
    block.playlistId === null
      ? undefined
      : lookup.getPlaylist(block.playlistId);
  if (!playlist) return typeLabel;
  return `${typeLabel} · ${playlist.name}${block.shuffle ? ', shuffled' : ''}`;
}
