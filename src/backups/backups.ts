import { formatCount } from '../formatting/formatCount';
import type { Unsubscribe } from '../utils/emitter';
import { createTaskQueue } from '../utils/taskQueue';
import type { BackupDependencies } from './backupDependencies';
import { createBackupStore, type BackupStore } from './backupStore';
import { subscribeToBackupTriggers } from './backupTriggers';
import {
  BackupError,
  describeBackupError,
  getErrorReason,
} from './models/backupError';
import { deriveBackupKeys } from './models/backupKeys';
import type { BackupRecord } from './models/backupRecord';
import { isAutomaticBackupDue } from './models/backupSchedule';
import {
  defaultBackupSettings,
  type BackupSettings,
} from './models/backupSettings';
import { getListedData } from './readSnapshot';
import { createBackupApi } from './repositories/backupApi';
import { createSecretRepository } from './repositories/secretRepository';
import { readSettings, writeSettings } from './repositories/settingsRepository';
import { restoreSnapshot } from './restoreSnapshot';
import { createTransferQueue, type Transfer } from './transferQueue';
import { uploadSnapshot, type BackupTrigger } from './uploadSnapshot';

export type RestoreResult = 'restored' | 'cancelled' | 'notFound' | 'failed';

export interface Backups {
  store: BackupStore;
  /** Reads the settings, and cancels a backup of the data that was loaded before. */
  load(): Promise<void>;
  start(): void;
  stop(): void;
  /** Enabling creates the secret if none exists. Reports a failure. */
  setBackupsEnabled(backupsEnabled: boolean): Promise<void>;
  /** Does nothing while backups are off or one is running. Reports a failure. */
  backUpNow(): Promise<void>;
  /** Newest first. Reports a failure and rejects with it. */
  listBackups(secret: Uint8Array): Promise<BackupRecord[]>;
  /** Replaces the data and adopts `secret`. Reports a failure. */
  restoreBackup(secret: Uint8Array, backupId: string): Promise<RestoreResult>;
  cancelRestore(): void;
  /** Also turns backups off. Resolves to false after reporting a failure. */
  deleteStoredBackups(): Promise<boolean>;
  /** Resolves to null if this phone has no secret, and therefore no backup. */
  getSecret(): Promise<Uint8Array | null>;
  /** Cancels the transfers. The secret is gone once `generationId` is the current generation. */
  stageSecretDeletion(generationId: string): Promise<void>;
  /** Completes the keychain's part of a restore or deletion. */
  settleStagedSecret(): Promise<void>;
}

