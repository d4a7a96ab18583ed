import { createStore, type StoreApi } from 'zustand/vanilla';

import { isRunActive } from '../playback/models/runState';
import type { Unsubscribe } from '../utils/emitter';
import { createTaskQueue } from '../utils/taskQueue';
import { runInSlices } from '../utils/timeSlices';
import type { RecordStorage } from '../storage/recordStorage';
import { createRevocableStorage } from '../storage/revocableStorage';
import { applySnapshot } from './applySnapshot';
import type { BackupDependencies } from './backupDependencies';
import { subscribeToBackupTriggers } from './backupTriggers';
import {
  BackupError,
  describeBackupError,
  rethrowAs,
} from './models/backupError';
import {
  decodeBackupFile,
  encodeBackupFile,
  NONCE_BYTE_COUNT,
} from './models/backupFile';
import { deriveBackupKeys } from './models/backupKeys';
import type { BackupRecord } from './models/backupRecord';
import { isAutomaticBackupDue } from './models/backupSchedule';
import {
  defaultBackupSettings,
  type BackupSettings,
} from './models/backupSettings';
import { formatRecoveryCode } from './models/recoveryCode';
import { readSnapshot } from './readSnapshot';
import { createBackupApi } from './repositories/backupApi';
import {
  readOrCreateSecret,
  readSecret,
  writeSecret,
} from './repositories/secretRepository';
import { readSettings, writeSettings } from './repositories/settingsRepository';

const BACKUP_FILE_NAME = 'splitbeat-backup.json';

export type BackupStep = 'reading' | 'encrypting' | 'uploading';
export type RestoreStep = 'downloading' | 'verifying' | 'replacing';

interface BackupsState {
  settings: BackupSettings;
  backupStep: BackupStep | null;
  restoreStep: RestoreStep | null;
  /** The failure of the latest backup, until the next one starts. */
  failure: { at: number; userMessage: string } | null;
}

export interface Backups {
  store: StoreApi<BackupsState>;
  load(): Promise<void>;
  start(): void;
  stop(): void;
  /** Enabling creates the secret if none exists. Reports a failure. */
  setBackupsEnabled(backupsEnabled: boolean): Promise<void>;
  /** Does nothing while backups are off or busy. Reports a failure. */
  backUpNow(): Promise<void>;
  /** Newest first. Reports a failure and rejects with it. */
  listBackups(secret: Uint8Array): Promise<BackupRecord[]>;
  /** Resolves to whether the data was replaced and `secret` adopted. Reports a failure. */
  restoreBackup(secret: Uint8Array, backupId: string): Promise<boolean>;
  getSecret(): Promise<Uint8Array | null>;
  /** Resolves to null if this phone has no secret, and therefore no backup. */
  getRecoveryCode(): Promise<string | null>;
  deleteSecret(): Promise<void>;
}

