import { getCurrentEntry } from '../../playback/models/planning/runDraft';
import { getPlanBlock } from '../../playback/models/planning/runPlan';
import {
  canFinishBlock,
  getRunProgress,
} from '../../playback/models/runProgress';
import { isRunActive, type RunState } from '../../playback/models/runState';
import {
  extrapolateTimes,
  type ControlCommand,
  type WatchRun,
} from './watchProtocol';

/** Song titles have no length limit of their own, and a message has one. */
const MAX_TITLE_CODE_POINTS = 100;
const MAX_TIME_DRIFT_MS = 1000;

export function toWatchRun(run: RunState): WatchRun {
  const { plan, cursor, play, status } = run;
  const { endRule, endValue } = getPlanBlock(plan, cursor.blockIndex);
  const progress = getRunProgress(run, play.observedAtMs);
  const { title } = getCurrentEntry(run).track;
  return {
    runId: run.id,
    sessionName: plan.sessionName,
    status,
    isOffline: run.pauseReason === 'offline',
    blockIndex: cursor.blockIndex,
    blockCount: plan.blocks.length,
    blockName: getPlanBlock(plan, cursor.blockIndex).name,
    endRule,
    endValue,
    completedSongCount: progress.blockTrackCount,
    canFinish: canFinishBlock(run),
    songTitle: [...title].slice(0, MAX_TITLE_CODE_POINTS).join(''),
    isCounting: status === 'playing' && play.isAdvancing,
    anchorAtMs: Math.round(play.observedAtMs),
    elapsedMs: Math.round(progress.elapsedSec * 1000),
    blockElapsedMs: Math.round(progress.blockElapsedSec * 1000),
  };
}

/** Whether a watch that holds `previous` and counts by itself would not show `next`. */
export function hasRunChanged(
  previous: WatchRun | null,
  next: WatchRun | null,
): boolean {
  if (previous === null || next === null) return previous !== next;
  const { anchorAtMs, elapsedMs, blockElapsedMs } = next;
  const countedTimes = extrapolateTimes(previous, anchorAtMs);
  const previousAtAnchor = {
    ...previous,
    anchorAtMs,
    elapsedMs,
    blockElapsedMs,
  };
  return (
    JSON.stringify(previousAtAnchor) !== JSON.stringify(next) ||
    Math.abs(countedTimes.elapsedMs - elapsedMs) > MAX_TIME_DRIFT_MS ||
    Math.abs(countedTimes.blockElapsedMs - blockElapsedMs) > MAX_TIME_DRIFT_MS
  );
}

/** Whether `command` was meant for another run, or would end another block. */
export function isCommandStale(
  { action, runId, blockIndex }: ControlCommand,
  run: RunState | null,
): boolean {
  if (run?.id !== runId || !isRunActive(run)) return true;
  const isEndingBlock = action === 'nextBlock' || action === 'finish';
  return isEndingBlock && blockIndex !== run.cursor.blockIndex;
}
