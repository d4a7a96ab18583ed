import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { useConfirmation } from '../../components/useConfirmation';
import { useAppModules } from '../../contexts/AppModulesContext';

export function DeleteBackupsButton(): ReactElement {
  const { backups, toasts } = useAppModules();
  const requestConfirmation = useConfirmation();
  const isDeleting = useStore(
    backups.store,
    state => state.progressByKind.deletion !== null,
  );

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete stored backups?',
      message:
        'This removes all of your backups from the service and turns backups off. The sessions and history on this phone stay.',
      confirmLabel: 'Delete backups',
      isDestructive: true,
    });
    if (isConfirmed && (await backups.deleteStoredBackups())) {
      toasts.showToast({ kind: 'success', text: 'Backups deleted' });
    }
  }

  return (
    <Button
      icon="trash-can-outline"
      isLoading={isDeleting}
      label="Delete stored backups"
      onPress={confirmAndDelete}
      variant="destructive"
    />
  );
}
