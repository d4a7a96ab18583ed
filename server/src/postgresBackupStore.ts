import { Pool, type PoolClient } from 'pg';

import {
  MAX_BACKUPS_PER_DEVICE,
  StoreUnavailableError,
  type BackupContent,
  type BackupMetadata,
  type BackupStore,
} from './backupStore';
import { describeDatabaseError } from './describeDatabaseError';

const CONNECTION_TIMEOUT_MS = 5_000;
const QUERY_TIMEOUT_MS = 15_000;

const METADATA_COLUMNS = `
  id,
  created_at AS "createdAt",
  octet_length(ciphertext) AS "sizeBytes",
  schema_version AS "schemaVersion"`;

/**
 * Concurrent changes to one device, from any instance, would otherwise not see
 * each other's rows, and prune or delete too few.
 */
async function beginDeviceTransaction(
  client: PoolClient,
  deviceBackupId: string,
): Promise<void> {
  await client.query('BEGIN');
  // Frees the lock if this instance disappears. PgBouncer rejects it as a connection parameter.
  await client.query(
    `SET LOCAL idle_in_transaction_session_timeout = ${QUERY_TIMEOUT_MS}`,
  );
  await client.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
    deviceBackupId,
  ]);
}

async function insertAndPrune(
  client: PoolClient,
  deviceBackupId: string,
  { schemaVersion, nonce, ciphertext }: BackupContent,
): Promise<BackupMetadata> {
  await beginDeviceTransaction(client, deviceBackupId);
  const {
    rows: [metadata],
  } = await client.query<BackupMetadata>(
    `INSERT INTO backups (device_backup_id, schema_version, nonce, ciphertext)
     VALUES ($1, $2, $3, $4)
     RETURNING ${METADATA_COLUMNS}`,
    [deviceBackupId, schemaVersion, nonce, ciphertext],
  );
  if (!metadata) throw new Error('INSERT INTO backups returned no row');
  await client.query(
    `DELETE FROM backups WHERE id IN (
       SELECT id FROM backups WHERE device_backup_id = $1
       ORDER BY sequence_number DESC OFFSET $2
     )`,
    [deviceBackupId, MAX_BACKUPS_PER_DEVICE],
  );
  await client.query('COMMIT');
  return metadata;
}

export function createPostgresBackupStore(databaseUrl: string): BackupStore {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // A lost connection emits `error`, which ends the process if nothing listens.
  // The pool replaces the connection, and a query that used it rejects.
  const ignoreConnectionError = (): void => undefined;
  pool.on('error', ignoreConnectionError);
  pool.on('connect', client => client.on('error', ignoreConnectionError));

  async function runWithClient<Result>(
    task: (client: PoolClient) => Promise<Result>,
  ): Promise<Result> {
    let client: PoolClient | undefined;
    try {
      client = await pool.connect();
      const result = await task(client);
      client.release();
      return result;
    } catch (error) {
      // Destroying the connection also rolls back its open transaction.
      client?.release(true);
      throw new StoreUnavailableError(describeDatabaseError(error));
    }
  }

  return {
    insertBackup: (deviceBackupId, content) =>
      runWithClient(client => insertAndPrune(client, deviceBackupId, content)),

    listBackups: deviceBackupId =>
      runWithClient(async client => {
        const { rows } = await client.query<BackupMetadata>(
          `SELECT ${METADATA_COLUMNS} FROM backups
           WHERE device_backup_id = $1 ORDER BY sequence_number DESC`,
          [deviceBackupId],
        );
        return rows;
      }),

    findBackup: (deviceBackupId, id) =>
      runWithClient(async client => {
        const { rows } = await client.query<BackupContent>(
          `SELECT schema_version AS "schemaVersion", nonce, ciphertext
           FROM backups WHERE device_backup_id = $1 AND id = $2`,
          [deviceBackupId, id],
        );
        return rows[0] ?? null;
      }),

    deleteBackups: deviceBackupId =>
      runWithClient(async client => {
        await beginDeviceTransaction(client, deviceBackupId);
        await client.query('DELETE FROM backups WHERE device_backup_id = $1', [
          deviceBackupId,
        ]);
        await client.query('COMMIT');
      }),

    checkHealth: () =>
      runWithClient(async client => void (await client.query('SELECT 1'))),

    close: () => pool.end(),
  };
}
