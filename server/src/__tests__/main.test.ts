import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';

import { createTestBody, createTestDevice } from './testClient';
import {
  getTestDatabaseName,
  getTestDatabaseUrl,
  queryServer,
} from './testDatabase';

const children: ChildProcess[] = [];

afterEach(() => children.splice(0).forEach(child => child.kill('SIGKILL')));

function spawnService(environment: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', '../main.ts'], {
    cwd: __dirname,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
  });
  children.push(child);
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));

  async function waitForLog(pattern: RegExp) {
    for (;;) {
      const match = pattern.exec(output);
      if (match) return match[0];
      await once(child.stdout, 'data');
    }
  }

  return {
    child,
    exitCode: once(child, 'exit').then(([exitCode]) => exitCode),
    waitForLog,
    waitForUrl: () => waitForLog(/http:\/\/127\.0\.0\.1:\d+(?=")/),
  };
}

test('exits with a clear message without DATABASE_URL', async () => {
  const { child, exitCode } = spawnService({ DATABASE_URL: '' });

  expect(await text(child.stderr)).toContain('DATABASE_URL: is required');
  expect(await exitCode).toBe(1);
});

test('finishes an open upload after SIGTERM, then exits with 0', async () => {
  const service = spawnService({ DATABASE_URL: getTestDatabaseUrl() });
  const device = createTestDevice();
  const upload = request(`${await service.waitForUrl()}${device.path}`, {
    method: 'PUT',
    headers: device.headers,
  });
  upload.flushHeaders();
  await service.waitForLog(/incoming request/);

  service.child.kill('SIGTERM');
  await service.waitForLog(/Received SIGTERM/);
  upload.end(JSON.stringify(createTestBody()));

  const [response] = await once(upload, 'response');
  expect(response.statusCode).toBe(201);
  expect(await service.exitCode).toBe(0);
});

test('exits after SHUTDOWN_TIMEOUT_SEC although an upload has stalled', async () => {
  const service = spawnService({
    DATABASE_URL: getTestDatabaseUrl(),
    SHUTDOWN_TIMEOUT_SEC: '0.1',
  });
  const device = createTestDevice();
  const upload = request(`${await service.waitForUrl()}${device.path}`, {
    method: 'PUT',
    headers: device.headers,
  });
  const uploadError = once(upload, 'error');
  upload.flushHeaders();
  await service.waitForLog(/incoming request/);

  service.child.kill('SIGTERM');

  expect(await service.exitCode).toBe(0);
  expect(await uploadError).toMatchObject([{ code: 'ECONNRESET' }]);
});

describe('on a database without tables', () => {
  const databaseName = `${getTestDatabaseName()}_empty`;

  beforeEach(() => queryServer(`CREATE DATABASE ${databaseName}`));
  afterEach(() => queryServer(`DROP DATABASE ${databaseName} WITH (FORCE)`));

  test('two instances that start together migrate it and serve', async () => {
    const environment = { DATABASE_URL: getTestDatabaseUrl(databaseName) };
    const services = [spawnService(environment), spawnService(environment)];
    const { path, headers } = createTestDevice();

    for (const service of services) {
      const url = `${await service.waitForUrl()}${path}`;
      expect((await fetch(url, { headers })).status).toBe(200);
    }
  });
});
