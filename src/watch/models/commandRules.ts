import { findNextBlockIndex } from '../../playback/models/blockNeighbors';
import { canFinishBlock, canUndo } from '../../playback/models/runProgress';
import {
  getPlayId,
  isRunActive,
  type RunState,
} from '../../playback/models/runState';
import { refusalTexts } from './watchNotices';
import type {
  CommandOutcome,
  ControlCommand,
  StartCommand,
} from './watchProtocol';

/** The watch's timeouts, plus 1 s for the drift between the two clocks. */
const MAX_START_LIFETIME_MS = 11_000;
const MAX_CONTROL_LIFETIME_MS = 6_000;

export const ACCEPTED: CommandOutcome = { result: 'accepted', refusal: null };
export const EXPIRED: CommandOutcome = { result: 'expired', refusal: null };

export function createRefusal(refusal: string): CommandOutcome {
  return { result: 'refused', refusal };
}

/** An expiry too far ahead means that the phone's clock was set back, so the command's age is unknown. */
export function isCommandExpired(
  { action, expiresAtMs }: StartCommand | ControlCommand,
  nowMs: number,
): boolean {
  const maxLifetimeMs =
    action === 'startSession' ? MAX_START_LIFETIME_MS : MAX_CONTROL_LIFETIME_MS;
  return nowMs >= expiresAtMs || expiresAtMs - nowMs > maxLifetimeMs;
}

/** Null if `command` would act on the run, block and track that the watch showed. */
function findControlRefusal(
  { action, blockIndex, playId, runId }: ControlCommand,
  run: RunState,
  nowMs: number,
): string | null {
  if (run.id !== runId || !isRunActive(run)) return refusalTexts.runChanged;
  if (action === 'play' || action === 'pause' || action === 'end') return null;
  if (run.pauseReason === 'unknownStop') return refusalTexts.positionUnknown;
  if (action === 'skip')
    return playId === getPlayId(run) ? null : refusalTexts.trackChanged;
  if (blockIndex !== run.cursor.blockIndex) return refusalTexts.blockChanged;
  if (action === 'undo')
    return canUndo(run, nowMs) ? null : refusalTexts.undoExpired;
  // Only `end`, which the watch confirms first, and `finish` can end the run.
  const canLeaveBlock =
    action === 'finish'
      ? canFinishBlock(run)
      : findNextBlockIndex(run) !== null;
  return canLeaveBlock ? null : refusalTexts.blockChanged;
}

export function decideControlOutcome(
  command: ControlCommand,
  run: RunState,
  nowMs: number,
): CommandOutcome {
  if (isCommandExpired(command, nowMs)) return EXPIRED;
  const refusal = findControlRefusal(command, run, nowMs);
  return refusal ? createRefusal(refusal) : ACCEPTED;
}
