import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { FloatingPanel } from '../../components/FloatingPanel';
import { useAppModules } from '../../contexts/AppModulesContext';
import type { RunRecord } from '../models/runRecord';
import { formatShareText } from '../models/shareText';

interface SummaryActionsProps {
  canRun: boolean;
  onReplay: () => void;
  run: RunRecord;
}

export function SummaryActions({
  canRun,
  onReplay,
  run,
}: SummaryActionsProps): ReactElement {
  const { reportError, services } = useAppModules();

  const shareRun = (): Promise<void> =>
    services.shareSheet
      .shareText(formatShareText(run, services.locale.getDateConventions()))
      .catch((error: unknown) =>
        reportError('The summary couldn’t be shared. Try again.', error),
      );

  return (
    <FloatingPanel style={styles.panel}>
      <Button
        icon="export-variant"
        label="Share"
        onPress={shareRun}
        style={styles.button}
        variant="secondary"
      />
      <Button
        icon="replay"
        isDisabled={!canRun || run.playEvents.length === 0}
        label="Replay"
        onPress={onReplay}
        style={styles.button}
      />
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row' },
  button: { flex: 1 },
});
