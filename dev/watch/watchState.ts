import type {
  ControlAction,
  PhoneMessage,
  WatchCommand,
  WatchRun,
  WatchSession,
  WatchSnapshot,
} from '../../src/watch/models/watchProtocol';

// Port of `targets/watch/Core/WatchState.swift`.

export type WatchEvent =
  | { type: 'sceneChanged'; isActive: boolean }
  | { type: 'reachabilityChanged'; isReachable: boolean }
  | { type: 'messageReceived'; message: PhoneMessage }
  | { type: 'deliveryFailed' }
  | { type: 'deadlineReached' }
  | { type: 'sessionPressed'; sessionId: string }
  | { type: 'controlPressed'; action: ControlAction }
  | { type: 'dismissPressed' };

export type WatchHaptic =
  'press' | 'runStarted' | 'blockChanged' | 'runFinished' | 'failure';

export type WatchEffect = { command: WatchCommand } | { haptic: WatchHaptic };

export type StartFailure =
  | 'phoneUnavailable'
  | 'noLibraryAccess'
  | 'noSubscription'
  | 'invalidSession'
  | 'sessionNotFound';

interface PendingStart {
  commandId: string;
  session: WatchSession;
  expiresAtMs: number;
  timeoutAtMs: number;
}

export interface WatchState {
  snapshot: WatchSnapshot | null;
  pendingStart: PendingStart | null;
  startFailure: StartFailure | null;
  /** A run that finished while the watch followed it, until the user dismisses it. */
  finishedRun: WatchRun | null;
  isConnectionLost: boolean;
}

export type WatchScreen =
  | { kind: 'remote'; run: WatchRun; isReconnecting: boolean }
  | { kind: 'starting'; sessionName: string }
  | { kind: 'startFailed'; failure: StartFailure }
  | { kind: 'finished'; run: WatchRun }
  | { kind: 'notSynced' }
  | { kind: 'sessions'; snapshot: WatchSnapshot; isPhoneUnavailable: boolean };

export function getActiveRun({ snapshot }: WatchState): WatchRun | null {
  const run = snapshot?.run ?? null;
  return run?.status === 'ended' || run?.status === 'failed' ? null : run;
}

export function getScreen(state: WatchState): WatchScreen {
  const { snapshot, pendingStart, startFailure, finishedRun } = state;
  const run = getActiveRun(state);
  if (run) {
    return { kind: 'remote', run, isReconnecting: state.isConnectionLost };
  }
  if (pendingStart) {
    return { kind: 'starting', sessionName: pendingStart.session.name };
  }
  if (startFailure) return { kind: 'startFailed', failure: startFailure };
  if (finishedRun) return { kind: 'finished', run: finishedRun };
  if (!snapshot) return { kind: 'notSynced' };
  return {
    kind: 'sessions',
    snapshot,
    isPhoneUnavailable: state.isConnectionLost,
  };
}
