import { createHash } from 'node:crypto';

import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { BackupMetadata, BackupStore } from './backupStore';
import { sendError } from './httpErrors';
import { sendBusyError, type TransferBudget } from './transferBudget';

export const MAX_BODY_BYTE_COUNT = 32 * 1024 * 1024;
const NONCE_BYTE_COUNT = 24;
const TAG_BYTE_COUNT = 16;
/**
 * The list sends it, and an upload sends it back. An upload that a proxy or a
 * slow instance delays therefore cannot be stored after a later deletion.
 */
export const DELETION_COUNT_HEADER = 'deletion-count';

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

// An older app sends no header, and its upload is always stored.
const deletionCountSchema = z.coerce.number().int().default(Infinity);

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

/** A chunked body can have any length up to the limit. Fastify refuses a longer one. */
function getUploadByteCount({ headers }: FastifyRequest): number {
  const byteCount = Number(headers['content-length'] ?? MAX_BODY_BYTE_COUNT);
  return Math.min(byteCount, MAX_BODY_BYTE_COUNT);
}

const getBase64Length = (byteCount: number): number =>
  4 * Math.ceil(byteCount / 3);

export async function registerBackupRoutes(
  app: FastifyInstance,
  { store, budget }: { store: BackupStore; budget: TransferBudget },
): Promise<void> {
  // preParsing runs after the rate limit and before the body is read.
  app.addHook<DeviceRoute>('preParsing', async (request, reply) => {
    reply.header('Cache-Control', 'no-store');
    const { authorization = '' } = request.headers;
    if (!isAuthorized(authorization, request.params.deviceBackupId)) {
      reply.header('WWW-Authenticate', 'Bearer');
      return sendError(reply, 401, 'The bearer token is missing or wrong');
    }
    if (
      request.method === 'PUT' &&
      !budget.reserveBytes(reply, getUploadByteCount(request))
    ) {
      return sendBusyError(reply);
    }
  });

  app.put<DeviceRoute>('/backups/:deviceBackupId', async (request, reply) => {
    const { deviceBackupId } = request.params;
    const body = backupBodySchema.safeParse(request.body);
    if (!body.success) {
      return sendError(reply, 400, z.prettifyError(body.error));
    }
    const deletionCount = deletionCountSchema.safeParse(
      request.headers[DELETION_COUNT_HEADER],
    );
    if (!deletionCount.success) {
      return sendError(reply, 400, 'Deletion-Count must be an integer');
    }
    const metadata = await store.insertBackup(
      deviceBackupId,
      body.data,
      deletionCount.data,
    );
    if (!metadata) {
      return sendError(
        reply,
        409,
        'The backups were deleted during this upload',
      );
    }
    return reply.code(201).send(toBackupRecord(deviceBackupId, metadata));
  });

  app.get<DeviceRoute>('/backups/:deviceBackupId', async (request, reply) => {
    const { deviceBackupId } = request.params;
    reply.header(
      DELETION_COUNT_HEADER,
      await store.countDeletions(deviceBackupId),
    );
    const backups = await store.listBackups(deviceBackupId);
    return backups.map(metadata => toBackupRecord(deviceBackupId, metadata));
  });

  // No route but the upload has a body, so none is buffered outside the budget.
  app.delete<DeviceRoute>(
    '/backups/:deviceBackupId',
    { bodyLimit: 1 },
    async (request, reply) => {
      await store.deleteBackups(request.params.deviceBackupId);
      return reply.code(204).send();
    },
  );

  app.get<BackupRoute>(
    '/backups/:deviceBackupId/:id',
    async (request, reply) => {
      const { deviceBackupId, id } = request.params;
      const backups = await store.listBackups(deviceBackupId);
      const metadata = backups.find(backup => backup.id === id);
      if (
        metadata &&
        !budget.reserveBytes(reply, getBase64Length(metadata.sizeBytes))
      ) {
        return sendBusyError(reply);
      }
      const content = metadata && (await store.findBackup(deviceBackupId, id));
      if (!content) return sendError(reply, 404, 'No backup has this id');
      return {
        schemaVersion: content.schemaVersion,
        nonce: content.nonce.toString('base64'),
        ciphertext: content.ciphertext.toString('base64'),
      };
    },
  );
}