export function createBackups(dependencies: BackupDependencies): Backups {
  const { diagnostics, logEvent, reportError, services, storage, toasts } =
    dependencies;
  const store = createBackupStore();
  const secretRepository = createSecretRepository(services, storage);
  const { runTransfer, cancelTransfer } = createTransferQueue(store);
  const enqueueSettingsTask = createTaskQueue();
  let unsubscribeFromTriggers: Unsubscribe | undefined;

  const getSettings = (): BackupSettings => store.getState().settings;

  function reportFailure(summary: string, error: unknown): void {
    reportError(`${summary} ${describeBackupError(error)}`, error, 'backup');
  }

  function incrementListRevision(): void {
    store.setState(({ listRevision }) => ({ listRevision: listRevision + 1 }));
  }

  /** Call it inside `enqueueSettingsTask`. */
  async function saveSettings(settings: BackupSettings): Promise<void> {
    await writeSettings(storage, settings);
    store.setState({ settings });
  }

  /** The store shows the failure even if the phone cannot save it. */
  async function recordFailure(error: unknown): Promise<void> {
    const userMessage = describeBackupError(error);
    const failure = { at: services.clock.getNowMs(), userMessage };
    store.setState({ settings: { ...getSettings(), failure } });
    await writeSettings(storage, getSettings()).catch((writeError: unknown) =>
      diagnostics.logError('The backup failure wasn’t saved', writeError),
    );
  }

  async function storeBackup(
    transfer: Transfer,
    trigger: BackupTrigger,
  ): Promise<BackupSettings> {
    const secret = await secretRepository.readSecret();
    // A new secret would make backups that the user's saved code cannot open.
    if (secret === null)
      throw new BackupError('missingSecret', 'secret is null');
    const settings = await uploadSnapshot(
      dependencies,
      secret,
      transfer,
      trigger,
    );
    incrementListRevision();
    await enqueueSettingsTask(async () => {
      transfer.throwIfCancelled();
      await saveSettings(settings);
    });
    return settings;
  }

  /** Resolves to null unless a backup was stored. */
  async function runBackup(
    trigger: BackupTrigger,
  ): Promise<BackupSettings | null> {
    if (!getSettings().backupsEnabled) return null;
    try {
      return await runTransfer('backup', transfer =>
        storeBackup(transfer, trigger),
      );
    } catch (error) {
      // The end of that run starts the automatic backup again.
      if (getErrorReason(error) === 'runActive') return null;
      reportFailure('Backup failed.', error);
      // No request was sent while offline, and the Backups screen has a banner for that.
      if (getErrorReason(error) !== 'offline') {
        await enqueueSettingsTask(() => recordFailure(error));
      }
      return null;
    }
  }

  async function runBackupIfDue(): Promise<void> {
    const data = await getListedData(dependencies);
    const nowMs = services.clock.getNowMs();
    if (isAutomaticBackupDue(getSettings(), data, nowMs))
      await runBackup('automatic');
  }

  async function deleteAndDisableBackups(): Promise<void> {
    const secret = await secretRepository.readSecret();
    if (secret === null) return;
    await createBackupApi(services, deriveBackupKeys(secret)).deleteBackups();
    logEvent('backup', 'Stored backups deleted');
    incrementListRevision();
    await enqueueSettingsTask(() => saveSettings(defaultBackupSettings));
    // A backup can have joined the queue during the request.
    cancelTransfer('backup');
  }

  return {
    store,
    getSecret: secretRepository.readSecret,
    settleStagedSecret: secretRepository.settleStagedSecret,
    cancelRestore: () => cancelTransfer('restore'),

    async load() {
      cancelTransfer('backup');
      const settings = await readSettings(storage).catch((error: unknown) => {
        reportFailure('Backups are off.', error);
        return defaultBackupSettings;
      });
      store.setState({ settings });
      incrementListRevision();
      // Until this succeeds, `readSecret` answers from the staged secret.
      await secretRepository
        .settleStagedSecret()
        .catch((error: unknown) =>
          diagnostics.logError('The keychain wasn’t updated', error),
        );
    },

    start() {
      // A run can end while the phone is locked, and iOS then suspends the app.
      unsubscribeFromTriggers = subscribeToBackupTriggers(
        dependencies,
        () => void services.backgroundTasks.runTask('Backup', runBackupIfDue),
      );
    },

    stop: () => unsubscribeFromTriggers?.(),

    setBackupsEnabled: backupsEnabled =>
      enqueueSettingsTask(async () => {
        const isSecretNew =
          backupsEnabled && (await secretRepository.createSecretIfMissing());
        const settings = isSecretNew ? defaultBackupSettings : getSettings();
        await saveSettings({ ...settings, backupsEnabled });
        if (!backupsEnabled) cancelTransfer('backup');
        logEvent('backup', `Backups turned ${backupsEnabled ? 'on' : 'off'}`);
      }).catch((error: unknown) =>
        reportFailure('The setting wasn’t changed.', error),
      ),

    async backUpNow() {
      const settings = await runBackup('manual');
      if (settings === null) return;
      const omittedCount = settings.omittedRecordNames.length;
      toasts.showToast(
        omittedCount === 0
          ? { kind: 'success', text: 'Backup complete' }
          : {
              kind: 'info',
              text: `Backed up, except ${formatCount(omittedCount, 'unreadable item')}`,
            },
      );
    },

    listBackups: secret =>
      createBackupApi(services, deriveBackupKeys(secret))
        .listBackups()
        .catch((error: unknown) => {
          reportFailure('Backups weren’t loaded.', error);
          throw error;
        }),

    async restoreBackup(secret, backupId) {
      try {
        const result = await runTransfer('restore', transfer =>
          restoreSnapshot(
            dependencies,
            secretRepository,
            { secret, backupId },
            transfer,
          ),
        );
        if (result === null) return 'cancelled';
        toasts.showToast({ kind: 'success', text: 'Backup restored' });
        return 'restored';
      } catch (error) {
        reportFailure('Nothing was restored.', error);
        return getErrorReason(error) === 'notFound' ? 'notFound' : 'failed';
      }
    },

    async deleteStoredBackups() {
      cancelTransfer('backup');
      try {
        return (
          (await runTransfer('deletion', deleteAndDisableBackups)) !== null
        );
      } catch (error) {
        reportFailure('Your backups weren’t deleted.', error);
        return false;
      }
    },

    stageSecretDeletion(generationId) {
      cancelTransfer('backup');
      cancelTransfer('restore');
      return enqueueSettingsTask(() =>
        secretRepository.stageSecret(generationId, null),
      );
    },
  };
}
