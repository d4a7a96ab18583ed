import {
  PROTOCOL_VERSION,
  type CommandResult,
  type ControlAction,
  type PhoneMessage,
  type WatchSnapshot,
} from '../../src/watch/models/watchProtocol';
import {
  getActiveRun,
  type StartFailure,
  type WatchEffect,
  type WatchEvent,
  type WatchHaptic,
  type WatchState,
} from './watchState';

// Port of `targets/watch/Core/WatchStateMachine.swift`, which explains each
// rule. Both run the scenarios in `src/watch/__fixtures__/scenarios.json`.

const START_EXPIRY_MS = 10_000;
const START_REPLY_GRACE_MS = 2_000;
const REPLY_TIMEOUT_MS = 5_000;
const REFRESH_INTERVAL_MS = 5_000;
const DISCONNECT_DEBOUNCE_MS = 1_000;
const ADVANCE_DEBOUNCE_MS = 500;

export interface WatchStateMachine {
  getState(): WatchState;
  /** The time at which the host must send `deadlineReached`. */
  getNextDeadlineMs(): number | null;
  handleEvent(event: WatchEvent, nowMs: number): WatchEffect[];
}

export function createWatchStateMachine(launchId: string): WatchStateMachine {
  const state: WatchState = {
    snapshot: null,
    pendingStart: null,
    startFailure: null,
    finishedRun: null,
    isConnectionLost: false,
  };
  let isActive = false;
  let isReachable = false;
  let connectionDeadlineMs: number | null = null;
  let lastMessageAtMs = 0;
  let lastAdvanceAtMs = -Infinity;
  let commandCount = 0;
  let effects: WatchEffect[] = [];

  const createCommandId = (): string => `${launchId}-${++commandCount}`;

  const createHeader = (commandId: string, expiresAtMs: number) =>
    ({
      version: PROTOCOL_VERSION,
      commandId,
      expiresAtMs,
      knownRevision: state.snapshot?.revision ?? 0,
    }) as const;

  const getRefreshDeadlineMs = (): number =>
    isActive &&
    isReachable &&
    getActiveRun(state) &&
    connectionDeadlineMs === null
      ? lastMessageAtMs + REFRESH_INTERVAL_MS
      : Infinity;

  function playHaptic(haptic: WatchHaptic): void {
    if (isActive) effects.push({ haptic });
  }

  function expectMessageBy(deadlineMs: number): void {
    if (!isActive) return;
    connectionDeadlineMs = Math.min(
      connectionDeadlineMs ?? Infinity,
      deadlineMs,
    );
  }

  function sendPendingStart(): void {
    if (!state.pendingStart || !isReachable) return;
    const { commandId, expiresAtMs, session } = state.pendingStart;
    const header = createHeader(commandId, expiresAtMs);
    state.pendingStart.timeoutAtMs = expiresAtMs + START_REPLY_GRACE_MS;
    effects.push({
      command: { ...header, action: 'startSession', sessionId: session.id },
    });
  }

  function contactPhone(nowMs: number): void {
    connectionDeadlineMs = null;
    if (!isReachable) {
      if (!state.isConnectionLost)
        expectMessageBy(nowMs + DISCONNECT_DEBOUNCE_MS);
      return;
    }
    const header = createHeader(createCommandId(), nowMs + REPLY_TIMEOUT_MS);
    effects.push({ command: { ...header, action: 'requestState' } });
    expectMessageBy(header.expiresAtMs);
    sendPendingStart();
  }

  function failStart(failure: StartFailure): void {
    state.pendingStart = null;
    state.startFailure = failure;
    playHaptic('failure');
  }

  function applyDeadlines(nowMs: number): void {
    if (state.pendingStart && nowMs >= state.pendingStart.timeoutAtMs) {
      failStart('phoneUnavailable');
    }
    if (connectionDeadlineMs !== null && nowMs >= connectionDeadlineMs) {
      state.isConnectionLost = true;
      contactPhone(nowMs);
    }
    if (nowMs >= getRefreshDeadlineMs()) contactPhone(nowMs);
  }

  function applySnapshot(snapshot: WatchSnapshot): void {
    if (state.snapshot && snapshot.revision <= state.snapshot.revision) return;
    const previousRun = getActiveRun(state);
    state.snapshot = snapshot;
    const run = getActiveRun(state);

    if (run) {
      if (state.pendingStart) playHaptic('runStarted');
      if (
        run.runId === previousRun?.runId &&
        run.blockIndex !== previousRun.blockIndex
      ) {
        playHaptic('blockChanged');
      }
      state.pendingStart = null;
      state.startFailure = null;
      state.finishedRun = null;
    } else if (snapshot.run && snapshot.run.runId === previousRun?.runId) {
      state.finishedRun = snapshot.run;
      playHaptic(snapshot.run.status === 'ended' ? 'runFinished' : 'failure');
    } else if (!snapshot.run) {
      state.finishedRun = null;
    }
  }

  function applyStartResult(result: CommandResult): void {
    switch (result) {
      case 'accepted':
      case 'runActive':
        state.pendingStart = null;
        state.finishedRun = state.snapshot?.run ?? null;
        return;
      case 'expired':
      case 'stale':
      case 'failed':
        return failStart('phoneUnavailable');
      default:
        return failStart(result);
    }
  }

  function receiveMessage(
    { snapshot, reply }: PhoneMessage,
    nowMs: number,
  ): void {
    lastMessageAtMs = nowMs;
    if (isReachable) {
      state.isConnectionLost = false;
      connectionDeadlineMs = null;
    }
    const isOutdated = snapshot.revision < (state.snapshot?.revision ?? 0);
    if (isOutdated && !reply && isActive) contactPhone(nowMs);
    applySnapshot(snapshot);
    if (reply && reply.commandId === state.pendingStart?.commandId) {
      applyStartResult(reply.result);
    }
  }

  function startSession(sessionId: string, nowMs: number): void {
    const session = state.snapshot?.sessions.find(({ id }) => id === sessionId);
    if (!session || state.pendingStart || getActiveRun(state)) return;
    const expiresAtMs = nowMs + START_EXPIRY_MS;
    state.pendingStart = {
      commandId: createCommandId(),
      session,
      expiresAtMs,
      timeoutAtMs: expiresAtMs,
    };
    playHaptic('press');
    sendPendingStart();
  }

  function sendControl(action: ControlAction, nowMs: number): void {
    const run = getActiveRun(state);
    if (!run || state.isConnectionLost) return;
    if (action === 'finish' && !run.canFinish) return;
    if (!isReachable) {
      state.isConnectionLost = true;
      return playHaptic('failure');
    }
    if (action === 'nextBlock' || action === 'finish') {
      if (Math.abs(nowMs - lastAdvanceAtMs) < ADVANCE_DEBOUNCE_MS) return;
      lastAdvanceAtMs = nowMs;
    }
    const header = createHeader(createCommandId(), nowMs + REPLY_TIMEOUT_MS);
    const { runId, blockIndex } = run;
    playHaptic('press');
    effects.push({ command: { ...header, action, runId, blockIndex } });
    expectMessageBy(header.expiresAtMs);
  }

  function applyEvent(event: WatchEvent, nowMs: number): void {
    switch (event.type) {
      case 'sceneChanged':
        isActive = event.isActive;
        state.isConnectionLost = false;
        connectionDeadlineMs = null;
        if (isActive) contactPhone(nowMs);
        return;
      case 'reachabilityChanged':
        if (isReachable === event.isReachable) return;
        isReachable = event.isReachable;
        if (isActive) contactPhone(nowMs);
        return;
      case 'messageReceived':
        return receiveMessage(event.message, nowMs);
      case 'deliveryFailed':
        if (!state.isConnectionLost)
          expectMessageBy(nowMs + DISCONNECT_DEBOUNCE_MS);
        return;
      case 'deadlineReached':
        return;
      case 'sessionPressed':
        return startSession(event.sessionId, nowMs);
      case 'controlPressed':
        return sendControl(event.action, nowMs);
      case 'dismissPressed':
        state.startFailure = null;
        state.finishedRun = null;
    }
  }

  return {
    getState: () => state,
    getNextDeadlineMs() {
      const deadlineMs = Math.min(
        connectionDeadlineMs ?? Infinity,
        getRefreshDeadlineMs(),
        state.pendingStart?.timeoutAtMs ?? Infinity,
      );
      return deadlineMs === Infinity ? null : deadlineMs;
    },
    handleEvent(event, nowMs) {
      effects = [];
      applyDeadlines(nowMs);
      applyEvent(event, nowMs);
      return effects;
    },
  };
}
