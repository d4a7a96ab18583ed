import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { colors } from '../../constants/theme';
import type { TransferProgress as Progress } from '../backupStore';

/** Each step fills the bar from `start` to `end`. */
const steps = {
  connecting: { start: 0.03, end: 0.03, label: 'Connecting…' },
  reading: { start: 0.08, end: 0.08, label: 'Collecting your data…' },
  encrypting: { start: 0.15, end: 0.15, label: 'Encrypting…' },
  uploading: { start: 0.2, end: 1, label: 'Uploading…' },
  downloading: { start: 0.05, end: 0.8, label: 'Downloading…' },
  verifying: { start: 0.85, end: 0.85, label: 'Checking the backup…' },
  replacing: { start: 0.95, end: 0.95, label: 'Replacing your data…' },
};

export function TransferProgress({ step, fraction }: Progress): ReactElement {
  const { start, end, label } = steps[step];
  const text =
    fraction === null ? label : `${label} ${Math.floor(fraction * 100)}%`;
  return (
    <View style={styles.container}>
      <ProgressBar
        fraction={start + (end - start) * (fraction ?? 0)}
        height={8}
        label={text}
      />
      <AppText
        aria-hidden
        isTabular
        variant="secondary"
        color={colors.secondaryTextOnTint}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 8 } });
