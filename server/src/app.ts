import rateLimit from '@fastify/rate-limit';
import { fastify, type FastifyInstance } from 'fastify';

import { MAX_BODY_BYTE_COUNT, registerBackupRoutes } from './backupRoutes';
import type { BackupStore } from './backupStore';
import { handleError } from './httpErrors';
import { createTransferBudget } from './transferBudget';

const IDLE_TIMEOUT_MS = 60_000;
// The app gives up on the largest upload after 18 minutes.
const REQUEST_TIMEOUT_MS = 20 * 60_000;

export interface AppOptions {
  /** Closed together with the app. */
  store: BackupStore;
  /** Requests per client address. */
  rateLimitPerMinute: number;
  /** The total size of concurrent uploads and downloads. At least `MAX_BODY_BYTE_COUNT`. */
  maxTransferByteCount?: number;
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

function warnOfUntrustedProxy(app: FastifyInstance): void {
  let hasWarned = false;
  app.addHook('onRequest', async request => {
    if (hasWarned || !request.headers['x-forwarded-for']) return;
    hasWarned = true;
    app.log.warn(
      'X-Forwarded-For is ignored because TRUST_PROXY is not set, so all clients of a proxy share one rate limit',
    );
  });
}

export function createApp({
  store,
  rateLimitPerMinute,
  maxTransferByteCount = MAX_BODY_BYTE_COUNT,
  trustedProxies,
  logStream,
}: AppOptions): FastifyInstance {
  const app = fastify({
    bodyLimit: MAX_BODY_BYTE_COUNT,
    connectionTimeout: IDLE_TIMEOUT_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: trustedProxies,
    logger: logStream ? { stream: logStream } : false,
  });
  app.setErrorHandler(handleError);
  app.addHook('onClose', () => store.close());
  endConnectionsWhileClosing(app);
  if (!trustedProxies) warnOfUntrustedProxy(app);

  // Declared before the rate limit, which therefore exempts load balancer probes.
  app.get('/health', { logLevel: 'warn' }, async () => {
    await store.checkHealth();
    return { status: 'ok' };
  });
  app.register(rateLimit, { max: rateLimitPerMinute, timeWindow: '1 minute' });
  app.register(registerBackupRoutes, {
    store,
    budget: createTransferBudget(maxTransferByteCount),
  });
  return app;
}
