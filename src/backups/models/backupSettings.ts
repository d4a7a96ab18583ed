import { z } from 'zod';

import { defineRecordFormat } from '../../storage/recordFormat';
import { migrateSettingsToVersion2 } from './migrations/settingsVersion2';

/** `deviceBackupId` is not stored, because it is derived from the secret. */
const backupSettingsSchema = z.object({
  backupsEnabled: z.boolean(),
  lastBackupAt: z.number().nullable(),
  /** `computeDataChecksum` of the last backup's sessions and runs. */
  lastBackupChecksum: z.string().nullable(),
  /** The unreadable sessions and runs that the last backup left out, as users know them. */
  omittedRecordNames: z.array(z.string()),
  /** The latest failure, until a backup succeeds. */
  failure: z.object({ at: z.number(), userMessage: z.string() }).nullable(),
});

export const backupSettingsFormat = defineRecordFormat(backupSettingsSchema, [
  migrateSettingsToVersion2,
]);

export type BackupSettings = z.infer<typeof backupSettingsSchema>;

export const defaultBackupSettings: BackupSettings = {
  backupsEnabled: false,
  lastBackupAt: null,
  lastBackupChecksum: null,
  omittedRecordNames: [],
  failure: null,
};
