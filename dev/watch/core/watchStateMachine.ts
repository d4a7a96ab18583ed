import { createTapFilter } from '../../../src/utils/doubleTap';
import type {
  PhoneMessage,
  WatchSnapshot,
} from '../../../src/watch/models/watchProtocol';
import {
  debounceDisconnect,
  getRefreshDeadlineMs,
  playHaptic,
  requestState,
  synchronizeClock,
  type Machine,
} from './connectionRules';
import {
  applyControlDeadlines,
  applyReplyToControl,
  failControl,
  getDisplayedBlockIndex,
  listControlDeadlines,
  NOTICE_DURATION_MS,
  pressControl,
  sendControl,
} from './controlRules';
import {
  applyReplyToStart,
  applyStartDeadline,
  failStart,
  getStartDeadlineMs,
  sendPendingStart,
  startSession,
} from './startRules';
import {
  getActiveRun,
  getScreen,
  initialWatchState,
  type Press,
  type RequestFailure,
  type WatchEffect,
  type WatchEvent,
  type WatchState,
} from './watchState';
import { phoneUnavailableNotice } from './watchTexts';

export interface WatchStateMachine {
  getState(): WatchState;
  /** The time at which the host must send `deadlineReached`. */
  getNextDeadlineMs(): number | null;
  handleEvent(event: WatchEvent, nowMs: number): WatchEffect[];
}

function contactPhone(machine: Machine): void {
  requestState(machine);
  sendPendingStart(machine);
}

function applyDeadlines(machine: Machine): void {
  applyControlDeadlines(machine);
  if (machine.nowMs >= (machine.connectionDeadlineMs ?? Infinity)) {
    machine.state.isConnectionLost = true;
    contactPhone(machine);
  }
  applyStartDeadline(machine);
  if (machine.nowMs >= (getRefreshDeadlineMs(machine) ?? Infinity))
    requestState(machine);
}

function changeScene(machine: Machine, isActive: boolean): void {
  const { nowMs, state } = machine;
  state.isActive = isActive;
  state.isConfirmingEnd = false;
  if (state.controlNotice)
    state.controlNotice.endMs = nowMs + NOTICE_DURATION_MS;
  contactPhone(machine);
}

function getCreationTimeMs(
  { nowMs, state }: Machine,
  { createdAtMs }: WatchSnapshot,
): number {
  if (state.clockOffsetMs === null) return nowMs;
  const timeMs = createdAtMs - state.clockOffsetMs;
  return timeMs < state.snapshotAtMs || timeMs > nowMs ? nowMs : timeMs;
}

function applySnapshot(machine: Machine, snapshot: WatchSnapshot): void {
  const { state } = machine;
  const previousRun = state.snapshot?.run;
  const wasRunActive = getActiveRun(state) !== null;
  const wasListing = ['notSynced', 'sessions'].includes(getScreen(state).kind);
  state.snapshotAtMs = getCreationTimeMs(machine, snapshot);
  state.snapshot = snapshot;
  const { run } = snapshot;
  const isNewRun = run?.runId !== previousRun?.runId;
  if (isNewRun) {
    state.controlNotice = null;
    state.isConfirmingEnd = false;
    state.finishedRun = null;
  }
  if (!run) return;

  if (getActiveRun(state)) {
    const previousIndex = previousRun?.phases[0]?.blockIndex;
    const blockIndex = run.phases[0]?.blockIndex ?? previousIndex;
    if (state.pendingStart) playHaptic(machine, 'runStarted');
    else if (!isNewRun && blockIndex !== (previousIndex ?? blockIndex))
      playHaptic(machine, 'blockChanged');
  } else if (wasRunActive || (isNewRun && !wasListing)) {
    state.finishedRun = run;
    playHaptic(machine, run.status === 'ended' ? 'runFinished' : 'failure');
  } else return;
  state.pendingStart = null;
  state.startFailure = null;
}

