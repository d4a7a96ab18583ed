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

async function countDeletions(
  client: PoolClient,
  deviceBackupId: string,
): Promise<number> {
  const { rows } = await client.query<{ deletion_count: number }>(
    'SELECT deletion_count FROM deletion_counts WHERE device_backup_id = $1',
    [deviceBackupId],
  );
  return rows[0]?.deletion_count ?? 0;
}

async function insertBackup(
  client: PoolClient,
  deviceBackupId: string,
  { schemaVersion, nonce, ciphertext }: BackupContent,
  maxDeletionCount: number,
): Promise<BackupMetadata | null> {
  await beginDeviceTransaction(client, deviceBackupId);
  if ((await countDeletions(client, deviceBackupId)) > maxDeletionCount) {
    await client.query('ROLLBACK');
    return null;
  }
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
    insertBackup: (deviceBackupId, content, maxDeletionCount) =>
      runWithClient(client =>
        insertBackup(client, deviceBackupId, content, maxDeletionCount),
      ),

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
        await client.query(
          `INSERT INTO deletion_counts VALUES ($1, 1)
           ON CONFLICT (device_backup_id)
           DO UPDATE SET deletion_count = deletion_counts.deletion_count + 1`,
          [deviceBackupId],
        );
        await client.query('COMMIT');
      }),
    countDeletions: deviceBackupId =>
      runWithClient(client => countDeletions(client, deviceBackupId)),

    checkHealth: () =>
      runWithClient(async client => void (await client.query('SELECT 1'))),

    close: () => pool.end(),
  };
}
