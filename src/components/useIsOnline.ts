import { useSyncExternalStore } from 'react';

import { useServices } from '../contexts/ServicesContext';

export function useIsOnline(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
