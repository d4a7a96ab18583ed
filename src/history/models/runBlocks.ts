import { selectDistinct } from '../../utils/selectDistinct';
import type { RunBlock, RunRecord } from './runRecord';

/** The block that "Keep playing at the end" adds after the session's blocks. */
export const OVERTIME_BLOCK_ID = 'overtime';

export function isOvertimeBlock({ id }: Pick<RunBlock, 'id'>): boolean {
  return id === OVERTIME_BLOCK_ID;
}

/** The id of the block's repeat group, or its own id outside a group. */
export function getSectionId(block: RunBlock): string {
  return block.round?.groupId ?? block.id;
}

/** The first block of each repeat group, and each block outside a group. */
export function listSectionStarts(run: RunRecord): RunBlock[] {
  return selectDistinct(run.blocks, getSectionId);
}

/** The blocks of the section of `block`, once each as in the session. */
export function listSectionBlocks(run: RunRecord, block: RunBlock): RunBlock[] {
  return selectDistinct(
    run.blocks.filter(other => getSectionId(other) === getSectionId(block)),
    other => other.id,
  );
}

/** A block outside a group counts as round 1. */
export function getRoundNumber(block: RunBlock): number {
  return block.round?.number ?? 1;
}
