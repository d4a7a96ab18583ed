import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useIsOnline } from '../../components/useIsOnline';
import { useAppModules } from '../../contexts/AppModulesContext';
import type { Backups } from '../backups';
import { describeBackupError } from '../models/backupError';
import type { BackupRecord } from '../models/backupRecord';

type BackupList =
  | { status: 'loading' | 'offline' | 'empty' }
  | { status: 'failed'; userMessage: string }
  | { status: 'loaded'; secret: Uint8Array; records: BackupRecord[] };

async function loadList(backups: Backups): Promise<BackupList> {
  try {
    const secret = await backups.getSecret();
    const records = secret ? await backups.listBackups(secret) : [];
    return secret && records.length > 0
      ? { status: 'loaded', secret, records }
      : { status: 'empty' };
  } catch (error) {
    return { status: 'failed', userMessage: describeBackupError(error) };
  }
}

/** Loads the list again after each backup, restore, deletion and reconnection. */
export function useStoredBackups(): { list: BackupList; reloadList(): void } {
  const { backups } = useAppModules();
  const listRevision = useStore(backups.store, state => state.listRevision);
  const isOnline = useIsOnline();
  const [list, setList] = useState<BackupList>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isOnline) return;
    let isCurrent = true;
    void loadList(backups).then(loadedList => {
      if (isCurrent) setList(loadedList);
    });
    return () => {
      isCurrent = false;
    };
  }, [backups, isOnline, listRevision, retryCount]);

  return {
    list: isOnline ? list : { status: 'offline' },
    reloadList() {
      setList({ status: 'loading' });
      setRetryCount(retryCount + 1);
    },
  };
}
