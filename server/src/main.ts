import { createApp } from './app';
import { applyMigrations } from './applyMigrations';
import { parseConfig } from './config';
import { describeDatabaseError } from './describeDatabaseError';
import { createPostgresBackupStore } from './postgresBackupStore';

async function startService(): Promise<void> {
  const config = parseConfig(process.env);
  await applyMigrations(config.DATABASE_URL).catch((error: unknown) => {
    throw new Error(
      `Cannot migrate the database at DATABASE_URL: ${describeDatabaseError(error)}`,
    );
  });

  const app = createApp({
    store: createPostgresBackupStore(config.DATABASE_URL),
    rateLimitPerMinute: config.RATE_LIMIT_PER_MINUTE,
    maxTransferByteCount: config.MAX_TRANSFER_MB * 1024 * 1024,
    trustedProxies: config.TRUST_PROXY,
    logStream: process.stdout,
  });
  // `on`, not `once`: under npm, Ctrl+C arrives from both the terminal and npm.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      app.log.info(`Received ${signal}, finishing open requests`);
      void app.close();
      setTimeout(() => {
        app.log.warn('SHUTDOWN_TIMEOUT_SEC has passed, dropping open requests');
        process.exit(0);
      }, config.SHUTDOWN_TIMEOUT_SEC * 1000).unref();
    });
  }
  await app.listen({ host: config.HOST, port: config.PORT });
}

startService().catch((error: Error) => {
  console.error(`The backup service did not start. ${error.message}`);
  process.exit(1);
});
