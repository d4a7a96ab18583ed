import { isOvertimeBlock } from '../history/models/runBlocks';
import { TIME_TOLERANCE_SEC } from '../playback/models/planning/blockTiming';
import { getPlanBlock } from '../playback/models/planning/runPlan';
import { getRunProgress } from '../playback/models/runProgress';
import { isRunActive, type RunState } from '../playback/models/runState';
import type { CancelTimeout } from '../utils/clock';
import type { CueDependencies } from './cueDependencies';
import { createCuePlayer } from './cuePlayer';
import {
  getCurrentSegment,
  getSegmentAfterBlock,
  listBoundaryTimes,
} from './models/boundaries';
import {
  createEndSegment,
  formatReturnText,
  type Segment,
} from './models/segment';

const TICK_COUNT = 3;
/** The store publishes a playing run every 5 s. An older one dates from before a suspension. */
const MAX_RUN_AGE_MS = 7000;
const MIN_TIMER_DELAY_MS = 20;

interface CueScheduler {
  /** Call with each published run. */
  handleRunChange(run: RunState | null, previousRun: RunState | null): void;
  stop(): void;
}

interface CuedPosition {
  runId: string;
  visitIndex: number;
  phaseIndex: number;
}

/** False for a run that was ended before its last block, or after the cue for Overtime. */
function hasReachedEnd(run: RunState): boolean {
  const { blockIndex } = run.cursor;
  return (
    run.status === 'ended' &&
    !isOvertimeBlock(getPlanBlock(run.plan, blockIndex)) &&
    getSegmentAfterBlock(run, blockIndex).kind === 'end'
  );
}

/**
 * Plays a cue whenever the run is in another segment than at the last cue. Each
 * published run cancels the timer, so no cue comes from an outdated run.
 */
export function createCueScheduler(
  dependencies: CueDependencies,
): CueScheduler {
  const { clock } = dependencies.services;
  const player = createCuePlayer(dependencies);
  let cuedPosition: CuedPosition | null = null;
  /** The whole seconds that were left at the last tick. */
  let lastTickSec = Infinity;
  let cancelTimer: CancelTimeout | undefined;

  function playSegment(run: RunState, segment: Segment, dueAtMs: number): void {
    player.playCue({
      tone: segment.kind,
      text: segment.spokenText,
      isSpoken: run.plan.cueMode === 'voice',
      dueAtMs,
    });
  }

  function cueCurrentSegment(run: RunState, nowMs: number): void {
    const segment = getCurrentSegment(run, nowMs);
    const { phaseIndex } = segment;
    const visitIndex = run.visit.index;
    const previous = cuedPosition?.runId === run.id ? cuedPosition : null;
    // An observation can move the position back across a boundary by a fraction of a second.
    if (
      previous?.visitIndex === visitIndex &&
      phaseIndex <= previous.phaseIndex
    )
      return;
    cuedPosition = { runId: run.id, visitIndex, phaseIndex };
    lastTickSec = Infinity;

    // After Undo or Resume, the music is about to start in the middle of a segment.
    const isReturn =
      !run.play.isAdvancing && segment.elapsedSec > TIME_TOLERANCE_SEC;
    if (!isReturn)
      return playSegment(run, segment, nowMs - segment.elapsedSec * 1000);
    const spokenText = formatReturnText(
      getPlanBlock(run.plan, run.cursor.blockIndex),
      getRunProgress(run, nowMs),
    );
    playSegment(run, { ...segment, spokenText }, nowMs);
  }

  /** Plays the tick that is due before an exact boundary, and sets the timer for the next tick or the boundary. */
  function updateCountdown(run: RunState, nowMs: number): void {
    const [boundary] = listBoundaryTimes(run, nowMs, 1);
    if (!boundary?.isExact || boundary.remainingSec <= 0) return;
    const { remainingSec } = boundary;
    const wholeSec = Math.ceil(remainingSec);
    if (wholeSec > TICK_COUNT + 1) lastTickSec = Infinity;
    if (wholeSec <= TICK_COUNT && wholeSec < lastTickSec) {
      lastTickSec = wholeSec;
      player.playTick(nowMs - (wholeSec - remainingSec) * 1000);
    }
    const delaySec = remainingSec - Math.min(TICK_COUNT, wholeSec - 1);
    cancelTimer = clock.setTimeout(
      () => updateCues(run),
      Math.max(MIN_TIMER_DELAY_MS, Math.ceil(delaySec * 1000)),
    );
  }

  function updateCues(run: RunState): void {
    const nowMs = clock.getNowMs();
    const { isAdvancing, observedAtMs } = run.play;
    if (isAdvancing && nowMs - observedAtMs > MAX_RUN_AGE_MS) return;
    cueCurrentSegment(run, nowMs);
    if (isAdvancing) updateCountdown(run, nowMs);
  }

  return {
    handleRunChange(run, previousRun) {
      cancelTimer?.();
      if (run === null) return player.stopCue();
      if (run.plan.cueMode === 'off') return;
      if (run.status === 'playing') return updateCues(run);
      if (isRunActive(run) || previousRun?.status !== 'playing') return;
      if (!hasReachedEnd(run)) return player.stopCue();
      const segment = createEndSegment(run.plan.sessionName);
      playSegment(run, segment, run.play.observedAtMs);
    },
    stop() {
      cancelTimer?.();
      player.stopCue();
    },
  };
}
