import { z } from 'zod';

import type { Services } from '../../services/services';
import { withTimeout } from '../../utils/withTimeout';
import {
  BackupError,
  rethrowAs,
  type BackupErrorReason,
} from '../models/backupError';
import type { BackupKeys } from '../models/backupKeys';
import { backupRecordSchema, type BackupRecord } from '../models/backupRecord';

const REQUEST_TIMEOUT_MS = 15_000;
const MAX_BODY_BYTE_COUNT = 32 * 1024 * 1024;

const errorReasonsByStatus: Partial<Record<number, BackupErrorReason>> = {
  413: 'tooLarge',
  429: 'rateLimited',
};

interface ApiRequest {
  method: 'GET' | 'PUT';
  backupId?: string;
  body?: string;
}

/** The client of the backup service. Every method rejects with a `BackupError`. */
interface BackupApi {
  uploadBackup(fileText: string): Promise<BackupRecord>;
  /** Newest first. */
  listBackups(): Promise<BackupRecord[]>;
  downloadBackup(backupId: string): Promise<string>;
}

function parseResponse<Data>(text: string, schema: z.ZodType<Data>): Data {
  try {
    return schema.parse(JSON.parse(text));
  } catch (cause) {
    throw new BackupError('serviceFailure', cause);
  }
}

export function createBackupApi(
  { backupEndpoint, clock, network }: Services,
  { accessToken, deviceBackupId }: BackupKeys,
): BackupApi {
  async function fetchText(
    { method, backupId, body }: ApiRequest,
    signal: AbortSignal,
  ): Promise<string> {
    if (backupEndpoint === null) {
      throw new BackupError('notConfigured', 'backupEndpoint is null');
    }
    if (!network.isOnline()) {
      throw new BackupError('offline', 'no network connection');
    }
    const { baseUrl, fetch } = backupEndpoint;
    const collectionUrl = `${baseUrl.replace(/\/+$/, '')}/backups/${deviceBackupId}`;
    const response = await fetch(
      backupId ? `${collectionUrl}/${backupId}` : collectionUrl,
      {
        method,
        body,
        signal,
        headers: {
          Authorization: `Bearer ${accessToken}`,
          ...(body && { 'Content-Type': 'application/json' }),
        },
      },
    );
    if (response.ok) return response.text();
    throw new BackupError(
      response.status === 404 && backupId
        ? 'notFound'
        : (errorReasonsByStatus[response.status] ?? 'serviceFailure'),
      `${method} returned status ${response.status}`,
    );
  }

  /** The timeout covers the response body as well as the headers. */
  function sendRequest(request: ApiRequest): Promise<string> {
    const abortController = new AbortController();
    const response = fetchText(request, abortController.signal).catch(
      rethrowAs('unreachable'),
    );
    return withTimeout(clock, response, REQUEST_TIMEOUT_MS).catch(
      (error: unknown) => {
        abortController.abort();
        return rethrowAs('timeout')(error);
      },
    );
  }

  return {
    async uploadBackup(fileText) {
      // The service closes the connection on an oversized upload, which fetch reports as a network error.
      if (fileText.length > MAX_BODY_BYTE_COUNT) {
        throw new BackupError(
          'tooLarge',
          `fileText must have at most ${MAX_BODY_BYTE_COUNT} bytes, received ${fileText.length}`,
        );
      }
      const text = await sendRequest({ method: 'PUT', body: fileText });
      return parseResponse(text, backupRecordSchema);
    },
    async listBackups() {
      const text = await sendRequest({ method: 'GET' });
      return parseResponse(text, z.array(backupRecordSchema));
    },
    downloadBackup: backupId => sendRequest({ method: 'GET', backupId }),
  };
}
