import type {
  CommandReply,
  ControlAction,
  Notice,
} from '../../../src/watch/models/watchProtocol';
import {
  createCommandId,
  createHeader,
  expectReply,
  playHaptic,
  REPLY_GRACE_MS,
  type Machine,
} from './connectionRules';
import { getRemoteDisplay, isReconnecting } from './remoteDisplay';
import { getActiveRun, type PendingControl } from './watchState';
import { controlTexts } from './watchTexts';

const CONTROL_EXPIRY_MS = 5_000;
export const NOTICE_DURATION_MS = 4_000;

export function listControlDeadlines({ state }: Machine): number[] {
  const { controlNotice, isActive, pendingControls } = state;
  return [
    ...pendingControls
      .filter(({ isOverdue }) => !isOverdue)
      .map(({ expiresAtMs }) => expiresAtMs + REPLY_GRACE_MS),
    ...(controlNotice && isActive ? [controlNotice.endMs] : []),
  ];
}

export function getDisplayedBlockIndex({ nowMs, state }: Machine): number {
  const run = getActiveRun(state);
  const position = run && getRemoteDisplay(state, run, nowMs).position;
  return position?.phase.blockIndex ?? -1;
}

function showNotice(
  machine: Machine,
  { commandId }: PendingControl,
  notice: Notice,
): void {
  const endMs = machine.nowMs + NOTICE_DURATION_MS;
  machine.state.controlNotice = { commandId, notice, endMs };
  playHaptic(machine, 'failure');
}

function reportFailure(
  machine: Machine,
  control: PendingControl,
  detail: string,
): void {
  const title = controlTexts[control.action].failureTitle;
  showNotice(machine, control, { title, detail });
}

function reportMissingReply(machine: Machine, control: PendingControl): void {
  showNotice(machine, control, {
    title: 'No answer',
    detail: `${controlTexts[control.action].label} isn’t confirmed.`,
  });
}

function transmitControl(machine: Machine, control: PendingControl): void {
  const { state } = machine;
  const { action, blockIndex, commandId, playId, runId } = control;
  state.pendingControls.push(control);
  machine.effects.push({
    command: {
      ...createHeader(machine, commandId),
      action,
      expiresAtMs: control.expiresAtMs + (state.clockOffsetMs ?? 0),
      runId,
      blockIndex,
      playId,
    },
  });
  expectReply(machine);
}

export function sendControl(machine: Machine, action: ControlAction): void {
  const { state } = machine;
  const run = getActiveRun(state);
  if (!run) return;
  const blockIndex = getDisplayedBlockIndex(machine);
  const isRepeated = state.pendingControls.some(
    control =>
      !control.isOverdue &&
      control.action === action &&
      control.blockIndex === blockIndex,
  );
  if (isRepeated && action !== 'skip') return;
  const control: PendingControl = {
    commandId: createCommandId(machine),
    expiresAtMs: machine.nowMs + CONTROL_EXPIRY_MS,
    action,
    runId: run.runId,
    blockIndex,
    playId: run.playId,
    isOverdue: false,
  };
  if (!state.isReachable) state.isConnectionLost = true;
  if (isReconnecting(state))
    return reportFailure(machine, control, 'Your phone is out of reach.');
  state.controlNotice = null;
  playHaptic(machine, 'press');
  transmitControl(machine, control);
}

export function pressControl(machine: Machine, action: ControlAction): void {
  const { nowMs, state } = machine;
  const run = getActiveRun(state);
  if (!run) return;
  const { buttons } = getRemoteDisplay(state, run, nowMs);
  if (!buttons.some(button => button.action === action && button.isEnabled))
    return;
  if (action === 'end') state.isConfirmingEnd = true;
  else sendControl(machine, action);
}

function removeControl(
  { state }: Machine,
  commandId: string,
): PendingControl | undefined {
  const control = state.pendingControls.find(
    candidate => candidate.commandId === commandId,
  );
  state.pendingControls = state.pendingControls.filter(
    candidate => candidate !== control,
  );
  return control;
}

export function applyReplyToControl(
  machine: Machine,
  { commandId, refusal, result }: CommandReply,
): void {
  const { nowMs, state } = machine;
  const control = removeControl(machine, commandId);
  if (!control) return;
  if (refusal !== null) reportFailure(machine, control, refusal);
  else if (result === 'accepted') {
    if (state.controlNotice?.commandId === commandId)
      state.controlNotice = null;
  } else if (state.isReachable && nowMs < control.expiresAtMs)
    transmitControl(machine, control);
  else reportFailure(machine, control, 'It reached your phone too late.');
}

export function failControl(machine: Machine, commandId: string): void {
  const control = removeControl(machine, commandId);
  if (control && !control.isOverdue) reportMissingReply(machine, control);
}

export function applyControlDeadlines(machine: Machine): void {
  const { nowMs, state } = machine;
  if (state.isActive && nowMs >= (state.controlNotice?.endMs ?? Infinity))
    state.controlNotice = null;
  for (const control of state.pendingControls) {
    if (control.isOverdue || nowMs < control.expiresAtMs + REPLY_GRACE_MS)
      continue;
    control.isOverdue = true;
    reportMissingReply(machine, control);
  }
}
