import { applyMigrations } from '../applyMigrations';
import { describeDatabaseError } from '../describeDatabaseError';
import {
  getTestDatabaseName,
  getTestDatabaseUrl,
  queryServer,
} from './testDatabase';

export default async function createTestDatabase() {
  try {
    await queryServer(`CREATE DATABASE ${getTestDatabaseName()}`);
  } catch (error) {
    // Jest would print a thrown error twice, with its stack.
    console.error(
      `\nThe server tests cannot create their PostgreSQL database (${describeDatabaseError(error)}).\n` +
        'Start PostgreSQL and allow your user to create databases ' +
        '(sudo -u postgres createuser --createdb "$USER"), or set TEST_DATABASE_URL.',
    );
    process.exit(1);
  }
  await applyMigrations(getTestDatabaseUrl());
}
