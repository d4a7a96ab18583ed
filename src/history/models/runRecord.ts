import { z } from 'zod';

import { trackSchema } from '../../library/models/track';
import { roundSchema } from '../../sessions/models/rounds';
import { effortSchema, endingSchema } from '../../sessions/models/session';
import { defineRecordFormat } from '../../storage/recordFormat';
import { migrateRunToVersion2 } from './migrations/runVersion2';

export const playEventSchema = z.object({
  blockIndex: z.number().int(),
  /** Equal for the events of one visit of a block, and higher for each later visit. */
  visitIndex: z.number().int(),
  /** A copy, so that later library changes never alter the run. */
  track: trackSchema,
  startedAt: z.number(),
  /** The position in the track at which it started. */
  startSec: z.number(),
  playedSec: z.number(),
  skipped: z.boolean(),
  /** The player could not play the track. Implies `skipped` and `playedSec` 0. */
  unavailable: z.boolean(),
  /** The track played while the app was suspended, so `playedSec` is an estimate. */
  estimated: z.boolean(),
});

const runBlockFields = {
  /** The session's block. Its rounds share the id. */
  id: z.string(),
  name: z.string(),
  effort: effortSchema,
  round: roundSchema.nullable(),
};

const [songCountSchema, durationSchema, openEndedSchema] = endingSchema.options;

// An intersection with `endingSchema` would parse each block twice and merge the results.
export const runBlockSchema = z.discriminatedUnion('endRule', [
  songCountSchema.extend(runBlockFields),
  durationSchema.extend(runBlockFields),
  openEndedSchema.extend(runBlockFields),
]);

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
  /** The block in which the run ended. */
  currentBlockIndex: z.number().int(),
  replayOfRunId: z.string().nullable(),
  /** Every planned block, once for each of its rounds, also those that the run did not reach. */
  blocks: z.array(runBlockSchema),
  playEvents: z.array(playEventSchema),
  isStarred: z.boolean(),
});

export const runRecordFormat = defineRecordFormat(runRecordSchema, [
  migrateRunToVersion2,
]);

export type PlayEvent = z.infer<typeof playEventSchema>;
export type RunBlock = z.infer<typeof runBlockSchema>;
export type FailureReason = z.infer<typeof failureReasonSchema>;
export type RunRecord = z.infer<typeof runRecordSchema>;
