import type { PlayEvent } from '../../history/models/runRecord';
import { FADE_SEC, getEndTimeSec, getSongLengthSec } from './cursor';
import { getEnding, getPlanBlock } from './runPlan';
import type { RunState } from './runState';

export interface RunProgress {
  /** Playing time of the whole run. */
  elapsedSec: number;
  blockElapsedSec: number;
  /** Time left in a Duration block, never below 0; null for other endings. */
  blockRemainingSec: number | null;
  /** Songs finished or skipped in the block. */
  blockSongCount: number;
  /** From 0 to 1. An open-ended block is measured against its estimate. */
  blockFraction: number;
  /** From 0 to 1, with blocks weighted by their estimates. */
  runFraction: number;
  positionSec: number;
  /** The song's duration, or the position at which it will have faded out. */
  songLengthSec: number;
}

function sumPlayedSec(playEvents: PlayEvent[]): number {
  return playEvents.reduce((sum, playEvent) => sum + playEvent.playedSec, 0);
}

function getFraction(part: number, whole: number): number {
  return whole > 0 ? Math.min(1, part / whole) : 0;
}

/** The block's playing time, as last observed. */
export function getBlockElapsedSec({
  playEvents,
  cursor,
  song,
}: RunState): number {
  return (
    sumPlayedSec(
      playEvents.filter(({ blockIndex }) => blockIndex === cursor.blockIndex),
    ) + song.playedSec
  );
}

/** Playing time since the last observation. It stops at the song's end, where the next observation is due. */
export function getUnobservedSec(
  { plan, cursor, song, status }: RunState,
  nowMs: number,
): number {
  if (status !== 'playing' || !song.isAdvancing) return 0;
  const songRemainingSec = getSongLengthSec(plan, cursor) - song.positionSec;
  return Math.max(
    0,
    Math.min((nowMs - song.observedAtMs) / 1000, songRemainingSec),
  );
}

export function getRunProgress(run: RunState, nowMs: number): RunProgress {
  const { plan, cursor, song } = run;
  const { endRule, endValue } = getEnding(plan, cursor.blockIndex);
  const { estimatedSec } = getPlanBlock(plan, cursor.blockIndex);
  const unobservedSec = getUnobservedSec(run, nowMs);
  const positionSec = song.positionSec + unobservedSec;
  const songLengthSec = getSongLengthSec(plan, cursor);
  const blockElapsedSec = getBlockElapsedSec(run) + unobservedSec;
  const blockFraction =
    endRule === 'songCount'
      ? getFraction(
          cursor.songIndex + getFraction(positionSec, songLengthSec),
          endValue ?? 0,
        )
      : getFraction(blockElapsedSec, estimatedSec);
  const sumEstimatedSec = (blockCount: number): number =>
    plan.blocks
      .slice(0, blockCount)
      .reduce((sum, block) => sum + block.estimatedSec, 0);

  return {
    elapsedSec: sumPlayedSec(run.playEvents) + song.playedSec + unobservedSec,
    blockElapsedSec,
    blockRemainingSec:
      endRule === 'duration'
        ? Math.max(0, (endValue ?? 0) - blockElapsedSec)
        : null,
    blockSongCount: cursor.songIndex,
    blockFraction,
    runFraction: getFraction(
      sumEstimatedSec(cursor.blockIndex) + blockFraction * estimatedSec,
      sumEstimatedSec(plan.blocks.length),
    ),
    positionSec,
    songLengthSec,
  };
}

export function canFinishBlock({ plan, cursor }: RunState): boolean {
  return getEnding(plan, cursor.blockIndex).endRule === 'finishSignal';
}

/** Seconds from the last observation to the start of the fade: at most 0 during it, and null without one. */
export function getSecondsUntilFade({
  plan,
  cursor,
  song,
  status,
}: RunState): number | null {
  const endTimeSec = getEndTimeSec(plan, cursor);
  if (endTimeSec === null || status !== 'playing' || !song.isAdvancing)
    return null;
  return endTimeSec - FADE_SEC - song.positionSec;
}
