import { userInfo } from 'node:os';

import { Client } from 'pg';

// Linux packages accept the operating system's user only on the Unix socket.
// Homebrew and Postgres.app accept it on localhost.
const LOCAL_SERVER_URL = `postgresql://${userInfo().username}@localhost/postgres${
  process.platform === 'linux' ? '?host=/var/run/postgresql' : ''
}`;

const getServerUrl = () => process.env.TEST_DATABASE_URL || LOCAL_SERVER_URL;

/** The name that the global setup chose. Jest's workers inherit the environment. */
export function getTestDatabaseName() {
  return (process.env.TEST_DATABASE_NAME ??= `splitbeat_test_${process.pid}_${Date.now()}`);
}

export function getTestDatabaseUrl(databaseName = getTestDatabaseName()) {
  const url = new URL(getServerUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `sql` outside the test database. */
export async function queryServer(sql: string) {
  const client = new Client({
    connectionString: getServerUrl(),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return await client.query(sql);
  } finally {
    await client.end();
  }
}
