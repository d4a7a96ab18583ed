import { z } from 'zod';

import { endRuleSchema } from '../../sessions/models/session';

// `targets/watch/Core/WatchProtocol.swift` declares the same messages.

export const PROTOCOL_VERSION = 1;

const commandFields = {
  version: z.literal(PROTOCOL_VERSION),
  commandId: z.string().min(1),
  /** The phone does not execute the command at or after this time. */
  expiresAtMs: z.number(),
  /** The revision of the snapshot that the watch holds, or 0. */
  knownRevision: z.int().nonnegative(),
};

const controlCommandSchema = z.object({
  ...commandFields,
  action: z.enum(['play', 'pause', 'skip', 'nextBlock', 'finish']),
  runId: z.string(),
  /** The block that the watch displayed when the button was pressed. */
  blockIndex: z.int().nonnegative(),
});

const startCommandSchema = z.object({
  ...commandFields,
  action: z.literal('startSession'),
  sessionId: z.string(),
});

const watchCommandSchema = z.discriminatedUnion('action', [
  z.object({ ...commandFields, action: z.literal('requestState') }),
  startCommandSchema,
  controlCommandSchema,
]);

const watchSessionSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** The formatted estimate, or null if the session is incomplete. */
  estimate: z.string().nullable(),
});

const watchRunSchema = z.object({
  runId: z.string(),
  sessionName: z.string(),
  status: z.enum(['preparing', 'playing', 'paused', 'ended', 'failed']),
  /** The run is paused until the phone is online again. */
  isOffline: z.boolean(),
  blockIndex: z.int(),
  blockCount: z.int(),
  blockName: z.string(),
  endRule: endRuleSchema,
  /** Songs for `songCount`, seconds for `duration`, otherwise null. */
  endValue: z.number().nullable(),
  completedSongCount: z.int(),
  canFinish: z.boolean(),
  songTitle: z.string(),
  /** Both elapsed values advance. False while paused and while a song loads. */
  isCounting: z.boolean(),
  /** The time at which both elapsed values were read. */
  anchorAtMs: z.number(),
  elapsedMs: z.number(),
  blockElapsedMs: z.number(),
});

const watchSnapshotSchema = z.object({
  revision: z.int(),
  sessions: z.array(watchSessionSchema),
  /** The number of sessions that did not fit into the message. */
  omittedSessionCount: z.int(),
  run: watchRunSchema.nullable(),
});

const commandResultSchema = z.enum([
  'accepted',
  'expired',
  'stale',
  'failed',
  'runActive',
  'noLibraryAccess',
  'noSubscription',
  'invalidSession',
  'sessionNotFound',
]);

export const phoneMessageSchema = z.object({
  version: z.literal(PROTOCOL_VERSION),
  snapshot: watchSnapshotSchema,
  /** Null in a published state and in the reply to a malformed command. */
  reply: z
    .object({ commandId: z.string(), result: commandResultSchema })
    .nullable(),
});

export type ControlCommand = z.infer<typeof controlCommandSchema>;
export type ControlAction = ControlCommand['action'];
export type StartCommand = z.infer<typeof startCommandSchema>;
export type WatchCommand = z.infer<typeof watchCommandSchema>;
export type WatchSession = z.infer<typeof watchSessionSchema>;
export type WatchRun = z.infer<typeof watchRunSchema>;
export type WatchSnapshot = z.infer<typeof watchSnapshotSchema>;
export type CommandResult = z.infer<typeof commandResultSchema>;
export type PhoneMessage = z.infer<typeof phoneMessageSchema>;

/** Throws if `json` is not a command of this protocol version. */
export function decodeCommand(json: string): WatchCommand {
  return watchCommandSchema.parse(JSON.parse(json));
}

export function encodePhoneMessage(
  snapshot: WatchSnapshot,
  reply: PhoneMessage['reply'],
): string {
  const message: PhoneMessage = { version: PROTOCOL_VERSION, snapshot, reply };
  return JSON.stringify(message);
}

/** The run's and the block's elapsed time at `nowMs`, as the watch counts them. */
export function extrapolateTimes(
  run: WatchRun,
  nowMs: number,
): Pick<WatchRun, 'elapsedMs' | 'blockElapsedMs'> {
  const offsetMs = run.isCounting ? Math.max(0, nowMs - run.anchorAtMs) : 0;
  return {
    elapsedMs: run.elapsedMs + offsetMs,
    blockElapsedMs: run.blockElapsedMs + offsetMs,
  };
}
