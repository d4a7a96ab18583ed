import path from 'node:path';

import { runner } from 'node-pg-migrate';

const CONNECTION_TIMEOUT_MS = 10_000;

/** Applies the pending migrations. Instances that start together wait for each other. */
export async function applyMigrations(databaseUrl: string): Promise<void> {
  await runner({
    databaseUrl: {
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    },
    dir: path.join(__dirname, '../migrations'),
    migrationsTable: 'migrations',
    direction: 'up',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    // The service's log is JSON lines, and a failure rejects.
    log: () => undefined,
  });
}
