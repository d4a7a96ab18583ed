import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAppModules } from '../../contexts/AppModulesContext';
import { describeBackupError } from '../models/backupError';

/** This phone's secret, or null. Each action that changes it also changes the settings. */
export function useSecret(): Uint8Array | null {
  const { backups, reportError } = useAppModules();
  const settings = useStore(backups.store, state => state.settings);
  const [secret, setSecret] = useState<Uint8Array | null>(null);

  useEffect(() => {
    backups
      .getSecret()
      .then(setSecret, (error: unknown) =>
        reportError(describeBackupError(error), error, 'backup'),
      );
  }, [backups, reportError, settings]);

  return secret;
}
