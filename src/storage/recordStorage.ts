import { z } from 'zod';

import { getErrorMessage } from '../utils/getErrorMessage';
import type { KeyValueStore } from '../services/services';
import { NewerVersionError, type RecordFormat } from './recordFormat';

const envelopeSchema = z.object({
  schemaVersion: z.int().positive(),
  data: z.unknown(),
});

export interface RecordStorage {
  /**
   * Resolves to null only if `key` does not exist. Rejects if the read fails
   * or the record is invalid, so that no caller mistakes it for an empty one.
   */
  readRecord<Data>(
    key: string,
    format: RecordFormat<Data>,
  ): Promise<Data | null>;
  /** Rejects if the last read of `key` found a record of a newer version. */
  writeRecord<Data>(
    key: string,
    format: RecordFormat<Data>,
    data: NoInfer<Data>,
  ): Promise<void>;
  removeRecords(keys: readonly string[]): Promise<void>;
  listKeys(keyPrefix: string): Promise<string[]>;
}

/** Stores versioned JSON records under `namespace`. Operations on a key run in call order. */
export function createRecordStorage(
  keyValueStore: KeyValueStore,
  namespace: string,
): RecordStorage {
  const lastOperationsByKey = new Map<string, Promise<unknown>>();
  const newerVersionErrorsByKey = new Map<string, NewerVersionError>();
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
    readRecord: (key, format) =>
      enqueueOperation([key], async () => {
        try {
          const json = await keyValueStore.getItem(getStoreKey(key));
          if (json === null) return null;
          const { schemaVersion, data } = envelopeSchema.parse(
            JSON.parse(json),
          );
          return format.parseRecord(data, schemaVersion);
        } catch (cause) {
          if (cause instanceof NewerVersionError) {
            newerVersionErrorsByKey.set(key, cause);
          }
          throw new Error(
            `Cannot read record "${getStoreKey(key)}": ${getErrorMessage(cause)}`,
            { cause },
          );
        }
      }),

    writeRecord: (key, format, data) =>
      enqueueOperation([key], async () => {
        const cause = newerVersionErrorsByKey.get(key);
        if (cause) {
          throw new Error(
            `Record "${getStoreKey(key)}" has a newer version than ${format.version}`,
            { cause },
          );
        }
        await keyValueStore.setItem(
          getStoreKey(key),
          JSON.stringify({ schemaVersion: format.version, data }),
        );
      }),

    removeRecords: keys =>
      enqueueOperation(keys, async () => {
        await keyValueStore.multiRemove(keys.map(getStoreKey));
        keys.forEach(key => newerVersionErrorsByKey.delete(key));
      }),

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