export function createBackups(dependencies: BackupDependencies): Backups {
  const { history, playback, services, sessions, storage } = dependencies;
  const { diagnostics, logEvent, reportError, toasts } = dependencies;
  const { clock, random, secretStore } = services;
  const store = createStore<BackupsState>(() => ({
    settings: defaultBackupSettings,
    backupStep: null,
    restoreStep: null,
    failure: null,
  }));
  const enqueueTransfer = createTaskQueue();
  const enqueueWrite = createTaskQueue();
  // `load` revokes it, which tells work in progress that the data was replaced.
  let currentStorage = createRevocableStorage(storage);
  let unsubscribeFromTriggers: Unsubscribe | undefined;

  function reportFailure(summary: string, error: unknown): void {
    reportError(`${summary} ${describeBackupError(error)}`, error, 'backup');
  }

  async function updateSettings(
    settingsStorage: RecordStorage,
    patch: Partial<BackupSettings>,
  ): Promise<void> {
    const settings = { ...store.getState().settings, ...patch };
    await writeSettings(settingsStorage, settings).catch(
      rethrowAs('unwritableData'),
    );
    store.setState({ settings });
  }

  /** Resolves to false if backups were turned off or the data was deleted meanwhile. */
  async function uploadSnapshot(): Promise<boolean> {
    const startStorage = currentStorage;
    const secret = await enqueueWrite(() => readOrCreateSecret(services));
    const keys = deriveBackupKeys(secret);
    const snapshot = await readSnapshot(dependencies);

    store.setState({ backupStep: 'encrypting' });
    const nonce = random.getRandomBytes(NONCE_BYTE_COUNT);
    const fileText = await runInSlices(
      encodeBackupFile(snapshot, keys.encryptionKey, nonce),
    );
    const { backupsEnabled } = store.getState().settings;
    if (!backupsEnabled || startStorage.isRevoked()) return false;

    store.setState({ backupStep: 'uploading' });
    const record = await createBackupApi(services, keys).uploadBackup(fileText);
    if (startStorage.isRevoked()) return false;

    const { lastBackupAt, lastBackupChecksum } = snapshot.settings;
    await enqueueWrite(() =>
      updateSettings(startStorage, { lastBackupAt, lastBackupChecksum }),
    );
    // The service has the backup, so a missing local copy is no failure.
    await services.files
      .writeTextFile(BACKUP_FILE_NAME, fileText)
      .catch((error: unknown) =>
        diagnostics.logError('The backup file wasn’t written', error),
      );
    logEvent('backup', 'Backup stored', { sizeBytes: record.sizeBytes });
    return true;
  }

  async function runBackup(): Promise<boolean> {
    const { settings, backupStep, restoreStep } = store.getState();
    if (!settings.backupsEnabled || backupStep || restoreStep) return false;
    store.setState({ backupStep: 'reading', failure: null });
    try {
      return await enqueueTransfer(uploadSnapshot);
    } catch (error) {
      const userMessage = describeBackupError(error);
      store.setState({ failure: { at: clock.getNowMs(), userMessage } });
      reportFailure('Backup failed.', error);
      return false;
    } finally {
      store.setState({ backupStep: null });
    }
  }

  async function runBackupIfDue(): Promise<void> {
    await history.waitForIndex();
    const { settings, failure } = store.getState();
    const isDue = isAutomaticBackupDue({
      settings,
      data: {
        sessions: sessions.store.getState().summaries,
        runs: history.store.getState().entries,
      },
      lastFailureAt: failure?.at ?? null,
      nowMs: clock.getNowMs(),
    });
    if (isDue) await runBackup();
  }

  async function downloadAndApply(
    secret: Uint8Array,
    backupId: string,
  ): Promise<void> {
    const startStorage = currentStorage;
    function assertCanSwitch(): void {
      if (isRunActive(playback.store.getState().run)) {
        throw new BackupError('runActive', 'a run is active');
      }
      if (startStorage.isRevoked()) {
        throw new BackupError('unexpected', 'the data was deleted meanwhile');
      }
    }

    assertCanSwitch();
    const keys = deriveBackupKeys(secret);
    const api = createBackupApi(services, keys);
    const fileText = await api.downloadBackup(backupId);

    store.setState({ restoreStep: 'verifying' });
    const snapshot = await runInSlices(
      decodeBackupFile(fileText, keys.encryptionKey),
    ).catch(rethrowAs('corrupted'));

    assertCanSwitch();
    store.setState({ restoreStep: 'replacing' });
    await applySnapshot(dependencies, { snapshot, secret, assertCanSwitch });
  }

  return {
    store,

    async load() {
      currentStorage.revoke();
      currentStorage = createRevocableStorage(storage);
      const settings = await enqueueWrite(() => readSettings(storage)).catch(
        (error: unknown) => {
          reportError('Your backup settings can’t be read.', error, 'backup');
          return defaultBackupSettings;
        },
      );
      store.setState({ settings, failure: null });
    },

    start() {
      unsubscribeFromTriggers = subscribeToBackupTriggers(
        dependencies,
        () => void runBackupIfDue(),
      );
    },

    stop: () => unsubscribeFromTriggers?.(),

    setBackupsEnabled(backupsEnabled) {
      const startStorage = currentStorage;
      return enqueueWrite(async () => {
        if (backupsEnabled) await readOrCreateSecret(services);
        await updateSettings(startStorage, { backupsEnabled });
        logEvent('backup', `Backups turned ${backupsEnabled ? 'on' : 'off'}`);
      }).catch((error: unknown) =>
        reportFailure('The setting wasn’t changed.', error),
      );
    },

    async backUpNow() {
      if (await runBackup()) {
        toasts.showToast({ kind: 'success', text: 'Backup complete' });
      }
    },

    listBackups: secret =>
      createBackupApi(services, deriveBackupKeys(secret))
        .listBackups()
        .catch((error: unknown) => {
          reportFailure('Backups weren’t loaded.', error);
          throw error;
        }),

    async restoreBackup(secret, backupId) {
      if (store.getState().restoreStep) return false;
      store.setState({ restoreStep: 'downloading' });
      try {
        await enqueueTransfer(() => downloadAndApply(secret, backupId));
        logEvent('backup', 'Backup restored', { backupId });
        toasts.showToast({ kind: 'success', text: 'Backup restored' });
        return true;
      } catch (error) {
        reportFailure('Nothing was restored.', error);
        return false;
      } finally {
        store.setState({ restoreStep: null });
      }
    },

    getSecret: () => readSecret(secretStore),

    async getRecoveryCode() {
      const secret = await readSecret(secretStore);
      return secret && formatRecoveryCode(secret);
    },

    deleteSecret: () => enqueueWrite(() => writeSecret(secretStore, null)),
  };
}
