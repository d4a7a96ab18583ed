import type {
  PassedEntry,
  PlayerObservation,
  PlayerSnapshot,
} from '../../services/musicProvider';
import {
  correctCursorTime,
  followEntry,
  listEarlierEntries,
  moveToEarlierEntry,
  moveToNextEntry,
  restartEntry,
} from './moveCursor';
import { getCurrentEntry, type RunEntry } from './planning/runDraft';
import { updateSchedule } from './planning/schedule';
import { listQueueEntries } from './runQueue';
import { isRunActive, type PlayerQueue, type RunState } from './runState';
import {
  addPlayedTime,
  continueRun,
  endRun,
  pauseRun,
  recordPlay,
} from './runTransitions';
import {
  handleUnplayableEntry,
  recordUnplayableEntry,
} from './unplayableEntry';
import { askForStop } from './unobservedStop';

/** How long the player may run past an entry's `endSec` before the app cuts the track itself. */
export const END_GRACE_SEC = 0.5;
const MAX_CONNECTION_WAIT_MS = 120_000;

export interface Observation extends PlayerObservation {
  isOnline: boolean;
  nowMs: number;
}

type EntrySnapshot = Extract<PlayerSnapshot, { kind: 'atEntry' }>;

const isCurrentKey = (run: RunState, key: string): boolean =>
  isRunActive(run) &&
  run.pauseReason !== 'offline' &&
  getCurrentEntry(run).key === key;

function recordPassedEntry(
  run: RunState,
  { cause, addedSec }: PassedEntry,
): RunState {
  if (cause === 'unplayable') return recordUnplayableEntry(run);
  return recordPlay(addPlayedTime(run, addedSec), {
    skipped: cause === 'skipped',
    estimated: cause === 'estimated' || run.play.isEstimated,
  });
}

/** The app saw each entry end, so the rules choose what follows. They can leave the player's queue. */
function applyObservedEntries(
  initialRun: RunState,
  { passedEntries, isOnline }: Observation,
): RunState {
  let run = initialRun;
  for (const passedEntry of passedEntries) {
    if (!isCurrentKey(run, passedEntry.key)) break;
    run =
      passedEntry.cause === 'unplayable'
        ? handleUnplayableEntry(run, isOnline)
        : moveToNextEntry(recordPassedEntry(run, passedEntry));
  }
  return run;
}

/** These entries are past, so the run follows the queue as the player held it. */
function applyUnobservedEntries(
  initialRun: RunState,
  heldEntries: RunEntry[],
  observation: Observation,
): RunState {
  const { passedEntries, snapshot } = observation;
  const lastPlayedIndex = passedEntries.findLastIndex(
    ({ cause }) => cause !== 'unplayable',
  );
  let run = initialRun;
  for (const [index, passedEntry] of passedEntries.entries()) {
    // The phone can have been offline when the player dropped these entries, so they are tried again.
    const isRetried = snapshot.kind === 'queueEnded' && index > lastPlayedIndex;
    if (isRetried)
      return pauseRun(
        correctCursorTime(updateSchedule(run)),
        'stoppedInBackground',
      );

    run = recordPassedEntry(run, passedEntry);
    const nextEntry = heldEntries[index + 1];
    if (nextEntry) run = followEntry(run, nextEntry);
    else if (listQueueEntries(run).length === 1) return endRun(run);
    else {
      const moved = moveToNextEntry(run);
      return isRunActive(moved)
        ? pauseRun(moved, 'stoppedInBackground')
        : moved;
    }
  }
  return passedEntries.length > 0 ? updateSchedule(run, initialRun) : run;
}

function applyPassedEntries(
  run: RunState,
  { entries, currentIndex }: PlayerQueue,
  observation: Observation,
): RunState {
  return observation.isAfterSuspension
    ? applyUnobservedEntries(run, entries.slice(currentIndex), observation)
    : applyObservedEntries(run, observation);
}

