import type { KeyValueStore } from '../../src/services/services';

const DATABASE_NAME = 'splitbeat';
const STORE_NAME = 'items';

function openDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () =>
      request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** AsyncStorage uses localStorage in a browser, whose quota of 5 MB is too small for a large library. */
export function createIndexedDbStore(): KeyValueStore {
  const database = openDatabase();

  /** Resolves to the result of `operation` once its transaction has committed. */
  async function runTransaction<Result>(
    mode: IDBTransactionMode,
    operation: (store: IDBObjectStore) => Result,
  ): Promise<Result> {
    const transaction = (await database).transaction(STORE_NAME, mode);
    const result = operation(transaction.objectStore(STORE_NAME));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(result);
      transaction.onabort = () => reject(transaction.error);
    });
  }

  return {
    async getItem(key) {
      const request = await runTransaction('readonly', store => store.get(key));
      return request.result ?? null;
    },
    async setItem(key, value) {
      await runTransaction('readwrite', store => store.put(value, key));
    },
    multiRemove: keys =>
      runTransaction('readwrite', store =>
        keys.forEach(key => store.delete(key)),
      ),
    async getAllKeys() {
      const request = await runTransaction('readonly', store =>
        store.getAllKeys(),
      );
      return request.result.map(String);
    },
  };
}
