import { getEndTimeSec } from './cursor';
import { getSecondsUntilOutcome, type Observation } from './observation';
import { passEntries } from './passEntries';
import { getEntryKey } from './queuePlan';
import { getUnobservedSec } from './runProgress';
import { isRunActive, type PlayerQueue, type RunState } from './runState';
import {
  addPlayedTime,
  correctCursorTime,
  moveToNextSong,
  moveToPreviousSong,
  pauseRun,
  recordSong,
} from './runTransitions';

/** How long the player may run past an entry's end time before the app cuts the song itself. */
export const END_TIME_GRACE_SEC = 1;

/** The player is on the run's current song. */
function followCurrentSong(
  run: RunState,
  { snapshot, nowMs }: Observation,
): RunState {
  const observedRun = correctCursorTime({
    ...run,
    song: {
      ...run.song,
      startedAt: run.song.startedAt ?? nowMs - snapshot.playedSec * 1000,
      observedAtMs: nowMs,
      positionSec: snapshot.positionSec,
      playedSec: run.song.carriedSec + snapshot.playedSec,
      isAdvancing: snapshot.status === 'playing',
    },
  });
  const endTimeSec = getEndTimeSec(run.plan, observedRun.cursor);
  const isOverdue =
    endTimeSec !== null &&
    snapshot.positionSec >= endTimeSec + END_TIME_GRACE_SEC;
  return isOverdue ? moveToNextSong(recordSong(observedRun)) : observedRun;
}

/** The system's "previous" control moved the player to the entries before the current song. */
function followSystemPrevious(
  run: RunState,
  queue: PlayerQueue,
  entryIndex: number,
  observation: Observation,
): RunState {
  const outcome = observation.outcomesByKey.get(getEntryKey(run, run.cursor));
  return moveToPreviousSong(
    addPlayedTime(run, getSecondsUntilOutcome(run.song, outcome)),
    queue.currentIndex - entryIndex,
  );
}

/** The player holds none of the run's entries any more. */
function handleEmptyPlayer(
  run: RunState,
  remainingKeys: string[],
  observation: Observation,
): RunState {
  const { snapshot, outcomesByKey, nowMs } = observation;
  if (snapshot.isQueueExhausted)
    return { ...passEntries(run, remainingKeys, observation), queue: null };

  // The player stopped early or left the queue, so only entries with an outcome count as passed.
  const reportedCount =
    remainingKeys.map(key => outcomesByKey.has(key)).lastIndexOf(true) + 1;
  const passed = passEntries(run, remainingKeys.slice(0, reportedCount), {
    ...observation,
    snapshot: { ...snapshot, playedSec: 0 },
  });
  if (!isRunActive(passed) || passed.pauseReason)
    return { ...passed, queue: null };

  const unobservedSec = getUnobservedSec(passed, nowMs);
  const updated =
    unobservedSec > 0 ? addPlayedTime(passed, unobservedSec) : passed;
  return pauseRun(
    { ...updated, queue: null },
    snapshot.status === 'stopped' ? 'playerError' : 'externalTrack',
  );
}

/** Brings the run in line with the player, which keeps going while the app is suspended. */
export function applyObservation(
  previousRun: RunState,
  observation: Observation,
): RunState {
  const { queue } = previousRun;
  const { entryKey, status } = observation.snapshot;
  if (!queue) return previousRun;
  if (entryKey === null)
    return handleEmptyPlayer(
      previousRun,
      queue.keys.slice(queue.currentIndex),
      observation,
    );

  // After a failed queue replacement the player moves on to an entry that is no longer planned.
  const keys = queue.keys.includes(entryKey)
    ? queue.keys
    : [...queue.keys, entryKey];
  const entryIndex = keys.indexOf(entryKey);
  const isPlaying = status === 'playing';
  const run: RunState = {
    ...previousRun,
    status: isPlaying ? 'playing' : 'paused',
    queue: { keys, currentIndex: entryIndex, isPlaying },
  };
  if (entryIndex < queue.currentIndex)
    return followSystemPrevious(run, queue, entryIndex, observation);

  const passed = passEntries(
    run,
    keys.slice(queue.currentIndex, entryIndex),
    observation,
  );
  // Otherwise the rules chose another song than the player, and `syncPlayer` corrects the player.
  const isOnCurrentSong =
    isRunActive(passed) && getEntryKey(passed, passed.cursor) === entryKey;
  return isOnCurrentSong ? followCurrentSong(passed, observation) : passed;
}
