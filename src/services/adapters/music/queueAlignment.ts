import type {
  NativeEntry,
  NativePlayerState,
} from '../../../../modules/splitbeat-music';
import type { QueueEntry } from '../../musicProvider';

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

/** For a current entry whose id changed: the copy of its song nearest from `lastIndex` on, or else before it. */
function findCurrentIndex(
  { entries, currentEntry }: NativePlayerState,
  lastIndex: number,
): number | null {
  const isCurrentSong = ({ title, artist }: NativeEntry): boolean =>
    title === currentEntry?.title && artist === currentEntry.artist;
  const laterIndex = entries.findIndex(
    (entry, index) => index >= lastIndex && isCurrentSong(entry),
  );
  const index =
    laterIndex >= 0 ? laterIndex : entries.map(isCurrentSong).lastIndexOf(true);
  return index >= 0 ? index : null;
}

export function createObservation(
  state: NativePlayerState,
  submittedEntries: QueueEntry[],
  lastEntry: QueueEntry | null,
  atMs: number,
): Observation {
  const alignedEntries = alignEntries(submittedEntries, state.entries);
  const currentIndex =
    state.currentIndex ??
    findCurrentIndex(state, alignedEntries.indexOf(lastEntry));
  return {
    ...state,
    currentIndex,
    alignedEntries,
    alignedCurrentEntry:
      currentIndex === null ? null : (alignedEntries[currentIndex] ?? null),
    atMs,
  };
}
