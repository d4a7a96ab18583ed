import type { RecordStorage } from './recordStorage';

interface RevocableStorage extends RecordStorage {
  isRevoked(): boolean;
  /** Discards every later write and removal. */
  revoke(): void;
}

/**
 * Wraps `storage` for background work that a restore or a deletion can make
 * obsolete, so that the work cannot write old data over the new records.
 */
export function createRevocableStorage(
  storage: RecordStorage,
): RevocableStorage {
  let isRevoked = false;
  return {
    readRecord: storage.readRecord,
    listKeys: storage.listKeys,
    async writeRecord(key, format, data) {
      if (!isRevoked) await storage.writeRecord(key, format, data);
    },
    async removeRecords(keys) {
      if (!isRevoked) await storage.removeRecords(keys);
    },
    isRevoked: () => isRevoked,
    revoke() {
      isRevoked = true;
    },
  };
}
