import { PassThrough } from 'node:stream';

import type { FastifyInstance } from 'fastify';

import { createMemoryBackupStore } from '../../../dev/backups/memoryBackupStore';
import { createTestApp, createTestBody, createTestDevice } from './testClient';

const device = createTestDevice();
const store = createMemoryBackupStore();

async function getStatusFrom(app: FastifyInstance, clientAddress: string) {
  const headers = { ...device.headers, 'x-forwarded-for': clientAddress };
  return (await app.inject({ url: device.path, headers })).statusCode;
}

test('a wrong token is refused before the body arrives', async () => {
  const unfinishedBody = new PassThrough();

  const response = await createTestApp({ store }).inject({
    method: 'PUT',
    url: device.path,
    headers: createTestDevice().headers,
    body: unfinishedBody,
  });

  expect(response.statusCode).toBe(401);
});

test('a body of another content type answers 400', async () => {
  const response = await createTestApp({ store }).inject({
    method: 'PUT',
    url: device.path,
    headers: { ...device.headers, 'content-type': 'application/xml' },
    body: '<backup/>',
  });

  expect(response.statusCode).toBe(400);
});

test('the log holds no token and no body', async () => {
  const lines: string[] = [];
  const logStream = { write: (line: string) => void lines.push(line) };
  const app = createTestApp({ store, logStream });
  const body = createTestBody();

  await device.uploadBackup(app, body);
  await device.uploadBackup(app, JSON.stringify(body).slice(0, -1));

  const log = lines.join('');
  expect(log).toContain('"statusCode":201');
  expect(log).not.toContain(device.token);
  expect(log).not.toContain(body.ciphertext.slice(-16));
});

test.each([
  [1, undefined],
  [0, 'loopback'],
])(
  'X-Forwarded-For logs %i warning with TRUST_PROXY %s',
  async (expectedCount, trustedProxies) => {
    const lines: string[] = [];
    const logStream = { write: (line: string) => void lines.push(line) };
    const app = createTestApp({ store, logStream, trustedProxies });

    await getStatusFrom(app, '192.0.2.1');
    await getStatusFrom(app, '192.0.2.2');

    expect(lines.filter(line => line.includes('TRUST_PROXY'))).toHaveLength(
      expectedCount,
    );
  },
);

describe('rate limit', () => {
  test('a request above the limit answers 429', async () => {
    const app = createTestApp({ store, rateLimitPerMinute: 1 });
    await device.listBackups(app);

    const response = await device.listBackups(app);

    expect(response.json()).toMatchObject({ statusCode: 429 });
  });

  test('unauthorized requests count toward the limit', async () => {
    const app = createTestApp({ store, rateLimitPerMinute: 1 });
    await app.inject(device.path);

    expect((await app.inject(device.path)).statusCode).toBe(429);
  });

  test('/health is exempt', async () => {
    const app = createTestApp({ store, rateLimitPerMinute: 1 });
    await app.inject('/health');

    expect((await app.inject('/health')).statusCode).toBe(200);
  });

  test('clients behind a trusted proxy have separate limits', async () => {
    const app = createTestApp({
      store,
      rateLimitPerMinute: 1,
      trustedProxies: 'loopback',
    });
    await getStatusFrom(app, '192.0.2.1');

    expect(await getStatusFrom(app, '192.0.2.2')).toBe(200);
  });

  test('X-Forwarded-For is ignored without a trusted proxy', async () => {
    const app = createTestApp({ store, rateLimitPerMinute: 1 });
    await getStatusFrom(app, '192.0.2.1');

    expect(await getStatusFrom(app, '192.0.2.2')).toBe(429);
  });
});
