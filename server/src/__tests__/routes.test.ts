import { randomUUID } from 'node:crypto';

import { createMemoryBackupStore } from '../../../dev/backups/memoryBackupStore';
import { createPostgresBackupStore } from '../postgresBackupStore';
import { createTestApp, createTestBody, createTestDevice } from './testClient';
import { getTestDatabaseUrl } from './testDatabase';

const MAX_BODY_BYTE_COUNT = 32 * 1024 * 1024;

const getIds = (records: { id: string }[]) => records.map(({ id }) => id);

describe.each([
  ['memory', () => createMemoryBackupStore()],
  ['PostgreSQL', () => createPostgresBackupStore(getTestDatabaseUrl())],
])('routes on the %s store', (_storeName, createStore) => {
  let app: ReturnType<typeof createTestApp>;
  let device: ReturnType<typeof createTestDevice>;

  beforeEach(() => {
    app = createTestApp({ store: createStore() });
    device = createTestDevice();
  });

  test('/health answers 200', async () => {
    expect((await app.inject('/health')).statusCode).toBe(200);
  });

  test('an upload answers 201 with the BackupRecord', async () => {
    const response = await device.uploadBackup(app, createTestBody(100));

    const record = response.json();
    expect(response.statusCode).toBe(201);
    expect(record).toEqual({
      id: expect.any(String),
      createdAt: new Date(record.createdAt).toISOString(),
      sizeBytes: 100,
      objectKey: `${device.deviceBackupId}/${record.id}`,
      schemaVersion: 1,
    });
  });

  test('a download returns the uploaded body', async () => {
    const body = createTestBody();
    const { id } = (await device.uploadBackup(app, body)).json();

    expect((await device.downloadBackup(app, id)).json()).toEqual(body);
  });

  test('a device without backups gets an empty list', async () => {
    expect((await device.listBackups(app)).json()).toEqual([]);
  });

  test('the list holds the 10 newest records, newest first', async () => {
    const records = [];
    for (let index = 0; index < 12; index += 1) {
      records.unshift((await device.uploadBackup(app)).json());
    }

    expect((await device.listBackups(app)).json()).toEqual(
      records.slice(0, 10),
    );
  });

  test('30 concurrent uploads leave exactly 10', async () => {
    const responses = await Promise.all(
      Array.from({ length: 30 }, () => device.uploadBackup(app)),
    );

    expect(responses.map(({ statusCode }) => statusCode)).toEqual(
      Array(30).fill(201),
    );
    expect((await device.listBackups(app)).json()).toHaveLength(10);
  });

  test('pruning leaves the backups of other devices', async () => {
    const { id } = (await device.uploadBackup(app)).json();
    const otherDevice = createTestDevice();

    for (let index = 0; index < 11; index += 1) {
      await otherDevice.uploadBackup(app);
    }

    expect(getIds((await device.listBackups(app)).json())).toEqual([id]);
  });

  test('a deletion removes every backup of the device', async () => {
    await device.uploadBackup(app);
    await device.uploadBackup(app);

    const response = await device.deleteBackups(app);

    expect(response.statusCode).toBe(204);
    expect((await device.listBackups(app)).json()).toEqual([]);
  });

  test('a deletion leaves the backups of other devices', async () => {
    await device.uploadBackup(app);

    await createTestDevice().deleteBackups(app);

    expect((await device.listBackups(app)).json()).toHaveLength(1);
  });

  describe('an upload with a Deletion-Count', () => {
    const readDeletionCount = async () =>
      (await device.listBackups(app)).headers['deletion-count'];
    const uploadBackup = deletionCount =>
      app.inject({
        method: 'PUT',
        url: device.path,
        headers: { ...device.headers, 'deletion-count': deletionCount },
        body: createTestBody(),
      });

    beforeEach(() => device.deleteBackups(app));

    test('from after the last deletion is stored', async () => {
      const response = await uploadBackup(await readDeletionCount());

      expect(response.statusCode).toBe(201);
    });

    test('from before the last deletion answers 409 and stores nothing', async () => {
      const deletionCount = await readDeletionCount();
      await device.deleteBackups(app);

      const response = await uploadBackup(deletionCount);

      expect(response.statusCode).toBe(409);
      expect((await device.listBackups(app)).json()).toEqual([]);
    });

    test('that is no integer answers 400', async () => {
      expect((await uploadBackup('latest')).statusCode).toBe(400);
    });
  });

  test('an upload without a Deletion-Count is stored after a deletion', async () => {
    await device.deleteBackups(app);

    expect((await device.uploadBackup(app)).statusCode).toBe(201);
  });

  test("another device's token reads, writes and deletes nothing", async () => {
    const { id } = (await device.uploadBackup(app)).json();
    const { headers } = createTestDevice();
    const body = createTestBody();

    const responses = await Promise.all([
      app.inject({ url: device.path, headers }),
      app.inject({ url: `${device.path}/${id}`, headers }),
      app.inject({ method: 'PUT', url: device.path, headers, body }),
      app.inject({ method: 'DELETE', url: device.path, headers }),
    ]);

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([
      401, 401, 401, 401,
    ]);
    expect(getIds((await device.listBackups(app)).json())).toEqual([id]);
  });

  test("another device's backup id answers 404", async () => {
    const { id } = (await device.uploadBackup(app)).json();

    const response = await createTestDevice().downloadBackup(app, id);

    expect(response.statusCode).toBe(404);
  });

  test('a request without a token answers 401', async () => {
    expect((await app.inject(device.path)).statusCode).toBe(401);
  });

  test('the deviceBackupId is not accepted as the token', async () => {
    const headers = { authorization: `Bearer ${device.deviceBackupId}` };

    const response = await app.inject({ url: device.path, headers });

    expect(response.statusCode).toBe(401);
  });

  test.each([
    ['unknown', randomUUID()],
    ['malformed', 'latest'],
  ])('a backup id that is %s answers 404', async (_description, id) => {
    expect((await device.downloadBackup(app, id)).statusCode).toBe(404);
  });

  test.each([
    ['malformed JSON', '{"schemaVersion":'],
    ['no fields', {}],
    ['a text schemaVersion', { ...createTestBody(), schemaVersion: '1' }],
    ['a huge schemaVersion', { ...createTestBody(), schemaVersion: 2 ** 31 }],
    ['a short nonce', { ...createTestBody(), nonce: 'AAAA' }],
    ['an empty ciphertext', { ...createTestBody(), ciphertext: '' }],
    ['invalid base64', { ...createTestBody(), ciphertext: 'AAA!'.repeat(10) }],
  ])('a body with %s answers 400', async (_description, body) => {
    const response = await device.uploadBackup(app, body);

    expect(response.json()).toMatchObject({ statusCode: 400 });
    expect((await device.listBackups(app)).json()).toEqual([]);
  });

  test('a body just under 32 MB is stored', async () => {
    const body = createTestBody((MAX_BODY_BYTE_COUNT / 4) * 3 - 100);

    expect((await device.uploadBackup(app, body)).statusCode).toBe(201);
  });

  test('an oversized body answers 413', async () => {
    const body = createTestBody((MAX_BODY_BYTE_COUNT / 4) * 3);

    const response = await device.uploadBackup(app, body);

    expect(response.json()).toMatchObject({ statusCode: 413 });
  });
});
