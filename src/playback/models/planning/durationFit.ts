import { getTrackLengthSec } from '../../../services/trackLength';
import type { Random } from '../../../utils/seededRandom';
import { MAX_OVERRUN_SEC } from './blockTiming';
import { pickItem, pickItems } from './randomPicks';
import {
  drawTracks,
  getNeighborPenalty,
  getPenalty,
  groupByPenalty,
  pickBestTrack,
  sumNeighborPenalties,
  type Candidate,
  type Neighbors,
  type PenaltyGroups,
} from './trackOrder';

/** In a shorter block the best fit would always be the same few tracks. */
export const MIN_FITTED_DURATION_SEC = 600;
/** Searching for a smaller overrun than this makes runs more alike. */
const NEGLIGIBLE_OVERRUN_SEC = 5;
/** Only the last tracks of a draw, its ending, are chosen for their length. */
const ENDING_TRACK_COUNT = 4;
/** The endings are made of the drawn one and this many other tracks. */
export const SPARE_TRACK_COUNT = 28;
const MAX_DRAW_COUNT = 4;
const MIN_LONG_BLOCK_SEC = 900;

interface SearchLimits {
  /** One of this many endings plays. They share no track, so that one of a convenient length cannot dominate. */
  endingCount: number;
  /** How long the search insists on a negligible overrun. */
  attemptCount: number;
}

/** In a short block a track's fair share is small, and a longer search would keep finding the same few endings. */
const shortBlockLimits: SearchLimits = { endingCount: 7, attemptCount: 8 };
const longBlockLimits: SearchLimits = { endingCount: 5, attemptCount: 24 };

/** The time that an ending fills, and the tracks around it. */
interface Gap extends Neighbors, SearchLimits {
  durationSec: number;
  /** The sum that a plain draw has. No ending may have more conflicts. */
  maxNeighborPenalty: number;
}

/** Random tracks, which one more track completes to an ending. */
interface Attempt<Item> {
  firstTracks: Item[];
  /** What they leave of the gap. */
  remainingSec: number;
}

const sumDurationSec = (tracks: readonly Candidate[]): number =>
  tracks.reduce((sum, track) => sum + getTrackLengthSec(track), 0);

function drawAttempt<Item extends Candidate>(
  options: readonly Item[],
  { durationSec, previous }: Gap,
  random: Random,
): Attempt<Item> {
  const firstTracks: Item[] = [];
  let lastTrack = previous;
  let remainingSec = durationSec;
  const getConflictPenalty = (track: Item): number =>
    firstTracks.includes(track)
      ? Infinity
      : getNeighborPenalty(track, lastTrack);
  for (;;) {
    const track = pickBestTrack([options], getConflictPenalty, random);
    if (!track || getTrackLengthSec(track) >= remainingSec)
      return { firstTracks, remainingSec };
    firstTracks.push(track);
    lastTrack = track;
    remainingSec -= getTrackLengthSec(track);
  }
}

/** The first ending found with a negligible overrun, or else the closest one whose last track plays out. */
function findEnding<Item extends Candidate>(
  options: readonly Item[],
  gap: Gap,
  random: Random,
): Item[] | undefined {
  let bestEnding: Item[] | undefined;
  let bestOverrunSec = MAX_OVERRUN_SEC;
  for (
    let count = 0;
    count < (bestEnding ? gap.attemptCount : longBlockLimits.attemptCount);
    count += 1
  ) {
    const { firstTracks, remainingSec } = drawAttempt(options, gap, random);
    for (const track of options) {
      const overrunSec = getTrackLengthSec(track) - remainingSec;
      if (
        overrunSec < 0 ||
        overrunSec > bestOverrunSec ||
        firstTracks.includes(track)
      )
        continue;
      const ending = firstTracks.concat(track);
      if (sumNeighborPenalties(ending, gap) > gap.maxNeighborPenalty) continue;
      if (overrunSec <= NEGLIGIBLE_OVERRUN_SEC) return ending;
      bestEnding = ending;
      bestOverrunSec = overrunSec;
    }
  }
  return bestEnding;
}

/** A random one of up to `endingCount` endings. Only those up to the picked one are searched for. */
function pickEnding<Item extends Candidate>(
  tracks: readonly Item[],
  gap: Gap,
  random: Random,
): Item[] | undefined {
  const pickedIndex = Math.floor(random() * gap.endingCount);
  const endings: Item[][] = [];
  let options = tracks.filter(
    track => getTrackLengthSec(track) <= gap.durationSec + MAX_OVERRUN_SEC,
  );
  while (endings.length <= pickedIndex) {
    const ending = findEnding(options, gap, random);
    if (!ending) return pickItem(endings, random);
    endings.push(ending);
    options = options.filter(track => !ending.includes(track));
  }
  return endings[pickedIndex];
}

/** Replaces the ending of `drawn` with one of equally preferred tracks that fits, if there is one. */
function replaceEnding<Item extends Candidate>(
  groups: PenaltyGroups<Item>,
  drawn: readonly Item[],
  wholeGap: Omit<Gap, 'maxNeighborPenalty'>,
  random: Random,
): Item[] | undefined {
  const maxPenalty = Math.max(...drawn.map(getPenalty));
  const keptCount = Math.max(
    drawn.length - ENDING_TRACK_COUNT,
    drawn.findLastIndex(track => getPenalty(track) < maxPenalty) + 1,
  );
  const keptTracks = drawn.slice(0, Math.min(keptCount, drawn.length - 1));
  const drawnEnding = drawn.slice(keptTracks.length);
  const spareTracks = pickItems(
    groups
      .filter(group => group[0] && getPenalty(group[0]) <= maxPenalty)
      .flat()
      .filter(track => !drawn.includes(track)),
    SPARE_TRACK_COUNT,
    random,
  );
  const neighbors = {
    previous: keptTracks.at(-1) ?? wholeGap.previous,
    next: wholeGap.next,
  };
  const gap = {
    ...wholeGap,
    ...neighbors,
    durationSec: wholeGap.durationSec - sumDurationSec(keptTracks),
    maxNeighborPenalty: sumNeighborPenalties(drawnEnding, neighbors),
  };
  const ending = pickEnding([...drawnEnding, ...spareTracks], gap, random);
  return ending && [...keptTracks, ...ending];
}

/**
 * Draws like `drawTracks`, but the last track ends soon after `durationSec` if the
 * preferred tracks allow it. `elapsedSec` is the block's time before the draw.
 */
export function fitTracksToDuration<Item extends Candidate>(
  tracks: readonly Item[],
  durationSec: number,
  random: Random,
  neighbors: Neighbors = {},
  elapsedSec = 0,
): Item[] {
  const goal = { trackCount: Infinity, durationSec };
  const groups = groupByPenalty(tracks);
  const blockSec = elapsedSec + durationSec;
  const limits =
    blockSec < MIN_LONG_BLOCK_SEC ? shortBlockLimits : longBlockLimits;
  const canFit =
    blockSec >= MIN_FITTED_DURATION_SEC &&
    sumDurationSec(tracks) >= durationSec;
  for (let count = 0; canFit && count < MAX_DRAW_COUNT; count += 1) {
    const drawn = drawTracks(groups, goal, random, neighbors);
    const fitted = replaceEnding(
      groups,
      drawn,
      { ...neighbors, ...limits, durationSec },
      random,
    );
    if (fitted) return fitted;
  }
  return drawTracks(groups, goal, random, neighbors);
}
