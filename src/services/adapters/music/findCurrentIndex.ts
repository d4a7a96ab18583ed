import type { NativePlayerState } from '../../../../modules/splitbeat-music';
import type { QueueEntry } from '../../musicProvider';
import {
  getElapsedSec,
  getLengthSec,
  NATURAL_END_TOLERANCE_SEC,
  wasSuspended,
  type LoadedQueue,
  type ObservedQueue,
} from './loadedQueue';

/** The index at which an undisturbed player has `positionSec` at `atMs`, or -1 if there is none. */
function projectIndex(
  queue: LoadedQueue,
  alignedEntries: (QueueEntry | null)[],
  positionSec: number,
  atMs: number,
): number {
  const lastIndex = alignedEntries.indexOf(queue.currentEntry);
  if (lastIndex < 0 || !queue.isPlaying) return -1;
  let expectedSec = queue.positionSec + getElapsedSec(queue, atMs);
  for (let index = lastIndex; index < alignedEntries.length; index += 1) {
    const entry = alignedEntries[index];
    if (!entry) return -1;
    const lengthSec = getLengthSec(entry);
    const toleranceSec = Math.min(NATURAL_END_TOLERANCE_SEC, lengthSec / 2);
    if (Math.abs(positionSec - expectedSec) < toleranceSec) return index;
    expectedSec -= lengthSec;
  }
  // After the last entry, the player returns to the start of the first one.
  const isRewound = expectedSec > -NATURAL_END_TOLERANCE_SEC && positionSec < 1;
  return isRewound ? 0 : -1;
}

/**
 * For a current entry whose id changed, so that only its song is known: the
 * index of the most likely copy of that song in the queue.
 */
export function findCurrentIndex(
  { entries, currentEntry, positionSec }: NativePlayerState,
  queue: ObservedQueue,
  alignedEntries: (QueueEntry | null)[],
  atMs: number,
): number | null {
  const copyIndexes = entries.flatMap(({ title, artist }, index) =>
    title === currentEntry?.title && artist === currentEntry.artist
      ? index
      : [],
  );
  if (queue.currentEntry === null) return copyIndexes[0] ?? null;

  const lastIndex = alignedEntries.indexOf(queue.currentEntry);
  const likelyIndexes = [
    projectIndex(queue, alignedEntries, positionSec, atMs),
    // Between two polls, the player moves by one entry at most.
    ...(wasSuspended(queue, atMs)
      ? []
      : [lastIndex, lastIndex + 1, lastIndex - 1]),
  ];
  return (
    likelyIndexes.find(index => copyIndexes.includes(index)) ??
    copyIndexes.find(index => index >= lastIndex) ??
    copyIndexes[copyIndexes.length - 1] ??
    null
  );
}
