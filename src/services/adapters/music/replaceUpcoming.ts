import type { NativeMusicModule } from '../../../../modules/splitbeat-music';
import type { QueueEntry } from '../../musicProvider';
import { getUpcomingEntries, type LoadedQueue } from './loadedQueue';
import type { PlayerReader } from './playerReader';
import { createQueueItems, filterPlayableEntries } from './queueItems';

/** MusicKit fails with about 300 entries, so a long run has to shed played ones. */
const MAX_ENTRY_COUNT = 200;
const KEPT_PLAYED_COUNT = 10;

interface Dependencies {
  nativeModule: NativeMusicModule;
  reader: PlayerReader;
}

function countSharedPrefix(first: QueueEntry[], second: QueueEntry[]): number {
  const mismatchIndex = first.findIndex(
    ({ key }, index) => key !== second[index]?.key,
  );
  return mismatchIndex < 0 ? first.length : mismatchIndex;
}

/** Changes only the entries that differ, and resolves to `queue` with `upcomingEntries`. */
export async function replaceUpcoming(
  { nativeModule, reader }: Dependencies,
  queue: LoadedQueue,
  upcomingEntries: QueueEntry[],
): Promise<LoadedQueue> {
  const { entries, submittedEntries, currentEntry } = queue;
  const sharedCount = countSharedPrefix(
    getUpcomingEntries(queue),
    upcomingEntries,
  );
  const addedEntries = upcomingEntries.slice(sharedCount);
  const playableEntries = await filterPlayableEntries(
    nativeModule,
    addedEntries,
  );

  // Entries that are added after a transient entry end up at the start of the queue.
  const observation = await reader.observeUntil(
    queue,
    state => !state.entries.some(entry => entry.isTransient),
  );
  const { alignedEntries, alignedCurrentEntry, currentIndex } = observation;
  if (currentIndex === null || alignedCurrentEntry !== currentEntry) {
    throw new Error(
      `The player left entry "${currentEntry.key}" before its upcoming entries were replaced`,
    );
  }

  const entryIndex = entries.indexOf(currentEntry);
  const isTooLong = entryIndex + 1 + upcomingEntries.length > MAX_ENTRY_COUNT;
  const keptEntries = entries.slice(
    isTooLong ? Math.max(0, entryIndex - KEPT_PLAYED_COUNT) : 0,
    entryIndex + 1 + sharedCount,
  );
  const keptFlags = alignedEntries.map(
    entry => entry !== null && keptEntries.includes(entry),
  );
  const keptEndIndex = keptFlags.lastIndexOf(true) + 1;
  if (observation.entries[keptEndIndex - 1]?.isTransient) {
    throw new Error(
      `The queue entry at index ${keptEndIndex - 1} is still transient`,
    );
  }

  const items = createQueueItems(playableEntries);
  if (keptFlags.includes(false)) {
    await nativeModule.editQueue({
      expectedCurrentIndex: currentIndex,
      expectedEntryCount: alignedEntries.length,
      keptStartIndex: keptFlags.indexOf(true),
      keptEndIndex,
      items,
    });
  } else if (items.length > 0) {
    await nativeModule.appendToQueue(items);
  }

  return {
    ...queue,
    entries: [...keptEntries, ...addedEntries],
    submittedEntries: [
      ...submittedEntries.filter(entry => keptEntries.includes(entry)),
      ...playableEntries,
    ],
  };
}
