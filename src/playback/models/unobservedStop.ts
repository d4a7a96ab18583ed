import {
  correctCursorTime,
  followEntry,
  moveToBlock,
  moveToNextEntry,
} from './moveCursor';
import { getCurrentEntry, isTrackAvailable } from './planning/runDraft';
import { updateSchedule } from './planning/schedule';
import { getUnplayedSec } from './runProgress';
import { listQueueEntries } from './runQueue';
import { isRunActive, type RunState, type StopChoice } from './runState';
import {
  addPlayedTime,
  pauseRun,
  recordPlay,
  recordPlayIfStarted,
} from './runTransitions';
import { recordUnplayableEntry } from './unplayableEntry';

/** Pauses a run whose player no longer shows how far it got since the last observation. */
export function askForStop(run: RunState, nowMs: number): RunState {
  return {
    ...pauseRun(run, 'unknownStop'),
    unobservedStop: {
      elapsedSec: Math.max(0, nowMs - run.play.observedAtMs) / 1000,
      wasPlaying: run.status !== 'paused',
    },
  };
}

export function getDefaultStopChoice({ unobservedStop }: RunState): StopChoice {
  return { kind: unobservedStop?.wasPlaying ? 'estimate' : 'lastObserved' };
}

/** Simulates playback of the queue for `elapsedSec`, and at most up to the start of the block at `maxBlockIndex`. */
function projectRun(
  initialRun: RunState,
  elapsedSec: number,
  maxBlockIndex: number,
): RunState {
  const nextEntries = listQueueEntries(initialRun).slice(1);
  let run = initialRun;
  let remainingSec = elapsedSec;
  while (remainingSec > 0 && run.cursor.blockIndex < maxBlockIndex) {
    if (isTrackAvailable(run, getCurrentEntry(run).track)) {
      const unplayedSec = getUnplayedSec(run);
      const played = addPlayedTime(run, Math.min(unplayedSec, remainingSec));
      run = { ...played, play: { ...played.play, isEstimated: true } };
      if (unplayedSec > remainingSec) break;
      remainingSec -= unplayedSec;
      run = recordPlay(run);
    } else run = recordUnplayableEntry(run);

    const nextEntry = nextEntries.shift();
    if (!nextEntry) return moveToNextEntry(run);
    run = followEntry(run, nextEntry);
  }
  return correctCursorTime(updateSchedule(run, initialRun));
}

/** The run at the point that `choice` names: paused there, or ended if the estimate is past its end. */
export function applyStopChoice(
  askingRun: RunState,
  choice: StopChoice,
): RunState {
  if (!askingRun.unobservedStop) return askingRun;
  const { elapsedSec } = askingRun.unobservedStop;
  const run: RunState = {
    ...askingRun,
    pauseReason: null,
    unobservedStop: null,
  };
  if (choice.kind === 'estimate') return projectRun(run, elapsedSec, Infinity);
  if (choice.kind !== 'block') return run;

  // The blocks on the way count as played, as far as the clock allows.
  const projected = projectRun(run, elapsedSec, choice.blockIndex);
  const hasArrived =
    choice.blockIndex > run.cursor.blockIndex &&
    projected.cursor.blockIndex === choice.blockIndex;
  return hasArrived || !isRunActive(projected)
    ? projected
    : moveToBlock(recordPlayIfStarted(projected), choice.blockIndex);
}
