import type { Unsubscribe } from '../utils/emitter';

export interface Track {
  id: string;
  title: string;
  artist: string;
  album: string;
  durationSec: number;
  playable: boolean;
}

export interface Playlist {
  id: string;
  name: string;
}

export interface Page<Item> {
  items: Item[];
  hasMore: boolean;
}

export type AuthorizationStatus = 'notDetermined' | 'authorized' | 'denied';

export type SubscriptionStatus = 'active' | 'inactive' | 'unknown';

/** After this much of a track, "previous" restarts it, in the app and in the system's controls. */
export const RESTART_THRESHOLD_SEC = 3;

export interface QueueEntry {
  /** Unique within a queue, also when a track repeats. */
  key: string;
  track: Track;
  startSec: number;
  /** The position at which the player cuts the entry. Null plays it to its end. */
  endSec: number | null;
}

export interface QueueLoad {
  /** The entries that the system's "previous" control can return to. */
  precedingEntries: QueueEntry[];
  /** The current entry, and those after it. */
  entries: QueueEntry[];
  /** The position in the current entry. */
  positionSec: number;
}

/** An entry that the player has left. */
export interface PassedEntry {
  key: string;
  /** `estimated` means that it played while the app was suspended. */
  cause: 'completed' | 'skipped' | 'unplayable' | 'estimated';
  /** Its playing time since the previous observation. */
  addedSec: number;
}

export type PlayerSnapshot =
  | {
      kind: 'atEntry';
      key: string;
      isPlaying: boolean;
      positionSec: number;
      /** The entry's playing time since the previous observation. A seek adds none. */
      addedSec: number;
    }
  /** The player passed its last entry. */
  | { kind: 'queueEnded' }
  /** Audio from outside the queue took over. */
  | { kind: 'externalChange'; title: string | null }
  /** The player holds no queue, or stopped in the middle of it. */
  | { kind: 'stopped' }
  /** The player's state does not show how far it got. */
  | { kind: 'unknown' };

/** What the player did since the previous observation or command. */
export interface PlayerObservation {
  /** In playing order, from the entry that was current. */
  passedEntries: PassedEntry[];
  snapshot: PlayerSnapshot;
  isAfterSuspension: boolean;
}

/** `playerChanged` is a hint to observe the player. A seek has no event. */
export interface MusicEvent {
  type: 'playerChanged' | 'subscriptionLost';
}

/** The player cannot play the current entry, or cannot fetch it while offline. */
export class UnplayableTrackError extends Error {}

export interface MusicLibrary {
  getAuthorizationStatus(): Promise<AuthorizationStatus>;
  requestAuthorization(): Promise<AuthorizationStatus>;
  /** Resolves to `unknown` when the service cannot be asked. */
  getSubscriptionStatus(): Promise<SubscriptionStatus>;
  /** An empty `query` lists the whole library in a stable order. */
  searchSongs(
    query: string,
    offset: number,
    limit: number,
  ): Promise<Page<Track>>;
  searchPlaylists(
    query: string,
    offset: number,
    limit: number,
  ): Promise<Page<Playlist>>;
  /** Resolves to every track of the playlist, or to null if it was deleted. */
  getPlaylistTracks(playlistId: string): Promise<Track[] | null>;
  /** Resolves to an image URI that must not be persisted, or null without artwork. */
  resolveArtwork(trackId: string, sizePx: number): Promise<string | null>;
}

/**
 * Calls run one at a time. After an observation whose snapshot is not
 * `atEntry`, the player holds no queue.
 */
export interface MusicPlayer {
  /** Replaces the queue, and leaves the player paused. Can reject with `UnplayableTrackError`. */
  loadQueue(load: QueueLoad): Promise<void>;
  /** Replaces the entries after the current one without a gap, or rejects and changes nothing. */
  replaceUpcomingEntries(entries: QueueEntry[]): Promise<void>;
  /** Can reject with `UnplayableTrackError`. */
  resumePlayback(): Promise<void>;
  pausePlayback(): Promise<void>;
  /** Moves to the next entry, and does not report the one that it leaves. Rejects if the player ignores it. */
  skipEntry(): Promise<void>;
  /** Stops and clears the queue. */
  stopPlayback(): Promise<void>;
  observePlayer(): Promise<PlayerObservation>;
  subscribe(listener: (event: MusicEvent) => void): Unsubscribe;
}

export type MusicProvider = MusicLibrary & MusicPlayer;
