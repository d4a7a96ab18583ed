import { z } from 'zod';

import {
  migratePlayEventToVersion2,
  migrateRunBlockToVersion2,
} from '../../../history/models/migrations/runVersion2';

const progressVersion1Schema = z.looseObject({
  status: z.string(),
  plan: z.looseObject({
    blocks: z.array(z.looseObject({ id: z.string(), drawMode: z.string() })),
  }),
  cursor: z.object({
    blockIndex: z.number(),
    trackIds: z.array(z.string()),
    cycleStartIndex: z.number(),
    songIndex: z.number(),
    elapsedSec: z.number(),
  }),
  song: z.looseObject({}),
  playEvents: z.array(z.unknown()),
});

/** Version 1 stored the order of the current block only. The later blocks are drawn when the run is read. */
export function migrateProgressToVersion2(data: unknown): unknown {
  const { cursor, plan, playEvents, song, ...progress } =
    progressVersion1Schema.parse(data);
  const { blockIndex, cycleStartIndex, elapsedSec, songIndex, trackIds } =
    cursor;
  // The order of an ordered block consists of whole cycles. A random block finds its tracks by id.
  const cycleLength = Math.max(1, trackIds.length - cycleStartIndex);
  const entries = trackIds.map((trackId, index) => [
    trackId,
    index % cycleLength,
  ]);
  return {
    ...progress,
    revision: 0,
    plan: {
      ...plan,
      cueMode: 'off',
      recentIdentities: [],
      blocks: plan.blocks.map((block, index) => ({
        ...migrateRunBlockToVersion2(block),
        drawMode: block.drawMode === 'ordered' ? 'fixed' : block.drawMode,
        sourceId: block.id,
        tracksIndex: index,
      })),
    },
    schedule: plan.blocks.map((_, index) =>
      index === blockIndex ? entries : [],
    ),
    cursor: { blockIndex, entryIndex: songIndex, elapsedSec },
    visit: { index: blockIndex, carriedSec: 0, extraSec: 0 },
    playEvents: playEvents.map(migratePlayEventToVersion2),
    hiddenIdentities: [],
    pauseReason: null,
    unobservedStop: null,
    position: {
      play: { ...song, isEstimated: false },
      canPlayUnobserved: false,
    },
  };
}

export function migrateTracksToVersion2(data: unknown): unknown {
  return z
    .array(z.unknown())
    .parse(data)
    .map(track => ({ track, startSec: 0 }));
}
