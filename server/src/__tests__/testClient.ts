import { createHash, randomBytes } from 'node:crypto';

import type { FastifyInstance, InjectOptions } from 'fastify';

import { createApp, type AppOptions } from '../app';

const openApps: FastifyInstance[] = [];

afterEach(() => Promise.all(openApps.splice(0).map(app => app.close())));

export function createTestApp(
  options: Partial<AppOptions> & Pick<AppOptions, 'store'>,
) {
  const app = createApp({ rateLimitPerMinute: 1000, ...options });
  openApps.push(app);
  return app;
}

export function createTestBody(ciphertextByteCount = 48) {
  return {
    schemaVersion: 1,
    nonce: randomBytes(24).toString('base64'),
    ciphertext: randomBytes(ciphertextByteCount).toString('base64'),
  };
}

/** Each device has new credentials, so tests share a database without sharing rows. */
export function createTestDevice() {
  const tokenBytes = randomBytes(32);
  const token = tokenBytes.toString('hex');
  const deviceBackupId = createHash('sha256').update(tokenBytes).digest('hex');
  const path = `/backups/${deviceBackupId}`;
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/json',
  };
  return {
    deviceBackupId,
    headers,
    path,
    token,
    uploadBackup: (
      app: FastifyInstance,
      body: InjectOptions['body'] = createTestBody(),
    ) => app.inject({ method: 'PUT', url: path, headers, body }),
    listBackups: (app: FastifyInstance) => app.inject({ url: path, headers }),
    deleteBackups: (app: FastifyInstance) =>
      app.inject({
        method: 'DELETE',
        url: path,
        headers: { authorization: headers.authorization },
      }),
    downloadBackup: (app: FastifyInstance, id: string) =>
      app.inject({ url: `${path}/${id}`, headers }),
  };
}
