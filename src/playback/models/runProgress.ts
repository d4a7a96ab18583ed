import { isOvertimeBlock } from '../../history/models/runBlocks';
import { sumPlayedSec } from '../../history/models/visits';
import { getEntryEndSec } from '../../services/trackLength';
import { OPEN_ENDED_SEGMENT_SEC } from '../../sessions/models/profile';
import type { IntervalTimer } from '../../sessions/models/session';
import { FADE_SEC, getExpectedSec } from './planning/blockTiming';
import { MAX_LOOKAHEAD_COUNT } from './planning/fillBlock';
import {
  getBlockEntries,
  getCurrentEntry,
  type RunEntry,
} from './planning/runDraft';
import { getPlanBlock } from './planning/runPlan';
import { isRunActive, type RunState } from './runState';

export const UNDO_TIMEOUT_MS = 10_000;

export interface IntervalProgress {
  phase: 'work' | 'rest';
  /** From 1. */
  number: number;
  count: number;
  /** The time left in this phase. */
  remainingSec: number;
}

export interface RunProgress {
  /** Playing time of the whole run. */
  elapsedSec: number;
  blockElapsedSec: number;
  /** A Duration block's time, with the added minutes; null for other endings. */
  blockTargetSec: number | null;
  /** Time left of `blockTargetSec`, never below 0. The last track can play on after it. */
  blockRemainingSec: number | null;
  /** Tracks finished or skipped in the block. */
  blockTrackCount: number;
  /** From 0 to 1. An open-ended block is measured against its width in the effort profile. */
  blockFraction: number;
  /** Null in a block without an interval timer. */
  interval: IntervalProgress | null;
  positionSec: number;
  /** The track's duration, or the position at which it is cut. */
  endSec: number;
}

/** The end of a block that the schedule predicts. */
interface BlockEnd {
  blockIndex: number;
  /** Playing time from the last observation. */
  remainingSec: number;
}

function getFraction(part: number, whole: number): number {
  return whole > 0 ? Math.min(1, Math.max(0, part / whole)) : 0;
}

/** The time that counts toward the block's ending, as last observed. */
export function getBlockElapsedSec({
  playEvents,
  play,
  visit,
}: RunState): number {
  return (
    visit.carriedSec +
    sumPlayedSec(
      playEvents.filter(({ visitIndex }) => visitIndex === visit.index),
    ) +
    play.playedSec
  );
}

export function getUnplayedSec(run: RunState): number {
  return Math.max(
    0,
    getEntryEndSec(getCurrentEntry(run)) - run.play.positionSec,
  );
}

/** Playing time since the last observation. It stops at the entry's end, where the next observation is due. */
export function getUnobservedSec(run: RunState, nowMs: number): number {
  if (run.status !== 'playing' || !run.play.isAdvancing) return 0;
  return Math.max(
    0,
    Math.min((nowMs - run.play.observedAtMs) / 1000, getUnplayedSec(run)),
  );
}

function sumExpectedSec(run: RunState, entries: readonly RunEntry[]): number {
  return entries.reduce((sum, entry) => sum + getExpectedSec(run, entry), 0);
}

/** The time of a Duration block that follows its last entry, if the schedule stops at `MAX_LOOKAHEAD_COUNT`. */
function getUnscheduledSec(run: RunState, blockIndex: number): number {
  const block = getPlanBlock(run.plan, blockIndex);
  const { entryIndex, elapsedSec } =
    blockIndex === run.cursor.blockIndex
      ? run.cursor
      : { entryIndex: 0, elapsedSec: 0 };
  const entries = getBlockEntries(run, blockIndex).slice(entryIndex);
  if (block.endRule !== 'duration' || entries.length < MAX_LOOKAHEAD_COUNT)
    return 0;
  return Math.max(
    0,
    block.endValue - elapsedSec - sumExpectedSec(run, entries),
  );
}

