import {
  getElapsedSec,
  getLengthSec,
  getUpcomingEntries,
  NATURAL_END_TOLERANCE_SEC,
  wasSuspended,
  type LoadedQueue,
} from './loadedQueue';
import type { Observation } from './queueAlignment';

/** After this position, the system's "previous" control restarts the song. */
const RESTART_THRESHOLD_SEC = 3;
const REWOUND_POSITION_SEC = 0.25;
const MAX_REWIND_PRESS_COUNT = 2;
const MAX_SUSPENDED_SKIP_COUNT = 5;

export type StopCause = 'queueExhausted' | 'unexpected';

/** How many presses of "next" it takes to pass the last entry within `playingSec`. */
function countSkipsToEnd(
  queue: LoadedQueue,
  { alignedEntries }: Observation,
  playingSec: number,
): number {
  // An empty list says nothing about which entries the player dropped.
  const upcomingEntries = getUpcomingEntries(queue).filter(
    entry => alignedEntries.length === 0 || alignedEntries.includes(entry),
  );
  let remainingSec = queue.positionSec + playingSec + NATURAL_END_TOLERANCE_SEC;
  return [queue.currentEntry, ...upcomingEntries].filter(entry => {
    remainingSec -= getLengthSec(entry);
    return remainingSec < 0;
  }).length;
}

/** How many presses of "previous" and "pause" leave the player paused at the start of the queue. */
function countPressesToRewind(
  queue: LoadedQueue,
  { alignedEntries }: Observation,
): number {
  const previousCount = Math.max(0, alignedEntries.indexOf(queue.currentEntry));
  const restartCount = queue.positionSec > RESTART_THRESHOLD_SEC ? 1 : 0;
  const pauseCount = queue.isPlaying ? 1 : 0;
  return previousCount + restartCount + pauseCount;
}

/**
 * MusicKit has no event for the end of the queue. It shows as the first entry
 * paused at position 0, as no current entry, or as the status `stopped`. The
 * system controls can produce the first form too, so the explanation that
 * needs fewer presses is taken. Returns null if the player has not stopped.
 */
export function inferStopCause(
  queue: LoadedQueue,
  observation: Observation,
): StopCause | null {
  const { status, currentEntry, currentIndex, positionSec, entries, atMs } =
    observation;
  const isSuspended = wasSuspended(queue, atMs);
  const isRewound =
    status !== 'playing' &&
    currentIndex === 0 &&
    positionSec < REWOUND_POSITION_SEC;
  const isStopped =
    currentEntry === null || (status === 'stopped' && queue.isPlaying);
  if (!isRewound && !isStopped) return null;

  // The lock screen can resume a paused player while the app is suspended.
  const mayHavePlayed = queue.isPlaying || (isSuspended && isRewound);
  const skipCount = countSkipsToEnd(
    queue,
    observation,
    mayHavePlayed ? getElapsedSec(queue, atMs) : 0,
  );
  const rewindPressCount = countPressesToRewind(queue, observation);
  if (
    !isStopped &&
    rewindPressCount <= Math.min(skipCount, MAX_REWIND_PRESS_COUNT)
  )
    return null;

  const isAtEnd =
    isRewound || currentEntry === null || currentIndex === entries.length - 1;
  const maxSkipCount =
    isSuspended && mayHavePlayed ? MAX_SUSPENDED_SKIP_COUNT : 1;
  return isAtEnd && skipCount <= maxSkipCount ? 'queueExhausted' : 'unexpected';
}
