import { useConfirmation } from '../../components/useConfirmation';
import { useAppModules } from '../../contexts/AppModulesContext';
import { formatDayAndTime } from '../../formatting/formatDate';
import { useDateConventions } from '../../formatting/useDateConventions';
import { isRunActive } from '../../playback/models/runState';
import { RecoveryCode } from '../components/RecoveryCode';
import { userMessagesByReason } from '../models/backupError';
import { formatBackupSize, type BackupRecord } from '../models/backupRecord';
import { formatRecoveryCode } from '../models/recoveryCode';

export type ConfirmRestore = (
  secret: Uint8Array,
  record: BackupRecord,
) => Promise<boolean>;

/** Asks for confirmation, restores `record`, and resolves to whether the data was replaced. */
export function useRestore(currentSecret: Uint8Array | null): ConfirmRestore {
  const { backups, playback, services, toasts } = useAppModules();
  const conventions = useDateConventions();
  const requestConfirmation = useConfirmation();

  return async (secret, record) => {
    if (isRunActive(playback.store.getState().run)) {
      toasts.showToast({ kind: 'info', text: userMessagesByReason.runActive });
      return false;
    }
    const currentCode = currentSecret && formatRecoveryCode(currentSecret);
    const isReplacingCode =
      currentCode !== null && currentCode !== formatRecoveryCode(secret);
    const date = formatDayAndTime(
      record.createdAt,
      services.clock.getNowMs(),
      conventions,
    );
    const sentences = [
      'It replaces the sessions and history on this phone.',
      !backups.store.getState().settings.backupsEnabled &&
        'Backups will be turned on.',
      isReplacingCode &&
        'The code you entered replaces the one below. Save the old code to keep access to its backups.',
    ];
    const isConfirmed = await requestConfirmation({
      title: 'Restore this backup?',
      message: `${date} · ${formatBackupSize(record.sizeBytes)}\n\n${sentences.filter(Boolean).join(' ')}`,
      content: isReplacingCode && <RecoveryCode code={currentCode} />,
      confirmLabel: 'Replace and restore',
      isDestructive: true,
    });
    return isConfirmed && backups.restoreBackup(secret, record.id);
  };
}
