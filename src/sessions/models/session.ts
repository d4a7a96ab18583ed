import { z } from 'zod';

import { stringListSchema } from '../../library/models/listSchemas';

export const endRuleSchema = z.enum([
  'songCount',
  'duration',
  'manual',
  'finishSignal',
]);

export const blockSchema = z.object({
  id: z.string(),
  name: z.string(),
  type: z.enum(['fixed', 'pool', 'playlist']),
  endRule: endRuleSchema,
  /** Songs for `songCount`, seconds for `duration`, otherwise null. */
  endValue: z.number().nullable(),
  shuffle: z.boolean(),
  allowRepeats: z.boolean(),
  playlistId: z.string().nullable(),
  /** The picked songs in order. Empty for type `playlist`. */
  trackIds: stringListSchema,
});

export const sessionSchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: z.number(),
  updatedAt: z.number(),
  lastRunAt: z.number().nullable(),
  blocks: z.array(blockSchema),
});

export type EndRule = z.infer<typeof endRuleSchema>;
export type Block = z.infer<typeof blockSchema>;
export type BlockType = Block['type'];
export type Session = z.infer<typeof sessionSchema>;
