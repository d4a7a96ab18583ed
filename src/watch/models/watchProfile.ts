import {
  layOutSegments,
  listBars,
  type EffortSegment,
} from '../../components/profileBars';
import { isOvertimeBlock } from '../../history/models/runBlocks';
import type { RunPlan } from '../../playback/models/planning/runPlan';
import { createPlannedSegment } from '../../sessions/models/profile';

/** About the width of the profile on the watch, in points. */
const COLUMN_COUNT = 160;
const MIN_SEPARATED_COLUMN_COUNT = 3;

/**
 * One character for each column: the first letter of its effort, or a space
 * between two bars. The size of a message thus does not depend on the bar count.
 */
export function encodeProfile(segments: readonly EffortSegment[]): string {
  const columns = new Array<string>(COLUMN_COUNT).fill(' ');
  for (const bar of layOutSegments(segments, COLUMN_COUNT).flatMap(listBars)) {
    const gap = bar.width >= MIN_SEPARATED_COLUMN_COUNT ? 1 : 0;
    columns.fill(
      bar.effort.charAt(0),
      Math.round(bar.left),
      Math.round(bar.left + bar.width) - gap,
    );
  }
  return columns.join('');
}

/** The effort profile of a plan, which stays the same throughout its run. */
export interface RunProfile {
  plan: RunPlan;
  /** See `encodeProfile`. */
  columns: string;
  /** The part of the profile that each block covers, from 0 to 1. */
  spans: { left: number; width: number }[];
}

export function createRunProfile(plan: RunPlan): RunProfile {
  const segments = plan.blocks
    .filter(block => !isOvertimeBlock(block))
    .map(block => createPlannedSegment(block, block.estimatedSec));
  return {
    plan,
    columns: encodeProfile(segments),
    spans: layOutSegments(segments, 1),
  };
}
