import type { Track } from '../../services/musicProvider';
import type { SlicedTask } from '../../utils/timeSlices';
import { getTrackLengthSec } from '../../services/trackLength';
import {
  getEnding,
  getPlanBlock,
  type PlanBlock,
  type RunPlan,
} from './runPlan';
import { createSeededRandom } from '../../utils/seededRandom';
import { fitTracksToDuration, shuffleTracks } from './trackOrder';

export const FADE_SEC = 3;
const MAX_OVERRUN_SEC = 60;

/** A position in a plan. With a `PlanContext`, it determines every later song. */
export interface Cursor {
  blockIndex: number;
  /** The block's songs so far, followed by the rest of the latest cycle. */
  order: Track[];
  /** Index in `order` at which the latest cycle starts. */
  cycleStartIndex: number;
  /** Index of the current song in `order`, and so the count of finished songs. */
  songIndex: number;
  /** The block's playing time at position 0 of the current song. */
  elapsedSec: number;
}

export interface PlanContext {
  plan: RunPlan;
  /** Tracks that the player failed to play during this run. */
  unavailableTrackIds: readonly string[];
}

export function isTrackAvailable(context: PlanContext, track: Track): boolean {
  return track.playable && !context.unavailableTrackIds.includes(track.id);
}

export function getCursorTrack({ order, songIndex }: Cursor): Track {
  const track = order[songIndex];
  if (!track)
    throw new RangeError(
      `songIndex must be below ${order.length}, received ${songIndex}`,
    );
  return track;
}

/** Seconds until a Duration block's time is reached; null for other endings. */
export function getRemainingSec(
  plan: RunPlan,
  { blockIndex, elapsedSec }: Cursor,
): number | null {
  const { endRule, endValue } = getEnding(plan, blockIndex);
  return endRule === 'duration' && endValue !== null
    ? Math.max(0, endValue - elapsedSec)
    : null;
}

/** The position at which the current song has faded out; null if it plays in full. */
export function getEndTimeSec(plan: RunPlan, cursor: Cursor): number | null {
  const remainingSec = getRemainingSec(plan, cursor);
  if (remainingSec === null) return null;
  const overrunSec = getTrackLengthSec(getCursorTrack(cursor)) - remainingSec;
  return overrunSec > MAX_OVERRUN_SEC ? remainingSec + FADE_SEC : null;
}

export function getSongLengthSec(plan: RunPlan, cursor: Cursor): number {
  return (
    getEndTimeSec(plan, cursor) ?? getTrackLengthSec(getCursorTrack(cursor))
  );
}

function drawCycle(context: PlanContext, cursor: Cursor): Track[] {
  const { drawMode, tracks } = getPlanBlock(context.plan, cursor.blockIndex);
  if (drawMode === 'ordered') return tracks;

  const availableTracks = tracks.filter(track =>
    isTrackAvailable(context, track),
  );
  const candidates = availableTracks.length > 0 ? availableTracks : tracks;
  const random = createSeededRandom(
    context.plan.seed,
    cursor.blockIndex,
    cursor.songIndex,
  );
  if (drawMode === 'independent') {
    const drawnIndex = Math.floor(random() * candidates.length);
    return candidates.slice(drawnIndex, drawnIndex + 1);
  }

  const previousTrackId = cursor.order[cursor.songIndex - 1]?.id;
  const remainingSec = getRemainingSec(context.plan, cursor);
  return remainingSec === null
    ? shuffleTracks(candidates, random, previousTrackId)
    : fitTracksToDuration(candidates, remainingSec, random, previousTrackId);
}

function appendCycle(context: PlanContext, cursor: Cursor): Cursor {
  return {
    ...cursor,
    order: cursor.order.concat(drawCycle(context, cursor)),
    cycleStartIndex: cursor.order.length,
  };
}

// Each song change plans up to 50 blocks ahead, and shuffling all of them again exceeds a frame.
const firstCursorsByBlock = new WeakMap<
  PlanBlock,
  { cursor: Cursor; unavailableTrackIds: readonly string[] }
>();

export function enterBlock(context: PlanContext, blockIndex: number): Cursor {
  const { plan, unavailableTrackIds } = context;
  const block = getPlanBlock(plan, blockIndex);
  const cached = firstCursorsByBlock.get(block);
  if (cached?.unavailableTrackIds === unavailableTrackIds) return cached.cursor;

  const cursor = appendCycle(context, {
    blockIndex,
    order: [],
    cycleStartIndex: 0,
    songIndex: 0,
    elapsedSec: 0,
  });
  firstCursorsByBlock.set(block, { cursor, unavailableTrackIds });
  return cursor;
}

/** Draws each block's first cycle ahead of time, so that `enterBlock` returns at once. */
export function* prepareBlocks(context: PlanContext): SlicedTask<void> {
  for (const blockIndex of context.plan.blocks.keys()) {
    enterBlock(context, blockIndex);
    yield;
  }
}

/** Null after the last block. */
export function enterNextBlock(
  context: PlanContext,
  { blockIndex }: Cursor,
): Cursor | null {
  return blockIndex + 1 < context.plan.blocks.length
    ? enterBlock(context, blockIndex + 1)
    : null;
}

/** The next song of the same block, or null if the block ends. `elapsedSec` includes the current song. */
export function advanceInBlock(
  context: PlanContext,
  cursor: Cursor,
  elapsedSec: number,
): Cursor | null {
  const { endRule, endValue } = getEnding(context.plan, cursor.blockIndex);
  const next = { ...cursor, songIndex: cursor.songIndex + 1, elapsedSec };
  const isCountReached = endRule === 'songCount' && next.songIndex === endValue;
  if (isCountReached || getRemainingSec(context.plan, next) === 0) return null;
  return next.songIndex < next.order.length ? next : appendCycle(context, next);
}

/** The block's playing time after the current song, if nobody interferes. */
export function projectElapsedSec(
  context: PlanContext,
  cursor: Cursor,
): number {
  const isAvailable = isTrackAvailable(context, getCursorTrack(cursor));
  return (
    cursor.elapsedSec +
    (isAvailable ? getSongLengthSec(context.plan, cursor) : 0)
  );
}

/** The song that follows if nobody interferes; null at the end of the run. */
export function projectNextCursor(
  context: PlanContext,
  cursor: Cursor,
): Cursor | null {
  return (
    advanceInBlock(context, cursor, projectElapsedSec(context, cursor)) ??
    enterNextBlock(context, cursor)
  );
}
