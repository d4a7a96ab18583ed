import type { NativeEntry } from '../../../../modules/splitbeat-music';
import type { QueueEntry } from '../../musicProvider';
import { getEntryEndSec, getEntryLengthSec } from '../../trackLength';

/** Observations are a second apart while the app runs, so a longer gap is a suspension. */
const SUSPENSION_GAP_SEC = 5;

/** A position can differ from the clock by this much without a seek. */
export const POSITION_TOLERANCE_SEC = 1;
/** An entry that the player leaves this close to its end was not skipped. */
export const NATURAL_END_TOLERANCE_SEC = 3;

/** The queue that the player holds, as of the last observation or command. */
export interface TrackedQueue {
  /** Every entry that the app asked for. */
  entries: QueueEntry[];
  /** Those of `entries` whose track was found, and that the player therefore received. */
  submittedEntries: QueueEntry[];
  /** The resolved entry that ended the player's list at the last observation. Null after an edit. */
  settledLastEntry: NativeEntry | null;
  currentEntry: QueueEntry;
  isPlaying: boolean;
  positionSec: number;
  observedAtMs: number;
}

/** Infinity if the phone's clock was set back, because any time can then have passed. */
export function getElapsedSec(sinceMs: number, nowMs: number): number {
  return nowMs < sinceMs ? Infinity : (nowMs - sinceMs) / 1000;
}

export function isSuspensionGap(elapsedSec: number): boolean {
  return elapsedSec > SUSPENSION_GAP_SEC;
}

export function getUpcomingEntries({
  entries,
  currentEntry,
}: TrackedQueue): QueueEntry[] {
  return entries.slice(entries.indexOf(currentEntry) + 1);
}

/** The time that `entry` had left to play at the last observation. */
export function getUnplayedSec(queue: TrackedQueue, entry: QueueEntry): number {
  return entry === queue.currentEntry
    ? Math.max(0, getEntryEndSec(entry) - queue.positionSec)
    : getEntryLengthSec(entry);
}

export function sumUnplayedSec(
  queue: TrackedQueue,
  entries: QueueEntry[],
): number {
  return entries.reduce((sum, entry) => sum + getUnplayedSec(queue, entry), 0);
}