function receiveMessage(
  machine: Machine,
  { snapshot, reply }: PhoneMessage,
): void {
  const { state } = machine;
  state.isOtherVersion = false;
  if (reply) {
    synchronizeClock(machine, reply.watchTimeMs, snapshot.createdAtMs);
    machine.lastReplyAtMs = machine.nowMs;
    if (state.isReachable) {
      state.isConnectionLost = false;
      machine.connectionDeadlineMs = null;
    }
  }
  const knownRevision = state.snapshot?.revision ?? 0;
  if (snapshot.revision > knownRevision) applySnapshot(machine, snapshot);
  if (reply) {
    applyReplyToStart(machine, reply);
    applyReplyToControl(machine, reply);
  } else if (
    snapshot.revision < knownRevision &&
    machine.connectionDeadlineMs === null
  )
    requestState(machine);
}

function failRequest(
  machine: Machine,
  commandId: string,
  failure: RequestFailure,
): void {
  const { state } = machine;
  if (failure === 'otherVersion') state.isOtherVersion = true;
  if (failure !== 'undelivered' && commandId === state.pendingStart?.commandId)
    failStart(machine, phoneUnavailableNotice);
  failControl(machine, commandId);
  debounceDisconnect(machine);
}

function getTapTarget(machine: Machine, press: Press): string {
  if (press.kind === 'session') return `session ${press.sessionId}`;
  if (press.kind !== 'control') return press.kind;
  return press.action === 'skip'
    ? press.action
    : `${press.action} ${getDisplayedBlockIndex(machine)}`;
}

function applyPress(machine: Machine, press: Press): void {
  const { state } = machine;
  switch (press.kind) {
    case 'session':
      return startSession(machine, press.sessionId);
    case 'control':
      return pressControl(machine, press.action);
    case 'confirmEnd':
      if (state.isConfirmingEnd) sendControl(machine, 'end');
      state.isConfirmingEnd = false;
      return;
    case 'dismiss':
      if (state.pendingStart?.isOverdue) state.pendingStart = null;
      state.startFailure = null;
      state.finishedRun = null;
      state.isConfirmingEnd = false;
  }
}

export function createWatchStateMachine(launchId: string): WatchStateMachine {
  const acceptTap = createTapFilter();
  const machine: Machine = {
    launchId,
    state: { ...initialWatchState, pendingControls: [] },
    nowMs: 0,
    effects: [],
    commandCount: 0,
    connectionDeadlineMs: null,
    lastReplyAtMs: 0,
  };

  function applyEvent(event: WatchEvent): void {
    switch (event.type) {
      case 'sceneChanged':
        return changeScene(machine, event.isActive);
      case 'reachabilityChanged':
        if (machine.state.isReachable === event.isReachable) return;
        machine.state.isReachable = event.isReachable;
        return contactPhone(machine);
      case 'messageReceived':
        return receiveMessage(machine, event.message);
      case 'requestFailed':
        return failRequest(machine, event.commandId, event.failure);
      case 'deadlineReached':
        return;
      case 'pressed': {
        const { press, touch } = event;
        const target = getTapTarget(machine, press);
        if (!touch || acceptTap({ ...touch, target }))
          applyPress(machine, press);
      }
    }
  }

  return {
    getState: () => ({ ...machine.state }),
    getNextDeadlineMs() {
      const deadlinesMs = [
        machine.connectionDeadlineMs,
        getRefreshDeadlineMs(machine),
        getStartDeadlineMs(machine),
        ...listControlDeadlines(machine),
      ].filter(deadlineMs => deadlineMs !== null);
      return deadlinesMs.length > 0 ? Math.min(...deadlinesMs) : null;
    },
    handleEvent(event, nowMs) {
      machine.nowMs = nowMs;
      machine.effects = [];
      applyDeadlines(machine);
      applyEvent(event);
      return machine.effects;
    },
  };
}
