import { getTrackLengthSec } from '../../services/trackLength';
import type { Random } from '../../utils/seededRandom';

const MAX_SHUFFLE_COUNT = 64;
/** Searching for a smaller overrun than this makes runs more alike. */
const NEGLIGIBLE_OVERRUN_SEC = 5;

interface TimedTrack {
  id: string;
  durationSec: number;
}

/** One step of a Fisher-Yates shuffle: draws the track at `index` from those at or after it. */
function drawTrack<Item>(tracks: Item[], index: number, random: Random): Item {
  const drawnIndex = index + Math.floor(random() * (tracks.length - index));
  const drawnTrack = tracks[drawnIndex] as Item;
  tracks[drawnIndex] = tracks[index] as Item;
  tracks[index] = drawnTrack;
  return drawnTrack;
}

/** Draws index 0. It differs from `previousTrackId`, unless no track does. */
function drawFirstTrack<Item extends TimedTrack>(
  tracks: Item[],
  random: Random,
  previousTrackId?: string,
): Item {
  const firstTrack = drawTrack(tracks, 0, random);
  if (firstTrack.id !== previousTrackId) return firstTrack;
  const allowedTracks = tracks.filter(({ id }) => id !== previousTrackId);
  if (allowedTracks.length === 0) return firstTrack;
  const allowedTrack = drawTrack(allowedTracks, 0, random);
  tracks[tracks.indexOf(allowedTrack)] = firstTrack;
  tracks[0] = allowedTrack;
  return allowedTrack;
}

function shuffleFrom<Item>(
  tracks: Item[],
  startIndex: number,
  random: Random,
): Item[] {
  for (let index = startIndex; index < tracks.length; index += 1)
    drawTrack(tracks, index, random);
  return tracks;
}

/** A uniform shuffle that starts with `previousTrackId` only if it has to. */
export function shuffleTracks<Item extends TimedTrack>(
  tracks: readonly Item[],
  random: Random,
  previousTrackId?: string,
): Item[] {
  if (tracks.length === 0) return [];
  const order = tracks.slice();
  drawFirstTrack(order, random, previousTrackId);
  return shuffleFrom(order, 1, random);
}

/** Seconds of music left in the track during which `durationSec` is reached; 0 if it is never reached. */
export function getOverrunSec(
  tracks: readonly TimedTrack[],
  durationSec: number,
): number {
  let totalSec = 0;
  for (const track of tracks) {
    totalSec += getTrackLengthSec(track);
    if (totalSec >= durationSec) return totalSec - durationSec;
  }
  return 0;
}

/** Like `shuffleTracks`, but returns the one of up to 64 shuffles with the smallest overrun. */
export function fitTracksToDuration<Item extends TimedTrack>(
  tracks: readonly Item[],
  durationSec: number,
  random: Random,
  previousTrackId?: string,
): Item[] {
  if (tracks.length === 0) return [];
  const order = tracks.slice();
  let best = { order, drawnCount: 0, overrunSec: Infinity };

  for (
    let shuffleCount = 0;
    shuffleCount < MAX_SHUFFLE_COUNT &&
    best.overrunSec > NEGLIGIBLE_OVERRUN_SEC;
    shuffleCount += 1
  ) {
    // Only the tracks before `durationSec` decide the overrun, so each shuffle stops there.
    let totalSec = getTrackLengthSec(
      drawFirstTrack(order, random, previousTrackId),
    );
    let drawnCount = 1;
    for (
      ;
      totalSec < durationSec && drawnCount < order.length;
      drawnCount += 1
    ) {
      totalSec += getTrackLengthSec(drawTrack(order, drawnCount, random));
    }
    const overrunSec = totalSec - durationSec;
    if (overrunSec < best.overrunSec)
      best = { order: order.slice(), drawnCount, overrunSec };
  }
  return shuffleFrom(best.order, best.drawnCount, random);
}
