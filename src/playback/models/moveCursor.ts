import { findPlayableBlockIndex } from './blockNeighbors';
import {
  getExpectedSec,
  isEndingReached,
  TIME_TOLERANCE_SEC,
} from './planning/blockTiming';
import {
  getBlockEntries,
  getCurrentEntry,
  hasPlayableTrack,
  isTrackAvailable,
  setBlockEntries,
  type Cursor,
  type RunEntry,
} from './planning/runDraft';
import { getPlanBlock, type PlanBlock } from './planning/runPlan';
import {
  discardUnfittingEntries,
  updateSchedule,
  updateScheduleFromBlockStart,
} from './planning/schedule';
import { getBlockElapsedSec } from './runProgress';
import { createCurrentPlay, type RunState } from './runState';
import { endRun, failRun, recordPlayIfStarted } from './runTransitions';

/** A larger overrun is no timing error, so the next block does not make up for it. */
const MAX_CARRIED_SEC = 5;

const isExactBlock = (block: PlanBlock): boolean =>
  block.endRule === 'duration' && block.isExact;

/** The measured `Cursor.elapsedSec`, or `expectedSec` while the two differ only by noise. */
function measureCursorTime(
  run: RunState,
  expectedSec: number,
  secondsSinceStart = 0,
): number {
  const measuredSec =
    getBlockElapsedSec(run) - run.visit.extraSec - secondsSinceStart;
  return Math.abs(measuredSec - expectedSec) <= TIME_TOLERANCE_SEC
    ? expectedSec
    : measuredSec;
}

/** Moves the cursor within its block to a time that the schedule did not expect. */
function rescheduleAt(run: RunState, cursor: Cursor): RunState {
  return updateSchedule(discardUnfittingEntries({ ...run, cursor }), run);
}

/** `run` is scheduled, and its cursor is on an entry that has not started. */
function startEntry(run: RunState): RunState {
  return {
    ...run,
    play: createCurrentPlay(
      getCurrentEntry(run).startSec,
      run.play.observedAtMs,
    ),
  };
}

/** Sets the cursor to the start of a new visit. Going back draws the blocks from there on again. */
function startVisit(
  run: RunState,
  blockIndex: number,
  carriedSec: number,
): RunState {
  const { cursor } = run;
  const schedule = run.schedule.map((entries, index) => {
    if (index === cursor.blockIndex && index < blockIndex)
      return entries.slice(0, cursor.entryIndex + 1);
    const isJumpedOver = index > cursor.blockIndex && index < blockIndex;
    const isRepeated = index >= blockIndex && index <= cursor.blockIndex;
    return isJumpedOver || isRepeated ? [] : entries;
  });
  return {
    ...run,
    schedule,
    cursor: {
      blockIndex,
      entryIndex: 0,
      elapsedSec: Math.abs(carriedSec) <= TIME_TOLERANCE_SEC ? 0 : carriedSec,
    },
    visit: { index: run.visit.index + 1, carriedSec, extraSec: 0 },
  };
}

/** The time by which the current block missed its exact ending, if the block at `blockIndex` makes up for it. */
function getCarriedSec(run: RunState, blockIndex: number): number {
  const block = getPlanBlock(run.plan, run.cursor.blockIndex);
  if (
    block.endRule !== 'duration' ||
    !block.isExact ||
    !isExactBlock(getPlanBlock(run.plan, blockIndex))
  )
    return 0;
  const overrunSec =
    getBlockElapsedSec(run) - run.visit.extraSec - block.endValue;
  return Math.abs(overrunSec) <= MAX_CARRIED_SEC ? overrunSec : 0;
}

/** Enters the first block from `firstIndex` on that has a playable track, or ends the run. Follows `recordPlay`. */
export function moveToBlock(run: RunState, firstIndex: number): RunState {
  const blockIndex = findPlayableBlockIndex(run, firstIndex);
  if (blockIndex === null) {
    const hasOnlyUnplayableTracks =
      run.playEvents.length > 0 &&
      run.playEvents.every(event => event.unavailable);
    return hasOnlyUnplayableTracks
      ? failRun(run, 'unplayableTracks')
      : endRun(run);
  }
  const passedOverBlockIndexes = [
    ...run.passedOverBlockIndexes,
    ...Array.from(
      { length: blockIndex - firstIndex },
      (_, offset) => firstIndex + offset,
    ),
  ];
  const carriedSec =
    blockIndex > run.cursor.blockIndex ? getCarriedSec(run, blockIndex) : 0;
  return startEntry(
    updateScheduleFromBlockStart(
      { ...startVisit(run, blockIndex, carriedSec), passedOverBlockIndexes },
      run,
    ),
  );
}

