import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { BackupBanner } from '../backups/components/BackupBanner';
import { BackupStatusCard } from '../backups/components/BackupStatusCard';
import { RecoveryCodeCard } from '../backups/components/RecoveryCodeCard';
import { RestoreFromCode } from '../backups/components/RestoreFromCode';
import { RestoreProgressSheet } from '../backups/components/RestoreProgressSheet';
import { StoredBackups } from '../backups/components/StoredBackups';
import { useRestore } from '../backups/hooks/useRestore';
import { useSecret } from '../backups/hooks/useSecret';
import { EmptyState } from '../components/EmptyState';
import { ListGroup, ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { SectionTitle } from '../components/SectionTitle';
import { Toggle } from '../components/Toggle';
import { colors } from '../constants/theme';
import { useAppModules } from '../contexts/AppModulesContext';

export function BackupsScreen(): ReactElement {
  const { backups, services } = useAppModules();
  const isEnabled = useStore(
    backups.store,
    state => state.settings.backupsEnabled,
  );
  const secret = useSecret();
  const confirmRestore = useRestore(secret);
  // While backups are off, the service is contacted only on request.
  const [isListRequested, setIsListRequested] = useState(false);
  const showsList = isEnabled || isListRequested;

  if (services.backupEndpoint === null) {
    return (
      <Screen largeTitle="Backups">
        <EmptyState
          icon="cloud-off-outline"
          illustration="backupsUnavailable"
          tint={colors.warning}
          title="Backups aren’t available"
          message="This version of Splitbeat has no backup service, but your iPhone’s own backup includes your sessions and history."
        />
      </Screen>
    );
  }

  return (
    <Screen largeTitle="Backups">
      <ListGroup>
        <Toggle
          icon="shield-lock-outline"
          label="Enable backups"
          detail="Daily, when something changed"
          value={isEnabled}
          onChange={backups.setBackupsEnabled}
        />
      </ListGroup>
      {isEnabled ? (
        <>
          <BackupBanner />
          <BackupStatusCard />
        </>
      ) : (
        <EmptyState
          icon="cloud-lock-outline"
          illustration="backupsOff"
          title="Backups are off"
          message="Turn them on for a daily encrypted copy, besides your iPhone’s own backup. No account needed."
        />
      )}
      {secret && <RecoveryCodeCard secret={secret} />}
      {showsList && (
        <>
          <SectionTitle title="Your backups" />
          <StoredBackups confirmRestore={confirmRestore} />
        </>
      )}
      {secret && !showsList && (
        <ListGroup>
          <ListRow
            icon="history"
            label="Show stored backups"
            onPress={() => setIsListRequested(true)}
          />
        </ListGroup>
      )}
      <RestoreFromCode confirmRestore={confirmRestore} />
      <RestoreProgressSheet />
    </Screen>
  );
}
