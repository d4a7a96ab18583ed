import type {
  CommandReply,
  Notice,
} from '../../../src/watch/models/watchProtocol';
import {
  createCommandId,
  createHeader,
  playHaptic,
  REPLY_GRACE_MS,
  requestState,
  type Machine,
} from './connectionRules';
import { getScreen } from './watchState';
import { phoneUnavailableNotice } from './watchTexts';

const START_EXPIRY_MS = 10_000;

export function getStartDeadlineMs({ state }: Machine): number | null {
  const start = state.pendingStart;
  if (!start || start.isOverdue) return null;
  return start.expiresAtMs + (start.wasSent ? REPLY_GRACE_MS : 0);
}

export function sendPendingStart(machine: Machine): void {
  const { clockOffsetMs, isReachable, pendingStart: start } = machine.state;
  if (!start || !isReachable || clockOffsetMs === null) return;
  if (machine.nowMs >= start.expiresAtMs) return;
  start.wasSent = true;
  machine.effects.push({
    command: {
      ...createHeader(machine, start.commandId),
      action: 'startSession',
      expiresAtMs: start.expiresAtMs + clockOffsetMs,
      sessionId: start.session.id,
    },
  });
}

export function startSession(machine: Machine, sessionId: string): void {
  const { state } = machine;
  const session = state.snapshot?.sessions.find(({ id }) => id === sessionId);
  if (!session || getScreen(state).kind !== 'sessions') return;
  state.pendingStart = {
    commandId: createCommandId(machine),
    session,
    expiresAtMs: machine.nowMs + START_EXPIRY_MS,
    wasSent: false,
    isOverdue: false,
  };
  playHaptic(machine, 'press');
  sendPendingStart(machine);
}

export function failStart(machine: Machine, notice: Notice): void {
  machine.state.pendingStart = null;
  machine.state.startFailure = notice;
  playHaptic(machine, 'failure');
}

export function applyStartDeadline(machine: Machine): void {
  const start = machine.state.pendingStart;
  if (!start || machine.nowMs < (getStartDeadlineMs(machine) ?? Infinity))
    return;
  if (!start.wasSent) return failStart(machine, phoneUnavailableNotice);
  start.isOverdue = true;
  requestState(machine);
}

export function applyReplyToStart(machine: Machine, reply: CommandReply): void {
  const start = machine.state.pendingStart;
  if (!start) return;
  if (reply.commandId !== start.commandId) {
    if (reply.watchTimeMs >= start.expiresAtMs)
      failStart(machine, phoneUnavailableNotice);
    else if (!start.wasSent) sendPendingStart(machine);
  } else if (reply.refusal !== null) {
    failStart(machine, { title: 'Couldn’t start', detail: reply.refusal });
  } else if (reply.result === 'accepted') {
    machine.state.pendingStart = null;
  } else if (machine.nowMs < start.expiresAtMs) sendPendingStart(machine);
  else failStart(machine, phoneUnavailableNotice);
}
