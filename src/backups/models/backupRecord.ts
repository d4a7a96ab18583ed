import { z } from 'zod';

export const backupRecordSchema = z.object({
  id: z.string(),
  createdAt: z.iso.datetime().transform(isoDate => Date.parse(isoDate)),
  sizeBytes: z.number().int(),
  objectKey: z.string(),
  schemaVersion: z.number().int(),
});

export type BackupRecord = z.infer<typeof backupRecordSchema>;

/** Decimal units, as iOS shows file sizes. */
export function formatBackupSize(sizeBytes: number): string {
  const kilobytes = Math.max(1, Math.round(sizeBytes / 1000));
  return kilobytes < 1000
    ? `${kilobytes} KB`
    : `${(kilobytes / 1000).toFixed(1)} MB`;
}
