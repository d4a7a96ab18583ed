import type { QueueEntry } from '../../musicProvider';
import { getTrackLengthSec } from '../../trackLength';

/** Observations are a second apart while the app runs, so a longer gap is a suspension. */
const SUSPENSION_GAP_SEC = 5;

/** An entry that the player leaves this close to its end was not skipped. */
export const NATURAL_END_TOLERANCE_SEC = 3;

/** The queue that the player holds, as of the last observation. */
export interface LoadedQueue {
  /** Every entry that the app asked for. */
  entries: QueueEntry[];
  /** Those of `entries` whose song was found, and that the player therefore received. */
  submittedEntries: QueueEntry[];
  currentEntry: QueueEntry;
  isPlaying: boolean;
  positionSec: number;
  playedSec: number;
  observedAtMs: number;
}

/** A `LoadedQueue`, or a queue that has not started yet. */
export type ObservedQueue =
  LoadedQueue | { submittedEntries: QueueEntry[]; currentEntry: null };

export function getLengthSec({ endTimeSec, track }: QueueEntry): number {
  return endTimeSec ?? getTrackLengthSec(track);
}

export function getElapsedSec(queue: LoadedQueue, atMs: number): number {
  return Math.max(0, atMs - queue.observedAtMs) / 1000;
}

export function wasSuspended(queue: LoadedQueue, atMs: number): boolean {
  return getElapsedSec(queue, atMs) > SUSPENSION_GAP_SEC;
}

export function getUpcomingEntries({
  entries,
  currentEntry,
}: LoadedQueue): QueueEntry[] {
  return entries.slice(entries.indexOf(currentEntry) + 1);
}
