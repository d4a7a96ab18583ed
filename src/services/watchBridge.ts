import type { Unsubscribe } from '../utils/emitter';

export type WatchStatus =
  'notPaired' | 'appNotInstalled' | 'notReachable' | 'connected';

/** A message from the watch, which waits for one reply. */
export interface WatchRequest {
  json: string;
  /** The lock state at the time of delivery to the listener. */
  isPhoneLocked: boolean;
  /** Has no effect after the bridge has timed the request out. */
  sendReply(json: string): Promise<void>;
}

/** Carries JSON strings. `src/watch/models/watchProtocol.ts` defines their content. */
export interface WatchBridge {
  getStatus(): WatchStatus;
  subscribeToStatus(listener: (status: WatchStatus) => void): Unsubscribe;
  /** Requests that arrive without a listener are buffered until they time out. */
  subscribeToRequests(listener: (request: WatchRequest) => void): Unsubscribe;
  subscribeToUnlock(listener: () => void): Unsubscribe;
  /** Delivers at once if the watch is reachable. Otherwise only the newest state is kept for later. */
  publishState(json: string): Promise<void>;
}
