import type { ReactElement } from 'react';

import { BackButton } from '../components/BackButton';
import { Screen } from '../components/Screen';
import { useAppModules } from '../contexts/AppModulesContext';
import type { ScreenProps } from '../contexts/routes';
import { ImportPlaceholder } from '../sessions/files/components/ImportPlaceholder';
import { ImportReview } from '../sessions/files/components/ImportReview';
import { useSessionFile } from '../sessions/files/hooks/useSessionFile';
import { useLibrarySnapshot } from '../sessions/hooks/useLibrarySnapshot';
import { useAddSession } from './useAddSession';

export function ImportScreen({
  navigation,
  route,
}: ScreenProps<'Import'>): ReactElement {
  const { files } = useAppModules().services;
  const result = useSessionFile(route.params.fileUri);
  const isLibraryComplete = useLibrarySnapshot().isComplete;
  const { addSession } = useAddSession();

  async function pickAnotherFile(): Promise<void> {
    const fileUri = await files.pickFile();
    if (fileUri !== null) navigation.replace('Import', { fileUri });
  }

  if (result && 'file' in result && isLibraryComplete) {
    return <ImportReview file={result.file} onImport={addSession} />;
  }
  return (
    <Screen leading={<BackButton icon="close" label="Close" />} title="Import">
      <ImportPlaceholder
        onPickFile={pickAnotherFile}
        problem={result && 'problem' in result ? result.problem : null}
      />
    </Screen>
  );
}
