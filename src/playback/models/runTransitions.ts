import type { FailureReason, PlayEvent } from '../../history/models/runRecord';
import { getCurrentEntry } from './planning/runDraft';
import { createCurrentPlay, type PauseReason, type RunState } from './runState';

type PlayFlags = Partial<
  Pick<PlayEvent, 'skipped' | 'unavailable' | 'estimated'>
>;

export function addPlayedTime(run: RunState, addedSec: number): RunState {
  const { play } = run;
  return {
    ...run,
    play: {
      ...play,
      startedAt: play.startedAt ?? play.observedAtMs,
      observedAtMs: play.observedAtMs + addedSec * 1000,
      positionSec: play.positionSec + addedSec,
      playedSec: play.playedSec + addedSec,
    },
  };
}

/** Turns the current play into a PlayEvent. The cursor stays where it is. */
export function recordPlay(run: RunState, flags: PlayFlags = {}): RunState {
  const { play } = run;
  const entry = getCurrentEntry(run);
  const { blockIndex, startSec, track } = entry;
  const playEvent: PlayEvent = {
    blockIndex,
    visitIndex: run.visit.index,
    track,
    startedAt: Math.round(play.startedAt ?? play.observedAtMs),
    startSec,
    playedSec: Math.round(play.playedSec * 100) / 100,
    skipped: false,
    unavailable: false,
    estimated: play.isEstimated,
    ...flags,
  };
  return {
    ...run,
    playEvents: [...run.playEvents, playEvent],
    playedTracks: [...run.playedTracks, entry],
    play: createCurrentPlay(startSec, play.observedAtMs),
  };
}

export function recordPlayIfStarted(
  run: RunState,
  flags?: PlayFlags,
): RunState {
  return run.play.startedAt === null ? run : recordPlay(run, flags);
}

export function pauseRun(
  run: RunState,
  pauseReason: PauseReason | null,
): RunState {
  return {
    ...run,
    status: 'paused',
    pauseReason,
    isAwaitingConnection: pauseReason === 'offline',
    play: { ...run.play, isAdvancing: false },
  };
}

export function continueRun(run: RunState): RunState {
  return run.status === 'paused'
    ? {
        ...run,
        status: 'playing',
        pauseReason: null,
        isAwaitingConnection: false,
      }
    : run;
}

export function failRun(run: RunState, failureReason: FailureReason): RunState {
  return {
    ...pauseRun(recordPlayIfStarted(run), null),
    status: 'failed',
    failureReason,
  };
}

export function endRun(run: RunState): RunState {
  return { ...pauseRun(recordPlayIfStarted(run), null), status: 'ended' };
}
