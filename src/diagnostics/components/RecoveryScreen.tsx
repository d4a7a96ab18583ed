import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FloatingPanel } from '../../components/FloatingPanel';
import { Screen } from '../../components/Screen';
import { colors } from '../../constants/theme';
import { useAppModules } from '../../contexts/AppModulesContext';

export function RecoveryScreen({
  onRetry,
}: {
  onRetry: () => void;
}): ReactElement {
  const { diagnostics } = useAppModules();
  return (
    <Screen
      leading={null}
      footer={
        <FloatingPanel>
          <Button icon="refresh" label="Retry" onPress={onRetry} />
          <Button
            icon="export-variant"
            label="Export diagnostics"
            onPress={diagnostics.exportEvents}
            variant="secondary"
          />
        </FloatingPanel>
      }
    >
      <EmptyState
        icon="alert-outline"
        illustration="renderError"
        tint={colors.warning}
        title="Splitbeat missed a beat"
        message="This screen couldn’t be shown. Your sessions and history are safe, and a run in progress keeps playing."
      />
    </Screen>
  );
}
