import { createTestServices } from '../../../dev/testing/testServices';
import { deriveBackupKeys } from '../models/backupKeys';
import { createBackupApi } from '../repositories/backupApi';

const keys = deriveBackupKeys(new Uint8Array(16));
const createPendingPromise = () => new Promise<never>(() => undefined);

function createTestApi(respond: () => Promise<Partial<Response>>) {
  const fetch = jest.fn().mockImplementation(respond);
  const backupEndpoint = { baseUrl: 'https://backups.test/api/', fetch };
  const services = { ...createTestServices(), backupEndpoint };
  return { api: createBackupApi(services, keys), fetch, services };
}

test('a request carries the token and the deviceBackupId', async () => {
  const { api, fetch } = createTestApi(async () => new Response('[]'));

  await api.listBackups();

  expect(fetch).toHaveBeenCalledWith(
    `https://backups.test/api/backups/${keys.deviceBackupId}`,
    expect.objectContaining({
      headers: { Authorization: `Bearer ${keys.accessToken}` },
    }),
  );
});

test.each([
  ['headers', createPendingPromise],
  ['body', async () => ({ ok: true, text: createPendingPromise })],
])('a response without its %s times out at 15 s', async (_part, respond) => {
  const { api, fetch, services } = createTestApi(respond);
  const result = api.listBackups().catch((error: unknown) => error);
  const [, { signal }] = fetch.mock.calls[0];

  await services.clock.advanceBy(14_999);
  expect(signal.aborted).toBe(false);
  await services.clock.advanceBy(1);

  expect(signal.aborted).toBe(true);
  expect(await result).toMatchObject({ reason: 'timeout' });
});

test.each([
  [404, 'notFound'],
  [413, 'tooLarge'],
  [429, 'rateLimited'],
  [503, 'serviceFailure'],
])('status %i has the reason %s', async (status, reason) => {
  const { api } = createTestApi(async () => new Response('{}', { status }));

  await expect(api.downloadBackup('id')).rejects.toMatchObject({ reason });
});

test('a network error has the reason unreachable', async () => {
  const { api } = createTestApi(() => Promise.reject(new TypeError('failed')));

  await expect(api.listBackups()).rejects.toMatchObject({
    reason: 'unreachable',
  });
});

test('a 200 response that is no BackupRecord fails the upload', async () => {
  const { api } = createTestApi(async () => new Response('<html>'));

  await expect(api.uploadBackup('{}')).rejects.toMatchObject({
    reason: 'serviceFailure',
  });
});

test('a file above 32 MB is refused without a request', async () => {
  const { api, fetch } = createTestApi(createPendingPromise);

  await expect(
    api.uploadBackup('A'.repeat(32 * 1024 * 1024 + 1)),
  ).rejects.toMatchObject({ reason: 'tooLarge' });
  expect(fetch).not.toHaveBeenCalled();
});
