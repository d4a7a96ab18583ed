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

const MAX_FIT_ATTEMPT_COUNT = 64;
/** Searching for a smaller overrun than this makes runs more alike. */
const NEGLIGIBLE_OVERRUN_SEC = 5;
/** Only a block's last tracks are chosen for their length. */
const FITTED_TRACK_COUNT = 4;

interface Neighbor {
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

const sumDurationSec = (tracks: readonly Candidate[]): number =>
  tracks.reduce((sum, track) => sum + getTrackLengthSec(track), 0);

function getNeighborPenalty(
  { id, artist }: Neighbor,
  neighbor: Neighbor | undefined,
): number {
  if (id === neighbor?.id) return penalties.sameTrackAsNeighbor;
  return artist !== '' && artist === neighbor?.artist
    ? penalties.sameArtistAsNeighbor
    : 0;
}

export function conflictsWithNeighbor(
  track: Neighbor,
  neighbor: Neighbor,
): boolean {
  return getNeighborPenalty(track, neighbor) > 0;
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
  const pickFrom = (tracks: Item[]): Item | undefined =>
    tracks[Math.floor(random() * tracks.length)];
  // The first try nearly always succeeds, which spares a pass over a large pool.
  const firstTry = pickFrom(groups.find(group => group.length > 0) ?? []);
  if (!firstTry || getConflictPenalty(firstTry) === 0) return firstTry;

  let bestTracks: Item[] = [];
  let bestPenalty = Infinity;
  for (const track of groups.flat()) {
    const penalty = (track.penalty ?? 0) + getConflictPenalty(track);
    if (penalty < bestPenalty) [bestTracks, bestPenalty] = [[track], penalty];
    else if (penalty === bestPenalty) bestTracks.push(track);
  }
  return pickFrom(bestTracks);
}

function drawFromGroups<Item extends Candidate>(
  sourceGroups: Item[][],
  goal: DrawGoal,
  random: Random,
  { previous, next }: Neighbors,
  allowsRepeats = false,
): Item[] {
  const groups = sourceGroups.map(group => group.slice());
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
  // A track that the next block opens with is drawn last, since the run has planned it.
  if (drawn.length > 1 && drawn.at(-1)?.id === next?.id)
    drawn.push(...drawn.splice(-2).reverse());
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

/** Like `drawTracks`, but of several draws it returns the one that ends soonest after `durationSec`. */
export function fitTracksToDuration<Item extends Candidate>(
  tracks: readonly Item[],
  durationSec: number,
  random: Random,
  neighbors: Neighbors = {},
): Item[] {
  const fittedSec =
    (FITTED_TRACK_COUNT * sumDurationSec(tracks)) / tracks.length;
  const headTracks = drawTracks(
    tracks,
    { trackCount: Infinity, durationSec: durationSec - fittedSec },
    random,
    { previous: neighbors.previous },
  );
  // A long last track would leave too little time to fit.
  if (durationSec - sumDurationSec(headTracks) < fittedSec / 2)
    headTracks.pop();

  const groups = groupByPenalty(
    tracks.filter(track => !headTracks.includes(track)),
  );
  const goal = {
    trackCount: Infinity,
    durationSec: durationSec - sumDurationSec(headTracks),
  };
  const tailNeighbors = {
    ...neighbors,
    previous: headTracks.at(-1) ?? neighbors.previous,
  };
  let best = { tailTracks: [] as Item[], overrunSec: Infinity };
  for (
    let count = 0;
    count < MAX_FIT_ATTEMPT_COUNT && best.overrunSec > NEGLIGIBLE_OVERRUN_SEC;
    count += 1
  ) {
    const tailTracks = drawFromGroups(groups, goal, random, tailNeighbors);
    const overrunSec = sumDurationSec(tailTracks) - goal.durationSec;
    if (overrunSec < best.overrunSec) best = { tailTracks, overrunSec };
  }
  return [...headTracks, ...best.tailTracks];
}
