import { getTrackLengthSec } from '../../../services/trackLength';
import type { Random } from '../../../utils/seededRandom';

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
interface DrawGoal {
  trackCount: number;
  durationSec: number;
}

/** How often the block has already played or planned the candidate. */
const getPlayCount = ({ penalty = 0 }: Candidate): number =>
  Math.floor(penalty / penalties.eachPlayInBlock);

export function getNeighborPenalty(
  { id, artist }: Neighbor,
  neighbor: Neighbor | undefined,
): number {
  if (id === neighbor?.id) return penalties.sameTrackAsNeighbor;
  return artist !== '' && artist === neighbor?.artist
    ? penalties.sameArtistAsNeighbor
    : 0;
}

export function pickItem<Item>(
  items: readonly Item[],
  random: Random,
): Item | undefined {
  return items[Math.floor(random() * items.length)];
}

/** One list for each penalty, the lowest first. */
function groupByPenalty<Item extends Candidate>(
  tracks: readonly Item[],
): Item[][] {
  const groups = new Map<number, Item[]>();
  for (const track of tracks) {
    const group = groups.get(track.penalty ?? 0);
    if (group) group.push(track);
    else groups.set(track.penalty ?? 0, [track]);
  }
  return [...groups]
    .sort(([first], [second]) => first - second)
    .map(([, group]) => group);
}

/** A random one of the tracks whose own penalty and `getConflictPenalty` have the lowest sum. */
function pickTrack<Item extends Candidate>(
  groups: Item[][],
  getConflictPenalty: (track: Item) => number,
  random: Random,
): Item | undefined {
  // The first try nearly always succeeds, which spares a pass over a large pool.
  const firstTry = pickItem(
    groups.find(group => group.length > 0) ?? [],
    random,
  );
  if (!firstTry || getConflictPenalty(firstTry) === 0) return firstTry;

  let bestTracks: Item[] = [];
  let bestPenalty = Infinity;
  for (const track of groups.flat()) {
    const penalty = (track.penalty ?? 0) + getConflictPenalty(track);
    if (penalty < bestPenalty) [bestTracks, bestPenalty] = [[track], penalty];
    else if (penalty === bestPenalty) bestTracks.push(track);
  }
  return pickItem(bestTracks, random);
}

function drawFromGroups<Item extends Candidate>(
  groups: Item[][],
  goal: DrawGoal,
  random: Random,
  { previous, next }: Neighbors,
  allowsRepeats = false,
): Item[] {
  const drawn: Item[] = [];
  let totalSec = 0;
  const isReached = (trackCount: number, durationSec: number): boolean =>
    trackCount >= goal.trackCount || durationSec >= goal.durationSec;
  const getConflictPenalty = (track: Item): number =>
    getNeighborPenalty(track, drawn.at(-1) ?? previous) +
    (isReached(drawn.length + 1, totalSec + getTrackLengthSec(track))
      ? getNeighborPenalty(track, next)
      : 0);

  while (!isReached(drawn.length, totalSec)) {
    const track = pickTrack(groups, getConflictPenalty, random);
    if (!track) return drawn;
    drawn.push(track);
    totalSec += getTrackLengthSec(track);
    const group = groups.find(items => items.includes(track));
    if (!allowsRepeats) group?.splice(group.indexOf(track), 1);
  }
  // The track that the next block opens with has a penalty for that use, so a
  // pool that needs all of its tracks draws it last.
  const [secondLast, last] = drawn.slice(-2);
  if (
    secondLast &&
    last &&
    last.id === next?.id &&
    getPlayCount(secondLast) === getPlayCount(last)
  )
    drawn.splice(-2, 2, last, secondLast);
  return drawn;
}

/** Draws each track once at most, until `goal` is reached or none is left. */
export function drawTracks<Item extends Candidate>(
  tracks: readonly Item[],
  goal: DrawGoal,
  random: Random,
  neighbors: Neighbors = {},
): Item[] {
  return drawFromGroups(groupByPenalty(tracks), goal, random, neighbors);
}

/** Draws until `goal` is reached. Apart from the rule on neighbors, the draws are independent. */
export function drawTracksWithRepeats<Item extends Candidate>(
  tracks: readonly Item[],
  goal: DrawGoal,
  random: Random,
  neighbors: Neighbors,
): Item[] {
  return drawFromGroups(groupByPenalty(tracks), goal, random, neighbors, true);
}
