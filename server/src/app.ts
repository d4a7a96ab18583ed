import rateLimit from '@fastify/rate-limit';
import { fastify, type FastifyInstance } from 'fastify';

import { registerBackupRoutes } from './backupRoutes';
import type { BackupStore } from './backupStore';
import { handleError } from './httpErrors';

const MAX_BODY_BYTE_COUNT = 32 * 1024 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;

export interface AppOptions {
  /** Closed together with the app. */
  store: BackupStore;
  /** Requests per client address. */
  rateLimitPerMinute: number;
  /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` is trusted. */
  trustedProxies?: string;
  /** Receives JSON lines. Nothing is logged without it. */
  logStream?: { write(line: string): void };
}

/** Otherwise `close` waits for the keep-alive timeout of each connection that was busy. */
function endConnectionsWhileClosing(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('Connection', 'close');
  });
}

export function createApp({
  store,
  rateLimitPerMinute,
  trustedProxies,
  logStream,
}: AppOptions): FastifyInstance {
  const app = fastify({
    bodyLimit: MAX_BODY_BYTE_COUNT,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: trustedProxies,
    logger: logStream ? { stream: logStream } : false,
  });
  app.setErrorHandler(handleError);
  app.addHook('onClose', () => store.close());
  endConnectionsWhileClosing(app);

  // Declared before the rate limit, which therefore exempts load balancer probes.
  app.get('/health', { logLevel: 'warn' }, async () => {
    await store.checkHealth();
    return { status: 'ok' };
  });
  app.register(rateLimit, { max: rateLimitPerMinute, timeWindow: '1 minute' });
  app.register(registerBackupRoutes, { store });
  return app;
}
