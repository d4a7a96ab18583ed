import type { StoreApi } from 'zustand/vanilla';

import type { Clock } from '../../src/services/clock';
import type { KeyValueStore, Services } from '../../src/services/services';
import type { PreviewSettings } from './previewSettings';

/** One launch of the app. */
export interface AppProcess {
  id: string;
  services: Services;
  /** Afterwards no timer of this launch fires and none of its writes lands. */
  terminate(): void;
}

/** Wraps `services` so that suspension, termination and storage faults apply to the app only. */
export function createAppProcess(
  services: Services,
  settingsStore: StoreApi<PreviewSettings>,
): AppProcess {
  let isTerminated = false;

  /** Calls `callback` once `isAllowed` holds, unless the process was terminated. */
  function runWhenAllowed(
    isAllowed: (settings: PreviewSettings) => boolean,
    callback: () => void,
  ): void {
    if (isTerminated) return;
    if (isAllowed(settingsStore.getState())) return callback();
    const unsubscribe = settingsStore.subscribe(() => {
      unsubscribe();
      setTimeout(() => runWhenAllowed(isAllowed, callback), 0);
    });
  }

  const waitUntil = (
    isAllowed: (settings: PreviewSettings) => boolean,
  ): Promise<void> =>
    new Promise(resolve => runWhenAllowed(isAllowed, resolve));

  const clock: Clock = {
    getNowMs: services.clock.getNowMs,
    setTimeout(callback, delayMs) {
      let isCancelled = false;
      const cancelTimeout = services.clock.setTimeout(
        () =>
          runWhenAllowed(
            ({ isSuspended }) => !isSuspended,
            () => isCancelled || callback(),
          ),
        delayMs,
      );
      return () => {
        isCancelled = true;
        cancelTimeout();
      };
    },
  };

  async function checkRead(key: string): Promise<void> {
    const matchesKey = (text: string | null): boolean =>
      text !== null && key.includes(text);
    await waitUntil(({ stalledReadKey }) => !matchesKey(stalledReadKey));
    if (matchesKey(settingsStore.getState().failingReadKey))
      throw new Error(`Read of "${key}" failed: it matches failingReadKey`);
  }

  async function checkWrite(): Promise<void> {
    await waitUntil(() => !isTerminated);
    if (settingsStore.getState().failsWrites)
      throw new Error('Write failed: failsWrites is true');
  }

  const store = services.keyValueStore;
  const keyValueStore: KeyValueStore = {
    getItem: key => checkRead(key).then(() => store.getItem(key)),
    setItem: (key, value) => checkWrite().then(() => store.setItem(key, value)),
    multiRemove: keys => checkWrite().then(() => store.multiRemove(keys)),
    getAllKeys: () => store.getAllKeys(),
  };

  return {
    id: services.random.createId(),
    services: { ...services, clock, keyValueStore },
    terminate() {
      isTerminated = true;
    },
  };
}