/** The ends of the current block and of those after it, up to `maxCount` or the first open-ended block. */
export function listBlockEnds(run: RunState, maxCount = Infinity): BlockEnd[] {
  const { cursor, plan } = run;
  const blockEnds: BlockEnd[] = [];
  let remainingSec = getUnplayedSec(run);
  for (
    let blockIndex = cursor.blockIndex;
    blockIndex < plan.blocks.length && blockEnds.length < maxCount;
    blockIndex += 1
  ) {
    const entries = getBlockEntries(run, blockIndex);
    if (entries.length === 0) continue;
    if (getPlanBlock(plan, blockIndex).endValue === null) break;
    remainingSec += sumExpectedSec(
      run,
      blockIndex === cursor.blockIndex
        ? entries.slice(cursor.entryIndex + 1)
        : entries,
    );
    remainingSec += getUnscheduledSec(run, blockIndex);
    blockEnds.push({ blockIndex, remainingSec });
  }
  return blockEnds;
}

/** Playing time until the session's last block ends; null while an open-ended block lies before that. */
export function getSessionRemainingSec(
  run: RunState,
  nowMs: number,
): number | null {
  const hasOpenEndedBlock = run.plan.blocks
    .slice(run.cursor.blockIndex)
    .some(block => block.endValue === null && !isOvertimeBlock(block));
  const lastEnd = hasOpenEndedBlock ? undefined : listBlockEnds(run).at(-1);
  return lastEnd ? lastEnd.remainingSec - getUnobservedSec(run, nowMs) : null;
}

export function getIntervalProgress(
  { workSec, restSec }: IntervalTimer,
  elapsedSec: number,
  targetSec: number,
): IntervalProgress {
  const intervalSec = workSec + restSec;
  const count = Math.ceil(targetSec / intervalSec);
  const index = Math.min(
    count - 1,
    Math.floor(Math.max(0, elapsedSec) / intervalSec),
  );
  const workEndSec = index * intervalSec + workSec;
  const phase =
    elapsedSec < workEndSec || workEndSec >= targetSec ? 'work' : 'rest';
  const phaseEndSec = Math.min(
    targetSec,
    phase === 'work' ? workEndSec : workEndSec + restSec,
  );
  return {
    phase,
    number: index + 1,
    count,
    remainingSec: Math.max(0, phaseEndSec - elapsedSec),
  };
}

export function getRunProgress(run: RunState, nowMs: number): RunProgress {
  const { cursor, play } = run;
  const block = getPlanBlock(run.plan, cursor.blockIndex);
  const entry = getCurrentEntry(run);
  const unobservedSec = getUnobservedSec(run, nowMs);
  const positionSec = play.positionSec + unobservedSec;
  const endSec = getEntryEndSec(entry);
  const blockElapsedSec = Math.max(0, getBlockElapsedSec(run) + unobservedSec);
  const targetSec =
    block.endRule === 'duration' ? block.endValue + run.visit.extraSec : null;
  const intervalTimer =
    block.endRule === 'duration' ? block.intervalTimer : null;
  const entryFraction = getFraction(
    positionSec - entry.startSec,
    endSec - entry.startSec,
  );

  return {
    elapsedSec: sumPlayedSec(run.playEvents) + play.playedSec + unobservedSec,
    blockElapsedSec,
    blockTargetSec: targetSec,
    blockRemainingSec:
      targetSec === null ? null : Math.max(0, targetSec - blockElapsedSec),
    blockTrackCount: cursor.entryIndex,
    blockFraction:
      block.endRule === 'songCount'
        ? getFraction(cursor.entryIndex + entryFraction, block.endValue)
        : getFraction(blockElapsedSec, targetSec ?? OPEN_ENDED_SEGMENT_SEC),
    interval:
      intervalTimer && targetSec !== null
        ? getIntervalProgress(intervalTimer, blockElapsedSec, targetSec)
        : null,
    positionSec,
    endSec,
  };
}

export function canFinishBlock({ plan, cursor }: RunState): boolean {
  return getPlanBlock(plan, cursor.blockIndex).endRule === 'finishSignal';
}

export function canUndo(run: RunState, nowMs: number): boolean {
  const ageMs = nowMs - (run.undoPoint?.createdAtMs ?? Infinity);
  return isRunActive(run) && ageMs >= 0 && ageMs < UNDO_TIMEOUT_MS;
}

/** Seconds from the last observation to the start of the fade: at most 0 during it, and null without one. */
export function getSecondsUntilFade(run: RunState): number | null {
  const { endSec } = getCurrentEntry(run);
  if (endSec === null || run.status !== 'playing' || !run.play.isAdvancing)
    return null;
  return endSec - FADE_SEC - run.play.positionSec;
}
