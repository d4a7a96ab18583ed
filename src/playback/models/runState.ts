import { isOvertimeBlock } from '../../history/models/runBlocks';
import type {
  FailureReason,
  PlayEvent,
  RunRecord,
} from '../../history/models/runRecord';
import { sumPlayedSec } from '../../history/models/visits';
import type { EntryPosition, RunDraft, RunEntry } from './planning/runDraft';

export const runStatuses = [
  'preparing',
  'playing',
  'paused',
  'ended',
  'failed',
] as const;

export type RunStatus = (typeof runStatuses)[number];

/** Why a run is paused although nobody pressed pause. `play` continues it in every case. */
export const pauseReasons = [
  'offline',
  'terminated',
  'externalTrack',
  'playerError',
  /** The player ran out of entries while the app was suspended. */
  'stoppedInBackground',
  /** The app does not know how far the music got. See `unobservedStop`. */
  'unknownStop',
] as const;

export type PauseReason = (typeof pauseReasons)[number];

/** An answer to "Where did you stop?". */
export type StopChoice =
  { kind: 'estimate' | 'lastObserved' } | { kind: 'block'; blockIndex: number };

export type RunCommand =
  | { action: 'play' | 'pause' | 'previous' | 'end' | 'undo' }
  /** With a `playId`, it skips only the track that the user saw. */
  | { action: 'skip'; playId?: string }
  /** `blockIndex` is the block that the user saw, so a late press changes no other. */
  | { action: 'nextBlock' | 'finish' | 'addMinute'; blockIndex: number }
  /** Starts the block at `blockIndex` afresh. */
  | { action: 'jumpToBlock'; blockIndex: number }
  | { action: 'chooseStop'; choice: StopChoice }
  | ({ action: 'swap'; seed: number } & EntryPosition)
  | { action: 'setHiddenTracks'; identities: ReadonlySet<string> };

/** The current entry, as last observed in the player. */
interface CurrentPlay {
  /** Null until the player has started it. */
  startedAt: number | null;
  observedAtMs: number;
  positionSec: number;
  /** Playing time, which a restart or a seek separates from the position. */
  playedSec: number;
  /** The player was playing it at `observedAtMs`. False while it loads. */
  isAdvancing: boolean;
  /** Part of `playedSec` is the clock's estimate. */
  isEstimated: boolean;
}

/** One contiguous period in a block. Going back to a block starts another. */
interface CurrentVisit {
  index: number;
  /** How far the exact block before this one ran past its time. It counts toward this block's. */
  carriedSec: number;
  /** The time that "+1 min" added. */
  extraSec: number;
}

/** What the player holds. */
export interface PlayerQueue {
  entries: RunEntry[];
  currentIndex: number;
  isPlaying: boolean;
  /** The run's `seekCount` when the queue was loaded. */
  seekCount: number;
  /** The player refused to replace the entries after the current one. */
  isEditRefused: boolean;
}

export interface RunState extends RunDraft {
  id: string;
  startedAt: number;
  status: RunStatus;
  pauseReason: PauseReason | null;
  failureReason: FailureReason | null;
  playEvents: PlayEvent[];
  visit: CurrentVisit;
  play: CurrentPlay;
  /** Null while the player does not hold this run. */
  queue: PlayerQueue | null;
  /** Increases when the run moves to a position that the player can reach only through a new queue. */
  seekCount: number;
  /** The state before the last Next block or Finish. */
  undoPoint: { run: RunState; createdAtMs: number } | null;
  /** The run is paused offline, and continues by itself if the connection returns soon. */
  isAwaitingConnection: boolean;
  /** Set while `pauseReason` is `unknownStop`. */
  unobservedStop: { elapsedSec: number; wasPlaying: boolean } | null;
  /** The blocks that the run passed over because they had nothing playable. */
  passedOverBlockIndexes: number[];
}

export function createCurrentPlay(
  positionSec: number,
  observedAtMs: number,
): CurrentPlay {
  return {
    startedAt: null,
    observedAtMs,
    positionSec,
    playedSec: 0,
    isAdvancing: false,
    isEstimated: false,
  };
}

/** Returns null if no block of `draft` has an entry. */
export function createRunState(
  id: string,
  draft: RunDraft,
  nowMs: number,
): RunState | null {
  const firstEntry = draft.schedule.find(entries => entries.length > 0)?.[0];
  if (!firstEntry) return null;
  const { blockIndex, startSec } = firstEntry;
  return {
    ...draft,
    id,
    startedAt: nowMs,
    status: 'preparing',
    pauseReason: null,
    failureReason: null,
    cursor: { blockIndex, entryIndex: 0, elapsedSec: 0 },
    playEvents: [],
    visit: { index: 0, carriedSec: 0, extraSec: 0 },
    play: createCurrentPlay(startSec, nowMs),
    queue: null,
    seekCount: 0,
    undoPoint: null,
    isAwaitingConnection: false,
    unobservedStop: null,
    passedOverBlockIndexes: Array.from(
      { length: blockIndex },
      (_, index) => index,
    ),
  };
}

export function isRunActive(run: RunState | null): boolean {
  return run !== null && run.status !== 'ended' && run.status !== 'failed';
}

export function hasMadeSound({ play, playEvents }: RunState): boolean {
  return (
    play.startedAt !== null ||
    playEvents.some(({ unavailable }) => !unavailable)
  );
}

/** False for a run that was ended before it made sound. History does not get it. */
export function hasRunRecord(run: RunState): boolean {
  return run.status === 'failed' || hasMadeSound(run);
}

/** Differs for each play of a track in a run. */
export function getPlayId({ cursor, playEvents, visit }: RunState): string {
  return `${visit.index}/${cursor.entryIndex}/${playEvents.length}`;
}

/** `run` must have ended or failed. */
export function createRunRecord(run: RunState): RunRecord {
  const { cursor, plan, playEvents, startedAt } = run;
  const isListed = (blockIndex: number): boolean =>
    blockIndex === cursor.blockIndex ||
    playEvents.some(event => event.blockIndex === blockIndex);
  return {
    id: run.id,
    sessionId: plan.sessionId,
    sessionName: plan.sessionName,
    startedAt,
    // The phone's clock can have been set back during the run.
    endedAt: Math.round(
      run.play.observedAtMs < startedAt
        ? startedAt + sumPlayedSec(playEvents) * 1000
        : run.play.observedAtMs,
    ),
    state: run.status === 'failed' ? 'failed' : 'ended',
    failureReason: run.failureReason,
    currentBlockIndex: cursor.blockIndex,
    replayOfRunId: plan.replayOfRunId,
    blocks: plan.blocks
      .filter((block, index) => !isOvertimeBlock(block) || isListed(index))
      .map(({ drawMode, estimatedSec, sourceId, tracks, ...block }) => block),
    playEvents,
    isStarred: false,
  };
}
