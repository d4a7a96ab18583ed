import {
  PROTOCOL_VERSION,
  type WatchCommand,
} from '../../../src/watch/models/watchProtocol';
import {
  getActiveRun,
  type WatchEffect,
  type WatchHaptic,
  type WatchState,
} from './watchState';

const REPLY_TIMEOUT_MS = 5_000;
const REFRESH_INTERVAL_MS = 5_000;
const DISCONNECT_DEBOUNCE_MS = 1_000;
export const REPLY_GRACE_MS = 2_000;

/** The stored properties of the Swift struct. Each rule mutates them. */
export interface Machine {
  readonly launchId: string;
  state: WatchState;
  nowMs: number;
  effects: WatchEffect[];
  commandCount: number;
  connectionDeadlineMs: number | null;
  lastReplyAtMs: number;
}

export function createCommandId(machine: Machine): string {
  machine.commandCount += 1;
  return `${machine.launchId}-${machine.commandCount}`;
}

export function createHeader(
  { nowMs, state }: Machine,
  commandId: string,
): Pick<
  WatchCommand,
  'version' | 'commandId' | 'watchTimeMs' | 'knownRevision'
> {
  return {
    version: PROTOCOL_VERSION,
    commandId,
    watchTimeMs: nowMs,
    knownRevision: state.snapshot?.revision ?? 0,
  };
}

export function playHaptic(machine: Machine, haptic: WatchHaptic): void {
  if (machine.state.isActive) machine.effects.push({ haptic });
}

export function getRefreshDeadlineMs(machine: Machine): number | null {
  const { connectionDeadlineMs, lastReplyAtMs, state } = machine;
  const isFollowingRun =
    state.isActive && state.isReachable && getActiveRun(state) !== null;
  return isFollowingRun && connectionDeadlineMs === null
    ? lastReplyAtMs + REFRESH_INTERVAL_MS
    : null;
}

export function expectReply(
  machine: Machine,
  timeoutMs = REPLY_TIMEOUT_MS,
): void {
  if (!machine.state.isActive) return;
  machine.connectionDeadlineMs = Math.min(
    machine.connectionDeadlineMs ?? Infinity,
    machine.nowMs + timeoutMs,
  );
}

export function debounceDisconnect(machine: Machine): void {
  if (!machine.state.isConnectionLost)
    expectReply(machine, DISCONNECT_DEBOUNCE_MS);
}

export function requestState(machine: Machine): void {
  machine.connectionDeadlineMs = null;
  if (!machine.state.isActive) return;
  if (!machine.state.isReachable) return debounceDisconnect(machine);
  const header = createHeader(machine, createCommandId(machine));
  machine.effects.push({ command: { ...header, action: 'requestState' } });
  expectReply(machine);
}

export function synchronizeClock(
  { nowMs, state }: Machine,
  requestedAtMs: number,
  phoneTimeMs: number,
): void {
  const minOffsetMs = phoneTimeMs - nowMs;
  const maxOffsetMs = phoneTimeMs - requestedAtMs;
  const offsetMs = state.clockOffsetMs;
  if (offsetMs === null || offsetMs < minOffsetMs || offsetMs > maxOffsetMs)
    state.clockOffsetMs = minOffsetMs;
}
