import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCodeReminder } from '../../backups/hooks/useCodeReminder';
import { describeBackupError } from '../../backups/models/backupError';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Toggle } from '../../components/Toggle';
import { colors } from '../../constants/theme';
import { useAppModules } from '../../contexts/AppModulesContext';

const CONSEQUENCE =
  'This ends any run and removes your sessions, history and diagnostics from this iPhone and your watch. Your music isn’t affected.';
const CONFIRM_LABEL = 'Delete everything';

interface DeletionRequest {
  /** Null if this phone never had backups. */
  secret: Uint8Array | null;
  includesBackups: boolean;
}

export function DeleteAllDataButton({
  onDeleted,
}: {
  onDeleted: () => void;
}): ReactElement {
  const { backups, deleteAllData, reportError, toasts } = useAppModules();
  const remindOfCode = useCodeReminder();
  const [request, setRequest] = useState<DeletionRequest | null>(null);
  const [isDeleting, setIsDeleting] = useState(false);
  const keptSecret =
    request && !request.includesBackups ? request.secret : null;
  const closeSheet = (): void => setRequest(null);

  // Without the secret there is no sheet, because the deletion would orphan the backups.
  const openSheet = (): Promise<void> =>
    backups.getSecret().then(
      secret => setRequest({ secret, includesBackups: false }),
      (error: unknown) =>
        reportError(
          `Nothing was deleted. ${describeBackupError(error)}`,
          error,
        ),
    );

  async function deleteData(includesBackups: boolean): Promise<void> {
    setIsDeleting(true);
    try {
      // The service goes first, because its request needs the secret.
      if (includesBackups && !(await backups.deleteStoredBackups())) return;
      await deleteAllData();
      toasts.showToast({ kind: 'success', text: 'All data deleted' });
      onDeleted();
    } catch (error) {
      reportError('Not all data could be deleted. Try again.', error);
    } finally {
      setIsDeleting(false);
    }
  }

  async function handleConfirm(): Promise<void> {
    closeSheet();
    if (keptSecret === null)
      return deleteData(request?.includesBackups ?? false);
    const isConfirmed = await remindOfCode({
      secret: keptSecret,
      message:
        'Only this recovery code opens your stored backups, and this phone is about to forget it.',
      confirmLabel: CONFIRM_LABEL,
    });
    if (isConfirmed) await deleteData(false);
  }

  return (
    <>
      <Button
        icon="trash-can-outline"
        isLoading={isDeleting}
        label="Delete all data"
        onPress={openSheet}
        style={styles.button}
        variant="destructive"
      />
      <Sheet
        isOpen={request !== null}
        onClose={closeSheet}
        title="Delete all data?"
        message={
          request?.secret ? CONSEQUENCE : `${CONSEQUENCE} This can’t be undone.`
        }
        footer={
          <>
            <Button
              label={keptSecret ? 'Continue' : CONFIRM_LABEL}
              onPress={handleConfirm}
              variant="destructive"
            />
            <Button label="Cancel" onPress={closeSheet} variant="secondary" />
          </>
        }
      >
        {request?.secret && (
          <View style={styles.option}>
            <Toggle
              label="Delete stored backups too"
              detail={
                request.includesBackups
                  ? 'Nothing can be restored later'
                  : 'Off keeps them for a restore'
              }
              onChange={includesBackups =>
                setRequest({ ...request, includesBackups })
              }
              tint={colors.destructive}
              value={request.includesBackups}
            />
          </View>
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: 12 },
  option: { paddingHorizontal: 7 },
});
