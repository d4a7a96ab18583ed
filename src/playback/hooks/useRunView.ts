import { useShallow } from 'zustand/react/shallow';

import { useScreenStore } from '../../components/useScreenStore';
import { useAppModules } from '../../contexts/AppModulesContext';
import type { Track } from '../../services/musicProvider';
import {
  findNextBlockIndex,
  findPreviousBlockIndex,
} from '../models/blockNeighbors';
import { getCurrentEntry } from '../models/planning/runDraft';
import { getPlanBlock, type PlanBlock } from '../models/planning/runPlan';
import { canFinishBlock } from '../models/runProgress';
import {
  getPlayId,
  hasMadeSound,
  isRunActive,
  type RunState,
} from '../models/runState';

/** The part of a run that does not change while a track plays. */
export interface RunView extends Pick<
  RunState,
  | 'failureReason'
  | 'id'
  | 'isAwaitingConnection'
  | 'pauseReason'
  | 'plan'
  | 'playEvents'
  | 'status'
> {
  block: PlanBlock;
  blockIndex: number;
  canFinish: boolean;
  hasMadeSound: boolean;
  isActive: boolean;
  /** Null if leaving the block ends the run. */
  nextBlock: PlanBlock | null;
  playId: string;
  previousBlockIndex: number | null;
  track: Track;
}

export function createRunView(run: RunState): RunView {
  const { cursor, plan } = run;
  const nextBlockIndex = findNextBlockIndex(run);
  return {
    failureReason: run.failureReason,
    id: run.id,
    isAwaitingConnection: run.isAwaitingConnection,
    pauseReason: run.pauseReason,
    plan,
    playEvents: run.playEvents,
    status: run.status,
    block: getPlanBlock(plan, cursor.blockIndex),
    blockIndex: cursor.blockIndex,
    canFinish: canFinishBlock(run),
    hasMadeSound: hasMadeSound(run),
    isActive: isRunActive(run),
    nextBlock:
      nextBlockIndex === null ? null : getPlanBlock(plan, nextBlockIndex),
    playId: getPlayId(run),
    previousBlockIndex: findPreviousBlockIndex(run),
    track: getCurrentEntry(run).track,
  };
}

export function useRunView(): RunView | null {
  const { playback } = useAppModules();
  return useScreenStore(
    playback.store,
    useShallow(({ run }) => run && createRunView(run)),
  );
}