/** The player is on the run's current entry. */
function applyPosition(
  run: RunState,
  { addedSec, isPlaying, positionSec }: EntrySnapshot,
  nowMs: number,
): RunState {
  const hasStarted = isPlaying || addedSec > 0;
  const observedRun = correctCursorTime({
    ...run,
    play: {
      ...run.play,
      startedAt:
        run.play.startedAt ?? (hasStarted ? nowMs - addedSec * 1000 : null),
      observedAtMs: nowMs,
      positionSec,
      playedSec: run.play.playedSec + addedSec,
      isAdvancing: isPlaying,
    },
  });
  const { endSec } = getCurrentEntry(observedRun);
  const isOverdue = endSec !== null && positionSec >= endSec + END_GRACE_SEC;
  return isOverdue ? moveToNextEntry(recordPlay(observedRun)) : observedRun;
}

/** The system's "previous" control moved the player to `entry`. The run never goes back out of its block. */
function applySystemPrevious(
  run: RunState,
  entry: RunEntry,
  snapshot: EntrySnapshot,
  observation: Observation,
): RunState {
  const played = addPlayedTime(
    run,
    observation.passedEntries[0]?.addedSec ?? 0,
  );
  const isInBlock = entry.blockIndex === run.cursor.blockIndex;
  const [target] = isInBlock ? [entry] : listEarlierEntries(run);
  if (!target) return restartEntry(played);
  const moved = moveToEarlierEntry(played, target);
  return isInBlock ? applyPosition(moved, snapshot, observation.nowMs) : moved;
}

function applyEntrySnapshot(
  previousRun: RunState,
  queue: PlayerQueue,
  snapshot: EntrySnapshot,
  observation: Observation,
): RunState {
  const { isPlaying, key } = snapshot;
  const currentIndex = queue.entries.findLastIndex(entry => entry.key === key);
  const entry = queue.entries[currentIndex];
  if (!entry)
    throw new Error(
      `The player is at entry "${key}", which the run did not queue`,
    );
  const isEditRefused =
    queue.isEditRefused && currentIndex === queue.currentIndex;
  const run: RunState = {
    ...previousRun,
    status: isPlaying ? 'playing' : 'paused',
    pauseReason: isPlaying ? null : previousRun.pauseReason,
    queue: { ...queue, currentIndex, isPlaying, isEditRefused },
  };
  if (currentIndex < queue.currentIndex)
    return applySystemPrevious(run, entry, snapshot, observation);

  const passed = applyPassedEntries(run, queue, observation);
  if (!isRunActive(passed) || passed.pauseReason === 'offline') return passed;
  // The end position can differ. If the rules chose another track, `getPlayerEffect` corrects the player.
  const { blockIndex, entryIndex, track } = getCurrentEntry(passed);
  const isOnEntry =
    blockIndex === entry.blockIndex &&
    entryIndex === entry.entryIndex &&
    track.id === entry.track.id;
  return isOnEntry
    ? applyPosition(passed, snapshot, observation.nowMs)
    : passed;
}

/** An offline pause ends by itself only if the app saw the connection return soon, and nothing else plays. */
function awaitConnection(
  run: RunState,
  { isAfterSuspension, isOnline, nowMs, snapshot }: Observation,
): RunState {
  if (!run.isAwaitingConnection) return run;
  const isTooLate =
    isAfterSuspension || nowMs - run.play.observedAtMs > MAX_CONNECTION_WAIT_MS;
  if (isTooLate || snapshot.kind === 'externalChange')
    return { ...run, isAwaitingConnection: false };
  return isOnline ? continueRun(run) : run;
}

/** Brings the run in line with the player, which keeps going while the app is suspended. */
export function applyObservation(
  previousRun: RunState,
  observation: Observation,
): RunState {
  const { queue } = previousRun;
  const { nowMs, snapshot } = observation;
  if (!queue) return awaitConnection(previousRun, observation);
  if (snapshot.kind === 'atEntry')
    return applyEntrySnapshot(previousRun, queue, snapshot, observation);

  const run = { ...previousRun, queue: null };
  switch (snapshot.kind) {
    case 'queueEnded':
      return applyPassedEntries(run, queue, observation);
    case 'externalChange':
      return pauseRun(run, 'externalTrack');
    case 'stopped':
      return pauseRun(run, 'playerError');
    case 'unknown':
      return askForStop(run, nowMs);
  }
}
