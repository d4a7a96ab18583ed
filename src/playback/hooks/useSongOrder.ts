import { useEffect, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import type { LibraryLookup } from '../../library/models/track';
import { runInSlices, type SlicedTask } from '../../services/timeSlices';
import type { Session } from '../../sessions/models/session';
import {
  createBlockItems,
  type SongListItem,
} from '../components/songListItems';
import { previewBlock } from '../models/queuePlan';
import { createSessionPlan } from '../models/runPlan';

interface SongOrder {
  canReshuffle: boolean;
  items: SongListItem[];
  /** A run that starts with this seed plays `items`. */
  seed: number;
  unavailableCount: number;
}

interface SongOrderState {
  /** Null until the first order is ready. It then stays until the next one is. */
  order: SongOrder | null;
  reshuffleSongs: () => void;
}

function* createSongOrder(
  session: Session,
  lookup: LibraryLookup,
  seed: number,
): SlicedTask<SongOrder> {
  // Resolving the tracks of all blocks at once can exceed a frame.
  const plan = createSessionPlan({ ...session, blocks: [] }, lookup, seed);
  const context = { plan, unavailableTrackIds: [] };
  const items: SongListItem[] = [];
  for (const [blockIndex, block] of session.blocks.entries()) {
    plan.blocks.push(
      ...createSessionPlan({ ...session, blocks: [block] }, lookup, seed)
        .blocks,
    );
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

/** The songs that `session` will play. Pass null while it is not valid. */
export function useSongOrder(
  session: Session | null,
  lookup: LibraryLookup,
): SongOrderState {
  const { random } = useServices();
  const [seed, setSeed] = useState(() => random.createSeed());
  const [order, setOrder] = useState<SongOrder | null>(null);

  useEffect(() => {
    if (session === null) return;
    let isCurrent = true;
    void runInSlices(createSongOrder(session, lookup, seed)).then(nextOrder => {
      if (isCurrent) setOrder(nextOrder);
    });
    return () => {
      isCurrent = false;
    };
  }, [lookup, seed, session]);

  return {
    order: session && order,
    reshuffleSongs: () => setSeed(random.createSeed()),
  };
}
