import type { BackupSettings } from './backupSettings';

const BACKUP_INTERVAL_MS = 24 * 60 * 60 * 1000;
const RETRY_INTERVAL_MS = 60 * 60 * 1000;
// Keeps a sum of timestamps an exact integer.
const CHECKSUM_MODULUS = 2 ** 48;

export interface ListedData {
  sessions: readonly { updatedAt: number; isPinned: boolean }[];
  runs: readonly { startedAt: number; isStarred: boolean }[];
}

function sumTimestamps(timestamps: number[]): number {
  return timestamps.reduce(
    (sum, timestamp) => (sum + Math.round(timestamp)) % CHECKSUM_MODULUS,
    0,
  );
}

/** Changes with each added, edited, pinned, starred or deleted record. */
export function computeDataChecksum({ sessions, runs }: ListedData): string {
  const pinnedSessions = sessions.filter(session => session.isPinned);
  const starredRuns = runs.filter(run => run.isStarred);
  return [
    sessions.length,
    sumTimestamps(sessions.map(session => session.updatedAt)),
    sumTimestamps(pinnedSessions.map(session => session.updatedAt)),
    runs.length,
    sumTimestamps(runs.map(run => run.startedAt)),
    sumTimestamps(starredRuns.map(run => run.startedAt)),
  ].join(':');
}

export function isAutomaticBackupDue(
  settings: BackupSettings,
  data: ListedData,
  nowMs: number,
): boolean {
  // The absolute value keeps a timestamp from a wrongly set clock from suspending backups.
  const hasElapsed = (intervalMs: number, sinceMs: number | null): boolean =>
    sinceMs === null || Math.abs(nowMs - sinceMs) >= intervalMs;
  return (
    settings.backupsEnabled &&
    hasElapsed(BACKUP_INTERVAL_MS, settings.lastBackupAt) &&
    hasElapsed(RETRY_INTERVAL_MS, settings.failure?.at ?? null) &&
    // Backups of an emptied phone would displace the stored ones.
    data.sessions.length + data.runs.length > 0 &&
    computeDataChecksum(data) !== settings.lastBackupChecksum
  );
}
