import type { ReactElement } from 'react';

import { efforts } from '../../constants/efforts';
import { useRunProgress } from '../hooks/useRunProgress';
import type { RunView } from '../hooks/useRunView';
import { BlockBackdrop } from './BlockBackdrop';
import { getCurrentEffort } from './runLabels';

/** The backdrop in the color of the current effort, which an interval timer changes within a block. */
export function EffortBackdrop({ run }: { run: RunView }): ReactElement | null {
  const progress = useRunProgress();
  if (progress === null) return null;
  return (
    <BlockBackdrop
      color={efforts[getCurrentEffort(run.block, progress)].color}
    />
  );
}
