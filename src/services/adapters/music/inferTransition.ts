import type { MusicEvent, QueueEntry } from '../../musicProvider';
import {
  getElapsedSec,
  getLengthSec,
  getUpcomingEntries,
  NATURAL_END_TOLERANCE_SEC,
  wasSuspended,
  type LoadedQueue,
} from './loadedQueue';
import type { Observation } from './queueAlignment';
import { inferStopCause, type StopCause } from './stopCause';

/** The position can differ from the clock by this much without a seek. */
const POSITION_TOLERANCE_SEC = 1;

export type PlayerState =
  | { kind: 'loaded'; queue: LoadedQueue }
  | { kind: 'external'; isPlaying: boolean }
  | { kind: 'stopped'; isQueueExhausted: boolean };

export interface Transition {
  state: PlayerState;
  /** Without the `statusChanged` that follows from `state`. */
  events: MusicEvent[];
  /** The player also shows such a state briefly between two entries, so it needs confirmation. */
  isProvisional: boolean;
}

export function createUnplayableEvent({ key }: QueueEntry): MusicEvent {
  return { type: 'unplayable', entryKey: key };
}

export function createSkipEvent(
  { key }: QueueEntry,
  playedSec: number,
): MusicEvent {
  return { type: 'trackEnded', entryKey: key, playedSec, skipped: true };
}

/** The current entry's `trackEnded`, given that its successor has played for `successorSec`. */
function createEndEvent(
  queue: LoadedQueue,
  atMs: number,
  successorSec: number,
): MusicEvent {
  const { currentEntry, isPlaying, positionSec, playedSec } = queue;
  const unobservedSec = isPlaying
    ? Math.max(0, getElapsedSec(queue, atMs) - successorSec)
    : 0;
  // Without a duration, a skip cannot be told from the song's end.
  const remainingSec =
    currentEntry.track.durationSec > 0
      ? Math.max(0, getLengthSec(currentEntry) - positionSec)
      : unobservedSec;
  return isPlaying && remainingSec - unobservedSec <= NATURAL_END_TOLERANCE_SEC
    ? {
        type: 'trackEnded',
        entryKey: currentEntry.key,
        playedSec: Math.round((playedSec + remainingSec) * 1000) / 1000,
        skipped: false,
      }
    : createSkipEvent(currentEntry, playedSec + unobservedSec);
}

/**
 * The outcomes of the current entry and of `passedEntries` after it. After a
 * suspension only the dropped entries are known, and the caller estimates the rest.
 */
function listOutcomes(
  queue: LoadedQueue,
  passedEntries: QueueEntry[],
  { alignedEntries, atMs }: Observation,
  successorSec: number,
): MusicEvent[] {
  const isDropped = (entry: QueueEntry): boolean =>
    alignedEntries.length === 0
      ? !queue.submittedEntries.includes(entry)
      : !alignedEntries.includes(entry);

  return [queue.currentEntry, ...passedEntries].flatMap(entry => {
    const isCurrent = entry === queue.currentEntry;
    const hasPlayed = isCurrent && queue.playedSec > POSITION_TOLERANCE_SEC;
    if (isDropped(entry) && !hasPlayed) return createUnplayableEvent(entry);
    if (wasSuspended(queue, atMs)) return [];
    return isCurrent
      ? createEndEvent(queue, atMs, successorSec)
      : createSkipEvent(entry, 0);
  });
}

function inferStop(
  queue: LoadedQueue,
  observation: Observation,
  cause: StopCause,
): Transition {
  const isQueueExhausted = cause === 'queueExhausted';
  const events = isQueueExhausted
    ? listOutcomes(queue, getUpcomingEntries(queue), observation, 0)
    : listOutcomes(queue, [], observation, 0).filter(
        event => event.type === 'trackEnded' && !event.skipped,
      );
  return {
    state: { kind: 'stopped', isQueueExhausted },
    events,
    isProvisional: true,
  };
}

