import { isOvertimeBlock } from '../../history/models/runBlocks';
import { formatEnding } from '../../sessions/models/blockLabels';
import {
  hasPlayableTrack,
  isTrackAvailable,
  listAnnouncedEntries,
  listPlannedEntries,
  type RunDraft,
  type RunEntry,
} from './planning/runDraft';
import { getPlanBlock, type PlanBlock } from './planning/runPlan';

type ItemContent =
  | { type: 'block'; block: PlanBlock; blockIndex: number }
  | { type: 'track'; block: PlanBlock; entry: RunEntry; isAvailable: boolean }
  | { type: 'note'; text: string };

/** A row of Preview or Up Next. */
export type TrackListItem = ItemContent & {
  key: string;
  isLastInBlock: boolean;
};

/** What follows the `listedCount` first entries of a block, if the list needs to say so. */
function getNoteText(
  draft: RunDraft,
  blockIndex: number,
  listedCount: number,
): string | null {
  const block = getPlanBlock(draft.plan, blockIndex);
  if (!hasPlayableTrack(draft, blockIndex)) return 'Nothing to play';
  if (block.endValue !== null) return null;
  const ending = isOvertimeBlock(block)
    ? 'until you end the session'
    : formatEnding(block).toLowerCase();
  return listedCount < block.tracks.length
    ? `More songs follow ${ending}`
    : `Repeats ${ending}`;
}

function createBlockItems(
  draft: RunDraft,
  blockIndex: number,
  entries: readonly RunEntry[],
  noteText: string | null,
): TrackListItem[] {
  const block = getPlanBlock(draft.plan, blockIndex);
  const contents: (ItemContent & { key: string })[] = [
    { type: 'block', key: `${blockIndex}`, block, blockIndex },
    ...entries.map(entry => ({
      type: 'track' as const,
      key: `${blockIndex}/${entry.entryIndex}`,
      block,
      entry,
      isAvailable: isTrackAvailable(draft, entry.track),
    })),
  ];
  if (noteText !== null)
    contents.push({ type: 'note', key: `${blockIndex}/note`, text: noteText });
  return contents.map((content, index) => ({
    ...content,
    isLastInBlock: index === contents.length - 1,
  }));
}

/** Each block, followed by its planned entries. */
export function createPreviewItems(draft: RunDraft): TrackListItem[] {
  return draft.plan.blocks.flatMap((_, blockIndex) => {
    const entries = listPlannedEntries(draft, blockIndex);
    const noteText = getNoteText(draft, blockIndex, entries.length);
    return createBlockItems(draft, blockIndex, entries, noteText);
  });
}

/** Each block from `firstBlockIndex` on, followed by its entries after the cursor. */
export function createUpNextItems(
  draft: RunDraft,
  firstBlockIndex: number,
): TrackListItem[] {
  const { cursor, plan } = draft;
  return [...plan.blocks.keys()].slice(firstBlockIndex).flatMap(blockIndex => {
    if (blockIndex < cursor.blockIndex)
      return createBlockItems(draft, blockIndex, [], null);
    const entries = listAnnouncedEntries(draft, blockIndex);
    const nextEntries = entries.slice(
      blockIndex === cursor.blockIndex ? cursor.entryIndex + 1 : 0,
    );
    const lastTrackText =
      blockIndex === plan.blocks.length - 1
        ? 'This is the last song. Your summary opens when it ends.'
        : 'The last song of this block is playing';
    const noteText =
      getNoteText(draft, blockIndex, entries.length) ??
      (nextEntries.length === 0 ? lastTrackText : null);
    return createBlockItems(draft, blockIndex, nextEntries, noteText);
  });
}
