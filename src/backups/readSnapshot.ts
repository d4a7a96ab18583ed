import { formatDate } from '../formatting/formatDate';
import { readHiddenTracks } from '../hiddenTracks/repositories/hiddenTrackRepository';
import type { UnreadableRecordHandler } from '../storage/readRecords';
import { isNewerVersionError } from '../storage/recordFormat';
import { getErrorMessage } from '../utils/getErrorMessage';
import type { BackupDependencies } from './backupDependencies';
import { BackupError, rethrowWithReason } from './models/backupError';
import { computeDataChecksum, type ListedData } from './models/backupSchedule';
import type { BackupSettings } from './models/backupSettings';
import { collectLibraryEntries } from './models/libraryEntries';
import type { Snapshot } from './models/snapshot';

/** The entries of the Sessions and History lists. Needs no read of a record. */
export async function getListedData({
  history,
  sessions,
}: BackupDependencies): Promise<ListedData> {
  await history.waitForIndex();
  return {
    sessions: sessions.store.getState().summaries,
    runs: history.store.getState().entries,
  };
}

function describeSession(
  { sessions }: BackupDependencies,
  sessionId: string,
): string {
  const { summaries } = sessions.store.getState();
  const summary = summaries.find(({ id }) => id === sessionId);
  return summary ? `Session “${summary.name}”` : 'An unnamed session';
}

function describeRun(
  { history, services }: BackupDependencies,
  runId: string,
): string {
  const entry = history.store.getState().entries.find(({ id }) => id === runId);
  if (!entry) return 'An unnamed run';
  const conventions = services.locale.getDateConventions();
  const date = formatDate(entry.startedAt, 'dayWithYear', conventions);
  return `Run “${entry.sessionName}” of ${date}`;
}

/**
 * Reads everything that a backup holds. `settings` are those that apply once
 * the snapshot is stored, and name the unreadable records that it leaves out.
 */
export async function readSnapshot(
  dependencies: BackupDependencies,
): Promise<{ snapshot: Snapshot; settings: BackupSettings }> {
  const { diagnostics, history, library, logEvent, services } = dependencies;
  // Computed first, so that a change made during the read starts another backup.
  const checksum = computeDataChecksum(await getListedData(dependencies));
  const omittedRecordNames: string[] = [];

  const omitRecord =
    (describeRecord: typeof describeRun): UnreadableRecordHandler =>
    (id, error) => {
      const suffix = isNewerVersionError(error)
        ? ' (from a newer Splitbeat)'
        : '';
      const name = describeRecord(dependencies, id) + suffix;
      omittedRecordNames.push(name);
      logEvent('backup', `Left out of the backup: ${name}`, {
        error: getErrorMessage(error),
      });
    };

  const [sessions, runs, hiddenTracks, lookup] = await Promise.all([
    dependencies.sessions.readAllSessions(omitRecord(describeSession)),
    history.readAllRuns(omitRecord(describeRun)),
    readHiddenTracks(
      dependencies.storage,
      omitRecord(() => 'A hidden song'),
    ),
    library.getBackupLookup(),
  ]).catch(rethrowWithReason('unreadableData'));
  // An empty backup would displace a stored one that has these records.
  if (omittedRecordNames.length > 0 && sessions.length + runs.length === 0) {
    throw new BackupError('unreadableData', 'every record is unreadable');
  }

  const settings = {
    backupsEnabled: true,
    lastBackupAt: services.clock.getNowMs(),
    lastBackupChecksum: checksum,
    omittedRecordNames,
    failure: null,
  };
  return {
    settings,
    snapshot: {
      ...collectLibraryEntries(sessions, lookup),
      settings: [settings],
      sessions,
      runs,
      hiddenTracks,
      diagnosticEvents: await diagnostics.readAllEvents(),
    },
  };
}
