import { getErrorMessage } from '../../utils/getErrorMessage';

export const userMessagesByReason = {
  notConfigured: 'This version of Splitbeat has no backup service.',
  offline: 'You’re offline. Connect to the internet and try again.',
  unreachable: 'The backup service can’t be reached. Try again later.',
  timeout: 'The backup service didn’t answer within 15 seconds.',
  slowTransfer: 'The transfer took too long. Try a faster connection.',
  serviceFailure: 'The backup service is unavailable. Try again later.',
  rateLimited: 'Too many requests. Try again in a minute.',
  tooLarge: 'Your data is over the 32 MB limit. Delete some old runs.',
  notFound: 'That backup is no longer stored.',
  corrupted: 'That backup is damaged. Choose another one.',
  newerVersion: 'Update Splitbeat to restore that backup.',
  runActive: 'End your run before you restore a backup.',
  keychain: 'The recovery code isn’t accessible. Unlock your phone.',
  missingSecret:
    'This phone has no recovery code. Restore with your old code, or turn backups off and on for a new one.',
  unreadableData: 'Your sessions and history can’t be read. Try again.',
  unreadableSettings: 'Your backup settings can’t be read.',
  newerSettings:
    'Your backup settings are from a newer Splitbeat. Update the app.',
  unwritableData: 'This phone can’t save data. Check its free space.',
  unexpected: 'Something went wrong. Try again.',
} as const;

export type BackupErrorReason = keyof typeof userMessagesByReason;

export class BackupError extends Error {
  readonly reason: BackupErrorReason;

  constructor(reason: BackupErrorReason, cause: unknown) {
    super(`${reason}: ${getErrorMessage(cause)}`);
    this.reason = reason;
  }
}

/** Returns a rejection handler that assigns `reason` to an error that has none. */
export function rethrowWithReason(
  reason: BackupErrorReason,
): (cause: unknown) => never {
  return cause => {
    throw cause instanceof BackupError ? cause : new BackupError(reason, cause);
  };
}

export function getErrorReason(error: unknown): BackupErrorReason {
  return error instanceof BackupError ? error.reason : 'unexpected';
}

export function describeBackupError(error: unknown): string {
  return userMessagesByReason[getErrorReason(error)];
}
