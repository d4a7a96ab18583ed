import { formatEnding } from '../../sessions/models/blockLabels';
import {
  isTrackAvailable,
  listPlannedEntries,
  type RunDraft,
  type RunEntry,
} from './planning/runDraft';
import type { PlanBlock } from './planning/runPlan';

/** A row of a list of tracks that is grouped by block. */
export type SongListItem =
  | { type: 'heading'; key: string; block: PlanBlock; ending: string }
  | { type: 'song'; key: string; isAvailable: boolean; entry: RunEntry };

/** The planned entries of each block, from `firstEntryIndex` of the cursor's block on. */
export function createListItems(
  draft: RunDraft,
  firstEntryIndex: number,
): SongListItem[] {
  return draft.plan.blocks.flatMap((block, blockIndex): SongListItem[] => {
    if (blockIndex < draft.cursor.blockIndex) return [];
    const entries = listPlannedEntries(draft, blockIndex).slice(
      blockIndex === draft.cursor.blockIndex ? firstEntryIndex : 0,
    );
    if (entries.length === 0) return [];
    return [
      {
        type: 'heading',
        key: `${blockIndex}`,
        block,
        ending: formatEnding(block),
      },
      ...entries.map(entry => ({
        type: 'song' as const,
        key: `${blockIndex}/${entry.entryIndex}`,
        isAvailable: isTrackAvailable(draft, entry.track),
        entry,
      })),
    ];
  });
}
