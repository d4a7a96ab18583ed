import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

import { createApp } from '../../server/src/app';
import { DELETION_COUNT_HEADER } from '../../server/src/backupRoutes';
import {
  StoreUnavailableError,
  type BackupStore,
} from '../../server/src/backupStore';

// Every preview tab and end-to-end test shares the loopback address.
const RATE_LIMIT_PER_MINUTE = 10_000;

const failureBodySchema = {
  type: 'object',
  properties: { isFailing: { type: 'boolean' } },
  required: ['isFailing'],
};

/**
 * The backup service with CORS for the preview and a failure switch. After
 * `PUT /failure {"isFailing": true}` it answers as if its database were down.
 */
export function createFakeBackupService(store: BackupStore): FastifyInstance {
  const app = createApp({ store, rateLimitPerMinute: RATE_LIMIT_PER_MINUTE });
  let isFailing = false;

  app.register(cors, {
    methods: ['GET', 'PUT', 'DELETE'],
    exposedHeaders: [DELETION_COUNT_HEADER],
  });
  app.addHook('preHandler', async request => {
    if (isFailing && request.routeOptions.url !== '/failure') {
      throw new StoreUnavailableError('isFailing is true');
    }
  });
  app.put<{ Body: { isFailing: boolean } }>(
    '/failure',
    { schema: { body: failureBodySchema } },
    async request => {
      isFailing = request.body.isFailing;
      return { isFailing };
    },
  );
  return app;
}
