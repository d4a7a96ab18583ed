import { z } from 'zod';

import { effortSchema } from '../../sessions/models/session';

// `targets/watch/Core/WatchProtocol.swift` declares the same messages.

export const PROTOCOL_VERSION = 2;

const commandFields = {
  version: z.literal(PROTOCOL_VERSION),
  commandId: z.string().min(1),
  /** The time of sending on the watch's clock. The reply returns it. */
  watchTimeMs: z.number(),
  /** The revision of the snapshot that the watch holds, or 0. */
  knownRevision: z.int().nonnegative(),
};

const expiringCommandFields = {
  ...commandFields,
  /** On the phone's clock. The command is not executed at or after this time. */
  expiresAtMs: z.number(),
};

const controlCommandSchema = z.object({
  ...expiringCommandFields,
  action: z.enum([
    'play',
    'pause',
    'skip',
    'nextBlock',
    'finish',
    'undo',
    'end',
  ]),
  runId: z.string(),
  /** The block that the watch displayed at the press, or -1 if it displayed none. */
  blockIndex: z.int().min(-1),
  /** The play of a track that the watch knew of at the press. */
  playId: z.string(),
});

const startCommandSchema = z.object({
  ...expiringCommandFields,
  action: z.literal('startSession'),
  sessionId: z.string(),
});

const watchCommandSchema = z.discriminatedUnion('action', [
  z.object({ ...commandFields, action: z.literal('requestState') }),
  startCommandSchema,
  controlCommandSchema,
]);

const noticeSchema = z.object({ title: z.string(), detail: z.string() });

const watchSessionSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** The formatted estimate, or why the session cannot start. */
  detail: z.string(),
  canStart: z.boolean(),
  /** See `encodeProfile`. */
  profile: z.string(),
});

/** A part of the run with one large number. Its times are values of the run's `elapsedMs`. */
const phaseSchema = z.object({
  blockIndex: z.int(),
  blockName: z.string(),
  /** For example `3/8`. */
  roundText: z.string().nullable(),
  /** For example `Rest 3/8`. */
  intervalText: z.string().nullable(),
  effort: effortSchema,
  canFinish: z.boolean(),
  /** No later block has anything to play. */
  isLastBlock: z.boolean(),
  startMs: z.number(),
  /** The number counts down to this time. If it is null, it counts up from `startMs`. */
  endMs: z.number().nullable(),
  /** Replaces the time in a Song Count block, for example `1/3`. */
  countText: z.string().nullable(),
  /** Follows the number, for example `left`. */
  unitText: z.string(),
  /** The part of the effort profile that the phase covers, from 0 to 1. */
  profileStart: z.number(),
  profileEnd: z.number(),
});

const watchRunSchema = z.object({
  runId: z.string(),
  sessionName: z.string(),
  /** A run that awaits a connection is `playing`, because it continues without a command. */
  status: z.enum(['preparing', 'playing', 'paused', 'ended', 'failed']),
  /** Why the run failed, or paused without a command. */
  notice: noticeSchema.nullable(),
  /** `elapsedMs` advances. False while paused, and while a track loads or awaits a connection. */
  isCounting: z.boolean(),
  elapsedMs: z.number(),
  playId: z.string(),
  trackTitle: z.string(),
  /** The value of `elapsedMs` at which the track ends. */
  trackEndMs: z.number(),
  /** How much longer `undo` works, or 0. */
  undoRemainingMs: z.number(),
  profile: z.string(),
  /** The current phase and those that follow without a command. Empty while the position is unknown. */
  phases: z.array(phaseSchema),
});

const watchSnapshotSchema = z.object({
  revision: z.int(),
  /** On the phone's clock. `elapsedMs` and `undoRemainingMs` hold at this time. */
  createdAtMs: z.number(),
  sessions: z.array(watchSessionSchema),
  /** The number of sessions that did not fit into the message. */
  omittedSessionCount: z.int(),
  run: watchRunSchema.nullable(),
});

const commandReplySchema = z.object({
  commandId: z.string(),
  watchTimeMs: z.number(),
  result: z.enum(['accepted', 'expired', 'refused']),
  /** The cause of the result `refused`, in the user's words. */
  refusal: z.string().nullable(),
});

export const phoneMessageSchema = z.object({
  version: z.literal(PROTOCOL_VERSION),
  snapshot: watchSnapshotSchema,
  /** Null in a published state and in the reply to an unreadable command. */
  reply: commandReplySchema.nullable(),
});

export type ControlCommand = z.infer<typeof controlCommandSchema>;
export type ControlAction = ControlCommand['action'];
export type StartCommand = z.infer<typeof startCommandSchema>;
export type WatchCommand = z.infer<typeof watchCommandSchema>;
export type Notice = z.infer<typeof noticeSchema>;
export type WatchSession = z.infer<typeof watchSessionSchema>;
export type Phase = z.infer<typeof phaseSchema>;
export type WatchRun = z.infer<typeof watchRunSchema>;
export type WatchSnapshot = z.infer<typeof watchSnapshotSchema>;
export type CommandReply = z.infer<typeof commandReplySchema>;
export type CommandOutcome = Pick<CommandReply, 'result' | 'refusal'>;
export type PhoneMessage = z.infer<typeof phoneMessageSchema>;

export class ProtocolVersionError extends Error {}

function parseMessage<Message>(
  schema: z.ZodType<Message>,
  json: string,
): Message {
  const message: unknown = JSON.parse(json);
  const { version } = z.object({ version: z.int() }).parse(message);
  if (version !== PROTOCOL_VERSION) {
    throw new ProtocolVersionError(
      `version must be ${PROTOCOL_VERSION}, received ${version}`,
    );
  }
  return schema.parse(message);
}

/** Throws a `ProtocolVersionError` for another version, and another error for malformed `json`. */
export function decodeCommand(json: string): WatchCommand {
  return parseMessage(watchCommandSchema, json);
}

/** Throws as `decodeCommand` does. */
export function decodePhoneMessage(json: string): PhoneMessage {
  return parseMessage(phoneMessageSchema, json);
}

export function encodePhoneMessage(
  snapshot: WatchSnapshot,
  reply: CommandReply | null,
): string {
  const message: PhoneMessage = { version: PROTOCOL_VERSION, snapshot, reply };
  return JSON.stringify(message);
}
