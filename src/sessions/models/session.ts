import { z } from 'zod';

import { defineRecordFormat } from '../../storage/recordFormat';
import { migrateSessionToVersion2 } from './migrations/sessionVersion2';

export const endRuleSchema = z.enum([
  'songCount',
  'duration',
  'manual',
  'finishSignal',
]);

export const blockTypeSchema = z.enum(['fixed', 'pool', 'playlist']);

export const effortSchema = z.enum(['easy', 'steady', 'hard', 'max']);

export const cueModeSchema = z.enum(['voice', 'tone', 'off']);

/** The block's duration is a whole number of rounds of `workSec + restSec`. */
export const intervalTimerSchema = z.object({
  workSec: z.number(),
  restSec: z.number(),
});

export const endingSchema = z.discriminatedUnion('endRule', [
  z.object({ endRule: z.literal('songCount'), endValue: z.number() }),
  z.object({
    endRule: z.literal('duration'),
    /** In seconds. */
    endValue: z.number(),
    /** The block cuts its last track at `endValue`. Always true with an `intervalTimer`. */
    isExact: z.boolean(),
    intervalTimer: intervalTimerSchema.nullable(),
  }),
  z.object({
    endRule: z.enum(['manual', 'finishSignal']),
    endValue: z.null(),
  }),
]);

const blockFieldsSchema = z.object({
  id: z.string(),
  name: z.string(),
  type: blockTypeSchema,
  effort: effortSchema,
  shuffle: z.boolean(),
  allowRepeats: z.boolean(),
  playlistId: z.string().nullable(),
  /** The picked tracks in order. Empty for type `playlist`. */
  trackIds: z.array(z.string()),
  skipsIntros: z.boolean(),
  /** Start positions of picked tracks, by their id in `trackIds`. */
  startSecByTrackId: z.record(z.string(), z.number()),
});

export const blockSchema = blockFieldsSchema.and(endingSchema);

const repeatGroupSchema = z.object({
  id: z.string(),
  /** Adjacent blocks, in the session's order. A block is in one group at most. */
  blockIds: z.array(z.string()),
  roundCount: z.number(),
  /** The last round leaves out the group's last block. */
  skipsLastBlock: z.boolean(),
});

export const sessionSchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: z.number(),
  updatedAt: z.number(),
  lastRunAt: z.number().nullable(),
  blocks: z.array(blockSchema),
  repeatGroups: z.array(repeatGroupSchema),
  cueMode: cueModeSchema,
  /** The last block's music continues as an open-ended block. */
  continuesAfterEnd: z.boolean(),
  isPinned: z.boolean(),
});

export const sessionFormat = defineRecordFormat(sessionSchema, [
  migrateSessionToVersion2,
]);

export type EndRule = z.infer<typeof endRuleSchema>;
export type Effort = z.infer<typeof effortSchema>;
export type CueMode = z.infer<typeof cueModeSchema>;
export type IntervalTimer = z.infer<typeof intervalTimerSchema>;
export type Ending = z.infer<typeof endingSchema>;
export type Block = z.infer<typeof blockSchema>;
export type BlockType = Block['type'];
export type RepeatGroup = z.infer<typeof repeatGroupSchema>;
export type Session = z.infer<typeof sessionSchema>;
