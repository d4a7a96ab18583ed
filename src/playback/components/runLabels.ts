import { formatClock } from '../../formatting/formatClock';
import { formatCount } from '../../formatting/formatCount';
import { isOvertimeBlock } from '../../history/models/runBlocks';
import { formatRound } from '../../sessions/models/rounds';
import type { Effort } from '../../sessions/models/session';
import {
  getPlanBlock,
  type PlanBlock,
  type RunPlan,
} from '../models/planning/runPlan';
import type { IntervalProgress, RunProgress } from '../models/runProgress';

export const phaseLabels: Record<IntervalProgress['phase'], string> = {
  work: 'Work',
  rest: 'Rest',
};

interface BlockProgressLabels {
  /** The large number, such as `0:22`. */
  value: string;
  /** Follows `value`, such as `left of 1:00`. */
  caption: string;
  /** Both in few words, such as `0:22 left`. */
  summary: string;
}

/** The blocks of the plan without Overtime, which follows them. */
export function listSessionBlocks({ blocks }: RunPlan): PlanBlock[] {
  return blocks.filter(block => !isOvertimeBlock(block));
}

/** For example `Block 6 of 17 · Round 3 of 8`. */
export function formatBlockPosition(plan: RunPlan, blockIndex: number): string {
  const block = getPlanBlock(plan, blockIndex);
  if (isOvertimeBlock(block)) return 'Session complete';
  const position = `Block ${blockIndex + 1} of ${listSessionBlocks(plan).length}`;
  return block.round ? `${position} · ${formatRound(block.round)}` : position;
}

/** For example `Recover, round 6`. */
export function formatBlockName({ name, round }: PlanBlock): string {
  return round ? `${name}, round ${round.number}` : name;
}

/** For example `8 blocks to go`. */
export function formatBlocksToGo(plan: RunPlan, blockIndex: number): string {
  const blockCount = listSessionBlocks(plan).length - blockIndex - 1;
  if (blockCount < 0) return 'All blocks done';
  return blockCount === 0
    ? 'Last block'
    : `${formatCount(blockCount, 'block')} to go`;
}

/** Rounds up, so that 0:00 shows only when the time is over. */
export function formatCountdown(remainingSec: number): string {
  // Sums of played times have rounding errors, which must not add a second.
  return formatClock(Math.ceil(remainingSec - 0.001));
}

/** An interval timer's rest is Easy, as in the effort profile. */
export function getCurrentEffort(
  block: PlanBlock,
  { interval }: RunProgress,
): Effort {
  return interval?.phase === 'rest' ? 'easy' : block.effort;
}

export function formatBlockProgress(
  block: PlanBlock,
  progress: RunProgress,
): BlockProgressLabels {
  const { blockRemainingSec, blockTargetSec, interval } = progress;
  if (interval) {
    const value = formatCountdown(interval.remainingSec);
    return {
      value,
      caption: `left · interval ${interval.number} of ${interval.count}`,
      summary: `${phaseLabels[interval.phase]} ${value} left`,
    };
  }
  if (block.endRule === 'duration' && !block.isExact && !blockRemainingSec) {
    const value = formatCountdown(progress.endSec - progress.positionSec);
    return {
      value,
      caption: 'left of the last song',
      summary: `${value} left`,
    };
  }
  if (blockRemainingSec !== null && blockTargetSec !== null) {
    const value = formatCountdown(blockRemainingSec);
    return {
      value,
      caption: `left of ${formatClock(blockTargetSec)}`,
      summary: `${value} left`,
    };
  }
  if (block.endRule === 'songCount') {
    const value = `${progress.blockTrackCount} of ${block.endValue}`;
    return { value, caption: 'songs done', summary: `${value} done` };
  }
  const value = formatClock(progress.blockElapsedSec);
  return { value, caption: 'so far', summary: `${value} so far` };
}