function inferExternalSong(
  queue: LoadedQueue,
  observation: Observation,
): Transition {
  const { alignedEntries, currentEntry, currentIndex, status } = observation;
  const isAppendedByAutoplay =
    currentIndex !== null &&
    alignedEntries.includes(queue.currentEntry) &&
    alignedEntries.slice(currentIndex).every(entry => entry === null);
  if (isAppendedByAutoplay)
    return inferStop(queue, observation, 'queueExhausted');
  return {
    state: { kind: 'external', isPlaying: status === 'playing' },
    events: [{ type: 'externalChange', title: currentEntry?.title ?? '' }],
    isProvisional: true,
  };
}

function updateQueue(
  queue: LoadedQueue,
  { status, positionSec, atMs }: Observation,
  currentEntry: QueueEntry,
  playedSec: number,
): PlayerState {
  return {
    kind: 'loaded',
    queue: {
      ...queue,
      currentEntry,
      isPlaying: status === 'playing',
      positionSec,
      playedSec,
      observedAtMs: atMs,
    },
  };
}

function inferProgress(
  queue: LoadedQueue,
  observation: Observation,
): Transition {
  const { status, positionSec, atMs } = observation;
  const elapsedSec = getElapsedSec(queue, atMs);
  const advancedSec = positionSec - queue.positionSec;
  const hasJumped =
    advancedSec < -POSITION_TOLERANCE_SEC ||
    advancedSec > elapsedSec + POSITION_TOLERANCE_SEC;
  if (!hasJumped) {
    const playedSec = positionSec + (queue.playedSec - queue.positionSec);
    return {
      state: updateQueue(queue, observation, queue.currentEntry, playedSec),
      events: [],
      isProvisional: false,
    };
  }

  // A suspension can hide a pause, so the clock is only an upper bound.
  const maxPlayingSec =
    positionSec +
    Math.max(0, getLengthSec(queue.currentEntry) - queue.positionSec);
  const playingSec = queue.isPlaying ? Math.min(elapsedSec, maxPlayingSec) : 0;
  return {
    state: updateQueue(
      queue,
      observation,
      queue.currentEntry,
      queue.playedSec + playingSec,
    ),
    events: [
      {
        type: 'statusChanged',
        status: status === 'playing' ? 'playing' : 'paused',
      },
    ],
    isProvisional: true,
  };
}

function inferMove(
  queue: LoadedQueue,
  observation: Observation,
  entry: QueueEntry,
): Transition {
  const { positionSec, atMs } = observation;
  const elapsedSec = getElapsedSec(queue, atMs);
  const upcomingEntries = getUpcomingEntries(queue);
  const upcomingIndex = upcomingEntries.indexOf(entry);
  const isBackward = upcomingIndex < 0;

  const outcomes = isBackward
    ? listOutcomes(queue, [], observation, positionSec)
    : listOutcomes(
        queue,
        upcomingEntries.slice(0, upcomingIndex),
        observation,
        positionSec,
      );
  const playedSec = Math.min(positionSec, elapsedSec + POSITION_TOLERANCE_SEC);
  return {
    state: updateQueue(queue, observation, entry, playedSec),
    events: [...outcomes, { type: 'trackStarted', entryKey: entry.key }],
    // A position that cannot have been reached yet still belongs to the previous entry.
    isProvisional: isBackward || playedSec < positionSec,
  };
}

/** What must have happened between the last observation of `queue` and this one. */
export function inferTransition(
  queue: LoadedQueue,
  observation: Observation,
): Transition {
  const stopCause = inferStopCause(queue, observation);
  if (stopCause) return inferStop(queue, observation, stopCause);

  const entry = observation.alignedCurrentEntry;
  if (entry === null) return inferExternalSong(queue, observation);
  return entry === queue.currentEntry
    ? inferProgress(queue, observation)
    : inferMove(queue, observation, entry);
}
