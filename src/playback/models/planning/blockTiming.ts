import { getEntryLengthSec } from '../../../services/trackLength';
import type { Ending } from '../../../sessions/models/session';
import { getPlanTrackLengthSec, type PlanTrack } from './planTrack';
import {
  getBlockEntries,
  isTrackAvailable,
  type RunDraft,
  type RunEntry,
} from './runDraft';
import { getPlanBlock } from './runPlan';

export const FADE_SEC = 3;
/** A smaller difference between two times is measurement noise. */
export const TIME_TOLERANCE_SEC = 1;
/** A track that outlasts a Duration block by more than this is cut. */
export const MAX_OVERRUN_SEC = 60;

export interface TimedEntries {
  entries: RunEntry[];
  /** The block's time after the last entry. */
  elapsedSec: number;
  /** The block ends with the last entry. */
  isComplete: boolean;
}

export function isEndingReached(
  ending: Ending,
  entryCount: number,
  elapsedSec: number,
): boolean {
  if (ending.endRule === 'songCount') return entryCount >= ending.endValue;
  return (
    ending.endRule === 'duration' &&
    ending.endValue - elapsedSec < TIME_TOLERANCE_SEC
  );
}

/** The position at which a track that starts at the block's `elapsedSec` is cut, or null if it plays out. */
function getEndSec(
  ending: Ending,
  planTrack: PlanTrack,
  elapsedSec: number,
): number | null {
  if (ending.endRule !== 'duration') return null;
  const { startSec, track } = planTrack;
  const remainingSec = Math.max(
    0,
    Math.round((ending.endValue - elapsedSec) * 1000) / 1000,
  );
  const overrunSec = getPlanTrackLengthSec(planTrack) - remainingSec;
  const isDurationUnknown = track.durationSec === 0;
  if (ending.isExact) {
    const isCut = overrunSec > 0 || isDurationUnknown;
    return isCut ? startSec + Math.max(remainingSec, TIME_TOLERANCE_SEC) : null;
  }
  if (overrunSec > MAX_OVERRUN_SEC) return startSec + remainingSec + FADE_SEC;
  return isDurationUnknown ? startSec + remainingSec + MAX_OVERRUN_SEC : null;
}

/** The time that `entry` takes if nobody interferes. */
export function getExpectedSec(draft: RunDraft, entry: RunEntry): number {
  return isTrackAvailable(draft, entry.track) ? getEntryLengthSec(entry) : 0;
}

function createEntry(
  { artistIdentity, identity, isCopy, sourceIndex, startSec, track }: PlanTrack,
  blockIndex: number,
  entryIndex: number,
  endSec: number | null,
): RunEntry {
  const key = `${blockIndex}/${entryIndex}/${track.id}/${endSec}`;
  return {
    track,
    startSec,
    sourceIndex,
    identity,
    artistIdentity,
    isCopy,
    blockIndex,
    entryIndex,
    endSec,
    key,
  };
}

/**
 * Turns `tracks`, a block's tracks from its first one, into entries, up to the
 * block's ending. The entries before the cursor stay as they are.
 */
export function timeEntries(
  draft: RunDraft,
  blockIndex: number,
  tracks: readonly PlanTrack[],
): TimedEntries {
  const block = getPlanBlock(draft.plan, blockIndex);
  const isCurrentBlock = blockIndex === draft.cursor.blockIndex;
  const entries = getBlockEntries(draft, blockIndex).slice(
    0,
    isCurrentBlock ? draft.cursor.entryIndex : 0,
  );
  let elapsedSec = isCurrentBlock ? draft.cursor.elapsedSec : 0;

  for (const planTrack of tracks.slice(entries.length)) {
    const endSec = getEndSec(block, planTrack, elapsedSec);
    const entry = createEntry(planTrack, blockIndex, entries.length, endSec);
    entries.push(entry);
    elapsedSec += getExpectedSec(draft, entry);
    if (isEndingReached(block, entries.length, elapsedSec))
      return { entries, elapsedSec, isComplete: true };
  }
  return { entries, elapsedSec, isComplete: false };
}
