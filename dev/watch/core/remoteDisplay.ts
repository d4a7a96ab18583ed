import { formatClock } from '../../../src/formatting/formatClock';
import { OPEN_ENDED_SEGMENT_SEC } from '../../../src/sessions/models/profile';
import type {
  ControlAction,
  Notice,
  Phase,
  WatchRun,
} from '../../../src/watch/models/watchProtocol';
import type { WatchState } from './watchState';

export interface RemoteButton {
  action: ControlAction;
  isEnabled: boolean;
}

export interface RemotePosition {
  phase: Phase;
  elapsedMs: number;
  numberText: string;
  profileFraction: number;
  trackTitle: string | null;
}

export interface RemoteDisplay {
  position: RemotePosition | null;
  notice: Notice | null;
  buttons: RemoteButton[];
}

export function isReconnecting(state: WatchState): boolean {
  return state.isConnectionLost || state.clockOffsetMs === null;
}

function formatNumber(phase: Phase, elapsedMs: number): string {
  if (phase.countText !== null) return phase.countText;
  return formatClock(
    phase.endMs === null
      ? (elapsedMs - phase.startMs) / 1000
      : Math.ceil((phase.endMs - elapsedMs) / 1000),
  );
}

function getProfileFraction(phase: Phase, elapsedMs: number): number {
  const { startMs, endMs, profileStart, profileEnd } = phase;
  const lengthMs =
    endMs === null ? OPEN_ENDED_SEGMENT_SEC * 1000 : endMs - startMs;
  const fraction = (elapsedMs - startMs) / Math.max(1, lengthMs);
  return (
    profileStart +
    (profileEnd - profileStart) * Math.min(1, Math.max(0, fraction))
  );
}

function getPosition(run: WatchRun, ageMs: number): RemotePosition | null {
  const elapsedMs = run.elapsedMs + (run.isCounting ? ageMs : 0);
  const phase = run.phases.find(
    ({ endMs }) => !run.isCounting || endMs === null || elapsedMs < endMs,
  );
  if (!phase) return null;
  const hasTrackEnded = run.isCounting && elapsedMs >= run.trackEndMs;
  return {
    phase,
    elapsedMs,
    numberText: formatNumber(phase, elapsedMs),
    profileFraction: getProfileFraction(phase, elapsedMs),
    trackTitle: hasTrackEnded ? null : run.trackTitle,
  };
}

function listButtons(
  run: WatchRun,
  phase: Phase | null,
  isConnected: boolean,
  canUndo: boolean,
): RemoteButton[] {
  const isEnding = phase?.isLastBlock ?? run.phases.length === 0;
  const canFinish = phase?.canFinish ?? false;
  const undo: RemoteButton = { action: 'undo', isEnabled: true };
  const advance: RemoteButton = isEnding
    ? { action: 'end', isEnabled: isConnected }
    : { action: 'nextBlock', isEnabled: phase !== null };
  const finish: RemoteButton = { action: 'finish', isEnabled: canFinish };
  return [
    {
      action: run.status === 'paused' ? 'play' : 'pause',
      isEnabled: isConnected,
    },
    { action: 'skip', isEnabled: phase !== null },
    canUndo && canFinish ? undo : advance,
    canUndo && !canFinish ? undo : finish,
  ];
}

function getNotice(state: WatchState, run: WatchRun): Notice | null {
  const notice = state.controlNotice?.notice;
  if (!isReconnecting(state)) return notice ?? run.notice;
  return {
    title: 'Reconnecting',
    detail: notice
      ? `${notice.title}. ${notice.detail}`
      : 'Keep your phone nearby.',
  };
}

export function getRemoteDisplay(
  state: WatchState,
  run: WatchRun,
  nowMs: number,
): RemoteDisplay {
  const ageMs = Math.max(0, nowMs - state.snapshotAtMs);
  const isConnected = !isReconnecting(state);
  const position = isConnected ? getPosition(run, ageMs) : null;
  const canUndo = position !== null && ageMs < run.undoRemainingMs;
  return {
    position,
    notice: getNotice(state, run),
    buttons: listButtons(run, position?.phase ?? null, isConnected, canUndo),
  };
}
