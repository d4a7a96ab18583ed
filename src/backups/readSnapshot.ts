import { runInSlices } from '../utils/timeSlices';
import type { BackupDependencies } from './backupDependencies';
import { rethrowAs } from './models/backupError';
import { computeDataChecksum } from './models/backupSchedule';
import { collectLibraryEntries, type Snapshot } from './models/snapshot';

/** Rejects if any record is unreadable, so that a backup never omits one. */
export async function readSnapshot(
  dependencies: BackupDependencies,
): Promise<Snapshot> {
  const { diagnostics, history, library, services } = dependencies;
  const [sessions, runs, diagnosticEvents, lookup] = await Promise.all([
    dependencies.sessions.readAllSessions(),
    history.readAllRuns(),
    diagnostics.readAllEvents(),
    library.getBackupLookup(),
  ]).catch(rethrowAs('unreadableData'));
  const libraryEntries = await runInSlices(
    collectLibraryEntries(sessions, runs, lookup),
  );
  return {
    // The settings as they are once this snapshot is stored.
    settings: {
      backupsEnabled: true,
      lastBackupAt: services.clock.getNowMs(),
      lastBackupChecksum: computeDataChecksum({ sessions, runs }),
    },
    sessions,
    runs,
    diagnosticEvents,
    ...libraryEntries,
  };
}
