import type { MusicEvent, PlayerSnapshot } from '../../services/musicProvider';
import type { SongState } from './runState';

export type EntryOutcome = Extract<
  MusicEvent,
  { type: 'trackEnded' | 'unplayable' }
>;

/** The player's state, and how it reported that entries ended. */
export interface Observation {
  snapshot: PlayerSnapshot;
  outcomesByKey: ReadonlyMap<string, EntryOutcome>;
  isOnline: boolean;
  nowMs: number;
}

/** The time that `song` played between its last observation and `outcome`. */
export function getSecondsUntilOutcome(
  song: SongState,
  outcome: EntryOutcome | undefined,
): number {
  return outcome?.type === 'trackEnded'
    ? Math.max(0, song.carriedSec + outcome.playedSec - song.playedSec)
    : 0;
}
