import { z } from 'zod';

import type { Block, IntervalTimer, RepeatGroup, Session } from './session';

export const roundSchema = z.object({
  groupId: z.string(),
  /** From 1. */
  number: z.number().int(),
  count: z.number().int(),
});

export type Round = z.infer<typeof roundSchema>;

/** A block as a run plays it: a grouped block occurs once for each of its rounds. */
export type ExpandedBlock = Block & { round: Round | null };

export type SessionStructure = Pick<Session, 'blocks' | 'repeatGroups'>;

export function findGroupOfBlock(
  repeatGroups: readonly RepeatGroup[],
  blockId: string,
): RepeatGroup | undefined {
  return repeatGroups.find(({ blockIds }) => blockIds.includes(blockId));
}

export function isSkippedInLastRound(
  { blockIds, skipsLastBlock }: RepeatGroup,
  blockId: string,
): boolean {
  return skipsLastBlock && blockIds.at(-1) === blockId;
}

/** The number of times that `blockId` occurs in the result of `expandBlocks`. */
export function getPlayCount(
  repeatGroups: readonly RepeatGroup[],
  blockId: string,
): number {
  const group = findGroupOfBlock(repeatGroups, blockId);
  if (!group) return 1;
  return group.roundCount - (isSkippedInLastRound(group, blockId) ? 1 : 0);
}

/** The length of the result of `expandBlocks`. */
export function countPlayedBlocks({
  blocks,
  repeatGroups,
}: SessionStructure): number {
  return blocks.reduce(
    (sum, { id }) => sum + getPlayCount(repeatGroups, id),
    0,
  );
}

/** The rounds of work and rest in `durationSec`. */
export function countIntervals(
  { workSec, restSec }: IntervalTimer,
  durationSec: number,
): number {
  return durationSec / (workSec + restSec);
}

function expandGroup(
  { id, blockIds, roundCount, skipsLastBlock }: RepeatGroup,
  sessionBlocks: readonly Block[],
): ExpandedBlock[] {
  const blocks = sessionBlocks.filter(block => blockIds.includes(block.id));
  const expandedBlocks = Array.from({ length: roundCount }, (_, index) =>
    blocks.map(block => ({
      ...block,
      round: { groupId: id, number: index + 1, count: roundCount },
    })),
  ).flat();
  return skipsLastBlock ? expandedBlocks.slice(0, -1) : expandedBlocks;
}

/** The blocks in playing order, with each group repeated. */
export function expandBlocks({
  blocks,
  repeatGroups,
}: SessionStructure): ExpandedBlock[] {
  return blocks.flatMap(block => {
    const group = findGroupOfBlock(repeatGroups, block.id);
    if (!group) return [{ ...block, round: null }];
    return group.blockIds[0] === block.id ? expandGroup(group, blocks) : [];
  });
}

/** For example `Round 3 of 8`. */
export function formatRound({ number, count }: Round): string {
  return `Round ${number} of ${count}`;
}
