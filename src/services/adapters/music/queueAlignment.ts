import type {
  NativeEntry,
  NativePlayerState,
} from '../../../../modules/splitbeat-music';
import type { QueueEntry } from '../../musicProvider';
import { findCurrentIndex } from './findCurrentIndex';
import type { ObservedQueue } from './loadedQueue';

/** The player's state in terms of the entries that the app queued. */
export interface Observation extends NativePlayerState {
  /** The app's entry for each of `entries`, or null for a song from outside the queue. */
  alignedEntries: (QueueEntry | null)[];
  alignedCurrentEntry: QueueEntry | null;
  atMs: number;
}

/** The player can replace a library id with a catalog id, so the names count too. */
function isSameSong(
  { track }: QueueEntry,
  { songId, title, artist }: NativeEntry,
): boolean {
  return (
    songId === track.id ||
    (title === track.title && (artist ?? track.artist) === track.artist)
  );
}

/**
 * The player drops entries silently, but keeps their order. Songs are compared
 * only while the counts differ, because the catalog's name for a song can
 * differ from the library's.
 */
export function alignEntries(
  submittedEntries: QueueEntry[],
  nativeEntries: NativeEntry[],
): (QueueEntry | null)[] {
  const isQueueReplaced =
    submittedEntries.length !== nativeEntries.length &&
    !nativeEntries.some(nativeEntry =>
      submittedEntries.some(entry => isSameSong(entry, nativeEntry)),
    );
  if (isQueueReplaced) return nativeEntries.map(() => null);

  let submittedIndex = 0;
  return nativeEntries.map((nativeEntry, nativeIndex) => {
    const droppedCount =
      submittedEntries.length -
      submittedIndex -
      (nativeEntries.length - nativeIndex);
    const matchOffset = submittedEntries
      .slice(submittedIndex, submittedIndex + Math.max(0, droppedCount) + 1)
      .findIndex(entry => isSameSong(entry, nativeEntry));
    if (matchOffset < 0 && droppedCount < 0) return null;
    submittedIndex += Math.max(0, matchOffset) + 1;
    return submittedEntries[submittedIndex - 1] ?? null;
  });
}

export function createObservation(
  state: NativePlayerState,
  queue: ObservedQueue,
  atMs: number,
): Observation {
  const alignedEntries = alignEntries(queue.submittedEntries, state.entries);
  const currentIndex =
    state.currentIndex ?? findCurrentIndex(state, queue, alignedEntries, atMs);
  return {
    ...state,
    currentIndex,
    alignedEntries,
    alignedCurrentEntry:
      currentIndex === null ? null : (alignedEntries[currentIndex] ?? null),
    atMs,
  };
}
