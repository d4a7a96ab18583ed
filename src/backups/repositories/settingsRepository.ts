import { defineRecordFormat } from '../../storage/recordFormat';
import type { RecordStorage } from '../../storage/recordStorage';
import {
  backupSettingsSchema,
  defaultBackupSettings,
  type BackupSettings,
} from '../models/backupSettings';

const SETTINGS_KEY = 'settings';
const settingsFormat = defineRecordFormat(backupSettingsSchema);

export async function readSettings(
  storage: RecordStorage,
): Promise<BackupSettings> {
  const settings = await storage.readRecord(SETTINGS_KEY, settingsFormat);
  return settings ?? defaultBackupSettings;
}

export function writeSettings(
  storage: RecordStorage,
  settings: BackupSettings,
): Promise<void> {
  return storage.writeRecord(SETTINGS_KEY, settingsFormat, settings);
}
