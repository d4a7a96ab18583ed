import type { NativePlayerState } from '../../../../modules/splitbeat-music';
import { RESTART_THRESHOLD_SEC, type QueueEntry } from '../../musicProvider';
import { alignEntries } from './queueAlignment';
import {
  getElapsedSec,
  isSuspensionGap,
  sumUnplayedSec,
  type TrackedQueue,
} from './trackedQueue';

/** The player's state in terms of the entries that the app queued. */
export interface PlayerReading extends NativePlayerState {
  /** The app's entry for each of `entries`, or null for a track from outside the queue. */
  alignedEntries: (QueueEntry | null)[];
  alignedEntry: QueueEntry | null;
  /** The time since the last observation. */
  elapsedSec: number;
}

/**
 * For a current entry whose id changed, so that only its track is known: the
 * index of the copy of that track which agrees best with the clock.
 */
function findCurrentIndex(
  queue: TrackedQueue,
  reading: Omit<PlayerReading, 'alignedEntry'>,
): number | null {
  const { alignedEntries, currentEntry, elapsedSec, positionSec } = reading;
  const copyIndexes = reading.entries.flatMap(({ title, artist }, index) =>
    title === currentEntry?.title && artist === currentEntry.artist
      ? index
      : [],
  );
  const lastIndex = alignedEntries.indexOf(queue.currentEntry);
  const canHaveEnded =
    isSuspensionGap(elapsedSec) || lastIndex === alignedEntries.length - 1;
  const isStoppedAtStart = reading.status !== 'playing' && positionSec === 0;
  if (canHaveEnded && isStoppedAtStart && copyIndexes[0] === 0) return 0;

  const getClockErrorSec = (index: number): number => {
    const passedEntries = alignedEntries
      .slice(lastIndex, index)
      .filter(entry => entry !== null);
    const fromSec =
      index === lastIndex
        ? queue.positionSec
        : (alignedEntries[index]?.startSec ?? 0);
    const playedSec =
      sumUnplayedSec(queue, passedEntries) + positionSec - fromSec;
    return Math.abs(playedSec - (queue.isPlaying ? elapsedSec : 0));
  };
  const firstIndex =
    queue.positionSec <= RESTART_THRESHOLD_SEC ? lastIndex - 1 : lastIndex;
  const [bestIndex] = copyIndexes
    .filter(index => index >= firstIndex)
    .reverse()
    .sort(
      (first, second) => getClockErrorSec(first) - getClockErrorSec(second),
    );
  return bestIndex ?? copyIndexes.at(-1) ?? null;
}

export function createReading(
  state: NativePlayerState,
  queue: TrackedQueue,
  nowMs: number,
): PlayerReading {
  const reading = {
    ...state,
    alignedEntries: alignEntries(
      queue.submittedEntries,
      state.entries,
      queue.settledLastEntry,
    ),
    elapsedSec: getElapsedSec(queue.observedAtMs, nowMs),
  };
  const currentIndex = state.currentIndex ?? findCurrentIndex(queue, reading);
  return {
    ...reading,
    currentIndex,
    alignedEntry:
      currentIndex === null
        ? null
        : (reading.alignedEntries[currentIndex] ?? null),
  };
}
