import type { KeyValueStore } from '../src/services/services';

interface MemoryKeyValueStore extends KeyValueStore {
  items: Map<string, string>;
  /** Reads of the keys for which `shouldFail` returns true reject. */
  failReads(shouldFail: (key: string) => boolean): void;
  /** Writes and removals of the keys for which `shouldFail` returns true reject. */
  failWrites(shouldFail: (key: string) => boolean): void;
}

export function createMemoryKeyValueStore(): MemoryKeyValueStore {
  const items = new Map<string, string>();
  let shouldFailRead: (key: string) => boolean = () => false;
  let shouldFailWrite: (key: string) => boolean = () => false;

  function checkWrite(key: string): void {
    if (shouldFailWrite(key)) throw new Error(`Write of "${key}" failed`);
  }

  return {
    items,
    failReads: shouldFail => void (shouldFailRead = shouldFail),
    failWrites: shouldFail => void (shouldFailWrite = shouldFail),
    async getItem(key) {
      if (shouldFailRead(key)) throw new Error(`Read of "${key}" failed`);
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      checkWrite(key);
      items.set(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) {
        checkWrite(key);
        items.delete(key);
      }
    },
    getAllKeys: async () => [...items.keys()],
  };
}
