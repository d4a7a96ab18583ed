import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { useIsOnline } from '../../components/useIsOnline';
import { useAppModules } from '../../contexts/AppModulesContext';
import { formatCount } from '../../formatting/formatCount';

const MAX_LISTED_NAME_COUNT = 3;

function listNames(names: string[]): string {
  const lines = names.slice(0, MAX_LISTED_NAME_COUNT);
  const otherCount = names.length - lines.length;
  if (otherCount > 0) lines.push(`${otherCount} more, listed in Diagnostics`);
  return lines.join('\n');
}

/** Names what keeps backups from working or from being complete, if anything does. */
export function BackupBanner(): ReactElement | null {
  const { backups } = useAppModules();
  const { failure, omittedRecordNames } = useStore(
    backups.store,
    state => state.settings,
  );
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <Banner
        icon="cloud-off-outline"
        title="You’re offline"
        message="Backing up and restoring need a connection."
      />
    );
  }
  if (failure) {
    return (
      <Banner
        icon="alert-circle-outline"
        tone="error"
        title="The last backup failed"
        message={failure.userMessage}
      />
    );
  }
  if (omittedRecordNames.length === 0) return null;
  return (
    <Banner
      icon="file-alert-outline"
      title={`${formatCount(omittedRecordNames.length, 'unreadable item')} left out`}
      message={listNames(omittedRecordNames)}
    />
  );
}
