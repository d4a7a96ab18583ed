import { useMemo, type ReactElement } from 'react';

import { EffortProfile } from '../../components/EffortProfile';
import {
  createPlannedSegment,
  createPlayedSegment,
  type ProfileSegment,
} from '../../sessions/models/profile';
import type { RunView } from '../hooks/useRunView';
import { listSessionBlocks } from './runLabels';

const HEIGHT = 27;

type ProfileSource = Pick<RunView, 'blockIndex' | 'plan' | 'playEvents'>;

/** An open-ended block that the run has left is as wide as the time that it played. */
function createSegments({
  blockIndex,
  plan,
  playEvents,
}: ProfileSource): ProfileSegment[] {
  return listSessionBlocks(plan).map((block, index) => {
    if (block.endValue !== null || index >= blockIndex)
      return createPlannedSegment(block, block.estimatedSec);
    const playedSec = playEvents
      .filter(event => event.blockIndex === index)
      .reduce((sum, event) => sum + event.playedSec, 0);
    return createPlayedSegment(block, playedSec);
  });
}

interface RunProfileProps {
  /** The played part of the current block, from 0 to 1. */
  blockFraction: number;
  run: RunView;
}

/** The effort profile of a run, dimmed after its position. */
export function RunProfile({
  blockFraction,
  run: { blockIndex, isActive, plan, playEvents },
}: RunProfileProps): ReactElement {
  const segments = useMemo(
    () => createSegments({ blockIndex, plan, playEvents }),
    [blockIndex, plan, playEvents],
  );
  return (
    <EffortProfile
      height={HEIGHT}
      progress={isActive ? { blockIndex, fraction: blockFraction } : undefined}
      segments={segments}
    />
  );
}
