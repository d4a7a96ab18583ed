import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAppModules } from '../../contexts/AppModulesContext';
import type { Track } from '../../services/musicProvider';
import { getCurrentEntry } from '../models/planning/runDraft';
import { getPlanBlock, type PlanBlock } from '../models/planning/runPlan';
import { canFinishBlock } from '../models/runProgress';
import { isRunActive, type RunState } from '../models/runState';

/** The part of a run that does not change while a song plays. */
export interface RunView extends Pick<
  RunState,
  'failureReason' | 'id' | 'pauseReason' | 'plan' | 'status'
> {
  block: PlanBlock;
  blockIndex: number;
  canFinish: boolean;
  isActive: boolean;
  track: Track;
}

function createRunView(run: RunState): RunView {
  const { cursor, failureReason, id, pauseReason, plan, status } = run;
  return {
    failureReason,
    id,
    pauseReason,
    plan,
    status,
    block: getPlanBlock(plan, cursor.blockIndex),
    blockIndex: cursor.blockIndex,
    canFinish: canFinishBlock(run),
    isActive: isRunActive(run),
    track: getCurrentEntry(run).track,
  };
}

export function useRunView(): RunView | null {
  const { playback } = useAppModules();
  return useStore(
    playback.store,
    useShallow(({ run }) => run && createRunView(run)),
  );
}
