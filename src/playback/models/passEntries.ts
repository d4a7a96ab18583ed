import {
  getCursorTrack,
  getSongLengthSec,
  projectNextCursor,
  type Cursor,
} from './cursor';
import type { EntryOutcome, Observation } from './observation';
import { getEntryKey } from './queuePlan';
import { dropUnavailableDraws } from './replan';
import { isRunActive, type RunState } from './runState';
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
    const { positionSec, playedSec, carriedSec } =
      index === 0 ? run.song : { positionSec: 0, playedSec: 0, carriedSec: 0 };
    if (!outcome)
      assumedSec += getSongLengthSec(run.plan, cursor) - positionSec;
    else if (outcome.type === 'trackEnded')
      availableSec -= carriedSec + outcome.playedSec - playedSec;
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
    const addedSec = Math.max(
      0,
      song.carriedSec + outcome.playedSec - song.playedSec,
    );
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

function hasTooManyUnplayableSongs({ playEvents }: RunState): boolean {
  const lastEvents = playEvents.slice(-MAX_UNPLAYABLE_COUNT);
  return (
    lastEvents.filter(({ unavailable }) => unavailable).length ===
    MAX_UNPLAYABLE_COUNT
  );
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
  const estimateScale = outcomes.includes(undefined)
    ? getEstimateScale(initialRun, outcomes, observation)
    : 1;
  const lastHeardIndex =
    snapshot.playedSec > SONG_OPENING_SEC
      ? passedKeys.length
      : outcomes
          .map(outcome => outcome?.type !== 'unplayable')
          .lastIndexOf(true);

  let run = initialRun;
  for (const [index, outcome] of outcomes.entries()) {
    if (!isRunActive(run) || getEntryKey(run, run.cursor) !== passedKeys[index])
      break;
    if (index > lastHeardIndex && !isOnline) return pauseRun(run, 'offline');

    run = recordOutcome(run, outcome, estimateScale, isOnline);
    if (index < lastHeardIndex)
      run = moveTo(run, projectNextCursor(initialRun, run.cursor));
    else if (hasTooManyUnplayableSongs(run))
      return failRun(run, 'unplayableTracks');
    else
      run = moveToNextSong(moveTo(run, dropUnavailableDraws(run, run.cursor)));
  }
  return run.unavailableTrackIds === initialRun.unavailableTrackIds
    ? run
    : moveTo(run, dropUnavailableDraws(run, run.cursor));
}
