import type {
  PlayerObservation,
  PlayerSnapshot,
  QueueEntry,
} from '../../musicProvider';
import { describePassedEntries } from './passedEntries';
import type { PlayerReading } from './playerReading';
import {
  canQueueHaveRestarted,
  hasQueueEnded,
  isRewound,
  listRemainingEntries,
} from './queueEnd';
import {
  getUnplayedSec,
  getUpcomingEntries,
  isSuspensionGap,
  POSITION_TOLERANCE_SEC,
  type TrackedQueue,
} from './trackedQueue';

type Inference = Omit<PlayerObservation, 'isAfterSuspension'>;

/** A player that ignores `startSec` plays the entry from position 0. */
function getSecondsSinceStart(
  { startSec }: QueueEntry,
  positionSec: number,
): number {
  return positionSec < startSec - POSITION_TOLERANCE_SEC
    ? positionSec
    : Math.max(0, positionSec - startSec);
}

function createEntrySnapshot(
  { key }: QueueEntry,
  { positionSec, status }: PlayerReading,
  addedSec: number,
): PlayerSnapshot {
  return {
    kind: 'atEntry',
    key,
    isPlaying: status === 'playing',
    positionSec,
    addedSec,
  };
}

function inferProgress(queue: TrackedQueue, reading: PlayerReading): Inference {
  const { currentEntry, isPlaying } = queue;
  const { elapsedSec, positionSec } = reading;
  const advancedSec = positionSec - queue.positionSec;
  const hasSeeked =
    advancedSec < -POSITION_TOLERANCE_SEC ||
    advancedSec > elapsedSec + POSITION_TOLERANCE_SEC;
  // A suspension can hide a pause, so around a seek the clock is only an upper bound.
  const maxPlayedSec = isPlaying
    ? getUnplayedSec(queue, currentEntry) + positionSec
    : 0;
  const addedSec = hasSeeked
    ? Math.min(elapsedSec, maxPlayedSec)
    : Math.max(0, advancedSec);
  return {
    passedEntries: [],
    snapshot: createEntrySnapshot(currentEntry, reading, addedSec),
  };
}

/** A move to an earlier entry passes only the entry that was current. */
function inferMove(
  queue: TrackedQueue,
  reading: PlayerReading,
  entry: QueueEntry,
): Inference {
  const upcomingEntries = getUpcomingEntries(queue);
  const passedEntries = [
    queue.currentEntry,
    ...upcomingEntries.slice(0, Math.max(0, upcomingEntries.indexOf(entry))),
  ];
  const addedSec = Math.min(
    getSecondsSinceStart(entry, reading.positionSec),
    reading.elapsedSec + POSITION_TOLERANCE_SEC,
  );
  return {
    passedEntries: describePassedEntries(
      queue,
      reading,
      passedEntries,
      addedSec,
    ),
    snapshot: createEntrySnapshot(entry, reading, addedSec),
  };
}

/** What the player did between the last observation of `queue` and `reading`. */
export function inferObservation(
  queue: TrackedQueue,
  reading: PlayerReading,
): Inference {
  if (hasQueueEnded(queue, reading)) {
    const entries = [queue.currentEntry, ...getUpcomingEntries(queue)];
    return {
      passedEntries: describePassedEntries(queue, reading, entries, null),
      snapshot: { kind: 'queueEnded' },
    };
  }

  const { alignedEntry, currentEntry, status } = reading;
  const wasSuspended = isSuspensionGap(reading.elapsedSec);
  const isStopped =
    currentEntry === null ||
    (status === 'stopped' && queue.isPlaying && !wasSuspended);
  if (isStopped || alignedEntry === null) {
    const snapshot: PlayerSnapshot = isStopped
      ? { kind: 'stopped' }
      : { kind: 'externalChange', title: currentEntry.title };
    return {
      passedEntries: [],
      snapshot: wasSuspended ? { kind: 'unknown' } : snapshot,
    };
  }
  // The "previous" control keeps a playing player playing, so it cannot explain a rewind.
  const hasLeftPlayingEntry =
    queue.isPlaying && alignedEntry !== queue.currentEntry;
  const isAmbiguous =
    (isRewound(queue, reading) && (wasSuspended || hasLeftPlayingEntry)) ||
    canQueueHaveRestarted(queue, reading, alignedEntry);
  if (isAmbiguous) return { passedEntries: [], snapshot: { kind: 'unknown' } };

  return alignedEntry === queue.currentEntry
    ? inferProgress(queue, reading)
    : inferMove(queue, reading, alignedEntry);
}

/** Whether `reading` can be one of the brief states between two entries, or before a rewind's pause. */
export function isTransitional(
  queue: TrackedQueue,
  reading: PlayerReading,
): boolean {
  const { alignedEntry, currentEntry, elapsedSec, positionSec, status } =
    reading;
  if (currentEntry === null || (status === 'stopped' && queue.isPlaying))
    return listRemainingEntries(queue, reading).length > 0;
  if (alignedEntry === null || status !== 'playing') return false;

  const isPositionReset =
    isRewound(queue, { ...reading, status: 'paused' }) ||
    (alignedEntry === queue.currentEntry &&
      positionSec === 0 &&
      queue.positionSec > POSITION_TOLERANCE_SEC);
  const hasStalePosition =
    alignedEntry !== queue.currentEntry &&
    getSecondsSinceStart(alignedEntry, positionSec) >
      elapsedSec + POSITION_TOLERANCE_SEC;
  return isPositionReset || hasStalePosition;
}
