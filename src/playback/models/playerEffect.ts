import { listEarlierEntries } from './moveCursor';
import { getCurrentEntry, type RunEntry } from './planning/runDraft';
import { listQueueEntries } from './runQueue';
import { isRunActive, type PlayerQueue, type RunState } from './runState';

const PRECEDING_ENTRY_COUNT = 10;
/** A queue that holds this many upcoming entries is extended in batches, and not after every track. */
const AMPLE_ENTRY_COUNT = 50;
const EXTENSION_BATCH_COUNT = 10;

/** One call of the `MusicPlayer` method of the same name. */
export type PlayerEffect =
  | {
      type: 'loadQueue';
      precedingEntries: RunEntry[];
      entries: RunEntry[];
      positionSec: number;
      seekCount: number;
    }
  | { type: 'replaceUpcomingEntries'; entries: RunEntry[] }
  | { type: 'skipEntry' | 'pausePlayback' | 'resumePlayback' | 'stopPlayback' };

function createLoadEffect(run: RunState): PlayerEffect {
  return {
    type: 'loadQueue',
    precedingEntries: listEarlierEntries(run).slice(-PRECEDING_ENTRY_COUNT),
    entries: listQueueEntries(run),
    positionSec: run.play.positionSec,
    seekCount: run.seekCount,
  };
}

function createReplaceEffect(
  run: RunState,
  queue: PlayerQueue,
): PlayerEffect | null {
  const entries = listQueueEntries(run);
  const heldEntries = queue.entries.slice(queue.currentIndex);
  const minHeldCount = Math.max(
    entries.length - EXTENSION_BATCH_COUNT,
    Math.min(entries.length, AMPLE_ENTRY_COUNT),
  );
  const isUpToDate =
    heldEntries.length >= minHeldCount &&
    heldEntries.every(({ key }, index) => key === entries[index]?.key);
  return isUpToDate || queue.isEditRefused
    ? null
    : { type: 'replaceUpcomingEntries', entries: entries.slice(1) };
}

/** The next step that makes the player do what `run` says, or null if it already does. */
export function getPlayerEffect(run: RunState): PlayerEffect | null {
  const { pauseReason, queue } = run;
  // A silent load tells whether the entry at which the music stopped can play.
  const isLoadedWhilePaused = pauseReason === 'stoppedInBackground';
  if (!isRunActive(run) || (pauseReason !== null && !isLoadedWhilePaused))
    return queue && { type: 'stopPlayback' };

  const shouldPlay = run.status !== 'paused';
  if (!queue)
    return shouldPlay || isLoadedWhilePaused ? createLoadEffect(run) : null;

  // A new queue causes an audible gap, so it is loaded only if the entry is neither current nor next.
  const { key } = getCurrentEntry(run);
  if (queue.seekCount !== run.seekCount) return createLoadEffect(run);
  if (queue.entries[queue.currentIndex]?.key !== key)
    return queue.entries[queue.currentIndex + 1]?.key === key
      ? { type: 'skipEntry' }
      : createLoadEffect(run);

  if (shouldPlay !== queue.isPlaying)
    return { type: shouldPlay ? 'resumePlayback' : 'pausePlayback' };
  return createReplaceEffect(run, queue);
}
