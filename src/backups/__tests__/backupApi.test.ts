import { createTestServices } from '../../../dev/testing/testServices';
import type { HttpRequest, SendHttpRequest } from '../../services/http';
import { deriveBackupKeys } from '../models/backupKeys';
import { createBackupApi } from '../repositories/backupApi';

/** More than a backup of 5,000 runs. */
const LARGE_FILE_BYTE_COUNT = 11_000_000;
/** 1 Mbit/s. */
const SLOW_BYTES_PER_MS = 125;

const keys = deriveBackupKeys(new Uint8Array(16));
const record = {
  id: 'id',
  createdAt: 0,
  sizeBytes: 3000,
  objectKey: 'key',
  schemaVersion: 2,
};
const recordJson = JSON.stringify({ ...record, createdAt: new Date(0) });
const largeRecord = { ...record, sizeBytes: 0.75 * LARGE_FILE_BYTE_COUNT };
const ignoreProgress = () => undefined;
const neverRespond = () => new Promise<never>(() => undefined);

function createTestApi(
  respond: SendHttpRequest,
  services = createTestServices(),
) {
  const requests: HttpRequest[] = [];
  const sendRequest: SendHttpRequest = request => {
    requests.push(request);
    return respond(request);
  };
  const backupEndpoint = { baseUrl: 'https://backups.test/api/', sendRequest };
  const api = createBackupApi({ ...services, backupEndpoint }, keys);
  return { api, clock: services.clock, requests };
}

type Api = ReturnType<typeof createBackupApi>;

test('a request carries the token and the deviceBackupId', async () => {
  const { api, requests } = createTestApi(async () => ({
    status: 200,
    body: '[]',
  }));

  await api.listBackups();

  expect(requests).toMatchObject([
    {
      url: `https://backups.test/api/backups/${keys.deviceBackupId}`,
      headers: { Authorization: `Bearer ${keys.accessToken}` },
    },
  ]);
});

test('a service that does not answer fails after 15 s', async () => {
  const { api, clock, requests } = createTestApi(neverRespond);
  const result = api.listBackups().catch((error: unknown) => error);

  await clock.advanceBy(14_999);
  expect(requests[0]?.signal.aborted).toBe(false);
  await clock.advanceBy(1);

  expect(requests[0]?.signal.aborted).toBe(true);
  expect(await result).toMatchObject({ reason: 'timeout' });
});

describe.each([
  [
    'upload',
    (api: Api) =>
      api.uploadBackup('A'.repeat(LARGE_FILE_BYTE_COUNT), null, ignoreProgress),
    record,
  ],
  [
    'download',
    (api: Api) => api.downloadBackup(largeRecord, ignoreProgress),
    recordJson,
  ],
])('a large %s', (_direction, startTransfer, expectedResult) => {
  test('has time to finish at 1 Mbit/s', async () => {
    const services = createTestServices();
    const durationMs = LARGE_FILE_BYTE_COUNT / SLOW_BYTES_PER_MS;
    const { api, clock } = createTestApi(
      () =>
        new Promise(resolve =>
          services.clock.setTimeout(
            () => resolve({ status: 200, body: recordJson }),
            durationMs,
          ),
        ),
      services,
    );

    const result = startTransfer(api);
    await clock.advanceBy(durationMs);

    await expect(result).resolves.toEqual(expectedResult);
  });

  test('fails after a time in proportion to its size', async () => {
    const { api, clock } = createTestApi(neverRespond);
    const result = startTransfer(api).catch((error: unknown) => error);

    await clock.advanceBy(358_000);

    expect(await result).toMatchObject({ reason: 'slowTransfer' });
  });
});

test('an upload reports the sent part of the file', async () => {
  const { api } = createTestApi(async ({ onProgress }) => {
    onProgress(1);
    return { status: 201, body: recordJson };
  });
  const onProgress = jest.fn();

  await api.uploadBackup('AAAA', null, onProgress);

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test.each([
  [404, 'notFound'],
  [413, 'tooLarge'],
  [429, 'rateLimited'],
  [503, 'serviceFailure'],
])('status %i has the reason %s', async (status, reason) => {
  const { api } = createTestApi(async () => ({ status, body: '{}' }));

  await expect(
    api.downloadBackup(record, ignoreProgress),
  ).rejects.toMatchObject({ reason });
});

test('a network error has the reason unreachable', async () => {
  const { api } = createTestApi(() => Promise.reject(new Error('failed')));

  await expect(api.listBackups()).rejects.toMatchObject({
    reason: 'unreachable',
  });
});

test('a 200 response that is no BackupRecord fails the upload', async () => {
  const { api } = createTestApi(async () => ({ status: 200, body: '<html>' }));

  await expect(
    api.uploadBackup('{}', null, ignoreProgress),
  ).rejects.toMatchObject({
    reason: 'serviceFailure',
  });
});
