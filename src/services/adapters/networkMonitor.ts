import NetInfo from '@react-native-community/netinfo';

import { createEmitter } from '../../utils/emitter';
import type { NetworkMonitor } from '../services';

export function createNetworkMonitor(): NetworkMonitor {
  const emitter = createEmitter<boolean>();
  let isOnline = true;

  // The default reachability check polls a Google server, and nothing may
  // leave the phone until the user enables backups.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === null || isConnected === isOnline) return;
    isOnline = isConnected;
    emitter.emit(isOnline);
  });

  return { isOnline: () => isOnline, subscribe: emitter.subscribe };
}
