import { createHash } from 'node:crypto';

import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import type { BackupMetadata, BackupStore } from './backupStore';
import { sendError } from './httpErrors';

const NONCE_BYTE_COUNT = 24;
const TAG_BYTE_COUNT = 16;

// Buffer.from skips invalid characters, so only a round trip proves the text valid.
const base64Schema = z.string().transform((text, context) => {
  const bytes = Buffer.from(text, 'base64');
  if (bytes.toString('base64') !== text) context.addIssue('must be base64');
  return bytes;
});

const backupBodySchema = z.object({
  schemaVersion: z.int32().positive(),
  nonce: base64Schema.refine(
    bytes => bytes.length === NONCE_BYTE_COUNT,
    `must have ${NONCE_BYTE_COUNT} bytes`,
  ),
  ciphertext: base64Schema.refine(
    bytes => bytes.length >= TAG_BYTE_COUNT,
    `must have at least ${TAG_BYTE_COUNT} bytes`,
  ),
});

const backupIdSchema = z.uuid();

interface DeviceRoute {
  Params: { deviceBackupId: string };
}

interface BackupRoute {
  Params: { deviceBackupId: string; id: string };
}

/** The id is the token's hash, so comparing them in variable time reveals no secret. */
function isAuthorized(authorization: string, deviceBackupId: string): boolean {
  const token = /^Bearer ([0-9a-f]{64})$/i.exec(authorization)?.[1];
  return (
    token !== undefined &&
    createHash('sha256').update(token, 'hex').digest('hex') === deviceBackupId
  );
}

function toBackupRecord(deviceBackupId: string, metadata: BackupMetadata) {
  return { ...metadata, objectKey: `${deviceBackupId}/${metadata.id}` };
}

export async function registerBackupRoutes(
  app: FastifyInstance,
  { store }: { store: BackupStore },
): Promise<void> {
  // preParsing runs after the rate limit and before the body is read.
  app.addHook<DeviceRoute>('preParsing', async (request, reply) => {
    reply.header('Cache-Control', 'no-store');
    const { authorization = '' } = request.headers;
    if (!isAuthorized(authorization, request.params.deviceBackupId)) {
      reply.header('WWW-Authenticate', 'Bearer');
      return sendError(reply, 401, 'The bearer token is missing or wrong');
    }
  });

  app.put<DeviceRoute>('/backups/:deviceBackupId', async (request, reply) => {
    const { deviceBackupId } = request.params;
    const body = backupBodySchema.safeParse(request.body);
    if (!body.success) {
      return sendError(reply, 400, z.prettifyError(body.error));
    }
    const metadata = await store.insertBackup(deviceBackupId, body.data);
    return reply.code(201).send(toBackupRecord(deviceBackupId, metadata));
  });

  app.get<DeviceRoute>('/backups/:deviceBackupId', async request => {
    const { deviceBackupId } = request.params;
    const backups = await store.listBackups(deviceBackupId);
    return backups.map(metadata => toBackupRecord(deviceBackupId, metadata));
  });

  app.get<BackupRoute>(
    '/backups/:deviceBackupId/:id',
    async (request, reply) => {
      const { deviceBackupId, id } = request.params;
      const content = backupIdSchema.safeParse(id).success
        ? await store.findBackup(deviceBackupId, id)
        : null;
      if (content === null)
        return sendError(reply, 404, 'No backup has this id');
      return {
        schemaVersion: content.schemaVersion,
        nonce: content.nonce.toString('base64'),
        ciphertext: content.ciphertext.toString('base64'),
      };
    },
  );
}
