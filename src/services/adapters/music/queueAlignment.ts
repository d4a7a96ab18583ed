import type { NativeEntry } from '../../../../modules/splitbeat-music';
import type { QueueEntry } from '../../musicProvider';

/** The player can replace a library id with a catalog id, so the names count too. */
export function isSameTrack(
  { track }: QueueEntry,
  { songId, title, artist }: NativeEntry,
): boolean {
  return (
    songId === track.id ||
    (title === track.title && (artist ?? track.artist) === track.artist)
  );
}

/**
 * The player drops entries silently, but keeps their order. Tracks are compared
 * only while the counts differ, because the catalog's name for a track can
 * differ from the library's. `settledLastEntry` ended the player's list at an
 * earlier reading.
 */
export function alignEntries(
  submittedEntries: QueueEntry[],
  nativeEntries: NativeEntry[],
  settledLastEntry: NativeEntry | null = null,
): (QueueEntry | null)[] {
  const lastMatchIndex = nativeEntries.findLastIndex(nativeEntry =>
    submittedEntries.some(entry => isSameTrack(entry, nativeEntry)),
  );
  const isSameQueue =
    lastMatchIndex >= 0 ||
    nativeEntries.some(
      ({ artist }, index) => artist === submittedEntries[index]?.track.artist,
    );
  // A track that Autoplay appends can make up for a dropped one in the count.
  const hasAppendedTrack =
    settledLastEntry !== null &&
    lastMatchIndex < nativeEntries.length - 1 &&
    nativeEntries.at(-1)?.title !== settledLastEntry.title;
  if (
    isSameQueue &&
    !hasAppendedTrack &&
    submittedEntries.length === nativeEntries.length
  )
    return submittedEntries;

  let submittedIndex = 0;
  return nativeEntries.map((nativeEntry, nativeIndex) => {
    // Autoplay appends tracks, also when the player has dropped the last entries.
    if (nativeIndex > lastMatchIndex) return null;
    const droppedCount =
      submittedEntries.length -
      submittedIndex -
      (lastMatchIndex + 1 - nativeIndex);
    const matchOffset = submittedEntries
      .slice(submittedIndex, submittedIndex + Math.max(0, droppedCount) + 1)
      .findIndex(entry => isSameTrack(entry, nativeEntry));
    if (matchOffset < 0 && droppedCount < 0) return null;
    submittedIndex += Math.max(0, matchOffset) + 1;
    return submittedEntries[submittedIndex - 1] ?? null;
  });
}
