import {
  requireWatchModule,
  type NativeWatchEvents,
  type NativeWatchModule,
} from '../../../modules/splitbeat-watch';
import type { Unsubscribe } from '../../utils/emitter';
import type { WatchBridge } from '../watchBridge';

export function createNativeWatchBridge(
  nativeModule: NativeWatchModule = requireWatchModule(),
): WatchBridge {
  function subscribeToEvent<Name extends keyof NativeWatchEvents>(
    eventName: Name,
    listener: (event: NativeWatchEvents[Name]) => void,
  ): Unsubscribe {
    const subscription = nativeModule.addListener(eventName, listener);
    return () => subscription.remove();
  }

  return {
    getStatus: () => nativeModule.getStatus(),
    publishState: json => nativeModule.publishState(json),
    subscribeToStatus: listener =>
      subscribeToEvent('onStatusChange', ({ status }) => listener(status)),
    subscribeToUnlock: listener => subscribeToEvent('onUnlock', listener),
    subscribeToRequests: listener =>
      subscribeToEvent('onRequest', ({ requestId, json, isPhoneLocked }) =>
        listener({
          json,
          isPhoneLocked,
          sendReply: reply => nativeModule.sendReply(requestId, reply),
        }),
      ),
  };
}
