import { applyMigrations } from '../../server/src/applyMigrations';
import { createPostgresBackupStore } from '../../server/src/postgresBackupStore';
import { createFakeBackupService } from './fakeBackupService';
import { createMemoryBackupStore } from './memoryBackupStore';

/** Listens on loopback. Stores backups in memory, or on PostgreSQL if `DATABASE_URL` is set. */
export async function startBackupService(
  port: number,
): Promise<{ close(): Promise<void> }> {
  const databaseUrl = process.env.DATABASE_URL;
  if (databaseUrl) await applyMigrations(databaseUrl);
  const app = createFakeBackupService(
    databaseUrl
      ? createPostgresBackupStore(databaseUrl)
      : createMemoryBackupStore(),
  );
  await app.listen({ host: '127.0.0.1', port });
  return { close: () => app.close() };
}
