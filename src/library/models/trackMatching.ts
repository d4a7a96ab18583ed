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

function areDurationsEqual(firstSec: number, secondSec: number): boolean {
  return Math.abs(firstSec - secondSec) <= DURATION_TOLERANCE_SEC;
}

export function isSameRecording(
  first: TrackDescription,
  second: TrackDescription,
): boolean {
  return (
    areDurationsEqual(first.durationSec, second.durationSec) &&
    areNamesEqual(first.title, second.title) &&
    areNamesEqual(first.artist, second.artist)
  );
}

/** Two tracks under one id that differ in one detail at most, as after a corrected title. */
export function isEditedCopy(
  first: TrackDescription,
  second: TrackDescription,
): boolean {
  const comparisons = [
    areNamesEqual(first.title, second.title),
    areNamesEqual(first.artist, second.artist),
    areNamesEqual(first.album, second.album),
    areDurationsEqual(first.durationSec, second.durationSec),
  ];
  return comparisons.filter(isEqual => !isEqual).length <= 1;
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
