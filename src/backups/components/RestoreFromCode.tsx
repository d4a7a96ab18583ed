import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { colors } from '../../constants/theme';
import { formatCount } from '../../formatting/formatCount';
import { useCodeLookup } from '../hooks/useCodeLookup';
import type { ConfirmRestore } from '../hooks/useRestore';
import type { BackupRecord } from '../models/backupRecord';
import { BackupRows } from './BackupRows';

const TITLE = 'Restore from another phone';

/** A row that opens the sheet for entering a code. A dismissal keeps the typed text. */
export function RestoreFromCode({
  confirmRestore,
}: {
  confirmRestore: ConfirmRestore;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { input, result, setInput, findBackups, removeRecord } =
    useCodeLookup();

  function closeSheet(): void {
    setIsOpen(false);
    setInput(input);
  }

  async function restoreRecord(
    secret: Uint8Array,
    record: BackupRecord,
  ): Promise<void> {
    const restoreResult = await confirmRestore(secret, record);
    if (restoreResult === 'notFound') removeRecord(record.id);
    if (restoreResult === 'restored') {
      setIsOpen(false);
      setInput('');
    }
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="cellphone-arrow-down"
          iconColor={colors.trackCount}
          label={TITLE}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      {result.status === 'found' ? (
        <Sheet
          isOpen={isOpen}
          onClose={closeSheet}
          title={`${formatCount(result.records.length, 'backup')} found`}
          footer={
            <Button label="Cancel" onPress={closeSheet} variant="secondary" />
          }
        >
          <BackupRows
            records={result.records}
            onRestore={record => restoreRecord(result.secret, record)}
          />
        </Sheet>
      ) : (
        <Sheet
          isOpen={isOpen}
          onClose={closeSheet}
          title={TITLE}
          footer={
            <Button
              isDisabled={input.trim() === ''}
              isLoading={result.status === 'loading'}
              label="Find backups"
              onPress={findBackups}
            />
          }
        >
          <TextField
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            autoFocus
            error={result.status === 'failed' ? result.userMessage : null}
            keyboardType="ascii-capable"
            label="That phone’s recovery code"
            // The whole code has to fit above the keyboard.
            maxFontSizeMultiplier={1.2}
            multiline
            onChangeText={setInput}
            onSubmitEditing={() => void findBackups()}
            placeholder="32 letters and digits"
            returnKeyType="search"
            spellCheck={false}
            style={styles.input}
            submitBehavior="submit"
            value={input}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 74 } });
