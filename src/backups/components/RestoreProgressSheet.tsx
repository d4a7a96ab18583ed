import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useAppModules } from '../../contexts/AppModulesContext';
import { TransferProgress } from './TransferProgress';

/** Only Cancel closes it, because the restore would replace any edit made meanwhile. */
export function RestoreProgressSheet(): ReactElement {
  const { backups } = useAppModules();
  const progress = useStore(
    backups.store,
    state => state.progressByKind.restore,
  );
  return (
    <Sheet
      isOpen={progress !== null}
      onClose={() => undefined}
      title="Restoring your backup"
      message="Nothing changes until the whole backup is checked."
      footer={
        <Button
          isDisabled={progress?.step === 'replacing'}
          label="Cancel restore"
          onPress={backups.cancelRestore}
          variant="secondary"
        />
      }
    >
      <View style={styles.progress}>
        {progress && <TransferProgress {...progress} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: 7, paddingTop: 4 },
});
