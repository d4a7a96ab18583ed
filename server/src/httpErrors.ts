import { STATUS_CODES } from 'node:http';

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { StoreUnavailableError } from './backupStore';

export function sendError(
  reply: FastifyReply,
  statusCode: number,
  message: string,
): FastifyReply {
  return reply
    .code(statusCode)
    .send({ statusCode, error: STATUS_CODES[statusCode], message });
}

/** Client errors are not logged, because their messages can quote the request. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  if (error.statusCode === 415) {
    return sendError(reply, 400, 'Content-Type must be application/json');
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return sendError(reply, error.statusCode, error.message);
  }
  request.log.error(error);
  return error instanceof StoreUnavailableError
    ? sendError(reply, 503, 'The database is unavailable')
    : sendError(reply, 500, 'The request failed');
}
