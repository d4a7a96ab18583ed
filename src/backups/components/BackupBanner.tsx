import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { useIsOnline } from '../../components/useIsOnline';
import { useAppModules } from '../../contexts/AppModulesContext';

/** Names what currently keeps backups from working, if anything does. */
export function BackupBanner(): ReactElement | null {
  const { backups } = useAppModules();
  const failure = useStore(backups.store, state => state.failure);
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <Banner
        icon="wifi-off"
        title="Offline"
        message="Backing up and restoring need a connection."
      />
    );
  }
  return (
    failure && (
      <Banner
        icon="alert-circle-outline"
        tone="error"
        title="The last backup failed"
        message={failure.userMessage}
      />
    )
  );
}
