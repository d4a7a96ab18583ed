import {
  getCursorTrack,
  getSongLengthSec,
  projectNextCursor,
  type Cursor,
} from './cursor';
import {
  getSecondsUntilOutcome,
  type EntryOutcome,
  type Observation,
} from './observation';
import { getEntryKey } from './queuePlan';
import { dropUnavailableDraws } from './replan';
import { createSongState, isRunActive, type RunState } from './runState';
import {
  addPlayedTime,
  failRun,
  moveTo,
  moveToNextSong,
  pauseRun,
  recordSong,
  SONG_OPENING_SEC,
} from './runTransitions';

const MAX_UNPLAYABLE_COUNT = 3;

/**
 * Songs without an outcome are assumed to have played in full. If the clock
 * leaves too little time for that, some were skipped, and all of them are
 * shortened by the returned factor, so that the run's total time stays right.
 */
function getEstimateScale(
  run: RunState,
  outcomes: (EntryOutcome | undefined)[],
  { snapshot, nowMs }: Observation,
): number {
  let availableSec =
    (nowMs - run.song.observedAtMs) / 1000 - snapshot.playedSec;
  let assumedSec = 0;
  let cursor: Cursor | null = run.cursor;
  for (const [index, outcome] of outcomes.entries()) {
    if (!cursor) break;
    const song = index === 0 ? run.song : createSongState(nowMs);
    if (outcome) availableSec -= getSecondsUntilOutcome(song, outcome);
    else assumedSec += getSongLengthSec(run.plan, cursor) - song.positionSec;
    cursor = projectNextCursor(run, cursor);
  }
  return assumedSec <= availableSec + 1
    ? 1
    : Math.max(0, availableSec / assumedSec);
}

function recordOutcome(
  run: RunState,
  outcome: EntryOutcome | undefined,
  estimateScale: number,
  isOnline: boolean,
): RunState {
  const { song } = run;
  if (!outcome) {
    const songRemainingSec = Math.max(
      0,
      getSongLengthSec(run.plan, run.cursor) - song.positionSec,
    );
    return recordSong(addPlayedTime(run, songRemainingSec * estimateScale), {
      estimated: true,
    });
  }
  if (outcome.type === 'trackEnded') {
    const addedSec = getSecondsUntilOutcome(song, outcome);
    return recordSong(addPlayedTime(run, addedSec), {
      skipped: outcome.skipped,
    });
  }
  // A song that fails on a reload keeps the time that it had played before.
  const recorded = recordSong(run, {
    skipped: true,
    unavailable: song.playedSec === 0,
  });
  return isOnline
    ? {
        ...recorded,
        unavailableTrackIds: [
          ...run.unavailableTrackIds,
          getCursorTrack(run.cursor).id,
        ],
      }
    : recorded;
}

function hasTooManyUnplayableSongs({ plan, playEvents }: RunState): boolean {
  const unplayableEvents = playEvents
    .slice(-MAX_UNPLAYABLE_COUNT)
    .filter(
      ({ track, unavailable }) =>
        unavailable && !plan.toleratedTrackIds.includes(track.id),
    );
  return unplayableEvents.length === MAX_UNPLAYABLE_COUNT;
}

/**
 * Records the queue entries that the player has left behind, from the current
 * song on. Up to the last entry that the user heard, the run follows the queue
 * as it was planned. From there the rules decide, and may leave that queue.
 */
export function passEntries(
  initialRun: RunState,
  passedKeys: string[],
  observation: Observation,
): RunState {
  const { snapshot, outcomesByKey, isOnline } = observation;
  const outcomes = passedKeys.map(key => outcomesByKey.get(key));
  // The player reports an outcome for each entry, unless the app is suspended.
  const wasSuspended = outcomes.includes(undefined);
  const estimateScale = wasSuspended
    ? getEstimateScale(initialRun, outcomes, observation)
    : 1;
  // Every entry after this index was unplayable. A current song past its opening counts as heard.
  const lastHeardIndex =
    snapshot.playedSec > SONG_OPENING_SEC
      ? passedKeys.length
      : outcomes
          .map(outcome => outcome?.type !== 'unplayable')
          .lastIndexOf(true);

  let run = initialRun;
  for (const [index, outcome] of outcomes.entries()) {
    // A key mismatch means that the rules left the queue, so its later entries do not count.
    if (!isRunActive(run) || getEntryKey(run, run.cursor) !== passedKeys[index])
      break;
    // The library's own `playable` flag does not depend on the connection.
    if (index > lastHeardIndex && getCursorTrack(run.cursor).playable) {
      if (!isOnline) return pauseRun(run, 'offline');
      // The phone may have been offline when the player stopped here, so the song is loaded again.
      if (wasSuspended && snapshot.isQueueExhausted) break;
    }

    run = recordOutcome(run, outcome, estimateScale, isOnline);
    if (index < lastHeardIndex) {
      // The queue was planned from the `unavailableTrackIds` of `initialRun`.
      run = moveTo(run, projectNextCursor(initialRun, run.cursor));
    } else if (hasTooManyUnplayableSongs(run)) {
      return failRun(run, 'unplayableTracks');
    } else {
      run = moveToNextSong(moveTo(run, dropUnavailableDraws(run, run.cursor)));
    }
  }
  return run.unavailableTrackIds === initialRun.unavailableTrackIds
    ? run
    : moveTo(run, dropUnavailableDraws(run, run.cursor));
}
