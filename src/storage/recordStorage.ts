import { z } from 'zod';

import { getErrorMessage } from '../services/getErrorMessage';
import type { KeyValueStore } from '../services/services';
import { createTaskQueue, type EnqueueTask } from '../services/taskQueue';

/** The version of every stored record. Raising it requires a migration. */
const SCHEMA_VERSION = 1;

const envelopeSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  data: z.unknown(),
});

export interface RecordStorage {
  /**
   * Resolves to null only if `key` does not exist. Rejects if the read fails
   * or the record is invalid, so that no caller mistakes it for an empty one.
   */
  readRecord<Data>(key: string, schema: z.ZodType<Data>): Promise<Data | null>;
  writeRecord(key: string, data: unknown): Promise<void>;
  removeRecords(keys: readonly string[]): Promise<void>;
  listKeys(keyPrefix: string): Promise<string[]>;
}

/** Stores versioned JSON records under `namespace`. Operations on a key run in call order. */
export function createRecordStorage(
  keyValueStore: KeyValueStore,
  namespace: string,
): RecordStorage {
  const queuesByKey = new Map<string, EnqueueTask>();
  const getStoreKey = (key: string): string => `${namespace}/${key}`;

  function getQueue(key: string): EnqueueTask {
    const queue = queuesByKey.get(key) ?? createTaskQueue();
    queuesByKey.set(key, queue);
    return queue;
  }

  return {
    readRecord: (key, schema) =>
      getQueue(key)(async () => {
        try {
          const json = await keyValueStore.getItem(getStoreKey(key));
          if (json === null) return null;
          return schema.parse(envelopeSchema.parse(JSON.parse(json)).data);
        } catch (cause) {
          throw new Error(
            `Cannot read record "${getStoreKey(key)}": ${getErrorMessage(cause)}`,
            { cause },
          );
        }
      }),

    writeRecord: (key, data) =>
      getQueue(key)(() =>
        keyValueStore.setItem(
          getStoreKey(key),
          JSON.stringify({ schemaVersion: SCHEMA_VERSION, data }),
        ),
      ),

    async removeRecords(keys) {
      // One batch removal occupies the queue of every key that it covers.
      const earlierOperations = keys.map(key =>
        getQueue(key)(() => Promise.resolve()),
      );
      const removal = Promise.all(earlierOperations).then(() =>
        keyValueStore.multiRemove(keys.map(getStoreKey)),
      );
      await Promise.all([
        removal,
        ...keys.map(key => getQueue(key)(() => removal)),
      ]);
    },

    async listKeys(keyPrefix) {
      const storeKeyPrefix = getStoreKey(keyPrefix);
      const storeKeys = await keyValueStore.getAllKeys();
      return storeKeys
        .filter(storeKey => storeKey.startsWith(storeKeyPrefix))
        .map(storeKey => storeKey.slice(namespace.length + 1));
    },
  };
}
