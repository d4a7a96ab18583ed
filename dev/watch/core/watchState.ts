import type { Tap } from '../../../src/utils/doubleTap';
import type {
  ControlAction,
  ControlCommand,
  Notice,
  PhoneMessage,
  WatchCommand,
  WatchRun,
  WatchSession,
  WatchSnapshot,
} from '../../../src/watch/models/watchProtocol';

// Each file here is the port of its namesake in `targets/watch/Core`, which
// explains the rules. Both run the scenarios in `src/watch/__fixtures__`.

export type Press =
  | { kind: 'session'; sessionId: string }
  | { kind: 'control'; action: ControlAction }
  | { kind: 'confirmEnd' }
  | { kind: 'dismiss' };

type Touch = Omit<Tap, 'target'>;

export type RequestFailure = 'undelivered' | 'unanswered' | 'otherVersion';

export type WatchEvent =
  | { type: 'sceneChanged'; isActive: boolean }
  | { type: 'reachabilityChanged'; isReachable: boolean }
  | { type: 'messageReceived'; message: PhoneMessage }
  | { type: 'requestFailed'; commandId: string; failure: RequestFailure }
  | { type: 'deadlineReached' }
  | { type: 'pressed'; press: Press; touch?: Touch };

export type WatchHaptic =
  'press' | 'runStarted' | 'blockChanged' | 'runFinished' | 'failure';

export type WatchEffect = { command: WatchCommand } | { haptic: WatchHaptic };

interface PendingStart {
  commandId: string;
  session: WatchSession;
  expiresAtMs: number;
  wasSent: boolean;
  isOverdue: boolean;
}

export interface PendingControl extends Pick<
  ControlCommand,
  'commandId' | 'expiresAtMs' | 'action' | 'runId' | 'blockIndex' | 'playId'
> {
  isOverdue: boolean;
}

export interface WatchState {
  isActive: boolean;
  isReachable: boolean;
  isConnectionLost: boolean;
  isOtherVersion: boolean;
  clockOffsetMs: number | null;
  snapshot: WatchSnapshot | null;
  snapshotAtMs: number;
  pendingStart: PendingStart | null;
  startFailure: Notice | null;
  pendingControls: PendingControl[];
  controlNotice: { commandId: string; notice: Notice; endMs: number } | null;
  isConfirmingEnd: boolean;
  finishedRun: WatchRun | null;
}

export const initialWatchState: WatchState = {
  isActive: false,
  isReachable: false,
  isConnectionLost: false,
  isOtherVersion: false,
  clockOffsetMs: null,
  snapshot: null,
  snapshotAtMs: 0,
  pendingStart: null,
  startFailure: null,
  pendingControls: [],
  controlNotice: null,
  isConfirmingEnd: false,
  finishedRun: null,
};

type WatchScreen =
  | { kind: 'otherVersion' }
  | { kind: 'remote'; run: WatchRun }
  | { kind: 'confirmEnd' }
  | { kind: 'starting'; sessionName: string }
  | { kind: 'startUnconfirmed'; sessionName: string; canDismiss: boolean }
  | { kind: 'startFailed'; notice: Notice }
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
  if (state.isOtherVersion) return { kind: 'otherVersion' };
  if (run && state.isConfirmingEnd) return { kind: 'confirmEnd' };
  if (run) return { kind: 'remote', run };
  if (pendingStart) {
    const { isOverdue, session, wasSent } = pendingStart;
    const sessionName = session.name;
    return wasSent && (isOverdue || state.isConnectionLost)
      ? { kind: 'startUnconfirmed', sessionName, canDismiss: isOverdue }
      : { kind: 'starting', sessionName };
  }
  if (startFailure) return { kind: 'startFailed', notice: startFailure };
  if (finishedRun) return { kind: 'finished', run: finishedRun };
  if (!snapshot) return { kind: 'notSynced' };
  const isPhoneUnavailable = state.isConnectionLost;
  return { kind: 'sessions', snapshot, isPhoneUnavailable };
}
