import { z } from 'zod';

/** `deviceBackupId` is not stored, because it is derived from the secret. */
export const backupSettingsSchema = z.object({
  backupsEnabled: z.boolean(),
  lastBackupAt: z.number().nullable(),
  /** `computeDataChecksum` of the last backup's sessions and runs. */
  lastBackupChecksum: z.string().nullable(),
});

export type BackupSettings = z.infer<typeof backupSettingsSchema>;

export const defaultBackupSettings: BackupSettings = {
  backupsEnabled: false,
  lastBackupAt: null,
  lastBackupChecksum: null,
};
