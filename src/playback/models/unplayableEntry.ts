import { moveToNextEntry } from './moveCursor';
import { getCurrentEntry } from './planning/runDraft';
import type { RunState } from './runState';
import { failRun, pauseRun, recordPlay } from './runTransitions';

const MAX_UNPLAYABLE_COUNT = 3;

/** A track that fails on a reload keeps the time that it had played before. */
export function recordUnplayableEntry(run: RunState): RunState {
  return recordPlay(run, {
    skipped: true,
    unavailable: run.play.playedSec === 0,
  });
}

function hasTooManyUnplayableTracks({ plan, playEvents }: RunState): boolean {
  const trackIds = playEvents
    .slice(playEvents.findLastIndex(({ unavailable }) => !unavailable) + 1)
    .map(({ track }) => track.id)
    .filter(trackId => !plan.toleratedTrackIds.includes(trackId));
  return new Set(trackIds).size >= MAX_UNPLAYABLE_COUNT;
}

/** The player has just failed to play the current entry. */
export function handleUnplayableEntry(
  run: RunState,
  isOnline: boolean,
): RunState {
  const { track } = getCurrentEntry(run);
  // The library's own `playable` flag does not depend on the connection.
  if (!isOnline && track.playable) return pauseRun(run, 'offline');

  const recorded = {
    ...recordUnplayableEntry(run),
    unavailableTrackIds: [...run.unavailableTrackIds, track.id],
  };
  return hasTooManyUnplayableTracks(recorded)
    ? failRun(recorded, 'unplayableTracks')
    : moveToNextEntry(recorded);
}
