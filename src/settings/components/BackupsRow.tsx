import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListRow } from '../../components/ListRow';
import { colors } from '../../constants/theme';
import { useAppModules } from '../../contexts/AppModulesContext';
import { formatDayAndTime } from '../../formatting/formatDate';
import { useDateConventions } from '../../formatting/useDateConventions';

export function BackupsRow({ onPress }: { onPress: () => void }): ReactElement {
  const { backups, services } = useAppModules();
  const conventions = useDateConventions();
  const { backupsEnabled, failure, lastBackupAt, omittedRecordNames } =
    useStore(backups.store, state => state.settings);
  const lastBackup =
    lastBackupAt === null
      ? 'None yet'
      : formatDayAndTime(lastBackupAt, services.clock.getNowMs(), conventions);

  if (backupsEnabled && (failure || omittedRecordNames.length > 0)) {
    return (
      <ListRow
        detail={
          failure
            ? 'The last backup failed'
            : 'The last backup left something out'
        }
        icon="cloud-alert-outline"
        iconColor={failure ? colors.destructive : colors.warning}
        label="Backups"
        onPress={onPress}
      />
    );
  }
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
