import type { PlayEvent } from './runRecord';
import type { BlockSummary } from './runSummary';

export type SummaryRow =
  | { type: 'block'; key: string; block: BlockSummary }
  | { type: 'track'; key: string; event: PlayEvent; isLastInBlock: boolean };

/** Flattens blocks and their tracks, so that a long run needs one recycling list. */
export function createSummaryRows(
  blocks: readonly BlockSummary[],
): SummaryRow[] {
  return blocks.flatMap((block, blockIndex): SummaryRow[] => [
    { type: 'block', key: `${blockIndex}`, block },
    ...block.playEvents.map((event, eventIndex): SummaryRow => ({
      type: 'track',
      key: `${blockIndex}-${eventIndex}`,
      event,
      isLastInBlock: eventIndex === block.playEvents.length - 1,
    })),
  ]);
}
