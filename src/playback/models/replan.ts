import { getTrackLengthSec } from '../../services/trackLength';
import {
  advanceInBlock,
  enterNextBlock,
  getRemainingSec,
  isTrackAvailable,
  projectElapsedSec,
  projectNextCursor,
  type Cursor,
  type PlanContext,
} from './cursor';
import { getPlanBlock } from './runPlan';
import { createSeededRandom } from '../../utils/seededRandom';
import { fitTracksToDuration, getOverrunSec } from './trackOrder';

/** A smaller difference from the projected time is measurement noise. */
const TIME_TOLERANCE_SEC = 1;
/** Up to this overrun, a skip keeps the song that Up Next announced. */
const ACCEPTED_OVERRUN_SEC = 10;

function getCursorOverrunSec({ plan }: PlanContext, cursor: Cursor): number {
  return getOverrunSec(
    cursor.order.slice(cursor.songIndex),
    getRemainingSec(plan, cursor) ?? Infinity,
  );
}

/** Fits a shuffled Duration block again, reordering the cycle's songs from `firstIndex`. */
function refitSongs(
  context: PlanContext,
  cursor: Cursor,
  firstIndex: number,
): Cursor {
  const { plan } = context;
  const remainingSec = getRemainingSec(plan, cursor);
  if (
    remainingSec === null ||
    getPlanBlock(plan, cursor.blockIndex).drawMode !== 'shuffled'
  )
    return cursor;

  const keptTracks = cursor.order.slice(
    0,
    Math.max(firstIndex, cursor.cycleStartIndex),
  );
  const keptSec = keptTracks
    .slice(cursor.songIndex)
    .reduce((sum, track) => sum + getTrackLengthSec(track), 0);
  const fittedTracks = fitTracksToDuration(
    cursor.order.slice(keptTracks.length),
    remainingSec - keptSec,
    createSeededRandom(
      plan.seed,
      cursor.blockIndex,
      cursor.songIndex,
      firstIndex,
    ),
    keptTracks[keptTracks.length - 1]?.id,
  );
  const refitted = { ...cursor, order: keptTracks.concat(fittedTracks) };
  return getCursorOverrunSec(context, refitted) <
    getCursorOverrunSec(context, cursor)
    ? refitted
    : cursor;
}

/** Applies the measured `elapsedSec` to a song that is already playing. */
export function correctElapsedTime(
  context: PlanContext,
  cursor: Cursor,
  elapsedSec: number,
): Cursor {
  if (Math.abs(elapsedSec - cursor.elapsedSec) <= TIME_TOLERANCE_SEC)
    return cursor;
  return refitSongs(context, { ...cursor, elapsedSec }, cursor.songIndex + 1);
}

/** The song that follows, given the block's measured `elapsedSec`; null at the end of the run. */
export function chooseNextCursor(
  context: PlanContext,
  cursor: Cursor,
  elapsedSec: number,
): Cursor | null {
  if (
    Math.abs(elapsedSec - projectElapsedSec(context, cursor)) <=
    TIME_TOLERANCE_SEC
  ) {
    return projectNextCursor(context, cursor);
  }
  const next = advanceInBlock(context, cursor, elapsedSec);
  if (!next) return enterNextBlock(context, cursor);

  const withAnnouncedSong = refitSongs(context, next, next.songIndex + 1);
  return getCursorOverrunSec(context, withAnnouncedSong) <= ACCEPTED_OVERRUN_SEC
    ? withAnnouncedSong
    : refitSongs(context, withAnnouncedSong, next.songIndex);
}

/** Removes unavailable tracks from the songs that a random block has already drawn. */
export function dropUnavailableDraws(
  context: PlanContext,
  cursor: Cursor,
): Cursor {
  if (getPlanBlock(context.plan, cursor.blockIndex).drawMode === 'ordered')
    return cursor;
  const firstIndex = Math.max(cursor.songIndex + 1, cursor.cycleStartIndex);
  const order = cursor.order.filter(
    (track, index) => index < firstIndex || isTrackAvailable(context, track),
  );
  return order.length === cursor.order.length
    ? cursor
    : refitSongs(context, { ...cursor, order }, firstIndex);
}
