import type { QueueEntry } from '../../services/musicProvider';
import { getEntryKey, MAX_QUEUE_LENGTH, planQueue } from './queuePlan';
import { isRunActive, type PlayerQueue, type RunState } from './runState';

const MIN_QUEUE_LENGTH = MAX_QUEUE_LENGTH / 2;

export type PlayerEffect =
  | { type: 'playTracks'; entries: QueueEntry[]; startPositionSec: number }
  | {
      type: 'replaceUpcomingTracks';
      currentEntryKey: string;
      entries: QueueEntry[];
      /** How many of `PlayerQueue.keys` are right even if the replacement fails. */
      unchangedKeyCount: number;
    }
  | { type: 'skipTrack' | 'pausePlayback' | 'resumePlayback' | 'stopPlayback' };

export interface RunUpdate {
  run: RunState;
  effects: PlayerEffect[];
}

function loadQueue(previousRun: RunState, nowMs: number): RunUpdate {
  const { positionSec, playedSec } = previousRun.song;
  const run = {
    ...previousRun,
    loadCount: previousRun.loadCount + 1,
    song: {
      ...previousRun.song,
      observedAtMs: nowMs,
      carriedSec: playedSec - positionSec,
      isAdvancing: false,
    },
  };
  const entries = planQueue(run);
  const isPlaying = run.status !== 'paused';
  const effects: PlayerEffect[] = [
    { type: 'playTracks', entries, startPositionSec: positionSec },
  ];
  if (!isPlaying) effects.push({ type: 'pausePlayback' });
  const keys = entries.map(({ key }) => key);
  return {
    run: { ...run, queue: { keys, currentIndex: 0, isPlaying } },
    effects,
  };
}

/** Replaces the upcoming entries if the plan for them changed, or if few are left. */
function updateUpcomingEntries(run: RunState, queue: PlayerQueue): RunUpdate {
  const entries = planQueue(run);
  const heldKeys = queue.keys.slice(queue.currentIndex);
  const mismatchIndex = heldKeys.findIndex(
    (key, index) => key !== entries[index]?.key,
  );
  if (
    mismatchIndex < 0 &&
    heldKeys.length >= Math.min(entries.length, MIN_QUEUE_LENGTH)
  ) {
    return { run: { ...run, queue }, effects: [] };
  }
  const keys = [
    ...queue.keys.slice(0, queue.currentIndex),
    ...entries.map(({ key }) => key),
  ];
  return {
    run: { ...run, queue: { ...queue, keys } },
    effects: [
      {
        type: 'replaceUpcomingTracks',
        currentEntryKey: getEntryKey(run, run.cursor),
        entries: entries.slice(1),
        unchangedKeyCount:
          mismatchIndex < 0
            ? queue.keys.length
            : queue.currentIndex + mismatchIndex,
      },
    ],
  };
}

/** The effects that make the player do what `run` says. `hasPlanChanged` spares needless planning. */
export function syncPlayer(
  run: RunState,
  hasPlanChanged: boolean,
  nowMs: number,
): RunUpdate {
  const { queue } = run;
  // Each `pauseReason` leaves the queue unusable, so continuing loads a new one.
  if (!isRunActive(run) || run.pauseReason !== null) {
    return {
      run: { ...run, queue: null },
      effects: queue ? [{ type: 'stopPlayback' }] : [],
    };
  }
  const isPlaying = run.status !== 'paused';
  if (!queue) return isPlaying ? loadQueue(run, nowMs) : { run, effects: [] };

  // A new queue causes an audible gap, so it is loaded only if the song is neither current nor next.
  const currentIndex = queue.keys.indexOf(getEntryKey(run, run.cursor));
  const skipCount = currentIndex - queue.currentIndex;
  if (skipCount !== 0 && skipCount !== 1) return loadQueue(run, nowMs);

  const effects: PlayerEffect[] = [];
  if (skipCount === 1) effects.push({ type: 'skipTrack' });
  if (isPlaying !== queue.isPlaying)
    effects.push({ type: isPlaying ? 'resumePlayback' : 'pausePlayback' });
  const movedQueue = { ...queue, currentIndex, isPlaying };
  if (!hasPlanChanged) return { run: { ...run, queue: movedQueue }, effects };

  const update = updateUpcomingEntries(run, movedQueue);
  return { run: update.run, effects: [...effects, ...update.effects] };
}
