import type { MusicEvent, PlayerSnapshot } from '../../services/musicProvider';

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
