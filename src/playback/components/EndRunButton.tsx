import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { useConfirmation } from '../../components/useConfirmation';
import { useAppModules } from '../../contexts/AppModulesContext';

/** Render it only during an active run, so that its question closes with the run. */
export function EndRunButton(): ReactElement {
  const { playback } = useAppModules();
  const requestConfirmation = useConfirmation();

  async function confirmAndEndRun(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'End this session?',
      message: 'The music stops, and what has played is saved to History.',
      confirmLabel: 'End session',
      cancelLabel: 'Keep going',
      isDestructive: true,
    });
    if (isConfirmed) await playback.sendCommand({ action: 'end' });
  }

  return (
    <IconButton
      icon="stop"
      label="End session"
      onPress={confirmAndEndRun}
      variant="destructive"
    />
  );
}
