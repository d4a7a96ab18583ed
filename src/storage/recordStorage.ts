import { z } from 'zod';

import { getErrorMessage } from '../utils/getErrorMessage';
import type { KeyValueStore } from '../services/services';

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
  const lastOperationsByKey = new Map<string, Promise<unknown>>();
  const getStoreKey = (key: string): string => `${namespace}/${key}`;

  /** Runs `operation` after the earlier operations on any of `keys` have settled. */
  function enqueueOperation<Result>(
    keys: readonly string[],
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const earlierOperations = keys.flatMap(
      key => lastOperationsByKey.get(key) ?? [],
    );
    const result = Promise.all(earlierOperations).then(operation);
    const settled = result.catch(() => undefined);
    keys.forEach(key => lastOperationsByKey.set(key, settled));
    void settled.then(() =>
      keys
        .filter(key => lastOperationsByKey.get(key) === settled)
        .forEach(key => lastOperationsByKey.delete(key)),
    );
    return result;
  }

  return {
    readRecord: (key, schema) =>
      enqueueOperation([key], async () => {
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
      enqueueOperation([key], () =>
        keyValueStore.setItem(
          getStoreKey(key),
          JSON.stringify({ schemaVersion: SCHEMA_VERSION, data }),
        ),
      ),

    removeRecords: keys =>
      enqueueOperation(keys, () =>
        keyValueStore.multiRemove(keys.map(getStoreKey)),
      ),

    async listKeys(keyPrefix) {
      const storeKeyPrefix = getStoreKey(keyPrefix);
      const storeKeys = await keyValueStore.getAllKeys();
      return storeKeys
        .filter(storeKey => storeKey.startsWith(storeKeyPrefix))
        .map(storeKey => storeKey.slice(namespace.length + 1));
    },
  };
}

export async function removeAllRecords(storage: RecordStorage): Promise<void> {
  await storage.removeRecords(await storage.listKeys(''));
}
