import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { FloatingPanel } from '../../components/FloatingPanel';
import { colors } from '../../constants/theme';
import { useAppModules } from '../../contexts/AppModulesContext';
import { useOpenAppSettings } from './useOpenAppSettings';

export function DeniedAccessActions({
  onSkip,
}: {
  onSkip: () => void;
}): ReactElement {
  const { musicAccess, toasts } = useAppModules();
  const openAppSettings = useOpenAppSettings();

  async function retryAuthorization(): Promise<void> {
    if ((await musicAccess.requestAuthorization()) === 'authorized') return;
    toasts.showToast({ kind: 'info', text: 'Library access is still off' });
  }

  return (
    <FloatingPanel style={styles.panel}>
      <View style={styles.row}>
        <Button
          label="Retry"
          onPress={retryAuthorization}
          style={styles.button}
          variant="secondary"
        />
        <Button
          label="Open Settings"
          onPress={openAppSettings}
          style={styles.button}
        />
      </View>
      <Button
        isCompact
        label="Continue without music"
        onPress={onSkip}
        tint={colors.secondaryTextOnTint}
        variant="plain"
      />
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 4, paddingBottom: 6 },
  row: { flexDirection: 'row', gap: 8 },
  button: { flex: 1 },
});
