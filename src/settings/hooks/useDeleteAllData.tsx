import { useConfirmation } from '../../components/useConfirmation';
import { RecoveryCode } from '../../backups/components/RecoveryCode';
import { useAppModules } from '../../contexts/AppModulesContext';

const CONSEQUENCE =
  'This ends any run and removes your sessions, history and diagnostics from this iPhone and your watch. Your music isn’t affected.';
const BACKUP_NOTICE =
  'Your backups can only be restored with this recovery code. It is deleted too, so save it first.';

/** Asks first, and resolves to whether the data was deleted. */
export function useDeleteAllData(): () => Promise<boolean> {
  const { backups, deleteAllData, reportError, toasts } = useAppModules();
  const requestConfirmation = useConfirmation();

  return async () => {
    try {
      // A failed keychain read stops the deletion, which would orphan the backups.
      const recoveryCode = await backups.getRecoveryCode();
      const isConfirmed = await requestConfirmation({
        title: 'Delete all data?',
        message:
          recoveryCode === null
            ? `${CONSEQUENCE} This can’t be undone.`
            : `${CONSEQUENCE}\n\n${BACKUP_NOTICE}`,
        content: recoveryCode !== null && <RecoveryCode code={recoveryCode} />,
        confirmLabel: 'Delete everything',
        isDestructive: true,
      });
      if (!isConfirmed) return false;
      await deleteAllData();
      toasts.showToast({ kind: 'success', text: 'All data deleted' });
      return true;
    } catch (error) {
      reportError('Not all data could be deleted. Try again.', error);
      return false;
    }
  };
}
