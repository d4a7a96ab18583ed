import type { Track } from './musicProvider';

const ASSUMED_LENGTH_SEC = 240;

/** `durationSec`, or a typical length if it is 0, which is how the library lists an unknown duration. */
export function getTrackLengthSec({
  durationSec,
}: Pick<Track, 'durationSec'>): number {
  return durationSec > 0 ? durationSec : ASSUMED_LENGTH_SEC;
}
