import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { useEndRun } from '../hooks/useEndRun';
import type { RunView } from '../hooks/useRunView';

/** Renders nothing in the last block, where `BlockControls` has the same action. */
export function EndRunButton({ run }: { run: RunView }): ReactElement | null {
  const endRun = useEndRun(run);
  if (run.nextBlock === null) return null;
  return (
    <IconButton
      icon="stop"
      isDisabled={!run.isActive}
      label="End session"
      onPress={endRun}
      variant="destructive"
    />
  );
}
