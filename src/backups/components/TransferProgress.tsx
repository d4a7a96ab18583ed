import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { colors } from '../../constants/theme';
import type { BackupStep, RestoreStep } from '../backups';

const progressByStep = {
  reading: { fraction: 0.15, label: 'Collecting your data…' },
  encrypting: { fraction: 0.45, label: 'Encrypting…' },
  uploading: { fraction: 0.8, label: 'Uploading…' },
  downloading: { fraction: 0.15, label: 'Downloading…' },
  verifying: { fraction: 0.45, label: 'Checking the backup…' },
  replacing: { fraction: 0.8, label: 'Replacing your data…' },
};

export function TransferProgress({
  step,
}: {
  step: BackupStep | RestoreStep;
}): ReactElement {
  const { fraction, label } = progressByStep[step];
  return (
    <View style={styles.container}>
      <ProgressBar fraction={fraction} height={8} label={label} />
      <AppText
        aria-hidden
        variant="secondary"
        color={colors.secondaryTextOnTint}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 8 } });