/** Applies the block's ending after the current entry. Follows `recordPlay`. */
export function moveToNextEntry(run: RunState): RunState {
  const { blockIndex, entryIndex } = run.cursor;
  if (!hasPlayableTrack(run, blockIndex)) {
    const passedOverBlockIndexes = [...run.passedOverBlockIndexes, blockIndex];
    return moveToBlock({ ...run, passedOverBlockIndexes }, blockIndex + 1);
  }
  const expectedSec =
    run.cursor.elapsedSec + getExpectedSec(run, getCurrentEntry(run));
  const elapsedSec = measureCursorTime(run, expectedSec);
  if (
    isEndingReached(
      getPlanBlock(run.plan, blockIndex),
      entryIndex + 1,
      elapsedSec,
    )
  )
    return moveToBlock(run, blockIndex + 1);

  // A track that has just failed is replaced in the next entry before that becomes current.
  const scheduled = isTrackAvailable(run, getCurrentEntry(run).track)
    ? run
    : updateSchedule(run);
  const moved = {
    ...scheduled,
    cursor: { blockIndex, entryIndex: entryIndex + 1, elapsedSec },
  };
  return startEntry(
    updateSchedule(
      elapsedSec === expectedSec ? moved : discardUnfittingEntries(moved),
      run,
    ),
  );
}

/** Moves to `entry`, which the player went on to unobserved, whatever the rules say. Follows `recordPlay`. */
export function followEntry(run: RunState, entry: RunEntry): RunState {
  const { blockIndex, entryIndex } = entry;
  const elapsedSec =
    run.cursor.elapsedSec + getExpectedSec(run, getCurrentEntry(run));
  const moved: RunState =
    blockIndex === run.cursor.blockIndex
      ? { ...run, cursor: { blockIndex, entryIndex, elapsedSec } }
      : startVisit(run, blockIndex, getCarriedSec(run, blockIndex));
  const entries = getBlockEntries(moved, blockIndex);
  // After a refused edit, the player holds other entries than the schedule.
  const isScheduled = entries[entryIndex]?.key === entry.key;
  return startEntry(
    isScheduled
      ? moved
      : setBlockEntries(moved, blockIndex, [
          ...entries.slice(0, entryIndex),
          entry,
        ]),
  );
}

/** Schedules the rest of the run again if the time that the block has really played differs from the cursor's. */
export function correctCursorTime(run: RunState): RunState {
  const secondsSinceStart =
    run.play.positionSec - getCurrentEntry(run).startSec;
  const elapsedSec = measureCursorTime(
    run,
    run.cursor.elapsedSec,
    secondsSinceStart,
  );
  if (elapsedSec === run.cursor.elapsedSec) return run;
  return rescheduleAt(run, { ...run.cursor, elapsedSec });
}

export function restartEntry(run: RunState): RunState {
  return correctCursorTime({
    ...run,
    play: {
      ...run.play,
      positionSec: getCurrentEntry(run).startSec,
      isAdvancing: false,
    },
    seekCount: run.seekCount + 1,
  });
}

/** The entries of the current block before the current one that can play. */
export function listEarlierEntries(run: RunState): RunEntry[] {
  return getBlockEntries(run, run.cursor.blockIndex)
    .slice(0, run.cursor.entryIndex)
    .filter(({ track }) => isTrackAvailable(run, track));
}

/** Records the current play as skipped, and returns to `entry` of the same block. */
export function moveToEarlierEntry(
  run: RunState,
  { blockIndex, entryIndex }: RunEntry,
): RunState {
  const recorded = recordPlayIfStarted(run, { skipped: true });
  const elapsedSec = getBlockElapsedSec(recorded) - run.visit.extraSec;
  return startEntry(
    rescheduleAt(recorded, { blockIndex, entryIndex, elapsedSec }),
  );
}
