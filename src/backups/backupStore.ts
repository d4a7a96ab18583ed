import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  defaultBackupSettings,
  type BackupSettings,
} from './models/backupSettings';

export type TransferKind = 'backup' | 'restore' | 'deletion';

export type TransferStep =
  | 'connecting'
  | 'reading'
  | 'encrypting'
  | 'uploading'
  | 'downloading'
  | 'verifying'
  | 'replacing';

export interface TransferProgress {
  step: TransferStep;
  /** The transferred part of the file, from 0 to 1. Null in a step without a transfer. */
  fraction: number | null;
}

interface BackupsState {
  settings: BackupSettings;
  /** Null while no transfer of that kind is waiting or running. */
  progressByKind: Record<TransferKind, TransferProgress | null>;
  /** Increases whenever this phone's list of stored backups can have changed. */
  listRevision: number;
}

export type BackupStore = StoreApi<BackupsState>;

export function createBackupStore(): BackupStore {
  return createStore<BackupsState>(() => ({
    settings: defaultBackupSettings,
    progressByKind: { backup: null, restore: null, deletion: null },
    listRevision: 0,
  }));
}
