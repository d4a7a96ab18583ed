import type { Track } from '../../services/musicProvider';
import { getNameKey } from '../search/searchText';

/** Two copies of one recording can differ by their leading and trailing silence. */
const DURATION_TOLERANCE_SEC = 2;

/** What identifies a recording in any library. */
export type TrackDescription = Pick<
  Track,
  'title' | 'artist' | 'album' | 'durationSec'
>;

export type FindTrack = (description: TrackDescription) => Track | undefined;

function areNamesEqual(first: string, second: string): boolean {
  return first === second || getNameKey(first) === getNameKey(second);
}

/** How many of title, artist and duration are equal. */
export function countEqualDetails(
  first: TrackDescription,
  second: TrackDescription,
): number {
  const durationDifferenceSec = Math.abs(
    first.durationSec - second.durationSec,
  );
  return (
    Number(areNamesEqual(first.title, second.title)) +
    Number(areNamesEqual(first.artist, second.artist)) +
    Number(durationDifferenceSec <= DURATION_TOLERANCE_SEC)
  );
}

export function isSameRecording(
  first: TrackDescription,
  second: TrackDescription,
): boolean {
  return countEqualDetails(first, second) === 3;
}

/** Finds recordings among the added tracks. It prefers a playable copy, and then the same album. */
export function createTrackMatcher(): {
  addTrack(track: Track): void;
  findTrack: FindTrack;
} {
  const tracksByTitleKey = new Map<string, Track[]>();
  return {
    addTrack(track) {
      const titleKey = getNameKey(track.title);
      const tracks = tracksByTitleKey.get(titleKey);
      if (tracks) tracks.push(track);
      else tracksByTitleKey.set(titleKey, [track]);
    },

    findTrack(description) {
      const getScore = ({ album, playable }: Track): number =>
        2 * Number(playable) + Number(areNamesEqual(album, description.album));
      return tracksByTitleKey
        .get(getNameKey(description.title))
        ?.filter(track => isSameRecording(track, description))
        .sort((first, second) => getScore(second) - getScore(first))[0];
    },
  };
}
