import { isNewerVersionError } from '../../storage/recordFormat';
import type { RecordStorage } from '../../storage/recordStorage';
import { BackupError, type BackupErrorReason } from '../models/backupError';
import {
  backupSettingsFormat,
  defaultBackupSettings,
  type BackupSettings,
} from '../models/backupSettings';

const SETTINGS_KEY = 'settings';

const rethrowSettingsError =
  (reason: BackupErrorReason) =>
  (cause: unknown): never => {
    const isNewer = isNewerVersionError(cause);
    throw new BackupError(isNewer ? 'newerSettings' : reason, cause);
  };

export async function readSettings(
  storage: RecordStorage,
): Promise<BackupSettings> {
  const settings = await storage
    .readRecord(SETTINGS_KEY, backupSettingsFormat)
    .catch(rethrowSettingsError('unreadableSettings'));
  return settings ?? defaultBackupSettings;
}

export function writeSettings(
  storage: RecordStorage,
  settings: BackupSettings,
): Promise<void> {
  return storage
    .writeRecord(SETTINGS_KEY, backupSettingsFormat, settings)
    .catch(rethrowSettingsError('unwritableData'));
}
