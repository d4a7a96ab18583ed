import type { LibraryLookup } from '../../library/models/track';
import type { SlicedTask } from '../../utils/timeSlices';
import type { Session } from '../../sessions/models/session';
import { previewBlock } from './queuePlan';
import { createSessionPlan } from './runPlan';
import { createBlockItems, type SongListItem } from './songListItems';

/** The songs that Preview lists. */
export interface SongOrder {
  canReshuffle: boolean;
  items: SongListItem[];
  /** A run that starts with this seed plays `items`. */
  seed: number;
  unavailableCount: number;
}

export function* createSongOrder(
  session: Session,
  lookup: LibraryLookup,
  seed: number,
): SlicedTask<SongOrder> {
  const plan = createSessionPlan(session, lookup, seed);
  const context = { plan, unavailableTrackIds: [] };
  const items: SongListItem[] = [];
  for (const blockIndex of plan.blocks.keys()) {
    items.push(
      ...createBlockItems(context, blockIndex, previewBlock(plan, blockIndex)),
    );
    yield;
  }
  return {
    canReshuffle: plan.blocks.some(({ drawMode }) => drawMode !== 'ordered'),
    items,
    seed,
    unavailableCount: items.filter(
      item => item.type === 'song' && !item.isAvailable,
    ).length,
  };
}
