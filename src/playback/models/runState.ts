import {
  runBlockSchema,
  type FailureReason,
  type PlayEvent,
  type RunRecord,
} from '../../history/models/runRecord';
import { enterBlock, type Cursor, type PlanContext } from './cursor';
import type { RunPlan } from './runPlan';

export type RunStatus = 'preparing' | 'playing' | 'paused' | 'ended' | 'failed';

/** Why a run is paused although nobody pressed pause. `play` continues it in every case. */
export type PauseReason =
  'offline' | 'terminated' | 'externalTrack' | 'playerError';

export type RunCommand =
  | { action: 'play' | 'pause' | 'skip' | 'previous' | 'end' }
  /** `blockIndex` is the block that the user saw, so a double press advances once. */
  | { action: 'nextBlock' | 'finish'; blockIndex: number };

/** The current song, as last observed in the player. */
export interface SongState {
  /** Null until the player has started it. */
  startedAt: number | null;
  observedAtMs: number;
  positionSec: number;
  /** Playing time, which differs from `positionSec` after a restart or seek. */
  playedSec: number;
  /** The part of `playedSec` that the player's own count lacks after a reload. */
  carriedSec: number;
  /** The player was playing it at `observedAtMs`. False while it loads. */
  isAdvancing: boolean;
}

/** What the player holds. */
export interface PlayerQueue {
  keys: string[];
  currentIndex: number;
  isPlaying: boolean;
}

export interface RunState extends PlanContext {
  id: string;
  startedAt: number;
  status: RunStatus;
  pauseReason: PauseReason | null;
  failureReason: FailureReason | null;
  cursor: Cursor;
  song: SongState;
  /** The finished songs. */
  playEvents: PlayEvent[];
  /** Null while the player does not hold this run. */
  queue: PlayerQueue | null;
  /** Increases with each queue load, to keep entry keys unique. */
  loadCount: number;
}

export function createSongState(observedAtMs: number): SongState {
  return {
    startedAt: null,
    observedAtMs,
    positionSec: 0,
    playedSec: 0,
    carriedSec: 0,
    isAdvancing: false,
  };
}

export function createRunState(
  id: string,
  plan: RunPlan,
  nowMs: number,
): RunState {
  const context = { plan, unavailableTrackIds: [] };
  return {
    ...context,
    id,
    startedAt: nowMs,
    status: 'preparing',
    pauseReason: null,
    failureReason: null,
    cursor: enterBlock(context, 0),
    song: createSongState(nowMs),
    playEvents: [],
    queue: null,
    loadCount: 0,
  };
}

export function isRunActive(run: RunState | null): boolean {
  return run !== null && run.status !== 'ended' && run.status !== 'failed';
}

/** `run` must have ended or failed. */
export function createRunRecord(run: RunState): RunRecord {
  return {
    id: run.id,
    sessionId: run.plan.sessionId,
    sessionName: run.plan.sessionName,
    startedAt: run.startedAt,
    endedAt: Math.round(run.song.observedAtMs),
    state: run.status === 'failed' ? 'failed' : 'ended',
    failureReason: run.failureReason,
    currentBlockIndex: run.cursor.blockIndex,
    replayOfRunId: run.plan.replayOfRunId,
    blocks: run.plan.blocks.map(block => runBlockSchema.parse(block)),
    isStarred: false,
    playEvents: run.playEvents,
  };
}
