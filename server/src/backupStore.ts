export const MAX_BACKUPS_PER_DEVICE = 10;

export interface BackupContent {
  schemaVersion: number;
  nonce: Buffer;
  ciphertext: Buffer;
}

export interface BackupMetadata {
  id: string;
  createdAt: Date;
  /** The length of the ciphertext. */
  sizeBytes: number;
  schemaVersion: number;
}

export class StoreUnavailableError extends Error {}

/** Every method rejects with `StoreUnavailableError` if the database fails. */
export interface BackupStore {
  /**
   * Inserts the backup and keeps the device's newest `MAX_BACKUPS_PER_DEVICE`,
   * atomically. Resolves to null, and inserts nothing, if `countDeletions`
   * exceeds `maxDeletionCount`.
   */
  insertBackup(
    deviceBackupId: string,
    content: BackupContent,
    maxDeletionCount: number,
  ): Promise<BackupMetadata | null>;
  /** Newest first. */
  listBackups(deviceBackupId: string): Promise<BackupMetadata[]>;
  /** `id` must be a UUID. */
  findBackup(deviceBackupId: string, id: string): Promise<BackupContent | null>;
  deleteBackups(deviceBackupId: string): Promise<void>;
  /** The number of `deleteBackups` calls for the device. */
  countDeletions(deviceBackupId: string): Promise<number>;
  checkHealth(): Promise<void>;
  close(): Promise<void>;
}
