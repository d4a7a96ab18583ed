import { z } from 'zod';

import type { ToastMessage } from '../../components/toastStore';

export const diagnosticKinds = [
  'playback',
  'watch',
  'auth',
  'sync',
  'backup',
  'error',
] as const;

export const diagnosticEventSchema = z.object({
  id: z.string(),
  at: z.number(),
  kind: z.enum(diagnosticKinds),
  message: z.string(),
  context: z.record(
    z.string(),
    z.union([z.string(), z.number(), z.boolean(), z.null()]),
  ),
});

export type DiagnosticEvent = z.infer<typeof diagnosticEventSchema>;
export type DiagnosticKind = DiagnosticEvent['kind'];
export type DiagnosticContext = DiagnosticEvent['context'];

/** Appends to the timeline. Returns at once and never throws. */
export type LogEvent = (
  kind: DiagnosticKind,
  message: string,
  context?: DiagnosticContext,
) => void;

/** Shows `userMessage` as an error toast and logs `error`, by default with kind `error`. */
export type ReportError = (
  userMessage: string,
  error: unknown,
  kind?: DiagnosticKind,
  action?: ToastMessage['action'],
) => void;
