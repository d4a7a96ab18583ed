import {
  createTrackIdentity,
  getArtistIdentity,
} from '../../../library/models/trackIdentity';
import type { Track } from '../../../services/musicProvider';
import { getTrackLengthSec } from '../../../services/trackLength';
import { runToCompletion, type SlicedTask } from '../../../utils/timeSlices';

const TRACKS_PER_STEP = 200;

export interface PlanTrack {
  track: Track;
  startSec: number;
  /** The index in the block's `tracks`. */
  sourceIndex: number;
  identity: string;
  artistIdentity: string;
  /** An earlier playable track of the block has the same identity. */
  isCopy: boolean;
}

export function* createPlanTracks(
  tracks: readonly Track[],
  getStartSec: (track: Track, sourceIndex: number) => number,
): SlicedTask<PlanTrack[]> {
  const planTracks: PlanTrack[] = [];
  const playableIdentities = new Set<string>();
  const identitiesByArtist = new Map<string, string>();

  function addTrack(track: Track): void {
    const sourceIndex = planTracks.length;
    const artistIdentity =
      identitiesByArtist.get(track.artist) ?? getArtistIdentity(track);
    identitiesByArtist.set(track.artist, artistIdentity);
    const identity = createTrackIdentity(track, artistIdentity);
    planTracks.push({
      track,
      startSec: getStartSec(track, sourceIndex),
      sourceIndex,
      identity,
      artistIdentity,
      isCopy: playableIdentities.has(identity),
    });
    if (track.playable) playableIdentities.add(identity);
  }

  for (let index = 0; index < tracks.length; index += TRACKS_PER_STEP) {
    tracks.slice(index, index + TRACKS_PER_STEP).forEach(addTrack);
    yield;
  }
  return planTracks;
}

/** For tracks whose start positions were recorded with them. */
export function restorePlanTracks(
  items: readonly Pick<PlanTrack, 'startSec' | 'track'>[],
): PlanTrack[] {
  return runToCompletion(
    createPlanTracks(
      items.map(({ track }) => track),
      (_, index) => items[index]?.startSec ?? 0,
    ),
  );
}

export function getPlanTrackLengthSec({ track, startSec }: PlanTrack): number {
  return getTrackLengthSec(track) - startSec;
}
