import type { StoreApi } from 'zustand/vanilla';

import type { Clock } from '../../src/utils/clock';
import type { KeyValueStore, Services } from '../../src/services/services';
import type { PreviewSettings } from './previewSettings';

/** One launch of the app. */
export interface AppProcess {
  id: string;
  services: Services;
  /** Resolves once no write is pending, also none that waited for an earlier one. */
  waitForWrites(): Promise<void>;
  /** Afterwards no timer of this launch fires and none of its writes lands. */
  terminate(): void;
}

/** Wraps `services` so that termination and storage faults apply to the app only. */
export function createAppProcess(
  services: Services,
  settingsStore: StoreApi<PreviewSettings>,
): AppProcess {
  const pendingWrites = new Set<Promise<void>>();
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
    setTimeout: (callback, delayMs) =>
      services.clock.setTimeout(() => isTerminated || callback(), delayMs),
  };

  async function checkRead(key: string): Promise<void> {
    const matchesKey = (text: string | null): boolean =>
      text !== null && key.includes(text);
    await waitUntil(({ stalledReadKey }) => !matchesKey(stalledReadKey));
    if (matchesKey(settingsStore.getState().failingReadKey))
      throw new Error(`Read of "${key}" failed: it matches failingReadKey`);
  }

  async function runWrite(startWrite: () => Promise<void>): Promise<void> {
    // The promise of a terminated process stays pending, so its caller never continues.
    await waitUntil(() => !isTerminated);
    if (settingsStore.getState().failsWrites)
      throw new Error('Write failed: failsWrites is true');
    const write = startWrite();
    pendingWrites.add(write);
    await write.finally(() => pendingWrites.delete(write));
  }

  const store = services.keyValueStore;
  const keyValueStore: KeyValueStore = {
    getItem: key => checkRead(key).then(() => store.getItem(key)),
    setItem: (key, value) => runWrite(() => store.setItem(key, value)),
    multiRemove: keys => runWrite(() => store.multiRemove(keys)),
    getAllKeys: () => store.getAllKeys(),
  };

  return {
    id: services.random.createId(),
    services: { ...services, clock, keyValueStore },
    async waitForWrites() {
      do {
        await Promise.allSettled(pendingWrites);
        await new Promise(resolve => setTimeout(resolve, 0));
      } while (pendingWrites.size > 0);
    },
    terminate() {
      isTerminated = true;
    },
  };
}
