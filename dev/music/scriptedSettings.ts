import type {
  AuthorizationStatus,
  SubscriptionStatus,
} from '../../src/services/musicProvider';

/** The conditions of the music service, and the faults that MusicKit is reported to have. */
export interface ScriptedSettings {
  authorizationStatus: AuthorizationStatus | 'restricted';
  refusesAuthorization: boolean;
  subscriptionStatus: SubscriptionStatus;
  /** Tracks that the library lists as unavailable. */
  unavailableTrackIds: readonly string[];
  /** Tracks that the library lists as playable, and that fail in the player. */
  unplayableTrackIds: readonly string[];
  /** Tracks that the library lists with a duration of 0, and that play for their real one. */
  unknownDurationTrackIds: readonly string[];
  /** The delay of library requests and queue loads. */
  responseDelayMs: number;
  /** Library requests reject although the phone is online. */
  failsRequests: boolean;

  /** Commands, events and new entries take the time that they take on a phone. */
  hasLatency: boolean;
  /** How the player shows that it has passed the last entry. */
  queueEnd: 'rewind' | 'stopped' | 'noEntry' | 'autoplay';
  /** The player is briefly stopped, with no current entry, between two entries. */
  hasEntryGap: boolean;
  /** The current entry's id matches no element of the entry list. */
  changesEntryIds: boolean;
  /** Unplayable tracks vanish when the queue loads, not when the player reaches them. */
  dropsOnLoad: boolean;
  ignoresSkip: boolean;
  ignoresStartTime: boolean;
  ignoresEndTime: boolean;
  /** A seek has an effect only while the player plays. */
  ignoresPausedSeek: boolean;
  loadNeverFinishes: boolean;
}

export const defaultScriptedSettings: ScriptedSettings = {
  authorizationStatus: 'notDetermined',
  refusesAuthorization: false,
  subscriptionStatus: 'active',
  unavailableTrackIds: [],
  unplayableTrackIds: [],
  unknownDurationTrackIds: [],
  responseDelayMs: 0,
  failsRequests: false,
  hasLatency: false,
  queueEnd: 'rewind',
  hasEntryGap: false,
  changesEntryIds: false,
  dropsOnLoad: false,
  ignoresSkip: false,
  ignoresStartTime: false,
  ignoresEndTime: false,
  ignoresPausedSeek: false,
  loadNeverFinishes: false,
};
