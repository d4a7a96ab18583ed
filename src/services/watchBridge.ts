import type { Unsubscribe } from './emitter';

export type WatchStatus =
  'notPaired' | 'appNotInstalled' | 'notReachable' | 'connected';

export interface WatchBridge {
  getStatus(): WatchStatus;
  subscribeToStatus(listener: (status: WatchStatus) => void): Unsubscribe;
}
