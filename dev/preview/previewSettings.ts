import { z } from 'zod';

/** The conditions of the simulated phone. The defaults are those without a fault. */
export const previewSettingsSchema = z.object({
  clockSpeed: z.number().nonnegative().default(1),
  /** The Text Size setting of iOS. Only the browser emulates it. */
  fontScale: z.number().min(1).default(1),
  /** Decides the clock style, the date order and the first day of the week. */
  regionCode: z.enum(['GB', 'US']).default('GB'),

  authorizationStatus: z
    .enum(['notDetermined', 'authorized', 'denied'])
    .default('authorized'),
  refusesAuthorization: z.boolean().default(false),
  subscriptionStatus: z
    .enum(['active', 'inactive', 'unknown'])
    .default('active'),
  /** Tracks that the library lists as unavailable. */
  unavailableTrackIds: z.array(z.string()).default([]),
  /** Tracks that the library lists as playable, and that fail in the player. */
  unplayableTrackIds: z.array(z.string()).default([]),
  responseDelayMs: z.number().nonnegative().default(0),
  failsRequests: z.boolean().default(false),

  isOnline: z.boolean().default(true),
  isSuspended: z.boolean().default(false),
  isPhoneLocked: z.boolean().default(false),

  notificationPermission: z
    .enum(['notDetermined', 'granted', 'denied'])
    .default('granted'),
  refusesNotifications: z.boolean().default(false),
  mutesCues: z.boolean().default(false),

  isPhoneReachable: z.boolean().default(true),
  isWristLowered: z.boolean().default(false),
  messageDelayMs: z.number().nonnegative().default(0),
  watchStatus: z
    .enum(['notPaired', 'appNotInstalled', 'notReachable', 'connected'])
    .default('connected'),

  failsBackups: z.boolean().default(false),
  failsWrites: z.boolean().default(false),
  /** Reads of a storage key that contains this text reject. */
  failingReadKey: z.string().nullable().default(null),
  /** Reads of a storage key that contains this text wait until it changes. */
  stalledReadKey: z.string().nullable().default(null),
});

export type PreviewSettings = z.infer<typeof previewSettingsSchema>;

export const defaultSettings = previewSettingsSchema.parse({});
