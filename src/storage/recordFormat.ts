import type { z } from 'zod';

/** Converts a record to the next version. Throws if the record is invalid. */
type Migration = (data: unknown) => unknown;

/** A record type. Phone storage, backups and session files share one for each type. */
export interface RecordFormat<Data> {
  /** The current version. */
  version: number;
  /** Migrates `data` from `dataVersion` and validates it. Throws if it is invalid or newer. */
  parseRecord(data: unknown, dataVersion: number): Data;
}

export class NewerVersionError extends Error {
  constructor(dataVersion: number, version: number) {
    super(`schemaVersion must be at most ${version}, received ${dataVersion}`);
  }
}

/** Whether a record was refused, by its format or by the storage, because a newer app wrote it. */
export function isNewerVersionError(error: unknown): boolean {
  return (
    error instanceof NewerVersionError ||
    (error instanceof Error && error.cause instanceof NewerVersionError)
  );
}

/** `migrations[0]` converts version 1 to 2, and so on. A released migration never changes. */
export function defineRecordFormat<Data>(
  schema: z.ZodType<Data>,
  migrations: readonly Migration[] = [],
): RecordFormat<Data> {
  const version = migrations.length + 1;
  return {
    version,
    parseRecord(data, dataVersion) {
      if (dataVersion > version)
        throw new NewerVersionError(dataVersion, version);
      return schema.parse(
        migrations
          .slice(dataVersion - 1)
          .reduce((record, migrate) => migrate(record), data),
      );
    },
  };
}
