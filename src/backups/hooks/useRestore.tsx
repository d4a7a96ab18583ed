import { useConfirmation } from '../../components/useConfirmation';
import { useAppModules } from '../../contexts/AppModulesContext';
import { formatDayAndTime } from '../../formatting/formatDate';
import { RecoveryCode } from '../components/RecoveryCode';
import type { BackupRecord } from '../models/backupRecord';
import { formatRecoveryCode } from '../models/recoveryCode';

export type ConfirmRestore = (
  secret: Uint8Array,
  record: BackupRecord,
) => Promise<boolean>;

/** Asks for confirmation, restores `record`, and resolves to whether the data was replaced. */
export function useRestore(currentSecret: Uint8Array | null): ConfirmRestore {
  const { backups, services } = useAppModules();
  const requestConfirmation = useConfirmation();

  return async (secret, record) => {
    const currentCode = currentSecret && formatRecoveryCode(currentSecret);
    const isReplacingCode =
      currentCode !== null && currentCode !== formatRecoveryCode(secret);
    const date = formatDayAndTime(record.createdAt, services.clock.getNowMs());
    const sentences = [
      `It replaces the sessions and history on this phone with the backup from ${date}.`,
      !backups.store.getState().settings.backupsEnabled &&
        'Backups will be turned on.',
      isReplacingCode &&
        'This phone will switch to the code you entered. Save its current code, below, to keep access to its own backups.',
    ];
    const isConfirmed = await requestConfirmation({
      title: 'Restore this backup?',
      message: sentences.filter(Boolean).join(' '),
      content: isReplacingCode && <RecoveryCode code={currentCode} />,
      confirmLabel: 'Replace and restore',
      isDestructive: true,
    });
    return isConfirmed && backups.restoreBackup(secret, record.id);
  };
}
