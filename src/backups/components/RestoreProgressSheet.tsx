import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Sheet } from '../../components/Sheet';
import { useAppModules } from '../../contexts/AppModulesContext';
import { TransferProgress } from './TransferProgress';

/** Cannot be dismissed, because the restore would replace any edit made meanwhile. */
export function RestoreProgressSheet(): ReactElement {
  const { backups } = useAppModules();
  const restoreStep = useStore(backups.store, state => state.restoreStep);
  return (
    <Sheet
      isOpen={restoreStep !== null}
      onClose={() => undefined}
      title="Restoring your backup"
      message="Nothing changes until the whole backup is checked."
    >
      <View style={styles.progress}>
        {restoreStep && <TransferProgress step={restoreStep} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ progress: { padding: 12 } });
