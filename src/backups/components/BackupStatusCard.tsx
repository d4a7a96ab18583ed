import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { applyOpacity, colors, radii } from '../../constants/theme';
import { useAppModules } from '../../contexts/AppModulesContext';
import { formatDayAndTime } from '../../formatting/formatDate';
import { useDateConventions } from '../../formatting/useDateConventions';
import { TransferProgress } from './TransferProgress';

export function BackupStatusCard(): ReactElement {
  const { backups, services } = useAppModules();
  const conventions = useDateConventions();
  const { progressByKind, settings } = useStore(backups.store);
  const progress = progressByKind.backup;
  const { lastBackupAt } = settings;
  const lastBackup =
    lastBackupAt === null
      ? 'Not yet'
      : formatDayAndTime(lastBackupAt, services.clock.getNowMs(), conventions);

  return (
    <Card color={colors.accentCard} style={styles.card}>
      <View style={styles.summary}>
        <View
          accessible
          aria-label={`Last backup: ${lastBackup}`}
          style={styles.text}
        >
          <AppText variant="callout">Last backup</AppText>
          <AppText variant="title" color={colors.accent}>
            {lastBackup}
          </AppText>
        </View>
        <View style={styles.badge}>
          <Icon
            name={lastBackupAt === null ? 'cloud-outline' : 'cloud-check'}
            size={28}
            color={colors.accent}
          />
        </View>
      </View>
      {progress && <TransferProgress {...progress} />}
      <Button
        icon="cloud-upload-outline"
        isLoading={progress !== null}
        label="Back up now"
        onPress={backups.backUpNow}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  summary: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  text: { flex: 1, gap: 2 },
  badge: {
    backgroundColor: applyOpacity(colors.accent, 0.14),
    borderRadius: radii.full,
    padding: 12,
  },
});
