import type {
  NativeMusicModule,
  NativeQueueItem,
} from '../../../../modules/splitbeat-music';
import {
  UnplayableTrackError,
  type QueueEntry,
  type QueueLoad,
} from '../../musicProvider';
import type { PlayerReader } from './playerReader';
import { getUpcomingEntries, type TrackedQueue } from './trackedQueue';

/** MusicKit fails with about 300 entries, so a long run removes played ones. */
const MAX_ENTRY_COUNT = 200;
const KEPT_PLAYED_COUNT = 10;

/** Each method resolves to the queue that the player then holds. */
interface QueueEditor {
  /** Assigns a new queue, without `precedingEntries`: MusicKit reliably starts one only at index 0. */
  assignQueue(load: QueueLoad, nowMs: number): Promise<TrackedQueue>;
  prependEntries(
    queue: TrackedQueue,
    entries: QueueEntry[],
  ): Promise<TrackedQueue>;
  /** Changes only the entries that differ. */
  replaceUpcomingEntries(
    queue: TrackedQueue,
    entries: QueueEntry[],
  ): Promise<TrackedQueue>;
}

function createQueueItems(entries: QueueEntry[]): NativeQueueItem[] {
  return entries.map(({ track, startSec, endSec }) => ({
    songId: track.id,
    startTimeSec: startSec > 0 ? startSec : null,
    endTimeSec: endSec,
  }));
}

function countSharedPrefix(first: QueueEntry[], second: QueueEntry[]): number {
  const mismatchIndex = first.findIndex(
    ({ key }, index) => key !== second[index]?.key,
  );
  return mismatchIndex < 0 ? first.length : mismatchIndex;
}

export function createQueueEditor(
  nativeModule: NativeMusicModule,
  reader: PlayerReader,
): QueueEditor {
  async function filterPlayableEntries(
    entries: QueueEntry[],
  ): Promise<QueueEntry[]> {
    // The search for a track that left the library would read every playlist.
    const trackIds = entries.flatMap(({ track }) =>
      track.playable ? track.id : [],
    );
    if (trackIds.length === 0) return [];
    const playableIds = new Set(
      await nativeModule.findPlayableSongIds(trackIds),
    );
    return entries.filter(({ track }) => playableIds.has(track.id));
  }

  /** `keptEntries` are adjacent entries of `queue`, and include the current one. */
  async function editEntries(
    queue: TrackedQueue,
    leadingEntries: QueueEntry[],
    keptEntries: QueueEntry[],
    trailingEntries: QueueEntry[],
  ): Promise<TrackedQueue> {
    const playableLeadingEntries = await filterPlayableEntries(leadingEntries);
    const playableTrailingEntries =
      await filterPlayableEntries(trailingEntries);
    // Entries that are added after a transient entry end up at the start of the queue.
    const reading = await reader.readUntil(
      queue,
      ({ entries }) =>
        trailingEntries.length === 0 ||
        !entries.some(entry => entry.isTransient),
    );
    const { alignedEntries, alignedEntry, currentIndex } = reading;
    if (currentIndex === null || alignedEntry !== queue.currentEntry)
      throw new Error(
        `The player left entry "${queue.currentEntry.key}" before the edit`,
      );

    const keptFlags = alignedEntries.map(
      entry => entry !== null && keptEntries.includes(entry),
    );
    const keptEndIndex = keptFlags.lastIndexOf(true) + 1;
    const trailingItems = createQueueItems(playableTrailingEntries);
    if (
      trailingItems.length > 0 &&
      reading.entries[keptEndIndex - 1]?.isTransient
    )
      throw new Error(
        `The queue entry at index ${keptEndIndex - 1} is still transient`,
      );

    if (keptFlags.includes(false) || playableLeadingEntries.length > 0) {
      await nativeModule.editQueue({
        expectedCurrentIndex: currentIndex,
        expectedEntryCount: alignedEntries.length,
        keptStartIndex: keptFlags.indexOf(true),
        keptEndIndex,
        leadingItems: createQueueItems(playableLeadingEntries),
        trailingItems,
      });
    } else if (trailingItems.length > 0) {
      await nativeModule.appendToQueue(trailingItems);
    }
    return {
      ...queue,
      entries: [...leadingEntries, ...keptEntries, ...trailingEntries],
      submittedEntries: [
        ...playableLeadingEntries,
        ...queue.submittedEntries.filter(entry => keptEntries.includes(entry)),
        ...playableTrailingEntries,
      ],
      settledLastEntry: null,
    };
  }

  return {
    async assignQueue({ entries, positionSec }, nowMs) {
      const submittedEntries = await filterPlayableEntries(entries);
      const [currentEntry] = submittedEntries;
      if (!currentEntry || currentEntry !== entries[0])
        throw new UnplayableTrackError(
          `The library cannot play entry "${entries[0]?.key}"`,
        );
      await nativeModule.setQueue(createQueueItems(submittedEntries));
      return {
        entries,
        submittedEntries,
        settledLastEntry: null,
        currentEntry,
        isPlaying: false,
        positionSec,
        observedAtMs: nowMs,
      };
    },

    prependEntries: (queue, entries) =>
      editEntries(queue, entries, queue.entries, []),

    replaceUpcomingEntries(queue, entries) {
      const sharedCount = countSharedPrefix(getUpcomingEntries(queue), entries);
      const currentIndex = queue.entries.indexOf(queue.currentEntry);
      const isTooLong = currentIndex + 1 + entries.length > MAX_ENTRY_COUNT;
      const keptEntries = queue.entries.slice(
        isTooLong ? Math.max(0, currentIndex - KEPT_PLAYED_COUNT) : 0,
        currentIndex + 1 + sharedCount,
      );
      return editEntries(queue, [], keptEntries, entries.slice(sharedCount));
    },
  };
}
