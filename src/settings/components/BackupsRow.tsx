import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListRow } from '../../components/ListRow';
import { colors } from '../../constants/theme';
import { useAppModules } from '../../contexts/AppModulesContext';
import { formatDayAndTime } from '../../formatting/formatDate';

export function BackupsRow({ onPress }: { onPress: () => void }): ReactElement {
  const { backups, services } = useAppModules();
  const { backupsEnabled, lastBackupAt } = useStore(
    backups.store,
    state => state.settings,
  );
  const lastBackup =
    lastBackupAt === null
      ? 'None yet'
      : formatDayAndTime(lastBackupAt, services.clock.getNowMs());

  return (
    <ListRow
      icon="cloud-upload-outline"
      iconColor={colors.trackCount}
      label="Backups"
      onPress={onPress}
      value={backupsEnabled ? lastBackup : 'Off'}
    />
  );
}
