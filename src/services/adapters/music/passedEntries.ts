import type { PassedEntry, QueueEntry } from '../../musicProvider';
import type { PlayerReading } from './playerReading';
import {
  getUnplayedSec,
  isSuspensionGap,
  NATURAL_END_TOLERANCE_SEC,
  POSITION_TOLERANCE_SEC,
  sumUnplayedSec,
  type TrackedQueue,
} from './trackedQueue';

/** A track that the player passed made some sound, however little time the clock leaves. */
const MIN_ESTIMATED_SEC = 1;

/** The player silently removes an entry that it cannot play. An empty queue does not show which. */
export function isEntryDropped(
  queue: TrackedQueue,
  { alignedEntries }: PlayerReading,
  entry: QueueEntry,
): boolean {
  const hasPlayed =
    entry === queue.currentEntry &&
    queue.positionSec > entry.startSec + POSITION_TOLERANCE_SEC;
  const playerEntries =
    alignedEntries.length > 0 ? alignedEntries : queue.submittedEntries;
  return !hasPlayed && !playerEntries.includes(entry);
}

/** The unplayed time of each entry if the player ignored its start position, its end position, or both. */
function listAlternativeTimes(
  queue: TrackedQueue,
  entries: QueueEntry[],
): number[][] {
  const getIntroSec = (entry: QueueEntry): number =>
    entry === queue.currentEntry ? 0 : entry.startSec;
  const getOutroSec = ({ endSec, track }: QueueEntry): number =>
    Math.max(0, track.durationSec - (endSec ?? Infinity));
  return [
    entries.map(entry => getUnplayedSec(queue, entry) + getIntroSec(entry)),
    entries.map(entry => getUnplayedSec(queue, entry) + getOutroSec(entry)),
    entries.map(
      entry =>
        getUnplayedSec(queue, entry) + getIntroSec(entry) + getOutroSec(entry),
    ),
  ];
}

/**
 * Divides `availableSec` among entries that played unobserved. A surplus counts
 * as a pause. A deficit counts as skips, and is taken from the latest entries
 * first.
 */
function estimateTimes(
  queue: TrackedQueue,
  entries: QueueEntry[],
  availableSec: number,
): number[] {
  const timesSec = entries.map(entry => getUnplayedSec(queue, entry));
  let deficitSec = sumUnplayedSec(queue, entries) - availableSec;
  if (deficitSec < -NATURAL_END_TOLERANCE_SEC) {
    const matchesClock = (times: number[]): boolean =>
      Math.abs(
        times.reduce((sum, timeSec) => sum + timeSec, 0) - availableSec,
      ) < NATURAL_END_TOLERANCE_SEC;
    return listAlternativeTimes(queue, entries).find(matchesClock) ?? timesSec;
  }
  if (deficitSec <= POSITION_TOLERANCE_SEC) return timesSec;
  return timesSec
    .reverse()
    .map(timeSec => {
      const skippedSec = Math.min(
        deficitSec,
        Math.max(0, timeSec - MIN_ESTIMATED_SEC),
      );
      deficitSec -= skippedSec;
      return timeSec - skippedSec;
    })
    .reverse();
}

/** How the current entry ended, given that it had up to `availableSec` more to play. */
function describeObservedEnd(
  queue: TrackedQueue,
  availableSec: number,
): PassedEntry {
  const { currentEntry, isPlaying } = queue;
  const { key, track } = currentEntry;
  const addedSec = isPlaying ? availableSec : 0;
  // Without a duration, a skip cannot be told from the track's end.
  const unplayedSec =
    track.durationSec > 0 ? getUnplayedSec(queue, currentEntry) : addedSec;
  return isPlaying && unplayedSec - addedSec <= NATURAL_END_TOLERANCE_SEC
    ? {
        key,
        cause: 'completed',
        addedSec: Math.min(unplayedSec, addedSec + POSITION_TOLERANCE_SEC),
      }
    : { key, cause: 'skipped', addedSec };
}

/** The outcome of each of `entries`, which the player left `sinceLeftSec` ago, or at an unknown time if that is null. */
export function describePassedEntries(
  queue: TrackedQueue,
  reading: PlayerReading,
  entries: QueueEntry[],
  sinceLeftSec: number | null,
): PassedEntry[] {
  const availableSec = Math.max(0, reading.elapsedSec - (sinceLeftSec ?? 0));
  const playedEntries = entries.filter(
    entry => !isEntryDropped(queue, reading, entry),
  );
  // The silence after the queue's end must not be taken for intros or outros that played.
  const maxPlayedSec =
    sinceLeftSec === null ? sumUnplayedSec(queue, playedEntries) : Infinity;
  const estimatesSec = isSuspensionGap(reading.elapsedSec)
    ? estimateTimes(queue, playedEntries, Math.min(availableSec, maxPlayedSec))
    : [];

  return entries.map(entry => {
    const { key } = entry;
    if (!playedEntries.includes(entry))
      return { key, cause: 'unplayable', addedSec: 0 };
    const estimatedSec = estimatesSec[playedEntries.indexOf(entry)];
    if (estimatedSec !== undefined)
      return { key, cause: 'estimated', addedSec: estimatedSec };
    return entry === queue.currentEntry
      ? describeObservedEnd(queue, availableSec)
      : { key, cause: 'skipped', addedSec: 0 };
  });
}
