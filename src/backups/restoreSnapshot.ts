import { mergeEvents } from '../diagnostics/models/mergeEvents';
import { writeAllEvents } from '../diagnostics/repositories/diagnosticRepository';
import { writeHiddenTracks } from '../hiddenTracks/repositories/hiddenTrackRepository';
import { writeAllRuns } from '../history/repositories/runRepository';
import type { IdChanges } from '../library/models/idChanges';
import { replaceLibraryIds } from '../sessions/models/libraryIds';
import { writeAllSessions } from '../sessions/repositories/sessionRepository';
import type { RecordStorage } from '../storage/recordStorage';
import { assertNoActiveRun } from './assertNoActiveRun';
import type { BackupDependencies } from './backupDependencies';
import { BackupError, rethrowWithReason } from './models/backupError';
import { decodeBackupFile } from './models/backupFile';
import { deriveBackupKeys } from './models/backupKeys';
import { defaultBackupSettings } from './models/backupSettings';
import { getEntriesToImport } from './models/libraryEntries';
import type { Snapshot } from './models/snapshot';
import { createBackupApi } from './repositories/backupApi';
import type { SecretRepository } from './repositories/secretRepository';
import { writeSettings } from './repositories/settingsRepository';
import type { Transfer } from './transferQueue';

interface RestoreRequest {
  /** Becomes this phone's secret together with the data. */
  secret: Uint8Array;
  backupId: string;
}

interface Download {
  snapshot: Snapshot;
  /** The time of the secret's newest backup, which can be later than the downloaded one. */
  lastBackupAt: number;
}

async function downloadSnapshot(
  { services }: BackupDependencies,
  { secret, backupId }: RestoreRequest,
  transfer: Transfer,
): Promise<Download> {
  const keys = deriveBackupKeys(secret);
  const api = createBackupApi(services, keys, transfer.signal);

  await transfer.beginStep('connecting');
  const records = await api.listBackups();
  const record = records.find(({ id }) => id === backupId);
  if (!record)
    throw new BackupError('notFound', `no backup has the id "${backupId}"`);

  await transfer.beginStep('downloading');
  const fileText = await api.downloadBackup(record, fraction =>
    transfer.setProgress({ step: 'downloading', fraction }),
  );

  await transfer.beginStep('verifying');
  return {
    snapshot: decodeBackupFile(fileText, keys.encryptionKey),
    lastBackupAt: Math.max(...records.map(({ createdAt }) => createdAt)),
  };
}

async function writeSnapshot(
  { diagnostics }: BackupDependencies,
  staging: RecordStorage,
  { snapshot, lastBackupAt }: Download,
  idChanges: IdChanges,
): Promise<void> {
  await writeAllSessions(
    staging,
    snapshot.sessions.map(session => replaceLibraryIds(session, idChanges)),
  );
  await writeAllRuns(staging, snapshot.runs);
  await writeHiddenTracks(staging, snapshot.hiddenTracks);
  const localEvents = await diagnostics.readAllEvents();
  await writeAllEvents(
    staging,
    mergeEvents(snapshot.diagnosticEvents, localEvents),
  );
  const [settings = defaultBackupSettings] = snapshot.settings;
  await writeSettings(staging, { ...settings, lastBackupAt });
}

/** Replaces the user's data and the secret. If it rejects, both are unchanged. */
export async function restoreSnapshot(
  dependencies: BackupDependencies,
  secretRepository: SecretRepository,
  request: RestoreRequest,
  transfer: Transfer,
): Promise<void> {
  const { library, logEvent, playback, storage } = dependencies;
  function assertCanReplace(): void {
    transfer.throwIfCancelled();
    assertNoActiveRun(playback);
  }

  assertCanReplace();
  const download = await downloadSnapshot(dependencies, request, transfer);

  await transfer.beginStep('replacing');
  assertCanReplace();
  // The import only adds to a cache, so a failed restore need not undo it.
  const importCounts = await library
    .importEntries(getEntriesToImport(download.snapshot), idChanges =>
      storage.replaceAllRecords(async staging => {
        await writeSnapshot(dependencies, staging, download, idChanges);
        assertCanReplace();
        await secretRepository.stageSecret(staging.id, request.secret);
        assertCanReplace();
      }),
    )
    .catch(rethrowWithReason('unwritableData'));

  logEvent('sync', 'Restored songs matched', importCounts);
  logEvent('backup', 'Backup restored', { backupId: request.backupId });
}
