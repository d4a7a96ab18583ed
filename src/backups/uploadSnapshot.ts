import type { BackupDependencies } from './backupDependencies';
import { encodeBackupFile, NONCE_BYTE_COUNT } from './models/backupFile';
import { deriveBackupKeys } from './models/backupKeys';
import type { BackupSettings } from './models/backupSettings';
import { readSnapshot } from './readSnapshot';
import { createBackupApi } from './repositories/backupApi';
import { runBlockingTask } from './runBlockingTask';
import type { Transfer } from './transferQueue';

const BACKUP_FILE_NAME = 'splitbeat-backup.json';

export type BackupTrigger = 'manual' | 'automatic';

/** Stores a backup on the service, and resolves to the settings that record it. */
export async function uploadSnapshot(
  dependencies: BackupDependencies,
  secret: Uint8Array,
  transfer: Transfer,
  trigger: BackupTrigger,
): Promise<BackupSettings> {
  const { diagnostics, logEvent, services } = dependencies;
  const keys = deriveBackupKeys(secret);
  const api = createBackupApi(services, keys, transfer.signal);

  // A large upload has a long timeout, so this small request also detects a silent service first.
  await transfer.beginStep('connecting');
  const deletionCount = await api.readDeletionCount();

  await transfer.beginStep('reading');
  const { snapshot, settings } = await readSnapshot(dependencies);

  await transfer.beginStep('encrypting');
  const nonce = services.random.getRandomBytes(NONCE_BYTE_COUNT);
  const encodeFile = (): string =>
    encodeBackupFile(snapshot, keys.encryptionKey, nonce);
  // Only a manual backup has the progress bar of the Backups screen.
  const fileText =
    trigger === 'manual'
      ? encodeFile()
      : await runBlockingTask(dependencies, encodeFile);

  await transfer.beginStep('uploading');
  const { sizeBytes } = await api.uploadBackup(
    fileText,
    deletionCount,
    fraction => transfer.setProgress({ step: 'uploading', fraction }),
  );

  transfer.throwIfCancelled();
  logEvent('backup', 'Backup stored', { sizeBytes });
  // The service has the backup, so a missing local copy is no failure.
  await services.files
    .writeTextFile(BACKUP_FILE_NAME, fileText)
    .catch((error: unknown) =>
      diagnostics.logError('The backup file wasn’t written', error),
    );
  return settings;
}
