import { formatClock } from '../../formatting/formatClock';
import { formatCount } from '../../formatting/formatCount';
import { formatDuration } from '../../formatting/formatDuration';
import {
  getPlaylistName,
  getTrackTitle,
  type LibraryLookup,
} from '../../library/models/track';
import { countIntervals } from './rounds';
import type { Block, BlockType, Ending, EndRule } from './session';
import { getTrackStartSec, type StartSettings } from './trackStart';

export const blockTypeLabels: Record<BlockType, string> = {
  fixed: 'Fixed',
  pool: 'Random Pool',
  playlist: 'Playlist',
};

function formatDurationEnding({
  endValue,
  intervalTimer,
  isExact,
}: Extract<Ending, { endRule: 'duration' }>): string {
  if (intervalTimer) {
    const { workSec, restSec } = intervalTimer;
    return `${countIntervals(intervalTimer, endValue)} × ${formatClock(workSec)}/${formatClock(restSec)}`;
  }
  if (isExact) return `Exactly ${formatClock(endValue)}`;
  return endValue % 60 === 0 ? formatDuration(endValue) : formatClock(endValue);
}

/** For example `3 songs`, `10 min`, `1:30`, `Exactly 1:00` or `8 × 0:20/0:10`. */
export function formatEnding(ending: Ending): string {
  switch (ending.endRule) {
    case 'songCount':
      return formatCount(ending.endValue, 'song');
    case 'duration':
      return formatDurationEnding(ending);
    case 'manual':
      return 'Until you move on';
    case 'finishSignal':
      return 'Until you finish';
  }
}

/** `from 0:48`, or null if the picked track starts at its beginning. */
export function formatTrackStart(
  settings: StartSettings,
  trackId: string,
  durationSec: number,
): string | null {
  const startSec = getTrackStartSec(settings, { id: trackId, durationSec });
  return startSec === 0 ? null : `from ${formatClock(startSec)}`;
}

/** The title of a block's only track, or else the number of its tracks. */
export function formatPickedTracks(
  block: Block,
  lookup: LibraryLookup,
): string {
  const countText = formatCount(block.trackIds.length, 'song');
  const [trackId] = block.trackIds;
  if (trackId === undefined || block.trackIds.length > 1) return countText;
  const track = lookup.getTrack(trackId);
  if (!track) return countText;
  const startText = formatTrackStart(block, trackId, track.durationSec);
  return [getTrackTitle(track), startText].filter(Boolean).join(', ');
}

/** For example `Fixed · 4 songs`, `Fixed · Red Zone, from 0:48` or `Playlist · Climb, shuffled`. */
export function formatBlockSource(block: Block, lookup: LibraryLookup): string {
  const typeLabel = blockTypeLabels[block.type];
  if (block.type !== 'playlist') {
    return `${typeLabel} · ${formatPickedTracks(block, lookup)}`;
  }
  const playlist =
    block.playlistId === null
      ? undefined
      : lookup.getPlaylist(block.playlistId);
  if (!playlist) return typeLabel;
  return `${typeLabel} · ${getPlaylistName(playlist)}${block.shuffle ? ', shuffled' : ''}`;
}

export const blockTypeDescriptions: Record<BlockType, string> = {
  fixed: 'Played in the order you set',
  pool: 'Drawn at random on every run',
  playlist: 'Follows changes to the playlist',
};

export const endingDescriptions: Record<EndRule, string> = {
  songCount: 'Skipped songs count too.',
  duration: 'The last song can run a minute over.',
  manual: 'Plays until you tap Next block.',
  finishSignal: 'Plays until you tap Finish on phone or watch.',
};
