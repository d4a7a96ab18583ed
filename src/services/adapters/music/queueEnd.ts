import type { QueueEntry } from '../../musicProvider';
import { getEntryLengthSec } from '../../trackLength';
import { isEntryDropped } from './passedEntries';
import type { PlayerReading } from './playerReading';
import {
  getUnplayedSec,
  getUpcomingEntries,
  isSuspensionGap,
  sumUnplayedSec,
  type TrackedQueue,
} from './trackedQueue';

const REWOUND_POSITION_SEC = 0.25;
/** Skips shorten a queue, so it can have ended once this fraction of its unplayed time has passed. */
const MIN_PLAYED_FRACTION = 0.5;
/** In the first entry, unexplained time up to this counts as a pause, and more as a restart of the queue. */
const MAX_ASSUMED_PAUSE_SEC = 600;

/** The upcoming entries that the player still holds. */
export function listRemainingEntries(
  queue: TrackedQueue,
  reading: PlayerReading,
): QueueEntry[] {
  return getUpcomingEntries(queue).filter(
    entry => !isEntryDropped(queue, reading, entry),
  );
}

function isEnoughTimeToFinish(
  queue: TrackedQueue,
  reading: PlayerReading,
  availableSec: number,
): boolean {
  const entries = [queue.currentEntry, ...listRemainingEntries(queue, reading)];
  return availableSec >= MIN_PLAYED_FRACTION * sumUnplayedSec(queue, entries);
}

/** Whether the queue can have ended unobserved, and a system control have played it again up to `entry`. */
export function canQueueHaveRestarted(
  queue: TrackedQueue,
  reading: PlayerReading,
  entry: QueueEntry,
): boolean {
  const { currentIndex, elapsedSec, positionSec, status } = reading;
  if (
    !queue.isPlaying ||
    !isSuspensionGap(elapsedSec) ||
    elapsedSec === Infinity
  )
    return false;
  const entryIndex = queue.entries.indexOf(entry);
  const secondPassSec = queue.entries
    .slice(0, entryIndex)
    .reduce(
      (sum, item) => sum + getEntryLengthSec(item),
      positionSec - entry.startSec,
    );
  const firstPassSec = elapsedSec - secondPassSec;
  const isBehind = entryIndex < queue.entries.indexOf(queue.currentEntry);
  const isLateInFirstEntry =
    currentIndex === 0 &&
    status === 'playing' &&
    firstPassSec > MAX_ASSUMED_PAUSE_SEC;
  return (
    (isBehind || isLateInFirstEntry) &&
    isEnoughTimeToFinish(queue, reading, firstPassSec)
  );
}

/** The player went back to the start of its first entry, and paused. */
export function isRewound(
  queue: TrackedQueue,
  reading: PlayerReading,
): boolean {
  const { alignedEntry, currentIndex, elapsedSec, positionSec } = reading;
  if (currentIndex !== 0 || !alignedEntry || reading.status === 'playing')
    return false;
  const maxPositionSec = alignedEntry.startSec + REWOUND_POSITION_SEC;
  const canHaveLeftEntry =
    isSuspensionGap(elapsedSec) ||
    elapsedSec >= getUnplayedSec(queue, queue.currentEntry);
  const wasPastStart =
    queue.entries.indexOf(queue.currentEntry) >
      queue.entries.indexOf(alignedEntry) ||
    queue.positionSec > maxPositionSec ||
    (queue.isPlaying && canHaveLeftEntry);
  return wasPastStart && positionSec < maxPositionSec;
}

/** The player has no current entry, has stopped on its last one, or plays a track that it appended. */
function isPastLastEntry(queue: TrackedQueue, reading: PlayerReading): boolean {
  const { alignedEntries, currentIndex, status } = reading;
  const lastIndex = alignedEntries.findLastIndex(entry => entry !== null);
  if (lastIndex < 0) return false;
  if (currentIndex === null || currentIndex > lastIndex) return true;
  const hasAdvanced =
    queue.isPlaying || reading.alignedEntry !== queue.currentEntry;
  return currentIndex === lastIndex && status === 'stopped' && hasAdvanced;
}

/**
 * MusicKit has no event for the end of its queue. A rewound player is one form
 * of it, but the system's "previous" control gives the same state.
 */
export function hasQueueEnded(
  queue: TrackedQueue,
  reading: PlayerReading,
): boolean {
  const isPastEnd = isPastLastEntry(queue, reading);
  if (!isPastEnd && !isRewound(queue, reading)) return false;

  const remainingEntries = listRemainingEntries(queue, reading);
  const precedingCount = queue.entries.indexOf(queue.currentEntry);
  if (!isSuspensionGap(reading.elapsedSec)) {
    const canBePrevious = !isPastEnd && !queue.isPlaying && precedingCount <= 1;
    return remainingEntries.length === 0 && !canBePrevious;
  }

  const hadEnoughTime = isEnoughTimeToFinish(
    queue,
    reading,
    reading.elapsedSec,
  );
  if (isPastEnd) return queue.isPlaying || hadEnoughTime;
  const wasNearerToEnd = remainingEntries.length < precedingCount;
  return queue.isPlaying && (hadEnoughTime || wasNearerToEnd);
}
