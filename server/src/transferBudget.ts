import type { FastifyReply } from 'fastify';

import { sendError } from './httpErrors';

const RETRY_AFTER_SEC = 30;

/** Bounds the bytes of the uploads and downloads that the process holds at once. */
export interface TransferBudget {
  /** Reserves `byteCount` until the response closes. Returns false if they do not fit. */
  reserveBytes(reply: FastifyReply, byteCount: number): boolean;
}

export function createTransferBudget(maxByteCount: number): TransferBudget {
  let reservedByteCount = 0;
  return {
    reserveBytes(reply, byteCount) {
      // A response that has already closed would never release its bytes.
      if (reply.raw.destroyed) return false;
      if (reservedByteCount + byteCount > maxByteCount) return false;
      reservedByteCount += byteCount;
      reply.raw.once('close', () => (reservedByteCount -= byteCount));
      return true;
    },
  };
}

export function sendBusyError(reply: FastifyReply): FastifyReply {
  reply.header('Retry-After', RETRY_AFTER_SEC);
  return sendError(reply, 503, 'Too many transfers are in progress');
}
