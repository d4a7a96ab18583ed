import { once } from 'node:events';
import { request, type ClientRequest, type ServerResponse } from 'node:http';

import { createMemoryBackupStore } from '../../../dev/backups/memoryBackupStore';
import { createTestApp, createTestBody, createTestDevice } from './testClient';

const MAX_TRANSFER_BYTE_COUNT = 1000;
const device = createTestDevice();
let app: ReturnType<typeof createTestApp>;
let url: string;

beforeEach(async () => {
  app = createTestApp({
    store: createMemoryBackupStore(),
    maxTransferByteCount: MAX_TRANSFER_BYTE_COUNT,
  });
  url = (await app.listen({ host: '127.0.0.1', port: 0 })) + device.path;
});

/** Announces a body that fills the budget, sends none, and runs `task` meanwhile. */
async function runDuringStalledUpload<Result>(task: () => Promise<Result>) {
  const upload: ClientRequest = request(url, {
    method: 'PUT',
    headers: { ...device.headers, 'content-length': MAX_TRANSFER_BYTE_COUNT },
  });
  upload.on('error', () => undefined).flushHeaders();
  const [, response] = await once(app.server, 'request');
  await new Promise(resolve => setImmediate(resolve));

  const result = await task();

  upload.destroy();
  await once(response as ServerResponse, 'close');
  return result;
}

test('an upload above the budget answers 503 with Retry-After', async () => {
  const response = await runDuringStalledUpload(() => device.uploadBackup(app));

  expect(response).toMatchObject({
    statusCode: 503,
    headers: { 'retry-after': '30' },
  });
});

test('a download above the budget answers 503', async () => {
  const { id } = (await device.uploadBackup(app)).json();

  const response = await runDuringStalledUpload(() =>
    device.downloadBackup(app, id),
  );

  expect(response.statusCode).toBe(503);
});

test('the list needs no budget', async () => {
  const response = await runDuringStalledUpload(() => device.listBackups(app));

  expect(response.statusCode).toBe(200);
});

test('an aborted upload releases its bytes', async () => {
  await runDuringStalledUpload(async () => undefined);

  expect((await device.uploadBackup(app)).statusCode).toBe(201);
});

test('a finished upload releases its bytes', async () => {
  const body = JSON.stringify(createTestBody(MAX_TRANSFER_BYTE_COUNT / 2));
  const sendUpload = () =>
    fetch(url, { method: 'PUT', headers: device.headers, body });
  await sendUpload();

  expect((await sendUpload()).status).toBe(201);
});
