import { z } from 'zod';

import type { Block, RepeatGroup, Session } from './session';

export const roundSchema = z.object({
  groupId: z.string(),
  /** From 1. */
  number: z.number().int(),
  count: z.number().int(),
});

export type Round = z.infer<typeof roundSchema>;

/** A block as a run plays it: a grouped block occurs once for each of its rounds. */
export type ExpandedBlock = Block & { round: Round | null };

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
}: Pick<Session, 'blocks' | 'repeatGroups'>): ExpandedBlock[] {
  return blocks.flatMap(block => {
    const group = repeatGroups.find(({ blockIds }) =>
      blockIds.includes(block.id),
    );
    if (!group) return [{ ...block, round: null }];
    return group.blockIds[0] === block.id ? expandGroup(group, blocks) : [];
  });
}

/** For example `Round 3 of 8`. */
export function formatRound({ number, count }: Round): string {
  return `Round ${number} of ${count}`;
}
