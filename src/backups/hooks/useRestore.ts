import { equalBytes } from '@noble/ciphers/utils.js';

import { useConfirmation } from '../../components/useConfirmation';
import { useAppModules } from '../../contexts/AppModulesContext';
import { formatDayAndTime } from '../../formatting/formatDate';
import { preventUnitBreaks } from '../../formatting/preventUnitBreaks';
import { useDateConventions } from '../../formatting/useDateConventions';
import { isRunActive } from '../../playback/models/runState';
import type { RestoreResult } from '../backups';
import { userMessagesByReason } from '../models/backupError';
import { formatBackupSize, type BackupRecord } from '../models/backupRecord';
import { useCodeReminder } from './useCodeReminder';

const CONFIRM_LABEL = 'Replace and restore';

export type ConfirmRestore = (
  secret: Uint8Array,
  record: BackupRecord,
) => Promise<RestoreResult>;

/** Asks for confirmation, then restores `record`. */
export function useRestore(currentSecret: Uint8Array | null): ConfirmRestore {
  const { backups, playback, services, toasts } = useAppModules();
  const conventions = useDateConventions();
  const requestConfirmation = useConfirmation();
  const remindOfCode = useCodeReminder();

  function describeRestore({ createdAt, sizeBytes }: BackupRecord): string {
    const date = formatDayAndTime(
      createdAt,
      services.clock.getNowMs(),
      conventions,
    );
    const { backupsEnabled } = backups.store.getState().settings;
    const consequence = backupsEnabled ? '' : ', and turns backups on';
    const size = preventUnitBreaks(formatBackupSize(sizeBytes));
    return `${date} · ${size}\n\nIt replaces the sessions and history on this phone${consequence}.`;
  }

  async function askToRestore(
    secret: Uint8Array,
    record: BackupRecord,
  ): Promise<boolean> {
    const isReplacingCode =
      currentSecret !== null && !equalBytes(currentSecret, secret);
    const isConfirmed = await requestConfirmation({
      title: 'Restore this backup?',
      message: describeRestore(record),
      confirmLabel: isReplacingCode ? 'Continue' : CONFIRM_LABEL,
      isDestructive: !isReplacingCode,
    });
    if (!isConfirmed || !isReplacingCode) return isConfirmed;
    return remindOfCode({
      secret: currentSecret,
      message:
        'The code you entered replaces this one. Only this one opens the backups that were made with it.',
      confirmLabel: CONFIRM_LABEL,
    });
  }

  return async (secret, record) => {
    if (isRunActive(playback.store.getState().run)) {
      toasts.showToast({ kind: 'info', text: userMessagesByReason.runActive });
      return 'cancelled';
    }
    const isConfirmed = await askToRestore(secret, record);
    return isConfirmed ? backups.restoreBackup(secret, record.id) : 'cancelled';
  };
}
