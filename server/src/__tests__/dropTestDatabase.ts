import { getTestDatabaseName, queryServer } from './testDatabase';

export default async function dropTestDatabase() {
  await queryServer(`DROP DATABASE ${getTestDatabaseName()} WITH (FORCE)`);
}
