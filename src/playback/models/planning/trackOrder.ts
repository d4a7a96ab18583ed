import { getTrackLengthSec } from '../../../services/trackLength';
import type { Random } from '../../../utils/seededRandom';
import { pickItem } from './randomPicks';

const MAX_TRY_COUNT = 3;

/** What a draw avoids. Each penalty outweighs the sum of those after it. */
export const penalties = {
  eachPlayInBlock: 10_000,
  sameTrackAsNeighbor: 1_000,
  usedInRun: 100,
  sameArtistAsNeighbor: 10,
  eachRunOfRecency: 1,
};

export interface Neighbor {
  id: string;
  artist: string;
}

export interface Candidate extends Neighbor {
  durationSec: number;
  /** A candidate with a lower one is drawn first. 0 if absent. */
  penalty?: number;
}

export interface Neighbors {
  previous?: Neighbor;
  /** The track after the one that reaches the goal. */
  next?: Neighbor;
}

/** A draw ends at whichever it reaches first. */
export interface DrawGoal {
  trackCount: number;
  durationSec: number;
}

/** One list for each penalty, the lowest first. None is empty. */
export type PenaltyGroups<Item> = readonly (readonly Item[])[];

export const getPenalty = (track: Candidate): number => track.penalty ?? 0;

/** How often the block has already played or planned the candidate. */
const getPlayCount = (track: Candidate): number =>
  Math.floor(getPenalty(track) / penalties.eachPlayInBlock);

export function getNeighborPenalty(
  track: Neighbor,
  neighbor: Neighbor | undefined,
): number {
  if (!neighbor) return 0;
  if (track.id === neighbor.id) return penalties.sameTrackAsNeighbor;
  return track.artist === neighbor.artist && track.artist !== ''
    ? penalties.sameArtistAsNeighbor
    : 0;
}

export function sumNeighborPenalties(
  tracks: readonly Neighbor[],
  { previous, next }: Neighbors,
): number {
  return tracks.reduce(
    (sum, track, index) =>
      sum +
      getNeighborPenalty(track, index === 0 ? previous : tracks[index - 1]) +
      (index === tracks.length - 1 ? getNeighborPenalty(track, next) : 0),
    0,
  );
}

export function groupByPenalty<Item extends Candidate>(
  tracks: readonly Item[],
): PenaltyGroups<Item> {
  const groups = new Map<number, Item[]>();
  tracks.forEach(track => {
    const group = groups.get(getPenalty(track));
    if (group) group.push(track);
    else groups.set(getPenalty(track), [track]);
  });
  return Array.from(groups.keys())
    .sort((first, second) => first - second)
    .map(penalty => groups.get(penalty) ?? []);
}

/** The tracks whose own penalty and `getConflictPenalty` have the lowest finite sum. */
export function listBestTracks<Item extends Candidate>(
  groups: PenaltyGroups<Item>,
  getConflictPenalty: (track: Item) => number,
): Item[] {
  let bestTracks: Item[] = [];
  let bestPenalty = Number.MAX_VALUE;
  for (const group of groups) {
    if (group[0] && getPenalty(group[0]) > bestPenalty) break;
    for (const track of group) {
      const penalty = getPenalty(track) + getConflictPenalty(track);
      if (penalty > bestPenalty) continue;
      if (penalty < bestPenalty) bestTracks = [];
      bestTracks.push(track);
      bestPenalty = penalty;
    }
  }
  return bestTracks;
}

/** A random one of `listBestTracks`. */
export function pickBestTrack<Item extends Candidate>(
  groups: PenaltyGroups<Item>,
  getConflictPenalty: (track: Item) => number,
  random: Random,
): Item | undefined {
  // One of a few tries nearly always succeeds, which spares a pass over the pool.
  for (let count = 0; count < MAX_TRY_COUNT; count += 1) {
    const track = pickItem(groups[0] ?? [], random);
    if (track && getConflictPenalty(track) === 0) return track;
  }
  return pickItem(listBestTracks(groups, getConflictPenalty), random);
}

function removeTrack<Item>(groups: Item[][], track: Item): void {
  const groupIndex = groups.findIndex(group => group.includes(track));
  const group = groups[groupIndex] ?? [];
  group.splice(group.indexOf(track), 1);
  if (group.length === 0) groups.splice(groupIndex, 1);
}

/**
 * Draws each track once at most, until `goal` is reached or none is left. With
 * `allowsRepeats`, the draws are independent, apart from the rule on neighbors.
 */
export function drawTracks<Item extends Candidate>(
  groups: PenaltyGroups<Item>,
  goal: DrawGoal,
  random: Random,
  { previous, next }: Neighbors,
  allowsRepeats = false,
): Item[] {
  const remainingGroups = groups.map(group => group.slice());
  const drawn: Item[] = [];
  let lastTrack = previous;
  let totalSec = 0;
  const isReached = (trackCount: number, durationSec: number): boolean =>
    trackCount >= goal.trackCount || durationSec >= goal.durationSec;
  const getConflictPenalty = (track: Item): number =>
    getNeighborPenalty(track, lastTrack) +
    (next && isReached(drawn.length + 1, totalSec + getTrackLengthSec(track))
      ? getNeighborPenalty(track, next)
      : 0);

  while (!isReached(drawn.length, totalSec)) {
    const track = pickBestTrack(remainingGroups, getConflictPenalty, random);
    if (!track) return drawn;
    drawn.push(track);
    lastTrack = track;
    totalSec += getTrackLengthSec(track);
    if (!allowsRepeats) removeTrack(remainingGroups, track);
  }
  if (lastTrack?.id !== next?.id) return drawn;
  // The track that the next block opens with has a penalty for that use, so a
  // pool that needs all of its tracks draws it last.
  const [secondLast, last] = drawn.slice(-2);
  if (secondLast && last && getPlayCount(secondLast) === getPlayCount(last))
    drawn.splice(-2, 2, last, secondLast);
  return drawn;
}
