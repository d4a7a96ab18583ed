import { createPostgresBackupStore } from '../postgresBackupStore';
import { createTestApp, createTestDevice } from './testClient';
import {
  getTestDatabaseName,
  getTestDatabaseUrl,
  queryServer,
} from './testDatabase';

const createInstance = (databaseUrl = getTestDatabaseUrl()) =>
  createTestApp({ store: createPostgresBackupStore(databaseUrl) });

test('concurrent uploads to two instances leave exactly 10', async () => {
  const firstInstance = createInstance();
  const secondInstance = createInstance();
  const device = createTestDevice();

  await Promise.all(
    Array.from({ length: 30 }, (_, index) =>
      device.uploadBackup(index % 2 === 0 ? firstInstance : secondInstance),
    ),
  );

  expect((await device.listBackups(firstInstance)).json()).toHaveLength(10);
});

describe('while the database is gone', () => {
  // Its own database, so that the outage does not reach the other test files.
  const databaseName = `${getTestDatabaseName()}_outage`;
  let app: ReturnType<typeof createInstance>;

  beforeEach(async () => {
    await queryServer(`CREATE DATABASE ${databaseName}`);
    app = createInstance(getTestDatabaseUrl(databaseName));
    await app.inject('/health');
    await queryServer(`DROP DATABASE ${databaseName} WITH (FORCE)`);
  });

  afterEach(() =>
    queryServer(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`),
  );

  test('every route answers 503', async () => {
    const device = createTestDevice();

    const responses = await Promise.all([
      app.inject('/health'),
      device.listBackups(app),
      device.uploadBackup(app),
    ]);

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([
      503, 503, 503,
    ]);
  });

  test('the service recovers when the database returns', async () => {
    expect((await app.inject('/health')).statusCode).toBe(503);

    await queryServer(`CREATE DATABASE ${databaseName}`);

    expect((await app.inject('/health')).statusCode).toBe(200);
  });
});
