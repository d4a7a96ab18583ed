import type { LibraryLookup } from '../../library/models/track';
import { getTrackTotals } from './blockTracks';
import { MAX_PICKED_TRACK_COUNT } from '../../constants/limits';
import {
  DURATION_SEC_RANGE,
  INTERVAL_SEC_RANGE,
  isInRange,
  MAX_BLOCK_COUNT,
  MAX_PLAYED_BLOCK_COUNT,
  ROUND_COUNT_RANGE,
  SONG_COUNT_RANGE,
} from './limits';
import {
  countIntervals,
  countPlayedBlocks,
  type SessionStructure,
} from './rounds';
import type { Block, Ending, IntervalTimer } from './session';

// Each `validate` function returns null, or the reason in the user's words.

const DURATION_RANGE_TEXT = `${DURATION_SEC_RANGE.min / 60} to ${DURATION_SEC_RANGE.max / 60} minutes`;
const INTERVAL_RANGE_TEXT = `${INTERVAL_SEC_RANGE.min} seconds to ${INTERVAL_SEC_RANGE.max / 60} minutes`;

function validateIntervalTimer(
  timer: IntervalTimer,
  durationSec: number,
): string | null {
  if (!isInRange(timer.workSec, INTERVAL_SEC_RANGE)) {
    return `Work lasts ${INTERVAL_RANGE_TEXT}`;
  }
  if (!isInRange(timer.restSec, INTERVAL_SEC_RANGE)) {
    return `Rest lasts ${INTERVAL_RANGE_TEXT}`;
  }
  const intervalCount = countIntervals(timer, durationSec);
  if (!Number.isInteger(intervalCount) || intervalCount < 1) {
    return 'Enter a whole number of rounds';
  }
  return isInRange(durationSec, DURATION_SEC_RANGE)
    ? null
    : `The rounds must total ${DURATION_RANGE_TEXT}`;
}

export function validateEnding(ending: Ending): string | null {
  switch (ending.endRule) {
    case 'songCount':
      return isInRange(ending.endValue, SONG_COUNT_RANGE)
        ? null
        : `Enter ${SONG_COUNT_RANGE.min} to ${SONG_COUNT_RANGE.max} songs`;
    case 'duration':
      if (ending.intervalTimer) {
        return validateIntervalTimer(ending.intervalTimer, ending.endValue);
      }
      return isInRange(ending.endValue, DURATION_SEC_RANGE)
        ? null
        : `Enter ${DURATION_RANGE_TEXT}`;
    case 'manual':
    case 'finishSignal':
      return null;
  }
}

function validateStartPositions(block: Block): string | null {
  return Object.values(block.startSecByTrackId).every(startSec => startSec >= 0)
    ? null
    : 'A song can’t start before 0:00';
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
  return (
    validateSelection(block) ??
    validateEnding(block) ??
    validateStartPositions(block)
  );
}

/** The check of `validateBlock` that depends on the library. */
export function validateBlockTracks(
  block: Block,
  lookup: LibraryLookup,
): string | null {
  const { hasPlayableTrack, trackCount } = getTrackTotals(block, lookup);
  if (hasPlayableTrack) return null;
  if (trackCount > 0) return 'None of these songs can be played';
  if (block.type !== 'playlist' || block.playlistId === null) {
    return 'These songs aren’t in your library';
  }
  return lookup.getPlaylist(block.playlistId)
    ? 'This playlist is empty'
    : 'This playlist is no longer in your library';
}

export function validateBlock(
  block: Block,
  lookup: LibraryLookup,
): string | null {
  return validateBlockSettings(block) ?? validateBlockTracks(block, lookup);
}

function validateBlockCounts(
  blockCount: number,
  playedBlockCount: number,
): string | null {
  if (blockCount > MAX_BLOCK_COUNT) {
    return `A session holds up to ${MAX_BLOCK_COUNT} blocks`;
  }
  return playedBlockCount > MAX_PLAYED_BLOCK_COUNT
    ? `A session plays up to ${MAX_PLAYED_BLOCK_COUNT} blocks, counting every round`
    : null;
}

/** Checks the limits for one more ungrouped block. */
export function validateBlockAddition(
  session: SessionStructure,
): string | null {
  return validateBlockCounts(
    session.blocks.length + 1,
    countPlayedBlocks(session) + 1,
  );
}

/** The limits that an edit of the block list can exceed. */
export function validateSessionLimits(
  session: SessionStructure,
): string | null {
  const hasValidRoundCounts = session.repeatGroups.every(({ roundCount }) =>
    isInRange(roundCount, ROUND_COUNT_RANGE),
  );
  if (!hasValidRoundCounts) {
    return `A group has ${ROUND_COUNT_RANGE.min} to ${ROUND_COUNT_RANGE.max} rounds`;
  }
  return validateBlockCounts(session.blocks.length, countPlayedBlocks(session));
}

function validateGroupMembers({
  blocks,
  repeatGroups,
}: SessionStructure): string | null {
  const groupedIds = repeatGroups.flatMap(({ blockIds }) => blockIds);
  if (new Set(groupedIds).size < groupedIds.length) {
    return 'A block can be in only one group';
  }
  const areAdjacent = repeatGroups.every(({ blockIds }) => {
    const firstIndex = blocks.findIndex(({ id }) => id === blockIds[0]);
    return (
      firstIndex >= 0 &&
      blockIds.every((id, offset) => blocks[firstIndex + offset]?.id === id)
    );
  });
  return areAdjacent ? null : 'A group needs blocks that follow each other';
}

/** The checks of a session that do not concern a single block. */
export function validateSessionStructure(
  session: SessionStructure,
): string | null {
  if (session.blocks.length === 0) return 'Add at least one block';
  return validateSessionLimits(session) ?? validateGroupMembers(session);
}

export function isSessionValid(
  session: SessionStructure,
  lookup: LibraryLookup,
): boolean {
  return (
    validateSessionStructure(session) === null &&
    session.blocks.every(block => validateBlock(block, lookup) === null)
  );
}
