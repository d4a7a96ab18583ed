import { z } from 'zod';

import { migrateBlockToVersion2 } from '../../../sessions/models/migrations/sessionVersion2';

const playEventVersion1Schema = z.looseObject({ blockIndex: z.number() });

const runVersion1Schema = z.looseObject({
  blocks: z.array(z.unknown()),
  playEvents: z.array(z.unknown()),
});

export function migrateRunBlockToVersion2(data: unknown): object {
  return { ...migrateBlockToVersion2(data), round: null };
}

/** A version 1 run visited each block once, and played each track from its start. */
export function migratePlayEventToVersion2(data: unknown): object {
  const playEvent = playEventVersion1Schema.parse(data);
  return { ...playEvent, visitIndex: playEvent.blockIndex, startSec: 0 };
}

export function migrateRunToVersion2(data: unknown): unknown {
  const run = runVersion1Schema.parse(data);
  return {
    ...run,
    blocks: run.blocks.map(migrateRunBlockToVersion2),
    playEvents: run.playEvents.map(migratePlayEventToVersion2),
    isStarred: false,
  };
}
