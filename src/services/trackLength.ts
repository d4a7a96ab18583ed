import type { QueueEntry, Track } from './musicProvider';

const ASSUMED_LENGTH_SEC = 240;

/** `durationSec`, or a typical length if it is 0, which is how the library lists an unknown duration. */
export function getTrackLengthSec({
  durationSec,
}: Pick<Track, 'durationSec'>): number {
  return durationSec > 0 ? durationSec : ASSUMED_LENGTH_SEC;
}

/** The position at which the player leaves an entry. */
export function getEntryEndSec({ endSec, track }: QueueEntry): number {
  return Math.min(endSec ?? Infinity, getTrackLengthSec(track));
}

export function getEntryLengthSec(entry: QueueEntry): number {
  return getEntryEndSec(entry) - entry.startSec;
}
