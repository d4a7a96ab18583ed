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

export interface QueueEntry {
  /** Unique among all entries ever queued, also when a track repeats. */
  key: string;
  track: Track;
  /** Position at which the player cuts the entry. Null plays it in full. */
  endTimeSec: number | null;
}

export type PlayerStatus = 'playing' | 'paused' | 'stopped';

export interface PlayerSnapshot {
  status: PlayerStatus;
  /** Null while stopped, and while a track from outside the queue is current. */
  entryKey: string | null;
  positionSec: number;
  /** `positionSec` plus the seconds rewound, minus the seconds seeked forward. */
  playedSec: number;
  /** The player stopped because it passed the last entry, and for no other cause. */
  isQueueExhausted: boolean;
}

/**
 * Events can arrive twice, and are lost while the app is suspended. The
 * exception is `unplayable`, which the provider can infer afterwards.
 */
export type MusicEvent =
  | { type: 'trackStarted'; entryKey: string }
  /** The player left the entry by itself or through a next or previous control. */
  | {
      type: 'trackEnded';
      entryKey: string;
      playedSec: number;
      skipped: boolean;
    }
  /** The player passed over the entry without playing it. */
  | { type: 'unplayable'; entryKey: string }
  /** A track from outside the queue became current. */
  | { type: 'externalChange'; title: string }
  | { type: 'subscriptionLost' }
  /** The status changed, or the position jumped within the current entry. */
  | { type: 'statusChanged'; status: PlayerStatus };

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

/** Each command resolves once `getPlayerSnapshot` reflects it. */
export interface MusicPlayer {
  /**
   * Replaces the queue and plays its first entry from `startPositionSec`, with
   * the system's shuffle and repeat off. Unplayable entries are passed over
   * and reported as events. Emits no `trackEnded` for the replaced entry.
   */
  playTracks(entries: QueueEntry[], startPositionSec: number): Promise<void>;
  /**
   * Replaces the entries after the current one without a gap. Rejects, and
   * changes nothing, if the current entry is not `currentEntryKey`.
   */
  replaceUpcomingTracks(
    currentEntryKey: string,
    entries: QueueEntry[],
  ): Promise<void>;
  pausePlayback(): Promise<void>;
  resumePlayback(): Promise<void>;
  /** Moves to the next entry and keeps the playing or paused status. */
  skipTrack(): Promise<void>;
  /** Stops and clears the queue. */
  stopPlayback(): Promise<void>;
  /** Emits every event that precedes the snapshot before it resolves. */
  getPlayerSnapshot(): Promise<PlayerSnapshot>;
  subscribe(listener: (event: MusicEvent) => void): Unsubscribe;
}

export type MusicProvider = MusicLibrary & MusicPlayer;
