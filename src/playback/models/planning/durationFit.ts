import { getTrackLengthSec } from '../../../services/trackLength';
import type { Random } from '../../../utils/seededRandom';
import { MAX_OVERRUN_SEC } from './blockTiming';
import {
  drawTracks,
  getNeighborPenalty,
  pickItem,
  type Candidate,
  type Neighbors,
} from './trackOrder';

/** In a shorter block the best fit would always be the same few tracks. */
export const MIN_FITTED_DURATION_SEC = 600;
/** Searching for a smaller overrun than this makes runs more alike. */
const NEGLIGIBLE_OVERRUN_SEC = 5;
/** Only the last tracks of a draw, its ending, are chosen for their length. */
const ENDING_TRACK_COUNT = 4;
/** The endings are made of the drawn one and this many other tracks. */
const SPARE_TRACK_COUNT = 28;
/** One of this many endings plays. A track of a convenient length cannot dominate, because few of them may hold it. */
const ENDING_COUNT = 13;
const MAX_ENDING_COUNT_PER_TRACK = 2;
/** A short block has few endings with a negligible overrun, and a longer search would keep finding the same ones. */
const SHORT_BLOCK_ATTEMPT_COUNT = 6;
const MAX_ATTEMPT_COUNT = 24;
const MIN_LONG_BLOCK_SEC = 900;
const MAX_DRAW_COUNT = 4;

/** The time that an ending fills, and the tracks around it. */
interface Gap extends Neighbors {
  durationSec: number;
  /** The sum that a plain draw has. No ending may have more conflicts. */
  maxNeighborPenalty: number;
  /** How long the search insists on a negligible overrun. */
  attemptCount: number;
}

const getPenalty = ({ penalty = 0 }: Candidate): number => penalty;

const sumDurationSec = (tracks: readonly Candidate[]): number =>
  tracks.reduce((sum, track) => sum + getTrackLengthSec(track), 0);

function sumNeighborPenalties(
  tracks: readonly Candidate[],
  { previous, next }: Neighbors,
): number {
  return tracks.reduce(
    (sum, track, index) =>
      sum +
      getNeighborPenalty(track, tracks[index - 1] ?? previous) +
      (index === tracks.length - 1 ? getNeighborPenalty(track, next) : 0),
    0,
  );
}

/** Random tracks, and then each track that can end `gap` after them without a cut. */
function drawEndings<Item extends Candidate>(
  options: readonly Item[],
  gap: Gap,
  random: Random,
): Item[][] {
  const goal = { trackCount: Infinity, durationSec: gap.durationSec };
  const firstTracks = drawTracks(options, goal, random, gap).slice(0, -1);
  const remainingSec = gap.durationSec - sumDurationSec(firstTracks);
  return options
    .filter(track => {
      const overrunSec = getTrackLengthSec(track) - remainingSec;
      return (
        overrunSec >= 0 &&
        overrunSec <= MAX_OVERRUN_SEC &&
        !firstTracks.includes(track)
      );
    })
    .map(track => [...firstTracks, track])
    .filter(
      ending => sumNeighborPenalties(ending, gap) <= gap.maxNeighborPenalty,
    );
}

/** An ending with a negligible overrun, or else any whose last track plays out. */
function findEnding<Item extends Candidate>(
  options: readonly Item[],
  gap: Gap,
  random: Random,
): Item[] | undefined {
  const endings: Item[][] = [];
  // Few pairs fit, so settling for one would make runs more alike.
  const listLongEndings = (): Item[][] =>
    endings.filter(ending => ending.length > 2);

  for (let count = 1; count <= MAX_ATTEMPT_COUNT; count += 1) {
    const drawnEndings = drawEndings(options, gap, random);
    const closeEndings = drawnEndings.filter(
      ending =>
        sumDurationSec(ending) - gap.durationSec <= NEGLIGIBLE_OVERRUN_SEC,
    );
    if (closeEndings.length > 0) return pickItem(closeEndings, random);
    endings.push(...drawnEndings);
    if (count >= gap.attemptCount && listLongEndings().length > 0)
      return pickItem(listLongEndings(), random);
  }
  return pickItem(endings, random);
}

/** A random one of up to `ENDING_COUNT` endings. Only those up to the picked one are searched for. */
function pickEnding<Item extends Candidate>(
  tracks: readonly Item[],
  gap: Gap,
  random: Random,
): Item[] | undefined {
  const pickedIndex = Math.floor(random() * ENDING_COUNT);
  const endings: Item[][] = [];
  const isExhausted = (track: Item): boolean =>
    endings.filter(ending => ending.includes(track)).length >=
    MAX_ENDING_COUNT_PER_TRACK;
  let options = tracks.filter(
    track => getTrackLengthSec(track) <= gap.durationSec + MAX_OVERRUN_SEC,
  );
  while (endings.length <= pickedIndex) {
    const ending = findEnding(options, gap, random);
    if (!ending) return pickItem(endings, random);
    endings.push(ending);
    options = options.filter(
      track => !ending.includes(track) || !isExhausted(track),
    );
  }
  return endings[pickedIndex];
}

/** Replaces the ending of `drawn` with one of equally preferred tracks that fits, if there is one. */
function replaceEnding<Item extends Candidate>(
  tracks: readonly Item[],
  drawn: readonly Item[],
  {
    attemptCount,
    durationSec,
    next,
    previous,
  }: Omit<Gap, 'maxNeighborPenalty'>,
  random: Random,
): Item[] | undefined {
  const maxPenalty = Math.max(...drawn.map(getPenalty));
  const keptCount = Math.max(
    drawn.length - ENDING_TRACK_COUNT,
    drawn.findLastIndex(track => getPenalty(track) < maxPenalty) + 1,
  );
  const keptTracks = drawn.slice(0, Math.min(keptCount, drawn.length - 1));
  const drawnEnding = drawn.slice(keptTracks.length);
  const drawnTracks = new Set(drawn);
  const spareTracks = drawTracks(
    tracks.filter(
      track => getPenalty(track) <= maxPenalty && !drawnTracks.has(track),
    ),
    { trackCount: SPARE_TRACK_COUNT, durationSec: Infinity },
    random,
  );
  const neighbors = { previous: keptTracks.at(-1) ?? previous, next };
  const gap = {
    ...neighbors,
    attemptCount,
    durationSec: durationSec - sumDurationSec(keptTracks),
    maxNeighborPenalty: sumNeighborPenalties(drawnEnding, neighbors),
  };
  const ending = pickEnding([...drawnEnding, ...spareTracks], gap, random);
  return ending && [...keptTracks, ...ending];
}

/**
 * Like `drawTracks`, but the last track ends soon after `durationSec` if the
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
  const blockSec = elapsedSec + durationSec;
  const attemptCount =
    blockSec < MIN_LONG_BLOCK_SEC
      ? SHORT_BLOCK_ATTEMPT_COUNT
      : MAX_ATTEMPT_COUNT;
  const canFit =
    blockSec >= MIN_FITTED_DURATION_SEC &&
    sumDurationSec(tracks) >= durationSec;
  for (let count = 0; canFit && count < MAX_DRAW_COUNT; count += 1) {
    const drawn = drawTracks(tracks, goal, random, neighbors);
    const fitted = replaceEnding(
      tracks,
      drawn,
      { ...neighbors, attemptCount, durationSec },
      random,
    );
    if (fitted) return fitted;
  }
  return drawTracks(tracks, goal, random, neighbors);
}
