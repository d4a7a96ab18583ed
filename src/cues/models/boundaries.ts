import { getBlockEntries } from '../../playback/models/planning/runDraft';
import { getPlanBlock } from '../../playback/models/planning/runPlan';
import {
  getBlockElapsedSec,
  getIntervalProgress,
  getUnobservedSec,
  listBlockEnds,
  type IntervalProgress,
} from '../../playback/models/runProgress';
import { isRunActive, type RunState } from '../../playback/models/runState';
import type { IntervalTimer } from '../../sessions/models/session';
import {
  createBlockSegment,
  createEndSegment,
  createIntervalSegment,
  getPhaseIndex,
  type Segment,
} from './segment';

/** What identifies a segment. */
type SegmentStart = Pick<Segment, 'blockIndex' | 'interval'>;

/** A change that comes by itself, and the segment that starts with it. */
interface BoundaryTime extends SegmentStart {
  /** Playing time until the boundary. */
  remainingSec: number;
  /** A timer ends the segment before it, and not the end of a track. */
  isExact: boolean;
}

interface CurrentSegment extends Segment {
  /** The index of the work or rest phase in its block; 0 without an interval timer. */
  phaseIndex: number;
  /** Playing time since the run entered the segment. */
  elapsedSec: number;
}

interface BlockTimer extends IntervalTimer {
  targetSec: number;
}

function getBlockTimer(run: RunState, blockIndex: number): BlockTimer | null {
  const block = getPlanBlock(run.plan, blockIndex);
  if (block.endRule !== 'duration' || !block.intervalTimer) return null;
  const extraSec =
    blockIndex === run.cursor.blockIndex ? run.visit.extraSec : 0;
  return { ...block.intervalTimer, targetSec: block.endValue + extraSec };
}

function getPhaseStartSec(timer: BlockTimer, phaseIndex: number): number {
  return (
    Math.floor(phaseIndex / 2) * (timer.workSec + timer.restSec) +
    (phaseIndex % 2) * timer.workSec
  );
}

function getInterval(timer: BlockTimer, elapsedSec: number): IntervalProgress {
  return getIntervalProgress(timer, elapsedSec, timer.targetSec);
}

function getPhaseStart(
  run: RunState,
  blockIndex: number,
  phaseIndex: number,
): SegmentStart {
  const timer = getBlockTimer(run, blockIndex);
  const interval =
    timer && getInterval(timer, getPhaseStartSec(timer, phaseIndex));
  return { blockIndex, interval };
}

function getStartAfterBlock(run: RunState, blockIndex: number): SegmentStart {
  for (let index = blockIndex + 1; index < run.schedule.length; index += 1)
    if (getBlockEntries(run, index).length > 0)
      return getPhaseStart(run, index, 0);
  return { blockIndex: null, interval: null };
}

function getSegment(
  { plan }: RunState,
  { blockIndex, interval }: SegmentStart,
): Segment {
  if (blockIndex === null) return createEndSegment(plan.sessionName);
  const block = getPlanBlock(plan, blockIndex);
  return interval
    ? createIntervalSegment(block, blockIndex, interval)
    : createBlockSegment(block, blockIndex);
}

/** The first segment of the next block that has something to play, or else the end. */
export function getSegmentAfterBlock(
  run: RunState,
  blockIndex: number,
): Segment {
  return getSegment(run, getStartAfterBlock(run, blockIndex));
}

export function getCurrentSegment(
  run: RunState,
  nowMs: number,
): CurrentSegment {
  const { blockIndex } = run.cursor;
  const blockElapsedSec =
    getBlockElapsedSec(run) + getUnobservedSec(run, nowMs);
  const timer = getBlockTimer(run, blockIndex);
  const phaseIndex = getPhaseIndex(
    timer && getInterval(timer, blockElapsedSec),
  );
  const startSec =
    timer && phaseIndex > 0
      ? getPhaseStartSec(timer, phaseIndex)
      : run.visit.carriedSec;
  return {
    ...getSegment(run, getPhaseStart(run, blockIndex, phaseIndex)),
    phaseIndex,
    elapsedSec: blockElapsedSec - startSec,
  };
}

/** The phases of a block's interval timer that start after the block's `elapsedSec`, timed from there. */
function listPhaseBoundaries(
  run: RunState,
  blockIndex: number,
  elapsedSec: number,
  maxCount: number,
): BoundaryTime[] {
  const timer = getBlockTimer(run, blockIndex);
  if (!timer) return [];
  const firstIndex = getPhaseIndex(getInterval(timer, elapsedSec)) + 1;
  const lastIndex = getPhaseIndex(getInterval(timer, timer.targetSec));
  const length = Math.min(maxCount, lastIndex - firstIndex + 1);
  return Array.from({ length }, (_, offset) => ({
    ...getPhaseStart(run, blockIndex, firstIndex + offset),
    remainingSec: getPhaseStartSec(timer, firstIndex + offset) - elapsedSec,
    isExact: true,
  }));
}

/** The library lists an unknown duration as 0, and the schedule only assumes a length for such a track. */
function hasUnknownLength(run: RunState, blockIndex: number): boolean {
  const { cursor } = run;
  return getBlockEntries(run, blockIndex)
    .slice(blockIndex === cursor.blockIndex ? cursor.entryIndex : 0)
    .some(({ endSec, track }) => endSec === null && track.durationSec === 0);
}

/**
 * The next `maxCount` boundaries that the run reaches without the user, in
 * order. The list stops at the start of an open-ended block.
 */
export function listBoundaryTimes(
  run: RunState,
  nowMs: number,
  maxCount: number,
): BoundaryTime[] {
  if (!isRunActive(run)) return [];
  const unobservedSec = getUnobservedSec(run, nowMs);
  const boundaries: BoundaryTime[] = [];
  let blockElapsedSec = getBlockElapsedSec(run) + unobservedSec;
  let untilBlockSec = 0;

  for (const { blockIndex, remainingSec } of listBlockEnds(run, maxCount)) {
    const freeCount = maxCount - boundaries.length;
    if (freeCount <= 0) break;
    const block = getPlanBlock(run.plan, blockIndex);
    const isExact = block.endRule === 'duration' && block.isExact;
    if (!isExact && hasUnknownLength(run, blockIndex)) break;

    boundaries.push(
      ...listPhaseBoundaries(run, blockIndex, blockElapsedSec, freeCount).map(
        phase => ({
          ...phase,
          remainingSec: untilBlockSec + phase.remainingSec,
        }),
      ),
    );
    blockElapsedSec = 0;
    untilBlockSec = remainingSec - unobservedSec;
    boundaries.push({
      ...getStartAfterBlock(run, blockIndex),
      remainingSec: untilBlockSec,
      isExact,
    });
  }
  return boundaries.slice(0, maxCount);
}

/** `listBoundaryTimes`, each with the texts of its segment. */
export function listBoundaries(
  run: RunState,
  nowMs: number,
  maxCount: number,
): (BoundaryTime & Segment)[] {
  return listBoundaryTimes(run, nowMs, maxCount).map(boundary => ({
    ...boundary,
    ...getSegment(run, boundary),
  }));
}
