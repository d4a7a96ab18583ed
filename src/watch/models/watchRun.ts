import { truncateText } from '../../formatting/truncateText';
import { getTrackTitle } from '../../library/models/track';
import { getCurrentEntry } from '../../playback/models/planning/runDraft';
import {
  canUndo,
  getRunProgress,
  UNDO_TIMEOUT_MS,
} from '../../playback/models/runProgress';
import {
  getPlayId,
  isRunActive,
  type RunState,
} from '../../playback/models/runState';
import { describeInterruption } from './watchNotices';
import { listPhases } from './watchPhases';
import type { RunProfile } from './watchProfile';
import type { WatchRun } from './watchProtocol';

/** Track titles have no length limit of their own, and a message has one. */
const MAX_TITLE_CODE_POINTS = 60;
const MAX_TIME_DRIFT_MS = 1000;

/** `profile` is that of the run's plan. */
export function createWatchRun(
  run: RunState,
  profile: RunProfile,
  nowMs: number,
): WatchRun {
  const { plan, play, status, undoPoint } = run;
  const { elapsedSec, endSec, positionSec } = getRunProgress(
    run,
    play.observedAtMs,
  );
  const isCounting = status === 'playing' && play.isAdvancing;
  const unobservedMs = isCounting ? Math.max(0, nowMs - play.observedAtMs) : 0;
  const hasPosition = isRunActive(run) && run.pauseReason !== 'unknownStop';
  return {
    runId: run.id,
    sessionName: plan.sessionName,
    // The watch then offers Pause, as the phone does, and not Resume.
    status: run.isAwaitingConnection ? 'playing' : status,
    notice: describeInterruption(run),
    isCounting,
    // The watch drops fractions of a second, and the Summary rounds its total.
    elapsedMs: isRunActive(run)
      ? Math.round(elapsedSec * 1000 + unobservedMs)
      : Math.round(elapsedSec) * 1000,
    playId: getPlayId(run),
    trackTitle: truncateText(
      getTrackTitle(getCurrentEntry(run).track),
      MAX_TITLE_CODE_POINTS,
    ),
    trackEndMs: Math.round((elapsedSec + endSec - positionSec) * 1000),
    undoRemainingMs:
      undoPoint && canUndo(run, nowMs)
        ? undoPoint.createdAtMs + UNDO_TIMEOUT_MS - nowMs
        : 0,
    profile: profile.columns,
    phases: hasPosition ? listPhases(run, profile.spans) : [],
  };
}

/** The fields that do not vary with each observation of the player. */
function serializeStableFields(run: WatchRun): string {
  return JSON.stringify({
    ...run,
    elapsedMs: null,
    trackEndMs: null,
    undoRemainingMs: run.undoRemainingMs > 0,
    phases: run.phases.map(phase => ({
      ...phase,
      startMs: null,
      endMs: null,
      profileStart: null,
      profileEnd: null,
    })),
  });
}

function listTimes(run: WatchRun, ageMs: number): number[] {
  return [
    run.elapsedMs + (run.isCounting ? ageMs : 0),
    run.trackEndMs,
    ...run.phases.map(({ startMs, endMs }) => endMs ?? startMs),
  ];
}

/** Whether a watch that has counted on from `previous` for `ageMs` would not show `next`. */
export function hasRunChanged(
  previous: WatchRun | null,
  next: WatchRun | null,
  ageMs: number,
): boolean {
  if (previous === null || next === null) return previous !== next;
  const nextTimes = listTimes(next, 0);
  const hasTimeChanged = listTimes(previous, ageMs).some(
    (timeMs, index) =>
      Math.abs(timeMs - (nextTimes[index] ?? 0)) > MAX_TIME_DRIFT_MS,
  );
  return (
    hasTimeChanged ||
    serializeStableFields(previous) !== serializeStableFields(next)
  );
}
