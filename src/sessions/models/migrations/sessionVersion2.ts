import { z } from 'zod';

const blockVersion1Schema = z.looseObject({
  endRule: z.string(),
  endValue: z.number().nullable(),
});

const sessionVersion1Schema = z.looseObject({
  blocks: z.array(z.unknown()),
});

/** Adds the effort and the options of the ending, which sessions and runs share. */
export function migrateBlockToVersion2(data: unknown): object {
  const block = blockVersion1Schema.parse(data);
  const isOpenEnded =
    block.endRule === 'manual' || block.endRule === 'finishSignal';
  return {
    ...block,
    effort: 'steady',
    // Version 1 stored null for a missing count or duration. 0 is equally invalid.
    endValue: isOpenEnded ? null : (block.endValue ?? 0),
    ...(block.endRule === 'duration' && {
      isExact: false,
      intervalTimer: null,
    }),
  };
}

/** The added options get the values with which a session plays as in version 1. */
export function migrateSessionToVersion2(data: unknown): unknown {
  const session = sessionVersion1Schema.parse(data);
  return {
    ...session,
    blocks: session.blocks.map(block => ({
      ...migrateBlockToVersion2(block),
      skipsIntros: false,
      startSecByTrackId: {},
    })),
    repeatGroups: [],
    cueMode: 'off',
    continuesAfterEnd: false,
    isPinned: false,
  };
}
