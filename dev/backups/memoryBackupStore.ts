import { randomUUID } from 'node:crypto';

import {
  MAX_BACKUPS_PER_DEVICE,
  type BackupContent,
  type BackupMetadata,
  type BackupStore,
} from '../../server/src/backupStore';

interface StoredBackup {
  metadata: BackupMetadata;
  content: BackupContent;
}

export function createMemoryBackupStore(
  getNowMs: () => number = Date.now,
): BackupStore {
  const backupsByDevice = new Map<string, StoredBackup[]>();
  const getBackups = (deviceBackupId: string): StoredBackup[] =>
    backupsByDevice.get(deviceBackupId) ?? [];
  const deletionCountsByDevice = new Map<string, number>();
  const getDeletionCount = (deviceBackupId: string): number =>
    deletionCountsByDevice.get(deviceBackupId) ?? 0;

  return {
    async insertBackup(deviceBackupId, content, maxDeletionCount) {
      if (getDeletionCount(deviceBackupId) > maxDeletionCount) return null;
      const metadata = {
        id: randomUUID(),
        createdAt: new Date(getNowMs()),
        sizeBytes: content.ciphertext.length,
        schemaVersion: content.schemaVersion,
      };
      const backups = [{ metadata, content }, ...getBackups(deviceBackupId)];
      backupsByDevice.set(
        deviceBackupId,
        backups.slice(0, MAX_BACKUPS_PER_DEVICE),
      );
      return metadata;
    },
    listBackups: async deviceBackupId =>
      getBackups(deviceBackupId).map(backup => backup.metadata),
    findBackup: async (deviceBackupId, id) =>
      getBackups(deviceBackupId).find(backup => backup.metadata.id === id)
        ?.content ?? null,
    async deleteBackups(deviceBackupId) {
      backupsByDevice.delete(deviceBackupId);
      deletionCountsByDevice.set(
        deviceBackupId,
        getDeletionCount(deviceBackupId) + 1,
      );
    },
    countDeletions: async deviceBackupId => getDeletionCount(deviceBackupId),
    checkHealth: () => Promise.resolve(),
    close: () => Promise.resolve(),
  };
}
