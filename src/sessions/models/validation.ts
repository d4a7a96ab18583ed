import type { LibraryLookup } from '../../library/models/track';
import { getTrackTotals } from './blockTracks';
import { MAX_PICKED_TRACK_COUNT } from '../../constants/limits';
import {
  DURATION_MINUTES_RANGE,
  isInRange,
  MAX_BLOCK_COUNT,
  SONG_COUNT_RANGE,
} from './limits';
import type { Block, Session } from './session';

/** Returns the reason, in the user's words, why the ending is invalid. */
export function validateEnding({
  endRule,
  endValue,
}: Pick<Block, 'endRule' | 'endValue'>): string | null {
  if (endRule === 'songCount') {
    const { min, max } = SONG_COUNT_RANGE;
    return isInRange(endValue ?? 0, SONG_COUNT_RANGE)
      ? null
      : `Enter ${min} to ${max} songs`;
  }
  if (endRule === 'duration') {
    const { min, max } = DURATION_MINUTES_RANGE;
    const minuteCount = (endValue ?? 0) / 60;
    return minuteCount >= min && minuteCount <= max
      ? null
      : `Enter ${min} to ${max} minutes`;
  }
  return null;
}

function validateSelection(block: Block): string | null {
  if (block.type === 'playlist') {
    return block.playlistId === null ? 'Choose a playlist' : null;
  }
  if (block.trackIds.length === 0) return 'Add at least one song';
  if (block.trackIds.length > MAX_PICKED_TRACK_COUNT) {
    return `Keep at most ${MAX_PICKED_TRACK_COUNT} songs`;
  }
  return null;
}

/** The checks of `validateBlock` that do not depend on the library. */
export function validateBlockSettings(block: Block): string | null {
  return validateSelection(block) ?? validateEnding(block);
}

/** The check of `validateBlock` that depends on the library. */
export function validateBlockTracks(
  block: Block,
  lookup: LibraryLookup,
): string | null {
  if (getTrackTotals(block, lookup).trackCount > 0) return null;
  if (block.type !== 'playlist' || block.playlistId === null) {
    return 'These songs aren’t in your library';
  }
  return lookup.getPlaylist(block.playlistId)
    ? 'This playlist is empty'
    : 'This playlist is no longer in your library';
}

/** Returns the reason, in the user's words, why the block cannot play. */
export function validateBlock(
  block: Block,
  lookup: LibraryLookup,
): string | null {
  return validateBlockSettings(block) ?? validateBlockTracks(block, lookup);
}

export function hasValidBlockCount({
  blocks,
}: Pick<Session, 'blocks'>): boolean {
  return blocks.length >= 1 && blocks.length <= MAX_BLOCK_COUNT;
}

export function isSessionValid(
  session: Pick<Session, 'blocks'>,
  lookup: LibraryLookup,
): boolean {
  return (
    hasValidBlockCount(session) &&
    session.blocks.every(block => validateBlock(block, lookup) === null)
  );
}
