import { z } from 'zod';

import { trackSchema } from '../../library/models/track';
import { endRuleSchema } from '../../sessions/models/session';

export const playEventSchema = z.object({
  blockIndex: z.number().int(),
  /** A copy, so that later library changes never alter the run. */
  track: trackSchema,
  startedAt: z.number(),
  playedSec: z.number(),
  skipped: z.boolean(),
  /** The player could not play the track. Implies `skipped` and `playedSec` 0. */
  unavailable: z.boolean(),
  /** The track played while the app was suspended, and is assumed complete. */
  estimated: z.boolean(),
});

export const runBlockSchema = z.object({
  id: z.string(),
  name: z.string(),
  endRule: endRuleSchema,
  endValue: z.number().nullable(),
});

export const failureReasonSchema = z.enum([
  'subscriptionLost',
  'unplayableTracks',
]);

/** A finished run. Its total and per-block times are sums of `playedSec`. */
export const runRecordSchema = z.object({
  id: z.string(),
  sessionId: z.string().nullable(),
  sessionName: z.string(),
  startedAt: z.number(),
  endedAt: z.number(),
  state: z.enum(['ended', 'failed']),
  failureReason: failureReasonSchema.nullable(),
  /** The last block that the run reached. */
  currentBlockIndex: z.number().int(),
  replayOfRunId: z.string().nullable(),
  /** Every planned block, also those that the run did not reach. */
  blocks: z.array(runBlockSchema),
  playEvents: z.array(playEventSchema),
});

export type PlayEvent = z.infer<typeof playEventSchema>;
export type RunBlock = z.infer<typeof runBlockSchema>;
export type FailureReason = z.infer<typeof failureReasonSchema>;
export type RunRecord = z.infer<typeof runRecordSchema>;
