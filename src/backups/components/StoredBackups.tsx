import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ListGroup, ListRow } from '../../components/ListRow';
import { SkeletonGroup, SkeletonRow } from '../../components/Skeleton';
import { colors } from '../../constants/theme';
import { useAppModules } from '../../contexts/AppModulesContext';
import type { ConfirmRestore } from '../hooks/useRestore';
import { useStoredBackups } from '../hooks/useStoredBackups';
import type { BackupRecord } from '../models/backupRecord';
import { BackupRows } from './BackupRows';
import { DeleteBackupsButton } from './DeleteBackupsButton';

/** This phone's backups, in each state of the request for them. */
export function StoredBackups({
  confirmRestore,
}: {
  confirmRestore: ConfirmRestore;
}): ReactElement {
  const { list, reloadList } = useStoredBackups();
  const { backups } = useAppModules();
  const isEnabled = useStore(
    backups.store,
    state => state.settings.backupsEnabled,
  );

  async function restoreRecord(
    secret: Uint8Array,
    record: BackupRecord,
  ): Promise<void> {
    if ((await confirmRestore(secret, record)) === 'notFound') reloadList();
  }

  switch (list.status) {
    case 'loading':
      return (
        <Card>
          <SkeletonGroup label="Loading backups">
            <SkeletonRow />
            <SkeletonRow />
          </SkeletonGroup>
        </Card>
      );
    case 'offline':
      return (
        <ListGroup>
          <ListRow
            icon="cloud-off-outline"
            iconColor={colors.secondaryText}
            label="Waiting for a connection"
            detail="Your backups appear when you’re back online."
          />
        </ListGroup>
      );
    case 'failed':
      return (
        <Banner
          icon="cloud-alert-outline"
          title="Couldn’t load backups"
          message={list.userMessage}
          action={{ label: 'Retry', onPress: reloadList }}
        />
      );
    case 'empty':
      return (
        <ListGroup>
          <ListRow
            icon="cloud-outline"
            iconColor={colors.secondaryText}
            label={isEnabled ? 'No backups yet' : 'No stored backups'}
            detail={
              isEnabled
                ? 'Tap Back up now to make your first.'
                : 'Turn backups on to make one.'
            }
          />
        </ListGroup>
      );
    case 'loaded':
      return (
        <>
          <BackupRows
            records={list.records}
            onRestore={record => restoreRecord(list.secret, record)}
          />
          <DeleteBackupsButton />
        </>
      );
  }
}
